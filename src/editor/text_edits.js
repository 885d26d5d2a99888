/** An edit is `{start, end, text}`: the range replaced and its replacement. */

/**
 * Returns the largest length up to `limit` for which the texts match.
 * `isEqual(from, to)` compares one part natively, which without a JIT is far
 * faster than a loop over characters.
 */
function findMatchLength(limit, isEqual) {
  let low = 0;
  let high = limit;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isEqual(low, middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function isInsideSurrogatePair(text, offset) {
  const code = text.charCodeAt(offset);
  return code >= 0xdc00 && code <= 0xdfff;
}

/** Moves a pure insertion or deletion, where repeats allow, to end at the caret. */
function alignWithCaret(edit, oldText, newText, caretOffset) {
  const shift = edit.start + edit.text.length - caretOffset;
  const start = edit.start - shift;
  const end = edit.end - shift;
  const isAlignable =
    shift > 0 &&
    start >= 0 &&
    oldText.slice(end, edit.end) ===
      newText.slice(caretOffset, caretOffset + shift);
  return isAlignable
    ? {start, end, text: newText.slice(start, caretOffset)}
    : edit;
}

/**
 * Returns the smallest single edit that turns `oldText` into `newText`.
 * `caretOffset`, in `newText`, picks between equal candidates.
 */
export function findTextEdit(oldText, newText, caretOffset = newText.length) {
  const maxLength = Math.min(oldText.length, newText.length);
  let start = findMatchLength(
    maxLength,
    (from, to) => oldText.slice(from, to) === newText.slice(from, to),
  );
  if (
    start > 0 &&
    (isInsideSurrogatePair(oldText, start) ||
      isInsideSurrogatePair(newText, start))
  ) {
    start--;
  }
  let suffixLength = findMatchLength(
    maxLength - start,
    (from, to) =>
      oldText.slice(oldText.length - to, oldText.length - from) ===
      newText.slice(newText.length - to, newText.length - from),
  );
  if (isInsideSurrogatePair(oldText, oldText.length - suffixLength)) {
    suffixLength--;
  }
  const edit = {
    start,
    end: oldText.length - suffixLength,
    text: newText.slice(start, newText.length - suffixLength),
  };
  const isReplacement = edit.end > edit.start && edit.text !== '';
  return isReplacement
    ? edit
    : alignWithCaret(edit, oldText, newText, caretOffset);
}

/** Returns the number of characters that `edit` removes and inserts. */
export function getEditSize({start, end, text}) {
  return end - start + text.length;
}
