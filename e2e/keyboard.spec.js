import {expect, test} from './support/base';
import {
  DOCK_PATH,
  expectDockBody,
  expectFileText,
  expectParagraphs,
  getPage,
  openDock,
  selectText,
  typeAtEnd,
} from './support/editor';
import {getButton, getSheet} from './support/manuscript';
import {openSaga} from './support/saga';
import {getPalette, runFromPalette} from './support/tools';

async function answerPrompt(page, text) {
  await expect(getSheet(page).getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Control+a');
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
  await expect(getSheet(page)).toBeHidden();
}

async function startWriting({page, app}, body = 'Cold tea') {
  await openDock({page, app}, body);
  await getPage(page).press('Control+End');
}

test('a project, a book and a scene are created and written with the keyboard alone', async ({
  page,
  app,
}) => {
  await app.open();
  await page.getByText('Create your first project').waitFor();
  await runFromPalette(page, 'new project');
  await answerPrompt(page, 'Saga');
  await runFromPalette(page, 'new book');
  await answerPrompt(page, 'Ebb');
  await page.keyboard.press('Control+e');
  await answerPrompt(page, 'Dock');
  await expect(getPage(page, 'Dock')).toBeFocused();
  await page.keyboard.type('The gate ');
  await page.keyboard.press('Control+i');
  await page.keyboard.type('fell');
  const path = await app.waitForFile(/dock\.md$/);
  await expect.poll(() => app.readFile(path)).toContain('The gate *fell*');
});

for (const [index, name] of [
  'Projects',
  'Manuscript',
  'Codex',
  'Plan',
  'Settings',
].entries()) {
  test(`Ctrl+${index + 1} shows ${name}`, async ({page, app}) => {
    await openSaga({page, app});
    await page.keyboard.press(name === 'Settings' ? 'Control+2' : 'Control+5');
    await page.keyboard.press(`Control+${index + 1}`);
    await expect(
      page.getByRole('tab', {name, exact: true, selected: true}),
    ).toBeVisible();
  });
}

test('a visit to another tab returns to the caret', async ({page, app}) => {
  await startWriting({page, app});
  await page.keyboard.press('Control+5');
  await page.getByRole('heading', {name: 'Settings'}).waitFor();
  await page.keyboard.press('Control+2');
  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type('s');
  await expectDockBody(app, 'Cold teas');
});

test('a new scene follows the current one', async ({page, app}) => {
  await startWriting({page, app});
  await page.keyboard.press('Control+e');
  await answerPrompt(page, 'Rope');
  await expect(getPage(page, 'Rope')).toBeFocused();
  await page.keyboard.press('Control+j');
  await expect(getPage(page, 'Bell')).toBeFocused();
});

test('Back from a scene that was added in the editor shows the manuscript', async ({
  page,
  app,
}) => {
  await startWriting({page, app});
  await page.keyboard.press('Control+e');
  await answerPrompt(page, 'Rope');
  await expect(getPage(page, 'Rope')).toBeFocused();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', {name: 'Manuscript'})).toBeVisible();
});

test('text typed just before a new scene is saved', async ({page, app}) => {
  await startWriting({page, app});
  await page.keyboard.type(' It stayed out.');
  await page.keyboard.press('Control+e');
  await answerPrompt(page, 'Rope');
  await expectFileText(app, DOCK_PATH, 'It stayed out.');
});

test('the next and previous scene keep the keyboard focus', async ({
  page,
  app,
}) => {
  await startWriting({page, app});
  await page.keyboard.press('Control+j');
  await expect(getPage(page, 'Bell')).toBeFocused();
  await page.keyboard.press('Control+Shift+j');
  await expect(getPage(page, 'Dock')).toBeFocused();
});

for (const [shortcut, expectedBody] of [
  ['Control+b', 'Cold **tea**'],
  ['Control+i', 'Cold *tea*'],
  ['Control+u', 'Cold <u>tea</u>'],
  ['Control+Shift+h', '# Cold tea'],
  ['Control+Shift+b', '> Cold tea'],
]) {
  test(`${shortcut} gives ${expectedBody}`, async ({page, app}) => {
    await openDock({page, app}, 'Cold tea');
    await selectText(getPage(page), 'tea');
    await page.keyboard.press(shortcut);
    await expectDockBody(app, expectedBody);
  });
}

test('undo and redo', async ({page, app}) => {
  await startWriting({page, app});
  await page.keyboard.type('s');
  await page.keyboard.press('Control+z');
  await expectParagraphs(getPage(page), ['Cold tea']);
  await page.keyboard.press('Control+Shift+z');
  await expectParagraphs(getPage(page), ['Cold teas']);
});

for (const [shortcut, expectedName] of [
  ['Control+Shift+m', /comment/i],
  ['Control+Shift+o', /footnote/i],
  ['Control+s', /version/i],
]) {
  test(`${shortcut} opens the sheet ${expectedName}`, async ({page, app}) => {
    await startWriting({page, app});
    await page.keyboard.press(shortcut);
    await expect(getSheet(page)).toHaveAccessibleName(expectedName);
  });
}

test('Ctrl+F moves to the find field', async ({page, app}) => {
  await startWriting({page, app});
  await page.keyboard.press('Control+f');
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Find/);
});

test('Ctrl+D enters focus mode, and Esc leaves it', async ({page, app}) => {
  await startWriting({page, app});
  await page.keyboard.press('Control+d');
  await expect(getButton(page, 'Scene menu')).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Scene menu')).toBeVisible();
});

test('Ctrl+Shift+D splits the editor', async ({page, app}) => {
  await startWriting({page, app});
  await page.keyboard.press('Control+Shift+d');
  await page.getByRole('radio', {name: 'Bell', exact: true}).click();
  await expect(getPage(page)).toHaveCount(2);
});

test('letters, Enter and the arrows reach the page after the palette has closed', async ({
  page,
  app,
}) => {
  await startWriting({page, app}, 'One');
  await page.keyboard.press('Control+k');
  await expect(getPalette(page)).toBeVisible();
  await page.keyboard.press('Control+k');
  await expect(getPage(page)).toBeFocused();
  await typeAtEnd(getPage(page), '\nkb1');
  await page.keyboard.press('Home');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.type('E');
  await expectParagraphs(getPage(page), ['EOne', 'kb1']);
});

test('a letter with AltGr, reported as Ctrl+Alt, runs no command', async ({
  page,
  app,
}) => {
  await startWriting({page, app});
  await page.keyboard.press('Control+Alt+e');
  await page.keyboard.type('s');
  await expectDockBody(app, 'Cold teas');
});

test('no shortcut runs under a sheet', async ({page, app}) => {
  await startWriting({page, app});
  await page.keyboard.press('Control+e');
  await expect(getSheet(page)).toHaveAccessibleName('New scene');
  await page.keyboard.press('Control+5');
  await page.keyboard.press('Escape');
  await expect(getPage(page, 'Dock')).toBeFocused();
});
