import {createId} from '../../domain/ids';
import {catchNotFound} from '../file_error';

// Hidden from file managers, and on the same volume as the projects, so that a
// finished import moves into position with one rename.
const STAGING_PREFIX = '.staging-';

/** Resolves to `task(stagingPath)`, then removes that directory. */
export async function runInStagingDirectory(projectFs, task) {
  const stagingPath = STAGING_PREFIX + createId();
  try {
    return await task(stagingPath);
  } finally {
    // A directory that cannot be removed now is removed at the next start.
    await projectFs.remove(stagingPath).catch(() => {});
  }
}

/** Removes the staging directories that a crash left. Call it at start-up only. */
export async function removeStagingDirectories(projectFs) {
  for (const {name} of await catchNotFound(projectFs.list(''), [])) {
    if (name.startsWith(STAGING_PREFIX)) {
      await projectFs.remove(name);
    }
  }
}
