import {BLOCK_SEPARATOR} from '../../../src/editor/display_text';

function getSize(element) {
  return element.textContent.length + BLOCK_SEPARATOR.length;
}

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

function toDomPoint(root, offset) {
  let element = root.firstElementChild;
  let remaining = offset;
  while (element.nextElementSibling && remaining >= getSize(element)) {
    remaining -= getSize(element);
    element = element.nextElementSibling;
  }
  remaining = Math.min(remaining, element.textContent.length);
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (remaining <= walker.currentNode.length) {
      return [walker.currentNode, remaining];
    }
    remaining -= walker.currentNode.length;
  }
  return [element, 0];
}

/** Converts `{start, end}` text offsets to a DOM range inside `root`. */
export function toDomRange(root, {start, end}) {
  const range = new Range();
  range.setStart(...toDomPoint(root, start));
  if (end > start) {
    range.setEnd(...toDomPoint(root, end));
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
