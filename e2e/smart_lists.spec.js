import {expect, test} from './support/base';
import {
  getButton,
  getRow,
  getSheet,
  goBack,
  openTab,
  pressSheetButton,
  runMenuAction,
  submitPrompt,
} from './support/manuscript';
import {
  expectResults,
  getCheckbox,
  openPlanView,
  openSagaPlan,
  openSmartLists,
} from './support/plan';

const smartLists = [
  {id: 'late', name: 'Late scenes', filters: {actIds: ['evening', 'night']}},
  {id: 'heist', name: 'Heist scenes', filters: {plotlineIds: ['heist']}},
];

test.beforeEach(async ({page, app}) => {
  await openSagaPlan({page, app}, 'Plot grid', {
    plotlines: ['Heist'],
    smartLists,
  });
  await openSmartLists(page);
});

test('a saved list runs across all books', async ({page}) => {
  await getRow(page, 'Late scenes').click();
  await expectResults(page, ['Wreck', 'Lamp']);
});

test('a result opens in the editor', async ({page}) => {
  await getRow(page, 'Late scenes').click();
  await getRow(page, 'Lamp').click();
  await expect(page.getByRole('textbox')).toContainText('The tide went out.');
});

test('results follow a word limit', async ({page}) => {
  await getRow(page, 'Late scenes').click();
  await getButton(page, 'Words: Any').click();
  await page.getByLabel('At least').fill('500');
  await pressSheetButton(page, 'Done');
  await expect(
    page.getByRole('heading', {name: 'No scenes match'}),
  ).toBeVisible();
});

test('results follow the comments filter', async ({page}) => {
  await getRow(page, 'Late scenes').click();
  await getButton(page, 'Comments: With or without').click();
  await getSheet(page).getByRole('radio', {name: 'Has comments'}).click();
  await expect(
    page.getByRole('heading', {name: 'No scenes match'}),
  ).toBeVisible();
});

test('a new list is saved under a name', async ({page}) => {
  await getButton(page, 'Add smart list').click();
  await getButton(page, 'Act: Any').click();
  await getSheet(page).getByRole('checkbox', {name: 'Morning'}).click();
  await pressSheetButton(page, 'Done');
  await getButton(page, 'Save').click();
  await submitPrompt(page, 'Early scenes');
  await goBack(page);
  await expect(
    getButton(page, 'Early scenes, 3 scenes, Morning'),
  ).toBeVisible();
});

test('an edited list is saved', async ({page}) => {
  await getRow(page, 'Late scenes').click();
  await getCheckbox(page, 'Final').click();
  await getButton(page, 'Save').click();
  await goBack(page);
  await expect(
    getButton(page, 'Late scenes, 0 scenes, Final · Evening, Night'),
  ).toBeVisible();
});

test('leaving an edited list asks first', async ({page}) => {
  await getRow(page, 'Late scenes').click();
  await getCheckbox(page, 'Final').click();
  await goBack(page);
  await pressSheetButton(page, 'Discard');
  await expect(
    getButton(page, 'Late scenes, 2 scenes, Evening, Night'),
  ).toBeVisible();
});

test('a list is renamed', async ({page}) => {
  await runMenuAction(page, 'Late scenes', 'Rename');
  await submitPrompt(page, 'Endings');
  await expect(getRow(page, 'Endings')).toBeVisible();
});

test('a list is deleted after a question', async ({page}) => {
  await runMenuAction(page, 'Late scenes', 'Delete');
  await pressSheetButton(page, 'Delete');
  await expect(getRow(page, 'Heist scenes')).toBeVisible();
  await expect(getRow(page, 'Late scenes')).toBeHidden();
});

test('a list whose plotline was deleted says so and matches nothing', async ({
  page,
}) => {
  await getRow(page, 'Heist scenes').click();
  await openPlanView(page, 'Plot grid');
  await getCheckbox(page, 'Dock in Heist').click();
  await runMenuAction(page, 'Heist', 'Delete');
  await pressSheetButton(page, 'Delete');
  await openTab(page, 'Manuscript');
  await expect(
    page
      .getByText('A plotline in this list was deleted')
      .filter({visible: true}),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'No scenes match'}),
  ).toBeVisible();
});

test('in a low window a saved list shows its filters on request', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await getRow(page, 'Late scenes').click();
  await expect(getRow(page, 'Lamp')).toBeInViewport();
  await page.getByRole('button', {name: /^Edit filters/}).click();
  await expect(getButton(page, 'Act: Evening, Night')).toBeVisible();
});
