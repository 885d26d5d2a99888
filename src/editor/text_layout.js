import {
  BLOCK_SEPARATOR,
  formatFootnoteMarker,
  SCENE_BREAK_TEXT,
  unwrapText,
} from './display_text';
import {getBlockStyle, schema} from './schema';
import {countWords} from './word_count';

/**
 * A layout is the plain text of a document: `{text, blocks, blockOffsets,
 * wordCount}`. A block is `{key, node, style, text, proseText, segments,
 * footnoteCount, wordCount}`, and a segment is `{node, text, start}` with
 * `start` relative to its block. A block object is reused for as long as its
 * node and footnote numbers stay the same, so it can key a cache.
 */

let nextBlockKey = 0;

function createBlock(node, precedingFootnoteCount, key = nextBlockKey++) {
  const segments = [];
  let text = '';
  let proseText = '';
  let footnoteCount = 0;
  for (const child of node.children) {
    let segmentText;
    if (child.type === schema.nodes.footnote) {
      footnoteCount++;
      segmentText = formatFootnoteMarker(
        precedingFootnoteCount + footnoteCount,
      );
    } else if (child.type === schema.nodes.ornament) {
      segmentText = SCENE_BREAK_TEXT;
    } else {
      segmentText = child.isText ? unwrapText(child.text) : '\n';
      proseText += segmentText;
    }
    segments.push({node: child, text: segmentText, start: text.length});
    text += segmentText;
  }
  return {
    key,
    node,
    style: getBlockStyle(node),
    text,
    proseText,
    segments,
    footnoteCount,
    precedingFootnoteCount,
    wordCount: countWords(proseText),
  };
}

/** Returns the layout of `doc`, reusing the unchanged blocks of `previous`. */
export function createLayout(doc, previous = null) {
  const nodes = doc.children;
  const previousBlocks = previous?.blocks ?? [];
  const indexShift = previousBlocks.length - nodes.length;
  let suffixStart = nodes.length;
  while (
    suffixStart > 0 &&
    previousBlocks[suffixStart - 1 + indexShift]?.node ===
      nodes[suffixStart - 1]
  ) {
    suffixStart--;
  }

  const blocks = [];
  const blockTexts = [];
  const blockOffsets = [];
  let offset = 0;
  let footnoteCount = 0;
  let wordCount = 0;
  for (let index = 0; index < nodes.length; index++) {
    let block;
    if (index >= suffixStart) {
      block = previousBlocks[index + indexShift];
    } else if (index < suffixStart + indexShift) {
      block = previousBlocks[index];
    }
    if (
      block?.node !== nodes[index] ||
      (block.footnoteCount > 0 &&
        block.precedingFootnoteCount !== footnoteCount)
    ) {
      block = createBlock(nodes[index], footnoteCount, block?.key);
    }
    blocks[index] = block;
    blockTexts[index] = block.text;
    blockOffsets[index] = offset;
    offset += block.text.length + BLOCK_SEPARATOR.length;
    footnoteCount += block.footnoteCount;
    wordCount += block.wordCount;
  }
  const text = blockTexts.join(BLOCK_SEPARATOR);
  return {doc, text, blocks, blockOffsets, wordCount};
}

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
export function toPosition(layout, offset, bias = -1) {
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
