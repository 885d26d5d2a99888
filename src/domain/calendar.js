import {clampInteger, isIntegerInRange} from './integers';

// A calendar is {months: [{name, days}], weekDays, epochYear}. A story date is
// {year, month, day}, where month and day count from 1 and year 0 exists.

/** The inclusive range of each number in a calendar. */
export const CALENDAR_RANGES = {
  monthCount: {min: 1, max: 30},
  monthLength: {min: 1, max: 100},
  weekLength: {min: 1, max: 30},
  year: {min: -9_999_999, max: 9_999_999},
};

const DEFAULT_MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

function getModulo(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Returns the number of days in `months`. */
export function sumDays(months) {
  return months.reduce((total, {days}) => total + days, 0);
}

/** Returns the familiar calendar, without leap years, under the given names. */
export function createDefaultCalendar(monthNames, weekDays) {
  const months = DEFAULT_MONTH_LENGTHS.map((days, index) => ({
    name: monthNames[index],
    days,
  }));
  return {months, weekDays, epochYear: 1};
}

/**
 * Returns `calendar`, which may have been edited outside, within
 * CALENDAR_RANGES. An empty list is taken from `defaultCalendar`. Every other
 * function here expects a normalized calendar.
 */
export function normalizeCalendar(calendar, defaultCalendar) {
  const {monthCount, monthLength, weekLength, year} = CALENDAR_RANGES;
  const getList = key =>
    calendar[key].length > 0 ? calendar[key] : defaultCalendar[key];
  return {
    ...calendar,
    months: getList('months')
      .slice(0, monthCount.max)
      .map(month => ({...month, days: clampInteger(month.days, monthLength)})),
    weekDays: getList('weekDays').slice(0, weekLength.max),
    epochYear: clampInteger(calendar.epochYear, year),
  };
}

/** Orders dates by year, month and day. Dates outside a calendar compare too. */
export function compareDates(first, second) {
  return (
    first.year - second.year ||
    first.month - second.month ||
    first.day - second.day ||
    0
  );
}

/** Returns whether two dates share their year and month. */
export function isSameMonth(first, second) {
  return first.year === second.year && first.month === second.month;
}

/** Returns whether `date` names a day that `calendar` has. */
export function isDateInCalendar({months}, {year, month, day}) {
  return (
    isIntegerInRange(year, CALENDAR_RANGES.year) &&
    isIntegerInRange(month, {min: 1, max: months.length}) &&
    isIntegerInRange(day, {min: 1, max: months[month - 1].days})
  );
}

/** Returns the day of `calendar` that is nearest to `date`. */
export function clampDate({months}, date) {
  const month = clampInteger(date.month, {min: 1, max: months.length});
  return {
    year: clampInteger(date.year, CALENDAR_RANGES.year),
    month,
    day: clampInteger(date.day, {min: 1, max: months[month - 1].days}),
  };
}

/** Returns the first day of the starting year, which is the first weekday. */
export function getEpochDate({epochYear}) {
  return {year: epochYear, month: 1, day: 1};
}

/** Returns the index in `calendar.weekDays` of a date in the calendar. */
export function getWeekDayIndex({months, weekDays, epochYear}, date) {
  const dayOffset =
    (date.year - epochYear) * sumDays(months) +
    sumDays(months.slice(0, date.month - 1)) +
    (date.day - 1);
  return getModulo(dayOffset, weekDays.length);
}

/** Returns `date` moved by `monthCount` months, on the nearest existing day. */
export function addMonths(calendar, date, monthCount) {
  const monthsPerYear = calendar.months.length;
  const monthOffset = date.month - 1 + monthCount;
  return clampDate(calendar, {
    year: date.year + Math.floor(monthOffset / monthsPerYear),
    month: getModulo(monthOffset, monthsPerYear) + 1,
    day: date.day,
  });
}
