import {findChangedRange} from './changed_range';
import {
  BLOCK_SEPARATOR,
  formatFootnoteMarker,
  SCENE_BREAK_TEXT,
  unwrapText,
} from './display_text';
import {getBlockStyle, schema} from './schema';
import {countWords} from './word_count';

/**
 * A layout is the plain text of a document: `{doc, text, blocks,
 * blockOffsets, wordCount}`. A block is `{key, node, style, text, proseText,
 * segments, footnoteCount, wordCount}`, and a segment is `{node, text, start}`
 * with `start` relative to its block. A block is immutable and is reused across
 * edits elsewhere, so it can key a cache.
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

const EMPTY_LAYOUT = {
  doc: {children: []},
  text: '',
  blocks: [],
  blockOffsets: [],
  wordCount: 0,
};

function sumField(blocks, field) {
  let total = 0;
  for (let index = 0; index < blocks.length; index++) {
    total += blocks[index][field];
  }
  return total;
}

function countFootnoteNodes(nodes) {
  return nodes
    .flatMap(node => node.children)
    .filter(child => child.type === schema.nodes.footnote).length;
}

/** Returns the index range to lay out again: `blocks` up to `oldEnd`, `nodes` up to `end`. */
function findOutdatedRange({doc, blocks}, nodes) {
  const {start, oldEnd, end} = findChangedRange(doc.children, nodes);
  const isRenumbered =
    end < nodes.length &&
    sumField(blocks.slice(start, oldEnd), 'footnoteCount') !==
      countFootnoteNodes(nodes.slice(start, end));
  return isRenumbered
    ? {start, oldEnd: blocks.length, end: nodes.length}
    : {start, oldEnd, end};
}

/** Lays out `nodes` in place of `oldBlocks`. An edited block keeps its key. */
function createBlocks(nodes, oldBlocks, precedingFootnoteCount) {
  let footnoteCount = precedingFootnoteCount;
  return nodes.map((node, index) => {
    const oldBlock = oldBlocks[index];
    const isReusable =
      oldBlock?.node === node &&
      (oldBlock.footnoteCount === 0 ||
        oldBlock.precedingFootnoteCount === footnoteCount);
    const block = isReusable
      ? oldBlock
      : createBlock(node, footnoteCount, oldBlock?.key);
    footnoteCount += block.footnoteCount;
    return block;
  });
}

/** Returns the text of a layout, in parts, with `newBlocks` in place of `start` up to `end`. */
function getTextParts({text, blocks, blockOffsets}, start, end, newBlocks) {
  const parts = newBlocks.map(block => block.text);
  if (start > 0) {
    parts.unshift(
      text.slice(0, blockOffsets[start - 1] + blocks[start - 1].text.length),
    );
  }
  if (end < blocks.length) {
    parts.push(text.slice(blockOffsets[end]));
  }
  return parts;
}

/** Returns true if `text` equals the joined `parts`, without building that string. */
function isJoinOf(text, parts) {
  let offset = 0;
  const hasAllParts = parts.every((part, index) => {
    const separator = index > 0 ? BLOCK_SEPARATOR : '';
    const hasSeparator = text.startsWith(separator, offset);
    offset += separator.length + part.length;
    return hasSeparator && text.slice(offset - part.length, offset) === part;
  });
  return hasAllParts && offset === text.length;
}

/**
 * Returns the layout of `doc`, reusing the unchanged blocks of `previous`. It
 * also reuses the string `expectedText` if that is its text, which is much
 * cheaper than allocating a long one.
 */
export function createLayout(doc, previous = EMPTY_LAYOUT, expectedText = '') {
  const {start, oldEnd, end} = findOutdatedRange(previous, doc.children);
  const precedingBlocks = previous.blocks.slice(0, start);
  const oldBlocks = previous.blocks.slice(start, oldEnd);
  const newBlocks = createBlocks(
    doc.children.slice(start, end),
    oldBlocks,
    sumField(precedingBlocks, 'footnoteCount'),
  );
  const blocks = precedingBlocks.concat(
    newBlocks,
    previous.blocks.slice(oldEnd),
  );

  const blockOffsets = start > 0 ? previous.blockOffsets.slice(0, start) : [0];
  const separatorLength = BLOCK_SEPARATOR.length;
  for (let index = blockOffsets.length; index < blocks.length; index++) {
    blockOffsets[index] =
      blockOffsets[index - 1] + blocks[index - 1].text.length + separatorLength;
  }
  const parts = getTextParts(previous, start, oldEnd, newBlocks);
  return {
    doc,
    text: isJoinOf(expectedText, parts)
      ? expectedText
      : parts.join(BLOCK_SEPARATOR),
    blocks,
    blockOffsets,
    wordCount:
      previous.wordCount -
      sumField(oldBlocks, 'wordCount') +
      sumField(newBlocks, 'wordCount'),
  };
}
