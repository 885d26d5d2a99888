import {
  getFileName,
  getFileStem,
  getParentPath,
  isHiddenName,
  joinPath,
} from './paths';
import {parseRecord} from './record_text';

const RECOVERED_SUFFIX = '.recovered.json';
const COPY_NAME = /\.(recovered|conflict(-\d+)?)\.json$/i;

/** Whether `name` is a record, and not a recovered or conflict copy of one. */
function isRecordName(name) {
  return /\.json$/i.test(name) && !isHiddenName(name) && !COPY_NAME.test(name);
}

/**
 * Lists the records in `directoryPath`. `signaturesByPath` has a value that
 * changes with a record's file or its recovered copy, and `recoveredPaths` has
 * the records with such a copy.
 */
export async function listRecordFiles(directory, directoryPath) {
  const signaturesByPath = new Map();
  const recoveredPaths = new Set();
  for (const file of await directory.list(directoryPath)) {
    const recordName = file.name.replace(/\.recovered\.json$/, '.json');
    if (!file.isDirectory && isRecordName(recordName)) {
      const path = joinPath(directoryPath, recordName);
      const signature = `${file.size}/${file.modifiedTime}`;
      signaturesByPath.set(
        path,
        (signaturesByPath.get(path) ?? '') + signature,
      );
      if (recordName !== file.name) {
        recoveredPaths.add(path);
      }
    }
  }
  return {signaturesByPath, recoveredPaths};
}

function findConflictPath(directory, path) {
  const stem = `${getFileStem(path)}.conflict`;
  return directory.findFreePath(getParentPath(path), stem, '.json');
}

/** Stores `text` beside the record at `path`, and returns the copy's name. */
export async function writeConflictCopy(directory, path, text) {
  const copyPath = await findConflictPath(directory, path);
  await directory.write(copyPath, text);
  return getFileName(copyPath);
}

/**
 * One JSON record on disk. A damaged or unreadable file is never overwritten:
 * the record is kept in `<name>.recovered.json` until the file is repaired or
 * deleted. Call its methods inside the project's write queue.
 */
export class RecordFile {
  /** The text that the app last read or wrote; any other text is an outside change. */
  knownText = null;
  attemptedText = null;
  isDamaged = false;

  constructor(directory, path, schema) {
    this.directory = directory;
    this.path = path;
    this.schema = schema;
  }

  get recoveredPath() {
    return this.path.replace(/\.json$/i, RECOVERED_SUFFIX);
  }

  /**
   * Returns `{text, data, isMissing}`. `data` is null if the text is the known
   * one, or if there is no valid text. The caller sets `knownText` if it uses `data`.
   */
  async read() {
    const file = await this.readFile(this.path);
    this.isDamaged = !file.isMissing && !file.isValid;
    if (file.isValid) {
      return file;
    }
    const recoveredFile = await this.readFile(this.recoveredPath);
    return recoveredFile.isValid ? recoveredFile : file;
  }

  /** Writes `text`. Returns the name of the conflict copy, if one was needed. */
  async write(text) {
    const wasDamaged = this.isDamaged;
    const file = await this.read();
    const hasConflict = file.data !== null && file.text !== this.attemptedText;
    const conflictName = hasConflict
      ? await writeConflictCopy(this.directory, this.path, file.text)
      : null;
    // A failed write may leave either text in the file; neither is a conflict.
    this.knownText = file.isValid ? file.text : null;
    this.attemptedText = text;
    await this.directory.write(
      this.isDamaged ? this.recoveredPath : this.path,
      text,
    );
    this.knownText = text;
    this.attemptedText = null;
    if (!this.isDamaged && (wasDamaged || file.path === this.recoveredPath)) {
      await this.directory.remove(this.recoveredPath);
    }
    return conflictName;
  }

  /**
   * Turns the recovered copy of a repaired file into a conflict copy, and
   * returns its name. Returns null if there is no recovered copy.
   */
  async convertRecoveredCopy() {
    if (!(await this.directory.exists(this.recoveredPath))) {
      return null;
    }
    const copyPath = await findConflictPath(this.directory, this.path);
    await this.directory.move(this.recoveredPath, copyPath);
    return getFileName(copyPath);
  }

  /** Removes the record. A file that is damaged or changed outside becomes a conflict copy. */
  async remove() {
    const file = await this.read();
    if (this.isDamaged || file.data !== null) {
      await this.directory.move(
        this.isDamaged ? this.path : file.path,
        await findConflictPath(this.directory, this.path),
      );
    }
    await this.directory.remove(this.recoveredPath);
    await this.directory.remove(this.path);
    this.knownText = null;
    this.isDamaged = false;
  }

  async readFile(path) {
    const {text, isMissing} = await this.directory.readIfPossible(path, {
      allowsIoError: true,
    });
    const isKnown = text !== null && text === this.knownText;
    const data = isKnown ? null : parseRecord(this.schema, text);
    return {path, text, data, isMissing, isValid: isKnown || data !== null};
  }
}
