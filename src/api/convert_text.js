import {FILE_ERROR, FileError} from '../storage/file_error';

/** Returns `convert()`, and reports its failure as INVALID_ENCODING of `path`. */
export function convertText(path, convert) {
  try {
    return convert();
  } catch (error) {
    throw new FileError(FILE_ERROR.INVALID_ENCODING, path, error);
  }
}
