import {createTestProject, readSceneText, restartApp} from '../support/app';

const DAY_MS = 24 * 60 * 60 * 1000;
const START_TIME = Date.now();

afterEach(() => jest.useRealTimers());

/** Restarts `store` once on each of `dayCounts`, counted from the start of the test. */
async function restartOnDays(store, dayCounts) {
  let restartedStore = store;
  for (const dayCount of dayCounts) {
    jest.useFakeTimers({now: START_TIME + dayCount * DAY_MS});
    restartedStore = await restartApp(restartedStore);
  }
  return restartedStore;
}

function listPaths(store) {
  return Object.keys(store.services.projectFs.dumpFiles());
}

describe('a deleted scene', () => {
  async function deleteScene() {
    const {store, project, scenes} = await createTestProject({Dock: 'Salt.'});
    project.trash.deleteNode(scenes[0].id);
    await store.flush();
    return {store, sceneId: scenes[0].id};
  }

  test('is no longer listed after 30 days', async () => {
    const {store} = await deleteScene();
    const {project} = await restartOnDays(store, [31]);
    expect(project.trash.items).toEqual([]);
  });

  test('is erased once a later day confirms the date', async () => {
    const {store} = await deleteScene();
    const paths = listPaths(await restartOnDays(store, [31, 32]));
    expect(paths.filter(path => path.includes('/trash/'))).toEqual([]);
  });

  test.each([
    ['once', [400, 1]],
    ['twice in a day', [400, 400.5, 1]],
    ['on separate days', [400, 1, 402, 2]],
  ])('can be restored after the clock was set ahead %s', async (_, days) => {
    const {store, sceneId} = await deleteScene();
    const {project} = await restartOnDays(store, days);
    await project.trash.restoreItem(project.trash.items[0].id);
    expect(await readSceneText(project, sceneId)).toContain('Salt.');
  });
});

describe('a deleted project', () => {
  async function deleteProject() {
    const {store, project} = await createTestProject();
    await store.library.deleteProject(project.id);
    return store;
  }

  test('is no longer listed after 30 days', async () => {
    const {library} = await restartOnDays(await deleteProject(), [31]);
    expect(library.deletedProjects).toEqual([]);
  });

  test('is erased once a later day confirms the date', async () => {
    const store = await restartOnDays(await deleteProject(), [31, 32]);
    expect(listPaths(store)).toEqual([]);
  });

  test('is listed again after the clock was set ahead', async () => {
    const {library} = await restartOnDays(await deleteProject(), [400, 1]);
    expect(library.deletedProjects).toMatchObject([{name: 'Saga'}]);
  });
});
