import {
  createTestProject,
  getNoticeMessages,
  getScenePath,
  getSceneTitles,
  restartApp,
  typeInScene,
} from '../support/app';

const BOOKS_PATH = 'Projects/Saga/books';
const ILSE = {id: 'ilse', typeId: 'character', name: 'Ilse'};
const ILSE_PATH = 'Projects/Saga/world/entities/ilse-ilse.json';

function addBook({manuscript}, title, sceneTitles) {
  const [act] = manuscript.addBook(title).acts;
  const {id} = manuscript.addChapter(act.id, 'Tide');
  sceneTitles.forEach(sceneTitle => manuscript.addScene(id, sceneTitle));
}

function getOutline({manuscript}) {
  return manuscript.scenes.map(
    ({book, chapter, title}) => `${book.title}/${chapter.title}/${title}`,
  );
}

async function copyDirectory(projectFs, sourcePath, destinationPath) {
  for (const [path, text] of Object.entries(projectFs.dumpFiles())) {
    if (path.startsWith(`${sourcePath}/`)) {
      await projectFs.write(path.replace(sourcePath, destinationPath), text);
    }
  }
}

async function createSeries() {
  const context = await createTestProject({Dock: 'Salt'});
  addBook(context.project, 'Low Water', ['Z', 'A']);
  await context.store.rescan();
  return {...context, expectedOutline: getOutline(context.project)};
}

describe('files that are removed and return', () => {
  test.each(['low-water/book.json', 'low-water', ''])(
    'books/%s gives the same outline after a restart in between',
    async relativePath => {
      const {store, projectFs, expectedOutline} = await createSeries();
      const path = `${BOOKS_PATH}/${relativePath}`.replace(/\/$/, '');
      await projectFs.rename(path, 'Elsewhere');
      const restarted = await restartApp(store);
      await restarted.services.projectFs.rename('Elsewhere', path);
      await restarted.rescan();
      expect(getOutline(restarted.project)).toEqual(expectedOutline);
      expect(restarted.project.trash.items).toEqual([]);
    },
  );

  test('a book whose scenes return before its book.json gets them back', async () => {
    const {store, project, projectFs, expectedOutline} = await createSeries();
    await projectFs.rename(`${BOOKS_PATH}/low-water`, 'Elsewhere');
    await store.rescan();
    for (const name of ['tide', 'book.json']) {
      await projectFs.rename(
        `Elsewhere/${name}`,
        `${BOOKS_PATH}/low-water/${name}`,
      );
      await store.rescan();
    }
    expect(getOutline(project)).toEqual(expectedOutline);
  });

  test('scenes that go in separate scans return in their order', async () => {
    const context = await createTestProject({Z: 'z', A: 'a', M: 'm'});
    const {store, project, projectFs, scenes} = context;
    const paths = scenes.slice(1).map(({id}) => getScenePath(project, id));
    for (const path of paths) {
      await projectFs.rename(path, `Elsewhere/${path}`);
      await store.rescan();
    }
    for (const path of paths) {
      await projectFs.rename(`Elsewhere/${path}`, path);
      await store.rescan();
    }
    expect(getSceneTitles(project)).toEqual(['Z', 'A', 'M']);
  });

  test('the open project does not move into a copy of its directory', async () => {
    const {store, project, projectFs} = await createSeries();
    await copyDirectory(projectFs, 'Projects/Saga', 'Projects/Saga backup');
    await store.rescan();
    await projectFs.rename('Projects/Saga', 'Elsewhere');
    await store.rescan();
    expect(project.directory.rootPath).toBe('Projects/Saga');
  });
});

describe('a copy whose name sorts first', () => {
  test('does not take over the book', async () => {
    const {store, projectFs} = await createSeries();
    const bookPath = `${BOOKS_PATH}/low-water`;
    const expectedText = await projectFs.read(`${bookPath}/book.json`);
    await copyDirectory(projectFs, bookPath, `${BOOKS_PATH}/Copy of low-water`);
    const {services} = await restartApp(store);
    expect(await services.projectFs.read(`${bookPath}/book.json`)).toBe(
      expectedText,
    );
  });

  test('does not take over the project', async () => {
    const {store, projectFs} = await createSeries();
    await copyDirectory(projectFs, 'Projects/Saga', 'Projects/Copy of Saga');
    const {project} = await restartApp(store);
    expect(project.directory.rootPath).toBe('Projects/Saga');
  });
});

