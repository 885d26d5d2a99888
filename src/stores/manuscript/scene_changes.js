import {createId} from '../../domain/ids';
import {removeNodes} from '../../domain/manuscript_edits';
import {isInsideDirectory, isSamePath} from '../../storage/paths';
import {createBlankEntry, getSceneFields} from '../../storage/scene_entry';
import {matchSceneFiles} from '../../storage/scene_matching';
import {getBookDirectory} from './BookRecords';
import {
  ensureUnsortedChapter,
  insertChildren,
  updateBookData,
} from './stored_nodes';
import {
  createDetachedSceneItem,
  createNodeItem,
  reinsertNode,
} from './trash_items';

/** Returns id → entry for each scene whose file a scan may find, strongest claim last. */
function getKnownEntries({manuscript, trash, sceneIndex}) {
  const knownEntries = new Map(sceneIndex.detachedEntries);
  for (const {isMissing, scenes} of trash.records.values) {
    for (const {id, ...summary} of scenes) {
      knownEntries.delete(id);
      if (isMissing) {
        knownEntries.set(id, {
          ...createBlankEntry(summary.filePath),
          ...summary,
        });
      }
    }
  }
  for (const scene of manuscript.scenes) {
    knownEntries.delete(scene.id);
    knownEntries.set(scene.id, scene.entry);
  }
  return knownEntries;
}

/** A file that became zero bytes keeps its details, and carries a warning. */
function mergeEntry(knownEntry, file) {
  const hadText =
    knownEntry.wordCount > 0 || knownEntry.warningCode === 'emptied';
  return file.size === 0 && hadText && file !== knownEntry
    ? {...file, ...getSceneFields(knownEntry), warningCode: 'emptied'}
    : file;
}

function removeMissingScenes(project, missingIds, knownEntries) {
  const {manuscript, trash, documents} = project;
  // A scene with unsaved text stays, because its save recreates the file.
  const newIds = missingIds.filter(
    id => !trash.records.get(id) && !documents.hasUnsavedScene(id),
  );
  const books = new Set();
  for (const id of newIds) {
    const scene = manuscript.getScene(id);
    const item = scene
      ? createNodeItem(project, scene)
      : createDetachedSceneItem(id, knownEntries.get(id));
    trash.records.add({...item, isMissing: true});
    documents.keepTextOfMissingScene(id);
    if (scene) {
      books.add(scene.book);
    }
  }
  books.forEach(book =>
    updateBookData(project, book, data => removeNodes(data, newIds)),
  );
  return newIds.length;
}

/** Gives each new file the id in its header, unless that is taken. */
function assignIds(project, addedFiles, knownEntries) {
  const {manuscript, trash, sceneFiles} = project;
  const takenIds = new Set([
    ...knownEntries.keys(),
    ...manuscript.tree.nodesById.keys(),
    ...trash.records.values
      .flatMap(item => [item, ...item.scenes])
      .map(({id}) => id),
  ]);
  return addedFiles.map(file => {
    const isFree = file.headerId && !takenIds.has(file.headerId);
    const id = isFree ? file.headerId : createId();
    takenIds.add(id);
    sceneFiles.setEntry(id, file);
    return id;
  });
}

function addToUnsorted(project, sceneIds) {
  const {manuscript, sceneFiles} = project;
  const referencesByBookId = new Map();
  for (const id of sceneIds) {
    const {filePath} = sceneFiles.entries.get(id);
    const bookId = manuscript.books.find(book =>
      isInsideDirectory(filePath, getBookDirectory(book.record)),
    )?.id;
    if (!referencesByBookId.has(bookId)) {
      referencesByBookId.set(bookId, []);
    }
    referencesByBookId.get(bookId).push({id, filePath});
  }
  referencesByBookId.forEach((references, bookId) =>
    insertChildren(project, ensureUnsortedChapter(project, bookId), references),
  );
}

/**
 * Brings the tree in line with `files`, the entries of all scene files. Call
 * it in an action, inside the write queue, while no ordered job is waiting.
 * Returns the number of scenes added, moved, edited, missing and returned.
 */
export function applySceneChanges(project, files) {
  const {manuscript, trash, sceneFiles, bookRecords} = project;
  const knownEntries = getKnownEntries(project);
  const {filesById, addedFiles, missingIds} = matchSceneFiles(
    knownEntries,
    files,
  );
  const counts = {added: 0, moved: 0, edited: 0, missing: 0, returned: 0};
  const {nodesById} = manuscript.tree;
  const unplacedIds = [];
  for (const [id, file] of filesById) {
    const knownEntry = knownEntries.get(id);
    if (!nodesById.has(id)) {
      sceneFiles.setEntry(id, file);
      unplacedIds.push(id);
    } else if (file !== knownEntry) {
      sceneFiles.setEntry(id, mergeEntry(knownEntry, file));
      counts.moved += Number(!isSamePath(file.filePath, knownEntry.filePath));
      counts.edited += Number(![null, file.hash].includes(knownEntry.hash));
    }
  }
  const returnedItems = unplacedIds
    .map(id => trash.records.get(id))
    .filter(Boolean);
  const addedIds = [
    ...unplacedIds.filter(id => !trash.records.get(id)),
    ...assignIds(project, addedFiles, knownEntries),
  ];
  for (const item of returnedItems) {
    reinsertNode(project, item);
    trash.records.remove(item.id);
  }
  addToUnsorted(project, addedIds);
  counts.missing = removeMissingScenes(project, missingIds, knownEntries);
  bookRecords.saveScenePaths();
  project.sceneIndex.detachedEntries.clear();
  return {...counts, added: addedIds.length, returned: returnedItems.length};
}
