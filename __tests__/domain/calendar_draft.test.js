import {
  createCalendarDraft,
  parseCalendarDraft,
  setMonthCount,
  setWeekLength,
} from '../../src/domain/calendar_draft';
import {createCalendar} from '../support/plan';

const CALENDAR = createCalendar([30, 28], 2, 412);
const DRAFT = createCalendarDraft(CALENDAR);

const createName = number => `New ${number}`;
const parseWithMonth = month =>
  parseCalendarDraft({
    ...DRAFT,
    months: [{...DRAFT.months[0], ...month}, DRAFT.months[1]],
  });

test('an untouched draft gives the same calendar', () => {
  expect(parseCalendarDraft(DRAFT).calendar).toEqual(CALENDAR);
});

test.each(['0', '101', '', '3.5', '-1', 'ten', '1e1'])(
  'a month of "%s" days is refused',
  days => {
    const {calendar, errorCodes} = parseWithMonth({days});
    expect([calendar, errorCodes.months[0].days]).toEqual([
      null,
      'monthLength',
    ]);
  },
);

test.each([
  ['1', 1],
  [' 100 ', 100],
])('a month of "%s" days is accepted', (days, expected) => {
  expect(parseWithMonth({days}).calendar.months[0].days).toBe(expected);
});

test('a month needs a name', () => {
  expect(parseWithMonth({name: ' '}).errorCodes.months[0].name).toBe(
    'nameEmpty',
  );
});

test('a weekday needs a name', () => {
  const {errorCodes} = parseCalendarDraft({...DRAFT, weekDays: ['Ebb', '']});
  expect(errorCodes.weekDays).toEqual([null, 'nameEmpty']);
});

test.each([
  ['-30', -30],
  ['−30', -30],
  ['-0', 0],
])('the starting year "%s" is %d', (epochYear, expected) => {
  expect(parseCalendarDraft({...DRAFT, epochYear}).calendar.epochYear).toBe(
    expected,
  );
});

test('a starting year that is no number is refused', () => {
  const {errorCodes} = parseCalendarDraft({...DRAFT, epochYear: '412 AD'});
  expect(errorCodes.epochYear).toBe('year');
});

test('a new month is as long as the last one', () => {
  const {calendar} = parseCalendarDraft(setMonthCount(DRAFT, 3, createName));
  expect(calendar.months[2]).toEqual({name: 'New 3', days: 28});
});

test('lowering a count and raising it again keeps what was typed', () => {
  const shortDraft = setWeekLength(DRAFT, 1, createName);
  const {calendar} = parseCalendarDraft(
    setWeekLength(shortDraft, 3, createName),
  );
  expect(calendar.weekDays).toEqual(['D1', 'D2', 'New 3']);
});

test('an error in a removed month does not block saving', () => {
  const draft = {...DRAFT, months: [DRAFT.months[0], {name: '', days: '0'}]};
  const {calendar} = parseCalendarDraft(setMonthCount(draft, 1, createName));
  expect(calendar.months).toEqual([CALENDAR.months[0]]);
});
