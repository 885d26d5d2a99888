import {action, makeObservable, observable} from 'mobx';
import {AppError} from '../../domain/app_error';
import {countMarkdownWords} from '../../editor/plain_text';
import {isInsideDirectory} from '../../storage/paths';
import {createBlankEntry} from '../../storage/scene_entry';

/** What is known of each scene file, and the changes that are not yet in it. */
export class SceneFiles {
  /** Scene id → scene entry, with unsaved field changes applied. */
  entries = observable.map({}, {deep: false});
  /** Scene id → front matter changes that are not yet in the file. */
  unsavedFields = new Map();
  /** Scene id → body, for new scenes that have no file yet. */
  unsavedBodies = new Map();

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
    this.project.queue.submitOrdered(() =>
      this.project.sceneWriter.saveFields(id),
    );
  }

  /** Changes front matter fields. Throws if the file's header cannot be edited. */
  updateFields(id, fields) {
    const {warningCode, title} = this.entries.get(id);
    if (warningCode && warningCode !== 'emptied') {
      throw new AppError('sceneDetailsLocked', {title});
    }
    this.patchEntry(id, fields);
    this.unsavedFields.set(id, {...this.unsavedFields.get(id), ...fields});
    this.project.queue.submit(`fields:${id}`, () =>
      this.project.sceneWriter.saveFields(id),
    );
  }
}
