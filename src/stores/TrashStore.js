import {action, computed, makeObservable} from 'mobx';
import {AppError} from '../domain/app_error';
import {getIds} from '../domain/ids';
import {flattenNode} from '../domain/manuscript_edits';
import {getExpiryTime} from '../domain/retention';
import {ignoreFileError} from '../storage/file_error';
import {encodeId} from '../storage/file_names';
import {getFileStem} from '../storage/paths';
import {TRASH_DIRECTORY} from '../storage/project_layout';
import {createBlankEntry, getSceneFields} from '../storage/scene_entry';
import {trashItemSchema} from '../storage/schemas/trash';
import {getBookDirectory} from './manuscript/BookRecords';
import {
  createScenePath,
  getTrashedScenePath,
  moveScenesToTrash,
  relocateScenes,
} from './manuscript/scene_locations';
import {
  detachNode,
  ensureUnsortedChapter,
  insertChildren,
} from './manuscript/stored_nodes';
import {
  createEntityItem,
  createNodeItem,
  findRestoreParent,
  reinsertNode,
} from './manuscript/trash_items';
import {purgeTrashItem} from './manuscript/trash_purge';
import {RecordCollection} from './records/RecordCollection';

/**
 * Recently deleted. A delete writes the trash item, moves the files, and then
 * writes the book; a restore does the reverse. After a crash in between, the
 * node is in both, and the tree wins.
 */
export class TrashStore {
  constructor(project) {
    this.project = project;
    this.records = new RecordCollection(project, {
      directoryPath: TRASH_DIRECTORY,
      schema: trashItemSchema,
      getFileStem: item => encodeId(item.id),
    });
    makeObservable(this, {
      items: computed,
      deleteNode: action,
      deleteEntity: action,
      reinsertIfMissing: action,
      repairItem: action,
      restoreNode: action,
      restoreMissingScene: action,
    });
  }

  /** The items that have not expired, newest first. */
  get items() {
    const {retentionClock} = this.project.root;
    return this.records.values
      .map(({id, kind, title, location, isMissing, scenes, deletedAt}) => ({
        id,
        kind,
        title,
        location,
        isMissing,
        wordCount: scenes.reduce((total, scene) => total + scene.wordCount, 0),
        deletedAt: Date.parse(deletedAt),
        expiresAt: getExpiryTime(Date.parse(deletedAt)),
      }))
      .filter(({expiresAt}) => !retentionClock.isExpired(expiresAt))
      .sort((left, right) => right.deletedAt - left.deletedAt);
  }

  /** Returns `{entity, change}` for each change over time anchored in the node. */
  getAnchoredChanges(nodeId) {
    const {data, kind} = this.project.manuscript.requireNode(nodeId);
    const nodeIds = new Set(getIds(flattenNode(data, kind)));
    return this.project.entities.values.flatMap(entity =>
      entity.changes
        .filter(change => nodeIds.has(change.anchorId))
        .map(change => ({entity, change})),
    );
  }

  deleteNode(id) {
    const {manuscript, documents, queue, directory} = this.project;
    const node = manuscript.requireNode(id);
    manuscript.assertRemovable(node);
    documents.leaveAll();
    this.records.add(createNodeItem(this.project, node));
    moveScenesToTrash(this.project, getIds(node.scenes));
    if (node.kind !== 'book') {
      detachNode(this.project, node);
      return;
    }
    node.record.remove();
    queue.submitOrdered(() =>
      directory
        .removeIfEmpty(getBookDirectory(node.record))
        .catch(ignoreFileError),
    );
    this.project.projectRecord.update(data => ({
      ...data,
      bookIds: data.bookIds.filter(bookId => bookId !== id),
    }));
  }

  deleteEntity(id) {
    const {entities, documents} = this.project;
    documents.leaveAll();
    this.records.add(createEntityItem(entities.get(id)));
    entities.remove(id);
  }

  async restoreItem(id) {
    const item = this.requireItem(id);
    if (item.kind === 'entity') {
      this.project.entities.add(item.data);
      this.records.remove(id);
    } else if (item.isMissing) {
      await this.project.history.restoreNewestSnapshot(id);
    } else {
      this.restoreNode(item);
    }
    await this.project.queue.flush();
  }

  /** Removes an item for good, with its history and what refers to it. */
  async purgeItem(id) {
    await purgeTrashItem(this.project, this.requireItem(id));
  }

  async purgeExpiredItems() {
    const {retentionClock} = this.project.root;
    for (const {id, deletedAt} of this.records.values) {
      if (retentionClock.canPurge(getExpiryTime(Date.parse(deletedAt)))) {
        await this.purgeItem(id);
      }
    }
  }

  /** Gives the missing scene of `id` a new file that holds `body`. */
  restoreMissingScene(id, body) {
    const item = this.requireItem(id);
    const [summary] = item.scenes;
    const chapter = findRestoreParent(this.project, item);
    const filePath = createScenePath(chapter, summary.title);
    this.project.sceneFiles.create(id, filePath, getSceneFields(summary), body);
    this.reinsertIfMissing(id);
  }

  /** Returns the scene of `id` to the tree if it is listed as missing. It has a file again. */
  reinsertIfMissing(id) {
    const item = this.records.get(id);
    if (item?.isMissing && !this.project.manuscript.getScene(id)) {
      reinsertNode(this.project, item);
      this.records.remove(id);
    }
  }

  /** Undoes each delete, and finishes each restore, that a crash interrupted. */
  async repairInterruptedItems() {
    const {manuscript, entities, directory} = this.project;
    const isInProject = ({id}) => manuscript.getNode(id) || entities.get(id);
    for (const item of this.records.values.filter(isInProject)) {
      const trashedScenes = [];
      for (const scene of item.scenes) {
        if (await directory.exists(getTrashedScenePath(scene.id))) {
          trashedScenes.push(scene);
        }
      }
      if (this.records.get(item.id) === item) {
        this.repairItem(item, trashedScenes);
      }
    }
  }

  repairItem(item, trashedScenes) {
    const {project} = this;
    const {manuscript, sceneFiles} = project;
    for (const scene of trashedScenes) {
      const entry = createTrashedEntry(scene);
      sceneFiles.setEntry(scene.id, entry);
      // An older book.json can list the node without its newer scenes.
      if (!manuscript.getScene(scene.id)) {
        const bookId = manuscript.getNode(item.id)?.book.id;
        insertChildren(project, ensureUnsortedChapter(project, bookId), [
          {id: scene.id, filePath: entry.filePath},
        ]);
      }
    }
    this.finishRestore(item, trashedScenes);
  }

  restoreNode(item) {
    const {manuscript, sceneFiles} = this.project;
    const scenes = item.scenes.filter(scene => !manuscript.getScene(scene.id));
    scenes
      .filter(scene => !sceneFiles.entries.has(scene.id))
      .forEach(scene =>
        sceneFiles.setEntry(scene.id, createTrashedEntry(scene)),
      );
    reinsertNode(this.project, item);
    this.finishRestore(item, scenes);
  }

  finishRestore(item, scenes) {
    const pathsById = new Map(scenes.map(scene => [scene.id, scene.filePath]));
    relocateScenes(this.project, getIds(scenes), scene =>
      getFileStem(pathsById.get(scene.id)),
    );
    this.records.remove(item.id);
  }

  requireItem(id) {
    const item = this.records.get(id);
    if (!item) {
      throw new AppError('itemGone');
    }
    return item;
  }
}

function createTrashedEntry({id, ...summary}) {
  const filePath = getTrashedScenePath(id);
  return {...createBlankEntry(filePath), ...summary, filePath};
}
