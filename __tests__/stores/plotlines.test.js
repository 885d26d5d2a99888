import {createTestProject, restartApp} from '../support/app';
import {addBookWithChapter} from '../support/plan';

let context;
let plotlines;
let heist;
let sceneId;

const listNames = items => items.map(item => item.name);

function findScenePlotlines({manuscript, plan} = context.project) {
  const {book, plotlineIds} = manuscript.getScene(sceneId);
  return plan.plotlines
    .listForBook(book.id)
    .filter(({id}) => plotlineIds.includes(id));
}

const listScenePlotlines = project => listNames(findScenePlotlines(project));

beforeEach(async () => {
  context = await createTestProject({Dock: 'Ash.'});
  plotlines = context.project.plan.plotlines;
  heist = plotlines.add(context.book.id, {name: 'Heist'});
  sceneId = context.scenes[0].id;
  plotlines.toggleScene(sceneId, heist.id);
});

test('a scene stays on its plotline after a restart', async () => {
  await context.store.flush();
  const {project} = await restartApp(context.store);
  expect(listScenePlotlines(project)).toEqual(['Heist']);
});

test('a second toggle takes the scene off', () => {
  plotlines.toggleScene(sceneId, heist.id);
  expect(listScenePlotlines()).toEqual([]);
});

test('a plotline keeps its scenes when it is renamed and recoloured', () => {
  plotlines.update(heist.id, {name: ' Theft ', color: '#4670B2'});
  expect(findScenePlotlines()).toMatchObject([
    {name: 'Theft', color: '#4670B2'},
  ]);
});

test('a blank name is refused', () => {
  expect(() => plotlines.add(context.book.id, {name: ' '})).toThrow(
    'nameEmpty',
  );
});

test('new plotlines use every colour before they repeat one', () => {
  for (let number = 2; number <= 8; number++) {
    plotlines.add(context.book.id, {name: `Plotline ${number}`});
  }
  expect(new Set(plotlines.values.map(({color}) => color)).size).toBe(8);
});

test('a plotline moves to the given index', () => {
  plotlines.add(context.book.id, {name: 'Tide'});
  plotlines.add(context.book.id, {name: 'Romance'});
  plotlines.move(heist.id, 1);
  expect(listNames(plotlines.values)).toEqual(['Tide', 'Heist', 'Romance']);
});

test('a deleted plotline leaves its scenes', () => {
  plotlines.remove(heist.id);
  expect(listScenePlotlines()).toEqual([]);
});

test('editing a plotline that is gone is reported', () => {
  plotlines.remove(heist.id);
  expect(() => plotlines.update(heist.id, heist)).toThrow('itemGone');
});

describe('a scene that moves to another book', () => {
  beforeEach(() => {
    const chapter = addBookWithChapter(context.project, 'Book 2');
    context.project.manuscript.moveNode(sceneId, chapter.id);
  });

  test('is on no plotline of its former book', () => {
    expect([listScenePlotlines(), plotlines.countScenes(heist)]).toEqual([
      [],
      0,
    ]);
  });

  test('is not found by a smart list for that plotline', () => {
    const {smartLists} = context.project.plan;
    expect(smartLists.findScenes({plotlineIds: [heist.id]})).toEqual([]);
  });

  test('rejoins its plotlines when it returns', () => {
    const {manuscript} = context.project;
    const tide = plotlines.add(manuscript.books[1].id, {name: 'Tide'});
    plotlines.toggleScene(sceneId, tide.id);
    manuscript.moveNode(sceneId, context.chapter.id);
    expect(listScenePlotlines()).toEqual(['Heist']);
  });
});
