import {useRef} from 'react';

/**
 * TextInput focuses itself when a touch on it ends, even one that scrolled it.
 * A parent View with `containerProps` takes such a touch over, so that reading
 * raises no keyboard. `inputProps` go to the TextInput.
 */
export function useScrollResponder() {
  const hasScrolledRef = useRef(false);
  return {
    containerProps: {
      collapsable: false,
      onTouchStart() {
        hasScrolledRef.current = false;
      },
      onMoveShouldSetResponder: () => hasScrolledRef.current,
    },
    inputProps: {
      rejectResponderTermination: false,
      onScroll() {
        hasScrolledRef.current = true;
      },
    },
  };
}
