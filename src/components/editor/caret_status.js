import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Superscript from 'lucide-react-native/icons/superscript';
import {observer} from 'mobx-react';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';

import {CodexNameChip, useCaretEntity} from '../codex/codex_name_chip';
import {Chip} from '../controls/chip';
import {useSheets} from '../sheets/sheet_context';
import {CommentListSheet} from './comment_list_sheet';
import {CommentSheet} from './comment_sheet';
import {FootnoteSheet} from './footnote_sheet';
import {Statistics} from './status_bar';
import {SuggestionSheet} from './suggestion_sheet';

function SuggestionChip({buffer, issue}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const label = t('editor.grammar.change', issue);
  return (
    <Chip
      tone="danger"
      icon={SpellCheck}
      label={label}
      accessibilityLabel={t('editor.grammar.chip', {text: label})}
      onPress={() => sheets.open(SuggestionSheet, {buffer, issue})}
    />
  );
}

function FootnoteChip({buffer, footnote}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  return (
    <Chip
      tone="accent"
      icon={Superscript}
      label={footnote.text || t('editor.footnote.title', footnote)}
      accessibilityLabel={t('editor.footnote.chip', footnote)}
      onPress={() => sheets.open(FootnoteSheet, {buffer, footnote})}
    />
  );
}

function CommentChip({buffer, comments}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const [comment] = comments;
  const chipProps = {tone: 'warning', icon: MessageSquareText};
  if (comments.length > 1) {
    const ids = comments.map(({id}) => id);
    return (
      <Chip
        {...chipProps}
        label={t('editor.comment.count', {count: ids.length})}
        onPress={() => sheets.open(CommentListSheet, {buffer, ids})}
      />
    );
  }
  return (
    <Chip
      {...chipProps}
      label={comment.text}
      accessibilityLabel={t('editor.comment.chip', comment)}
      onPress={() => sheets.open(CommentSheet, {buffer, comment})}
    />
  );
}

const NameChipOrStatistics = observer(function NameChipOrStatistics({
  document,
}) {
  const {buffer, sceneId, entityId} = document;
  const entity = useCaretEntity(buffer);
  // An entity's own notes need no link back to it.
  return entity && entity.id !== entityId ? (
    <CodexNameChip entity={entity} sceneId={sceneId} />
  ) : (
    <Statistics buffer={buffer} />
  );
});

/**
 * The statistics, or a chip that previews what the caret is in. The native input
 * reports no taps on its text, so the chip is how a writer opens those things.
 */
export const CaretStatus = observer(function CaretStatus({session}) {
  const {buffer} = session;
  // The first readability score counts every syllable, so the page is drawn first.
  const isPageDrawn = useDeferredValue(buffer) === buffer;
  if (!session.canEdit || !isPageDrawn) {
    return null;
  }
  // A revealed range is a search result, which may be in a footnote or a comment.
  if (!session.isWriting && !buffer.revealedRange) {
    return <Statistics buffer={buffer} />;
  }
  const {grammar, footnotes, comments} = buffer;
  if (session.isWriting && grammar.atCaret) {
    return <SuggestionChip buffer={buffer} issue={grammar.atCaret} />;
  }
  if (footnotes.atCaret) {
    return <FootnoteChip buffer={buffer} footnote={footnotes.atCaret} />;
  }
  if (comments.atCaret.length > 0) {
    return <CommentChip buffer={buffer} comments={comments.atCaret} />;
  }
  return session.isWriting ? (
    <NameChipOrStatistics document={session.document} />
  ) : (
    <Statistics buffer={buffer} />
  );
});
