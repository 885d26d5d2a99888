import {action, makeObservable, observableRef} from 'mobx';
import {getDefaultSwatch} from '../../domain/colors';
import {createId} from '../../domain/ids';
import {parseName} from '../../domain/names';
import {i18n} from '../../locales';
import {openDirectorySource} from '../../storage/transfer/directory_source';
import {importBook, importProject} from '../../storage/transfer/import_files';
import {planImport} from '../../storage/transfer/import_plan';
import {clampTitle} from '../../storage/transfer/titles';
import {openZipSource} from '../../storage/transfer/zip_source';
import {createFirstAct} from '../manuscript/book_repair';
import {saveProject} from './save_project';
import {TransferTask} from './TransferTask';

function createBook(title, bookIndex) {
  const color = getDefaultSwatch(bookIndex);
  return {id: createId(), title, color, acts: [createFirstAct()]};
}

/** One import: choose a source, review its plan, copy it. Call `dispose` at the end. */
export class ImportSession {
  task = new TransferTask();
  /** The result of planImport for the chosen source, or null. */
  plan = null;
  /** `{name, isBook, sceneCount, warnings}` after the copy, with `wordCount` if it `isOpen`. */
  result = null;
  pickedDirectory = null;

  constructor(root) {
    this.root = root;
    this.projectFs = root.services.projectFs;
    this.documentPicker = root.services.documentPicker;
    makeObservable(this, {
      plan: observableRef,
      result: observableRef,
      setState: action,
    });
  }

  /** Whether the plan can become a book of the open project. */
  get canImportAsBook() {
    return this.plan?.kind === 'markdown' && this.root.project !== null;
  }

  /** The source's name, numbered if a project (or with `isBook`, a book) has it. */
  getSuggestedName(isBook) {
    const {library, project} = this.root;
    const takenNames = isBook
      ? project.manuscript.books.map(book => book.title)
      : library.projects.map(({name}) => name);
    const baseName = clampTitle(this.plan.name) || i18n.t('import.defaultName');
    let name = baseName;
    for (let number = 2; takenNames.includes(name); number++) {
      name = `${baseName} ${number}`;
    }
    return clampTitle(name);
  }

  chooseDirectory() {
    return this.chooseSource(
      async () => {
        this.pickedDirectory = await this.documentPicker.pickDirectory();
        return this.pickedDirectory;
      },
      directory => openDirectorySource(directory, this.task.reportProgress),
    );
  }

  chooseZip() {
    return this.chooseSource(
      () => this.documentPicker.pickFile({kind: 'zip'}),
      file => openZipSource(this.projectFs, file),
    );
  }

  /** Copies the plan and opens the copy. After a failure it can be called again. */
  copy({name, isBook = false}) {
    return this.task.run('copying', async () => {
      const title = parseName(name);
      await (isBook ? this.copyAsBook(title) : this.copyAsProject(title));
    });
  }

  /** Gives up access to the picked directory. */
  async dispose() {
    const {pickedDirectory} = this;
    this.pickedDirectory = null;
    await pickedDirectory?.release();
  }

  chooseSource(pickSource, openSource) {
    return this.task.run('choosing', async () => {
      await this.dispose();
      const pickedSource = await pickSource();
      if (pickedSource) {
        await this.task.startPhase('inspecting');
        const source = await openSource(pickedSource);
        const plan = await planImport(this.projectFs, source);
        this.task.assertNotCancelled();
        this.setState({plan});
      }
    });
  }

  async copyAsProject(name) {
    const {library} = this.root;
    const rootPath = await importProject(this.projectFs, this.plan, {
      name,
      color: getDefaultSwatch(library.projects.length),
      book: createBook(name, 0),
      onProgress: this.task.reportProgress,
    });
    await this.finish({name, isBook: false}, async () => {
      await library.refresh();
      const copy = library.descriptions.find(row => row.rootPath === rootPath);
      await this.root.openProject(copy.id);
      const {project} = this.root;
      await project.waitUntilIdle();
      return {contents: project.manuscript, warnings: project.warnings};
    });
  }

  async copyAsBook(title) {
    const {project} = this.root;
    await saveProject(project);
    const book = createBook(title, project.manuscript.books.length);
    await importBook(project.queue, this.plan, {
      book,
      onProgress: this.task.reportProgress,
    });
    await this.finish({name: title, isBook: true}, async () => {
      await project.scanner.rescan(progress => this.task.setState({progress}));
      project.manuscript.moveBook(book.id);
      project.selectBook(book.id);
      await project.flush();
      const contents = project.manuscript.getBook(book.id);
      const warnings = contents.scenes.map(scene => scene.warning);
      return {contents, warnings: warnings.filter(Boolean)};
    });
  }

  // The copy is in position: it is too late to cancel, and a failure to open it
  // must not invite a second import.
  async finish(description, openCopy) {
    this.task.setState({phase: 'opening', progress: null, isCancelled: false});
    let details = {sceneCount: this.plan.sceneCount, warnings: []};
    try {
      const {contents, warnings} = await openCopy();
      const {scenes, wordCount} = contents;
      details = {isOpen: true, sceneCount: scenes.length, wordCount, warnings};
    } catch (error) {
      this.root.showError(error);
    }
    this.setState({result: {...description, ...details}});
  }

  setState(patch) {
    Object.assign(this, patch);
  }
}
