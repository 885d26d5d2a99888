import {useWindowDimensions} from 'react-native';

import {useIsKeyboardVisible} from '../use_keyboard_visibility';

const MIN_TABLET_WIDTH = 700;
// With the keyboard up, a lower window leaves too few lines under a header.
const MIN_HEIGHT_FOR_HEADER = {singleRow: 500, stacked: 760};

/**
 * Returns how the editor fits the window:
 *
 * - `isWide`: panes sit side by side, and the bottom bars share one row.
 * - `isCramped`: the keyboard leaves room only for essentials, so no header.
 * - `isActivePaneEnlarged`: stacked panes share the space above the keyboard.
 */
export function useEditorLayout(isSplit = false) {
  const {width, height} = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isWide = width >= MIN_TABLET_WIDTH || width > height;
  const isStacked = isSplit && !isWide;
  const minHeight = MIN_HEIGHT_FOR_HEADER[isStacked ? 'stacked' : 'singleRow'];
  return {
    isWide,
    isCramped: isKeyboardVisible && height < minHeight,
    isActivePaneEnlarged: isKeyboardVisible && isStacked,
  };
}
