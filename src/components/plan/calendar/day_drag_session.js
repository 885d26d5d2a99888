import {findDayAtPoint} from '../../../domain/month_layout';
import {getScrollStep} from '../../reorder/drag_session';
import {measureFrame} from '../../layout/measure_frame';

/**
 * One drag towards a day of a month grid. `views` are `{container, viewport,
 * rows, list}`: the view that the preview floats in, the view that clips the
 * grid, the grid's rows, and the FlashList that scrolls them.
 *
 * Points are in page coordinates. A gesture's absolute position and `measure`
 * both start at the root view, with or without edge-to-edge.
 * `onChange({x, y, day})` reports the pointer within the container, and the day
 * under it or null.
 */
export class DayDragSession {
  day = null;
  frames = null;
  isStopped = false;

  constructor({views, layout, point, onChange}) {
    this.views = views;
    this.layout = layout;
    this.point = point;
    this.onChange = onChange;
    this.runFrame();
  }

  move(point) {
    this.point = point;
    if (this.frames) {
      this.updateDay();
    }
  }

  stop() {
    this.isStopped = true;
    cancelAnimationFrame(this.frameId);
  }

  get isInViewport() {
    const {x, y, width, height} = this.frames.viewport;
    const {point} = this;
    return (
      point.x >= x &&
      point.x < x + width &&
      point.y >= y &&
      point.y < y + height
    );
  }

  updateDay() {
    const {point, layout, frames} = this;
    this.day = this.isInViewport
      ? findDayAtPoint(layout, frames.rows, point)
      : null;
    this.onChange({
      x: point.x - frames.container.x,
      y: point.y - frames.container.y,
      day: this.day,
    });
  }

  /** Near an edge, scrolls only as far as the grid has hidden rows. */
  scrollAtEdge() {
    const {viewport, rows} = this.frames;
    const step = getScrollStep(this.point.y - viewport.y, viewport.height);
    const hiddenAbove = Math.max(viewport.y - rows.y, 0);
    const hiddenBelow = Math.max(
      rows.y + rows.height - (viewport.y + viewport.height),
      0,
    );
    const distance = Math.min(Math.max(step, -hiddenAbove), hiddenBelow);
    if (this.isInViewport && distance !== 0) {
      const {list} = this.views;
      const offset = list.getAbsoluteLastScrollOffset() + distance;
      list.scrollToOffset({offset, animated: false});
    }
  }

  async runFrame() {
    const {views} = this;
    const [container, viewport, rows] = await Promise.all(
      [views.container, views.viewport, views.rows].map(measureFrame),
    );
    if (this.isStopped) {
      return;
    }
    this.frames = {container, viewport, rows};
    this.updateDay();
    this.scrollAtEdge();
    this.frameId = requestAnimationFrame(() => this.runFrame());
  }
}
