import {useEffect, useRef} from 'react';
import {BackHandler} from 'react-native';

import {useServices} from './store_context';

const ESCAPE_KEY = {key: 'Escape', modifiers: []};

/**
 * Calls `onDismiss` on Esc and on Android's back button while `isEnabled`.
 * Only the handler that was enabled last runs, so layers close one at a time.
 */
export function useDismissHandler(onDismiss, isEnabled = true) {
  const {keyCommands} = useServices();
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = onDismiss;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    function handleKey() {
      onDismissRef.current();
      return true;
    }
    const unsubscribeEscape = keyCommands.subscribe(ESCAPE_KEY, handleKey);
    const backSubscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleKey,
    );
    return () => {
      unsubscribeEscape();
      backSubscription.remove();
    };
  }, [isEnabled, keyCommands]);
}
