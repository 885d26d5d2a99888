import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import packageInfo from '../package.json';
import {expect, test} from './support/base';
import {expectDockBody, getPage, openDock, typeAtEnd} from './support/editor';
import {
  getButton,
  getRow,
  getSheet,
  openTab,
  pressSheetButton,
  submitPrompt,
} from './support/manuscript';
import {openSaga, SAGA_DIRECTORY} from './support/saga';
import {openSetting} from './support/tools';

extend([a11yPlugin]);

const TEXT_COLORS = {
  Light: 'rgb(31, 29, 26)',
  Sepia: 'rgb(58, 46, 31)',
  Dark: 'rgb(232, 230, 225)',
};

const getTitle = page => page.getByRole('heading', {name: 'Settings'});
const getRadio = (page, name) => page.getByRole('radio', {name});
const readAccent = page =>
  page
    .getByText('Rescan project files')
    .evaluate(node => getComputedStyle(node).color);

async function openSettings({page, app}, options) {
  await app.open(options);
  await openTab(page, 'Settings');
}

async function restartToSettings({page, app}) {
  await app.restart();
  await openTab(page, 'Settings');
}

async function submitCustomAccent(page, text) {
  await getRadio(page, 'Custom accent').click();
  await getSheet(page).getByRole('textbox').fill(text);
  await pressSheetButton(page, 'Use this colour');
}

for (const theme of ['Sepia', 'Dark']) {
  test(`${theme} applies at once and survives a restart`, async ({
    page,
    app,
  }) => {
    await openSettings({page, app});
    await getRadio(page, theme).click();
    await expect(getTitle(page)).toHaveCSS('color', TEXT_COLORS[theme]);
    await restartToSettings({page, app});
    await expect(getTitle(page)).toHaveCSS('color', TEXT_COLORS[theme]);
  });
}

test('System follows the device again', async ({page, app}) => {
  await openSettings({page, app}, {settings: {theme: 'sepia'}});
  await getRadio(page, 'System').click();
  await expect(getTitle(page)).toHaveCSS('color', TEXT_COLORS.Light);
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(getTitle(page)).toHaveCSS('color', TEXT_COLORS.Dark);
});

test('an accent swatch survives a restart', async ({page, app}) => {
  await openSettings({page, app});
  await getRadio(page, 'Violet').click();
  await restartToSettings({page, app});
  await expect(getRadio(page, 'Violet')).toBeChecked();
});

test('a pale custom accent keeps its hue and becomes legible', async ({
  page,
  app,
}) => {
  await openSettings({page, app});
  await submitCustomAccent(page, 'ff0');
  await expect(getRadio(page, 'Custom accent')).toBeChecked();
  const accent = colord(await readAccent(page));
  expect(accent.hue()).toBe(60);
  expect(accent.contrast('#FFFFFF')).toBeGreaterThanOrEqual(4.5);
});

test('an invalid colour code is refused beside its field', async ({
  page,
  app,
}) => {
  await openSettings({page, app});
  await submitCustomAccent(page, 'teal!');
  await expect(getSheet(page)).toContainText('Enter a colour code such as');
});

test('a punctuation preset, chosen by its sample, applies to an open scene', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Ja');
  await openSetting(page, 'Punctuation');
  await expect(getSheet(page).getByRole('radio')).toHaveCount(10);
  await getRadio(page, '„Warte').click();
  await openTab(page, 'Manuscript');
  await typeAtEnd(getPage(page), ' "Hallo"');
  await expectDockBody(app, 'Ja „Hallo“');
});

test('Spelling says what to check, and opens the system settings', async ({
  page,
  app,
}) => {
  await app.open();
  await openSetting(page, 'Spelling');
  await expect(getSheet(page)).toContainText('If no underlines appear');
  await pressSheetButton(page, 'Open system settings');
  expect(await app.getOpenSettingsCount()).toBe(1);
});

test('grammar hints stay off after a restart', async ({page, app}) => {
  await openSettings({page, app});
  await page.getByRole('switch', {name: 'Grammar hints'}).click();
  await restartToSettings({page, app});
  await expect(
    page.getByRole('switch', {name: 'Grammar hints'}),
  ).not.toBeChecked();
});

test('the text size applies to an open scene', async ({page, app}) => {
  await openDock({page, app}, 'Cold tea');
  await openSetting(page, 'Text size');
  await pressSheetButton(page, 'Larger text');
  await pressSheetButton(page, 'Close');
  await openTab(page, 'Manuscript');
  await expect(getPage(page).getByText('Cold tea')).toHaveCSS(
    'font-size',
    '19px',
  );
});

test('the reading speed changes the reading time', async ({page, app}) => {
  await openDock({page, app}, 'Cold tea. '.repeat(100));
  await openSetting(page, 'Reading speed');
  await submitPrompt(page, '50');
  await openTab(page, 'Manuscript');
  await expect(page.getByText('4 min')).toBeVisible();
});

test('a reading speed out of range is refused beside its field', async ({
  page,
  app,
}) => {
  await app.open();
  await openSetting(page, 'Reading speed');
  await getSheet(page).getByRole('textbox').fill('0');
  await pressSheetButton(page, 'Save');
  await expect(getSheet(page)).toContainText(
    'Enter a whole number from 50 to 1,000.',
  );
});

test('the shortcut list shows the keys of a command', async ({page, app}) => {
  await app.open();
  await openSetting(page, 'Keyboard shortcuts');
  await expect(
    page.getByText(/^Add footnote(Ctrl\+Shift\+|⇧⌘)O$/),
  ).toBeVisible();
});

test('Rescan project files picks up a new file', async ({page, app}) => {
  await openSaga({page, app});
  await app.writeFile(`${SAGA_DIRECTORY}/books/ebb/Rope.md`, 'Wet rope.');
  await openSetting(page, 'Rescan project files');
  await openTab(page, 'Manuscript');
  await expect(getRow(page, 'Rope')).toBeVisible();
});

test('Settings says where the files are, and that uninstalling removes them', async ({
  page,
  app,
}) => {
  await app.open();
  await openSetting(page, 'Where your files are');
  await expect(getSheet(page)).toContainText('Android › media › app.deckle');
  await expect(getSheet(page)).toContainText(
    'Uninstalling Deckle removes your projects',
  );
});

test('Settings shows the version', async ({page, app}) => {
  await openSettings({page, app});
  await expect(page.getByText(packageInfo.version)).toBeVisible();
});

test('a font’s licence can be read in full', async ({page, app}) => {
  await openSettings({page, app});
  await getButton(page, 'Licences').click();
  await page.getByRole('button', {name: /^Literata/}).click();
  await expect(getSheet(page)).toContainText('PERMISSION & CONDITIONS');
});
