import {MAX_SNAPSHOT_COUNT} from '../../src/storage/snapshots';
import {
  createTestProject,
  editOutside,
  getSceneTitles,
  getWarningCodes,
  readSceneText,
  restartApp,
  typeInScene,
} from '../support/app';
import {failCalls} from '../support/faults';

const DAY_MS = 24 * 60 * 60 * 1000;
const ILSE = {id: 'ilse', typeId: 'character', name: 'Ilse'};

async function createProject() {
  const context = await createTestProject({Dock: 'Salt'});
  return {...context, sceneId: context.scenes[0].id};
}

afterEach(() => jest.useRealTimers());

describe('a read that fails once', () => {
  test('does not make a second file of the scene being saved', async () => {
    const {store, project, projectFs, sceneId} = await createProject();
    await typeInScene(project, sceneId, 'y');
    failCalls(projectFs, 'read', /dock\.md$/, 1);
    await store.rescan();
    expect(getSceneTitles(project)).toEqual(['Dock']);
  });

  test('does not drop a change of details', async () => {
    const {store, project, projectFs, sceneId} = await createProject();
    failCalls(projectFs, 'read', /dock\.md$/, 1);
    project.manuscript.updateScene(sceneId, {tags: ['heist']});
    await store.flush();
    expect(await readSceneText(project, sceneId)).toContain('heist');
  });
});

describe('a file that cannot be read', () => {
  async function lockEntity() {
    const {store, project, projectFs} = await createProject();
    project.entities.add(ILSE);
    await store.flush();
    const unlock = failCalls(projectFs, 'read', /ilse\.json$/);
    return {store, project, projectFs, unlock};
  }

  test('gives a warning, and the scan goes on', async () => {
    const {store, project, projectFs} = await lockEntity();
    await projectFs.write('Projects/Saga/quay.md', 'Tar');
    await store.rescan();
    expect(getSceneTitles(project)).toEqual(['Dock', 'quay']);
    expect(getWarningCodes(project)).toEqual(['damagedRecord']);
  });

  test('loses its warning once it can be read', async () => {
    const {store, project, unlock} = await lockEntity();
    await store.rescan();
    unlock();
    await store.rescan();
    expect(project.warnings).toEqual([]);
  });

  test('does not block the saves of its record', async () => {
    const {store, project} = await lockEntity();
    project.entities.update('ilse', data => ({...data, notes: 'New'}));
    await store.flush();
    expect(store.saveErrorCode).toBeNull();
  });

  test('does not block saves when it is the recovery copy', async () => {
    const {store, project, projectFs, sceneId} = await createProject();
    failCalls(projectFs, 'read', /recovery\.json$/);
    await typeInScene(project, sceneId, 'y');
    await store.flush();
    expect(store.saveErrorCode).toBeNull();
  });

  test('is reloaded by a later scan if its scene is open', async () => {
    const {store, project, projectFs, sceneId} = await createProject();
    const {buffer} = await project.documents.openScene(sceneId);
    await editOutside(project, sceneId, 'Salt', 'Pepper');
    await project.scanner.scanScenes();
    const unlock = failCalls(projectFs, 'read', /dock\.md$/);
    await store.rescan();
    unlock();
    await store.rescan();
    expect(buffer.text).toBe('Pepper');
  });
});

describe('a file that cannot be removed or moved', () => {
  test('does not block a save when it is an old snapshot', async () => {
    const {store, project, projectFs, sceneId} = await createProject();
    for (let time = 1; time <= MAX_SNAPSHOT_COUNT; time++) {
      await projectFs.write(
        `Projects/Saga/snapshots/${sceneId}/${time}-1w-a.json`,
        '',
      );
    }
    failCalls(projectFs, 'remove', /w-a\.json$/);
    await typeInScene(project, sceneId, 'y');
    project.documents.leaveAll();
    await project.history.saveVersion(sceneId, 'Kept');
    expect(store.saveErrorCode).toBeNull();
  });

  test.each([
    ['scene', /dock\.md$/, ({sceneId}) => sceneId],
    ['book', /book-1$/, ({book}) => book.id],
  ])('keeps its name when the %s is renamed', async (_, pathPattern, getId) => {
    const context = await createProject();
    const {store, project, projectFs, chapter} = context;
    failCalls(projectFs, 'rename', pathPattern);
    project.manuscript.renameNode(getId(context), 'Quay');
    project.manuscript.addScene(chapter.id, 'Later');
    await store.flush();
    expect(getSceneTitles((await restartApp(store)).project)).toContain(
      'Later',
    );
  });

  test('keeps its name when the project is renamed', async () => {
    const {store, project, projectFs} = await createProject();
    failCalls(projectFs, 'rename', /Saga$/);
    await store.library.renameProject(project.id, 'Epic');
    expect(store.saveErrorCode).toBeNull();
  });

  test('does not hide the projects when it is an expired project', async () => {
    const {store, project, projectFs} = await createProject();
    await store.library.deleteProject(project.id);
    failCalls(projectFs, 'remove', /^Deleted projects/);
    jest.useFakeTimers({now: Date.now() + 31 * DAY_MS});
    await store.library.refresh();
    jest.setSystemTime(Date.now() + DAY_MS);
    await store.library.refresh();
    expect(store.library.status).toBe('ready');
  });
});

test('one unreadable project directory does not hide the others', async () => {
  const {store, projectFs} = await createProject();
  await store.library.createProject('Locked');
  failCalls(projectFs, 'stat', /Locked/);
  await store.library.refresh();
  expect(store.library.status).toBe('ready');
});

test('a scene whose save is failing is not taken for missing', async () => {
  const {store, project, projectFs, sceneId} = await createProject();
  await typeInScene(project, sceneId, 'y');
  await projectFs.remove('Projects/Saga/books/book-1/chapter-1/dock.md');
  projectFs.setStorageFull(true);
  await store.rescan();
  expect(getSceneTitles(project)).toEqual(['Dock']);
});

test('a scene purged while storage is full leaves no file', async () => {
  const {store, project, projectFs, sceneId} = await createProject();
  projectFs.setStorageFull(true);
  project.trash.deleteNode(sceneId);
  await project.trash.purgeItem(sceneId);
  projectFs.setStorageFull(false);
  await store.flush();
  expect(Object.values(projectFs.dumpFiles()).join()).not.toContain('Salt');
});
