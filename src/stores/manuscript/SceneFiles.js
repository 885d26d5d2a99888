import {action, makeObservable, observable} from 'mobx';
import {AppError} from '../../domain/app_error';
import {countMarkdownWords} from '../../editor/plain_text';
import {catchNotFound} from '../../storage/file_error';
import {splitFrontMatter, updateFrontMatter} from '../../storage/front_matter';
import {
  getFileStem,
  getParentPath,
  isInsideDirectory,
} from '../../storage/paths';
import {
  createBlankEntry,
  getSceneFields,
  isOverSizeLimit,
  readSceneFields,
  readSceneFile,
} from '../../storage/scene_entry';
import {matchSceneFiles} from '../../storage/scene_matching';
import {SceneScanner} from '../../storage/scene_scanner';

/** The scene files of a project: what is known of each, and how each is written. */
export class SceneFiles {
  /** Scene id → scene entry, with unsaved field changes applied. */
  entries = observable.map({}, {deep: false});
  /** Scene id → front matter changes that are not yet in the file. */
  unsavedFields = new Map();
  /** Scene id → body, for new scenes that have no file yet. */
  unsavedBodies = new Map();
  /** Scene id → the last header read, to recreate a file that is gone. */
  knownHeaders = new Map();

  constructor(project) {
    this.project = project;
    makeObservable(this, {
      setEntry: action,
      patchEntry: action,
      replaceDirectory: action,
      create: action,
    });
  }

  /** Stores what was read from a file, without undoing unsaved field changes. */
  setEntry(id, entry) {
    const fields = this.unsavedFields.get(id);
    this.entries.set(id, fields ? {...entry, ...fields} : entry);
  }

  patchEntry(id, patch) {
    this.entries.set(id, {...this.entries.get(id), ...patch});
  }

  /** Follows a rename of the directory at `oldPath`. */
  replaceDirectory(oldPath, newPath) {
    for (const [id, {filePath}] of [...this.entries]) {
      if (isInsideDirectory(filePath, oldPath)) {
        this.patchEntry(id, {
          filePath: newPath + filePath.slice(oldPath.length),
        });
      }
    }
  }

  /** Queues the creation of a file at `filePath`, or beside it if that is taken. */
  create(id, filePath, fields, body) {
    this.entries.set(id, {
      ...createBlankEntry(filePath),
      ...fields,
      modifiedTime: Date.now(),
      wordCount: countMarkdownWords(body),
    });
    this.unsavedBodies.set(id, body);
    this.project.queue.submitOrdered(() => this.saveFields(id));
  }

  /** Changes front matter fields. Throws if the file's header cannot be edited. */
  updateFields(id, fields) {
    const {warningCode, title} = this.entries.get(id);
    if (warningCode && warningCode !== 'emptied') {
      throw new AppError('sceneDetailsLocked', {title});
    }
    this.patchEntry(id, fields);
    this.unsavedFields.set(id, {...this.unsavedFields.get(id), ...fields});
    this.project.queue.submit(`fields:${id}`, () => this.saveFields(id));
  }

  // The methods below must run inside the write queue.

  /** Returns the result of readSceneFile, following an outside rename; null if gone. */
  async read(id) {
    let file = await this.readOwnFile(id);
    if (!file && !this.unsavedBodies.has(id)) {
      await this.project.recoverWrites();
      file = (await this.readOwnFile(id)) ?? (await this.readMovedFile(id));
    }
    if (file?.text) {
      this.knownHeaders.set(id, file.header);
    }
    return file;
  }

  /** Returns the body of the file or of a new scene; null if there is no text to read. */
  async readBody(id) {
    const file = await this.read(id);
    return file?.body ?? this.unsavedBodies.get(id) ?? null;
  }

