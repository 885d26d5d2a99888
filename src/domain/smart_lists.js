import {parseInteger} from './integers';
import {getTagKey} from './tags';

/** The filters of a smart list that matches every scene. */
export const EMPTY_FILTERS = {
  status: [],
  plotlineIds: [],
  povIds: [],
  tags: [],
  minWords: null,
  maxWords: null,
  actIds: [],
  hasComments: null,
};

const WORD_COUNT_RANGE = {min: 0, max: Number.MAX_SAFE_INTEGER};

/**
 * Parses `{minWords, maxWords}` as typed, where blank text means no limit.
 * Returns `{range, errorCodes}`; `range` is null if a field has an error code.
 */
export function parseWordRange(texts) {
  const range = {};
  const errorCodes = {};
  for (const [key, text] of Object.entries(texts)) {
    range[key] = parseInteger(text, WORD_COUNT_RANGE);
    if (range[key] === null && text.trim() !== '') {
      errorCodes[key] = 'wordCount';
    }
  }
  if (range.maxWords !== null && range.maxWords < (range.minWords ?? 0)) {
    errorCodes.maxWords = 'wordCountOrder';
  }
  const hasError = Object.keys(errorCodes).length > 0;
  return {range: hasError ? null : range, errorCodes};
}

/** Returns whether two sets of filters hold the same values, in any order. */
export function areFiltersEqual(first, second) {
  return Object.keys(EMPTY_FILTERS).every(key =>
    Array.isArray(first[key])
      ? first[key].length === second[key].length &&
        first[key].every(value => second[key].includes(value))
      : first[key] === second[key],
  );
}

/**
 * Returns the `scenes` that pass every filter that is set. The values within a
 * filter are alternatives, and one whose target is gone matches no scene.
 *
 * `getPlotlineBookId(id)` returns the id of the book that has a plotline, and
 * `hasEntity(id)` whether an entity exists.
 */
export function filterScenes(scenes, filters, {getPlotlineBookId, hasEntity}) {
  const {status, minWords, maxWords, hasComments} = filters;
  const actIds = new Set(filters.actIds);
  const povIds = new Set(filters.povIds.filter(hasEntity));
  const tagKeys = new Set(filters.tags.map(getTagKey));
  const bookIdsByPlotlineId = new Map(
    filters.plotlineIds.map(id => [id, getPlotlineBookId(id)]),
  );
  const predicates = [
    status.length > 0 && (scene => status.includes(scene.chapter.status)),
    actIds.size > 0 && (scene => actIds.has(scene.act.id)),
    filters.povIds.length > 0 && (scene => povIds.has(scene.povEntityId)),
    (minWords !== null || maxWords !== null) &&
      (({wordCount}) =>
        wordCount >= (minWords ?? 0) && wordCount <= (maxWords ?? Infinity)),
    bookIdsByPlotlineId.size > 0 &&
      (({plotlineIds, book}) =>
        plotlineIds.some(id => bookIdsByPlotlineId.get(id) === book.id)),
    tagKeys.size > 0 &&
      (scene => scene.tags.some(tag => tagKeys.has(getTagKey(tag)))),
    hasComments !== null &&
      (scene => (scene.openCommentCount > 0 ? hasComments : !hasComments)),
  ].filter(Boolean);
  return predicates.reduce(
    (matches, predicate) => matches.filter(predicate),
    scenes,
  );
}
