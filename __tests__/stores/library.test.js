import {createMemoryServices} from '../../dev/stand_ins/memory_services';
import {
  createTestProject,
  getSceneTitles,
  readSceneText,
  restartApp,
  startApp,
  typeInScene,
} from '../support/app';

const getNames = store => store.library.projects.map(project => project.name);

async function copyDirectory(projectFs, sourcePath, destinationPath) {
  for (const [path, text] of Object.entries(projectFs.dumpFiles())) {
    await projectFs.write(path.replace(sourcePath, destinationPath), text);
  }
}

afterEach(() => jest.useRealTimers());

describe('projects', () => {
  test.each([
    ['  ', 'nameEmpty'],
    ['x'.repeat(201), 'nameTooLong'],
  ])('an invalid name is refused', async (name, code) => {
    const store = await startApp();
    await expect(store.library.createProject(name)).rejects.toMatchObject({
      code,
    });
  });

  test('two projects can share a name', async () => {
    const store = await startApp();
    await store.library.createProject('Saga');
    await store.library.createProject('Saga');
    expect(getNames(store)).toEqual(['Saga', 'Saga']);
  });

  test('a failed creation leaves nothing behind', async () => {
    const store = await startApp();
    store.services.projectFs.setStorageFull(true);
    await expect(store.library.createProject('Saga')).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
    expect(await store.services.projectFs.list('Projects')).toEqual([]);
  });

  test('a closed project is listed with its books and words', async () => {
    const {store, project} = await createTestProject({Dock: 'Two words'});
    await store.openProject(await store.library.createProject('Other'));
    expect(
      store.library.projects.find(({id}) => id === project.id),
    ).toMatchObject({
      bookCount: 1,
      wordCount: 2,
    });
  });

  test('a closed project can be renamed', async () => {
    const store = await startApp();
    await store.library.renameProject(
      await store.library.createProject('Saga'),
      'Who? Me',
    );
    expect(getNames(await restartApp(store))).toEqual(['Who? Me']);
  });

  test('a deleted project is restored whole', async () => {
    const {store, project, scenes} = await createTestProject({Dock: ''});
    await typeInScene(project, scenes[0].id, 'Salt');
    await store.library.deleteProject(project.id);
    expect(getNames(store)).toEqual([]);
    await store.library.restoreProject(project.id);
    await store.openProject(project.id);
    expect(await readSceneText(store.project, scenes[0].id)).toContain('Salt');
  });

  test('a project from a later release is refused, and left untouched', async () => {
    const services = createMemoryServices();
    await services.projectFs.write(
      'Projects/Future/project.json',
      '{"formatVersion": 2}',
    );
    await services.projectFs.write('Projects/Future/a.md', 'Hi.');
    const files = services.projectFs.dumpFiles();
    const store = await startApp(services);
    await expect(
      store.openProject(store.library.projects[0].id),
    ).rejects.toMatchObject({
      code: 'newerFormat',
    });
    expect(services.projectFs.dumpFiles()).toEqual(files);
  });
});

describe('project directories changed outside', () => {
  test('a directory of Markdown files opens as a project', async () => {
    const services = createMemoryServices();
    await services.projectFs.write('Projects/Notes/a.md', 'Hi.');
    const store = await startApp(services);
    await store.openProject(store.library.projects[0].id);
    expect(getSceneTitles((await restartApp(store)).project)).toEqual(['a']);
  });

  test('the open project follows a rename of its directory', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: '',
    });
    await typeInScene(project, scenes[0].id, 'Salt');
    await projectFs.rename('Projects/Saga', 'Projects/Moved');
    await store.rescan();
    expect(
      await projectFs.read('Projects/Moved/books/book-1/chapter-1/dock.md'),
    ).toContain('Salt');
  });

  test('a copy of a directory is an independent project', async () => {
    const {store, project, projectFs} = await createTestProject({Dock: ''});
    await copyDirectory(projectFs, 'Projects/Saga', 'Projects/A copy');
    await store.rescan();
    await store.openProject(
      store.library.projects.find(({id}) => id !== project.id).id,
    );
    expect(store.project.directory.rootPath).toBe('Projects/A copy');
    expect(store.project.projectRecord.data.id).not.toBe(project.id);
  });
});

describe('Continue writing', () => {
  test('reopens the last edited scene at its caret', async () => {
    const {store, project, scenes} = await createTestProject({
      A: '',
      B: 'The gate',
    });
    const {buffer} = await typeInScene(project, scenes[1].id, ' fell.');
    buffer.setSelection({start: 8, end: 8});
    await store.flush();
    const restarted = await restartApp(store);
    const {sceneId, excerpt} = restarted.library.lastEdit;
    const document = await restarted.project.documents.openScene(sceneId);
    expect(excerpt).toBe('The gate');
    expect(document.buffer.selection).toEqual({start: 8, end: 8});
  });

  test('is not offered for a deleted scene', async () => {
    const {store, project, scenes} = await createTestProject({A: ''});
    await typeInScene(project, scenes[0].id, 'Salt');
    project.trash.deleteNode(scenes[0].id);
    expect(store.library.lastEdit).toBeNull();
  });
});

describe('settings', () => {
  test('survive a restart', async () => {
    const store = await startApp();
    store.settings.update({theme: 'sepia', wpm: 300});
    expect((await restartApp(store)).settings).toMatchObject({
      theme: 'sepia',
      wpm: 300,
    });
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Read failed'))],
    ['gives damaged JSON', async () => '{"wpm'],
    ['gives invalid values', async () => '{"wpm": -1, "theme": "neon"}'],
  ])('are the defaults when the read %s', async (_, getItem) => {
    const settingsStorage = {getItem, setItem: async () => {}};
    const store = await startApp(createMemoryServices({settingsStorage}));
    expect(store.settings).toMatchObject({theme: 'system', wpm: 250});
  });
});
