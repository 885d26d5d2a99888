import {memoizeByIdentity} from './memoize';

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

/** Returns `text` with each single newline, which may be a hard wrap, as a space. */
export function joinLines(text) {
  return text.replace(/\n+/g, newlines => (newlines === '\n' ? ' ' : newlines));
}

const foldAnnotation = memoizeByIdentity(({text}) => foldText(joinLines(text)));

/** Returns `[{start, end}]` in the `text` of the immutable object `annotation`. */
export function findAnnotationMatches(annotation, foldedQuery) {
  return findMatches(foldAnnotation(annotation), foldedQuery);
}

/**
 * Merges `pageMatches` with the matches in `annotations`; both lists and the
 * result are in reading order. A match in an annotation is `{start, end,
 * annotation}`, with offsets into the annotation's text.
 */
export function addAnnotationMatches(pageMatches, annotations, foldedQuery) {
  const matches = [];
  let pageIndex = 0;
  for (const annotation of annotations) {
    const offset = annotation.anchor?.start ?? Infinity;
    for (const {start, end} of findAnnotationMatches(annotation, foldedQuery)) {
      while (
        pageIndex < pageMatches.length &&
        pageMatches[pageIndex].start <= offset
      ) {
        matches.push(pageMatches[pageIndex++]);
      }
      matches.push({start, end, annotation});
    }
  }
  return matches.length === 0
    ? pageMatches
    : matches.concat(pageMatches.slice(pageIndex));
}

/** Returns the range of the page that stands for `match`, or null if none does. */
export function getPageRange(match) {
  return match.annotation ? match.annotation.anchor : match;
}

/**
 * Returns `searchTexts(texts, query, annotationsById)` for Maps from id to plain
 * text and to its annotations. It returns `[{id, text, matches}]` for the texts
 * that match, and caches their folded form for the next query.
 */
export function createTextSearch() {
  const entryById = new Map();
  return (texts, query, annotationsById) => {
    const foldedQuery = foldText(query);
    const results = [];
    texts.forEach((text, id) => {
      if (entryById.get(id)?.text !== text) {
        entryById.set(id, {text, foldedText: foldText(text)});
      }
      const matches = addAnnotationMatches(
        findMatches(entryById.get(id).foldedText, foldedQuery),
        annotationsById?.get(id) ?? [],
        foldedQuery,
      );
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
