import {createContext, useContext, useEffect, useState} from 'react';

import {useServices} from './store_context';

const KeyboardVisibilityContext = createContext(false);

/** Tracks the soft keyboard once, so that late subscribers know its state. */
export function KeyboardVisibilityProvider({children}) {
  const {softKeyboard} = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => softKeyboard.subscribe(setIsVisible), [softKeyboard]);
  return (
    <KeyboardVisibilityContext value={isVisible}>
      {children}
    </KeyboardVisibilityContext>
  );
}

/** Returns whether the soft keyboard is on screen. */
export function useIsKeyboardVisible() {
  return useContext(KeyboardVisibilityContext);
}
