import {expect, test} from './support/base';
import {
  getButton,
  getSheet,
  openTabRoot,
  pressSheetButton,
  runMenuAction,
  submitPrompt,
  switchBook,
} from './support/manuscript';
import {
  createPlotline,
  expectButtonOrder,
  getCheckbox,
  openPlanView,
  openSagaPlan,
} from './support/plan';

const createNames = (prefix, length) =>
  Array.from({length}, (_, index) => `${prefix} ${index + 1}`);
const expectPlotlines = (page, names) =>
  expectButtonOrder(page, /^More for (.*)/, names);

test.describe('with three plotlines', () => {
  test.beforeEach(({page, app}) =>
    openSagaPlan({page, app}, 'Plot grid', {
      plotlines: ['Heist', 'Tide', 'Romance'],
    }),
  );

  test('a second tap clears a cell', async ({page}) => {
    const cell = getCheckbox(page, 'Bell in Tide');
    await cell.click();
    await expect(cell).toBeChecked();
    await cell.click();
    await expect(cell).not.toBeChecked();
  });

  test('a title opens its scene', async ({page}) => {
    await getButton(page, 'Bell').click();
    await expect(page.getByRole('textbox')).toContainText('The tide went out.');
  });

  test('a plotline is renamed and recoloured', async ({page}) => {
    await runMenuAction(page, 'Heist', 'Rename or recolour');
    await getSheet(page).getByRole('radio', {name: 'Violet'}).click();
    await submitPrompt(page, 'Theft');
    await runMenuAction(page, 'Theft', 'Rename or recolour');
    await expect(
      getSheet(page).getByRole('radio', {name: 'Violet'}),
    ).toBeChecked();
  });

  test('a plotline moves to the end', async ({page}) => {
    await runMenuAction(page, 'Heist', 'Move to the end');
    await expectPlotlines(page, ['Tide', 'Romance', 'Heist']);
  });

  test('deleting a plotline says what happens to its scenes', async ({
    page,
  }) => {
    await getCheckbox(page, 'Bell in Tide').click();
    await runMenuAction(page, 'Tide', 'Delete');
    await expect(getSheet(page)).toContainText('stays in the manuscript');
    await pressSheetButton(page, 'Delete');
    await expectPlotlines(page, ['Heist', 'Romance']);
  });

  test('another book has its own plotlines', async ({page}) => {
    await switchBook(page, 'Flood');
    await expect(
      page.getByRole('heading', {name: 'Add a plotline'}),
    ).toBeVisible();
  });

  test('scene details put a scene on a plotline', async ({page}) => {
    await openTabRoot(page, 'Manuscript');
    await runMenuAction(page, 'Bell', 'Scene details');
    await getCheckbox(getSheet(page), 'Tide').click();
    await pressSheetButton(page, 'Done');
    await openPlanView(page, 'Plot grid');
    await expect(getCheckbox(page, 'Bell in Tide')).toBeChecked();
  });
});

test.describe('with 30 plotlines and 60 scenes', () => {
  test.beforeEach(({page, app}) =>
    openSagaPlan({page, app}, 'Plot grid', {
      books: {Ebb: {Morning: {Harbour: createNames('Scene', 60)}}},
      plotlines: createNames('Plotline', 30),
    }),
  );

  test('the scene column and the header row stay while the rest scrolls', async ({
    page,
  }) => {
    await getCheckbox(page, 'Scene 3 in Plotline 1').hover();
    await page.mouse.wheel(5000, 0);
    await expect(getCheckbox(page, 'Scene 3 in Plotline 30')).toBeInViewport();
    await page.mouse.wheel(0, 5000);
    await expect(getCheckbox(page, 'Scene 60 in Plotline 30')).toBeInViewport();
    await expect(getButton(page, 'Scene 60')).toBeInViewport({ratio: 0.9});
    await expect(getButton(page, 'More for Plotline 30')).toBeInViewport({
      ratio: 0.9,
    });
  });

  test('a new plotline scrolls into view', async ({page}) => {
    await createPlotline(page, 'Heist');
    await expect(getCheckbox(page, 'Scene 1 in Heist')).toBeInViewport();
  });
});
