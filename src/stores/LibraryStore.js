import {computed, makeObservable, observableRef, runInAction} from 'mobx';
import {AppError} from '../domain/app_error';
import {getDefaultSwatch} from '../domain/colors';
import {parseName} from '../domain/names';
import {getExpiryTime} from '../domain/retention';
import {ignoreFileError} from '../storage/file_error';
import {ProjectDirectory} from '../storage/project_directory';
import {PROJECT_FILE} from '../storage/project_layout';
import {
  createProjectData,
  createProjectDirectory,
  deriveProjectId,
  describeProject,
  findFreeProjectPath,
  isNamedAfterProject,
  listDeletedProjects,
  listProjectPaths,
  moveToDeletedProjects,
} from '../storage/project_library';
import {recoverProject} from '../storage/project_recovery';

/** The projects on this device. */
export class LibraryStore {
  /** 'loading', 'ready' or 'unavailable'. */
  status = 'loading';
  descriptions = [];
  /** `{id, name, deletedAt, expiresAt}`, newest first. */
  deletedProjects = [];
  lastRefresh = Promise.resolve();

  constructor(root) {
    this.root = root;
    this.projectFs = root.services.projectFs;
    makeObservable(this, {
      status: observableRef,
      descriptions: observableRef,
      deletedProjects: observableRef,
      projects: computed,
    });
  }

  /** `{id, name, color, bookCount, wordCount, editedAt, errorCode}`, newest first. */
  get projects() {
    const {project} = this.root;
    return this.descriptions
      .map(description =>
        description.id === project?.id
          ? {...description, ...project.summary, name: project.name}
          : description,
      )
      .sort((left, right) => right.editedAt - left.editedAt);
  }

  /** The scene for "Continue writing", or null. */
  get lastEdit() {
    return this.root.lastEdit.details;
  }

  requireDescription(id) {
    const description = this.descriptions.find(other => other.id === id);
    if (!description) {
      throw new AppError('itemGone');
    }
    return description;
  }

  /** Lists the projects again. Never rejects; a failure sets `status`. */
  refresh() {
    this.lastRefresh = this.lastRefresh
      .then(() => this.load())
      .catch(() =>
        runInAction(() => {
          this.status = 'unavailable';
        }),
      );
    return this.lastRefresh;
  }

  /** Resolves to the id of a new project with no books. */
  async createProject(name) {
    const data = createProjectData({
      name: parseName(name),
      color: getDefaultSwatch(this.descriptions.length),
    });
    await createProjectDirectory(this.projectFs, data);
    await this.refresh();
    return data.id;
  }

  async renameProject(id, name) {
    await this.root.acquireProject(id).rename(name);
    this.root.releaseSavedProjects();
    await this.refresh();
  }

  /** Moves a project to Recently deleted. Rejects while it has text that cannot be saved. */
  async deleteProject(id) {
    await this.root.closeProject(id);
    const {rootPath} = this.requireDescription(id);
    await moveToDeletedProjects(this.projectFs, rootPath);
    await this.refresh();
  }

  async restoreProject(id) {
    const {rootPath, name} = this.requireDeletedProject(id);
    const freePath = await findFreeProjectPath(this.projectFs, name);
    await this.projectFs.rename(rootPath, freePath);
    await this.refresh();
  }

  async purgeProject(id) {
    await this.projectFs.remove(this.requireDeletedProject(id).rootPath);
    await this.refresh();
  }

  requireDeletedProject(id) {
    const project = this.deletedProjects.find(other => other.id === id);
    if (!project) {
      throw new AppError('itemGone');
    }
    return project;
  }

  async load() {
    await this.root.retentionClock.recordReading();
    const rootPaths = await listProjectPaths(this.projectFs);
    await Promise.all(
      rootPaths.map(path =>
        this.recoverProjectFile(path).catch(ignoreFileError),
      ),
    );
    const descriptions = this.assignIds(
      await Promise.all(
        rootPaths.map(path => describeProject(this.projectFs, path)),
      ),
    );
    const deletedProjects = await this.loadDeletedProjects();
    runInAction(() => {
      this.descriptions = descriptions;
      this.deletedProjects = deletedProjects;
      this.status = 'ready';
    });
  }

  /** A crash can leave project.json, and so the project's id, in a temp file. */
  async recoverProjectFile(rootPath) {
    const directory = new ProjectDirectory(this.projectFs, rootPath);
    if (
      !this.findLoadedProject(rootPath) &&
      !(await directory.exists(PROJECT_FILE))
    ) {
      await recoverProject(directory);
    }
  }

  findLoadedProject(rootPath) {
    return this.root.loadedProjects.find(
      project => project.directory.rootPath === rootPath,
    );
  }

  /**
   * Makes ids unique. A loaded project keeps its id and follows a rename of its
   * directory; a copy of a directory gets an id of its own.
   */
  assignIds(descriptions) {
    const {loadedProjects} = this.root;
    const findOwner = ({rootPath}) => this.findLoadedProject(rootPath);
    const takenIds = new Set(descriptions.map(item => findOwner(item)?.id));
    // Of two directories with one id, the one named after the project keeps it.
    const getRank = ({rootPath, name}) =>
      Number(!isNamedAfterProject(rootPath, name));
    const wasCopy = ({rootPath}) =>
      this.descriptions.some(
        other => other.rootPath === rootPath && other.isCopy,
      );
    const rankedDescriptions = [...descriptions].sort(
      (left, right) => getRank(left) - getRank(right),
    );
    const results = rankedDescriptions.map(description => {
      const owner = findOwner(description);
      if (owner) {
        return {...description, id: owner.id};
      }
      if (takenIds.has(description.id) || wasCopy(description)) {
        const id = deriveProjectId(description.rootPath);
        return {...description, id, isCopy: true};
      }
      takenIds.add(description.id);
      const movedProject = loadedProjects.find(({id}) => id === description.id);
      if (movedProject) {
        movedProject.directory.rootPath = description.rootPath;
      }
      return description;
    });
    const vanishedProjects = this.descriptions
      .filter(
        ({id}) =>
          !takenIds.has(id) &&
          loadedProjects.some(project => project.id === id),
      )
      .map(description => ({...description, errorCode: 'projectUnavailable'}));
    return [...results, ...vanishedProjects];
  }

  async loadDeletedProjects() {
    const {retentionClock} = this.root;
    const projects = [];
    for (const project of await listDeletedProjects(this.projectFs)) {
      const expiresAt = getExpiryTime(project.deletedAt);
      if (retentionClock.canPurge(expiresAt)) {
        await this.projectFs.remove(project.rootPath).catch(ignoreFileError);
      } else if (!retentionClock.isExpired(expiresAt)) {
        projects.push({...project, expiresAt});
      }
    }
    return projects.sort((left, right) => right.deletedAt - left.deletedAt);
  }
}
