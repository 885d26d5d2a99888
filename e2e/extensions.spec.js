import {expect, test} from './support/base';
import {
  buildDockFile,
  DOCK_PATH,
  expectDockBody,
  getPage,
  openDock,
  typeAtEnd,
} from './support/editor';
import {getButton, getSheet, pressSheetButton} from './support/manuscript';
import {buildCharacterFile, openSaga} from './support/saga';
import {
  buildManifest,
  getPaletteRow,
  importManifest,
  openPalette,
  openSetting,
  runFromPalette,
} from './support/tools';

const MANIFEST_PATH = 'Extensions/tools.json';
const ENDLESS_LOOP = '($f := function() {$f()}; $f())';

const buildFiles = (expression, result) => ({
  [MANIFEST_PATH]: buildManifest(expression, result),
});
const getSwitch = page => page.getByRole('switch', {name: 'Scene tools'});

test('an imported extension adds its command to the palette', async ({
  page,
  app,
}) => {
  await openSaga({page, app});
  await openSetting(page, 'Extensions');
  await importManifest(
    {page, app},
    buildManifest('$count(scenes) & " <b>scenes</b>"'),
  );
  await expect(getSwitch(page)).toBeChecked();
  await runFromPalette(page, 'try it');
  await expect(getSheet(page)).toContainText('5 <b>scenes</b>');
});

test('a bad manifest is refused with the field and the reason', async ({
  page,
  app,
}) => {
  await app.open();
  await openSetting(page, 'Extensions');
  await importManifest({page, app}, buildManifest(undefined));
  await expect(getSheet(page)).toContainText(
    '“commands[0].expression” is missing.',
  );
  expect(await app.listFiles(/^Extensions/)).toEqual([]);
});

test('a command is in the palette only while its extension is enabled', async ({
  page,
  app,
}) => {
  await openSaga({page, app}, {files: buildFiles('"Hi"')});
  await openSetting(page, 'Extensions');
  await getSwitch(page).click();
  await openPalette(page, 'try it');
  await expect(getPaletteRow(page, 'Try it')).toBeHidden();
  await page.keyboard.press('Escape');
  await getSwitch(page).click();
  await openPalette(page, 'try it');
  await expect(getPaletteRow(page, 'Try it')).toBeVisible();
});

test('removing an extension asks first, and deletes its file', async ({
  page,
  app,
}) => {
  await app.open({files: buildFiles('"Hi"')});
  await openSetting(page, 'Extensions');
  await getButton(page, 'Remove Scene tools').click();
  await pressSheetButton(page, 'Remove');
  await expect(page.getByText('Version 1.2')).toBeHidden();
  expect(await app.listFiles(/^Extensions/)).toEqual([]);
});

test('Overused words counts the words of the book', async ({page, app}) => {
  await openSaga({page, app});
  await runFromPalette(page, 'overused');
  await expect(
    getSheet(page).getByRole('group', {
      name: 'Word: tide, Uses: 4, Per 10,000: 2,500',
    }),
  ).toBeVisible();
});

test('a list row opens its scene', async ({page, app}) => {
  await openSaga({page, app});
  await runFromPalette(page, 'without a point of view');
  await getSheet(page).getByRole('button', {name: /^Bell/}).click();
  await expect(getPage(page, 'Bell')).toBeVisible();
});

test('a list row opens its entity', async ({page, app}) => {
  const files = {
    ...buildFiles('entities.{"title": name, "entityId": id}', 'list'),
    ...buildCharacterFile('Ilse Marrow', 'Market'),
  };
  await openSaga({page, app}, {files});
  await runFromPalette(page, 'try it');
  await pressSheetButton(page, 'Ilse Marrow');
  await expect(page.getByRole('heading', {name: 'Ilse Marrow'})).toBeVisible();
});

test('a command reads the scene in the editor', async ({page, app}) => {
  await openDock(
    {page, app},
    'Ash',
    buildFiles('$uppercase(currentScene.text)'),
  );
  await typeAtEnd(getPage(page), 'es');
  await runFromPalette(page, 'try it');
  await expect(getSheet(page)).toContainText('ASHES');
});

test('a running command can be cancelled, and stays enabled', async ({
  page,
  app,
}) => {
  await openSaga({page, app}, {files: buildFiles(ENDLESS_LOOP)});
  await openSetting(page, 'Extensions');
  await getButton(page, 'Try it').click();
  await expect(getSheet(page)).toContainText('Working…');
  await page.keyboard.press('Escape');
  await expect(getSwitch(page)).toBeChecked();
});

for (const [title, expression, expectedReason] of [
  ['an endless loop', ENDLESS_LOOP, 'It ran for more than 5 seconds.'],
  [
    'deep recursion',
    '($f := function($n) {1 + $f($n + 1)}; $f(0))',
    'levels deep',
  ],
  [
    'a doubling string',
    '($f := function($s) {$f($s & $s)}; $f("a"))',
    'It made a text of more than',
  ],
  [
    'a change to project data',
    '$ ~> |scenes|{"text": "Gone"}|',
    'It tried to change project data',
  ],
]) {
  test(`${title} disables the extension, and leaves the scene unchanged and editable`, async ({
    page,
    app,
  }) => {
    await openDock({page, app}, 'Ash', buildFiles(expression));
    await runFromPalette(page, 'try it');
    await expect(page.getByRole('alert')).toContainText(expectedReason, {
      timeout: 20_000,
    });
    await expect(getSheet(page)).toBeHidden();
    expect(await app.readFile(DOCK_PATH)).toBe(buildDockFile('Ash'));
    await typeAtEnd(getPage(page), 'es');
    await expectDockBody(app, 'Ashes');
    await openSetting(page, 'Extensions');
    await expect(getSwitch(page)).not.toBeChecked();
  });
}
