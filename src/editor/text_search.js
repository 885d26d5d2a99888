const EQUIVALENT_CHARACTERS = ["'‘’‚", '"“”„«»', ' \u00a0\u202f'];

/**
 * Returns `text` in lower case with straight quotes and ordinary spaces. Every
 * character keeps its offset.
 */
export function foldText(text) {
  // "İ" is the only character whose lower case is longer.
  let foldedText = text.split('İ').join('i').toLowerCase();
  for (const [canonical, ...variants] of EQUIVALENT_CHARACTERS) {
    for (const variant of variants) {
      if (foldedText.includes(variant)) {
        foldedText = foldedText.split(variant).join(canonical);
      }
    }
  }
  return foldedText;
}

/** Returns `[{start, end}]` for `foldedQuery` in `foldedText`, without overlaps. */
export function findMatches(foldedText, foldedQuery) {
  const matches = [];
  let start = foldedQuery === '' ? -1 : foldedText.indexOf(foldedQuery);
  while (start !== -1) {
    const end = start + foldedQuery.length;
    matches.push({start, end});
    start = foldedText.indexOf(foldedQuery, end);
  }
  return matches;
}
