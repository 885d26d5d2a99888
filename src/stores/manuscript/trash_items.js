import {getIds} from '../../domain/ids';
import {
  findRestoreIndex,
  getChildren,
  insertItems,
  mapNodes,
} from '../../domain/manuscript_edits';
import {getSceneFields} from '../../storage/scene_entry';
import {
  ensureBook,
  ensureUnsortedChapter,
  insertBook,
  insertChildren,
} from './stored_nodes';

const PARENT_KINDS = {act: 'book', chapter: 'act', scene: 'chapter'};

function getAncestors(node) {
  return node.parent ? [node.parent, ...getAncestors(node.parent)] : [];
}

function summarizeScene(id, entry) {
  const {filePath, wordCount, hash, headerId} = entry;
  return {id, filePath, wordCount, hash, headerId, ...getSceneFields(entry)};
}

function createItem(kind, title, data, fields) {
  const deletedAt = new Date().toISOString();
  return {id: data.id, kind, title, deletedAt, data, ...fields};
}

/** Includes siblings in the trash, so that nodes can return in any order. */
function getPrecedingIds({manuscript, trash}, node) {
  const {parent} = node;
  let ids = getIds(
    parent ? getChildren(parent, parent.kind) : manuscript.books,
  );
  const trashedSiblings = trash.records.values
    .filter(
      item => item.kind === node.kind && item.ancestorIds[0] === parent?.id,
    )
    .filter(item => !manuscript.getNode(item.id))
    .sort(
      (left, right) => left.precedingIds.length - right.precedingIds.length,
    );
  for (const {id, precedingIds} of trashedSiblings) {
    ids = insertItems(ids, [id], findRestoreIndex(ids, precedingIds));
  }
  return ids.slice(0, ids.indexOf(node.id));
}

/** Returns the trash item for `node` of the live tree. */
export function createNodeItem(project, node) {
  const ancestors = getAncestors(node);
  return createItem(node.kind, node.title, node.data, {
    location: ancestors
      .filter(ancestor => ancestor.kind !== 'act')
      .map(ancestor => ancestor.title)
      .reverse()
      .join(' · '),
    ancestorIds: getIds(ancestors),
    precedingIds: getPrecedingIds(project, node),
    scenes: node.scenes.map(scene => summarizeScene(scene.id, scene.entry)),
  });
}

/** Returns the trash item for a scene whose book is gone as well. */
export function createDetachedSceneItem(id, entry) {
  const reference = {id, filePath: entry.filePath};
  return createItem('scene', entry.title, reference, {
    scenes: [summarizeScene(id, entry)],
  });
}

export function createEntityItem(entity) {
  return createItem('entity', entity.name, entity);
}

/** Returns the former parent of `item`, or the nearest parent that can hold it. */
export function findRestoreParent(project, item) {
  const {kind, ancestorIds} = item;
  const parent = project.manuscript.getNode(ancestorIds[0], PARENT_KINDS[kind]);
  if (parent) {
    return parent;
  }
  const book = ensureBook(project, ancestorIds[ancestorIds.length - 1]);
  if (kind === 'scene') {
    return ensureUnsortedChapter(project, book.id);
  }
  return kind === 'chapter' ? book.acts[book.acts.length - 1] : book;
}

/** Puts the node of `item` back into the tree, at its former position. */
export function reinsertNode(project, item) {
  const {manuscript} = project;
  const data = mapNodes(item.data, item.kind, node =>
    manuscript.getNode(node.id) ? null : node,
  );
  if (item.kind === 'book') {
    const index = findRestoreIndex(getIds(manuscript.books), item.precedingIds);
    insertBook(project, data, index);
    return;
  }
  const parent = findRestoreParent(project, item);
  const siblingIds = getIds(getChildren(parent, parent.kind));
  const index =
    parent.id === item.ancestorIds[0]
      ? findRestoreIndex(siblingIds, item.precedingIds)
      : undefined;
  insertChildren(project, parent, [data], index);
}
