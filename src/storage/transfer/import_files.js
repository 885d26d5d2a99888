import {createId} from '../../domain/ids';
import {createSlug} from '../file_names';
import {joinPath} from '../paths';
import {ProjectDirectory} from '../project_directory';
import {BOOK_FILE_NAME, BOOKS_DIRECTORY, PROJECT_FILE} from '../project_layout';
import {createProjectData, findFreeProjectPath} from '../project_library';
import {formatJson} from '../record_text';
import {createBookData, readChapters} from './imported_book';
import {runInStagingDirectory} from './staging';

// An import is assembled in a staging directory and becomes visible in one
// rename. `onProgress({completedCount, totalCount})` is awaited, and cancels
// the import by rejecting. `book` is the data of a book with one empty act.

function createStepCounter(totalCount, onProgress) {
  let completedCount = 0;
  return () => onProgress({completedCount: ++completedCount, totalCount});
}

function copyItems({source, items}, directory, onCopied) {
  const copies = items.map(({file, path}) => ({
    file,
    destinationPath: directory.resolvePath(path),
  }));
  return source.copyFiles(copies, onCopied);
}

function writeRecord(directory, path, data) {
  return directory.projectFs.write(
    directory.resolvePath(path),
    formatJson(data),
  );
}

async function stageChapters(plan, directory, {keepsIds, onProgress}) {
  // Each file is copied, then read.
  const countStep = createStepCounter(2 * plan.items.length, onProgress);
  await copyItems(plan, directory, countStep);
  return readChapters(directory, plan.items, {keepsIds, onFileRead: countStep});
}

async function stageMarkdownProject(plan, directory, options) {
  const {name, color, book, onProgress} = options;
  const bookPath = joinPath(BOOKS_DIRECTORY, createSlug(book.title));
  const bookDirectory = new ProjectDirectory(
    directory.projectFs,
    directory.resolvePath(bookPath),
  );
  const chapters = await stageChapters(plan, bookDirectory, {
    keepsIds: true,
    onProgress,
  });
  const bookData = createBookData(book, chapters, bookPath);
  await writeRecord(bookDirectory, BOOK_FILE_NAME, bookData);
  await writeRecord(directory, PROJECT_FILE, {
    ...createProjectData({name, color}),
    bookIds: [book.id],
  });
}

async function stageDeckleProject(plan, directory, {name, color, onProgress}) {
  const countStep = createStepCounter(plan.items.length, onProgress);
  await copyItems(plan, directory, countStep);
  // A damaged project.json is kept as it is, and opens with its warning.
  if (plan.projectData || !(await directory.exists(PROJECT_FILE))) {
    await writeRecord(directory, PROJECT_FILE, {
      ...(plan.projectData ?? createProjectData({name, color})),
      id: createId(),
      name,
    });
  }
}

/**
 * Copies `plan` into a new project with an id of its own. `options` is `{name,
 * color, book, onProgress}`. Resolves to the project's root path.
 */
export function importProject(projectFs, plan, options) {
  return runInStagingDirectory(projectFs, async stagingPath => {
    const stageProject =
      plan.kind === 'project' ? stageDeckleProject : stageMarkdownProject;
    const directory = new ProjectDirectory(projectFs, stagingPath);
    await stageProject(plan, directory, options);
    const rootPath = await findFreeProjectPath(projectFs, options.name);
    await projectFs.rename(stagingPath, rootPath);
    return rootPath;
  });
}

/** Copies a Markdown `plan` into the project of `queue` as `book`. Scenes get new ids. */
export function importBook(queue, plan, {book, onProgress}) {
  const {directory} = queue;
  const {projectFs} = directory;
  return runInStagingDirectory(projectFs, async stagingPath => {
    const stagingDirectory = new ProjectDirectory(projectFs, stagingPath);
    const chapters = await stageChapters(plan, stagingDirectory, {
      keepsIds: false,
      onProgress,
    });
    await queue.runWrite(async () => {
      const slug = createSlug(book.title);
      const bookPath = await directory.findFreePath(BOOKS_DIRECTORY, slug, '');
      const bookData = createBookData(book, chapters, bookPath);
      await writeRecord(stagingDirectory, BOOK_FILE_NAME, bookData);
      await projectFs.rename(stagingPath, directory.resolvePath(bookPath));
    });
  });
}
