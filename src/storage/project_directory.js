import {getPendingPath, writeAtomically} from './atomic_write';
import {findFreeName} from './file_names';
import {catchNotFound, FILE_ERROR, FileError} from './file_error';
import {isContainedPath, isHiddenName, joinPath} from './paths';
import {MAX_DIRECTORY_DEPTH, PROJECT_FILE} from './project_layout';

// Room for `.pending/`, `books/<book>/` and a temp file's own directory.
const MAX_LISTING_DEPTH = MAX_DIRECTORY_DEPTH + 4;

/** The files of one project. Paths are relative to it and cannot leave it. */
export class ProjectDirectory {
  constructor(projectFs, rootPath) {
    this.projectFs = projectFs;
    this.rootPath = rootPath;
  }

  /** Returns the ProjectFs path of `path`. */
  resolvePath(path) {
    if (!isContainedPath(path)) {
      throw new FileError(FILE_ERROR.NOT_FOUND, path);
    }
    return joinPath(this.rootPath, path);
  }

  /** False if the directory is absent, empty or unreadable, as on unmounted storage. */
  async checkAvailable() {
    try {
      return (
        (await this.exists(PROJECT_FILE)) ||
        (await this.list(getPendingPath('', PROJECT_FILE))).length > 0 ||
        (await this.list('')).some(entry => !isHiddenName(entry.name))
      );
    } catch {
      return false;
    }
  }

  async exists(path) {
    return (await this.projectFs.stat(this.resolvePath(path))) !== null;
  }

  /** Lists one directory; an absent one is empty. */
  async list(path) {
    return catchNotFound(this.projectFs.list(this.resolvePath(path)), []);
  }

  /**
   * Returns `{path, name, size, modifiedTime}` for each file below `path`.
   * `shouldEnter(path, name)` selects the subdirectories to list.
   */
  async listFiles(path, shouldEnter = () => true) {
    const files = [];
    const visitDirectory = async (directoryPath, depth) => {
      const visits = [];
      for (const entry of await this.list(directoryPath)) {
        const {name, size, modifiedTime} = entry;
        const entryPath = directoryPath ? `${directoryPath}/${name}` : name;
        if (!entry.isDirectory) {
          files.push({path: entryPath, name, size, modifiedTime});
        } else if (depth < MAX_LISTING_DEPTH && shouldEnter(entryPath, name)) {
          visits.push(visitDirectory(entryPath, depth + 1));
        }
      }
      await Promise.all(visits);
    };
    await visitDirectory(path, 0);
    return files;
  }

  /** Returns an unused path in `directoryPath`, named after `stem`. */
  async findFreePath(directoryPath, stem, extension) {
    const takenNames = (await this.list(directoryPath)).map(({name}) => name);
    return joinPath(directoryPath, findFreeName(stem, extension, takenNames));
  }

  /** Retries an IO_ERROR once, because callers treat the file as unreadable. */
  async read(path) {
    const resolvedPath = this.resolvePath(path);
    try {
      return await this.projectFs.read(resolvedPath);
    } catch (error) {
      if (error.code !== FILE_ERROR.IO_ERROR) {
        throw error;
      }
      return this.projectFs.read(resolvedPath);
    }
  }

  /**
   * Returns `{text, isMissing}`; `text` is null if the file is missing or not
   * UTF-8, and with `allowsIoError` also if it cannot be read.
   */
  async readIfPossible(path, {allowsIoError = false} = {}) {
    try {
      return {text: await this.read(path), isMissing: false};
    } catch (error) {
      const isMissing = error.code === FILE_ERROR.NOT_FOUND;
      const isUnreadable =
        error.code === FILE_ERROR.INVALID_ENCODING ||
        (allowsIoError && error.code === FILE_ERROR.IO_ERROR);
      if (isMissing || isUnreadable) {
        return {text: null, isMissing};
      }
      throw error;
    }
  }

  /** Writes atomically, and returns the hash of `text`. */
  async write(path, text) {
    this.resolvePath(path);
    return writeAtomically(this.projectFs, this.rootPath, path, text);
  }

  /** Moves a file or directory to a path that is not in use. */
  async move(sourcePath, destinationPath) {
    await this.projectFs.rename(
      this.resolvePath(sourcePath),
      this.resolvePath(destinationPath),
    );
    // The caller must learn that the move happened. Temp files that remain are
    // recovered as a duplicate, which loses nothing.
    await this.projectFs
      .remove(getPendingPath(this.rootPath, sourcePath))
      .catch(() => {});
  }

  /** Removes `path`, after the temp files from which recovery would recreate it. */
  async remove(path) {
    const resolvedPath = this.resolvePath(path);
    await this.projectFs.remove(getPendingPath(this.rootPath, path));
    await this.projectFs.remove(resolvedPath);
  }

  async removeIfEmpty(directoryPath) {
    if (directoryPath && (await this.list(directoryPath)).length === 0) {
      await this.projectFs.remove(this.resolvePath(directoryPath));
    }
  }
}