describe('names that the file system spells differently', () => {
  // iOS lists names in NFD, however they were written.
  async function createDecomposingProject() {
    const context = await createTestProject();
    const {list} = context.projectFs;
    context.projectFs.list = async path =>
      (await list(path)).map(entry => ({
        ...entry,
        name: entry.name.normalize('NFD'),
      }));
    return context;
  }

  test('a book listed in NFD is the same book', async () => {
    const {store, project} = await createDecomposingProject();
    addBook(project, 'Żal', ['Été']);
    await store.rescan();
    expect(project.manuscript.books).toHaveLength(2);
    expect(getOutline((await restartApp(store)).project)).toEqual([
      'Żal/Tide/Été',
    ]);
  });

  test('a scene listed in NFD is not reported as moved', async () => {
    const {store, project, chapter} = await createDecomposingProject();
    project.manuscript.addScene(chapter.id, 'Été');
    await store.rescan();
    expect(getNoticeMessages(store)).toEqual(['No changes found']);
  });

  test('an entity listed in NFD is not a duplicate', async () => {
    const {store, project} = await createDecomposingProject();
    project.entities.add({...ILSE, name: 'Éowyn'});
    await store.rescan();
    expect(project.warnings).toEqual([]);
  });

  test('a book directory whose letter case changed is the same book', async () => {
    const {store, projectFs, expectedOutline} = await createSeries();
    await projectFs.rename(`${BOOKS_PATH}/low-water`, 'Elsewhere');
    await projectFs.rename('Elsewhere', `${BOOKS_PATH}/Low-Water`);
    await store.rescan();
    const {project} = await restartApp(store);
    expect(project.manuscript.books).toHaveLength(2);
    expect(getOutline(project)).toEqual(expectedOutline);
  });
});

describe('outdated and half-synced records', () => {
  test('an older book.json that lists a deleted chapter strands none of its scenes', async () => {
    const {store, project, projectFs, chapter} = await createTestProject({
      Dock: 'Salt',
    });
    const path = `${BOOKS_PATH}/book-1/book.json`;
    const olderText = await projectFs.read(path);
    project.manuscript.addScene(chapter.id, 'Quay', {body: 'Tar'});
    project.trash.deleteNode(chapter.id);
    await store.flush();
    await projectFs.write(path, olderText);
    await store.rescan();
    const texts = await (await restartApp(store)).project.texts.loadTexts();
    expect([...texts.values()]).toEqual(['Salt', 'Tar']);
  });

  test('changes made while a record was damaged become a conflict copy when it is whole', async () => {
    const {store, project, projectFs} = await createTestProject();
    project.entities.add(ILSE);
    await store.flush();
    await projectFs.write(ILSE_PATH, '{"id":"i');
    project.entities.update('ilse', data => ({...data, notes: 'Ours'}));
    await store.flush();
    await projectFs.write(ILSE_PATH, JSON.stringify(ILSE));
    const restarted = await restartApp(store);
    expect(getNoticeMessages(restarted)).toEqual([
      expect.stringContaining('ilse-ilse.conflict.json'),
    ]);
    expect(
      await restarted.services.projectFs.read(
        ILSE_PATH.replace('.json', '.conflict.json'),
      ),
    ).toContain('Ours');
  });

  test('a deleted entity is not replaced by a conflicted copy of its file', async () => {
    const {store, project, projectFs} = await createTestProject();
    project.entities.add({...ILSE, notes: 'Ours'});
    await projectFs.write(
      ILSE_PATH.replace('.json', ' (conflicted copy).json'),
      JSON.stringify(ILSE),
    );
    await store.rescan();
    project.trash.deleteEntity('ilse');
    await store.rescan();
    expect(project.entities.values).toEqual([]);
    expect(project.trash.items).toMatchObject([{title: 'Ilse'}]);
  });

  test('comments that arrive while the writer types are kept', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: 'Salt',
    });
    const {id} = scenes[0];
    await typeInScene(project, id, 'y');
    await projectFs.write(
      `Projects/Saga/comments/${id}.json`,
      JSON.stringify({id, comments: [{id: 'c', text: 'Theirs'}]}),
    );
    await project.comments.refresh();
    await store.flush();
    expect(Object.values(projectFs.dumpFiles()).join()).toContain('Theirs');
  });

  test.each([
    ['a number', () => 7],
    ['null entries', entries => entries.map(([id]) => [id, null])],
    [
      'entries without tags',
      entries => entries.map(([id, entry]) => [id, {...entry, tags: null}]),
    ],
  ])('an index that holds %s is rebuilt', async (_, changeValue) => {
    const {store, projectFs} = await createTestProject({Dock: 'Salt'});
    const path = 'Projects/Saga/.cache/scenes.json';
    const cache = JSON.parse(await projectFs.read(path));
    await projectFs.write(
      path,
      JSON.stringify({...cache, value: changeValue(cache.value)}),
    );
    expect((await restartApp(store)).project.manuscript.scenes).toMatchObject([
      {title: 'Dock', tags: []},
    ]);
  });
});
