import {useRef} from 'react';

// Room for the error, hint or suggestions below a field.
const BOTTOM_MARGIN = 56;

/**
 * Returns props for the ScrollView in `scrollViewRef` that keep its focused
 * field in view when the keyboard shrinks it. iOS does not do that by itself.
 * The view's own `onScroll` and `onLayout` are optional.
 */
export function useFocusedFieldScroll(scrollViewRef, {onScroll, onLayout}) {
  const focusedFieldRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedField(viewportHeight) {
    focusedFieldRef.current?.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        const minOffset = Math.min(
          top + height + BOTTOM_MARGIN - viewportHeight,
          top,
        );
        if (scrollOffsetRef.current < minOffset) {
          scrollViewRef.current?.scrollTo({y: minOffset, animated: false});
        }
      },
    );
  }

  return {
    // A field's focus and blur events bubble to the scroll view.
    onFocus(event) {
      focusedFieldRef.current = event.target;
    },
    onBlur() {
      focusedFieldRef.current = null;
    },
    onScroll(event) {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      onScroll?.(event);
    },
    onLayout(event) {
      revealFocusedField(event.nativeEvent.layout.height);
      onLayout?.(event);
    },
  };
}
