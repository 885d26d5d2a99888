import {useRef} from 'react';

import {measureFrame} from './measure_frame';

/**
 * Returns the `selectedRowProps` of a MonthGrid that opens scrolled to the top
 * of the view in `viewportRef`. After the selected row's first layout, it calls
 * `onMeasure({rowTop, dayOffset})` once: the row's position in the content, and
 * the scroll offset that centres the row, or 0 if the row is already visible.
 */
export function useInitialDayScroll(viewportRef, onMeasure) {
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
      const dayOffset = rowTop > freeHeight ? rowTop - freeHeight / 2 : 0;
      onMeasure({rowTop, dayOffset});
    }
  }

  return {ref: rowRef, onLayout: measureRow};
}
