import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {validateName} from '../forms/validation';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';

/** A label follows the rule for names, but may be empty. */
export function validateLabel(label) {
  return label.trim() === '' ? null : validateName(label);
}

/** Returns `saveVersion(sceneId)`, which asks for an optional label and takes a snapshot. */
export function useSaveVersion() {
  const {t} = useTranslation();
  const store = useStore();
  const sheets = useSheets();
  return useCallback(
    async sceneId => {
      const label = await sheets.prompt({
        title: t('history.saveVersion'),
        message: t('history.labelHelp'),
        label: t('history.labelField'),
        validate: validateLabel,
        onSubmit: text =>
          store.project.history.saveVersion(sceneId, text || null),
      });
      if (label !== undefined) {
        store.notices.show({message: t('history.versionSaved'), tone: 'info'});
      }
    },
    [sheets, store, t],
  );
}
