import {useCallback, useMemo, useState} from 'react';

import {clampDate, isDateInCalendar} from '../../../domain/calendar';
import {groupItemsByDay, isDatable} from '../../../domain/timeline';
import {useTheme} from '../../../theme';
import {useStore} from '../../store_context';
import {getItemColor} from '../item_marker';

/**
 * The state of the calendar view, for an observer: the selected `date`, and the
 * scenes and events that are on it (`dayItems`), on no day of the calendar
 * (`outsideItems`) or without a date (`undatedItems`).
 */
export function useCalendarMonth() {
  const {colors} = useTheme();
  const {plan, currentBook} = useStore().project;
  const {calendar, timeline} = plan;
  const bookId = currentBook.id;
  const [requestedDate, setRequestedDate] = useState(
    () => plan.viewedDates.get(bookId) ?? plan.suggestDate(),
  );
  const date = clampDate(calendar, requestedDate);
  const {year, month} = date;

  const selectDate = useCallback(
    newDate => {
      plan.viewedDates.set(bookId, newDate);
      setRequestedDate(newDate);
    },
    [bookId, plan],
  );
  const selectDay = useCallback(
    day => selectDate({year, month, day}),
    [month, selectDate, year],
  );

  const {itemsByDay, ...content} = useMemo(() => {
    const datedItems = timeline.datedItems.filter(isDatable);
    const groups = groupItemsByDay(datedItems, {year, month});
    return {
      itemsByDay: groups,
      hasDates: datedItems.length > 0,
      dotsByDay: new Map(
        Array.from(groups, ([day, items]) => [
          day,
          items.map(item => getItemColor(item, colors)),
        ]),
      ),
      outsideItems: datedItems.filter(
        item => !isDateInCalendar(calendar, item.date),
      ),
      undatedItems: timeline.undatedItems.filter(isDatable),
    };
  }, [calendar, colors, month, timeline, year]);

  const dayItems = itemsByDay.get(date.day) ?? [];
  return {date, selectDate, selectDay, dayItems, ...content};
}
