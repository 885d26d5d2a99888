// Every Unicode space separates words except the no-break ones.
const WORD =
  /[^ \t-\r\u1680\u2000-\u2006\u2008-\u200a\u2028\u2029\u205f\u3000]+/g;

/** Returns the whitespace-separated tokens of `text`. No-break spaces join. */
export function splitWords(text) {
  return text.match(WORD) ?? [];
}

/** Returns the number of whitespace-separated tokens in `text`. */
export function countWords(text) {
  return splitWords(text).length;
}
