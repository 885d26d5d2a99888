import {createContext, useContext} from 'react';

/** Carries the SheetStack. SheetHost provides it. */
export const SheetStackContext = createContext(null);

/** Carries the entry of the enclosing sheet. */
export const SheetEntryContext = createContext(null);

/** Returns the app's SheetStack; see that class for its methods. */
export function useSheets() {
  return useContext(SheetStackContext);
}
