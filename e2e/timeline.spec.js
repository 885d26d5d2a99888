import {expect, test} from './support/base';
import {
  getButton,
  getSheet,
  openTabRoot,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {
  expectTimeline,
  getCheckbox,
  getDay,
  openPlanView,
  openSagaPlan,
} from './support/plan';

const DOCK_ROW = 'Dock: 9 Month 1, year 1';

async function createEvent(page, title, date) {
  await getButton(page, 'Add event').click();
  await getSheet(page).getByLabel('Title').fill(title);
  await pressSheetButton(page, 'Story date: No date yet');
  await getDay(getSheet(page), date).click();
  await pressSheetButton(page, 'Create');
}

test.beforeEach(({page, app}) =>
  openSagaPlan({page, app}, 'Timeline', {
    dates: {Dock: '1-1-9', Lamp: '1-1-2'},
  }),
);

test('a new event takes its position by date', async ({page}) => {
  await createEvent(page, 'Flood', '3 Month 1, year 1');
  await expectTimeline(page, ['Flood: 3 Month 1, year 1', DOCK_ROW]);
});

test('a notice says where a new event went', async ({page}) => {
  await createEvent(page, 'Flood', '3 Month 1, year 1');
  await expect(
    page.getByText('Added “Flood” on 3 Month 1, year 1'),
  ).toBeVisible();
});

test('an undated scene of a dated chapter is listed under that chapter', async ({
  page,
}) => {
  const heading = page.getByText('1. Harbour').filter({visible: true});
  await expect(heading).toHaveCount(2);
});

test('an event is edited', async ({page}) => {
  await createEvent(page, 'Flood', '3 Month 1, year 1');
  await page.getByRole('button', {name: /^Flood/}).click();
  await getSheet(page).getByLabel('Note').fill('At night.');
  await pressSheetButton(page, 'Save');
  await expect(page.getByText('Event · At night.')).toBeVisible();
});

test('an event is deleted after a question', async ({page}) => {
  await createEvent(page, 'Flood', '3 Month 1, year 1');
  await page.getByRole('button', {name: /^Flood/}).click();
  await pressSheetButton(page, 'Delete event');
  await pressSheetButton(page, 'Delete');
  await expectTimeline(page, [DOCK_ROW]);
});

test('an event without a title is refused and keeps its note', async ({
  page,
}) => {
  await getButton(page, 'Add event').click();
  await getSheet(page).getByLabel('Note').fill('At night.');
  await pressSheetButton(page, 'Create');
  await expect(getSheet(page).getByRole('alert')).toBeVisible();
  await expect(getSheet(page).getByLabel('Note')).toHaveValue('At night.');
});

test('an undated scene gets a date', async ({page}) => {
  await getButton(page, 'Set date for Bell').click();
  await getDay(getSheet(page), '4 Month 1, year 1').click();
  await expectTimeline(page, ['Bell: 4 Month 1, year 1', DOCK_ROW]);
});

test('clearing a date can be undone', async ({page}) => {
  await getButton(page, `Change date of ${DOCK_ROW}`).click();
  await pressSheetButton(page, 'Clear date');
  await expect(getButton(page, 'Set date for Dock')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expectTimeline(page, [DOCK_ROW]);
});

test('the whole series mixes the books by date', async ({page}) => {
  await getCheckbox(page, 'Whole series').click();
  await expectTimeline(page, ['Lamp: 2 Month 1, year 1', DOCK_ROW]);
});

test('scene details set the story date', async ({page}) => {
  await openTabRoot(page, 'Manuscript');
  await runMenuAction(page, 'Bell', 'Scene details');
  await pressSheetButton(page, 'Story date: No date yet');
  await pressSheetButton(page, 'Next month');
  await getDay(getSheet(page), '5 Month 2, year 1').click();
  await pressSheetButton(page, 'Done');
  await openPlanView(page, 'Timeline');
  await expectTimeline(page, [DOCK_ROW, 'Bell: 5 Month 2, year 1']);
});
