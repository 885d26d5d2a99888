// Every Unicode space separates words except the no-break ones.
const RARE_SPACES =
  '\\t\\v-\\r\\u1680\\u2000-\\u2006\\u2008-\\u200a\\u2028\\u2029\\u205f\\u3000';
const RARE_SPACE = new RegExp(`[${RARE_SPACES}]`);
const WORD = new RegExp(`[^ \\n${RARE_SPACES}]+`, 'g');

/** Returns the whitespace-separated tokens of `text`. No-break spaces join. */
export function splitWords(text) {
  return text.match(WORD) ?? [];
}

function countSingleSpacedWords(line) {
  if (line === '') {
    return 0;
  }
  const edgeSpaceCount = line.startsWith(' ') + line.endsWith(' ');
  return (line.match(/ /g)?.length ?? 0) + 1 - edgeSpaceCount;
}

/** Returns the number of tokens that `splitWords` finds in `text`. */
export function countWords(text) {
  if (text.includes('  ') || RARE_SPACE.test(text)) {
    return splitWords(text).length;
  }
  // Without a JIT, counting spaces takes half the time of matching words.
  return text
    .split('\n')
    .reduce((total, line) => total + countSingleSpacedWords(line), 0);
}
