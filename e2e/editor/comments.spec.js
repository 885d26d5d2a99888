import {expect, test} from '../support/base';
import {
  addComment,
  buildDockFile,
  DOCK_PATH,
  getPage,
  openDock,
  placeCaretAfter,
  runSceneMenuAction,
  submitAnnotation,
  waitUntilSaved,
} from '../support/editor';
import {
  getButton,
  getSheet,
  openScene,
  pressSheetButton,
} from '../support/manuscript';

const BODY = 'Two boats swung at their ropes like kites.\n';

async function openCommentAt(page, text) {
  await placeCaretAfter(getPage(page), text);
  await page.getByRole('button', {name: /^Comment: /}).click();
}

test('a comment stays on its words after an edit and a restart', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await addComment(page, 'like kites', 'Find another image');
  await getPage(page).press('Control+Home');
  await page.keyboard.type('Dawn. ');
  await waitUntilSaved(page);
  await app.restart();
  await openScene(page, 'Dock');

  await openCommentAt(page, 'like');

  await expect(
    getSheet(page).getByText('like kites', {exact: true}),
  ).toBeVisible();
  await expect(getSheet(page).getByRole('textbox')).toHaveValue(
    'Find another image',
  );
});

test('without a selection, a comment takes the word at the caret', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await placeCaretAfter(getPage(page), 'bo');
  await getButton(page, 'Add comment').click();
  await expect(getSheet(page).getByText('boats', {exact: true})).toBeVisible();
});

test('an empty page says what a comment needs', async ({page, app}) => {
  await openDock({page, app}, '');
  await getButton(page, 'Add comment').click();
  await expect(page.getByRole('status')).toContainText('Select some words');
});

test('a blank comment is refused beside its field', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await getButton(page, 'Add comment').click();
  await submitAnnotation(page, '  ');
  await expect(getSheet(page)).toContainText('Write the comment first.');
});

test('closing a half-written comment asks first', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await getButton(page, 'Add comment').click();
  await submitAnnotation(page, 'Half a tho', 'Close');
  await expect(getSheet(page)).toContainText('Discard your changes?');
});

test('the chip shows an edited comment', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await addComment(page, 'kites', 'Too light?');
  await openCommentAt(page, 'kit');
  await submitAnnotation(page, 'Seals?', 'Done');
  await expect(getButton(page, 'Comment: Seals?')).toBeVisible();
});

test('a resolved comment leaves the page, and can be reopened from the list', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await addComment(page, 'kites', 'Too light?');
  await openCommentAt(page, 'kit');
  await pressSheetButton(page, 'Resolve');
  await expect(page.getByText('8 words · 1 min')).toBeVisible();

  await runSceneMenuAction(page, 'Comments');
  await pressSheetButton(page, 'Comment: Too light? · Resolved');
  await pressSheetButton(page, 'Reopen');

  await expect(getSheet(page)).toContainText('1 open');
});

test('Undo brings a deleted comment back', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await addComment(page, 'kites', 'Too light?');
  await openCommentAt(page, 'kit');
  await pressSheetButton(page, 'Delete comment');
  await expect(page.getByText('8 words · 1 min')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Comment: Too light?')).toBeVisible();
});

test('overlapping comments share one chip, which lists both', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await addComment(page, 'ropes like', 'First');
  await addComment(page, 'like kites', 'Second');
  await placeCaretAfter(getPage(page), 'li');
  await getButton(page, '2 comments').click();
  await expect(
    getSheet(page).getByRole('button', {name: /^Comment: /}),
  ).toHaveCount(2);
});

test('a comment whose words were deleted is listed as detached', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await addComment(page, 'kites', 'Too light?');
  await page.keyboard.press('Backspace');
  await runSceneMenuAction(page, 'Comments');
  await expect(
    getButton(getSheet(page), 'Comment: Too light? · Detached'),
  ).toBeVisible();
});

test('the list scrolls the page to a comment', async ({page, app}) => {
  await openDock({page, app}, BODY + '\nAnother line.\n'.repeat(60));
  await addComment(page, 'kites', 'Too light?');
  await page.keyboard.press('Control+End');
  const anchor = getPage(page).getByText('kites', {exact: true});
  await expect(anchor).not.toBeInViewport();
  await runSceneMenuAction(page, 'Comments');
  await pressSheetButton(page, 'Show in the text: Too light?');
  await expect(anchor).toBeInViewport();
});

test('a new comment finds its words after another app moved them', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await placeCaretAfter(getPage(page), 'kit');
  await getButton(page, 'Add comment').click();
  await app.runInBackground(() =>
    app.writeFile(DOCK_PATH, buildDockFile(`At dawn it rained. ${BODY}`)),
  );
  await page.getByText('Changed outside Deckle').waitFor();
  await submitAnnotation(page, 'Too light?');
  await expect(getPage(page).getByText('kites', {exact: true})).toBeVisible();
});
