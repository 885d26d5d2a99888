import {useCallback} from 'react';

import {AppError} from '../domain/app_error';
import {i18n} from '../locales';
import {FILE_ERROR, FileError} from '../storage/file_error';
import {useStore} from './store_context';

/** Returns the sentence that tells the writer about `error`. */
export function getErrorMessage(error) {
  if (error instanceof AppError) {
    return i18n.t(`errors.${error.code}`, error.params);
  }
  if (error instanceof FileError) {
    const isStorageFull = error.code === FILE_ERROR.STORAGE_FULL;
    return i18n.t(isStorageFull ? 'saveFailure.storageFull' : 'errors.file');
  }
  return i18n.t('errors.unexpected');
}

/**
 * Returns `runAction(action)`, which resolves with the result of `action`. If
 * `action` throws, it shows an error notice and resolves with undefined.
 */
export function useRunAction() {
  const {notices} = useStore();
  return useCallback(
    async action => {
      try {
        return await action();
      } catch (error) {
        if (!(error instanceof AppError || error instanceof FileError)) {
          console.error(error);
        }
        notices.show({message: getErrorMessage(error), tone: 'error'});
        return undefined;
      }
    },
    [notices],
  );
}
