import {expect, test} from './support/base';
import {
  getButton,
  getSheet,
  openTab,
  pressSheetButton,
  runMenuAction,
  switchBook,
} from './support/manuscript';
import {
  createPlotline,
  expectTimeline,
  getCheckbox,
  openPlanView,
  openSagaPlan,
  openSmartLists,
} from './support/plan';

const DOCK_ROW = 'Dock: 9 Month 1, year 1';
const OIL_ROW = 'Oil: 3 Month 2, year 7';

async function moveSceneToFlood(page, title) {
  await openTab(page, 'Manuscript');
  await runMenuAction(page, title, 'Move to…');
  await getSheet(page).getByRole('radio', {name: 'Tower'}).click();
  await openTab(page, 'Plan');
}

async function deleteBook(page, title) {
  await openTab(page, 'Projects');
  await runMenuAction(page, title, 'Delete');
  await pressSheetButton(page, 'Delete');
  await openTab(page, 'Plan');
}

test.beforeEach(({page, app}) =>
  openSagaPlan({page, app}, 'Timeline', {
    books: {
      Ebb: {Morning: {Harbour: ['Dock', 'Bell']}},
      Flood: {Night: {Tower: ['Lamp', 'Oil']}},
    },
    dates: {Dock: '1-1-9', Oil: '7-2-3'},
    plotlines: ['Heist'],
  }),
);

test('the calendar of another book opens at its first date', async ({page}) => {
  await openTab(page, 'Calendar');
  await switchBook(page, 'Flood');
  await expect(getButton(page, 'Oil')).toBeVisible();
});

test('a moved scene keeps its date in its new book', async ({page}) => {
  await moveSceneToFlood(page, 'Dock');
  await switchBook(page, 'Flood');
  await expectTimeline(page, [DOCK_ROW, OIL_ROW]);
});

test('a moved scene leaves the plot grid of its former book', async ({
  page,
}) => {
  await openTab(page, 'Plot grid');
  await moveSceneToFlood(page, 'Dock');
  await switchBook(page, 'Ebb');
  await expect(getCheckbox(page, 'Bell in Heist')).toBeVisible();
  await expect(getCheckbox(page, 'Dock in Heist')).toBeHidden();
});

test('deleting the current book shows the remaining one', async ({page}) => {
  await deleteBook(page, 'Ebb');
  await expectTimeline(page, [OIL_ROW]);
});

test('deleting the last book offers a new one', async ({page}) => {
  await openTab(page, 'Calendar');
  await deleteBook(page, 'Ebb');
  await deleteBook(page, 'Flood');
  await expect(page.getByRole('heading', {name: 'Add a book'})).toBeVisible();
});

test('a filter names the book of a plotline whose name two books use', async ({
  page,
}) => {
  await switchBook(page, 'Flood');
  await openPlanView(page, 'Plot grid');
  await createPlotline(page, 'Heist');
  await openSmartLists(page);
  await getButton(page, 'Add smart list').click();
  await expect(getCheckbox(page, 'Heist (Flood)')).toBeVisible();
});
