import {
  buildOutlineRows,
  listOutlineDropTargets,
} from '../../src/domain/outline';

const buildChapter = (id, ...sceneIds) => ({
  id,
  kind: 'chapter',
  scenes: sceneIds.map(sceneId => ({id: sceneId, kind: 'scene'})),
});
const buildAct = (id, ...chapters) => ({id, kind: 'act', chapters});

const BOOK = {
  id: 'book',
  kind: 'book',
  acts: [
    buildAct('act1', buildChapter('one', 'a', 'b'), buildChapter('two', 'c')),
    buildAct('act2'),
  ],
};

function listKeys(...collapsedIds) {
  return buildOutlineRows(BOOK, new Set(collapsedIds)).map(row => row.key);
}

function listTargets(nodeId, ...collapsedIds) {
  const rows = buildOutlineRows(BOOK, new Set(collapsedIds));
  const draggedRow = rows.find(row => row.key === nodeId);
  return listOutlineDropTargets(rows, draggedRow).map(
    ({parent, index}) => `${parent.id}[${index}]`,
  );
}

test('rows follow reading order, and each list of siblings ends in an add row', () => {
  expect(listKeys().join(' ')).toBe(
    'act1 one a b add/one two c add/two add/act1 act2 add/act2 add/book',
  );
});

test('a collapsed node hides its descendants', () => {
  expect(listKeys('act1')).toEqual(['act1', 'act2', 'add/act2', 'add/book']);
});

test('a scene can move to every position but its own', () => {
  expect(listTargets('a')).toEqual(['one[1]', 'two[0]', 'two[1]']);
});

test('a collapsed chapter takes a scene at its end', () => {
  expect(listTargets('c', 'one')).toEqual(['one[2]']);
});

test('a chapter can move into an empty act', () => {
  expect(listTargets('two')).toEqual(['act1[0]', 'act2[0]']);
});

test('an act moves only among acts', () => {
  expect(listTargets('act1')).toEqual(['book[1]']);
});
