import {
  getEdgeEnd,
  getNodeDiameter,
  MIN_AVATAR_DIAMETER,
  toCanvasPoint,
} from './map_geometry';

/** How far a frame extends beyond each side of the canvas, ready for a pan. */
export const FRAME_OVERSCAN = 160;
/** A longer label is truncated. */
export const MAX_LABEL_WIDTH = 132;

// Estimates, because text cannot be measured before it is laid out.
const CHARACTER_WIDTH = 6;
const LABEL_PADDING = 12;
const LABEL_HEIGHT = 20;
// Among dots, names keep this distance so that the graph shows between them.
const OVERVIEW_LABEL_GAP = 28;
// The positions that an edge's label tries in turn: on the edge, then above,
// below or beside it. `offset` is in the label's own width and height.
const EDGE_LABEL_SHIFTS = [
  [0, 0],
  [0, -0.8],
  [0, 0.8],
  [0.55, 0],
  [-0.55, 0],
  [0, -1.3],
].flatMap(offset => [0.5, 0.42, 0.58].map(ratio => ({ratio, offset})));
// A label may overlap the corners of the square around a round node.
const NODE_BOX_RATIO = 0.85;
const ARROW_BOX_SIZE = 14;

// A box is `{x, y, width, height}`, centred on x and y.
function areSeparate(box, other) {
  return (
    Math.abs(box.x - other.x) >= (box.width + other.width) / 2 ||
    Math.abs(box.y - other.y) >= (box.height + other.height) / 2
  );
}

// Returns `reserve(box, avoidedBox)`, which takes `box` if it is clear of the
// taken boxes and of the optional `avoidedBox`, and returns whether it did.
function createReservations(takenBoxes) {
  return (box, avoidedBox) => {
    const isFree =
      (!avoidedBox || areSeparate(box, avoidedBox)) &&
      takenBoxes.every(other => areSeparate(box, other));
    if (isFree) {
      takenBoxes.push(box);
    }
    return isFree;
  };
}

function getArrowBox(from, to, diameter) {
  const angle = Math.atan2(from.y - to.y, from.x - to.x);
  const {x, y} = getEdgeEnd(to, angle, diameter + ARROW_BOX_SIZE / 2);
  return {x, y, width: ARROW_BOX_SIZE, height: ARROW_BOX_SIZE};
}

function rankNodes(nodes, edges, selectedId) {
  const ranksById = new Map(nodes.map(({id}) => [id, 0]));
  for (const {fromId, toId} of edges) {
    const weight = fromId === selectedId ? edges.length : 1;
    ranksById.set(fromId, ranksById.get(fromId) + weight + 1);
    ranksById.set(toId, ranksById.get(toId) + weight);
  }
  const getRank = ({id}) =>
    id === selectedId ? Number.MAX_VALUE : ranksById.get(id);
  return [...nodes].sort((left, right) => getRank(right) - getRank(left));
}

/**
 * Returns what to draw of `nodes` (`{id, name, x, y}`) and `edges` (`{fromId,
 * toId, label}`) in canvas points: `{diameter, nodes, edges}`. Text keeps its
 * size at any zoom, so a node gets `hasLabel`, and an edge `labelPoint`, only
 * where there is room. The selection and the best connected nodes come first.
 */
export function buildFrame({
  nodes,
  edges,
  selectedId,
  viewport,
  size,
  fontScale,
}) {
  const diameter = getNodeDiameter(viewport.scale);
  const isOverview = diameter < MIN_AVATAR_DIAMETER;
  const isInFrame = ({x, y}) =>
    Math.abs(x - size.width / 2) < size.width / 2 + FRAME_OVERSCAN &&
    Math.abs(y - size.height / 2) < size.height / 2 + FRAME_OVERSCAN;
  const pointsById = new Map(
    nodes.map(node => [node.id, toCanvasPoint(node, viewport, size)]),
  );
  const frameNodes = rankNodes(nodes, edges, selectedId)
    .map(node => ({...node, ...pointsById.get(node.id)}))
    .filter(isInFrame);
  const reserve = createReservations(
    isOverview
      ? []
      : frameNodes.map(({x, y}) => ({
          x,
          y,
          width: diameter * NODE_BOX_RATIO,
          height: diameter * NODE_BOX_RATIO,
        })),
  );
  const height = LABEL_HEIGHT * fontScale;
  const getWidth = text =>
    Math.min(
      MAX_LABEL_WIDTH,
      text.length * CHARACTER_WIDTH * fontScale + LABEL_PADDING,
    );

  function placeName(node) {
    const gap = isOverview ? OVERVIEW_LABEL_GAP : 0;
    const hasRoom = reserve({
      x: node.x,
      y: node.y + (diameter + height) / 2 + 1,
      width: getWidth(node.name) + gap,
      height: height + gap,
    });
    return {...node, hasLabel: hasRoom || node.id === selectedId};
  }

  function placeEdge(edge) {
    const [from, to] = [edge.fromId, edge.toId].map(id => pointsById.get(id));
    const isSelected = edge.fromId === selectedId;
    const shifts = isOverview && !isSelected ? [] : EDGE_LABEL_SHIFTS;
    const width = getWidth(edge.label);
    const arrowBox = getArrowBox(from, to, diameter);
    const labelPoint = shifts
      .map(({ratio, offset: [offsetX, offsetY]}) => ({
        x: from.x + (to.x - from.x) * ratio + offsetX * width,
        y: from.y + (to.y - from.y) * ratio + offsetY * height,
      }))
      .find(
        point =>
          isInFrame(point) && reserve({...point, width, height}, arrowBox),
      );
    return {...edge, from, to, isSelected, labelPoint};
  }

  const placedNodes = frameNodes.map(placeName);
  const placedEdges = [
    ...edges.filter(edge => edge.fromId === selectedId),
    ...edges.filter(edge => edge.fromId !== selectedId),
  ].map(placeEdge);
  return {diameter, nodes: placedNodes, edges: placedEdges};
}
