import {expect, test} from './support/base';
import {
  getButton,
  getSheet,
  goBack,
  openProject,
  openTab,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {buildProjectFiles, openSagaManuscript} from './support/saga';

const getNotices = page => page.getByRole('status');

async function deleteDock(page) {
  await runMenuAction(page, 'Dock', 'Delete');
  await pressSheetButton(page, 'Delete');
  await expect(getButton(getNotices(page), 'Undo')).toBeVisible();
}

test('a notice does not cover the next sheet', async ({page, app}) => {
  await openSagaManuscript({page, app});
  await deleteDock(page);
  await getButton(page, 'More for Bell').click();
  await getSheet(page).waitFor();
  expect(await getNotices(page).count()).toBe(0);
});

test('a restored scene no longer offers Undo', async ({page, app}) => {
  await openSagaManuscript({page, app});
  await deleteDock(page);
  await openTab(page, 'Projects');
  await page.getByRole('button', {name: /^Recently deleted/}).click();
  await page.getByRole('button', {name: /^Restore/}).click();
  await page.getByText('Restored “Dock”').waitFor();
  expect(await getButton(page, 'Undo').count()).toBe(0);
});

test('Undo does not follow into another project', async ({page, app}) => {
  await app.open({sample: 'series', files: buildProjectFiles()});
  await openProject(page, 'Saga');
  await openTab(page, 'Manuscript');
  await deleteDock(page);
  await openTab(page, 'Projects');
  await goBack(page);
  await openProject(page, 'The Salt Meridian');
  expect(await getButton(page, 'Undo').count()).toBe(0);
});

test('a move to another book names that book', async ({page, app}) => {
  await openSagaManuscript({page, app});
  await runMenuAction(page, 'Dock', 'Move to…');
  await getSheet(page).getByRole('radio', {name: '1. Tower'}).click();
  await expect(getNotices(page)).toHaveText('Moved to Flood · 1. Tower');
});
