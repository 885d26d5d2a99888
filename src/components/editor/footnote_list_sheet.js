import Superscript from 'lucide-react-native/icons/superscript';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {useSheets} from '../sheets/sheet_context';
import {AnnotationList, AnnotationRow} from './annotation_list';
import {FootnoteSheet, getMarkerContext} from './footnote_sheet';

/** Lists the footnotes of `buffer` in reading order. */
export const FootnoteListSheet = observer(function FootnoteListSheet({
  buffer,
  close,
}) {
  const {t} = useTranslation();
  const sheets = useSheets();

  function locateFootnote(footnote) {
    close();
    buffer.revealRange(footnote);
  }

  function renderRow(footnote) {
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
      items={buffer.footnotes.items}
      renderRow={renderRow}
    />
  );
});
