import {expect, test} from './support/base';
import {
  expectDockBody,
  getPage,
  openDock,
  selectText,
  typeAtEnd,
} from './support/editor';
import {getButton, getSheet} from './support/manuscript';
import {buildCharacterFile, openSaga} from './support/saga';
import {
  getPalette,
  getPaletteRow,
  openPalette,
  runFromPalette,
} from './support/tools';

const getSelectedRow = page =>
  getPalette(page).locator('[aria-current="true"]');

test('the header button opens the palette, and a tap opens a scene of another book', async ({
  page,
  app,
}) => {
  await openSaga({page, app});
  await getButton(page, 'Command palette').click();
  await getPalette(page).getByRole('searchbox').fill('lam');
  await getPaletteRow(page, 'Lamp, Flood').click();
  await expect(getPage(page, 'Lamp')).toBeVisible();
  await expect(getPage(page, 'Lamp')).not.toBeFocused();
});

test('a misspelt title still finds its scene', async ({page, app}) => {
  await openSaga({page, app});
  await runFromPalette(page, 'wrek');
  await expect(getPage(page, 'Wreck')).toBeFocused();
});

test('an entity opens its page', async ({page, app}) => {
  await openSaga(
    {page, app},
    {files: buildCharacterFile('Ilse Marrow', 'Market')},
  );
  await runFromPalette(page, 'marrow');
  await expect(page.getByRole('heading', {name: 'Ilse Marrow'})).toBeVisible();
});

test('an action runs', async ({page, app}) => {
  await openSaga({page, app});
  await runFromPalette(page, 'new char');
  await expect(getSheet(page)).toHaveAccessibleName('New character');
});

for (const [query, expectedName] of [
  ['import', /^Import/],
  ['export book', /^Export/],
  ['as zip', /^Export/],
]) {
  test(`“${query}” opens its sheet`, async ({page, app}) => {
    await openSaga({page, app});
    await runFromPalette(page, query);
    await expect(getSheet(page)).toHaveAccessibleName(expectedName);
  });
}

test('a query with no matching title can search the text', async ({
  page,
  app,
}) => {
  await openSaga({page, app});
  await runFromPalette(page, 'tide went');
  await expect(page.getByRole('searchbox')).toHaveValue('tide went');
});

test('the arrows choose the row that Enter runs', async ({page, app}) => {
  await openSaga({page, app});
  await openPalette(page, 'll');
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp']) {
    await page.keyboard.press(key);
  }
  await expect(getSelectedRow(page)).toHaveAccessibleName(/^Stall/);
  await page.keyboard.press('Enter');
  await expect(getPage(page, 'Stall')).toBeVisible();
});

test('the chosen row stays in view', async ({page, app}) => {
  await openSaga({page, app});
  await openPalette(page);
  for (let count = 0; count < 24; count++) {
    await page.keyboard.press('ArrowDown', {delay: 30});
  }
  await expect(getSelectedRow(page)).toBeInViewport({ratio: 0.9});
});

test('the items chosen last come first, also after a restart', async ({
  page,
  app,
}) => {
  await openSaga({page, app});
  await runFromPalette(page, 'stall');
  await runFromPalette(page, 'go to settings');
  await app.restart();
  await getButton(page, 'Add project').waitFor();
  await page.getByText('2 books').waitFor();
  await openPalette(page);
  await expect(getPalette(page).getByRole('button')).toContainText([
    'Cancel',
    'Go to Settings',
    'Stall',
  ]);
  await expect(getSelectedRow(page)).toHaveAccessibleName('Go to Settings');
});

test('Esc closes the palette and returns to the caret', async ({page, app}) => {
  await openDock({page, app}, 'Ash');
  await typeAtEnd(getPage(page), 'e');
  await openPalette(page, 'bell');
  await page.keyboard.press('Escape');
  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type('s');
  await expectDockBody(app, 'Ashes');
});

test('the back button closes the palette', async ({page, app}) => {
  await openSaga({page, app});
  await openPalette(page);
  await app.pressBack();
  await expect(getPalette(page)).toBeHidden();
});

test('a formatting action applies to the selection', async ({page, app}) => {
  await openDock({page, app}, 'Cold tea');
  await selectText(getPage(page), 'tea');
  await runFromPalette(page, 'italic');
  await expectDockBody(app, 'Cold *tea*');
});

test('the editor’s actions are not offered on another tab', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Ash');
  await page.keyboard.press('Control+5');
  await openPalette(page, 'footnote');
  await expect(getPalette(page).getByRole('button')).toHaveText([
    'Cancel',
    'Search all books for “footnote”',
  ]);
});

test('without a project, New scene is not offered', async ({page, app}) => {
  await app.open();
  await getButton(page, 'Command palette').click();
  await expect(getPaletteRow(page, 'New project')).toBeVisible();
  await expect(getPaletteRow(page, 'New scene')).toBeHidden();
});

for (const [query, expectedHeading] of [
  ['smart lists', 'Smart lists'],
  ['relationship map', 'Relationships'],
  ['recently deleted', 'Recently deleted'],
  ['extensions', 'Extensions'],
]) {
  test(`the palette opens ${expectedHeading}`, async ({page, app}) => {
    await openSaga({page, app});
    await runFromPalette(page, query);
    await expect(
      page.getByRole('heading', {name: expectedHeading, exact: true}),
    ).toBeVisible();
  });
}
