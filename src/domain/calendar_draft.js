import {CALENDAR_RANGES} from './calendar';
import {parseInteger} from './integers';
import {getNameErrorCode, parseName} from './names';

// A draft is a calendar as typed: every number is text. `months` and `weekDays`
// keep their rows beyond `monthCount` and `weekLength`, so that lowering a count
// and raising it again loses nothing.

/** Returns the draft of `calendar`. */
export function createCalendarDraft({months, weekDays, epochYear}) {
  return {
    monthCount: months.length,
    months: months.map(month => ({...month, days: String(month.days)})),
    weekLength: weekDays.length,
    weekDays,
    epochYear: String(epochYear),
  };
}

function extendList(items, length, createItem) {
  return Array.from(
    {length: Math.max(items.length, length)},
    (_, index) => items[index] ?? createItem(index + 1),
  );
}

/** Sets the number of months. A new one is named `createName(number)`. */
export function setMonthCount(draft, monthCount, createName) {
  const {days} = draft.months[draft.monthCount - 1];
  const createMonth = number => ({name: createName(number), days});
  const months = extendList(draft.months, monthCount, createMonth);
  return {...draft, monthCount, months};
}

/** Sets the number of weekdays. A new one is named `createName(number)`. */
export function setWeekLength(draft, weekLength, createName) {
  const weekDays = extendList(draft.weekDays, weekLength, createName);
  return {...draft, weekLength, weekDays};
}

function replaceItem(items, index, newItem) {
  return items.map((item, otherIndex) =>
    otherIndex === index ? newItem : item,
  );
}

/** Merges `patch`, a typed `name` or `days`, into the month at `index`. */
export function patchMonth(draft, index, patch) {
  const month = {...draft.months[index], ...patch};
  return {...draft, months: replaceItem(draft.months, index, month)};
}

/** Sets the name of the weekday at `index`. */
export function renameWeekDay(draft, index, name) {
  return {...draft, weekDays: replaceItem(draft.weekDays, index, name)};
}

/**
 * Returns `{calendar, errorCodes}`. `errorCodes` has the shape of a calendar,
 * with a code or null for each field. `calendar` is null if there is any code.
 */
export function parseCalendarDraft(draft) {
  const epochYear = parseInteger(draft.epochYear, CALENDAR_RANGES.year);
  const weekDays = draft.weekDays.slice(0, draft.weekLength);
  const months = draft.months.slice(0, draft.monthCount).map(month => ({
    ...month,
    days: parseInteger(month.days, CALENDAR_RANGES.monthLength),
  }));
  const errorCodes = {
    months: months.map(({name, days}) => ({
      name: getNameErrorCode(name),
      days: days === null ? 'monthLength' : null,
    })),
    weekDays: weekDays.map(getNameErrorCode),
    epochYear: epochYear === null ? 'year' : null,
  };
  const hasError = [
    ...errorCodes.months.flatMap(Object.values),
    ...errorCodes.weekDays,
    errorCodes.epochYear,
  ].some(Boolean);
  if (hasError) {
    return {calendar: null, errorCodes};
  }
  const calendar = {
    months: months.map(month => ({...month, name: parseName(month.name)})),
    weekDays: weekDays.map(parseName),
    epochYear,
  };
  return {calendar, errorCodes};
}
