import {
  getButton,
  getRow,
  getSheet,
  openProject,
  pressSheetButton,
} from '../../e2e/support/manuscript';
import {
  buildCalendar,
  buildPlanFiles,
  getCheckbox,
  getDay,
  openPlanView,
  openSmartLists,
  startDragOnto,
} from '../../e2e/support/plan';

const LONG_NAME = 'A name '.padEnd(200, 'of great length ').trim();
const SERIES = {sample: 'series', projectName: 'The Salt Meridian'};
const LARGE_SERIES = {sample: 'large', projectName: 'The Long Series'};
const DATES = {Dock: '1-1-1', Bell: '1-1-25', Stall: '1-14-95'};

const buildSaga = options => ({
  files: buildPlanFiles(options),
  projectName: 'Saga',
});

const EMPTY_BOOK = buildSaga({books: {Ebb: {Morning: {}}}});
const LONG_NAMES = buildSaga({
  books: {
    [LONG_NAME]: {
      [`1 ${LONG_NAME}`]: {
        [`2 ${LONG_NAME}`]: [`3 ${LONG_NAME}`, `4 ${LONG_NAME}`, 'Dock'],
      },
    },
  },
  calendar: {
    months: [{name: LONG_NAME, days: 30}],
    weekDays: [LONG_NAME, LONG_NAME, 'Rest', 'Feast', 'Market'],
    epochYear: 1,
  },
  dates: {[`3 ${LONG_NAME}`]: '-1234567-1-5'},
  plotlines: [
    `5 ${LONG_NAME}`,
    ...Array.from({length: 29}, (_, index) => `Plotline ${index + 2}`),
  ],
});
const SHRUNK_CALENDAR = buildSaga({
  calendar: buildCalendar({days: 20}),
  dates: DATES,
});

/** `interact(page)` runs once the view is shown. */
function createState(name, {projectName, ...start}, viewName, interact) {
  return {
    name,
    ...start,
    async reach({page}) {
      await openProject(page, projectName);
      await (viewName ? openPlanView(page, viewName) : openSmartLists(page));
      await interact?.(page);
    },
  };
}

const createCalendarState = (name, calendarOptions) =>
  createState(
    name,
    buildSaga({
      calendar: buildCalendar(calendarOptions),
      dates: {Dock: '1-1-1'},
    }),
    'Calendar',
  );

const createSmartListState = (name, start, interact) =>
  createState(name, start, null, interact);

const openSheetBy = name => async page => {
  await page.getByRole('button', {name}).first().click();
  await getSheet(page).waitFor();
};

const MISSING_PLOTLINE = buildSaga({
  plotlines: ['Romance'],
  smartLists: [
    {id: 'heist', name: 'Heist scenes', filters: {plotlineIds: ['heist']}},
    {id: 'long', name: LONG_NAME, filters: {tags: [LONG_NAME]}},
  ],
});

/** The Plan tab, its sheets and smart lists, with their extremes. */
export const states = [
  createState('grid', SERIES, 'Plot grid'),
  createState('grid_empty', EMPTY_BOOK, 'Plot grid'),
  createState(
    'grid_no_scenes',
    buildSaga({books: {Ebb: {Morning: {}}}, plotlines: ['Heist']}),
    'Plot grid',
  ),
  createState('grid_30_plotlines', LONG_NAMES, 'Plot grid', async page => {
    await getCheckbox(page, 'Dock in Plotline 2').click();
    await page.mouse.wheel(30, 0);
  }),
  createState(
    'plotline_sheet',
    SERIES,
    'Plot grid',
    openSheetBy('Add plotline'),
  ),
  createState(
    'plotline_menu',
    SERIES,
    'Plot grid',
    openSheetBy('More for The tide'),
  ),

  createState('timeline', SERIES, 'Timeline'),
  createState('timeline_empty', EMPTY_BOOK, 'Timeline'),
  createState('timeline_undated', buildSaga(), 'Timeline'),
  createState('timeline_long_names', LONG_NAMES, 'Timeline'),
  createState('timeline_outside_calendar', SHRUNK_CALENDAR, 'Timeline'),
  createState('timeline_1000_scenes', LARGE_SERIES, 'Timeline', page =>
    getCheckbox(page, 'Whole series').click(),
  ),
  createState(
    'event_sheet',
    SERIES,
    'Timeline',
    openSheetBy(/^The last high tide/),
  ),
  createState('date_picker', SERIES, 'Timeline', openSheetBy('Change date of')),

  createState('calendar', SERIES, 'Calendar'),
  createState(
    'calendar_empty',
    buildSaga({books: {Ebb: {Morning: {}}}, calendar: null}),
    'Calendar',
  ),
  createState('calendar_drag', SERIES, 'Calendar', page =>
    startDragOnto(
      page,
      getButton(page, 'Set date for The warden’s ledger'),
      getDay(page, '16 Thaw 412'),
    ),
  ),
  createState('calendar_long_names', LONG_NAMES, 'Calendar'),
  createState('calendar_outside', SHRUNK_CALENDAR, 'Calendar'),
  createCalendarState('calendar_1_day', {monthCount: 1, days: 1}),
  createCalendarState('calendar_100_days', {monthCount: 30, days: 100}),
  createState(
    'calendar_late_day',
    buildSaga({calendar: buildCalendar({days: 100}), dates: {Dock: '1-1-80'}}),
    'Calendar',
  ),
  createCalendarState('calendar_short_week', {weekLength: 2}),
  createCalendarState('calendar_long_week', {weekLength: 13, days: 40}),
  createState('calendar_add_sheet', SERIES, 'Calendar', openSheetBy(/^Add to/)),
  createState(
    'calendar_jump_sheet',
    SERIES,
    'Calendar',
    openSheetBy('Go to a month'),
  ),
  createState('calendar_settings', SERIES, 'Calendar', page =>
    getButton(page, 'Calendar settings').click(),
  ),
  createState(
    'calendar_settings_invalid',
    buildSaga({calendar: buildCalendar({monthCount: 30})}),
    'Calendar',
    async page => {
      await getButton(page, 'Calendar settings').click();
      await page.getByLabel('Days in month 1', {exact: true}).fill('101');
      await getButton(page, 'Save').click();
    },
  ),

  createSmartListState('smart_lists', SERIES),
  createSmartListState('smart_lists_empty', EMPTY_BOOK),
  createSmartListState('smart_lists_missing', MISSING_PLOTLINE),
  createSmartListState('smart_list', SERIES, page =>
    getRow(page, 'Heist scenes to revise').click(),
  ),
  createSmartListState('smart_list_missing', MISSING_PLOTLINE, page =>
    getRow(page, 'Heist scenes').click(),
  ),
  createSmartListState('smart_list_1000_scenes', LARGE_SERIES, page =>
    getButton(page, 'Add smart list').click(),
  ),
  createSmartListState('smart_list_words', SERIES, async page => {
    await getButton(page, 'Add smart list').click();
    await getButton(page, 'Words: Any').click();
    await page.getByLabel('At least').fill('500');
    await page.getByLabel('At most').fill('50');
    await pressSheetButton(page, 'Done');
  }),
];
