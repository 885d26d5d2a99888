import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {SIZES, SPACING} from '../../theme';

/**
 * Returns the side margin that centres a column of at most `maxWidth` inside
 * a Screen. It is never less than `minMargin`.
 */
export function useContentMargin(
  maxWidth = SIZES.content,
  minMargin = SPACING.screen,
) {
  const {width} = useSafeAreaFrame();
  const {left, right} = useSafeAreaInsets();
  return Math.max(minMargin, (width - left - right - maxWidth) / 2);
}
