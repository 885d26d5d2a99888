import {expect, test} from './support/base';
import {DOCK_PATH} from './support/editor';
import {
  buildDockFiles,
  getChanges,
  getVersionRows,
  openHistory,
  saveVersion,
} from './support/history';
import {
  getButton,
  getSheet,
  goBack,
  openTabRoot,
  pressSheetButton,
  submitPrompt,
} from './support/manuscript';
import {openSaga, openSagaManuscript} from './support/saga';

async function openDockHistory({page, app}, body, versions) {
  await openSaga({page, app}, {files: buildDockFiles(body, versions)});
  await openHistory(page, 'Dock');
}

async function openComparison({page, app}, oldBody, newBody) {
  await openDockHistory({page, app}, newBody, [{body: oldBody}]);
  await getVersionRows(page).click();
}

test('a saved version is listed with its label and word count', async ({
  page,
  app,
}) => {
  await openDockHistory({page, app}, 'The gate fell.');
  await expect(page.getByText('No versions yet')).toBeVisible();
  await saveVersion(page, 'First draft');
  await expect(getVersionRows(page)).toHaveAccessibleName(
    /First draft, 3 words$/,
  );
});

test('a version that cannot be saved keeps its sheet and label', async ({
  page,
  app,
}) => {
  await openDockHistory({page, app}, 'The gate fell.');
  await app.setStorageFull(true);
  await getButton(page, 'Save version').click();
  await getSheet(page).getByRole('textbox').fill('First draft');
  await pressSheetButton(page, 'Save');
  await expect(getSheet(page)).toContainText('storage full');
  await expect(getSheet(page).getByRole('textbox')).toHaveValue('First draft');
});

test('a label added in Compare shows in History', async ({page, app}) => {
  await openComparison({page, app}, 'Old.', 'New.');
  await getButton(page, 'Add label').click();
  await submitPrompt(page, 'Keeper');
  await goBack(page);
  await expect(getVersionRows(page)).toHaveAccessibleName(/Keeper/);
});

test('a change of formatting alone is shown', async ({page, app}) => {
  await openComparison({page, app}, 'It is never late.', 'It is *never* late.');
  await expect(getChanges(page, 'reformatted')).toHaveText('never');
  await expect(page.getByText('Formatting changed')).toBeVisible();
});

test('unchanged paragraphs are folded until they are tapped', async ({
  page,
  app,
}) => {
  await openComparison(
    {page, app},
    'Dusk.\n\nNight.\n\nOld.',
    'Dusk.\n\nNight.\n\nNew.',
  );
  await expect(getChanges(page, 'added')).toBeVisible();
  await expect(page.getByText('Night.')).toBeHidden();
  await getButton(page, '2 unchanged paragraphs').click();
  await expect(page.getByText('Night.')).toBeVisible();
});

test('Previous change scrolls from the top to the last change', async ({
  page,
  app,
}) => {
  const buildBody = word =>
    Array.from(
      {length: 60},
      (item, index) => `Day ${index} was ${word}${index}.`,
    ).join('\n\n');
  await openComparison({page, app}, buildBody('wet'), buildBody('dry'));
  await getButton(page, 'Previous change').click();
  await expect(page.getByText('dry59')).toBeInViewport();
});

test('a restore is refused while the current text cannot be kept', async ({
  page,
  app,
}) => {
  await openComparison({page, app}, 'Old.', 'New.');
  await app.setStorageFull(true);
  await getButton(page, 'Restore this version').click();
  await expect(page.getByText('storage full').first()).toBeVisible();
  expect(await app.readFile(DOCK_PATH)).toContain('New.');
});

test('a version brings back a scene whose file is missing', async ({
  page,
  app,
}) => {
  await openSagaManuscript(
    {page, app},
    {files: buildDockFiles('New.', [{body: 'Old.'}])},
  );
  await app.runInBackground(() => app.removeFile(DOCK_PATH));
  await openTabRoot(page, 'Projects');
  await page.getByRole('button', {name: /^Saga/}).click();
  await page.getByRole('button', {name: /^Recently deleted/}).click();
  await page.getByRole('button', {name: /^History.*Dock/}).click();
  await getVersionRows(page).click();
  await getButton(page, 'Restore this version').click();
  await expect(page.getByRole('textbox')).toHaveText('Old.');
});
