import CircleAlert from 'lucide-react-native/icons/circle-alert';

import {Banner} from '../feedback/banner';
import {getErrorMessage} from '../use_run_action';

/** Explains `error` inside a sheet. Renders nothing for null. */
export function ErrorBanner({error}) {
  return (
    error && (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={getErrorMessage(error)}
      />
    )
  );
}
