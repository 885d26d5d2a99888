import {getDefaultSwatch} from '../../src/domain/colors';
import {expect} from './base';
import {
  getButton,
  getSheet,
  openProject,
  openTab,
  openTabRoot,
  pressSheetButton,
  submitPrompt,
} from './manuscript';
import {buildProjectFiles, getNodeId, SAGA_DIRECTORY} from './saga';

const DRAG_STEP_COUNT = 10;

/** Returns a calendar of "Month n" and "Day n" that starts in year 1. */
export function buildCalendar({
  monthCount = 3,
  days = 30,
  weekLength = 7,
} = {}) {
  return {
    months: Array.from({length: monthCount}, (_, index) => ({
      name: `Month ${index + 1}`,
      days,
    })),
    weekDays: Array.from(
      {length: weekLength},
      (_, index) => `Day ${index + 1}`,
    ),
    epochYear: 1,
  };
}

/**
 * Returns the files of Saga with a plan. `dates` maps a scene's title to
 * "year-month-day". `plotlines` are names, which the first book gets.
 */
export function buildPlanFiles({
  books,
  calendar = buildCalendar(),
  dates = {},
  plotlines = [],
  smartLists = [],
} = {}) {
  const files = buildProjectFiles(books);
  const findPath = suffix =>
    Object.keys(files).find(path => path.endsWith(suffix));
  const patchRecord = (path, fields) => {
    files[path] = JSON.stringify({...JSON.parse(files[path]), ...fields});
  };
  for (const [title, date] of Object.entries(dates)) {
    const path = findPath(`/${getNodeId(title)}.md`);
    files[path] = files[path].replace('---\n', `---\nstoryDate: ${date}\n`);
  }
  patchRecord(findPath('/book.json'), {
    plotlines: plotlines.map((name, index) => ({
      id: getNodeId(name),
      name,
      color: getDefaultSwatch(index),
    })),
  });
  patchRecord(findPath('/project.json'), {smartLists});
  files[`${SAGA_DIRECTORY}/world/world.json`] = JSON.stringify({calendar});
  return files;
}

/** From any screen with tabs; shows 'Plot grid', 'Timeline' or 'Calendar'. */
export async function openPlanView(page, viewName) {
  await openTabRoot(page, 'Plan');
  await openTab(page, viewName);
}

/** Starts the app with `buildPlanFiles(options)`, and ends on a view of Plan. */
export async function openSagaPlan({page, app}, viewName, options) {
  await app.open({files: buildPlanFiles(options)});
  await openProject(page, 'Saga');
  await openPlanView(page, viewName);
}

/** From any screen with tabs; shows the saved smart lists. */
export async function openSmartLists(page) {
  await openTabRoot(page, 'Manuscript');
  await getButton(page, 'Smart lists').click();
}

/** On the plot grid; adds a plotline to the current book. */
export async function createPlotline(page, name) {
  await getButton(page, 'Add plotline').click();
  await submitPrompt(page, name);
}

/** Locates a checkbox by its exact name, such as a chip or "Dock in Heist". */
export function getCheckbox(scope, name) {
  return scope.getByRole('checkbox', {name, exact: true});
}

/** Locates a day of a month grid by its date, such as "5 Month 2, year 1". */
export function getDay(scope, date) {
  return scope.getByRole('button', {name: new RegExp(`, ${date}(,|$)`)});
}

/** On the calendar; jumps to a month. */
export async function goToMonth(page, monthName, year) {
  await page.getByRole('button', {name: /^Go to a month/}).click();
  await getSheet(page).getByRole('combobox').selectOption({label: monthName});
  await getSheet(page).getByRole('textbox').fill(String(year));
  await pressSheetButton(page, 'Go');
  await expect(getSheet(page)).toBeHidden();
}

/** Presses the locator `source` and moves onto `target`, still pressed. */
export async function startDragOnto(page, source, target) {
  await source.hover();
  await page.mouse.down();
  const {x, y, width, height} = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, {
    steps: DRAG_STEP_COUNT,
  });
}

/** On the calendar; drags the grip or chip named `name` onto a day. */
export async function dragToDay(page, name, date) {
  await startDragOnto(page, getButton(page, name), getDay(page, date));
  await expect(page.getByText(date, {exact: true})).toBeVisible();
  await page.mouse.up();
}

/** Waits until the buttons named by `pattern` have `expectedNames`, top to bottom. */
export async function expectButtonOrder(page, pattern, expectedNames) {
  const listNames = async () => {
    const labels = await page
      .getByRole('button', {name: pattern})
      .evaluateAll(buttons =>
        buttons
          .map(button => [button.getBoundingClientRect(), button.ariaLabel])
          .sort(([first], [second]) => first.y - second.y || first.x - second.x)
          .map(([, label]) => label),
      );
    return labels.map(label => pattern.exec(label)[1]);
  };
  await expect.poll(listNames).toEqual(expectedNames);
}

/** Waits until the timeline's dated rows are `expectedRows`, each "title: date". */
export function expectTimeline(page, expectedRows) {
  return expectButtonOrder(page, /^Change date of (.*)/, expectedRows);
}

/** Waits until a smart list's results are `expectedTitles`. */
export function expectResults(page, expectedTitles) {
  return expectButtonOrder(page, /^(.*), \d+ words?, /, expectedTitles);
}
