import {expect, test} from './support/base';
import {
  createBook,
  createProject,
  getButton,
  getRow,
  getSheet,
  goBack,
  openProject,
  openTab,
  pressSheetButton,
  runMenuAction,
  submitPrompt,
} from './support/manuscript';
import {dragAbove, expectRowOrder} from './support/reorder';
import {
  buildCharacterFile,
  buildProjectFiles,
  openSaga,
  SAGA_DIRECTORY,
} from './support/saga';

test.describe('Projects', () => {
  test('a fresh install invites the first project', async ({page, app}) => {
    await app.open();
    await expect(
      page.getByRole('heading', {name: 'Create your first project'}),
    ).toBeVisible();
  });

  test('a new project is listed after a restart', async ({page, app}) => {
    await app.open();
    await createProject(page, 'Saga');
    await app.restart();
    await expect(getRow(page, 'Saga')).toContainText('0 books');
  });

  test('a project can be renamed', async ({page, app}) => {
    await app.open({files: buildProjectFiles()});
    await runMenuAction(page, 'Saga', 'Rename');
    await submitPrompt(page, 'Tides');
    await expect(getRow(page, 'Tides')).toContainText('2 books');
  });

  test('cancelling a deletion keeps the project', async ({page, app}) => {
    await app.open({files: buildProjectFiles()});
    await runMenuAction(page, 'Saga', 'Delete');
    await expect(getSheet(page)).toContainText('Its 2 books');
    await pressSheetButton(page, 'Cancel');
    await expect(getRow(page, 'Saga')).toBeVisible();
  });

  test('a deleted project can be restored whole', async ({page, app}) => {
    await openSaga({page, app});
    await runMenuAction(page, 'Saga', 'Delete');
    await pressSheetButton(page, 'Delete');
    await getButton(page, 'Recently deleted').click();
    await getButton(page, 'Restore Saga').click();
    await goBack(page);
    await openProject(page, 'Saga');
    await expectRowOrder(page, 'Saga Ebb Flood');
  });

  test('a full disk keeps the typed name and says why', async ({page, app}) => {
    await app.open();
    await getButton(page, 'New project').click();
    await app.setStorageFull(true);
    await getSheet(page).getByRole('textbox').fill('Saga');
    await pressSheetButton(page, 'Create');
    await expect(getSheet(page).getByRole('alert')).toContainText('storage');
    await expect(getSheet(page).getByRole('textbox')).toHaveValue('Saga');
  });

  test('a project from a newer Deckle is refused with the reason', async ({
    page,
    app,
  }) => {
    await app.open({
      files: {
        [`${SAGA_DIRECTORY}/project.json`]:
          '{"formatVersion": 99, "id": "saga", "name": "Saga"}',
      },
    });
    await page.getByRole('button', {name: 'Saga Unavailable'}).click();
    await expect(page.getByRole('alert')).toContainText('newer');
  });

  test('a tab that needs a project offers to create one', async ({
    page,
    app,
  }) => {
    await app.open();
    await openTab(page, 'Manuscript');
    await getButton(page, 'New project').click();
    await submitPrompt(page, 'Saga');
    await expect(page.getByRole('heading', {name: 'Saga'})).toBeVisible();
  });
});

test.describe('Project Home', () => {
  test('a book shows its size and its chapters by status', async ({
    page,
    app,
  }) => {
    await openSaga({page, app});
    await expect(getRow(page, 'Ebb')).toHaveAccessibleName(
      'Ebb, 3 chapters · 16 words, Draft: 3',
    );
  });

  test('the world bible counts its entries by type', async ({page, app}) => {
    await openSaga({page, app}, {files: buildCharacterFile('Ilse', 'Market')});
    await expect(getButton(page, 'Characters: 1')).toBeVisible();
  });

  test('a new book opens its empty manuscript', async ({page, app}) => {
    await openSaga({page, app});
    await createBook(page, 'Slack');
    await expect(getButton(page, 'Switch book: Book 3 · Slack')).toBeVisible();
    await expect(
      page.getByRole('heading', {name: 'Add a chapter'}),
    ).toBeVisible();
  });

  test('a tap on a book opens its manuscript', async ({page, app}) => {
    await openSaga({page, app});
    await getRow(page, 'Flood').click();
    await expectRowOrder(page, 'Night Tower Lamp');
  });

  test('books reorder by dragging', async ({page, app}) => {
    await openSaga({page, app});
    await dragAbove(page, 'Flood', 'Ebb');
    await expectRowOrder(page, 'Saga Flood Ebb');
  });

  test('books reorder from their menu', async ({page, app}) => {
    await openSaga({page, app});
    await runMenuAction(page, 'Ebb', 'Move down');
    await expectRowOrder(page, 'Saga Flood Ebb');
  });

  test('deleting a book names what it holds', async ({page, app}) => {
    await openSaga({page, app});
    await runMenuAction(page, 'Ebb', 'Delete');
    await expect(getSheet(page)).toContainText(
      'It holds 3 chapters, 4 scenes and 16 words.',
    );
  });
});
