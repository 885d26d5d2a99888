import fc from 'fast-check';
import {
  addMonths,
  clampDate,
  compareDates,
  getWeekDayIndex,
  isDateInCalendar,
  normalizeCalendar,
} from '../../src/domain/calendar';
import {findDayAtPoint, layOutMonth} from '../../src/domain/month_layout';
import {createCalendar, formatDate, parseDate} from '../support/plan';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 300};

const calendarArbitrary = fc
  .tuple(
    fc.array(fc.integer({min: 1, max: 100}), {minLength: 1, maxLength: 30}),
    fc.integer({min: 1, max: 30}),
    fc.integer({min: -500, max: 500}),
  )
  .map(values => createCalendar(...values));
const dateArbitrary = fc.record({
  year: fc.integer({min: -1000, max: 1000}),
  month: fc.integer({min: 1, max: 30}),
  day: fc.integer({min: 1, max: 100}),
});

describe('dates', () => {
  test('sort by year, month and day as numbers', () => {
    const dates = ['10/1/1', '9/14/95', '-3/2/1', '9/2/40'].map(parseDate);
    expect(dates.sort(compareDates).map(formatDate)).toEqual([
      '-3/2/1',
      '9/2/40',
      '9/14/95',
      '10/1/1',
    ]);
  });

  test.each(['1/3/1', '1/0/1', '1/1/31', '1/1/0', '1/1.5/1', '1e30/1/1'])(
    '%s is outside a calendar of two 30-day months',
    text => {
      expect(isDateInCalendar(createCalendar([30, 30]), parseDate(text))).toBe(
        false,
      );
    },
  );

  test('any numbers clamp to a day of the calendar', () => {
    const number = fc.double({noNaN: true});
    const anyDate = fc.record({year: number, month: number, day: number});
    fc.assert(
      fc.property(calendarArbitrary, anyDate, (calendar, date) => {
        expect(isDateInCalendar(calendar, clampDate(calendar, date))).toBe(
          true,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['1/2/5', 1, '2/1/5'],
    ['0/1/5', -1, '-1/2/5'],
    ['1/1/30', 1, '1/2/10'],
  ])('%s moved by %d months is %s', (text, monthCount, expected) => {
    const date = addMonths(
      createCalendar([30, 10]),
      parseDate(text),
      monthCount,
    );
    expect(formatDate(date)).toBe(expected);
  });
});

describe('weekdays', () => {
  const calendar = createCalendar([30, 31], 7, 412);

  test.each([
    ['the starting year begins on the first', '412/1/1', 0],
    ['a month continues the previous one', '412/2/1', 2],
    ['a year continues the previous one', '413/1/1', 5],
    ['the day before the starting year is the last', '411/2/31', 6],
  ])('%s', (_, text, expectedIndex) => {
    expect(getWeekDayIndex(calendar, parseDate(text))).toBe(expectedIndex);
  });

  test('run on from every month to the next, in any calendar', () => {
    fc.assert(
      fc.property(calendarArbitrary, dateArbitrary, (anyCalendar, date) => {
        const lastDay = clampDate(anyCalendar, {...date, day: Infinity});
        const nextDay = {...addMonths(anyCalendar, lastDay, 1), day: 1};
        expect(getWeekDayIndex(anyCalendar, nextDay)).toBe(
          (getWeekDayIndex(anyCalendar, lastDay) + 1) %
            anyCalendar.weekDays.length,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a calendar that was edited outside', () => {
  const defaultCalendar = createCalendar([30]);

  test('has its month lengths brought into range', () => {
    const {months} = normalizeCalendar(
      createCalendar([0, -4, 7.4, 1e9]),
      defaultCalendar,
    );
    expect(months.map(month => month.days)).toEqual([1, 1, 7, 100]);
  });

  test('is cut to 30 months', () => {
    const calendar = createCalendar(Array(500).fill(30));
    expect(normalizeCalendar(calendar, defaultCalendar).months).toHaveLength(
      30,
    );
  });

  test('takes the default for an empty list', () => {
    expect(normalizeCalendar(createCalendar([], 0), defaultCalendar)).toEqual(
      defaultCalendar,
    );
  });
});

describe('the layout of a month', () => {
  const listRows = (calendar, text, maxColumnCount) =>
    layOutMonth(calendar, parseDate(text), maxColumnCount).rows.map(({days}) =>
      days.map(day => day ?? '.').join(' '),
    );

  test('starts under the weekday of its first day', () => {
    expect(listRows(createCalendar([7, 6], 5), '1/2/1', 7)).toEqual([
      '. . 1 2 3',
      '4 5 6 . .',
    ]);
  });

  test('puts several short weeks in a row', () => {
    expect(listRows(createCalendar([8], 2), '1/1/1', 7)).toEqual([
      '1 2 3 4 5 6',
      '7 8 . . . .',
    ]);
  });

  test('wraps a week that is wider than the screen', () => {
    expect(listRows(createCalendar([11], 9), '1/1/1', 7)).toEqual([
      '1 2 3 4 5',
      '6 7 8 9 .',
      '10 11 . . .',
    ]);
  });

  test('holds every day once, in order, within the column limit', () => {
    const columnCounts = fc.integer({min: 1, max: 16});
    fc.assert(
      fc.property(
        calendarArbitrary,
        dateArbitrary,
        columnCounts,
        (calendar, anyDate, maxColumnCount) => {
          const date = clampDate(calendar, anyDate);
          const {rows, columnCount} = layOutMonth(
            calendar,
            date,
            maxColumnCount,
          );
          const {days} = calendar.months[date.month - 1];
          expect(rows.flatMap(row => row.days).filter(Boolean)).toEqual(
            Array.from({length: days}, (_, index) => index + 1),
          );
          expect(columnCount).toBeLessThanOrEqual(maxColumnCount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['a day', {x: 135, y: 215}, 6],
    ['a blank cell', {x: 105, y: 205}, null],
    ['the margin beside the grid', {x: 95, y: 215}, null],
    ['the margin below the grid', {x: 135, y: 225}, null],
  ])('a drop on %s finds its day or none', (_, point, expectedDay) => {
    const layout = layOutMonth(
      createCalendar([8, 7], 5),
      parseDate('1/2/1'),
      7,
    );
    const frame = {x: 100, y: 200, width: 50, height: 20};
    expect(findDayAtPoint(layout, frame, point)).toBe(expectedDay);
  });
});
