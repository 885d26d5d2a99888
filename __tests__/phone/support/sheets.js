import {screen, waitFor} from '@testing-library/react-native';
import {SheetFrame} from '../../../src/components/sheets/sheet_frame';

/** Resolves once no sheet is mounted. A closing one has a timer, which must not outlive the test. */
export function waitForSheetsToUnmount() {
  return waitFor(
    () => expect(screen.UNSAFE_queryAllByType(SheetFrame).length).toBe(0),
    {timeout: 15_000},
  );
}
