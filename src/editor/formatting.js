import {TextSelection} from 'prosemirror-state';
import {normalizeBlocks, replaceWithBlocks} from './replace_content';
import {getBlockStyle, schema} from './schema';

/** Sets the selected blocks to 'body', 'heading' or 'quote'. */
export function applyBlockStyle(transaction, style) {
  const {from, to, empty} = transaction.selection;
  transaction.doc.nodesBetween(from, to, (node, position) => {
    const isOnlyTouched = !empty && position + 1 === to;
    const currentStyle = getBlockStyle(node);
    if (!isOnlyTouched && ![style, 'sceneBreak'].includes(currentStyle)) {
      transaction.setNodeAttribute(position, 'style', style);
    }
    return false;
  });
  normalizeBlocks(transaction, {from, to});
  return transaction;
}

/** Inserts a scene break after the selection, with the caret below it. */
export function insertSceneBreak(transaction) {
  const {to, $to: end} = transaction.selection;
  const {block, ornament} = schema.nodes;
  const hasTextBefore = end.parentOffset > 0;
  const hasNextBlock = end.index(0) < transaction.doc.childCount - 1;
  const isBetweenBlocks = hasTextBefore && to === end.end() && hasNextBlock;
  replaceWithBlocks(transaction, {from: to, to}, [
    ...(hasTextBefore ? [block.create()] : []),
    block.create(null, ornament.create()),
    ...(isBetweenBlocks ? [] : [block.create()]),
  ]);
  if (isBetweenBlocks) {
    const nextBlockStart = transaction.selection.head + 2;
    transaction.setSelection(
      TextSelection.create(transaction.doc, nextBlockStart),
    );
  }
  return transaction;
}
