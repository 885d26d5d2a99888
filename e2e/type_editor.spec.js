import {expect, test} from './support/base';
import {
  getButton,
  getSheet,
  openTab,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {dragAbove, expectRowOrder} from './support/reorder';
import {
  fillField,
  getEntityRow,
  getFieldRow,
  openEntity,
  openSampleCodex,
  saveSheet,
} from './support/world';

test.beforeEach(async ({page, app}) => {
  await app.open({sample: 'series'});
  await openSampleCodex(page);
  await getButton(page, 'Type editor').click();
  await getEntityRow(page, 'Ship').click();
});

test('a second field with the same name is refused', async ({page}) => {
  await getButton(page, 'Add field').click();
  await fillField(page, 'Field name', 'rig');
  await pressSheetButton(page, 'Save');
  await expect(getSheet(page).getByRole('alert')).toHaveText(
    /already has a field/,
  );
});

test('a renamed field keeps its value', async ({page}) => {
  await runMenuAction(page, 'Master', 'Edit field');
  await fillField(page, 'Field name', 'Captain');
  await saveSheet(page);
  await openTab(page, 'Codex');
  await openEntity(page, 'Patient Margaret');
  await expect(getFieldRow(page, 'Captain: Brother Osk')).toBeVisible();
});

test('fields are reordered by dragging', async ({page}) => {
  await dragAbove(page, 'Lost', 'Rig');
  await expectRowOrder(page, 'Lost Rig Master');
});

test('removing a field first says how many values go', async ({page}) => {
  await runMenuAction(page, 'Rig', 'Remove field');
  await expect(getSheet(page)).toContainText('Discard 1 value?');
  await pressSheetButton(page, 'Discard');
  await expectRowOrder(page, 'Master Lost');
});

test('removing a choice that is in use asks first', async ({page}) => {
  await runMenuAction(page, 'Rig', 'Edit field');
  await fillField(page, 'Choices', 'Cutter');
  await pressSheetButton(page, 'Save');
  await expect(
    page.getByRole('dialog', {name: 'Discard 1 value?'}),
  ).toBeVisible();
});

test('an entry of a deleted type is still there, with its details', async ({
  page,
}) => {
  await getButton(page, 'Delete type').click();
  await pressSheetButton(page, 'Delete');
  await openTab(page, 'Codex');
  await openEntity(page, 'Patient Margaret');
  await expect(getFieldRow(page, 'Master: Brother Osk')).toBeVisible();
});
