export const FILE_ERROR = Object.freeze({
  NOT_FOUND: 'NOT_FOUND',
  ALREADY_EXISTS: 'ALREADY_EXISTS',
  INVALID_ENCODING: 'INVALID_ENCODING',
  STORAGE_FULL: 'STORAGE_FULL',
  IO_ERROR: 'IO_ERROR',
});

/** The rejection of a ProjectFs call. `code` is a FILE_ERROR value. */
export class FileError extends Error {
  constructor(code, path, cause) {
    super(`File operation failed: code=${code}, path=${path}`, {cause});
    this.name = 'FileError';
    this.code = code;
    this.path = path;
  }
}

/** Resolves to `fallbackValue` when `promise` rejects with NOT_FOUND. */
export async function catchNotFound(promise, fallbackValue) {
  try {
    return await promise;
  } catch (error) {
    if (error.code === FILE_ERROR.NOT_FOUND) {
      return fallbackValue;
    }
    throw error;
  }
}

/** A rejection handler for a step that may fail with no harm. Rethrows other errors. */
export function ignoreFileError(error) {
  if (!(error instanceof FileError)) {
    throw error;
  }
}
