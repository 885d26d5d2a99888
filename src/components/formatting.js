import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

import {i18n} from '../locales';

const numberFormat = new Intl.NumberFormat(i18n.language);
// i18next's plural lookup is slow, and long lists repeat the same few counts.
const formattedCounts = new Map();

/** Returns "214,380". */
export function formatNumber(number) {
  return numberFormat.format(number);
}

/** Returns "1,284 words". `unit` is a key under `counts` in the strings. */
export function formatCount(unit, count) {
  const cacheKey = `${count} ${unit}`;
  if (!formattedCounts.has(cacheKey)) {
    formattedCounts.set(cacheKey, i18n.t(`counts.${unit}`, {count}));
  }
  return formattedCounts.get(cacheKey);
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "09:42". */
export function formatTime(timestamp) {
  return format(timestamp, 'HH:mm');
}

function formatDate(timestamp, now) {
  const pattern = isSameYear(timestamp, now) ? 'd MMMM' : 'd MMMM yyyy';
  return format(timestamp, pattern);
}

/** Returns "Today", "Yesterday", "3 January" or "3 January 2024". */
export function formatDay(timestamp, now = Date.now()) {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) {
    return i18n.t('time.today');
  }
  return dayCount === 1 ? i18n.t('time.yesterday') : formatDate(timestamp, now);
}

/** Returns "just now", "4 minutes ago", "yesterday" or "12 December". */
export function formatRelativeTime(timestamp, now = Date.now()) {
  const minuteCount = differenceInMinutes(now, timestamp);
  const hourCount = differenceInHours(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) {
    return i18n.t('time.justNow');
  }
  if (hourCount < 1) {
    return i18n.t('time.minutesAgo', {count: minuteCount});
  }
  if (dayCount === 0) {
    return i18n.t('time.hoursAgo', {count: hourCount});
  }
  return dayCount === 1 ? i18n.t('time.dayAgo') : formatDate(timestamp, now);
}

/** Returns "3 books · 214,380 words". A null `wordCount` is left out. */
export function formatProjectSize({bookCount, wordCount}) {
  return joinDetails(
    formatCount('books', bookCount),
    wordCount !== null && formatCount('words', wordCount),
  );
}
