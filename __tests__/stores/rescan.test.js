import {
  createTestProject,
  editOutside,
  getNoticeMessages,
  getScenePath,
  getSceneTitles,
  getWarningCodes,
  readSceneText,
  readSnapshots,
  restartApp,
  typeInScene,
} from '../support/app';

const BOOK_PATH = 'Projects/Saga/books/book-1';
const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => jest.useRealTimers());

describe('scene files', () => {
  test('an unchanged project is neither read nor written', async () => {
    const {store} = await createTestProject({Dock: 'Salt.'});
    await store.rescan();
    const {calls, mutationCount} = (await restartApp(store)).services.projectFs;
    expect(calls.filter(call => /\.md$|snapshots/.test(call.path))).toEqual([]);
    expect(mutationCount).toBe(0);
  });

  test('a new file goes to Unsorted, in the book whose directory holds it', async () => {
    const {store, project, projectFs} = await createTestProject();
    project.manuscript.addBook('Book 2');
    await projectFs.write('Projects/Saga/books/book-2/quay.md', 'Two words');
    await store.rescan();
    expect(project.manuscript.scenes).toMatchObject([
      {
        title: 'quay',
        wordCount: 2,
        chapter: {title: 'Unsorted'},
        book: {title: 'Book 2'},
      },
    ]);
    expect(getNoticeMessages(store)).toEqual([
      'Changed outside Deckle: 1 new scene in Unsorted',
    ]);
  });

  test('a moved file keeps its position, and book.json gets its path', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      A: '',
      B: '',
    });
    await projectFs.rename(
      getScenePath(project, scenes[0].id),
      'Projects/Saga/notes/z.md',
    );
    await store.rescan();
    expect(getSceneTitles(project)).toEqual(['A', 'B']);
    expect(await projectFs.read(`${BOOK_PATH}/book.json`)).toContain(
      '"notes/z.md"',
    );
  });

  test('the app rescans when it becomes active', async () => {
    const {store, project, services, scenes} = await createTestProject({
      Dock: 'Old',
    });
    services.appLifecycle.setActive(false);
    await editOutside(project, scenes[0].id, 'Old', 'Three new words');
    services.appLifecycle.setActive(true);
    await store.library.refresh();
    await project.waitUntilIdle();
    expect(scenes[0].wordCount).toBe(3);
  });

  test('an open scene reloads, after a snapshot of its text', async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'Old.'});
    const {buffer} = await project.documents.openScene(scenes[0].id);
    await editOutside(project, scenes[0].id, 'Old.', 'Newer.');
    await store.rescan();
    expect(buffer.text).toBe('Newer.');
    expect(await readSnapshots(project, scenes[0].id)).toEqual([
      {label: null, body: 'Old.'},
    ]);
  });

  test("the app's own save is not reported as an outside change", async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'Old.'});
    await typeInScene(project, scenes[0].id, ' New.');
    await store.rescan();
    expect(getNoticeMessages(store)).toEqual(['No changes found']);
  });

  test('a comment stays on its words when a sentence is inserted above', async () => {
    const {store, project, scenes} = await createTestProject({
      Dock: 'The gate fell.',
    });
    const {buffer} = await project.documents.openScene(scenes[0].id);
    buffer.comments.add('Which?', {start: 4, end: 8});
    await store.flush();
    await editOutside(project, scenes[0].id, 'The gate', 'Dawn came. The gate');
    await store.rescan();
    expect(buffer.comments.items).toMatchObject([
      {start: 15, end: 19, quote: 'gate'},
    ]);
  });

  test('a conflicted copy goes to Unsorted, and other files are ignored', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: 'Salt.',
    });
    const text = await readSceneText(project, scenes[0].id);
    for (const name of [
      'dock (conflicted copy).md',
      'dock.plist',
      '._dock.md',
    ]) {
      await projectFs.write(`${BOOK_PATH}/chapter-1/${name}`, text);
    }
    await store.rescan();
    expect(project.manuscript.scenes).toMatchObject([
      {id: scenes[0].id, filePath: 'books/book-1/chapter-1/dock.md'},
      {
        id: expect.not.stringMatching(scenes[0].id),
        chapter: {title: 'Unsorted'},
      },
    ]);
  });

  test('an emptied file keeps its title, and carries a warning', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      'At dawn': 'Salt.',
    });
    await projectFs.write(getScenePath(project, scenes[0].id), '');
    await store.rescan();
    await store.rescan();
    expect(scenes[0]).toMatchObject({
      title: 'At dawn',
      warning: {code: 'emptied'},
    });
  });

  test('a lost index is rebuilt with the same tree', async () => {
    const {store, projectFs} = await createTestProject({
      Z: 'One',
      A: 'Two words',
    });
    await projectFs.write('Projects/Saga/.cache/scenes.json', '{"vers');
    expect((await restartApp(store)).project.manuscript.scenes).toMatchObject([
      {title: 'Z', wordCount: 1},
      {title: 'A', wordCount: 2},
    ]);
  });
});

