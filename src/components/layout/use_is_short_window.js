import {useWindowDimensions} from 'react-native';

const MAX_SHORT_HEIGHT = 480;

/** Returns whether the window is as short as a phone in landscape. */
export function useIsShortWindow() {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}
