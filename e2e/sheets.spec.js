import {expect, test} from './support/base';
import {getButton, getSheet, pressSheetButton} from './support/manuscript';

const getField = page => getSheet(page).getByRole('textbox');

test.beforeEach(async ({page, app}) => {
  await app.open();
  await getButton(page, 'New project').click();
  await expect(getField(page)).toBeFocused();
});

test('Esc closes a sheet', async ({page}) => {
  await page.keyboard.press('Escape');
  await expect(getSheet(page)).toBeHidden();
});

test("Android's back button closes a sheet", async ({page, app}) => {
  await app.pressBack();
  await expect(getSheet(page)).toBeHidden();
});

test('a tap outside closes a sheet', async ({page}) => {
  // A sheet ignores taps outside it for a moment after it opens.
  await expect(async () => {
    await page.mouse.click(100, 100);
    expect(await getSheet(page).count()).toBe(0);
  }).toPass();
});

test('a sheet hides the screen from accessibility', async ({page}) => {
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('typed text survives a dismissal that is not confirmed', async ({
  page,
  app,
}) => {
  await getField(page).fill('Saga');
  await app.pressBack();
  await pressSheetButton(page, 'Keep editing');
  await expect(getField(page)).toHaveValue('Saga');
});

test('typed text is discarded once confirmed', async ({page}) => {
  await getField(page).fill('Saga');
  await page.keyboard.press('Escape');
  await pressSheetButton(page, 'Discard');
  await expect(getButton(page, 'New project')).toBeVisible();
});

test('a blank name is refused beside its field', async ({page}) => {
  await getField(page).fill('  ');
  await pressSheetButton(page, 'Create');
  await expect(getSheet(page).getByRole('alert')).toBeVisible();
});

test('an overlong name is refused and kept', async ({page}) => {
  const name = 'ż'.repeat(201);
  await getField(page).fill(name);
  await pressSheetButton(page, 'Create');
  await expect(getSheet(page).getByRole('alert')).toContainText('200');
  await expect(getField(page)).toHaveValue(name);
});

for (const viewport of [
  {width: 360, height: 640},
  {width: 844, height: 390},
]) {
  test(`at ${viewport.width}×${viewport.height} the keyboard covers neither the field nor the button`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize(viewport);
    await app.setKeyboardSimulated(true);
    await expect(getField(page)).toBeInViewport({ratio: 1});
    await expect(getButton(page, 'Create')).toBeInViewport({ratio: 1});
  });
}