describe('missing files', () => {
  async function removeMiddleScene() {
    const context = await createTestProject({z: 'Z', a: 'A', m: 'M'});
    const {store, project, projectFs, scenes} = context;
    const sceneId = scenes[1].id;
    const path = getScenePath(project, sceneId);
    const text = await projectFs.read(path);
    await project.history.saveVersion(sceneId, 'Kept');
    await projectFs.remove(path);
    await store.rescan();
    return {...context, sceneId, returnFile: () => projectFs.write(path, text)};
  }

  test('leave the tree for Recently deleted', async () => {
    const {project} = await removeMiddleScene();
    expect(getSceneTitles(project)).toEqual(['z', 'm']);
    expect(project.trash.items).toMatchObject([{title: 'a', isMissing: true}]);
  });

  test('return to their position, with their history', async () => {
    const {store, sceneId, returnFile} = await removeMiddleScene();
    await returnFile();
    const {project} = await restartApp(store);
    expect(getSceneTitles(project)).toEqual(['z', 'a', 'm']);
    expect(await readSnapshots(project, sceneId)).toEqual([
      {label: 'Kept', body: 'A'},
    ]);
    expect(project.trash.items).toEqual([]);
  });

  test('keep their changes over time until they return', async () => {
    const {store, project, sceneId, returnFile} = await removeMiddleScene();
    const change = {id: 'c', anchorKind: 'scene', anchorId: sceneId};
    project.entities.add({
      id: 'ilse',
      typeId: 'character',
      name: 'Ilse',
      changes: [{...change, values: {age: 30}}],
    });
    await store.rescan();
    await returnFile();
    await store.rescan();
    expect(project.trash.getAnchoredChanges(sceneId)).toMatchObject([{change}]);
  });

  test('return when a late edit recreates the file', async () => {
    const {store, project, sceneId} = await removeMiddleScene();
    await typeInScene(project, sceneId, 'sh');
    await store.flush();
    expect(getSceneTitles(project)).toEqual(['z', 'a', 'm']);
    expect(project.trash.items).toEqual([]);
  });

  test('can be restored from their newest snapshot', async () => {
    const {project, sceneId} = await removeMiddleScene();
    await project.trash.restoreItem(sceneId);
    expect([...(await project.texts.loadTexts()).values()]).toEqual([
      'Z',
      'A',
      'M',
    ]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])('after %i days keep %i snapshot', async (dayCount, snapshotCount) => {
    const {store, project, sceneId} = await removeMiddleScene();
    jest.useFakeTimers({now: Date.now() + dayCount * DAY_MS});
    await store.rescan();
    jest.setSystemTime(Date.now() + DAY_MS);
    await store.rescan();
    expect(await readSnapshots(project, sceneId)).toHaveLength(snapshotCount);
  });

  test('of a whole book are listed in Recently deleted after a restart', async () => {
    const {store, projectFs} = await createTestProject({Dock: 'Salt.'});
    await projectFs.remove(BOOK_PATH);
    const {project} = await restartApp(store);
    expect(project.trash.items).toMatchObject([
      {title: 'Dock', isMissing: true},
    ]);
  });
});

describe('an unavailable project directory', () => {
  async function hideProject() {
    const context = await createTestProject({Dock: 'Salt'});
    const {project, projectFs, scenes} = context;
    await project.documents.openScene(scenes[0].id);
    await projectFs.rename('Projects/Saga', 'Elsewhere');
    await projectFs.write('Projects/Saga/.placeholder', '');
    return context;
  }

  test('removes nothing, and starts no expiry', async () => {
    const {store, project} = await hideProject();
    await store.rescan();
    expect(getWarningCodes(project)).toEqual(['unavailable']);
    expect(getSceneTitles(project)).toEqual(['Dock']);
    expect(project.trash.items).toEqual([]);
  });

  test('gets no notice from a scan that the writer did not ask for', async () => {
    const {store} = await hideProject();
    await store.rescan({isQuietIfUnchanged: true});
    expect(getNoticeMessages(store)).toEqual([]);
  });

  test('is not written to; the text is saved once it is back', async () => {
    const {store, project, projectFs, scenes} = await hideProject();
    await typeInScene(project, scenes[0].id, 'y');
    await store.flush();
    expect(await projectFs.list('Projects/Saga')).toHaveLength(1);
    await projectFs.remove('Projects/Saga');
    await projectFs.rename('Elsewhere', 'Projects/Saga');
    await store.rescan();
    expect(await readSceneText(project, scenes[0].id)).toContain('Salty');
  });
});

describe('records', () => {
  const DAMAGED_TEXT = '{"id":"e';

  async function addEntities(names) {
    const context = await createTestProject();
    for (const name of names) {
      context.project.entities.add({
        id: name.toLowerCase(),
        typeId: 'character',
        name,
      });
    }
    await context.store.rescan();
    return {
      ...context,
      ilsePath: 'Projects/Saga/world/entities/ilse-ilse.json',
    };
  }

  async function damageBook() {
    const {store, projectFs} = await createTestProject({Z: 'One', A: 'Two'});
    const originalText = await projectFs.read(`${BOOK_PATH}/book.json`);
    await projectFs.write(`${BOOK_PATH}/book.json`, DAMAGED_TEXT);
    const restarted = await restartApp(store);
    return {
      store: restarted,
      project: restarted.project,
      projectFs: restarted.services.projectFs,
      originalText,
    };
  }

  test('a damaged entity gives a warning, and the rest opens', async () => {
    const {store, projectFs, ilsePath} = await addEntities(['Ilse', 'Tam']);
    await projectFs.write(ilsePath, DAMAGED_TEXT);
    const {project} = await restartApp(store);
    expect(project.entities.values).toMatchObject([{name: 'Tam'}]);
    expect(getWarningCodes(project)).toEqual(['damagedRecord']);
  });

  test('a damaged record is never overwritten, and changes to it survive', async () => {
    const {store, project, projectFs, ilsePath} = await addEntities(['Ilse']);
    await projectFs.write(ilsePath, DAMAGED_TEXT);
    project.entities.update('ilse', data => ({...data, notes: 'New'}));
    await store.flush();
    expect(await projectFs.read(ilsePath)).toBe(DAMAGED_TEXT);
    expect((await restartApp(store)).project.entities.get('ilse').notes).toBe(
      'New',
    );
  });

  test('the scenes of a damaged book stay editable, and its file is kept', async () => {
    const {store, project, projectFs} = await damageBook();
    const [scene] = project.manuscript.scenes;
    await typeInScene(project, scene.id, ' more');
    await store.flush();
    expect(await readSceneText(project, scene.id)).toContain('Two more');
    expect(await projectFs.read(`${BOOK_PATH}/book.json`)).toBe(DAMAGED_TEXT);
  });

  test('a repaired book gets its own order back', async () => {
    const {store, project, projectFs, originalText} = await damageBook();
    await projectFs.write(`${BOOK_PATH}/book.json`, originalText);
    await store.rescan();
    expect(getSceneTitles(project)).toEqual(['Z', 'A']);
    expect(project.warnings).toEqual([]);
  });

  test('a record saved with a BOM and an unknown key keeps that key', async () => {
    const {store, project, projectFs, ilsePath} = await addEntities(['Ilse']);
    await projectFs.write(
      ilsePath,
      '\uFEFF{"id":"ilse","typeId":"character","name":"Ilse M","mine":1}',
    );
    await store.rescan();
    project.entities.update('ilse', data => ({...data, notes: 'New'}));
    await store.flush();
    expect(JSON.parse(await projectFs.read(ilsePath))).toMatchObject({
      name: 'Ilse M',
      mine: 1,
    });
  });

  test('a record that changed on both sides keeps a conflict copy', async () => {
    const {store, project, projectFs, ilsePath} = await addEntities(['Ilse']);
    const outsideText = '{"id":"ilse","typeId":"character","name":"Theirs"}';
    await projectFs.write(ilsePath, outsideText);
    project.entities.update('ilse', data => ({...data, name: 'Ours'}));
    await store.rescan();
    expect(project.entities.values).toMatchObject([{name: 'Ours'}]);
    expect(
      await projectFs.read(ilsePath.replace('.json', '.conflict.json')),
    ).toBe(outsideText);
  });

  test('an entity whose file was deleted goes to Recently deleted', async () => {
    const {store, project, projectFs, ilsePath} = await addEntities(['Ilse']);
    await projectFs.remove(ilsePath);
    await store.rescan();
    expect(project.trash.items).toMatchObject([
      {kind: 'entity', title: 'Ilse'},
    ]);
  });

  test('a renamed book directory keeps its book', async () => {
    const {store, project, projectFs, book} = await createTestProject({
      Dock: '',
    });
    await projectFs.rename(BOOK_PATH, 'Projects/Saga/books/First');
    await store.rescan();
    expect(project.manuscript.books).toMatchObject([
      {id: book.id, scenes: [{filePath: 'books/First/chapter-1/dock.md'}]},
    ]);
  });
});
