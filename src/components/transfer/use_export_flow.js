import {i18n} from '../../locales';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {ExportSheet} from './export_sheet';

/**
 * Returns `{openExport({format, bookId, chapterIds})}` for the open project.
 * `format` is 'docx' (the default), 'markdown' or 'zip'. The other defaults are
 * the current book and all its chapters.
 */
export function useExportFlow() {
  const store = useStore();
  const sheets = useSheets();

  async function openExport({
    format = 'docx',
    bookId = store.project.currentBook?.id,
    chapterIds = null,
  } = {}) {
    const fileName = await sheets.open(ExportSheet, {
      session: store.transfer.createExport(),
      initialChoices: {format, bookId, chapterIds},
    });
    if (fileName) {
      store.notices.show({message: i18n.t('export.done', {fileName})});
    }
  }

  return {openExport};
}
