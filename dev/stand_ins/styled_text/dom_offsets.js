import {BLOCK_SEPARATOR} from '../../../src/editor/display_text';

/** Returns the plain text that the paragraph elements of `root` show. */
export function readText(root) {
  return [...root.children]
    .map(element => element.textContent)
    .join(BLOCK_SEPARATOR);
}

function toOffset(root, container, containerOffset) {
  const range = new Range();
  range.setStart(root, 0);
  range.setEnd(container, containerOffset);
  return range.toString().length;
}

/** Converts a DOM range inside `root` to `{start, end}` text offsets. */
export function toTextRange(root, range) {
  const start = toOffset(root, range.startContainer, range.startOffset);
  const end = range.collapsed
    ? start
    : toOffset(root, range.endContainer, range.endOffset);
  return {start, end};
}

/** Returns true if the document's selection is exactly `range`. */
export function isRangeSelected(range) {
  const {anchorNode, anchorOffset, focusNode, focusOffset} = getSelection();
  return (
    anchorNode === range.startContainer &&
    anchorOffset === range.startOffset &&
    focusNode === range.endContainer &&
    focusOffset === range.endOffset
  );
}

function toDomPoint(root, paragraphs, offset) {
  let index = 0;
  let remaining = offset;
  while (
    index < paragraphs.length - 1 &&
    remaining >= paragraphs[index].text.length + BLOCK_SEPARATOR.length
  ) {
    remaining -= paragraphs[index].text.length + BLOCK_SEPARATOR.length;
    index++;
  }
  remaining = Math.min(remaining, paragraphs[index].text.length);
  const element = root.children[index];
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (remaining <= walker.currentNode.length) {
      return [walker.currentNode, remaining];
    }
    remaining -= walker.currentNode.length;
  }
  return [element, 0];
}

/** Converts `{start, end}` text offsets to a DOM range in `root`, which shows `paragraphs`. */
export function toDomRange(root, paragraphs, {start, end}) {
  const range = new Range();
  range.setStart(...toDomPoint(root, paragraphs, start));
  if (end > start) {
    range.setEnd(...toDomPoint(root, paragraphs, end));
  }
  return range;
}

/** Scrolls `root` so that the end of `range` shows, with a margin around it. */
export function scrollToRange(root, range) {
  const {endContainer} = range;
  const element = endContainer.closest
    ? endContainer
    : endContainer.parentElement;
  const rect =
    [...range.getClientRects()].pop() ?? element.getBoundingClientRect();
  const bounds = root.getBoundingClientRect();
  const margin = Math.min(rect.height, bounds.height / 8);
  const isFarAway =
    rect.top > bounds.bottom + bounds.height / 2 ||
    rect.bottom < bounds.top - bounds.height / 2;
  if (isFarAway) {
    root.scrollTop += rect.top - bounds.top - bounds.height / 2;
  } else if (rect.bottom > bounds.bottom - margin) {
    root.scrollTop += rect.bottom - bounds.bottom + margin;
  } else if (rect.top < bounds.top + margin) {
    root.scrollTop += rect.top - bounds.top - margin;
  }
}
