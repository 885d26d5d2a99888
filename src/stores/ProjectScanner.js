import {runInAction} from 'mobx';
import {AppError} from '../domain/app_error';
import {hasNewerFormat} from '../storage/project_library';
import {PROJECT_FILE} from '../storage/project_layout';
import {createBlankEntry} from '../storage/scene_entry';
import {SceneScanner} from '../storage/scene_scanner';
import {processInBatches} from '../utils/batches';
import {applySceneChanges} from './manuscript/scene_changes';
import {createEntityItem} from './manuscript/trash_items';

/** Reads a project's files into its stores, at opening and after outside changes. */
export class ProjectScanner {
  lastScan = Promise.resolve();

  constructor(project) {
    this.project = project;
  }

  /** Builds the tree from the books and the index. Returns whether the index was complete. */
  async loadTree() {
    const {queue, sceneIndex, manuscript} = this.project;
    return queue.run(async () => {
      const indexedEntries = await sceneIndex.load();
      await this.loadStructure(indexedEntries);
      return (
        manuscript.scenes.length > 0 &&
        manuscript.scenes.every(scene => indexedEntries.has(scene.id))
      );
    });
  }

  /**
   * Takes over every outside change, after any scan that is running. Resolves
   * to the counts of applySceneChanges, with `records` for JSON files.
   */
  rescan(onProgress) {
    const result = this.lastScan.then(() => this.scanProject(onProgress));
    this.lastScan = result.catch(() => {});
    return result;
  }

  async scanProject(onProgress) {
    const {queue, documents, trash} = this.project;
    documents.leaveAll();
    await queue.flush();
    const structureChangeCount = await queue.run(() =>
      this.loadStructure(new Map()),
    );
    const recordChangeCount = await this.loadCollections();
    await trash.repairInterruptedItems();
    const counts = await this.scanScenes(onProgress);
    await documents.reloadChangedDocuments();
    await queue.flush();
    await trash.purgeExpiredItems();
    await this.project.sceneIndex.save();
    return {...counts, records: structureChangeCount + recordChangeCount};
  }

  async assertReadable() {
    const {directory} = this.project;
    const isAvailable = await directory.checkAvailable();
    this.project.setAvailable(isAvailable);
    if (!isAvailable) {
      throw new AppError('projectUnavailable');
    }
    if (hasNewerFormat((await directory.readIfPossible(PROJECT_FILE)).text)) {
      throw new AppError('newerFormat');
    }
  }

  /** Loads the project, the world and the books. Returns the change count. */
  async loadStructure(indexedEntries) {
    const {project} = this;
    await this.assertReadable();
    // Recovery can need to write. On a full disk its temp files wait for a later scan.
    await project.recoverWrites().catch(() => {});
    let changeCount = 0;
    for (const record of project.singleRecords) {
      const status = await record.load();
      const mustExist =
        record === project.projectRecord || record.file.knownText !== null;
      if (status === 'missing' && mustExist) {
        record.save();
      }
      changeCount += Number(status === 'changed');
    }
    const earlierEntries = new Map([
      ...indexedEntries,
      ...project.manuscript.scenes.map(scene => [scene.id, scene.entry]),
    ]);
    changeCount += await project.bookRecords.load();
    runInAction(() => this.assignEntries(earlierEntries));
    return changeCount;
  }

  /** Gives each scene of the tree an entry, and sets aside entries that lost their book. */
  assignEntries(earlierEntries) {
    const {manuscript, sceneFiles, sceneIndex} = this.project;
    for (const {id, data} of manuscript.scenes) {
      if (!sceneFiles.entries.has(id)) {
        const entry = earlierEntries.get(id) ?? createBlankEntry(data.filePath);
        const hasMoved = entry.filePath !== data.filePath;
        sceneFiles.entries.set(
          id,
          hasMoved ? {...entry, filePath: data.filePath, size: null} : entry,
        );
      }
      earlierEntries.delete(id);
    }
    earlierEntries.forEach((entry, id) =>
      sceneIndex.detachedEntries.set(id, entry),
    );
  }

  async loadCollections() {
    const {entities, comments, trash} = this.project;
    await trash.records.refresh();
    const entityChanges = await entities.refresh();
    const commentChanges = await comments.refresh();
    entityChanges.removedValues.forEach(entity =>
      trash.records.add(createEntityItem(entity)),
    );
    const isFirstLoad = !this.project.isLoaded;
    this.project.setLoaded();
    return isFirstLoad
      ? 0
      : entityChanges.changedCount + commentChanges.changedCount;
  }

  async scanScenes(onProgress) {
    const {queue, directory, manuscript} = this.project;
    await queue.flush();
    const scanner = new SceneScanner(
      directory,
      manuscript.scenes.map(scene => scene.entry),
    );
    let listedAttemptCount;
    const changedFiles = await queue.run(() => {
      listedAttemptCount = queue.attemptCount;
      return scanner.listChangedFiles();
    });
    await processInBatches(
      changedFiles,
      files => queue.run(() => scanner.readFiles(files)),
      onProgress,
    );
    // The files can be compared with the tree only while every change of the
    // tree is on disk. A change made during the scan is flushed first.
    for (;;) {
      const counts = await queue.run(async () => {
        if (queue.attemptCount !== listedAttemptCount) {
          await scanner.scan();
        }
        await this.assertReadable();
        return queue.hasOrderedJobs
          ? null
          : runInAction(() => applySceneChanges(this.project, scanner.entries));
      });
      if (counts) {
        return counts;
      }
      await queue.flush();
      if (this.project.saveError) {
        throw new AppError('rescanBlocked');
      }
    }
  }
}
