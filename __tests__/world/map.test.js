import {buildFrame} from '../../src/domain/world/map_frame';
import {
  fitViewport,
  toCanvasPoint,
  zoomViewport,
} from '../../src/domain/world/map_geometry';
import {buildEdges, filterGraph} from '../../src/domain/world/map_graph';
import {restartApp} from '../support/app';
import {addCharacters, createTestWorld} from './support/world';

const SIZE = {width: 390, height: 600};

function createPair(fromId, toId, role = 'parent', inverseRole = 'child') {
  return {fromId, toId, role, inverseRole};
}

// A tree of `count` characters, three children to a parent, laid out.
async function createMap(count) {
  const fixtures = await createTestWorld();
  const {world} = fixtures;
  const ids = addCharacters(
    world,
    ...Array.from({length: count}, (_, index) => `Person ${index}`),
  );
  ids.slice(1).forEach((toId, index) =>
    world.relationships.save({
      fromId: ids[Math.floor(index / 3)],
      role: 'parent',
      toId,
    }),
  );
  await world.map.complete();
  const getPositions = () => ids.map(id => world.map.positionsById.get(id));
  return {...fixtures, ids, getPositions};
}

function getMinDistance(points) {
  return Math.min(
    ...points.flatMap((point, index) =>
      points
        .slice(0, index)
        .map(other => Math.hypot(point.x - other.x, point.y - other.y)),
    ),
  );
}

describe('positions', () => {
  test('the layout keeps nodes apart', async () => {
    const {getPositions} = await createMap(40);
    expect(getMinDistance(getPositions())).toBeGreaterThan(100);
  });

  test('a dragged position survives a restart', async () => {
    const {store, world, ids} = await createMap(3);
    world.map.moveEntity(ids[0], {x: 500.4, y: -20});
    await store.flush();
    const {map} = (await restartApp(store)).project.world;
    await map.complete();
    expect(map.positionsById.get(ids[0])).toEqual({x: 500, y: -20});
  });

  test('a new relationship moves none of the entities already connected', async () => {
    const {world, ids, getPositions} = await createMap(5);
    const expectedPositions = getPositions();
    const [toId] = addCharacters(world, 'Pia');
    world.relationships.save({fromId: ids[0], role: 'rival', toId});
    await world.map.complete();
    expect(getPositions()).toEqual(expectedPositions);
  });

  test('an unconnected entity leaves the grid when it gets a relationship', async () => {
    const {world, ids} = await createMap(2);
    const [toId] = addCharacters(world, 'Pia');
    await world.map.complete();
    world.relationships.save({fromId: ids[0], role: 'rival', toId});
    await world.map.complete();
    expect(world.map.positionsById.get(toId)).not.toHaveProperty(
      'isProvisional',
    );
  });

  test('arranging again undoes a drag', async () => {
    const {world, ids, getPositions} = await createMap(4);
    const expectedPositions = getPositions();
    world.map.moveEntity(ids[1], {x: 900, y: 900});
    world.map.reset();
    await world.map.complete();
    expect(getPositions()).toEqual(expectedPositions);
  });
});

describe('filters', () => {
  const entities = [...'abcde'].map(id => ({
    id,
    typeId: id === 'c' ? 'location' : 'character',
  }));
  const pairs = [
    createPair('a', 'b'),
    createPair('c', 'b'),
    createPair('c', 'd'),
  ];

  test.each([
    [{centerId: 'b'}, 'abc'],
    [{typeIds: ['character']}, 'abde'],
    [{isConnectedOnly: true}, 'abcd'],
    [{typeIds: ['character'], isConnectedOnly: true}, 'ab'],
    [{centerId: 'e', isConnectedOnly: true}, 'e'],
  ])('%j keeps %s', (filters, expectedIds) => {
    const graph = filterGraph(entities, pairs, {typeIds: [], ...filters});
    expect(graph.entities.map(({id}) => id).join('')).toBe(expectedIds);
  });
});

describe('edges', () => {
  test('an edge reads from the selected entity', () => {
    expect(buildEdges([createPair('a', 'b')], 'b')).toMatchObject([
      {fromId: 'b', toId: 'a', roles: ['child'], isMutual: false},
    ]);
  });

  test('two relationships between the same entities share one edge', () => {
    const pairs = [
      createPair('a', 'b'),
      createPair('b', 'a', 'mentor', 'student'),
    ];
    expect(buildEdges(pairs, null)).toMatchObject([
      {fromId: 'a', roles: ['parent', 'student']},
    ]);
  });
});

describe('viewport', () => {
  test('fitting brings every point onto the canvas', () => {
    const points = [
      {x: -900, y: 40},
      {x: 2500, y: 3000},
    ];
    const viewport = fitViewport(points, SIZE);
    const isOnCanvas = ({x, y}) =>
      x > 0 && x < SIZE.width && y > 0 && y < SIZE.height;
    expect(
      points.map(point => isOnCanvas(toCanvasPoint(point, viewport, SIZE))),
    ).toEqual([true, true]);
  });

  test('fitting one point shows it at full scale', () => {
    expect(fitViewport([{x: 7, y: 9}], SIZE)).toMatchObject({x: 7, scale: 1});
  });

  test('zooming keeps the point between the fingers still', () => {
    const viewport = {x: 0, y: 0, scale: 0.5};
    const point = {x: 100, y: -200};
    const focus = toCanvasPoint(point, viewport, SIZE);
    expect(
      toCanvasPoint(point, zoomViewport(viewport, 2, focus, SIZE), SIZE),
    ).toEqual(focus);
  });
});

describe('labels', () => {
  const nodes = ['Ilse Marrow', 'Tam Reddle'].map((name, index) => ({
    id: name,
    name,
    x: index * 200,
    y: 0,
  }));
  const listNames = (scale, selectedId) =>
    buildFrame({
      nodes,
      edges: [],
      selectedId,
      viewport: {x: 100, y: 0, scale},
      size: SIZE,
      fontScale: 1,
    })
      .nodes.filter(node => node.hasLabel)
      .map(node => node.name);

  test('every name shows where there is room', () => {
    expect(listNames(1, null)).toEqual(['Ilse Marrow', 'Tam Reddle']);
  });

  test('of two names that would overlap, the selected one shows', () => {
    expect(listNames(0.1, 'Tam Reddle')).toEqual(['Tam Reddle']);
  });
});
