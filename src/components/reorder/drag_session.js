const EDGE_ZONE_HEIGHT = 72;
const MAX_SCROLL_STEP = 16;

/** Returns the points to scroll in one frame with the pointer at `y`. */
export function getScrollStep(y, viewportHeight) {
  const topDepth = EDGE_ZONE_HEIGHT - y;
  const bottomDepth = y - (viewportHeight - EDGE_ZONE_HEIGHT);
  const depth = Math.max(topDepth, bottomDepth, 0);
  const step = MAX_SCROLL_STEP * Math.min(depth / EDGE_ZONE_HEIGHT, 1);
  return topDepth > bottomDepth ? -step : step;
}

/** Returns the drop targets of the row at `rowIndex` in a flat list. */
export function getFlatDropTargets(rowIndex, rowCount) {
  return Array.from({length: rowCount}, (_, index) => ({
    index,
    gapIndex: index > rowIndex ? index + 1 : index,
  })).filter(target => target.index !== rowIndex);
}

/**
 * One drag in a FlashList. Positions come from the list's own layouts, so rows
 * that are not mounted can be targets. `onChange({pointerY, gapY})` reports
 * viewport coordinates; `gapY` is null while a drop would change nothing.
 */
export class DragSession {
  /** The target under the pointer, or null. */
  target = null;
  translationY = 0;

  constructor({list, rowIndex, targets, onChange}) {
    this.list = list;
    this.targets = targets;
    this.onChange = onChange;
    this.rowIndex = rowIndex;
    this.startY = this.getRowCenterY() - list.getAbsoluteLastScrollOffset();
    this.runFrame();
  }

  /** Records how far the pointer has moved since the drag began. */
  move(translationY) {
    this.translationY = translationY;
    this.updateTarget();
  }

  /** Stops scrolling at the edges. */
  stop() {
    cancelAnimationFrame(this.frameId);
  }

  getRowCenterY() {
    return (this.getGapY(this.rowIndex) + this.getGapY(this.rowIndex + 1)) / 2;
  }

  getGapY(gapIndex) {
    const rowAbove = gapIndex > 0 ? this.list.getLayout(gapIndex - 1) : null;
    const offset = rowAbove ? rowAbove.y + rowAbove.height : 0;
    return this.list.getFirstItemOffset() + offset;
  }

  updateTarget() {
    const scrollOffset = this.list.getAbsoluteLastScrollOffset();
    const pointerY = this.startY + this.translationY;
    const contentY = pointerY + scrollOffset;
    let minDistance = Math.abs(this.getRowCenterY() - contentY);
    this.target = null;
    for (const target of this.targets) {
      const distance = Math.abs(this.getGapY(target.gapIndex) - contentY);
      if (distance < minDistance) {
        minDistance = distance;
        this.target = target;
      }
    }
    const gapY =
      this.target && this.getGapY(this.target.gapIndex) - scrollOffset;
    this.onChange({pointerY, gapY});
  }

  runFrame() {
    const step = getScrollStep(
      this.startY + this.translationY,
      this.list.getWindowSize().height,
    );
    // A drag that starts inside an edge zone scrolls only towards that edge.
    if (step * this.translationY > 0) {
      const offset = Math.max(
        this.list.getAbsoluteLastScrollOffset() + step,
        0,
      );
      this.list.scrollToOffset({offset, animated: false});
    }
    this.updateTarget();
    this.frameId = requestAnimationFrame(() => this.runFrame());
  }
}
