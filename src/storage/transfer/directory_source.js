import {AppError} from '../../domain/app_error';
import {FILE_ERROR} from '../file_error';
import {joinPath} from '../paths';
import {MAX_DIRECTORY_DEPTH} from '../project_layout';
import {findExclusion} from './portable_paths';

// An import source is `{name, files, copyFiles(copies, onCopied)}`. `files` are
// `{path, size}`. A copy is `{file, destinationPath}`, with a ProjectFs path.
// `onCopied()` is awaited after each, and stops the work by rejecting.

// Room for an enclosing directory, `.pending/`, `books/<book>/` and a temp
// file's own directory. The import plan applies the exact limit.
const MAX_LISTING_DEPTH = MAX_DIRECTORY_DEPTH + 5;

/** Resolves as `promise` does, but names `path` if the picked entry fails to read. */
export async function catchUnreadable(promise, path) {
  try {
    return await promise;
  } catch (error) {
    throw error.code === FILE_ERROR.STORAGE_FULL
      ? error
      : new AppError('importUnreadable', {path});
  }
}

/**
 * Lists the result of `documentPicker.pickDirectory` as an import source. An
 * excluded directory, such as `.git`, is not entered and appears as one file.
 */
export async function openDirectorySource(pickedDirectory, onProgress) {
  const files = [];

  async function visitDirectory(directoryPath, depth) {
    if (depth > MAX_LISTING_DEPTH) {
      throw new AppError('importTooDeep', {limit: MAX_DIRECTORY_DEPTH});
    }
    await onProgress(null);
    const entries = await catchUnreadable(
      pickedDirectory.list(directoryPath),
      directoryPath || pickedDirectory.name,
    );
    for (const {name, isDirectory, size} of entries) {
      const path = joinPath(directoryPath, name);
      if (isDirectory && !findExclusion(path)) {
        await visitDirectory(path, depth + 1);
      } else {
        files.push({path, size});
      }
    }
  }

  await visitDirectory('', 0);
  return {
    name: pickedDirectory.name,
    files,
    async copyFiles(copies, onCopied) {
      for (const {file, destinationPath} of copies) {
        await catchUnreadable(
          pickedDirectory.copyFile(file.path, destinationPath),
          file.path,
        );
        await onCopied?.();
      }
    },
  };
}
