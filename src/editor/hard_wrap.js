const MIN_WRAP_COLUMN = 55;
const MAX_WRAP_COLUMN = 120;
const STRUCTURED_LINE_START = /^(?:[\s|<—–]|[-*+] |\d{1,2}[.)] )/;
const SENTENCE_END = /[.!?…:]["'”’»*_)]*$/;

function isFullLine(line, nextLine) {
  const spaceIndex = nextLine.indexOf(' ');
  const nextWordLength = spaceIndex === -1 ? nextLine.length : spaceIndex;
  return (
    line.length <= MAX_WRAP_COLUMN &&
    line.length + nextWordLength >= MIN_WRAP_COLUMN &&
    !STRUCTURED_LINE_START.test(nextLine)
  );
}

/**
 * Returns true if `lines` is prose wrapped at a fixed column: every line but
 * the last is full, and one ends in mid-sentence. Verse, lists and one
 * paragraph per line return false. A line that ends in a backslash is an
 * explicit break and may have any length.
 */
export function isHardWrapped(lines) {
  let hasMidSentenceBreak = false;
  for (let index = 0; index < lines.length - 1; index++) {
    const line = lines[index];
    if (line.endsWith('\\')) {
      continue;
    }
    if (!isFullLine(line, lines[index + 1])) {
      return false;
    }
    hasMidSentenceBreak ||= !SENTENCE_END.test(line.slice(-4));
  }
  return hasMidSentenceBreak;
}
