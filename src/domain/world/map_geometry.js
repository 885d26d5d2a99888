// A viewport is `{x, y, scale}`: the map point at the centre of the canvas, and
// the zoom. Functions marked as worklets also run on the UI thread, and a
// worklet must be defined before another one that calls it.

import {getBounds} from './map_layout';

const MIN_SCALE = 0.03;
const MAX_SCALE = 2;
const MAX_NODE_DIAMETER = 56;
const MIN_NODE_DIAMETER = 8;
const NODE_DIAMETER_AT_FULL_SCALE = 62;
const FIT_MARGIN = {side: 56, top: 34, bottom: 54};
const EDGE_GAP = 4;
const ARROW_LENGTH = 8;
const NAME_HEIGHT = 23;
const MIN_DOWNWARD_SINE = 0.65;

/** Below this diameter a node is drawn as a plain dot. */
export const MIN_AVATAR_DIAMETER = 24;

/** Returns the on-screen diameter of a node. */
export function getNodeDiameter(scale) {
  'worklet';
  return Math.max(
    MIN_NODE_DIAMETER,
    Math.min(
      MAX_NODE_DIAMETER,
      Math.round(NODE_DIAMETER_AT_FULL_SCALE * scale),
    ),
  );
}

/** Returns where the map point `point` is on a canvas of `size`. */
export function toCanvasPoint(point, viewport, size) {
  'worklet';
  return {
    x: (point.x - viewport.x) * viewport.scale + size.width / 2,
    y: (point.y - viewport.y) * viewport.scale + size.height / 2,
  };
}

/** Returns `viewport` zoomed by `factor`, keeping the canvas point `focus` still. */
export function zoomViewport(viewport, factor, focus, size) {
  'worklet';
  const scale = Math.max(
    MIN_SCALE,
    Math.min(MAX_SCALE, viewport.scale * factor),
  );
  const shift = 1 / viewport.scale - 1 / scale;
  return {
    x: viewport.x + (focus.x - size.width / 2) * shift,
    y: viewport.y + (focus.y - size.height / 2) * shift,
    scale,
  };
}

/**
 * Returns the viewport that shows all `points` on a canvas of `size` whose last
 * `bottomInset` points are covered. It never exceeds full scale.
 */
export function fitViewport(points, size, bottomInset = 0) {
  const {left, right, top, bottom} = getBounds(points);
  const bottomMargin = FIT_MARGIN.bottom + bottomInset;
  const fittingScale = Math.min(
    1,
    Math.max(1, size.width - 2 * FIT_MARGIN.side) / (right - left),
    Math.max(1, size.height - FIT_MARGIN.top - bottomMargin) / (bottom - top),
  );
  const scale = Math.max(MIN_SCALE, fittingScale);
  return {
    x: (left + right) / 2,
    y: (top + bottom + (bottomMargin - FIT_MARGIN.top) / scale) / 2,
    scale,
  };
}

/** Returns the one of `nodes` nearest to the canvas point `point`, within `radius`, or null. */
export function findNodeAt(nodes, point, radius, viewport, size) {
  'worklet';
  let nearestNode = null;
  let nearestDistance = radius;
  for (const node of nodes) {
    const {x, y} = toCanvasPoint(node, viewport, size);
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance <= nearestDistance) {
      nearestNode = node;
      nearestDistance = distance;
    }
  }
  return nearestNode;
}

/**
 * Returns where an edge that leaves `center` at `angle` begins. Downward, that
 * is below the node's name, which would otherwise hide its arrowhead.
 */
export function getEdgeEnd(center, angle, diameter) {
  'worklet';
  const sine = Math.sin(angle);
  const distance =
    sine > MIN_DOWNWARD_SINE
      ? (diameter / 2 + NAME_HEIGHT) / sine
      : diameter / 2 + EDGE_GAP;
  return {
    x: center.x + distance * Math.cos(angle),
    y: center.y + distance * sine,
  };
}

function drawArrowhead(tip, angle) {
  'worklet';
  const [first, second] = [angle - 0.45, angle + 0.45].map(
    side =>
      `${tip.x - ARROW_LENGTH * Math.cos(side)} ${tip.y - ARROW_LENGTH * Math.sin(side)}`,
  );
  return `M${first}L${tip.x} ${tip.y}L${second}`;
}

/**
 * Returns the SVG path of an edge between two nodes of `diameter`. It points at
 * `to`, and also at `from` if `isMutual`. Between dots it is a plain line.
 */
export function drawEdge({from, to, isMutual}, diameter) {
  'worklet';
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const start = getEdgeEnd(from, angle, diameter);
  const end = getEdgeEnd(to, angle + Math.PI, diameter);
  const length =
    (end.x - start.x) * Math.cos(angle) + (end.y - start.y) * Math.sin(angle);
  if (length < 2 * ARROW_LENGTH || diameter < MIN_AVATAR_DIAMETER) {
    return `M${from.x} ${from.y}L${to.x} ${to.y}`;
  }
  return (
    `M${start.x} ${start.y}L${end.x} ${end.y}` +
    drawArrowhead(end, angle) +
    (isMutual ? drawArrowhead(start, angle + Math.PI) : '')
  );
}
