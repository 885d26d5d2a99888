import {expect, test} from '../support/base';
import {
  expectDockBody,
  expectParagraphs,
  getPage,
  openDock,
  placeCaretAfter,
  runSceneMenuAction,
  typeAtEnd,
  waitUntilSaved,
} from '../support/editor';
import {
  getButton,
  getSheet,
  goBack,
  pressSheetButton,
  submitPrompt,
} from '../support/manuscript';
import {buildCharacterFile} from '../support/saga';

test('a scene opened for reading takes no focus, even after a sheet', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Cold tea.\n');
  await getButton(page, 'Scene menu').click();
  await pressSheetButton(page, 'Close');
  await expect(page.getByText('Scene details')).toBeHidden();
  await expect(getPage(page)).not.toBeFocused();
});

test('"Continue writing" returns to the caret after a restart', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'The gate fell.\n');
  await placeCaretAfter(getPage(page), 'The ');
  await page.keyboard.type('old ');
  await waitUntilSaved(page);
  await app.restart();

  await page.getByRole('button', {name: /^Continue writing/}).click();

  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type('iron ');
  await expectParagraphs(getPage(page), ['The old iron gate fell.']);
});

test('Back from History returns to the caret', async ({page, app}) => {
  await openDock({page, app}, 'The gate fell.\n');
  await placeCaretAfter(getPage(page), 'The ');
  await getButton(page, 'History').click();
  await getButton(page, 'Save version').waitFor();
  await goBack(page);

  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type('old ');
  await expectParagraphs(getPage(page), ['The old gate fell.']);
});

test('Back from a Codex name returns to the caret', async ({page, app}) => {
  await openDock(
    {page, app},
    'Ilse left.\n',
    buildCharacterFile('Ilse', 'Harbour'),
  );
  await placeCaretAfter(getPage(page), 'Ilse');
  await page.getByRole('button', {name: /Ilse · Age 30/}).click();
  await expect(getPage(page)).toBeHidden();
  await goBack(page);

  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type(' never');
  await expectParagraphs(getPage(page), ['Ilse never left.']);
});

test('closing the palette returns to the caret', async ({page, app}) => {
  await openDock({page, app}, 'Cold tea.\n');
  await getPage(page).click();
  await getButton(page, 'Command palette').click();
  await expect(getSheet(page).getByRole('searchbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getPage(page)).toBeFocused();
});

test('Next scene saves this one and keeps the keyboard', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Ash\n');
  await typeAtEnd(getPage(page), 'es');
  await runSceneMenuAction(page, 'Next scene');
  await expect(getPage(page, 'Bell')).toBeFocused();
  await expectDockBody(app, 'Ashes\n');
});

test('stepping through scenes adds nothing to go back through', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Ash\n');
  await runSceneMenuAction(page, 'Next scene');
  await runSceneMenuAction(page, 'Previous scene');
  await getPage(page, 'Dock').waitFor();
  await goBack(page);
  await expect(getButton(page, 'Add to this book')).toBeVisible();
});

test('a new scene from the menu follows this one and has the caret', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Ash\n');
  await runSceneMenuAction(page, 'New scene after this one');
  await submitPrompt(page, 'Slipway');
  await expect(getPage(page, 'Slipway')).toBeFocused();
  await runSceneMenuAction(page, 'Next scene');
  await expect(getPage(page, 'Bell')).toBeVisible();
});
