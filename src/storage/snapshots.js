import {AppError} from '../domain/app_error';
import {countMarkdownWords} from '../editor/plain_text';
import {ignoreFileError} from './file_error';
import {encodeId} from './file_names';
import {hashText} from './hash';
import {joinPath} from './paths';
import {SNAPSHOTS_DIRECTORY} from './project_layout';
import {formatJson, parseRecord} from './record_text';
import {snapshotSchema} from './schemas/manuscript';

export const MAX_SNAPSHOT_COUNT = 200;

const RECOVERY_FILE_NAME = 'recovery.json';
const FILE_NAME = /^(\d+)-(\d+)w-([a-z0-9]+)(-labelled)?\.json$/;
const SAME_MOMENT_MS = 1000;

function formatFileName({createdAt, wordCount, hash, isLabelled}) {
  return `${createdAt}-${wordCount}w-${hash}${isLabelled ? '-labelled' : ''}.json`;
}

function parseFileName(fileName) {
  const match = FILE_NAME.exec(fileName);
  return (
    match && {
      id: `${match[1]}-${match[3]}`,
      createdAt: Number(match[1]),
      wordCount: Number(match[2]),
      hash: match[3],
      isLabelled: Boolean(match[4]),
    }
  );
}

/**
 * The snapshots of one scene. `content` is `{markdown, comments}`; an entry is
 * what a file name holds. Call its methods inside the project's write queue.
 */
export class SceneSnapshots {
  constructor(directory, sceneId) {
    this.directory = directory;
    this.sceneId = sceneId;
    this.directoryPath = joinPath(SNAPSHOTS_DIRECTORY, encodeId(sceneId));
    this.recoveryPath = joinPath(this.directoryPath, RECOVERY_FILE_NAME);
  }

  /** Returns the entries, newest first, without reading a file. */
  async listEntries() {
    const entriesById = new Map();
    for (const {name} of await this.directory.list(this.directoryPath)) {
      const entry = parseFileName(name);
      // An interrupted relabel leaves two files; the labelled one is never pruned.
      if (entry && !entriesById.get(entry.id)?.isLabelled) {
        entriesById.set(entry.id, entry);
      }
    }
    return [...entriesById.values()].sort(
      (left, right) => right.createdAt - left.createdAt,
    );
  }

  /** Returns the record of `entry`, or null if its file is damaged. */
  readRecord(entry) {
    return this.readFile(this.getPath(entry));
  }

  /** Returns `{entry, record}`, or throws if the snapshot is gone or damaged. */
  async find(snapshotId) {
    const entry = (await this.listEntries()).find(({id}) => id === snapshotId);
    const record = entry && (await this.readRecord(entry));
    if (!record) {
      throw new AppError('snapshotUnreadable');
    }
    return {entry, record};
  }

  /** Writes a snapshot, then prunes old unlabelled ones. */
  async add(content, {label = null, time = Date.now()} = {}) {
    const entries = await this.listEntries();
    // Snapshots of the same moment keep the order in which they were taken.
    const createdAt = entries
      .filter(entry => Math.abs(entry.createdAt - time) < SAME_MOMENT_MS)
      .reduce((latest, entry) => Math.max(latest, entry.createdAt + 1), time);
    const entry = {
      createdAt,
      wordCount: countMarkdownWords(content.markdown),
      hash: hashText(content.markdown),
      isLabelled: label !== null,
    };
    await this.writeFile(this.getPath(entry), {
      id: `${createdAt}-${entry.hash}`,
      label,
      wordCount: entry.wordCount,
      ...this.createRecord(content, createdAt),
    });
    for (const oldEntry of entries.slice(MAX_SNAPSHOT_COUNT - 1)) {
      if (!oldEntry.isLabelled) {
        await this.directory
          .remove(this.getPath(oldEntry))
          .catch(ignoreFileError);
      }
    }
  }

  /** Like add, but skips blank text, and text that the newest snapshot holds. */
  async addIfNew(content, options = {}) {
    const [newestEntry] = await this.listEntries();
    if (
      content.markdown.trim() &&
      newestEntry?.hash !== hashText(content.markdown)
    ) {
      await this.add(content, options);
    }
  }

  async relabel(snapshotId, label) {
    const {entry, record} = await this.find(snapshotId);
    const isLabelled = label !== null;
    await this.writeFile(this.getPath({...entry, isLabelled}), {
      ...record,
      label,
    });
    await this.directory.remove(
      this.getPath({...entry, isLabelled: !isLabelled}),
    );
  }

  /** Overwrites the second copy of the text that the writer last left. */
  writeRecoveryCopy(content) {
    const record = this.createRecord(content, Date.now());
    return this.writeFile(this.recoveryPath, record);
  }

  /** Turns the recovery copy into a snapshot if it differs from `currentBody`. */
  async promoteRecoveryCopy(currentBody) {
    const record = await this.readFile(this.recoveryPath);
    if (!record || record.body === currentBody) {
      return;
    }
    await this.addIfNew(
      {markdown: record.body, comments: record.comments},
      {time: Date.parse(record.createdAt)},
    );
    await this.directory.remove(this.recoveryPath);
  }

  removeAll() {
    return this.directory.remove(this.directoryPath);
  }

  getPath(entry) {
    return joinPath(this.directoryPath, formatFileName(entry));
  }

  createRecord({markdown, comments}, time) {
    return {
      sceneId: this.sceneId,
      createdAt: new Date(time).toISOString(),
      body: markdown,
      comments,
    };
  }

  async readFile(path) {
    const {text} = await this.directory.readIfPossible(path, {
      allowsIoError: true,
    });
    return parseRecord(snapshotSchema, text);
  }

  writeFile(path, record) {
    return this.directory.write(path, formatJson(record));
  }
}
