import HardDrive from 'lucide-react-native/icons/hard-drive';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {FILE_ERROR} from '../../storage/file_error';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {Banner} from './banner';

/** Shows while saves fail, and offers to share the unsaved text out. */
export const SaveFailureBanner = observer(function SaveFailureBanner({style}) {
  const {t} = useTranslation();
  const store = useStore();
  const runAction = useRunAction();
  if (!store.saveErrorCode) {
    return null;
  }

  function shareUnsavedText() {
    const text = store.getUnsavedText();
    return text
      ? store.services.systemActions.shareText(text)
      : store.notices.show({message: t('saveFailure.noUnsavedText')});
  }

  const isStorageFull = store.saveErrorCode === FILE_ERROR.STORAGE_FULL;
  return (
    <Banner
      tone="danger"
      icon={HardDrive}
      title={t(isStorageFull ? 'errors.STORAGE_FULL' : 'saveFailure.other')}
      message={t('saveFailure.retrying')}
      action={{
        label: t('saveFailure.share'),
        onPress: () => runAction(shareUnsavedText),
      }}
      style={style}
    />
  );
});
