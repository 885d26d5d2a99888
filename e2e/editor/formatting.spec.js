import {expect, test} from '../support/base';
import {
  chooseParagraphStyle,
  expectDockBody,
  expectParagraphs,
  getPage,
  openDock,
  placeCaretAfter,
  selectText,
  typeAtEnd,
} from '../support/editor';
import {getButton} from '../support/manuscript';

for (const [label, expectedBody] of [
  ['Bold', 'The bell is **never** wrong.\n'],
  ['Italic', 'The bell is *never* wrong.\n'],
  ['Underline', 'The bell is <u>never</u> wrong.\n'],
]) {
  test(`${label} marks the selection`, async ({page, app}) => {
    await openDock({page, app}, 'The bell is never wrong.\n');
    await selectText(getPage(page), 'never');
    await getButton(page, label).click();
    await expectDockBody(app, expectedBody);
  });
}

test('a mark chosen at the caret applies to what is typed next', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'It was\n');
  await typeAtEnd(getPage(page), ' ');
  await getButton(page, 'Italic').click();
  await page.keyboard.type('late');
  await expectDockBody(app, 'It was *late*\n');
});

test('the toolbar shows the marks at the caret', async ({page, app}) => {
  await openDock({page, app}, 'The bell is *never* wrong.\n');
  await placeCaretAfter(getPage(page), 'nev');
  await expect(getButton(page, 'Italic')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await expect(getButton(page, 'Bold')).toHaveAttribute(
    'aria-pressed',
    'false',
  );
});

for (const [name, expectedBody] of [
  ['Heading', '# Dawn\n'],
  ['Block quote', '> Dawn\n'],
]) {
  test(`${name} styles the caret's paragraph`, async ({page, app}) => {
    await openDock({page, app}, 'Dawn\n');
    await placeCaretAfter(getPage(page), 'Dawn');
    await chooseParagraphStyle(page, name);
    await expectDockBody(app, expectedBody);
  });
}

test('writing continues below an inserted scene break', async ({page, app}) => {
  await openDock({page, app}, 'Dusk.\n');
  await placeCaretAfter(getPage(page), 'Dusk.');
  await chooseParagraphStyle(page, 'Scene break');
  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type('Dawn.');
  await expectDockBody(app, 'Dusk.\n\n* * *\n\nDawn.\n');
});

test('Undo and Redo take typing back and forth', async ({page, app}) => {
  await openDock({page, app}, 'Ash\n');
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await typeAtEnd(getPage(page), 'es');
  await getButton(page, 'Undo').click();
  await expectParagraphs(getPage(page), ['Ash']);
  await getButton(page, 'Redo').click();
  await expectParagraphs(getPage(page), ['Ashes']);
});

test('a keyboard shortcut marks the selection', async ({page, app}) => {
  await openDock({page, app}, 'Cold tea.\n');
  await selectText(getPage(page), 'Cold');
  await page.keyboard.press('Control+b');
  await expectDockBody(app, '**Cold** tea.\n');
});

test('the status bar counts the selected words', async ({page, app}) => {
  await openDock({page, app}, 'The bell is never wrong.\n');
  await selectText(getPage(page), 'bell is never');
  await expect(page.getByText('3 of 5 words')).toBeVisible();
});

test('the toolbar ends in a button that hides the keyboard', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Cold tea.\n');
  await app.setKeyboardSimulated(true);
  await getPage(page).click();
  await getButton(page, 'Hide keyboard').click();
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(getPage(page)).not.toBeFocused();
});
