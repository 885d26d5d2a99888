import {expect, test} from '../support/base';
import {
  buildDockFile,
  DOCK_PATH,
  expectDockBody,
  expectParagraphs,
  getPage,
  openDock,
  placeCaretAfter,
  runSceneMenuAction,
  submitAnnotation,
} from '../support/editor';
import {getButton, getSheet, pressSheetButton} from '../support/manuscript';

const BODY = 'He left. She stayed.[^1]\n\n[^1]: Until spring.\n';

async function openFootnoteSheet(page) {
  await placeCaretAfter(getPage(page), 'stayed.');
  await getButton(page, 'Footnote 1: Until spring.').click();
}

test('a new footnote is numbered in reading order', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await placeCaretAfter(getPage(page), 'left.');
  await getButton(page, 'Add footnote').click();
  await submitAnnotation(page, 'By the ferry.');

  await expectParagraphs(getPage(page), ['He left.¹ She stayed.²']);
  await runSceneMenuAction(page, 'Footnotes');
  await expect(getSheet(page)).toContainText(
    /1\. By the ferry\..*2\. Until spring\./,
  );
});

test('footnotes are left out of the word count', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await expect(page.getByText('4 words · 1 min')).toBeVisible();
});

test('an edited footnote is saved as Markdown', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await openFootnoteSheet(page);
  await submitAnnotation(page, 'Until autumn.', 'Done');
  await expectDockBody(app, BODY.replace('spring', 'autumn'));
});

test('deleting a footnote removes its marker', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await openFootnoteSheet(page);
  await pressSheetButton(page, 'Delete footnote');
  await expectDockBody(app, 'He left. She stayed.\n');
});

test('undoing the deletion of a marker brings its text back', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await getPage(page).press('Control+End');
  await page.keyboard.press('Backspace');
  await expectParagraphs(getPage(page), ['He left. She stayed.']);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Footnote 1: Until spring.')).toBeVisible();
});

test('a scene that is only being read asks where the footnote belongs', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await getButton(page, 'Add footnote').click();
  await expect(page.getByRole('status')).toContainText('Tap the text where');
});

test('a footnote without a marker is listed', async ({page, app}) => {
  await openDock({page, app}, 'He left.\n\n[^1]: Until spring.\n');
  await runSceneMenuAction(page, 'Footnotes');
  await expect(getButton(page, 'Until spring. · No marker')).toBeVisible();
});

test('an edit of a footnote that another app removed stays in its sheet', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await openFootnoteSheet(page);
  await app.runInBackground(() =>
    app.writeFile(DOCK_PATH, buildDockFile('He left.\n')),
  );
  await page.getByText('Changed outside Deckle').waitFor();
  await submitAnnotation(page, 'Until autumn.', 'Done');
  await expect(getSheet(page)).toContainText('this footnote is gone');
});
