import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useCallback, useEffect, useRef} from 'react';

import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';

/**
 * Gives the keyboard focus back to the active page after a sheet, the palette,
 * the find bar or another screen took it. A page that was only being read stays
 * unfocused. Returns the `onBlur` handler of the input in `inputRef`.
 */
export function useCaretReturn(session, pane, inputRef) {
  const navigation = useNavigation();
  const sheets = useSheets();
  const {commands} = useStore();
  const timeoutIdRef = useRef(null);

  const isCovered = useCallback(
    () =>
      sheets.isOpen ||
      commands.isPaletteOpen ||
      session.isFindOpen ||
      !navigation.isFocused(),
    [commands, navigation, session, sheets],
  );

  // One cover often replaces another, and a blur precedes the cover that caused
  // it, so both decisions wait until the current task has ended.
  const runIfUncovered = useCallback(
    callback => {
      clearTimeout(timeoutIdRef.current);
      timeoutIdRef.current = setTimeout(() => {
        if (!isCovered() && session.activePane === pane) {
          callback();
        }
      });
    },
    [isCovered, pane, session],
  );

  const restoreFocus = useCallback(
    () =>
      runIfUncovered(() => {
        if (session.isWriting && !inputRef.current?.isFocused()) {
          inputRef.current?.focus();
        }
      }),
    [inputRef, runIfUncovered, session],
  );

  useFocusEffect(restoreFocus);
  useEffect(() => {
    const disposers = [
      reaction(isCovered, restoreFocus),
      reaction(() => session.focusRequestCount, restoreFocus),
      // A native view takes focus only once it is back in the window.
      navigation.addListener('transitionEnd', restoreFocus),
      () => clearTimeout(timeoutIdRef.current),
    ];
    return () => disposers.forEach(dispose => dispose());
  }, [isCovered, navigation, restoreFocus, session]);

  return () =>
    runIfUncovered(() => {
      if (!inputRef.current?.isFocused()) {
        session.stopWriting();
      }
    });
}
