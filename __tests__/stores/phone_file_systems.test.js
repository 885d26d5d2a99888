import {createMemoryServices} from '../../dev/stand_ins/memory_services';
import {createReactNativeFsModel} from '../../dev/stand_ins/react_native_fs_model';
import {createProjectFs} from '../../src/api/project_fs';
import {createTemporaryDirectory} from '../api/support/temporary_directory';
import {
  getScenePath,
  getSceneTitles,
  startApp,
  stopApp,
  typeInScene,
} from '../support/app';

describe.each(['ios', 'android'])('over the %s adapter', platformName => {
  async function openProject() {
    const nativeFs = createReactNativeFsModel(
      platformName,
      createTemporaryDirectory(),
    );
    const projectFs = createProjectFs(nativeFs, platformName);
    await projectFs.write('Projects/Saga/Scene #1 100%.MD', 'Salt');
    const store = await startApp(createMemoryServices({projectFs}));
    await store.openProject(store.library.projects[0].id);
    const {project} = store;
    const sceneId = project.manuscript.scenes[0].id;
    return {store, project, sceneId, nativeFs, projectFs};
  }

  async function readTextsAfterRestart(store) {
    await store.flush();
    stopApp(store);
    const {project} = await startApp(store.services);
    return [...(await project.texts.loadTexts()).values()];
  }

  test('a second save replaces the first', async () => {
    const {store, project, sceneId} = await openProject();
    await typeInScene(project, sceneId, 'y');
    await store.flush();
    await typeInScene(project, sceneId, ' air');
    expect(await readTextsAfterRestart(store)).toEqual(['Salty air']);
  });

  test('full storage is named, and the text is saved once there is space', async () => {
    const {store, project, sceneId, nativeFs} = await openProject();
    nativeFs.setStorageFull(true);
    await typeInScene(project, sceneId, 'y');
    await store.flush();
    expect(store.saveErrorCode).toBe('STORAGE_FULL');
    nativeFs.setStorageFull(false);
    expect(await readTextsAfterRestart(store)).toEqual(['Salty']);
  });

  test('text is saved beside a file that became locked', async () => {
    const {store, project, sceneId, nativeFs, projectFs} = await openProject();
    await typeInScene(project, sceneId, 'y');
    await projectFs.runWrite(getScenePath(project, sceneId), nativeFs.lockFile);
    expect(await readTextsAfterRestart(store)).toContain('Salty');
  });

  test('a deleted scene is restored under its title', async () => {
    const {store, project, sceneId} = await openProject();
    project.trash.deleteNode(sceneId);
    await project.trash.restoreItem(sceneId);
    await store.rescan();
    expect(getSceneTitles(project)).toEqual(['Scene #1 100%']);
  });
});
