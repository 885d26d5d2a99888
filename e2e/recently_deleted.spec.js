import {expect, test} from './support/base';
import {
  getButton,
  getRow,
  getSheet,
  openTab,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {openSagaManuscript, SAGA_DIRECTORY} from './support/saga';

async function openRecentlyDeleted(page) {
  await openTab(page, 'Projects');
  await page.getByRole('button', {name: 'Recently deleted'}).click();
}

async function deleteDock(page) {
  await runMenuAction(page, 'Dock', 'Delete');
  await pressSheetButton(page, 'Delete');
}

test.beforeEach(({page, app}) => openSagaManuscript({page, app}));

test('a restored scene returns with its words', async ({page}) => {
  await deleteDock(page);
  await openRecentlyDeleted(page);
  await expect(page.getByText('30 days left')).toBeVisible();
  await getButton(page, 'Restore Dock').click();
  await openTab(page, 'Manuscript');
  await expect(getRow(page, 'Dock')).toHaveAccessibleName('Dock, 4 words');
});

test('a double tap on "Delete" does not press the tab beneath', async ({
  page,
}) => {
  await runMenuAction(page, 'Dock', 'Delete');
  await getButton(getSheet(page), 'Delete').dblclick();
  await expect(
    page.getByRole('tab', {name: 'Manuscript', selected: true}),
  ).toBeVisible();
});

test('"Delete forever" asks, then erases', async ({page}) => {
  await deleteDock(page);
  await openRecentlyDeleted(page);
  await runMenuAction(page, 'Dock', 'Delete forever');
  await pressSheetButton(page, 'Delete forever');
  await expect(
    page.getByRole('heading', {name: 'Nothing deleted'}),
  ).toBeVisible();
});

test('a scene whose file is missing opens its history', async ({page, app}) => {
  await app.runInBackground(() =>
    app.removeFile(`${SAGA_DIRECTORY}/books/ebb/harbour/dock.md`),
  );
  await openRecentlyDeleted(page);
  await getButton(page, 'History of Dock').click();
  await expect(
    page.getByRole('heading', {name: 'History', exact: true}),
  ).toBeVisible();
});
