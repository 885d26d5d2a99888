import {getChildren} from './manuscript_edits';

const CHILD_KINDS = {book: 'act', act: 'chapter', chapter: 'scene'};

/**
 * Flattens the tree under `parent` into list rows `{key, type, kind, parent,
 * index, node, isCollapsed}`. Each node has a row of type 'node', and each list
 * of siblings ends in a row of type 'add'. `index` is the position in `parent`.
 */
export function buildOutlineRows(parent, collapsedIds) {
  const kind = CHILD_KINDS[parent.kind];
  const children = getChildren(parent, parent.kind);
  const rows = children.flatMap((node, index) => {
    const isCollapsed = collapsedIds.has(node.id);
    const row = {
      key: node.id,
      type: 'node',
      kind,
      parent,
      index,
      node,
      isCollapsed,
    };
    return isCollapsed || kind === 'scene'
      ? [row]
      : [row, ...buildOutlineRows(node, collapsedIds)];
  });
  return [
    ...rows,
    {
      key: `add/${parent.id}`,
      type: 'add',
      kind,
      parent,
      index: children.length,
    },
  ];
}

function listInsertionPoints(rows, kind) {
  return rows.flatMap((row, rowIndex) => {
    if (row.kind === kind) {
      return [{gapIndex: rowIndex, parent: row.parent, index: row.index}];
    }
    if (row.isCollapsed && CHILD_KINDS[row.kind] === kind) {
      const index = getChildren(row.node, row.kind).length;
      return [{gapIndex: rowIndex + 1, parent: row.node, index}];
    }
    return [];
  });
}

/**
 * Returns each `{gapIndex, parent, index}` to which the node of `draggedRow`
 * can move. `gapIndex` is the row that the gap precedes, and `index` the node's
 * final position in `parent`. A collapsed parent takes the node at its end.
 */
export function listOutlineDropTargets(rows, draggedRow) {
  const isSibling = point => point.parent.id === draggedRow.parent.id;
  return listInsertionPoints(rows, draggedRow.kind)
    .map(point =>
      isSibling(point) && point.index > draggedRow.index
        ? {...point, index: point.index - 1}
        : point,
    )
    .filter(point => !isSibling(point) || point.index !== draggedRow.index);
}
