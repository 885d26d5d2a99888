import {expect, test} from './support/base';
import {DOCK_PATH} from './support/editor';
import {
  getButton,
  getRow,
  getSheet,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {buildCharacterFile, openSagaManuscript} from './support/saga';

const getField = (page, name) => getSheet(page).getByRole('textbox', {name});

async function expectSceneFileToContain(app, expectedText) {
  await expect(async () => {
    expect(await app.readFile(DOCK_PATH)).toContain(expectedText);
  }).toPass();
}

test.beforeEach(async ({page, app}) => {
  await openSagaManuscript(
    {page, app},
    {files: buildCharacterFile('Ilse', 'Market')},
  );
  await runMenuAction(page, 'Dock', 'Scene details');
});

test('Done saves a new title', async ({page}) => {
  await getField(page, 'Title').fill('Quay');
  await pressSheetButton(page, 'Done');
  await expect(getRow(page, 'Quay')).toBeVisible();
});

test('an empty title keeps the sheet open', async ({page}) => {
  await getField(page, 'Title').fill('');
  await pressSheetButton(page, 'Done');
  await expect(getSheet(page).getByRole('alert')).toBeVisible();
});

test('the point of view is one of the characters', async ({page, app}) => {
  await pressSheetButton(page, 'Point of view: None');
  await getSheet(page).getByRole('radio', {name: 'Ilse'}).click();
  await expect(getButton(page, 'Point of view: Ilse')).toBeVisible();
  await expectSceneFileToContain(app, 'povEntityId: ilse');
});

test('a new character becomes the point of view', async ({page}) => {
  await pressSheetButton(page, 'Point of view: None');
  await pressSheetButton(page, 'New character');
  await getField(page, 'Name').fill('Tam');
  await pressSheetButton(page, 'Create');
  await expect(getButton(page, 'Point of view: Tam')).toBeVisible();
});

test('Done keeps a tag that is still being typed', async ({page, app}) => {
  await getField(page, 'Tags').fill('heist');
  await pressSheetButton(page, 'Done');
  await expectSceneFileToContain(app, 'heist');
});

test('the keyboard does not cover the last field', async ({page, app}) => {
  await app.setKeyboardSimulated(true);
  await getField(page, 'Tags').click();
  await expect(page.getByRole('tab', {includeHidden: true})).toHaveCount(0);
  await expect(getField(page, 'Tags')).toBeInViewport({ratio: 1});
});

test('a tag can be removed', async ({page}) => {
  await getField(page, 'Tags').fill('heist, sea');
  await page.keyboard.press('Enter');
  await pressSheetButton(page, 'Remove tag heist');
  await expect(page.getByRole('button', {name: 'Remove tag'})).toHaveText([
    'sea',
  ]);
});

test("one scene's tags are suggested for another", async ({page}) => {
  await getField(page, 'Tags').fill('heist');
  await pressSheetButton(page, 'Done');
  await runMenuAction(page, 'Bell', 'Scene details');
  await pressSheetButton(page, 'Add tag heist');
  await expect(getButton(page, 'Remove tag heist')).toBeVisible();
});
