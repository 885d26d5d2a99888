const COLLAPSED_MATCH_COUNT = 3;

/**
 * Returns the list rows of search results: for each scene a 'scene' row, its
 * 'match' rows, and a 'more' row unless its id is in `expandedIds`.
 */
export function createSearchRows(results, expandedIds) {
  return results.flatMap(({id, text, matches}) => {
    const isCollapsed =
      matches.length > COLLAPSED_MATCH_COUNT + 1 && !expandedIds.includes(id);
    const shownMatches = isCollapsed
      ? matches.slice(0, COLLAPSED_MATCH_COUNT)
      : matches;
    const rows = [
      {type: 'scene', key: id, sceneId: id, matches},
      ...shownMatches.map((match, index) => ({
        type: 'match',
        key: `${id}:${index}`,
        sceneId: id,
        text,
        match,
      })),
    ];
    if (isCollapsed) {
      const hiddenCount = matches.length - shownMatches.length;
      rows.push({type: 'more', key: `${id}:more`, sceneId: id, hiddenCount});
    }
    rows[rows.length - 1].isLast = true;
    return rows;
  });
}
