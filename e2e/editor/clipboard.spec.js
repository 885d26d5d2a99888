import {expect, test} from '../support/base';
import {
  addComment,
  DOCK_PATH,
  expectFileText,
  expectParagraphs,
  getPage,
  openDock,
  placeCaretAfter,
  runSceneMenuAction,
  selectText,
  typeAtEnd,
} from '../support/editor';
import {getButton} from '../support/manuscript';

test('cut text keeps its italics and footnote in another scene', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'It is *never*[^1] late.\n\n[^1]: Once.\n');
  await selectText(getPage(page), 'It is never¹ late.');
  await page.keyboard.press('Control+x');
  await runSceneMenuAction(page, 'Next scene');

  await typeAtEnd(getPage(page, 'Bell'), ' ');
  await page.keyboard.press('Control+v');

  await expectFileText(
    app,
    DOCK_PATH.replace('dock', 'bell'),
    'The tide went out. It is *never*[^1] late.\n\n[^1]: Once.',
  );
});

test('a moved sentence takes its comment along', async ({page, app}) => {
  await openDock({page, app}, 'Boats lay there. Gulls walked.\n');
  await addComment(page, 'Boats', 'How many?');
  await selectText(getPage(page), 'Boats lay there. ');
  await page.keyboard.press('Control+x');
  await typeAtEnd(getPage(page), ' ');
  await page.keyboard.press('Control+v');

  await expectParagraphs(getPage(page), ['Gulls walked. Boats lay there. ']);
  await placeCaretAfter(getPage(page), 'Boa');
  await expect(getButton(page, 'Comment: How many?')).toBeVisible();
});

test('text from another app keeps its own punctuation', async ({page, app}) => {
  await openDock({page, app}, '');
  await getPage(page).click();
  await page.keyboard.insertText('"Wait--" she said.\n\nHe did.');
  await expectParagraphs(getPage(page), ['"Wait--" she said.', 'He did.']);
});
