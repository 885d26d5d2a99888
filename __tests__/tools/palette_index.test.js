import {PaletteIndex} from '../../src/stores/commands/PaletteIndex';
import {createTestProject} from '../support/app';

const ACTIONS = [
  {key: 'command:newCharacter', title: 'New character'},
  {key: 'command:newScene', title: 'New scene'},
];

let project;
let index;
beforeEach(async () => {
  ({project} = await createTestProject({
    'The harbour at dawn': '',
    'Café Noël': '',
    'Ilse’s return': '',
  }));
  const {manuscript} = project;
  const [act] = manuscript.addBook('Book 2').acts;
  manuscript.addScene(
    manuscript.addChapter(act.id, 'One').id,
    'A hard bargain',
  );
  project.world.addEntity('location', 'Harbour');
  index = new PaletteIndex(project, ACTIONS);
});

const listTitles = sections =>
  sections.flatMap(({items}) => items.map(item => item.title));
const getSceneKey = sceneIndex =>
  `scene:${project.manuscript.scenes[sceneIndex].id}`;

test('a query finds the scenes of every book, entities and actions', () => {
  expect(listTitles(index.search('har'))).toEqual([
    'The harbour at dawn',
    'A hard bargain',
    'Harbour',
    'New character',
  ]);
});

test.each([
  ['an equal title before a longer one', 'harbour', 'Harbour'],
  ['words in any order', 'dawn harb', 'The harbour at dawn'],
  ['a title in another case and with accents', 'CAFE NOEL', 'Café Noël'],
  ['a curly apostrophe from a straight one', "ilse's", 'Ilse’s return'],
  ['a title despite a wrong letter', 'bargian', 'A hard bargain'],
  ['a title despite a missing letter', 'new scne', 'New scene'],
])('the first result is %s', (title, query, expectedTitle) => {
  expect(listTitles(index.search(query))[0]).toBe(expectedTitle);
});

test('an unrelated query finds nothing', () => {
  expect(index.search('(.*zzz')).toEqual([]);
});

test('without a project only actions are found', () => {
  expect(listTitles(new PaletteIndex(null, ACTIONS).search('har'))).toEqual([
    'New character',
  ]);
});

test('suggestions start with the items chosen last that still exist', () => {
  const sections = index.listSuggestions([
    'scene:deleted',
    'command:newScene',
    getSceneKey(1),
  ]);
  expect(listTitles(sections).slice(0, 2)).toEqual(['New scene', 'Café Noël']);
});

test('suggestions leave out the current scene', () => {
  const sections = index.listSuggestions(
    [getSceneKey(1)],
    project.manuscript.scenes[1].id,
  );
  expect(listTitles(sections)).not.toContain('Café Noël');
});
