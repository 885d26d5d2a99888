// Pure edits of a book's stored tree: book → acts → chapters → scenes. Each
// takes a node and its kind, and returns a new node.

const CHILD_KEYS = {book: 'acts', act: 'chapters', chapter: 'scenes'};
const CHILD_KINDS = {book: 'act', act: 'chapter', chapter: 'scene'};

/** Returns the direct children of a stored or live node of `kind`. */
export function getChildren(node, kind) {
  return kind === 'scene' ? [] : node[CHILD_KEYS[kind]];
}

/** Returns `node` and all its descendants. */
export function flattenNode(node, kind) {
  return [
    node,
    ...getChildren(node, kind).flatMap(child =>
      flattenNode(child, CHILD_KINDS[kind]),
    ),
  ];
}

/** Applies `transform(node, kind)` to each node, parents first; null drops a node. */
export function mapNodes(node, kind, transform) {
  const newNode = transform(node, kind);
  if (newNode === null || kind === 'scene') {
    return newNode;
  }
  const children = getChildren(newNode, kind)
    .map(child => mapNodes(child, CHILD_KINDS[kind], transform))
    .filter(child => child !== null);
  return {...newNode, [CHILD_KEYS[kind]]: children};
}

export function patchNode(book, id, patch) {
  return mapNodes(book, 'book', node =>
    node.id === id ? {...node, ...patch} : node,
  );
}

export function removeNodes(book, ids) {
  const idSet = new Set(ids);
  return mapNodes(book, 'book', node => (idSet.has(node.id) ? null : node));
}

/** Returns `items` with `newItems` inserted at `index`, by default at the end. */
export function insertItems(items, newItems, index = items.length) {
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}

export function insertNodes(book, parentId, children, index) {
  return mapNodes(book, 'book', (node, kind) =>
    node.id === parentId
      ? {
          ...node,
          [CHILD_KEYS[kind]]: insertItems(
            getChildren(node, kind),
            children,
            index,
          ),
        }
      : node,
  );
}

/** Returns the index after the nearest of `precedingIds` that is still a sibling. */
export function findRestoreIndex(siblingIds, precedingIds) {
  const presentIds = new Set(siblingIds);
  const nearestId = precedingIds.filter(id => presentIds.has(id)).pop();
  return siblingIds.indexOf(nearestId) + 1;
}

/**
 * Returns `book` without the descendants whose ids are in `seenIds`, and adds
 * the others to it. A move that was interrupted leaves a node in two books.
 */
export function removeDuplicateNodes(book, seenIds) {
  let hasDuplicates = false;
  const newBook = mapNodes(book, 'book', (node, kind) => {
    if (kind !== 'book' && seenIds.has(node.id)) {
      hasDuplicates = true;
      return null;
    }
    seenIds.add(node.id);
    return node;
  });
  return hasDuplicates ? newBook : book;
}
