import {expect, test} from '../support/base';
import {runSceneMenuAction} from '../support/editor';
import {
  getButton,
  getSheet,
  openScene,
  openTab,
  openTabRoot,
  runMenuAction,
  switchBook,
} from '../support/manuscript';
import {buildProjectFiles, openSaga} from '../support/saga';
import {
  chooseOption,
  createEntity,
  fillField,
  getEntityRow,
  getFieldRow,
  saveSheet,
} from '../support/world';

const BOOKS = {
  Ebb: {
    Morning: {One: ['Dock'], Two: ['Bell'], Three: ['Stall'], Four: ['Wreck']},
  },
  Flood: {Night: {Tower: ['Lamp']}},
};

function buildFilesThatMentionIlse() {
  return Object.fromEntries(
    Object.entries(buildProjectFiles(BOOKS)).map(([path, text]) => [
      path,
      text.replace('The tide', 'Ilse'),
    ]),
  );
}

async function openIlseFromScene(page, title) {
  await openScene(page, title);
  await runSceneMenuAction(page, 'In this scene');
  await getEntityRow(getSheet(page), 'Ilse').click();
}

async function showBook(page, title) {
  await openTabRoot(page, 'Manuscript');
  await switchBook(page, title);
}

// Ilse is 20, and 30 from chapter 3 of the first book.
test.beforeEach(async ({page, app}) => {
  await openSaga(
    {page, app},
    {books: BOOKS, files: buildFilesThatMentionIlse()},
  );
  await openTab(page, 'Codex');
  await createEntity(page, 'Character', 'Ilse');
  await getButton(page, 'Edit entry').click();
  await fillField(page, 'Age', '20');
  await saveSheet(page);
  await getButton(page, 'Add change').click();
  await getSheet(page).getByRole('button', {name: /^From/}).click();
  await chooseOption(page, '3. Three');
  await getSheet(page).getByRole('checkbox', {name: 'Age'}).click();
  await fillField(page, 'Age', '30');
  await saveSheet(page);
});

test('a character is 20 from chapter 2 and 30 from chapter 4', async ({
  page,
}) => {
  await openIlseFromScene(page, 'Bell');
  await expect(getFieldRow(page, 'Age: 20')).toBeVisible();

  await openIlseFromScene(page, 'Wreck');
  await expect(getFieldRow(page, 'Age: 30')).toBeVisible();
});

test('the change carries into the next book', async ({page}) => {
  await showBook(page, 'Flood');
  await openIlseFromScene(page, 'Lamp');
  await expect(getButton(page, 'As of Book 2, Chapter 1')).toBeVisible();
  await expect(getFieldRow(page, 'Age: 30')).toBeVisible();
});

test('a book that is moved to the front precedes the change', async ({
  page,
}) => {
  await openTab(page, 'Projects');
  await runMenuAction(page, 'Flood', 'Move up');
  await showBook(page, 'Flood');
  await openIlseFromScene(page, 'Lamp');
  await expect(getButton(page, 'As of Book 1, Chapter 1')).toBeVisible();
  await expect(getFieldRow(page, 'Age: 20')).toBeVisible();

  await showBook(page, 'Ebb');
  await openIlseFromScene(page, 'Wreck');
  await expect(getFieldRow(page, 'Age: 30')).toBeVisible();
});
