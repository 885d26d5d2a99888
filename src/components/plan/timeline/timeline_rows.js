import {compareDates, isSameMonth} from '../../../domain/calendar';
import {isDatable} from '../../../domain/timeline';

// A dated chapter is not among the undated items, so its undated scenes would
// appear to belong to the chapter before them.
function insertChapterHeadings(undatedItems) {
  return undatedItems.flatMap((item, index) => {
    const {chapter} = item.source;
    const previousSource = undatedItems[index - 1]?.source;
    const isHeadingMissing =
      item.kind === 'scene' &&
      previousSource !== chapter &&
      previousSource?.chapter !== chapter;
    return isHeadingMissing
      ? [{kind: 'chapter', id: `undated:${chapter.id}`, source: chapter}, item]
      : [item];
  });
}

/**
 * Flattens a timeline into list rows: `{type: 'month', date}`, `{type: 'dated',
 * item, isDayStart}`, `{type: 'undatedHeading', count}` and `{type: 'undated',
 * item, isFirst, isLast}`. Each has a `key`.
 */
export function buildTimelineRows({datedItems, undatedItems}) {
  const rows = [];
  datedItems.forEach((item, index) => {
    const {date} = item;
    const previousDate = datedItems[index - 1]?.date;
    if (!previousDate || !isSameMonth(previousDate, date)) {
      rows.push({type: 'month', key: `month:${date.year}:${date.month}`, date});
    }
    const isDayStart = !previousDate || compareDates(previousDate, date) !== 0;
    rows.push({type: 'dated', key: item.id, item, isDayStart});
  });
  if (undatedItems.length > 0) {
    const count = undatedItems.filter(isDatable).length;
    rows.push({type: 'undatedHeading', key: 'undatedHeading', count});
  }
  insertChapterHeadings(undatedItems).forEach((item, index, items) =>
    rows.push({
      type: 'undated',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }),
  );
  return rows;
}
