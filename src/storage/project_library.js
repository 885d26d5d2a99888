import {parse} from 'valibot';
import {createId} from '../domain/ids';
import {catchNotFound} from './file_error';
import {createDisplayStem, findFreeName} from './file_names';
import {hashText} from './hash';
import {
  getFileName,
  isHiddenName,
  isSamePath,
  joinPath,
  sortByPath,
} from './paths';
import {ProjectDirectory} from './project_directory';
import {
  DELETED_PROJECTS_DIRECTORY,
  FORMAT_VERSION,
  PROJECT_FILE,
  PROJECTS_DIRECTORY,
} from './project_layout';
import {RecordFile} from './record_file';
import {formatJson, parseJson} from './record_text';
import {readProjectSummary} from './scene_index';
import {projectSchema} from './schemas/manuscript';

const DELETED_PROJECT_NAME = /^(\d+) (.+)$/;

/** Returns the content of a new project.json. */
export function createProjectData({id = createId(), name, color}) {
  return parse(projectSchema, {
    formatVersion: FORMAT_VERSION,
    id,
    name,
    color,
    createdAt: new Date().toISOString(),
    worldBibleId: createId(),
  });
}

/** Returns a stable id for a directory with no project id of its own. */
export function deriveProjectId(rootPath) {
  return `directory-${hashText(rootPath)}`;
}

/** Whether `projectText`, the text of a project.json, is from a later release. */
export function hasNewerFormat(projectText) {
  return parseJson(projectText)?.formatVersion > FORMAT_VERSION;
}

async function listDirectoryPaths(projectFs, parentPath) {
  const entries = await catchNotFound(projectFs.list(parentPath), []);
  const names = entries
    .filter(entry => entry.isDirectory && !isHiddenName(entry.name))
    .map(entry => entry.name);
  return sortByPath(names, name => name).map(name =>
    joinPath(parentPath, name),
  );
}

export function listProjectPaths(projectFs) {
  return listDirectoryPaths(projectFs, PROJECTS_DIRECTORY);
}

/** Returns an unused project directory path, named after `name`. */
export async function findFreeProjectPath(projectFs, name) {
  const entries = await catchNotFound(projectFs.list(PROJECTS_DIRECTORY), []);
  const takenNames = entries.map(entry => entry.name);
  return joinPath(
    PROJECTS_DIRECTORY,
    findFreeName(createDisplayStem(name), '', takenNames),
  );
}

/** Whether the directory at `rootPath` has the name that Deckle gives project `name`. */
export function isNamedAfterProject(rootPath, name) {
  return isSamePath(getFileName(rootPath), createDisplayStem(name));
}

/** Renames the ProjectDirectory `directory` after the project's `name`. */
export async function renameProjectDirectory(directory, name) {
  if (!isNamedAfterProject(directory.rootPath, name)) {
    const rootPath = await findFreeProjectPath(directory.projectFs, name);
    await directory.projectFs.rename(directory.rootPath, rootPath);
    directory.rootPath = rootPath;
  }
}

/**
 * Returns the project list's row for `rootPath`, reading no book or scene. A
 * directory with no valid project.json is a project named after the directory.
 */
export async function describeProject(projectFs, rootPath) {
  const directory = new ProjectDirectory(projectFs, rootPath);
  const recordFile = new RecordFile(directory, PROJECT_FILE, projectSchema);
  const file = await recordFile.read().catch(() => null);
  const data =
    file?.data ??
    createProjectData({
      id: deriveProjectId(rootPath),
      name: getFileName(rootPath),
    });
  const summary = await readProjectSummary(directory);
  let errorCode = null;
  if (!file || !(await directory.checkAvailable())) {
    errorCode = 'projectUnavailable';
  } else if (hasNewerFormat(file.text)) {
    errorCode = 'newerFormat';
  }
  return {
    id: data.id,
    name: data.name,
    color: data.color,
    rootPath,
    bookCount: data.bookIds.length || (summary?.bookCount ?? 0),
    wordCount: summary?.wordCount ?? null,
    editedAt: summary?.editedAt ?? Date.parse(data.createdAt),
    errorCode,
  };
}

/** Creates the directory of a new project. A failure leaves nothing behind. */
export async function createProjectDirectory(projectFs, data) {
  const rootPath = await findFreeProjectPath(projectFs, data.name);
  const directory = new ProjectDirectory(projectFs, rootPath);
  try {
    await directory.write(PROJECT_FILE, formatJson(data));
  } catch (error) {
    await projectFs.remove(rootPath);
    throw error;
  }
}

/** Moves a project to the deleted projects, in one rename. */
export function moveToDeletedProjects(projectFs, rootPath) {
  const name = `${Date.now()} ${getFileName(rootPath)}`;
  return projectFs.rename(rootPath, joinPath(DELETED_PROJECTS_DIRECTORY, name));
}

/** Returns `{id, name, rootPath, deletedAt}` for each deleted project. */
export async function listDeletedProjects(projectFs) {
  const projects = [];
  const paths = await listDirectoryPaths(projectFs, DELETED_PROJECTS_DIRECTORY);
  for (const rootPath of paths) {
    const match = DELETED_PROJECT_NAME.exec(getFileName(rootPath));
    if (match) {
      const {id, name} = await describeProject(projectFs, rootPath);
      projects.push({
        id,
        name: name === match[0] ? match[2] : name,
        rootPath,
        deletedAt: Number(match[1]),
      });
    }
  }
  return projects;
}
