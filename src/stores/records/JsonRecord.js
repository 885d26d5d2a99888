import {action, makeObservable, observableRef, runInAction} from 'mobx';
import {parse} from 'valibot';
import {ignoreFileError} from '../../storage/file_error';
import {findListedPath} from '../../storage/paths';
import {RecordFile} from '../../storage/record_file';
import {formatJson} from '../../storage/record_text';

/**
 * One JSON file of a project. `data` is immutable, and null while the record
 * does not exist. Changes apply at once, and are saved in the order made.
 */
export class JsonRecord {
  isDamaged = false;
  hasUnsavedChanges = false;

  constructor(project, path, schema, data = null) {
    this.project = project;
    this.file = new RecordFile(project.directory, path, schema);
    this.data = data;
    makeObservable(this, {
      data: observableRef,
      isDamaged: observableRef,
      update: action,
      remove: action,
      forget: action,
    });
  }

  get path() {
    return this.file.path;
  }

  /** Replaces `data` with `getNewData(data)`. Throws if that breaks the schema. */
  update(getNewData) {
    this.data = parse(this.file.schema, getNewData(this.data));
    this.save();
  }

  remove() {
    this.data = null;
    this.save();
  }

  /** Drops the data of a record whose file is gone, and writes nothing. */
  forget() {
    this.data = null;
    this.file.knownText = null;
  }

  /** Queues a write of the present `data`, so the file follows the same states. */
  save() {
    const {data} = this;
    this.hasUnsavedChanges = true;
    this.project.queue.submitOrdered(() => this.writeFile(data), this);
  }

  /**
   * Takes the spelling of its path from `listedPaths`. iOS lists names in NFD,
   * and Android ignores case, so another spelling is still this record's file.
   */
  followListedPath(listedPaths) {
    this.file.path = findListedPath(this.path, listedPaths) ?? this.path;
  }

  /** Makes the next save keep the file's present text as a conflict copy. */
  markConflict() {
    this.file.knownText = null;
  }

  /**
   * Takes over an outside change, unless the record has unsaved changes. Call
   * it inside the write queue. Returns 'changed', 'missing' or 'unchanged'.
   */
  async load({mayHaveRecoveredCopy = true} = {}) {
    const {path, text, data, isMissing} = await this.file.read();
    if (mayHaveRecoveredCopy && data !== null && path === this.path) {
      await this.reportRecoveredCopy().catch(ignoreFileError);
    }
    return runInAction(() => {
      this.isDamaged = this.file.isDamaged;
      if (this.hasUnsavedChanges) {
        return 'unchanged';
      }
      if (data === null) {
        return isMissing ? 'missing' : 'unchanged';
      }
      this.data = data;
      this.file.knownText = text;
      return 'changed';
    });
  }

  async reportRecoveredCopy() {
    const name = await this.file.convertRecoveredCopy();
    if (name) {
      this.project.notify('recordRepaired', {name});
    }
  }

  async writeFile(data) {
    if (data === null) {
      await this.file.remove();
    } else {
      const conflictName = await this.file.write(formatJson(data));
      if (conflictName) {
        this.project.notify('recordConflict', {name: conflictName});
      }
    }
    runInAction(() => {
      this.isDamaged = this.file.isDamaged;
    });
    this.hasUnsavedChanges = this.data !== data;
  }
}
