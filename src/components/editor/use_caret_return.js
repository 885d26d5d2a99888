import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useCallback, useEffect, useRef} from 'react';
import {Platform} from 'react-native';

import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';

/**
 * Gives the keyboard focus back to the active page after a sheet, the palette,
 * the find bar or another screen took it. A page that was only being read, or
 * whose keyboard the writer had hidden, stays unfocused. Returns the `onBlur`
 * handler of the input in `inputRef`.
 */
export function useCaretReturn(session, pane, inputRef) {
  const navigation = useNavigation();
  const sheets = useSheets();
  const {commands, services} = useStore();
  const timeoutIdRef = useRef(null);
  const isKeyboardDismissedRef = useRef(false);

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

  // Android's back button hides the keyboard but leaves the input focused.
  useEffect(
    () =>
      services.softKeyboard.subscribe(isVisible => {
        isKeyboardDismissedRef.current =
          Platform.OS === 'android' &&
          !isVisible &&
          !isCovered() &&
          Boolean(inputRef.current?.isFocused());
      }),
    [inputRef, isCovered, services],
  );

  return function handleBlur() {
    if (isKeyboardDismissedRef.current && session.activePane === pane) {
      session.stopWriting();
    }
    isKeyboardDismissedRef.current = false;
    runIfUncovered(() => {
      if (!inputRef.current?.isFocused()) {
        session.stopWriting();
      }
    });
  };
}
