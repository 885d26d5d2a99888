import {action, computed, makeObservable, observableRef} from 'mobx';
import {parse} from 'valibot';
import {createId} from '../../domain/ids';
import {mapNodes, removeDuplicateNodes} from '../../domain/manuscript_edits';
import {i18n} from '../../locales';
import {createSlug, findFreeName} from '../../storage/file_names';
import {
  getFileName,
  getParentPath,
  isHiddenName,
  joinPath,
  sortByPath,
} from '../../storage/paths';
import {BOOK_FILE_NAME, BOOKS_DIRECTORY} from '../../storage/project_layout';
import {bookSchema} from '../../storage/schemas/manuscript';
import {JsonRecord} from '../records/JsonRecord';

/** Returns the act with which a book starts. */
export function createFirstAct() {
  return {id: createId(), title: i18n.t('storage.firstActTitle'), chapters: []};
}

export function getBookDirectory(record) {
  return getParentPath(record.path);
}

/** The book.json files of a project. */
export class BookRecords {
  records = [];

  constructor(project) {
    this.project = project;
    makeObservable(this, {
      records: observableRef,
      orderedRecords: computed({keepAlive: true}),
      create: action,
      applyLoadedRecords: action,
    });
  }

  /** In the order of project.json; books that it does not list come last. */
  get orderedRecords() {
    const {bookIds} = this.project.projectRecord.data;
    const getIndex = ({data}) =>
      bookIds.includes(data.id) ? bookIds.indexOf(data.id) : bookIds.length;
    return this.records
      .filter(record => record.data)
      .sort((left, right) => getIndex(left) - getIndex(right));
  }

  /** Leaves out deleted books, once their file has been removed. */
  get activeRecords() {
    return this.records.filter(
      record => record.data || record.hasUnsavedChanges,
    );
  }

  create(data) {
    const name = findFreeName(createSlug(data.title), '', this.getNames());
    const record = this.createRecord(name);
    this.records = [...this.records, record];
    this.update(record, () => data);
  }

  /** Updates `record`, and stores the present path of each scene with it. */
  update(record, getNewData) {
    const {entries} = this.project.sceneFiles;
    record.update(data =>
      mapNodes(getNewData(data), 'book', (node, kind) =>
        kind === 'scene' && entries.has(node.id)
          ? {...node, filePath: entries.get(node.id).filePath}
          : node,
      ),
    );
  }

  /** Saves each book that holds an outdated scene path. */
  saveScenePaths() {
    for (const {record, scenes} of this.project.manuscript.books) {
      if (scenes.some(scene => scene.filePath !== scene.data.filePath)) {
        this.update(record, data => data);
      }
    }
  }

  /** Queues a rename of the book's directory after its title. */
  renameDirectory(record) {
    const {queue, directory, sceneFiles} = this.project;
    queue.submitOrdered(async () => {
      const oldPath = getBookDirectory(record);
      const slug = record.data && createSlug(record.data.title);
      if (!slug || slug === getFileName(oldPath)) {
        return;
      }
      const listedNames = await this.listDirectoryNames();
      const name = findFreeName(slug, '', [...listedNames, ...this.getNames()]);
      const newPath = joinPath(BOOKS_DIRECTORY, name);
      if (await directory.exists(oldPath)) {
        await directory.move(oldPath, newPath);
        record.file.path = joinPath(newPath, BOOK_FILE_NAME);
        sceneFiles.replaceDirectory(oldPath, newPath);
        this.saveScenePaths();
      }
    });
  }

  /** Reads every book.json. Call it inside the write queue. Returns the change count. */
  async load() {
    const listedNames = await this.listDirectoryNames();
    const knownNames = this.getNames();
    const newRecords = listedNames
      .filter(name => !knownNames.includes(name))
      .map(name => this.createRecord(name));
    const records = [...this.activeRecords, ...newRecords];
    const statuses = await Promise.all(records.map(record => record.load()));
    const missingRecords = records.filter(
      (record, index) => statuses[index] === 'missing',
    );
    const removedCount = missingRecords.filter(record => record.data).length;
    this.applyLoadedRecords(newRecords, missingRecords, listedNames);
    return (
      removedCount + statuses.filter(status => status === 'changed').length
    );
  }

  applyLoadedRecords(newRecords, missingRecords, listedNames) {
    // A book whose directory still exists is written again from memory.
    const shouldRewrite = record =>
      record.data &&
      listedNames.includes(getFileName(getBookDirectory(record)));
    missingRecords.filter(shouldRewrite).forEach(record => record.save());
    this.records = [...this.activeRecords, ...newRecords].filter(
      record => record.hasUnsavedChanges || !missingRecords.includes(record),
    );
    this.records
      .filter(record => record.isDamaged && !record.data)
      .filter(record => !record.hasUnsavedChanges)
      .forEach(record => this.substituteDamagedBook(record));
    this.repairRecords();
  }

  /** Gives a damaged book an empty tree, into which the scan adopts its scenes. */
  substituteDamagedBook(record) {
    const loadedIds = this.orderedRecords.map(({data}) => data.id);
    const {bookIds} = this.project.projectRecord.data;
    record.data = parse(bookSchema, {
      id: bookIds.find(id => !loadedIds.includes(id)) ?? createId(),
      title: getFileName(getBookDirectory(record)),
      acts: [createFirstAct()],
    });
  }

  /** Makes ids unique across books, and gives each book an act. */
  repairRecords() {
    const seenIds = new Set();
    for (const record of this.orderedRecords) {
      const isCopy = seenIds.has(record.data.id);
      let data = isCopy ? {...record.data, id: createId()} : record.data;
      data = removeDuplicateNodes(data, seenIds);
      if (data.acts.length === 0) {
        data = {...data, acts: [createFirstAct()]};
      }
      if (data !== record.data) {
        record.update(() => data);
      }
    }
  }

  getNames() {
    return this.activeRecords.map(record =>
      getFileName(getBookDirectory(record)),
    );
  }

  async listDirectoryNames() {
    const entries = await this.project.directory.list(BOOKS_DIRECTORY);
    const names = entries
      .filter(entry => entry.isDirectory && !isHiddenName(entry.name))
      .map(entry => entry.name);
    return sortByPath(names, name => name);
  }

  createRecord(directoryName) {
    const path = joinPath(BOOKS_DIRECTORY, directoryName, BOOK_FILE_NAME);
    return new JsonRecord(this.project, path, bookSchema);
  }
}
