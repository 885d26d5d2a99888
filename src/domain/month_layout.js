import {getWeekDayIndex} from './calendar';

const PREFERRED_COLUMN_COUNT = 7;

/**
 * Lays out the month of `date` in at most `maxColumnCount` columns. Short weeks
 * share a row, and a week that does not fit wraps into rows of equal length.
 *
 * Returns `{columnCount, rowsPerWeek, rows}`. A row is `{isWeekStart, days}`,
 * and `days` has a day number or null for each column.
 */
export function layOutMonth(calendar, date, maxColumnCount) {
  const weekLength = calendar.weekDays.length;
  const dayCount = calendar.months[date.month - 1].days;
  const firstIndex = getWeekDayIndex(calendar, {...date, day: 1});
  const weeksPerRow = Math.floor(
    Math.min(maxColumnCount, PREFERRED_COLUMN_COUNT) / weekLength,
  );
  const periodLength = weekLength * Math.max(weeksPerRow, 1);
  const rowsPerWeek = Math.ceil(periodLength / maxColumnCount);
  const columnCount = Math.ceil(periodLength / rowsPerWeek);

  const rows = [];
  for (let day = 1; day <= dayCount; day++) {
    const indexInPeriod = (firstIndex + day - 1) % periodLength;
    const columnIndex = indexInPeriod % columnCount;
    if (day === 1 || columnIndex === 0) {
      rows.push({
        isWeekStart: indexInPeriod === 0,
        days: Array(columnCount).fill(null),
      });
    }
    rows[rows.length - 1].days[columnIndex] = day;
  }
  return {columnCount, rowsPerWeek, rows};
}

/**
 * Returns the day of `layout` under the point `{x, y}`, or null. The rows fill
 * the rectangle `frame` (`{x, y, width, height}`) in equal heights.
 */
export function findDayAtPoint({rows, columnCount}, frame, point) {
  const rowIndex = ((point.y - frame.y) / frame.height) * rows.length;
  const columnIndex = ((point.x - frame.x) / frame.width) * columnCount;
  return rows[Math.floor(rowIndex)]?.days[Math.floor(columnIndex)] ?? null;
}
