import {
  findRestoreIndex,
  getChildren,
  mapNodes,
} from '../../domain/manuscript_edits';
import {getSceneFields} from '../../storage/scene_entry';

const PARENT_KINDS = {act: 'book', chapter: 'act', scene: 'chapter'};

const getIds = nodes => nodes.map(node => node.id);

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

/** Returns the trash item for `node` of the live tree. */
export function createNodeItem(manuscript, node) {
  const ancestors = getAncestors(node);
  const siblings = node.parent
    ? getChildren(node.parent, node.parent.kind)
    : manuscript.books;
  return createItem(node.kind, node.title, node.data, {
    location: ancestors
      .filter(ancestor => ancestor.kind !== 'act')
      .map(ancestor => ancestor.title)
      .reverse()
      .join(' · '),
    ancestorIds: getIds(ancestors),
    precedingIds: getIds(siblings.slice(0, node.order)),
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
export function findRestoreParent(manuscript, item) {
  const {kind, ancestorIds} = item;
  const parent = manuscript.getNode(ancestorIds[0], PARENT_KINDS[kind]);
  if (parent) {
    return parent;
  }
  const book = manuscript.ensureBook(ancestorIds[ancestorIds.length - 1]);
  if (kind === 'scene') {
    return manuscript.ensureUnsortedChapter(book.id);
  }
  return kind === 'chapter' ? book.acts[book.acts.length - 1] : book;
}

/** Puts the node of `item` back into the tree, at its former position. */
export function reinsertNode(manuscript, item) {
  const data = mapNodes(item.data, item.kind, node =>
    manuscript.getNode(node.id) ? null : node,
  );
  if (item.kind === 'book') {
    const index = findRestoreIndex(getIds(manuscript.books), item.precedingIds);
    manuscript.insertBook(data, index);
    return;
  }
  const parent = findRestoreParent(manuscript, item);
  const siblingIds = getIds(getChildren(parent, parent.kind));
  const index =
    parent.id === item.ancestorIds[0]
      ? findRestoreIndex(siblingIds, item.precedingIds)
      : undefined;
  manuscript.insertChildren(parent, [data], index);
}
