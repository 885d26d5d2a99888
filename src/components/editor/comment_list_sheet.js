import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../controls/chip';
import {joinDetails} from '../formatting';
import {useSheets} from '../sheets/sheet_context';
import {AnnotationList, AnnotationRow} from './annotation_list';
import {CommentSheet} from './comment_sheet';

/** Lists the comments of `buffer`, open ones first, or only those in `ids`. */
export const CommentListSheet = observer(function CommentListSheet({
  buffer,
  ids,
  close,
}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const comments = buffer.comments.items.filter(
    ({id}) => !ids || ids.includes(id),
  );
  const openComments = comments.filter(comment => !comment.resolved);
  const resolvedComments = comments.filter(comment => comment.resolved);

  function locateComment(comment) {
    close();
    buffer.revealRange(comment);
  }

  function renderRow(comment) {
    const state = joinDetails(
      comment.resolved && t('editor.comment.resolved'),
      comment.isDetached && t('editor.comment.detached'),
    );
    const tone = comment.resolved ? 'success' : 'warning';
    return (
      <AnnotationRow
        accessibilityLabel={joinDetails(
          t('editor.comment.chip', comment),
          state,
        )}
        quote={comment.quote}
        text={comment.text}
        isMuted={comment.resolved}
        badge={Boolean(state) && <Chip isSmall tone={tone} label={state} />}
        onPress={() => sheets.open(CommentSheet, {buffer, comment})}
        onLocate={comment.isDetached ? null : () => locateComment(comment)}
      />
    );
  }

  return (
    <AnnotationList
      kind="comment"
      icon={MessageSquareText}
      title={t('editor.actions.showComments')}
      subtitle={
        comments.length > 0 &&
        t('editor.comment.open', {count: openComments.length})
      }
      items={[...openComments, ...resolvedComments]}
      renderRow={renderRow}
    />
  );
});
