/** Returns the index of the last block that starts at or before `offset`. */
export function findBlockIndex({blockOffsets}, offset) {
  let low = 0;
  let high = blockOffsets.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (blockOffsets[middle] <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/**
 * Converts a text offset to a document position. An offset inside a block
 * separator, a scene break or a footnote marker moves to its start if `bias` is
 * negative, and to its end otherwise.
 */
function toPosition(layout, offset, bias = -1) {
  const blockIndex = findBlockIndex(layout, offset);
  const {blocks} = layout;
  let position = 1;
  for (let index = 0; index < blockIndex; index++) {
    position += blocks[index].node.content.size + 2;
  }
  const blockOffset = Math.max(0, offset - layout.blockOffsets[blockIndex]);
  for (const {node, text, start} of blocks[blockIndex].segments) {
    if (blockOffset < start + text.length) {
      if (node.isText) {
        return position + blockOffset - start;
      }
      return blockOffset > start && bias > 0 ? position + 1 : position;
    }
    position += node.nodeSize;
  }
  const isInSeparator =
    blockOffset > blocks[blockIndex].text.length &&
    blockIndex < blocks.length - 1;
  return isInSeparator && bias > 0 ? position + 2 : position;
}

/** Converts a text range to `{from, to}`, widened to whole nodes. */
export function toPositionRange(layout, {start, end}) {
  const from = toPosition(layout, start);
  return {from, to: start === end ? from : toPosition(layout, end, 1)};
}

/** Converts a position inside a block of `layout.doc` to a text offset. */
export function toOffset(layout, position) {
  const resolved = layout.doc.resolve(position);
  const blockIndex = resolved.index(0);
  const block = layout.blocks[blockIndex];
  const segment = block.segments[resolved.index()];
  return (
    layout.blockOffsets[blockIndex] +
    (segment ? segment.start + resolved.textOffset : block.text.length)
  );
}
