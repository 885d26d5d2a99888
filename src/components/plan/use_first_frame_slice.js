import {useDeferredValue} from 'react';

/**
 * Returns the first `firstFrameCount` of `items` in the first frame, and all of
 * them right after, so that what is off screen does not delay what is on it.
 */
export function useFirstFrameSlice(items, firstFrameCount) {
  return items.slice(0, useDeferredValue(Infinity, firstFrameCount));
}
