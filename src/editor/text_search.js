const EQUIVALENT_CHARACTERS = ["'‘’‚", '"“”„«»', ' \u00a0\u202f'];
const EXCERPT_LENGTH_BEFORE = 36;
const EXCERPT_LENGTH_AFTER = 120;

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

/**
 * Returns `searchTexts(texts, query)` for a Map from id to plain text. It
 * returns `[{id, text, matches}]` for the texts that match, and caches their
 * folded form for the next query.
 */
export function createTextSearch() {
  const entryById = new Map();
  return (texts, query) => {
    const foldedQuery = foldText(query);
    const results = [];
    texts.forEach((text, id) => {
      if (entryById.get(id)?.text !== text) {
        entryById.set(id, {text, foldedText: foldText(text)});
      }
      const matches = findMatches(entryById.get(id).foldedText, foldedQuery);
      if (matches.length > 0) {
        results.push({id, text, matches});
      }
    });
    return results;
  };
}

/** Returns `{before, match, after}`: whole words around a match, within its line. */
export function createExcerpt(text, {start, end}) {
  const linesBefore = text
    .slice(Math.max(0, start - EXCERPT_LENGTH_BEFORE), start)
    .split('\n');
  const before = linesBefore[linesBefore.length - 1];
  const [after] = text.slice(end, end + EXCERPT_LENGTH_AFTER).split('\n');
  return {
    before:
      before.length < EXCERPT_LENGTH_BEFORE
        ? before
        : `…${before.slice(before.indexOf(' ') + 1)}`,
    match: text.slice(start, end),
    after:
      after.length < EXCERPT_LENGTH_AFTER
        ? after
        : `${after.replace(/ \S*$/, '')}…`,
  };
}
