import {AppError} from '../../domain/app_error';
import {
  getFileName,
  getParentPath,
  isInsideDirectory,
  isMarkdownName,
  sortByPath,
} from '../paths';
import {
  MAX_DIRECTORY_DEPTH,
  MAX_SCENE_BYTES,
  NON_SCENE_DIRECTORIES,
  PENDING_DIRECTORY,
} from '../project_layout';
import {MAX_IMPORT_BYTES, MAX_IMPORT_SCENE_COUNT} from './limits';
import {createPathAllocator, findExclusion} from './portable_paths';
import {findProject, isInProject} from './project_detection';

const BOOK_PREFIX = /^books\/[^/]+\//;

function getRelativePath(path, rootPath) {
  return rootPath ? path.slice(rootPath.length + 1) : path;
}

function isProjectScenePath(path) {
  const [topName] = path.split('/');
  return (
    isMarkdownName(getFileName(path)) &&
    ![...NON_SCENE_DIRECTORIES, PENDING_DIRECTORY].includes(topName)
  );
}

function getMarkdownSkipReason({path, size}) {
  if (path.split('/').includes(PENDING_DIRECTORY)) {
    return 'hidden';
  }
  if (!isMarkdownName(getFileName(path))) {
    return 'notMarkdown';
  }
  return size > MAX_SCENE_BYTES ? 'tooLarge' : null;
}

/** Returns the directory that a ZIP of one directory puts around `files`, or ''. */
function findEnclosingDirectory(files) {
  const [topName] = files[0]?.path.split('/') ?? [''];
  return files.every(({path}) => isInsideDirectory(path, topName))
    ? topName
    : '';
}

function assertWithinLimits(files, scenePaths) {
  if (scenePaths.length > MAX_IMPORT_SCENE_COUNT) {
    throw new AppError('importTooManyScenes', {
      count: scenePaths.length,
      limit: MAX_IMPORT_SCENE_COUNT,
    });
  }
  // The directories that Deckle adds do not count, so every export imports.
  const getDepth = path => path.replace(BOOK_PREFIX, '').split('/').length - 1;
  if (scenePaths.some(path => getDepth(path) > MAX_DIRECTORY_DEPTH)) {
    throw new AppError('importTooDeep', {limit: MAX_DIRECTORY_DEPTH});
  }
  const totalSize = files.reduce((total, file) => total + file.size, 0);
  if (totalSize > MAX_IMPORT_BYTES) {
    throw new AppError('importTooLarge');
  }
}

/** Returns the files that may be copied, and adds the others to `skipReasons`. */
function removeExcludedFiles(files, skipReasons) {
  return files.filter(file => {
    const exclusion = findExclusion(file.path);
    if (exclusion && exclusion.reason !== 'systemFile') {
      skipReasons.set(exclusion.path, exclusion.reason);
    }
    return !exclusion;
  });
}

/** Returns `{file, relativePath, path}` for each of `files`, in natural order. */
function createItems(files, rootPath) {
  const allocatePath = createPathAllocator();
  // A separator that sorts first keeps `Part 1/` ahead of `Part 1.5/`.
  return sortByPath(files, ({path}) => path.replace(/\//g, '\t')).map(file => {
    const relativePath = getRelativePath(file.path, rootPath);
    return {file, relativePath, path: allocatePath(relativePath)};
  });
}

/**
 * Groups the items of a Markdown import into chapters: one for each directory,
 * and one for each top-level file.
 */
export function groupByChapter(items) {
  const groups = new Map();
  for (const item of items) {
    const key = getParentPath(item.relativePath) || `/${item.path}`;
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/**
 * Decides what an import of `source` copies, from its listing and its
 * project.json alone. Rejects with an AppError past a limit. Resolves to:
 *
 * - `kind`: 'project' or 'markdown', and a suggested `name`
 * - `projectData`: the value of a readable project.json, or null
 * - `items`: `{file, relativePath, path}`, where `path` is the portable form
 * - `sceneCount`, and `skippedFiles`: `{path, reason}`
 */
export async function planImport(projectFs, source) {
  const skipReasons = new Map();
  const visibleFiles = removeExcludedFiles(source.files, skipReasons);
  const project = await findProject(projectFs, source, visibleFiles);
  const rootPath =
    project?.rootPath ??
    (source.isZip ? findEnclosingDirectory(visibleFiles) : '');
  const getProjectSkipReason = ({path}) =>
    isInProject(path, project) ? null : 'outsideProject';
  const getSkipReason = project ? getProjectSkipReason : getMarkdownSkipReason;
  const files = visibleFiles.filter(file => {
    const reason = getSkipReason(file);
    if (reason) {
      skipReasons.set(file.path, reason);
    }
    return !reason;
  });
  const skippedFiles = sortByPath(
    Array.from(skipReasons, ([path, reason]) => ({path, reason})),
    ({path}) => path,
  );
  if (files.length === 0) {
    const largeFile = skippedFiles.find(({reason}) => reason === 'tooLarge');
    throw largeFile
      ? new AppError('importSceneTooLarge', {path: largeFile.path})
      : new AppError('importEmpty');
  }
  const scenePaths = files
    .map(({path}) => getRelativePath(path, rootPath))
    .filter(path => !project || isProjectScenePath(path));
  assertWithinLimits(files, scenePaths);
  return {
    source,
    kind: project ? 'project' : 'markdown',
    name: String(project?.data?.name ?? (getFileName(rootPath) || source.name)),
    projectData: project?.data ?? null,
    items: createItems(files, rootPath),
    sceneCount: scenePaths.length,
    skippedFiles,
  };
}
