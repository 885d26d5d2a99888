import {createMemoryServices} from '../../dev/stand_ins/memory_services';
import {typeAtEnd} from '../../dev/stand_ins/typing';
import {createRootStore} from '../../src/stores/RootStore';

export {typeAtEnd};

const startedStores = [];

// A failed save retries on a timer, which would outlive its test.
afterEach(() => {
  for (const store of startedStores.splice(0)) {
    stopApp(store);
  }
});

/** Starts the real stores over `services`, and waits for the first scan. */
export async function startApp(services = createMemoryServices()) {
  const store = createRootStore(services);
  startedStores.push(store);
  await store.start();
  await store.project?.waitUntilIdle();
  return store;
}

/** Ends the timers and retries of `store`, as the end of its process would. */
export function stopApp(store) {
  for (const project of store.loadedProjects) {
    project.documents.allDocuments.forEach(({autosave}) => autosave.cancel());
    project.queue.dispose();
  }
}

/** Kills `store` without a flush, and starts a new one over a copy of its files. */
export function restartApp(store) {
  const {projectFs, settingsStorage} = store.services;
  stopApp(store);
  return startApp(
    createMemoryServices({projectFs: projectFs.clone(), settingsStorage}),
  );
}

/**
 * Starts the app with the open project "Saga": "Book 1", "Chapter 1", and one
 * saved scene for each `title: body` of `sceneBodies`.
 * Returns `{store, services, projectFs, project, book, chapter, scenes}`.
 */
export async function createTestProject(sceneBodies = {}) {
  const store = await startApp();
  await store.openProject(await store.library.createProject('Saga'));
  const {project, services} = store;
  const {manuscript} = project;
  const [act] = manuscript.addBook('Book 1').acts;
  const chapterId = manuscript.addChapter(act.id, 'Chapter 1').id;
  for (const [title, body] of Object.entries(sceneBodies)) {
    manuscript.addScene(chapterId, title, {body});
  }
  await project.scanner.rescan();
  return {
    store,
    services,
    projectFs: services.projectFs,
    project,
    book: manuscript.books[0],
    chapter: manuscript.getChapter(chapterId),
    scenes: manuscript.scenes,
  };
}

/** Opens a scene, types `text` at its end, and resolves to the document. */
export async function typeInScene(project, sceneId, text) {
  const document = await project.documents.openScene(sceneId);
  typeAtEnd(document, text);
  return document;
}

/** Returns the ProjectFs path of `path` in `project`. */
export function resolvePath(project, path) {
  return project.directory.resolvePath(path);
}

export function getScenePath(project, sceneId) {
  return resolvePath(project, project.manuscript.getScene(sceneId).filePath);
}

/** Resolves to the whole text of a scene's file. */
export function readSceneText(project, sceneId) {
  return project.directory.projectFs.read(getScenePath(project, sceneId));
}

/** Replaces `oldText` with `newText` in a scene's file, as another app would. */
export async function editOutside(project, sceneId, oldText, newText) {
  const text = await readSceneText(project, sceneId);
  await project.directory.projectFs.write(
    getScenePath(project, sceneId),
    text.replace(oldText, newText),
  );
}

/** Resolves to `{body, label}` for each snapshot of a scene, newest first. */
export async function readSnapshots({history}, sceneId) {
  return Promise.all(
    (await history.listSnapshots(sceneId)).map(async ({id, label}) => ({
      label,
      body: (await history.readSnapshot(sceneId, id)).body,
    })),
  );
}

export function getSceneTitles(project) {
  return project.manuscript.scenes.map(scene => scene.title);
}

export function getNoticeMessages(store) {
  return store.notices.items.map(notice => notice.message);
}

export function getWarningCodes(project) {
  return project.warnings.map(warning => warning.code);
}
