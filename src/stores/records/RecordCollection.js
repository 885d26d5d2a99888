import {
  action,
  computed,
  makeObservable,
  observableRef,
  runInAction,
} from 'mobx';
import {joinPath, sortByPath} from '../../storage/paths';
import {listRecordFiles} from '../../storage/record_file';
import {processInBatches} from '../../utils/batches';
import {JsonRecord} from './JsonRecord';

/** A directory of JSON records, one a file, looked up by their `id`. */
export class RecordCollection {
  records = [];
  signaturesByPath = new Map();

  /** `getFileStem(data)` names the file of a new record. */
  constructor(project, {directoryPath, schema, getFileStem}) {
    this.project = project;
    this.directoryPath = directoryPath;
    this.schema = schema;
    this.getFileStem = getFileStem;
    makeObservable(this, {
      records: observableRef,
      recordsById: computed({keepAlive: true}),
      values: computed({keepAlive: true}),
      add: action,
      remove: action,
    });
  }

  /** Of two files with one id, the first in natural order is used. */
  get recordsById() {
    const recordsById = new Map();
    for (const record of this.records) {
      if (record.data && !recordsById.has(record.data.id)) {
        recordsById.set(record.data.id, record);
      }
    }
    return recordsById;
  }

  get values() {
    return Array.from(this.recordsById.values(), record => record.data);
  }

  /** The records that are not used because another file has their id. */
  get duplicateRecords() {
    return this.records.filter(
      record => record.data && this.recordsById.get(record.data.id) !== record,
    );
  }

  get(id) {
    return this.recordsById.get(id)?.data;
  }

  /** Creates the record of `data.id`, or replaces it. */
  add(data) {
    const record =
      this.recordsById.get(data.id) ??
      this.getOrCreateRecord(this.getPath(data));
    record.update(() => data);
  }

  update(id, getNewData) {
    this.recordsById.get(id).update(getNewData);
  }

  /** A second file with this `id` becomes a conflict copy, so it does not take over. */
  remove(id) {
    for (const record of this.duplicateRecords) {
      if (record.data.id === id) {
        record.markConflict();
        record.remove();
      }
    }
    this.recordsById.get(id)?.remove();
  }

  /** Loads one record ahead of the others. Call it inside the write queue. */
  async loadRecord(data) {
    const record = runInAction(() =>
      this.getOrCreateRecord(this.getPath(data)),
    );
    await record.load();
  }

  /**
   * Reads the files that changed outside. Returns `{changedCount, removedValues}`,
   * the latter for records whose file is gone.
   */
  async refresh() {
    const {queue, directory} = this.project;
    const {signaturesByPath, recoveredPaths} = await queue.run(() =>
      listRecordFiles(directory, this.directoryPath),
    );
    const listedPaths = new Set(signaturesByPath.keys());
    const knownRecords = this.records.filter(
      record => record.data || record.isDamaged,
    );
    knownRecords.forEach(record => record.followListedPath(listedPaths));
    const changedPaths = [...listedPaths].filter(
      path => signaturesByPath.get(path) !== this.signaturesByPath.get(path),
    );
    const uncertainPaths = knownRecords
      .filter(record => record.isDamaged || !listedPaths.has(record.path))
      .map(record => record.path);
    const results = [];
    await processInBatches(
      sortByPath(
        [...new Set([...changedPaths, ...uncertainPaths])],
        path => path,
      ),
      async paths =>
        results.push(
          ...(await queue.run(() => this.loadPaths(paths, recoveredPaths))),
        ),
    );
    this.signaturesByPath = signaturesByPath;
    return {
      changedCount: results.filter(result => result.hasChanged).length,
      removedValues: results
        .map(result => result.removedData)
        .filter(data => data && !this.get(data.id)),
    };
  }

  getPath(data) {
    return joinPath(this.directoryPath, `${this.getFileStem(data)}.json`);
  }

  getOrCreateRecord(path) {
    let record = this.records.find(other => other.path === path);
    if (!record) {
      record = new JsonRecord(this.project, path, this.schema);
      this.records = [...this.records, record];
    }
    return record;
  }

  async loadPaths(paths, recoveredPaths) {
    const getRecordsByPath = () =>
      new Map(this.records.map(record => [record.path, record]));
    const recordsByPath = getRecordsByPath();
    const records = paths.map(
      path =>
        recordsByPath.get(path) ??
        new JsonRecord(this.project, path, this.schema),
    );
    const statuses = await Promise.all(
      records.map(record =>
        record.load({mayHaveRecoveredCopy: recoveredPaths.has(record.path)}),
      ),
    );
    return runInAction(() => {
      // New records join together, so observers run once a batch.
      const presentRecords = getRecordsByPath();
      const newRecords = records.filter(({path}) => !presentRecords.has(path));
      this.records = [...this.records, ...newRecords];
      return records.map((record, index) => {
        const isGone =
          statuses[index] === 'missing' && !record.hasUnsavedChanges;
        const removedData = isGone ? record.data : null;
        if (isGone) {
          record.forget();
        }
        const hasChanged =
          statuses[index] === 'changed' || removedData !== null;
        return {hasChanged, removedData};
      });
    });
  }
}
