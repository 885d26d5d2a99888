import {EMPTY_FILTERS, parseWordRange} from '../../src/domain/smart_lists';
import {createTestProject, restartApp} from '../support/app';
import {addBookWithChapter} from '../support/plan';

let store;
let project;
let smartLists;
let ids;

const findTitles = filters =>
  smartLists.findScenes(filters).map(scene => scene.title);

// Dock and Bell are drafts in the first book; Lamp is final, in the second.
beforeEach(async () => {
  const context = await createTestProject({
    Dock: 'One two three.',
    Bell: 'One.',
  });
  ({store, project} = context);
  const {manuscript, plan, entities, comments} = project;
  const [dock, bell] = context.scenes;
  const chapter = addBookWithChapter(project, 'Book 2');
  const lamp = manuscript.addScene(chapter.id, 'Lamp', {body: 'One two.'});
  const heist = plan.plotlines.add(context.book.id, {name: 'Heist'});
  manuscript.updateChapter(chapter.id, {status: 'final'});
  entities.add({id: 'ilse', typeId: 'character', name: 'Ilse'});
  manuscript.updateScene(dock.id, {plotlineIds: [heist.id], tags: ['Night']});
  manuscript.updateScene(bell.id, {povEntityId: 'ilse', tags: ['clue']});
  manuscript.updateScene(lamp.id, {povEntityId: 'ilse'});
  comments.add({id: dock.id, comments: [{id: 'a', resolved: true}]});
  comments.add({id: lamp.id, comments: [{id: 'b', resolved: false}]});
  smartLists = plan.smartLists;
  ids = {
    heist: heist.id,
    secondAct: chapter.act.id,
    secondBook: chapter.book.id,
  };
});

describe('filters', () => {
  test.each([
    ['none', {}, ['Dock', 'Bell', 'Lamp']],
    ['chapter status', {status: ['final']}, ['Lamp']],
    ['point of view', {povIds: ['ilse']}, ['Bell', 'Lamp']],
    ['a tag, in any letter case', {tags: ['night']}, ['Dock']],
    ['a minimum, inclusive', {minWords: 2}, ['Dock', 'Lamp']],
    ['a maximum, inclusive', {maxWords: 2}, ['Bell', 'Lamp']],
    ['a maximum of 0', {maxWords: 0}, []],
    ['unresolved comments', {hasComments: true}, ['Lamp']],
    ['no unresolved comments', {hasComments: false}, ['Dock', 'Bell']],
    ['values as alternatives', {tags: ['Night', 'clue']}, ['Dock', 'Bell']],
    ['two combined', {povIds: ['ilse'], status: ['draft']}, ['Bell']],
  ])('%s', (_, filters, expectedTitles) => {
    expect(findTitles(filters)).toEqual(expectedTitles);
  });

  test('plotline', () => {
    expect(findTitles({plotlineIds: [ids.heist]})).toEqual(['Dock']);
  });

  test('act', () => {
    expect(findTitles({actIds: [ids.secondAct]})).toEqual(['Lamp']);
  });
});

describe.each([
  [
    'plotlineIds',
    () => ids.heist,
    () => project.plan.plotlines.remove(ids.heist),
  ],
  ['povIds', () => 'ilse', () => project.trash.deleteEntity('ilse')],
  [
    'actIds',
    () => ids.secondAct,
    () => project.trash.deleteNode(ids.secondBook),
  ],
])('a deleted target of %s', (key, getId, deleteTarget) => {
  const getFilters = () => ({...EMPTY_FILTERS, [key]: [getId()]});
  beforeEach(() => {
    deleteTarget();
  });

  test('matches no scene', () => {
    expect(findTitles(getFilters())).toEqual([]);
  });

  test('is reported', () => {
    expect(smartLists.findMissingReferences(getFilters())).toEqual([
      {key, ids: [getId()]},
    ]);
  });
});

test('restoring a character makes its list match again', async () => {
  project.trash.deleteEntity('ilse');
  await project.trash.restoreItem(project.trash.items[0].id);
  expect(findTitles({povIds: ['ilse']})).toEqual(['Bell', 'Lamp']);
});

test('a list keeps its new name and filters after a restart', async () => {
  const {id} = smartLists.add('Drafts', {status: ['draft']});
  smartLists.rename(id, 'Long scenes');
  smartLists.setFilters(id, {minWords: 3});
  await store.flush();
  const restartedStore = await restartApp(store);
  expect(restartedStore.project.plan.smartLists.values).toEqual([
    {id, name: 'Long scenes', filters: {...EMPTY_FILTERS, minWords: 3}},
  ]);
});

test('deleting a list leaves the others', () => {
  const {id} = smartLists.add('Drafts', {});
  smartLists.add('Clues', {});
  smartLists.remove(id);
  expect(smartLists.values.map(list => list.name)).toEqual(['Clues']);
});

describe('a typed word range', () => {
  test('has no limit where it is blank', () => {
    expect(parseWordRange({minWords: '0', maxWords: ' '}).range).toEqual({
      minWords: 0,
      maxWords: null,
    });
  });

  test.each([
    [{minWords: '-1', maxWords: ''}, {minWords: 'wordCount'}],
    [{minWords: '500', maxWords: '50'}, {maxWords: 'wordCountOrder'}],
  ])('%j is refused', (texts, errorCodes) => {
    expect(parseWordRange(texts)).toEqual({range: null, errorCodes});
  });
});
