import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';

import {findAnchor} from '../../editor/comments';
import {joinDetails} from '../formatting';
import {AnnotationSheet} from './annotation_sheet';

/** Adds a comment on `target`, a result of `buffer.comments.getTarget()`. */
export function NewCommentSheet({buffer, target, close}) {
  // A reload can move the words while the sheet is open.
  const findRange = () =>
    findAnchor(buffer.text, {
      anchorStart: target.start,
      anchorEnd: target.end,
      quote: target.quote,
    });
  return (
    <AnnotationSheet
      kind="comment"
      quote={target.quote}
      hasTarget={() => findRange() !== null}
      onSave={text => buffer.comments.add(text, findRange())}
      close={close}
    />
  );
}

/** Edits, resolves, reopens or deletes `comment`, an item of `buffer.comments`. */
export function CommentSheet({buffer, comment, close}) {
  const {t} = useTranslation();
  const {id, resolved, isDetached} = comment;
  return (
    <AnnotationSheet
      kind="comment"
      title={t('editor.comment.title')}
      subtitle={joinDetails(
        resolved && t('editor.comment.resolved'),
        isDetached && t('editor.comment.detachedHint'),
      )}
      quote={comment.quote}
      initialText={comment.text}
      secondaryAction={{
        label: t(resolved ? 'editor.comment.reopen' : 'editor.comment.resolve'),
        icon: resolved ? RotateCcw : Check,
        onPress: text =>
          buffer.comments.update(id, {text, resolved: !resolved}),
      }}
      hasTarget={() => buffer.comments.items.some(item => item.id === id)}
      onSave={text => buffer.comments.update(id, {text})}
      onDelete={() => buffer.comments.remove(id)}
      close={close}
    />
  );
}
