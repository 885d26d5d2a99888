import {CALENDAR_RANGES, isSameMonth} from '../../domain/calendar';
import {i18n} from '../../locales';

/** Returns the name of a month, or "Month 14" if `calendar` has none for it. */
export function getMonthName(calendar, month) {
  return (
    calendar.months[month - 1]?.name.trim() ||
    i18n.t('plan.date.monthName', {number: month})
  );
}

/** Formats `date` by a pattern under `plan.date`, such as 'full' or 'dayMonth'. */
export function formatDate(calendar, {year, month, day}, pattern) {
  const monthName = getMonthName(calendar, month);
  // In "January 1" or "Month 2 412", the year would not read as a year.
  const isAmbiguous =
    Math.abs(year) <= CALENDAR_RANGES.monthLength.max || /\d$/.test(monthName);
  return i18n.t(`plan.date.${pattern}`, {
    context: isAmbiguous ? 'labelled' : undefined,
    day,
    month: monthName,
    year: String(year).replace('-', '−'),
  });
}

/** Returns "3 to 5 Thaw" or "3 Thaw to 9 Bloom", with years only if they differ. */
export function formatDateRange(calendar, startDate, endDate) {
  const pattern = startDate.year === endDate.year ? 'dayMonth' : 'full';
  const end = formatDate(calendar, endDate, pattern);
  if (!isSameMonth(startDate, endDate)) {
    const start = formatDate(calendar, startDate, pattern);
    return i18n.t('plan.date.range', {start, end});
  }
  return startDate.day === endDate.day
    ? end
    : i18n.t('plan.date.range', {start: startDate.day, end});
}
