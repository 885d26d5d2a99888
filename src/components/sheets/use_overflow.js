import {useEffect, useState} from 'react';

// Layout rounds to pixels, so content that fits can measure slightly taller.
const TOLERANCE = 2;

/**
 * Returns `{isOverflowing, setViewportHeight, setContentHeight}` for the
 * ScrollView in `scrollViewRef`, and flashes its indicator when it overflows.
 */
export function useOverflow(scrollViewRef) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + TOLERANCE;

  useEffect(() => {
    if (isOverflowing) {
      scrollViewRef.current?.flashScrollIndicators();
    }
  }, [isOverflowing, scrollViewRef]);

  return {isOverflowing, setViewportHeight, setContentHeight};
}
