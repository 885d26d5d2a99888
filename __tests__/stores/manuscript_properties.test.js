import fc from 'fast-check';
import {createTestProject, restartApp} from '../support/app';
import {runWithEachFault} from '../support/faults';

const TITLES = ['Dock', 'dock', 'Quay', 'Who?'];

const pickItem = (items, number) => items[number % items.length];
const getActs = manuscript => manuscript.books.flatMap(book => book.acts);
const getChapters = manuscript =>
  manuscript.books.flatMap(book => book.chapters);
const getNodes = manuscript => [...manuscript.tree.nodesById.values()];

// Each operation takes the project and three random numbers. One with nothing
// to act on throws an AppError or does nothing.
const OPERATIONS = {
  addBook: ({manuscript}, [first]) =>
    manuscript.addBook(pickItem(TITLES, first)),
  addAct: ({manuscript}, [first]) =>
    manuscript.addAct(pickItem(manuscript.books, first)?.id, 'Act'),
  addChapter: ({manuscript}, [first, second]) =>
    manuscript.addChapter(
      pickItem(getActs(manuscript), first)?.id,
      pickItem(TITLES, second),
    ),
  addScene: ({manuscript}, [first, second, third]) =>
    manuscript.addScene(
      pickItem(getChapters(manuscript), first)?.id,
      pickItem(TITLES, second),
      {
        body: `Text ${third}`,
      },
    ),
  rename: ({manuscript}, [first, second]) =>
    manuscript.renameNode(
      pickItem(getNodes(manuscript), first)?.id,
      pickItem(TITLES, second),
    ),
  moveBook: ({manuscript}, [first, second]) =>
    manuscript.books.length &&
    manuscript.moveBook(pickItem(manuscript.books, first).id, second % 3),
  moveAct: ({manuscript}, [first, second, third]) =>
    manuscript.moveNode(
      pickItem(getActs(manuscript), first)?.id,
      pickItem(manuscript.books, second)?.id,
      third % 3,
    ),
  moveChapter: ({manuscript}, [first, second, third]) =>
    manuscript.moveNode(
      pickItem(getChapters(manuscript), first)?.id,
      pickItem(getActs(manuscript), second)?.id,
      third % 3,
    ),
  moveScene: ({manuscript}, [first, second, third]) =>
    manuscript.moveNode(
      pickItem(manuscript.scenes, first)?.id,
      pickItem(getChapters(manuscript), second)?.id,
      third % 3,
    ),
  delete: ({manuscript, trash}, [first]) =>
    trash.deleteNode(pickItem(getNodes(manuscript), first)?.id),
  restore: ({trash}, [first]) =>
    trash.restoreItem(pickItem(trash.items, first)?.id),
};

const numbersArbitrary = fc.array(fc.nat(999), {minLength: 3, maxLength: 3});

async function runOperation(project, name, numbers) {
  try {
    await OPERATIONS[name](project, numbers);
  } catch (error) {
    if (!['itemGone', 'lastAct'].includes(error.code)) {
      throw error;
    }
  }
}

async function createTwoBooks() {
  const context = await createTestProject({Dock: 'One', Quay: 'Two'});
  const {manuscript} = context.project;
  manuscript.addAct(context.book.id, 'Act II');
  const chapter = manuscript.addChapter(
    manuscript.addBook('Book 2').acts[0].id,
    'Chapter 2',
  );
  manuscript.addScene(chapter.id, 'Dock', {body: 'Three'});
  await context.store.rescan();
  return context;
}

async function describeProject({manuscript, trash, texts}) {
  const textsById = await texts.loadTexts();
  return {
    nodes: getNodes(manuscript).map(({id, title, parent, filePath}) => ({
      id,
      title,
      parentId: parent?.id,
      filePath,
      text: textsById.get(id),
    })),
    trashIds: trash.items.map(item => item.id).sort(),
  };
}

/** Restores everything, and returns the chapters and the scenes' texts in any order. */
async function describeContent(project) {
  for (const {id} of project.trash.items) {
    await project.trash.restoreItem(id);
  }
  return {
    chapterIds: getChapters(project.manuscript)
      .map(({id}) => id)
      .sort(),
    texts: [...(await project.texts.loadTexts())].sort(),
  };
}

test('any series of edits reopens from its files as the same project', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom(...Object.keys(OPERATIONS)),
          numbersArbitrary,
          fc.boolean(),
        ),
        {minLength: 5, maxLength: 25},
      ),
      async steps => {
        const {store, project, projectFs} = await createTwoBooks();
        for (const [name, numbers, isStorageFull] of steps) {
          projectFs.setStorageFull(isStorageFull);
          await runOperation(project, name, numbers);
          await project.queue.flush();
        }
        projectFs.setStorageFull(false);
        await store.flush();
        expect(store.saveErrorCode).toBeNull();
        const expectedProject = await describeProject(project);
        const restarted = await restartApp(store);
        expect(await describeProject(restarted.project)).toEqual(
          expectedProject,
        );
        expect(restarted.notices.items).toEqual([]);
      },
    ),
    {seed: 3, numRuns: 60},
  ));

test.each(['moveAct', 'moveChapter', 'moveScene', 'rename', 'delete'])(
  'a crash at any write of %s loses and doubles no chapter or scene',
  name =>
    fc.assert(
      fc.asyncProperty(numbersArbitrary, async numbers => {
        const {store, project} = await createTwoBooks();
        const expectedContent = await describeContent(project);
        await runWithEachFault(
          store,
          'crash',
          faultedStore => runOperation(faultedStore.project, name, numbers),
          async crashedStore => {
            const restarted = await restartApp(crashedStore);
            expect(await describeContent(restarted.project)).toEqual(
              expectedContent,
            );
          },
        );
      }),
      {seed: 4, numRuns: 8},
    ),
);

test.each(['scene', 'chapter', 'act', 'book'])(
  'a crash at any write of the restore of a %s loses and doubles nothing',
  async kind => {
    const {store, project, scenes} = await createTwoBooks();
    const expectedContent = await describeContent(project);
    const {id} = kind === 'scene' ? scenes[0] : scenes[0][kind];
    project.trash.deleteNode(id);
    await store.flush();
    await runWithEachFault(
      store,
      'crash',
      faultedStore => faultedStore.project.trash.restoreItem(id),
      async crashedStore => {
        const restarted = await restartApp(crashedStore);
        expect(await describeContent(restarted.project)).toEqual(
          expectedContent,
        );
      },
    );
  },
);
