import {compareDates, isSameMonth} from '../../../domain/calendar';
import {isDatable} from '../../../domain/timeline';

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
  undatedItems.forEach((item, index) =>
    rows.push({
      type: 'undated',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === undatedItems.length - 1,
    }),
  );
  return rows;
}
