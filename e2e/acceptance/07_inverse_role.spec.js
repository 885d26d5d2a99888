import {expect, test} from '../support/base';
import {
  createProject,
  getButton,
  goBack,
  openTab,
  pressSheetButton,
} from '../support/manuscript';
import {createEntity, draftRelationship, saveSheet} from '../support/world';

async function deleteRelationship(page) {
  await page.getByRole('button', {name: /^Edit relationship/}).click();
  await pressSheetButton(page, 'Delete relationship');
  await pressSheetButton(page, 'Delete');
}

function getEmptyMessage(page) {
  return page.getByText('No relationships yet').filter({visible: true});
}

// Ends on the page of Ada, who is the parent of Ben.
test.beforeEach(async ({page, app}) => {
  await app.open();
  await createProject(page);
  await openTab(page, 'Codex');
  await createEntity(page, 'Character', 'Ben');
  await goBack(page);
  await createEntity(page, 'Character', 'Ada');
  await draftRelationship(page, 'parent', 'Ben');
  await saveSheet(page);
});

test('the other side shows the inverse role', async ({page}) => {
  await getButton(page, 'parent of Ben').click();
  await expect(getButton(page, 'child of Ada')).toBeVisible();
});

test('deleting the inverse side removes both', async ({page}) => {
  await getButton(page, 'parent of Ben').click();
  await deleteRelationship(page);
  await expect(getEmptyMessage(page)).toBeVisible();
  await goBack(page);
  await expect(getButton(page, 'More for Ada')).toBeVisible();
  await expect(getEmptyMessage(page)).toBeVisible();
});

test('deleting the first side removes both', async ({page}) => {
  await deleteRelationship(page);
  await expect(getEmptyMessage(page)).toBeVisible();
  await goBack(page);
  await page.getByRole('button', {name: /^Ben/}).click();
  await expect(getButton(page, 'More for Ben')).toBeVisible();
  await expect(getEmptyMessage(page)).toBeVisible();
});
