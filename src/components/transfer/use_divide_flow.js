import {i18n} from '../../locales';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {DivideSheet} from './divide_sheet';

/** Returns `divideScene(sceneId)`, which rejects if the scene cannot be read. */
export function useDivideFlow() {
  const {transfer, notices} = useStore();
  const sheets = useSheets();

  return async function divideScene(sceneId) {
    const division = await transfer.createDivision(sceneId);
    const count = await sheets.open(DivideSheet, {division});
    if (count) {
      const key = division.project.saveError ? 'divide.pending' : 'divide.done';
      notices.show({message: i18n.t(key, {count})});
    }
  };
}
