import {expect, test} from '../support/base';
import {
  expectDockBody,
  getPage,
  openDock,
  runSceneMenuAction,
  selectText,
} from '../support/editor';
import {getButton} from '../support/manuscript';

const BODY = 'Tam rowed. Tam’s arms ached.\n\nThen tam slept.\n';

async function findText(page, query) {
  await runSceneMenuAction(page, 'Find and replace');
  await expect(page.getByRole('searchbox', {name: 'Find'})).toBeFocused();
  await page.keyboard.type(query);
}

test('the arrows step through the matches and wrap around', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await findText(page, 'tam');
  await expect(page.getByText('1 of 3')).toBeVisible();
  await getButton(page, 'Next match').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await getButton(page, 'Previous match').click();
  await getButton(page, 'Previous match').click();
  await expect(page.getByText('3 of 3')).toBeVisible();
});

test('a straight quote finds a curly one', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await findText(page, "Tam's");
  await expect(page.getByText('1 of 1')).toBeVisible();
});

test('without a match there is nothing to replace', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await findText(page, 'Ilse');
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(getButton(page, 'Replace all')).toBeDisabled();
});

test('Replace changes only the current match', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await findText(page, 'tam');
  await page.getByLabel('Replace with').fill('Pia');
  await getButton(page, 'Replace').click();
  await expectDockBody(app, BODY.replace('Tam', 'Pia'));
});

test('Replace all is one undo step', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await findText(page, 'tam');
  await page.getByLabel('Replace with').fill('Pia');
  await getButton(page, 'Replace all').click();
  await expectDockBody(app, BODY.replace(/tam/gi, 'Pia'));
  await getButton(page, 'Undo').click();
  await expectDockBody(app, BODY);
});

test('the search starts from the selected words', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await selectText(getPage(page), 'arms');
  await runSceneMenuAction(page, 'Find and replace');
  await expect(page.getByRole('searchbox', {name: 'Find'})).toHaveValue('arms');
});

test('Esc closes the bar and leaves the match selected for typing', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await getPage(page).click();
  await findText(page, 'rowed');
  await page.keyboard.press('Escape');
  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type('swam');
  await expectDockBody(app, BODY.replace('rowed', 'swam'));
});