  /**
   * Rewrites a scene with the header that is on disk. `getContent(diskBody)`
   * resolves to `{markdown, wordCount}`, or to null to write nothing; `diskBody`
   * is null if the file is gone or unreadable, and the text then gets a new file.
   */
  async write(id, getContent) {
    const file = await this.read(id);
    const content = await getContent(file?.body ?? null);
    if (!content) {
      return;
    }
    if (file?.text === undefined) {
      await this.assignFreePath(id);
    }
    const fields = this.unsavedFields.get(id);
    const header = this.createHeader(id, file, fields);
    const {filePath} = this.entries.get(id);
    const text = header + content.markdown;
    const hash = await this.project.directory.write(filePath, text);
    if (isOverSizeLimit(text)) {
      this.project.notify('sceneTooLarge', this.entries.get(id), 'error');
    }
    this.unsavedBodies.delete(id);
    if (this.unsavedFields.get(id) === fields) {
      this.unsavedFields.delete(id);
    }
    const {values, isReadable} = splitFrontMatter(text);
    // `size` stays null: only a listing gives a signature that a scan can compare.
    this.setEntry(id, {
      ...createBlankEntry(filePath),
      ...readSceneFields(values, filePath),
      modifiedTime: Date.now(),
      hash,
      wordCount: content.wordCount,
      warningCode: isReadable ? null : 'frontMatter',
    });
  }

  async saveFields(id) {
    if (!this.unsavedFields.has(id) && !this.unsavedBodies.has(id)) {
      return;
    }
    await this.write(id, diskBody => {
      const markdown = diskBody ?? this.unsavedBodies.get(id);
      if (markdown === undefined) {
        this.unsavedFields.delete(id);
        this.reportUnsavedFields(id);
        return null;
      }
      return {markdown, wordCount: countMarkdownWords(markdown)};
    });
  }

  reportUnsavedFields(id) {
    const {title} = this.entries.get(id);
    this.project.notify('detailsNotSaved', {title}, 'error');
  }

  createHeader(id, file, fields) {
    const entry = this.entries.get(id);
    const knownHeader = file?.text ? null : this.knownHeaders.get(id);
    const base = file?.text ? file : splitFrontMatter(knownHeader ?? '');
    const {headerId} = readSceneFields(base.values, entry.filePath);
    const hasLostHeader =
      !file?.text &&
      !knownHeader &&
      (file?.text === undefined || entry.warningCode === 'emptied');
    const header = updateFrontMatter(base, {
      ...(headerId !== id && {id}),
      ...(hasLostHeader ? getSceneFields(entry) : fields),
    });
    if (header === null && fields) {
      this.reportUnsavedFields(id);
    }
    return header ?? base.header.replace(/[-.]$/, `$&${base.lineEnding}`);
  }

  async assignFreePath(id) {
    const {filePath} = this.entries.get(id);
    const {directory, bookRecords} = this.project;
    this.patchEntry(id, {
      filePath: await directory.findFreePath(
        getParentPath(filePath),
        getFileStem(filePath),
        '.md',
      ),
    });
    bookRecords.saveScenePaths();
  }

  /** Reads the scene's path, unless another scene's file has taken it. */
  async readOwnFile(id) {
    const entry = this.entries.get(id);
    if (entry.warningCode === 'tooLarge') {
      const isPresent = await this.project.directory.exists(entry.filePath);
      return isPresent ? {warningCode: 'tooLarge'} : null;
    }
    const file = await catchNotFound(
      readSceneFile(this.project.directory, entry.filePath),
      null,
    );
    const {headerId} = readSceneFields(file?.values ?? {}, entry.filePath);
    const isOtherFile = this.unsavedBodies.has(id)
      ? headerId !== id
      : ![null, id, entry.headerId].includes(headerId);
    return isOtherFile ? null : file;
  }

  async readMovedFile(id) {
    const {directory, manuscript, bookRecords} = this.project;
    const knownEntries = new Map(
      manuscript.scenes.map(scene => [scene.id, scene.entry]),
    ).set(id, this.entries.get(id));
    const scanner = new SceneScanner(directory, knownEntries.values());
    await scanner.scan();
    const match = matchSceneFiles(knownEntries, scanner.entries).filesById.get(
      id,
    );
    if (!match) {
      return null;
    }
    this.patchEntry(id, {filePath: match.filePath, headerId: match.headerId});
    bookRecords.saveScenePaths();
    return readSceneFile(directory, match.filePath);
  }
}
