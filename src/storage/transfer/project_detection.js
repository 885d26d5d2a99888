import {AppError} from '../../domain/app_error';
import {isInsideDirectory, joinPath} from '../paths';
import {ProjectDirectory} from '../project_directory';
import {MAX_SCENE_BYTES, PROJECT_FILE} from '../project_layout';
import {hasNewerFormat} from '../project_library';
import {parseJson} from '../record_text';
import {runInStagingDirectory} from './staging';

// The group is the project's directory within the source.
const PROJECT_FILE_PATH = /^(?:(.+)\/)?project\.json$/;
const BOOK_FILE_PATH = /^(?:(.+)\/)?books\/[^/]+\/book\.json$/;

/** Returns a Map from the project root to the last file that matches `pathPattern`. */
function indexByRootPath(files, pathPattern) {
  return new Map(
    files
      .filter(file => pathPattern.test(file.path))
      .map(file => [pathPattern.exec(file.path)[1] ?? '', file]),
  );
}

async function readProjectText(projectFs, source, file) {
  if (!file || file.size > MAX_SCENE_BYTES) {
    return null;
  }
  return runInStagingDirectory(projectFs, async stagingPath => {
    const destinationPath = joinPath(stagingPath, PROJECT_FILE);
    await source.copyFiles([{file, destinationPath}]);
    const directory = new ProjectDirectory(projectFs, stagingPath);
    return (await directory.readIfPossible(PROJECT_FILE)).text;
  });
}

/** Whether `path` of the source belongs to `project`, a result of findProject. */
export function isInProject(path, {rootPath}) {
  return rootPath === '' || isInsideDirectory(path, rootPath);
}

/**
 * Returns `{rootPath, data}` for the Deckle project among `files` of `source`,
 * or null. `data` is null if its project.json is missing or damaged. Another
 * tool's project.json does not count, because it has no `formatVersion`.
 */
export async function findProject(projectFs, source, files) {
  const projectFiles = indexByRootPath(files, PROJECT_FILE_PATH);
  const bookFiles = indexByRootPath(files, BOOK_FILE_PATH);
  const rootPaths = new Set([...projectFiles.keys(), ...bookFiles.keys()]);
  let project = null;
  // Sorting puts a directory before those inside it.
  for (const rootPath of [...rootPaths].sort()) {
    if (project && isInProject(rootPath, project)) {
      continue;
    }
    const file = projectFiles.get(rootPath);
    const text = await readProjectText(projectFs, source, file);
    if (hasNewerFormat(text)) {
      throw new AppError('newerFormat');
    }
    const value = parseJson(text);
    const data = value?.formatVersion ? value : null;
    if (data || bookFiles.has(rootPath)) {
      if (project) {
        throw new AppError('importSeveralProjects');
      }
      project = {rootPath, data};
    }
  }
  return project;
}
