import {useRef} from 'react';

// Room for the label above a field.
const TOP_MARGIN = 28;
// Room for the error, hint or suggestions below a field.
const BOTTOM_MARGIN = 56;

/**
 * Returns the offset nearest to `offset` that shows a field and its margins. If
 * the viewport is too low for that, the field comes first, then its label.
 */
function getRevealOffset({offset, viewportHeight, top, height}) {
  const bottomOffset = top + height - viewportHeight;
  const maxOffset = Math.max(top - TOP_MARGIN, bottomOffset, 0);
  return Math.min(Math.max(offset, bottomOffset + BOTTOM_MARGIN), maxOffset);
}

/**
 * Returns props for the ScrollView in `scrollViewRef` that reveal a text field
 * when it takes the focus, and when the keyboard shrinks the view. iOS does not
 * do that by itself. The view's own `onScroll` and `onLayout` are optional.
 */
export function useFocusedFieldScroll(scrollViewRef, {onScroll, onLayout}) {
  const focusedFieldRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(null);

  function revealFocusedField() {
    const viewportHeight = viewportHeightRef.current;
    const field = focusedFieldRef.current;
    // Only a TextInput has `isFocused`. A button must not move under a press.
    if (viewportHeight === null || !field?.isFocused) {
      return;
    }
    field.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        const offset = scrollOffsetRef.current;
        const y = getRevealOffset({offset, viewportHeight, top, height});
        if (y !== offset) {
          scrollViewRef.current?.scrollTo({y, animated: false});
        }
      },
    );
  }

  return {
    // Focus and blur events bubble to the scroll view, also those of buttons.
    onFocus(event) {
      focusedFieldRef.current = event.target;
      revealFocusedField();
    },
    onBlur() {
      focusedFieldRef.current = null;
    },
    onScroll(event) {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      onScroll?.(event);
    },
    onLayout(event) {
      viewportHeightRef.current = event.nativeEvent.layout.height;
      revealFocusedField();
      onLayout?.(event);
    },
  };
}
