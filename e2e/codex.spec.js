import {expect, test} from './support/base';
import {getPage, placeCaretAfter, typeAtEnd} from './support/editor';
import {
  getButton,
  getSheet,
  goBack,
  openScene,
  openTab,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {
  chooseOption,
  draftRelationship,
  fillField,
  getEntityRow,
  getFieldRow,
  openEntity,
  openSampleCodex,
  saveSheet,
} from './support/world';

const PHOTO = {
  name: 'photo.png',
  mimeType: 'image/png',
  buffer: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
};

test.beforeEach(async ({page, app}) => {
  await app.open({sample: 'series'});
  await openSampleCodex(page);
});

test('search says where it found the words', async ({page}) => {
  await page.getByRole('searchbox').fill('gulls');
  await expect(getEntityRow(page, 'Ilse Marrow')).toContainText(
    /Notes: .*gulls/,
  );
  await expect(getEntityRow(page, 'Tam Reddle')).toBeHidden();
});

test('a Project Home tile shows one type', async ({page}) => {
  await openTab(page, 'Projects');
  await page.getByRole('button', {name: /Locations/}).click();
  await expect(getEntityRow(page, 'Old Harbour')).toBeVisible();
  await expect(getEntityRow(page, 'Ilse Marrow')).toBeHidden();
});

test('"As of" shows a character in a chapter of another book', async ({
  page,
}) => {
  await openEntity(page, 'Pia Reddle');
  await getButton(page, 'As of the start').click();
  await getSheet(page)
    .getByRole('checkbox', {name: /^Book 2/})
    .click();
  await chooseOption(page, '2. Apprentice');
  await expect(getFieldRow(page, 'Age: 20 · was 12')).toBeVisible();
});

test('"As of" finds a chapter by its number', async ({page}) => {
  await openEntity(page, 'Ilse Marrow');
  await getButton(page, 'As of the start').click();
  await getSheet(page).getByRole('searchbox').fill('book 1 chapter 4');
  await expect(getSheet(page).getByRole('radio')).toHaveText([/Slack Water/]);
});

test('a link opens its entry as of the same point', async ({page}) => {
  await openEntity(page, 'Ilse Marrow');
  await page.getByRole('button', {name: /^Book 2 · Act I/}).click();
  await getFieldRow(page, 'Home: Newstrand').click();
  await expect(getFieldRow(page, 'Population: 4000')).toBeVisible();
});

test('a deleted change no longer applies', async ({page}) => {
  await openEntity(page, 'Brother Osk');
  await getButton(page, 'Next change').click();
  await getFieldRow(page, 'Status: Alive').click();
  await pressSheetButton(page, 'Delete change');
  await pressSheetButton(page, 'Delete');
  await expect(getFieldRow(page, 'Status: Missing')).toBeVisible();
});

test('an invalid number is explained beside its field, and kept', async ({
  page,
}) => {
  await openEntity(page, 'Ilse Marrow');
  await getButton(page, 'Edit entry').click();
  await fillField(page, 'Age', 'thirty');
  await pressSheetButton(page, 'Save');
  await expect(getSheet(page).getByRole('alert')).toHaveText(/Enter a number/);
  await expect(getSheet(page).getByRole('textbox', {name: 'Age'})).toHaveValue(
    'thirty',
  );
});

test('Save returns to an invalid field', async ({page}) => {
  await openEntity(page, 'Ilse Marrow');
  await getButton(page, 'Edit entry').click();
  await fillField(page, 'Age', 'thirty');
  await fillField(page, 'Goal', 'Sleep');
  await pressSheetButton(page, 'Save');
  await expect(
    getSheet(page).getByRole('textbox', {name: 'Age'}),
  ).toBeFocused();
});

test('a tapped field is ready for typing', async ({page}) => {
  await openEntity(page, 'Ilse Marrow');
  await getFieldRow(page, 'Goal: .*').click();
  await expect(
    getSheet(page).getByRole('textbox', {name: 'Goal'}),
  ).toBeFocused();
});

test('editing one field keeps the others', async ({page}) => {
  await openEntity(page, 'Ilse Marrow');
  await getFieldRow(page, 'Age: 29').click();
  await fillField(page, 'Age', '30');
  await saveSheet(page);
  await expect(getFieldRow(page, 'Age: 30')).toBeVisible();
  await expect(getFieldRow(page, 'Home: Old Harbour')).toBeVisible();
});

test('closing an edited form asks first', async ({page}) => {
  await openEntity(page, 'Ilse Marrow');
  await getButton(page, 'Edit entry').click();
  await fillField(page, 'Goal', 'Sleep');
  await pressSheetButton(page, 'Close');
  await expect(getButton(page, 'Keep editing')).toBeVisible();
});

test('a choice, a link and a date are saved', async ({page}) => {
  await openEntity(page, 'Patient Margaret');
  await getButton(page, 'Edit entry').click();
  await getSheet(page)
    .getByRole('combobox', {name: 'Rig'})
    .selectOption({label: 'Ferry'});
  await getSheet(page)
    .getByRole('button', {name: /^Master/})
    .click();
  await chooseOption(page, 'Pia Reddle');
  await getSheet(page).getByRole('button', {name: /^Lost/}).click();
  await getSheet(page)
    .getByRole('button', {name: /, 9 Gale/})
    .click();
  await saveSheet(page);
  await expect(getFieldRow(page, 'Rig: Ferry')).toBeVisible();
  await expect(getFieldRow(page, 'Master: Pia Reddle')).toBeVisible();
  await expect(getFieldRow(page, 'Lost: 9 Gale.*381')).toBeVisible();
});

test('a new alias finds more scenes', async ({page}) => {
  await openEntity(page, 'The Great Ebb');
  await getButton(page, 'Add alias').click();
  await fillField(page, 'Aliases', 'the sea leave, Lowest Water');
  await saveSheet(page);
  await expect(page.getByText('1 scene in 1 book')).toBeVisible();
});

test('an excerpt opens its scene with the name highlighted', async ({page}) => {
  await openEntity(page, 'Brother Osk');
  await page.getByRole('button', {name: /^The second door/}).click();
  // Only a highlight makes the name a run of its own.
  await expect(
    getPage(page, 'The second door').getByText('Brother Osk', {exact: true}),
  ).toBeVisible();
});

test('the name chip opens the entry as of the scene, and Back returns to the caret', async ({
  page,
}) => {
  await openScene(page, 'A door in the sand');
  await placeCaretAfter(getPage(page), 'twice. Pia');
  await page
    .getByRole('button', {name: /^Open in the Codex: Pia Reddle · Age 12/})
    .click();
  await expect(getButton(page, 'As of Book 1, Chapter 1')).toBeVisible();
  await goBack(page);
  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type(' Reddle');
  await expect(getPage(page)).toContainText('twice. Pia Reddle, who');
});

test('notes written in the editor show on the page', async ({page}) => {
  await openEntity(page, 'Brother Osk');
  await page.getByRole('button', {name: 'Write notes'}).click();
  await typeAtEnd(getPage(page), 'Likes tea.');
  await goBack(page);
  await expect(page.getByRole('button', {name: 'Open notes'})).toContainText(
    'Likes tea.',
  );
});

test('a picked image is copied into the project, and goes when removed', async ({
  page,
  app,
}) => {
  await openEntity(page, 'Brother Osk');
  await app.pickFiles(() => getButton(page, 'Add image').click(), PHOTO);
  await app.waitForFile(/world\/images\//);
  await getButton(page, 'Image of Brother Osk').click();
  await pressSheetButton(page, 'Remove image');
  await pressSheetButton(page, 'Remove');
  await expect.poll(() => app.listFiles(/world\/images\//)).toEqual([]);
});

test('denied photo access points to Settings', async ({page, app}) => {
  await app.setPhotoAccessDenied(true);
  await openEntity(page, 'Brother Osk');
  await getButton(page, 'Add image').click();
  await expect(page.getByText('Allow photo access in Settings')).toBeVisible();
  await getButton(page, 'Open Settings').click();
  expect(await app.getOpenSettingsCount()).toBe(1);
});

test('an unknown role asks for its inverse once', async ({page}) => {
  await openEntity(page, 'Brother Osk');
  await draftRelationship(page, 'patron', 'Pia Reddle');
  await pressSheetButton(page, 'Save');
  await expect(getSheet(page).getByRole('alert')).toHaveText(/other side/);
  await fillField(page, 'Inverse role', 'protégé');
  await saveSheet(page);

  await draftRelationship(page, 'patron', 'Agnes Marrow');
  await saveSheet(page);
  await getButton(page, 'patron of Agnes Marrow').click();
  await expect(getButton(page, 'protégé of Brother Osk')).toBeVisible();
});

test('undoing a deletion brings the entry back with its relationships', async ({
  page,
}) => {
  await openEntity(page, 'Brother Osk');
  await runMenuAction(page, 'Brother Osk', 'Delete');
  await expect(getSheet(page)).toContainText('2 relationships');
  await pressSheetButton(page, 'Delete');
  await getButton(page, 'Undo').click();
  await openEntity(page, 'Brother Osk');
  await expect(getButton(page, 'ally of Tam Reddle')).toBeVisible();
});
