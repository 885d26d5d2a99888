/**
 * Compares two arrays by identity. `items` from `start` up to `end` replace
 * `oldItems` from `start` up to `oldEnd`, and all others are the same.
 */
export function findChangedRange(oldItems, items) {
  let start = 0;
  let oldEnd = oldItems.length;
  let end = items.length;
  while (start < oldEnd && oldItems[start] === items[start]) {
    start++;
  }
  while (
    start < oldEnd &&
    start < end &&
    oldItems[oldEnd - 1] === items[end - 1]
  ) {
    oldEnd--;
    end--;
  }
  return {start, oldEnd, end};
}
