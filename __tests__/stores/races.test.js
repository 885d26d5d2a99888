import {
  createTestProject,
  readSnapshots,
  restartApp,
  typeInScene,
} from '../support/app';

const MINUTE_MS = 60 * 1000;

afterEach(() => jest.useRealTimers());

test('a project that opens while another is renamed is saved by a flush', async () => {
  const {store, project, scenes} = await createTestProject({Dock: 'Salt'});
  const otherId = await store.library.createProject('Other');
  await store.openProject(otherId);
  const {projectFs} = store.services;
  const {read} = projectFs;
  projectFs.read = async path => {
    if (path.endsWith('scenes.json')) {
      await store.library.renameProject(otherId, 'Renamed');
    }
    return read(path);
  };
  await store.openProject(project.id);
  await typeInScene(store.project, scenes[0].id, 'y');
  await store.flush();
  expect(store.project.hasUnsavedChanges).toBe(false);
});

test('a scene that is restored while its purge waits keeps its text', async () => {
  const {store, project, scenes} = await createTestProject({Dock: 'Salt'});
  const {id} = scenes[0];
  project.trash.deleteNode(id);
  await project.history.getSnapshots(id).add({markdown: 'Old', comments: []});
  await store.flush();
  await Promise.all([
    project.trash.purgeItem(id),
    project.trash.restoreItem(id),
  ]);
  const restarted = await restartApp(store);
  expect(await restarted.project.texts.readBody(id)).toBe('Salt');
  expect(await readSnapshots(restarted.project, id)).toHaveLength(1);
});

test('automatic snapshots go on after the clock is set back', async () => {
  const {store, project, scenes} = await createTestProject({Dock: 'Salt'});
  const {id} = scenes[0];
  await typeInScene(project, id, 'y');
  await store.flush();
  jest.useFakeTimers({now: Date.now() - 60 * MINUTE_MS});
  await typeInScene(project, id, ' air');
  await store.flush();
  expect(await readSnapshots(project, id)).toContainEqual({
    label: null,
    body: 'Salty',
  });
});
