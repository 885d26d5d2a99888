/**
 * Returns the list rows of a diff: `{key, paragraph}`, or `{key, hiddenCount}`
 * for adjacent unchanged paragraphs whose key is not in `expandedKeys`. A diff
 * without changes is shown whole.
 */
export function createDiffRows(paragraphs, expandedKeys) {
  const hasChanges = paragraphs.some(paragraph => paragraph.isChanged);
  const rows = [];
  let groupKey = null;
  paragraphs.forEach((paragraph, index) => {
    groupKey = paragraph.isChanged ? null : (groupKey ?? `group:${index}`);
    const lastRow = rows[rows.length - 1];
    if (!hasChanges || groupKey === null || expandedKeys.includes(groupKey)) {
      rows.push({key: `paragraph:${index}`, paragraph});
    } else if (lastRow?.key === groupKey) {
      lastRow.hiddenCount++;
    } else {
      rows.push({key: groupKey, hiddenCount: 1});
    }
  });
  return rows;
}
