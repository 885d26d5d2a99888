import Fuse from 'fuse.js';

import {foldText} from '../../editor/text_search';

// Fuse's cost grows with the number of errors that it allows, and so with length.
const MAX_FUZZY_QUERY_LENGTH = 24;
const MIN_FUZZY_QUERY_LENGTH = 3;
const FUSE_OPTIONS = {
  includeScore: true,
  isCaseSensitive: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  threshold: 0.3,
};

// Lower is better. Fuse adds its own score, from 0 to 1, to `fuzzy`.
const SCORES = {equal: 0, wordStart: 1, inside: 2, fuzzy: 3};

function normalizeText(text) {
  return foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

function scoreTitle(title, query, terms) {
  if (!terms.every(term => title.includes(term))) {
    return null;
  }
  if (title === query) {
    return SCORES.equal;
  }
  const isAtWordStart = term => ` ${title}`.includes(` ${term}`);
  return terms.every(isAtWordStart) ? SCORES.wordStart : SCORES.inside;
}

// Spares Fuse most titles: each error breaks at most two of the query's bigrams.
function findCandidateIndexes(titles, query) {
  const bigrams = Array.from({length: query.length - 1}, (_, index) =>
    query.slice(index, index + 2),
  );
  const maxErrorCount = Math.floor(query.length * FUSE_OPTIONS.threshold);
  const countMissingBigrams = title =>
    bigrams.filter(bigram => !title.includes(bigram)).length;
  return [...titles.keys()].filter(
    index => countMissingBigrams(titles[index]) <= 2 * maxErrorCount,
  );
}

/**
 * Returns `search(query, limit)` over the `title` of `items`, which gives the
 * best `{item, score}` first. It ignores case, accents and the order of words.
 * Only if no title has every word does it allow for typing errors.
 */
export function createTitleSearch(items) {
  const titles = items.map(item => normalizeText(item.title));

  function findExactMatches(query) {
    const terms = query.split(/\s+/);
    return titles
      .map((title, index) => ({
        item: items[index],
        score: scoreTitle(title, query, terms),
      }))
      .filter(match => match.score !== null);
  }

  function findFuzzyMatches(query) {
    const indexes = findCandidateIndexes(titles, query);
    return new Fuse(
      indexes.map(index => titles[index]),
      FUSE_OPTIONS,
    )
      .search(query)
      .map(({refIndex, score}) => ({
        item: items[indexes[refIndex]],
        score: SCORES.fuzzy + score,
      }));
  }

  return function search(rawQuery, limit) {
    const query = normalizeText(rawQuery.trim());
    const exactMatches = findExactMatches(query);
    const isFuzzy =
      exactMatches.length === 0 && query.length >= MIN_FUZZY_QUERY_LENGTH;
    return (
      isFuzzy
        ? findFuzzyMatches(query.slice(0, MAX_FUZZY_QUERY_LENGTH))
        : exactMatches
    )
      .sort((left, right) => left.score - right.score)
      .slice(0, limit);
  };
}
