import {action, makeObservable, observableRef, runInAction} from 'mobx';
import {AppError} from '../domain/app_error';
import {createEditorClipboard} from '../editor/clipboard';
import {i18n} from '../locales';
import {FILE_ERROR} from '../storage/file_error';
import {CommandStore} from './commands/CommandStore';
import {ExtensionStore} from './extensions/ExtensionStore';
import {LastEditStore} from './LastEditStore';
import {LibraryStore} from './LibraryStore';
import {NoticeStore} from './NoticeStore';
import {ProjectStore} from './ProjectStore';
import {describeRescan} from './rescan_summary';
import {RetentionClock} from './RetentionClock';
import {SettingsStore} from './SettingsStore';
import {TransferStore} from './transfer/TransferStore';

class RootStore {
  isStarted = false;
  isActive = true;
  /** The open ProjectStore, or null. */
  project = null;
  /** The open project, and any other that still has something to save. */
  loadedProjects = [];
  /** `{completedCount, totalCount}` while a project's index is rebuilt. */
  openingProgress = null;
  /** The project that is about to become `project`, or null. */
  openingProject = null;
  lastOpening = Promise.resolve();

  constructor(services) {
    this.services = services;
    this.clipboard = createEditorClipboard();
    makeObservable(this, {
      isStarted: observableRef,
      project: observableRef,
      loadedProjects: observableRef,
      openingProgress: observableRef,
      acquireProject: action,
      releaseSavedProjects: action,
      setProject: action,
      setOpeningProgress: action,
    });
    this.notices = new NoticeStore();
    this.settings = new SettingsStore(this);
    this.retentionClock = new RetentionClock(services.settingsStorage);
    this.library = new LibraryStore(this);
    this.lastEdit = new LastEditStore(this);
    this.transfer = new TransferStore(this);
    this.extensions = new ExtensionStore(this);
    this.commands = new CommandStore(this);
  }

  /** The code of a failed save in any project, or null. */
  get saveErrorCode() {
    const error = this.loadedProjects.find(
      ({saveError}) => saveError,
    )?.saveError;
    return error ? (error.code ?? FILE_ERROR.IO_ERROR) : null;
  }

  /** Loads the settings, the project list and the last project. */
  async start() {
    this.services.appLifecycle.subscribe(isActive =>
      this.handleLifecycle(isActive),
    );
    await Promise.all([
      this.settings.load(),
      this.library.refresh(),
      this.extensions.load(),
      this.transfer.start(),
    ]);
    const {lastProjectId} = this.settings;
    if (this.library.descriptions.some(({id}) => id === lastProjectId)) {
      await this.openProject(lastProjectId).catch(error =>
        this.showError(error),
      );
    }
    runInAction(() => {
      this.isStarted = true;
    });
  }

  /** Resolves once the project's tree exists. Its scan goes on in the background. */
  openProject(id) {
    const result = this.lastOpening.then(() => this.switchProject(id));
    this.lastOpening = result.catch(() => {});
    return result;
  }

  /** Saves and unloads a project. Rejects, and keeps it, if it cannot be saved. */
  async closeProject(id) {
    await this.lastOpening;
    const project = this.loadedProjects.find(other => other.id === id);
    if (!project) {
      return;
    }
    await project.waitUntilIdle();
    await project.flush();
    if (project.hasUnsavedChanges) {
      throw new AppError('projectUnsaved');
    }
    if (project === this.project) {
      this.setProject(null);
    }
    this.releaseSavedProjects();
  }

  /** Writes all unsaved text now. Never rejects. */
  async flush() {
    await Promise.all(this.loadedProjects.map(project => project.flush()));
  }

  /** Takes over outside changes, and tells the writer the result. */
  async rescan({isQuietIfUnchanged = false} = {}) {
    await this.library.refresh();
    if (this.project) {
      await this.reportScan(this.project.scanner.rescan(), isQuietIfUnchanged);
    } else if (!isQuietIfUnchanged) {
      this.notices.show({message: i18n.t('storage.rescan.unchanged')});
    }
  }

  /** Returns all unsaved text as Markdown, for sharing it out of the app. */
  getUnsavedText() {
    return this.loadedProjects
      .flatMap(project => project.documents.getUnsavedTexts())
      .join('\n\n');
  }

  /** Returns the one ProjectStore of `id`. A new one has read nothing yet. */
  acquireProject(id) {
    const description = this.library.requireDescription(id);
    let project = this.loadedProjects.find(other => other.id === id);
    if (!project && description.errorCode) {
      throw new AppError(description.errorCode);
    }
    if (!project) {
      project = new ProjectStore(this, description);
      this.loadedProjects = [...this.loadedProjects, project];
    }
    return project;
  }

  releaseSavedProjects() {
    this.loadedProjects = this.loadedProjects.filter(
      project =>
        [this.project, this.openingProject].includes(project) ||
        project.hasUnsavedChanges,
    );
  }

  async switchProject(id) {
    const previousProject = this.project;
    if (previousProject?.id === id) {
      return;
    }
    await previousProject?.waitUntilIdle();
    await previousProject?.flush();
    const project = this.acquireProject(id);
    this.openingProject = project;
    try {
      await this.loadProject(project);
      this.setProject(project);
    } finally {
      this.openingProject = null;
      this.setOpeningProgress(null);
      this.releaseSavedProjects();
    }
    if (previousProject) {
      await this.library.refresh();
    }
  }

  async loadProject(project) {
    const isIndexComplete = await project.scanner.loadTree();
    if (this.library.requireDescription(project.id).isCopy) {
      project.projectRecord.update(data => ({...data, id: project.id}));
    }
    const lastScene = project.manuscript.getScene(
      this.settings.lastEdit?.sceneId,
    );
    project.selectBook(lastScene?.book.id ?? null);
    if (isIndexComplete) {
      this.reportScan(project.scanner.rescan(), true);
    } else {
      const scan = project.scanner.rescan(progress =>
        this.setOpeningProgress(progress),
      );
      await this.reportScan(scan, true);
    }
  }

  async reportScan(scan, isQuietIfUnchanged) {
    try {
      const summary = describeRescan(await scan);
      if (summary || !isQuietIfUnchanged) {
        this.notices.show({
          message: summary ?? i18n.t('storage.rescan.unchanged'),
        });
      }
    } catch (error) {
      // The screens show this state, so only a scan on request repeats it.
      if (!isQuietIfUnchanged || error.code !== 'projectUnavailable') {
        this.showError(error);
      }
    }
  }

  showError({code, params}) {
    const message = i18n.t([`errors.${code}`, 'errors.IO_ERROR'], params);
    this.notices.show({message, tone: 'error'});
  }

  handleLifecycle(isActive) {
    const wasActive = this.isActive;
    this.isActive = isActive;
    if (!isActive) {
      this.flush();
    } else if (!wasActive && this.isStarted) {
      this.rescan({isQuietIfUnchanged: true});
    }
  }

  setProject(project) {
    this.project = project;
    this.settings.update({lastProjectId: project?.id ?? null});
  }

  setOpeningProgress(progress) {
    this.openingProgress = progress;
  }
}

/** Returns the app's state over `services`. Call `start()` on it once. */
export function createRootStore(services) {
  return new RootStore(services);
}
