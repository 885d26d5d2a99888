import Superscript from 'lucide-react-native/icons/superscript';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../controls/chip';
import {joinDetails} from '../formatting';
import {MessageSheet} from '../settings/message_sheet';
import {useSheets} from '../sheets/sheet_context';
import {AnnotationList, AnnotationRow} from './annotation_list';
import {FootnoteSheet, getMarkerContext} from './footnote_sheet';

function UnreferencedRow({text}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const label = t('editor.footnote.noMarker');
  const showText = () =>
    sheets.open(MessageSheet, {
      title: t('editor.footnote.label'),
      subtitle: t('editor.footnote.noMarkerHint'),
      paragraphs: [text],
    });
  return (
    <AnnotationRow
      accessibilityLabel={joinDetails(text, label)}
      text={text}
      badge={<Chip isSmall tone="warning" label={label} />}
      onPress={showText}
    />
  );
}

/** Lists the footnotes of `buffer` in reading order, then those without a marker. */
export const FootnoteListSheet = observer(function FootnoteListSheet({
  buffer,
  close,
}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const {items, unreferencedItems} = buffer.footnotes;

  function locateFootnote(footnote) {
    close();
    buffer.revealRange(footnote);
  }

  function renderRow(footnote) {
    if (unreferencedItems.includes(footnote)) {
      return <UnreferencedRow text={footnote.text} />;
    }
    return (
      <AnnotationRow
        accessibilityLabel={t('editor.footnote.chip', footnote)}
        quote={getMarkerContext(buffer, footnote.start)}
        text={`${footnote.number}. ${footnote.text}`}
        onPress={() => sheets.open(FootnoteSheet, {buffer, footnote})}
        onLocate={() => locateFootnote(footnote)}
      />
    );
  }

  return (
    <AnnotationList
      kind="footnote"
      icon={Superscript}
      title={t('editor.actions.showFootnotes')}
      items={[...items, ...unreferencedItems]}
      renderRow={renderRow}
    />
  );
});
