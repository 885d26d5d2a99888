import {expect} from './base';
import {
  getButton,
  getSheet,
  openProject,
  openTab,
  pressSheetButton,
  submitPrompt,
} from './manuscript';

/** Locates an entity's row in the Codex or in a sheet. */
export function getEntityRow(scope, name) {
  return scope.getByRole('button', {name: new RegExp(`^${name}\\b`)});
}

/** Locates a field on an entity's page by the start of its text, such as "Age: 20". */
export function getFieldRow(page, text) {
  const name = new RegExp(`^${text}( ·|$)`);
  return page.getByRole('button', {name}).or(page.getByRole('link', {name}));
}

/** From Projects; ends on the Codex of the sample series. */
export async function openSampleCodex(page) {
  await openProject(page, 'The Salt Meridian');
  await openTab(page, 'Codex');
  await expect(getButton(page, 'New entry')).toBeVisible();
}

/** From the Codex; ends on the entity's page. */
export async function openEntity(page, name) {
  await page.getByRole('searchbox').fill(name);
  await getEntityRow(page, name).first().click();
  await expect(getButton(page, `More for ${name}`)).toBeVisible();
}

/** Chooses an option of the topmost sheet. */
export async function chooseOption(page, name) {
  await getSheet(page).getByRole('radio', {name}).click();
}

/** Saves the topmost sheet, and waits until it has closed. */
export async function saveSheet(page) {
  await pressSheetButton(page, 'Save');
  await expect(getSheet(page)).toBeHidden();
}

/** Fills a text field of the topmost sheet. */
export async function fillField(page, name, text) {
  await getSheet(page).getByRole('textbox', {name, exact: true}).fill(text);
}

/** From the Codex; ends on the new entity's page. */
export async function createEntity(page, typeName, name) {
  await getButton(page, 'New entry').click();
  await chooseOption(page, typeName);
  await submitPrompt(page, name);
  await expect(getButton(page, `More for ${name}`)).toBeVisible();
}

/** Opens the relationship form, and fills in `role` and the other entity. */
export async function draftRelationship(page, role, otherName) {
  await getButton(page, 'Add relationship').click();
  await fillField(page, 'Role', role);
  await getSheet(page)
    .getByRole('button', {name: /^Related to/})
    .click();
  await chooseOption(page, otherName);
}
