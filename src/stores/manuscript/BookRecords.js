import {action, computed, makeObservable, observableRef} from 'mobx';
import {parse} from 'valibot';
import {createId} from '../../domain/ids';
import {mapNodes} from '../../domain/manuscript_edits';
import {ignoreFileError} from '../../storage/file_error';
import {createSlug, findFreeName} from '../../storage/file_names';
import {
  getFileName,
  getParentPath,
  isHiddenName,
  isSamePath,
  joinPath,
  sortByPath,
} from '../../storage/paths';
import {BOOK_FILE_NAME, BOOKS_DIRECTORY} from '../../storage/project_layout';
import {bookSchema} from '../../storage/schemas/manuscript';
import {JsonRecord} from '../records/JsonRecord';
import {createFirstAct, repairBooks} from './book_repair';

export function getBookDirectory(record) {
  return getParentPath(record.path);
}

function getBookPath(directoryName) {
  return joinPath(BOOKS_DIRECTORY, directoryName, BOOK_FILE_NAME);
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

  /** Queues a rename of the book's directory after its title. A failure keeps the name. */
  renameDirectory(record) {
    this.project.queue.submitOrdered(() =>
      this.moveDirectory(record).catch(ignoreFileError),
    );
  }

  async moveDirectory(record) {
    const {directory, sceneFiles} = this.project;
    const oldPath = getBookDirectory(record);
    const slug = record.data && createSlug(record.data.title);
    if (!slug || isSamePath(slug, getFileName(oldPath))) {
      return;
    }
    const listedNames = await this.listDirectoryNames();
    const name = findFreeName(slug, '', [...listedNames, ...this.getNames()]);
    const newPath = joinPath(BOOKS_DIRECTORY, name);
    await directory.move(oldPath, newPath);
    record.file.path = getBookPath(name);
    sceneFiles.replaceDirectory(oldPath, newPath);
    this.saveScenePaths();
  }

  /** Reads every book.json. Call it inside the write queue. Returns the change count. */
  async load() {
    const listedNames = await this.listDirectoryNames();
    const listedPaths = new Set(listedNames.map(getBookPath));
    this.activeRecords.forEach(record => record.followListedPath(listedPaths));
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
    repairBooks(this.orderedRecords);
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
    return new JsonRecord(this.project, getBookPath(directoryName), bookSchema);
  }
}
