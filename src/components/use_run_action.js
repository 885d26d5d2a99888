import {useCallback} from 'react';

import {AppError} from '../domain/app_error';
import {i18n} from '../locales';
import {FileError} from '../storage/file_error';
import {useStore} from './store_context';

function isExpectedError(error) {
  return error instanceof AppError || error instanceof FileError;
}

/** Returns the sentence that tells the writer about `error`. */
export function getErrorMessage(error) {
  return isExpectedError(error)
    ? i18n.t(`errors.${error.code}`, error.params)
    : i18n.t('errors.unexpected');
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
        if (!isExpectedError(error)) {
          // eslint-disable-next-line no-console -- A defect, which developers must see.
          console.error(error);
        }
        notices.show({message: getErrorMessage(error), tone: 'error'});
        return undefined;
      }
    },
    [notices],
  );
}
