import {
  forceCollide,
  forceLink,
  forceManyBody,
  forceSimulation,
  forceX,
  forceY,
} from 'd3-force';

const LINK_LENGTH = 190;
const NODE_CLEARANCE = 70;
const REPULSION = -900;
// A stronger pull along the short side gives the map the proportions of the screen.
const CENTERING = {shortSide: 0.085, longSide: 0.04};
const GRID_CELL = {width: 170, height: 140};
const MIN_GRID_COLUMN_COUNT = 3;

/** The number of steps after which a layout has settled. */
export const LAYOUT_STEP_COUNT = 120;

/** Returns `{left, top, right, bottom}` around `points`; all 0 for none. */
export function getBounds(points) {
  const [xs, ys] = ['x', 'y'].map(axis =>
    points.length > 0 ? points.map(point => point[axis]) : [0],
  );
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

/** Returns the ids that any of `pairs`, each `{fromId, toId}`, connects. */
export function getConnectedIds(pairs) {
  return new Set(pairs.flatMap(({fromId, toId}) => [fromId, toId]));
}

// Starting in depth-first order around a circle keeps branches from crossing.
function orderDepthFirst(pairs) {
  const neighborsById = new Map(
    [...getConnectedIds(pairs)].map(id => [id, []]),
  );
  for (const {fromId, toId} of pairs) {
    neighborsById.get(fromId).push(toId);
    neighborsById.get(toId).push(fromId);
  }
  const visitedIds = new Set();
  const stack = [...neighborsById.keys()].reverse();
  while (stack.length > 0) {
    const id = stack.pop();
    if (!visitedIds.has(id)) {
      visitedIds.add(id);
      stack.push(...neighborsById.get(id));
    }
  }
  return [...visitedIds];
}

/**
 * Starts a deterministic force layout of the entities that `pairs` connect.
 * Those in the Map `fixedPositions` stay where they are, and `isWide` suits a
 * screen in landscape. Call `step()`
 * LAYOUT_STEP_COUNT times; `getPositions()` returns a Map of the others.
 */
export function createForceLayout(pairs, fixedPositions, {isWide}) {
  const {shortSide, longSide} = CENTERING;
  const freeIds = orderDepthFirst(pairs).filter(id => !fixedPositions.has(id));
  const radius = (LINK_LENGTH / 2) * Math.sqrt(freeIds.length);
  const freeNodes = freeIds.map((id, index) => {
    const angle = (2 * Math.PI * index) / freeIds.length;
    return {id, x: radius * Math.cos(angle), y: radius * Math.sin(angle)};
  });
  const fixedNodes = [...fixedPositions].map(([id, {x, y}]) => ({
    id,
    fx: x,
    fy: y,
  }));
  const links = pairs.map(({fromId, toId}) => ({source: fromId, target: toId}));
  const simulation = forceSimulation([...freeNodes, ...fixedNodes])
    .stop()
    .alphaDecay(1 - 0.01 ** (1 / LAYOUT_STEP_COUNT))
    .force(
      'link',
      forceLink(links)
        .id(node => node.id)
        .distance(LINK_LENGTH),
    )
    .force('charge', forceManyBody().strength(REPULSION))
    .force('collide', forceCollide(NODE_CLEARANCE))
    .force('x', forceX().strength(isWide ? longSide : shortSide))
    .force('y', forceY().strength(isWide ? shortSide : longSide));
  return {
    step: () => simulation.tick(),
    getPositions: () =>
      new Map(
        freeNodes.map(({id, x, y}) => [
          id,
          {x: Math.round(x), y: Math.round(y)},
        ]),
      ),
  };
}

/** Returns a Map of positions for `ids`, in centred rows below `otherPositions`. */
export function layOutGrid(ids, otherPositions) {
  const {left, right, bottom} = getBounds(otherPositions);
  const columnCount = Math.min(
    ids.length,
    Math.max(
      MIN_GRID_COLUMN_COUNT,
      Math.round((right - left) / GRID_CELL.width) + 1,
      Math.round(Math.sqrt(ids.length / 2)),
    ),
  );
  const startX = (left + right - (columnCount - 1) * GRID_CELL.width) / 2;
  return new Map(
    ids.map((id, index) => [
      id,
      {
        x: Math.round(startX + (index % columnCount) * GRID_CELL.width),
        y: bottom + (1 + Math.floor(index / columnCount)) * GRID_CELL.height,
      },
    ]),
  );
}
