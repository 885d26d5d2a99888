import {formatStateSummary} from '../../src/components/codex/world_labels';
import {restartApp} from '../support/app';
import {createTestWorld} from './support/world';

// Two books, each with one act, two chapters and two scenes a chapter. A node is
// called by its path, such as "B2" for chapter 2 of book B and "B2b" for a scene.
async function createSeries(agesByAnchorTitle) {
  const {store, project, world, book} = await createTestWorld();
  const {manuscript, trash} = project;
  for (const title of ['A', 'B']) {
    const [act] = manuscript.addBook(title).acts;
    manuscript.renameNode(act.id, `${title} act`);
    for (const chapterTitle of [`${title}1`, `${title}2`]) {
      const {id} = manuscript.addChapter(act.id, chapterTitle);
      manuscript.addScene(id, `${chapterTitle}a`);
      manuscript.addScene(id, `${chapterTitle}b`);
    }
  }
  trash.deleteNode(book.id);
  const getId = title =>
    world.timeline.anchors.find(node => node.title === title).id;
  const entityId = world.addEntity('character', 'Ilse', {
    values: {age: 20, role: 'Keeper'},
  });
  const saveChange = (title, values) =>
    world.timeline.saveChange(entityId, {anchorId: getId(title), values});
  Object.entries(agesByAnchorTitle).forEach(([title, age]) =>
    saveChange(title, {age}),
  );
  const getField = (key, title, {timeline} = world) =>
    timeline
      .getState(timeline.world.getEntity(entityId), getId(title))
      .find(({field}) => field.key === key);
  const getAges = (...titles) =>
    titles.map(title => getField('age', title).value);
  return {
    store,
    manuscript,
    trash,
    world,
    entityId,
    getId,
    saveChange,
    getField,
    getAges,
  };
}

test('a change applies from its anchor on, and not before', async () => {
  const {getAges} = await createSeries({A2: 30});
  expect(getAges('A1b', 'A2a', 'A2b')).toEqual([20, 30, 30]);
});

test('a change carries into the next book', async () => {
  const {getAges} = await createSeries({A2b: 30});
  expect(getAges('B2b')).toEqual([30]);
});

test('at one position a scene overrides its chapter, and a chapter its act', async () => {
  const {getAges} = await createSeries({B1a: 33, B1: 32, 'B act': 31});
  expect(getAges('B act', 'B1', 'B1a')).toEqual([31, 32, 33]);
});

test('a later act overrides an earlier scene', async () => {
  const {getAges} = await createSeries({'B act': 40, A1a: 21});
  expect(getAges('B1a')).toEqual([40]);
});

test('a change leaves the other fields as they were', async () => {
  const {getField} = await createSeries({A2: 30});
  expect(getField('role', 'B1a').value).toBe('Keeper');
});

test('a change can clear a field, and the earlier value is kept', async () => {
  const {getField} = await createSeries({A2: null});
  expect(getField('age', 'A2a')).toMatchObject({
    value: null,
    previousValue: 20,
  });
});

test('states follow a reordering of the books', async () => {
  const {manuscript, getAges} = await createSeries({A2: 30});
  manuscript.moveBook(manuscript.books[1].id, 0);
  expect(getAges('B2b', 'A1a', 'A2a')).toEqual([20, 20, 30]);
});

test('a change moves with its scene to another book', async () => {
  const {manuscript, getId, getAges} = await createSeries({A1a: 30});
  manuscript.moveNode(getId('A1a'), getId('B2'), 1);
  expect(getAges('B2a', 'B2b')).toEqual([20, 30]);
});

test('a change on a chapter with no scenes applies to the next scene', async () => {
  const {manuscript, getId, saveChange, getAges} = await createSeries({});
  manuscript.addChapter(getId('A act'), 'Empty');
  saveChange('Empty', {age: 30});
  expect(getAges('A2b', 'B1a')).toEqual([20, 30]);
});

test('a change goes with its deleted anchor', async () => {
  const {trash, getId, getAges} = await createSeries({A2: 30});
  trash.deleteNode(getId('A2'));
  expect(getAges('B1a')).toEqual([20]);
});

test('a change returns with its restored anchor, even after other changes were saved', async () => {
  const {trash, getId, saveChange, getAges} = await createSeries({A2: 30});
  const chapterId = getId('A2');
  trash.deleteNode(chapterId);
  saveChange('B2', {age: 40});
  await trash.restoreItem(chapterId);
  expect(getAges('B1a', 'B2a')).toEqual([30, 40]);
});

test('a second change at one anchor is merged into the first', async () => {
  const {world, entityId, saveChange} = await createSeries({A2: 30});
  saveChange('A2', {role: 'Surveyor'});
  expect(world.getEntity(entityId).changes.map(({values}) => values)).toEqual([
    {age: 30, role: 'Surveyor'},
  ]);
});

test('a change that sets nothing is refused', async () => {
  const {saveChange} = await createSeries({});
  expect(() => saveChange('A2', {})).toThrow('changeEmpty');
});

test('changes survive a restart', async () => {
  const {store, getField} = await createSeries({A2: 30});
  await store.flush();
  const {project} = await restartApp(store);
  expect(getField('age', 'B1a', project.world).value).toBe(30);
});

test('a summary includes the most recently changed value', async () => {
  const {world, scenes} = await createTestWorld({A: ''});
  const anchorId = scenes[0].id;
  const id = world.addEntity('character', 'Agnes', {
    values: {age: 60, role: 'Keeper'},
  });
  world.timeline.saveChange(id, {anchorId, values: {status: 'Dead'}});
  expect(formatStateSummary(world, world.getEntity(id), anchorId)).toBe(
    'Age 60 · Status: Dead',
  );
});
