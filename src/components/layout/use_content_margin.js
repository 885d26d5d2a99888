import {SIZES, SPACING} from '../../theme';
import {useScreenWidth} from './use_screen_width';

/**
 * Returns the side margin that centres a column of at most `maxWidth` inside
 * a Screen. It is never less than `minMargin`.
 */
export function useContentMargin(
  maxWidth = SIZES.content,
  minMargin = SPACING.screen,
) {
  return Math.max(minMargin, (useScreenWidth() - maxWidth) / 2);
}
