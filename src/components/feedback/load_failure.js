import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../use_run_action';
import {EmptyState} from './empty_state';

/** The state of a screen whose content failed to load with `error`. */
export function LoadFailure({title, error, onRetry}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      title={title}
      message={getErrorMessage(error)}
      action={{label: t('common.tryAgain'), onPress: onRetry}}
    />
  );
}
