import {expect, test} from './support/base';
import {DOCK_PATH} from './support/editor';
import {
  getButton,
  getRow,
  getSheet,
  pressSheetButton,
} from './support/manuscript';
import {openSaga, openSagaManuscript, SAGA_DIRECTORY} from './support/saga';

const BROKEN_HEADER_FILES = {
  [DOCK_PATH]: '---\ntitle: Part 2: Ash\n---\nKeep me.',
};

const getBadge = page => page.getByRole('button', {name: /^Warning for/});

test('unreadable front matter shows a badge that names the file', async ({
  page,
  app,
}) => {
  await openSagaManuscript({page, app}, {files: BROKEN_HEADER_FILES});
  await getBadge(page).click();
  await expect(getSheet(page)).toContainText('books/ebb/harbour/dock.md');
});

test('a rescan from the sheet clears a repaired warning', async ({
  page,
  app,
}) => {
  await openSagaManuscript({page, app}, {files: BROKEN_HEADER_FILES});
  await getBadge(page).click();
  await app.writeFile(DOCK_PATH, '---\nid: dock\ntitle: Ash\n---\nKeep me.');
  await pressSheetButton(page, 'Rescan project files');
  await expect(getRow(page, 'Ash')).toBeVisible();
  await expect(getBadge(page)).toBeHidden();
});

test('a damaged record shows a warning on Project Home', async ({
  page,
  app,
}) => {
  await openSaga(
    {page, app},
    {files: {[`${SAGA_DIRECTORY}/world/entities/ilse.json`]: '{"id":"e'}},
  );
  await getButton(page, 'Review').click();
  await expect(getSheet(page)).toContainText('world/entities/ilse.json');
});

test('a project whose directory has gone is unavailable until it returns', async ({
  page,
  app,
}) => {
  await openSagaManuscript({page, app});
  await app.runInBackground(() => app.renameFile(SAGA_DIRECTORY, 'Elsewhere'));
  await expect(page.getByRole('heading', {name: 'Unavailable'})).toBeVisible();
  await app.renameFile('Elsewhere', SAGA_DIRECTORY);
  await getButton(page, 'Try again').click();
  await expect(getRow(page, 'Dock')).toBeVisible();
});
