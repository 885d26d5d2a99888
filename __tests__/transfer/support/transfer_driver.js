import {unzipSync, zipSync} from 'fflate';
import {decodeUtf8, encodeUtf8} from '../../../src/utils/encoding';

/** Returns a ZIP of `files`, which maps each entry name to text or bytes. */
export function createZip(files, options) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === 'string' ? encodeUtf8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries), options);
}

/** Returns the text of each entry of a ZIP or DOCX, by name. */
export function readZipTexts(bytes) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [
      name,
      decodeUtf8(content),
    ]),
  );
}

/** Picks a directory of `files`, and resolves to the ImportSession. */
export async function chooseDirectory(store, files, name = 'Novel') {
  store.services.documentPicker.queueDirectory({name, files});
  const session = store.transfer.createImport();
  await session.chooseDirectory();
  return session;
}

/** Picks a file of `content`, and resolves to the ImportSession. */
export async function chooseZip(store, content, name = 'Novel.zip') {
  store.services.documentPicker.queueFile({name, content});
  const session = store.transfer.createImport();
  await session.chooseZip();
  return session;
}

/** Copies the chosen source under its suggested name. Throws if that fails. */
export async function finishImport(session, {isBook = false} = {}) {
  if (session.plan) {
    await session.copy({name: session.getSuggestedName(isBook), isBook});
  }
  if (session.task.error) {
    throw session.task.error;
  }
  return session;
}

export async function importDirectory(store, files, options) {
  return finishImport(await chooseDirectory(store, files), options);
}

export async function importZip(store, content) {
  return finishImport(await chooseZip(store, content));
}

/** Resolves to the saved `{fileName, mimeType, bytes}`. Throws if the export fails. */
async function runExport(store, startExport) {
  const session = store.transfer.createExport();
  await startExport(session);
  if (session.task.error) {
    throw session.task.error;
  }
  return store.services.documentPicker.savedFiles.at(-1);
}

export function exportProject(store) {
  return runExport(store, session => session.exportProject());
}

export function exportBook(store, options) {
  const bookId = store.project.currentBook.id;
  return runExport(store, session => session.exportBook({bookId, ...options}));
}

/** Returns `[chapterTitle, sceneTitles]` for each chapter of the current book. */
export function getOutline({project}) {
  return project.currentBook.chapters.map(({title, scenes}) => [
    title,
    scenes.map(scene => scene.title),
  ]);
}

/** Resolves to the body of each scene of the open project, in order. */
export function readBodies({project}) {
  return Promise.all(
    project.manuscript.scenes.map(({id}) => project.texts.readBody(id)),
  );
}

/** Returns the path of every file and directory on the disk. */
export function listDiskPaths({services}) {
  return services.projectFs.dumpEntries().map(({path}) => path);
}

/** Returns the files of the open project, by their path in it. */
export function getProjectFiles({services, project}) {
  const prefix = `${project.directory.rootPath}/`;
  return Object.fromEntries(
    Object.entries(services.projectFs.dumpFiles())
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, content]) => [path.slice(prefix.length), content]),
  );
}
