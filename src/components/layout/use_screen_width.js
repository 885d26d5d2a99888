import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Returns the width inside a Screen's safe area. */
export function useScreenWidth() {
  const {left, right} = useSafeAreaInsets();
  return useSafeAreaFrame().width - left - right;
}
