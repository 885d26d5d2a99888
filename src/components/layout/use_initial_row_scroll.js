import {useRef} from 'react';

import {measureFrame} from './measure_frame';

/**
 * Returns props for the View of a selected row, whose list opens scrolled to
 * the top of the view in `viewportRef`. After the row's first layout, it calls
 * `onMeasure({rowTop, rowOffset})` once: the row's position in the content, and
 * the scroll offset that centres the row, or 0 if the row is already visible.
 */
export function useInitialRowScroll(viewportRef, onMeasure) {
  const rowRef = useRef(null);
  const isMeasuredRef = useRef(false);

  async function measureRow() {
    if (isMeasuredRef.current || !rowRef.current) {
      return;
    }
    isMeasuredRef.current = true;
    const [viewport, row] = await Promise.all(
      [viewportRef.current, rowRef.current].map(measureFrame),
    );
    // The view can unmount while it is measured.
    if (viewportRef.current) {
      const rowTop = row.y - viewport.y;
      const freeHeight = viewport.height - row.height;
      const rowOffset = rowTop > freeHeight ? rowTop - freeHeight / 2 : 0;
      onMeasure({rowTop, rowOffset});
    }
  }

  return {ref: rowRef, onLayout: measureRow};
}
