import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observableRef,
} from 'mobx';
import {parse} from 'valibot';
import {parseName} from '../domain/names';
import {i18n} from '../locales';
import {ignoreFileError} from '../storage/file_error';
import {createSlug, encodeId} from '../storage/file_names';
import {getFileStem} from '../storage/paths';
import {ProjectDirectory} from '../storage/project_directory';
import {
  COMMENTS_DIRECTORY,
  ENTITIES_DIRECTORY,
  PROJECT_FILE,
  RELATIONSHIPS_FILE,
  WORLD_FILE,
} from '../storage/project_layout';
import {
  createProjectData,
  renameProjectDirectory,
} from '../storage/project_library';
import {recoverProject} from '../storage/project_recovery';
import {
  projectSchema,
  sceneCommentsSchema,
} from '../storage/schemas/manuscript';
import {
  entitySchema,
  relationshipsSchema,
  worldSchema,
} from '../storage/schemas/world';
import {WriteQueue} from '../storage/write_queue';
import {DocumentStore} from './documents/DocumentStore';
import {HistoryStore} from './documents/HistoryStore';
import {SceneTexts} from './documents/SceneTexts';
import {BookRecords} from './manuscript/BookRecords';
import {ManuscriptStore} from './manuscript/ManuscriptStore';
import {SceneFiles} from './manuscript/SceneFiles';
import {SceneIndex} from './manuscript/SceneIndex';
import {SceneReader} from './manuscript/SceneReader';
import {SceneWriter} from './manuscript/SceneWriter';
import {PlanStore} from './plan/PlanStore';
import {listProjectWarnings} from './project_warnings';
import {ProjectImages} from './ProjectImages';
import {ProjectScanner} from './ProjectScanner';
import {JsonRecord} from './records/JsonRecord';
import {RecordCollection} from './records/RecordCollection';
import {TrashStore} from './TrashStore';
import {WorldStore} from './world/WorldStore';

/** One project: its files, its write queue, and the stores over them. */
export class ProjectStore {
  isAvailable = true;
  /** Entities, comments and the trash load just after the tree. */
  isLoaded = false;
  /** The failure of the last attempt to save, or null. */
  saveError = null;
  selectedBookId = null;

  /** `description` is a row of the project list. Nothing is read yet. */
  constructor(root, description) {
    this.root = root;
    this.id = description.id;
    this.directory = new ProjectDirectory(
      root.services.projectFs,
      description.rootPath,
    );
    this.queue = new WriteQueue(this.directory, error =>
      this.setSaveError(error),
    );
    this.createRecords(description);
    this.sceneFiles = new SceneFiles(this);
    this.sceneReader = new SceneReader(this);
    this.sceneWriter = new SceneWriter(this);
    this.sceneIndex = new SceneIndex(this);
    this.bookRecords = new BookRecords(this);
    this.manuscript = new ManuscriptStore(this);
    this.trash = new TrashStore(this);
    this.documents = new DocumentStore(this);
    this.history = new HistoryStore(this);
    this.texts = new SceneTexts(this);
    this.images = new ProjectImages(this);
    this.scanner = new ProjectScanner(this);
    this.world = new WorldStore(this);
    this.plan = new PlanStore(this);
    makeObservable(this, {
      isAvailable: observableRef,
      isLoaded: observableRef,
      saveError: observableRef,
      selectedBookId: observableRef,
      summary: computed,
      warnings: computedStruct,
      selectBook: action,
      setAvailable: action,
      setLoaded: action,
      setSaveError: action,
    });
  }

  createRecords(description) {
    const createRecord = (path, schema, data) =>
      new JsonRecord(this, path, schema, parse(schema, data));
    this.projectRecord = createRecord(
      PROJECT_FILE,
      projectSchema,
      createProjectData(description),
    );
    this.worldRecord = createRecord(WORLD_FILE, worldSchema, {});
    this.relationshipsRecord = createRecord(
      RELATIONSHIPS_FILE,
      relationshipsSchema,
      {},
    );
    this.singleRecords = [
      this.projectRecord,
      this.worldRecord,
      this.relationshipsRecord,
    ];
    this.entities = new RecordCollection(this, {
      directoryPath: ENTITIES_DIRECTORY,
      schema: entitySchema,
      getFileStem: entity =>
        `${createSlug(entity.name)}-${encodeId(entity.id).slice(-12)}`,
    });
    this.comments = new RecordCollection(this, {
      directoryPath: COMMENTS_DIRECTORY,
      schema: sceneCommentsSchema,
      getFileStem: ({id}) => encodeId(id),
    });
  }

  get name() {
    return this.projectRecord.data.name;
  }

  /** The book that Manuscript and Plan show. */
  get currentBook() {
    const {manuscript} = this;
    return (
      manuscript.getBook(this.selectedBookId) ?? manuscript.books[0] ?? null
    );
  }

  get summary() {
    const {books, scenes, wordCount} = this.manuscript;
    const editedAt = scenes.reduce(
      (latestTime, scene) => Math.max(latestTime, scene.updatedAt),
      Date.parse(this.projectRecord.data.createdAt),
    );
    return {bookCount: books.length, wordCount, editedAt};
  }

  get warnings() {
    return listProjectWarnings(this);
  }

  get hasUnsavedChanges() {
    return this.queue.hasJobs || this.documents.hasUnsavedText;
  }

  selectBook(id) {
    this.selectedBookId = id;
  }

  /** Renames the project and its directory. */
  async rename(newName) {
    const name = parseName(newName);
    const {directory, queue} = this;
    await queue.runWrite(async () => {
      await this.recoverWrites();
      await this.projectRecord.load();
    });
    this.projectRecord.update(data => ({...data, name}));
    // A directory that keeps its old name must not hold back later saves.
    await queue.submitOrdered(() =>
      renameProjectDirectory(directory, name).catch(ignoreFileError),
    );
  }

  /** Writes everything that is unsaved, with no timer on the way. Never rejects. */
  async flush() {
    this.documents.leaveAll();
    await this.queue.flush();
    await this.sceneIndex.save();
  }

  /** Resolves once the scan that follows opening, and every queued write, has run. */
  async waitUntilIdle() {
    await this.scanner.lastScan;
    await this.queue.flush();
  }

  /** Finishes interrupted writes. Call it inside the write queue. */
  async recoverWrites() {
    for (const path of await recoverProject(this.directory)) {
      const scene = this.manuscript.scenes.find(
        ({filePath}) => filePath === path,
      );
      this.notify('textRecovered', {title: scene?.title ?? getFileStem(path)});
    }
  }

  /** Shows the string `storage.notices.<key>`. */
  notify(key, params, tone = 'info') {
    const message = i18n.t(`storage.notices.${key}`, params);
    this.root.notices.show({message, tone});
  }

  setAvailable(isAvailable) {
    this.isAvailable = isAvailable;
  }

  setLoaded() {
    this.isLoaded = true;
  }

  setSaveError(error) {
    this.saveError = error;
  }
}
