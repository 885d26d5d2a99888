import {createId} from '../domain/ids';
import {FILE_ERROR, ignoreFileError} from './file_error';
import {hashText} from './hash';
import {getFileName, getParentPath, joinPath} from './paths';
import {PENDING_DIRECTORY} from './project_layout';

// A temp file is `.pending/<target path>/<checksum>-<random>.tmp`. The random
// part stops a retry from truncating a temp file that is the only copy.

/** Returns the directory that holds the temp files of `path` and of its descendants. */
export function getPendingPath(rootPath, path) {
  return joinPath(rootPath, PENDING_DIRECTORY, path);
}

async function replaceFile(projectFs, sourcePath, destinationPath) {
  try {
    await projectFs.rename(sourcePath, destinationPath);
  } catch (error) {
    if (error.code !== FILE_ERROR.ALREADY_EXISTS) {
      throw error;
    }
    await projectFs.remove(destinationPath);
    await projectFs.rename(sourcePath, destinationPath);
  }
}

/**
 * Writes `text` to `path` under `rootPath`. After a crash at any step, the
 * target or a valid temp file holds the whole old text or the whole new text.
 * Returns the hash of `text`.
 */
export async function writeAtomically(projectFs, rootPath, path, text) {
  const hash = hashText(text);
  const pendingPath = getPendingPath(rootPath, path);
  const tempPath = joinPath(pendingPath, `${hash}-${createId()}.tmp`);
  try {
    await projectFs.write(tempPath, text);
  } catch (error) {
    await projectFs.remove(tempPath).catch(ignoreFileError);
    throw error;
  }
  await replaceFile(projectFs, tempPath, joinPath(rootPath, path));
  // The empty directory stays for the next save; recovery removes it.
  if ((await projectFs.list(pendingPath)).length > 0) {
    await projectFs.remove(pendingPath);
  }
  return hash;
}

/**
 * Finishes interrupted writes. A valid temp file becomes its target if that is
 * missing; if the target differs, `keepText(targetPath, text)` must store the
 * text elsewhere. Truncated temp files are dropped.
 */
export async function recoverPendingWrites(directory, keepText) {
  if (!(await directory.exists(PENDING_DIRECTORY))) {
    return;
  }
  const tempFiles = await directory.listFiles(PENDING_DIRECTORY);
  tempFiles.sort((left, right) => right.modifiedTime - left.modifiedTime);
  for (const {path} of tempFiles) {
    const {text} = await directory.readIfPossible(path);
    if (text === null || !getFileName(path).startsWith(`${hashText(text)}-`)) {
      continue;
    }
    const targetPath = getParentPath(path).slice(PENDING_DIRECTORY.length + 1);
    const target = await directory.readIfPossible(targetPath, {
      allowsIoError: true,
    });
    if (target.isMissing) {
      await directory.move(path, targetPath);
    } else if (target.text !== text) {
      await keepText(targetPath, text);
    }
  }
  await directory.remove(PENDING_DIRECTORY);
}
