import {BLOCK_SEPARATOR} from '../../editor/display_text';
import {parseBody, parseSource} from '../../editor/markdown/parse_body';
import {extractPlainText, joinRuns} from '../../editor/plain_text';

function listFootnoteLabels(blocks) {
  return new Set(
    blocks
      .flatMap(block => block.runs)
      .filter(run => run.kind === 'footnote')
      .map(run => run.text),
  );
}

/** Returns the source of `blocks`. The text between two neighbours is kept too. */
function joinSourceBlocks(markdown, blocks) {
  const lineEnding = /\r\n|\n|\r/.exec(markdown)[0];
  const chunks = blocks.map((block, index) => {
    const previousBlock = blocks[index - 1];
    const source = markdown.slice(block.start, block.end);
    if (!previousBlock) {
      return source;
    }
    return previousBlock.index === block.index - 1
      ? markdown.slice(previousBlock.end, block.end)
      : lineEnding + lineEnding + source;
  });
  return chunks.join('') + lineEnding;
}

/**
 * Returns the Markdown of each part. A footnote definition goes to each part
 * with its marker; one that no marker uses stays in the part that holds it.
 */
function divideMarkdown(markdown, parts) {
  const {blocks, definitions} = parseSource(markdown);
  blocks.forEach((block, index) => Object.assign(block, {index}));
  const textBlocks = blocks.filter(block => block.style !== 'definition');
  const definitionBlocks = blocks.filter(block => block.style === 'definition');
  const usedLabels = listFootnoteLabels(textBlocks);
  const getStartOffset = partIndex =>
    partIndex === 0
      ? 0
      : (textBlocks[parts[partIndex]?.startIndex]?.start ?? Infinity);
  return parts.map(({startIndex, endIndex}, partIndex) => {
    const partBlocks = textBlocks.slice(startIndex, endIndex);
    const labels = listFootnoteLabels(partBlocks);
    const isInPart = block =>
      usedLabels.has(block.label) && definitions.get(block.label) === block
        ? labels.has(block.label)
        : block.start >= getStartOffset(partIndex) &&
          block.start < getStartOffset(partIndex + 1);
    return joinSourceBlocks(markdown, [
      ...partBlocks,
      ...definitionBlocks.filter(isInPart),
    ]);
  });
}

function listRunLengths(blocks) {
  return blocks.flatMap(block => [
    ...block.runs.map(run => run.text.length),
    BLOCK_SEPARATOR.length,
  ]);
}

/**
 * Maps a plain text `offset` in `oldBlocks` to `newBlocks`. They have the same
 * runs, but footnote 12 may have become footnote 1, with a shorter marker.
 */
function mapOffset(offset, oldBlocks, newBlocks) {
  const newLengths = listRunLengths(newBlocks);
  let remainder = Math.max(offset, 0);
  let newOffset = 0;
  listRunLengths(oldBlocks).forEach((oldLength, index) => {
    newOffset +=
      remainder >= oldLength
        ? newLengths[index]
        : Math.min(remainder, newLengths[index]);
    remainder = Math.max(remainder - oldLength, 0);
  });
  return newOffset;
}

/**
 * Returns the comments of each part. One that spans a division point is cut
 * at the end of the part where it starts. A detached one stays in the first.
 */
function divideComments({markdown, comments}, parts, partMarkdowns) {
  const blocks = parseBody(markdown);
  const text = extractPlainText(markdown);
  const blockOffsets = [0];
  blocks.forEach((block, index) => {
    const length = joinRuns(block.runs).length + BLOCK_SEPARATOR.length;
    blockOffsets.push(blockOffsets[index] + length);
  });
  const commentsByPart = parts.map(() => []);
  for (const comment of comments) {
    const {anchorStart, anchorEnd, quote} = comment;
    if (!quote || text.slice(anchorStart, anchorEnd) !== quote) {
      commentsByPart[0].push(comment);
      continue;
    }
    const partIndex = parts.findIndex(
      ({endIndex}) =>
        anchorStart < blockOffsets[endIndex] - BLOCK_SEPARATOR.length,
    );
    const {startIndex, endIndex} = parts[partIndex];
    const oldBlocks = blocks.slice(startIndex, endIndex);
    const newBlocks = parseBody(partMarkdowns[partIndex]);
    const newText = extractPlainText(partMarkdowns[partIndex]);
    const [start, end] = [anchorStart, anchorEnd]
      .map(offset => offset - blockOffsets[startIndex])
      .map(offset => mapOffset(offset, oldBlocks, newBlocks))
      .map(offset => Math.min(offset, newText.length));
    commentsByPart[partIndex].push({
      ...comment,
      anchorStart: start,
      anchorEnd: end,
      quote: newText.slice(start, end) || quote,
    });
  }
  return commentsByPart;
}

/** Divides `{markdown, comments}` into one such value for each of `parts` (from findDivisions). */
export function divideContent(content, parts) {
  const partMarkdowns = divideMarkdown(content.markdown, parts);
  const commentsByPart = divideComments(content, parts, partMarkdowns);
  return partMarkdowns.map((markdown, index) => ({
    markdown,
    comments: commentsByPart[index],
  }));
}
