import {expect, test} from '../support/base';
import {
  createProject,
  getButton,
  getSheet,
  goBack,
  openTab,
  submitPrompt,
} from '../support/manuscript';
import {
  fillField,
  getEntityRow,
  getFieldRow,
  saveSheet,
} from '../support/world';

test('an entry of a custom type is listed under it, with its field', async ({
  page,
  app,
}) => {
  await app.open();
  await createProject(page);
  await openTab(page, 'Codex');
  await getButton(page, 'Type editor').click();
  await getButton(page, 'New type').click();
  await submitPrompt(page, 'Faction');
  await getButton(page, 'Add field').click();
  await fillField(page, 'Field name', 'Leader');
  await getSheet(page)
    .getByRole('checkbox', {name: 'Link to an entry'})
    .click();
  await saveSheet(page);
  await goBack(page);
  await goBack(page);

  await getButton(page, 'Add faction').click();
  await submitPrompt(page, 'Guild');

  await expect(getFieldRow(page, 'Leader: Not set')).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('heading', {name: 'Faction · 1'})).toBeVisible();
  await expect(getEntityRow(page, 'Guild')).toBeVisible();
});
