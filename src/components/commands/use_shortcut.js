import {useEffect, useRef} from 'react';

import {useServices} from '../store_context';

/** Calls `onPress` on `shortcut`, which must be a constant, while mounted. */
export function useShortcut(shortcut, onPress) {
  const {keyCommands} = useServices();
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  useEffect(
    () => keyCommands.subscribe(shortcut, () => onPressRef.current()),
    [keyCommands, shortcut],
  );
}
