import {
  createTestProject,
  restartApp,
  startApp,
  typeInScene,
} from '../support/app';
import {
  chooseDirectory,
  exportProject,
  getProjectFiles,
  importDirectory,
  importZip,
  listDiskPaths,
  readBodies,
  readZipTexts,
} from './support/transfer_driver';
import {hashText} from '../../src/storage/hash';

async function createProjectFiles() {
  const {store, scenes} = await createTestProject({Dock: 'Ash.'});
  return {files: getProjectFiles(store), scene: scenes[0]};
}

function getPortableFiles(store) {
  return Object.entries(getProjectFiles(store))
    .filter(([path]) => !/^(\.cache\/|project\.json$)/.test(path))
    .sort(([left], [right]) => left.localeCompare(right));
}

describe('exporting a project', () => {
  test('the ZIP imports with every file, byte for byte', async () => {
    const {store, project, scenes} = await createTestProject({
      Dock: 'Żal.',
      Bell: 'Birch.',
    });
    await project.history.saveVersion(scenes[0].id, 'First');
    await project.images.saveImage(Uint8Array.from([0xff, 0xd8, 0]), 'jpg');
    project.trash.deleteNode(scenes[1].id);
    const {bytes} = await exportProject(store);
    const otherStore = await startApp();
    await importZip(otherStore, bytes);
    expect(getPortableFiles(otherStore)).toEqual(getPortableFiles(store));
  });

  test('the ZIP has the text that was just typed', async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'Ash'});
    await typeInScene(project, scenes[0].id, 'es');
    const texts = readZipTexts((await exportProject(store)).bytes);
    expect(texts[`Saga/${scenes[0].filePath}`]).toMatch(/Ashes$/);
  });

  test('the ZIP leaves out the cache', async () => {
    const {store} = await createTestProject({Dock: 'Ash.'});
    const names = Object.keys(readZipTexts((await exportProject(store)).bytes));
    expect(names.filter(name => name.includes('.cache'))).toEqual([]);
  });

  test('the time of the export is remembered', async () => {
    const {store} = await createTestProject();
    await exportProject(store);
    await store.flush();
    const {data} = (await restartApp(store)).project.projectRecord;
    expect(Date.now() - Date.parse(data.lastExportedAt)).toBeLessThan(60000);
  });

  test('cancelling the save dialog records no export and leaves no file', async () => {
    const {store, services, project} = await createTestProject();
    await store.flush();
    const paths = listDiskPaths(store);
    services.documentPicker.cancelNextSave();
    await exportProject(store);
    expect([
      project.projectRecord.data.lastExportedAt,
      listDiskPaths(store),
    ]).toEqual([null, paths]);
  });

  test('it is refused while text cannot be saved', async () => {
    const {store, projectFs, project, scenes} = await createTestProject({
      Dock: 'Ash',
    });
    projectFs.setStorageFull(true);
    await typeInScene(project, scenes[0].id, 'es');
    await expect(exportProject(store)).rejects.toMatchObject({
      code: 'projectUnsaved',
    });
  });
});

describe('importing a project', () => {
  test('two imports are independent of each other and of the original', async () => {
    const {store, scenes} = await createTestProject({Dock: 'Ash'});
    const {bytes} = await exportProject(store);
    await importZip(store, bytes);
    await importZip(store, bytes);
    await typeInScene(store.project, scenes[0].id, 'es');
    const bodiesByName = {};
    for (const {id, name} of store.library.projects) {
      await store.openProject(id);
      bodiesByName[name] = await readBodies(store);
    }
    expect(bodiesByName).toEqual({
      Saga: ['Ash'],
      'Saga 2': ['Ash'],
      'Saga 3': ['Ashes'],
    });
  });

  test('its cache is not trusted', async () => {
    const {files} = await createProjectFiles();
    const store = await startApp();
    const {plan} = await importDirectory(store, files);
    const isCache = path => path.startsWith('.cache');
    expect([
      Object.keys(files).some(isCache),
      plan.items.some(({path}) => isCache(path)),
    ]).toEqual([true, false]);
  });

  test('a scene that exists only as a temp file is recovered', async () => {
    const {files, scene} = await createProjectFiles();
    const {[scene.filePath]: text, ...otherFiles} = files;
    const tempPath = `.pending/${scene.filePath}/${hashText(text)}-a.tmp`;
    const store = await startApp();
    await importDirectory(store, {...otherFiles, [tempPath]: text});
    expect(await readBodies(store)).toEqual(['Ash.']);
  });

  test('a damaged project.json is kept, and the scenes open', async () => {
    const {files} = await createProjectFiles();
    const store = await startApp();
    await importDirectory(store, {...files, 'project.json': '{"id'});
    expect([
      getProjectFiles(store)['project.json'],
      await readBodies(store),
    ]).toEqual(['{"id', ['Ash.']]);
  });

  test('a directory around one project imports that project', async () => {
    const {plan} = await chooseDirectory(await startApp(), {
      'Backups/Saga/books/a/book.json': '{}',
      'notes.md': 'A.',
    });
    expect(plan).toMatchObject({
      kind: 'project',
      name: 'Saga',
      skippedFiles: [{path: 'notes.md', reason: 'outsideProject'}],
    });
  });

  test('a scene path in book.json cannot reach another project', async () => {
    const {store, scenes} = await createTestProject({Dock: 'Private.'});
    const scene = {id: 'a', filePath: `../Saga/${scenes[0].filePath}`};
    const chapter = {id: 'c', title: 'C', scenes: [scene]};
    const book = {
      id: 'b',
      title: 'B',
      acts: [{id: 'i', title: 'I', chapters: [chapter]}],
    };
    await importDirectory(store, {'books/b/book.json': JSON.stringify(book)});
    expect(await readBodies(store)).toEqual([]);
  });

  test('a scene id cannot put history or comments outside the project', async () => {
    const store = await startApp();
    await importDirectory(store, {'a.md': '---\nid: ../../../a\n---\nA.'});
    await store.project.history.saveVersion('../../../a', null);
    const isOutside = path => !/^Projects($|\/Novel)/.test(path);
    expect(listDiskPaths(store).filter(isOutside)).toEqual([]);
  });
});
