import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';

import {useStore} from '../store_context';

// Returns an effect that adds a scope over the values of the latest render.
function useScopeEffect({handlers, context, isScreen}) {
  const {commands} = useStore();
  const latestRef = useRef({handlers, context});
  useEffect(() => {
    latestRef.current = {handlers, context};
  });
  return useCallback(
    () =>
      commands.addScope({
        isScreen,
        getHandlers: () => latestRef.current.handlers,
        getContext: () => latestRef.current.context,
      }),
    [commands, isScreen],
  );
}

/**
 * Offers `handlers` to the palette and the keyboard while the screen is focused.
 *
 * A handler is `{id, run, isAvailable}`. `id` is one of COMMANDS, and the set of
 * ids must not change between renders. The optional function `isAvailable` is
 * called on use. An error from `run` becomes a notice.
 *
 * `context.sceneId` is the current scene for extensions and New scene.
 */
export function useCommands(handlers, context) {
  useFocusEffect(useScopeEffect({handlers, context, isScreen: true}));
}

/** Like useCommands, for the handlers that apply on every screen. */
export function useGlobalCommands(handlers) {
  const addScope = useScopeEffect({handlers, isScreen: false});
  useEffect(addScope, [addScope]);
}
