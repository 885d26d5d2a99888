/** The position before the first act, where only base values apply. */
export const SERIES_START = -1;

/**
 * Returns every act, chapter and scene of `books` in reading order. An act
 * precedes its chapters and a chapter its scenes, so an index into this list
 * orders changes as they apply.
 */
export function listAnchors(books) {
  return books
    .flatMap(book => book.acts)
    .flatMap(act => [
      act,
      ...act.chapters.flatMap(chapter => [chapter, ...chapter.scenes]),
    ]);
}

/**
 * Returns `changes` in series order, each with the `position` of its anchor.
 * A change whose anchor is not in `positionsById` is left out.
 */
export function orderChanges(changes, positionsById) {
  return changes
    .filter(change => positionsById.has(change.anchorId))
    .map(change => ({...change, position: positionsById.get(change.anchorId)}))
    .sort((left, right) => left.position - right.position);
}

/**
 * Returns `{value, previousValue, change}` for the field `key` at `position`.
 * `change` is the one that set `value`, or null for the base value.
 */
export function resolveField(key, baseValues, orderedChanges, position) {
  let state = {
    value: baseValues[key] ?? null,
    previousValue: null,
    change: null,
  };
  for (const change of orderedChanges) {
    if (change.position <= position && key in change.values) {
      state = {value: change.values[key], previousValue: state.value, change};
    }
  }
  return state;
}

/**
 * Returns `changes` with `change` added or replaced. An anchor has one change,
 * so another change at the same anchor is merged into it.
 */
export function upsertChange(changes, change) {
  const otherChanges = changes.filter(({id}) => id !== change.id);
  const sibling = otherChanges.find(
    ({anchorId}) => anchorId === change.anchorId,
  );
  return [
    ...otherChanges.filter(other => other !== sibling),
    {...change, values: {...sibling?.values, ...change.values}},
  ];
}
