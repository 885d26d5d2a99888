import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {ImportSheet} from './import_sheet';

/**
 * Returns `{openImport({asBook})}`. With `asBook`, Markdown files go into the
 * open project unless the writer chooses otherwise.
 */
export function useImportFlow() {
  const {transfer} = useStore();
  const sheets = useSheets();

  async function openImport({asBook = false} = {}) {
    const session = transfer.createImport();
    await sheets.open(ImportSheet, {session, prefersBook: asBook});
    await session.dispose();
  }

  return {openImport};
}
