import {expect} from './base';

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Locates the button whose accessible name is exactly `name`. */
export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

/** Locates the topmost sheet. Covered and closing sheets are not exposed. */
export function getSheet(page) {
  return page.getByRole('dialog');
}

/** Locates the button of a project, book or scene by its title. */
export function getRow(page, title) {
  return page.getByRole('button', {
    name: new RegExp(`^${escapeRegExp(title)},? \\d`),
  });
}

/** Switches to a tab, or returns to its root if it is already current. */
export async function openTab(page, name) {
  await page.getByRole('tab', {name, exact: true}).click();
}

/** Shows the root screen of a tab. */
export async function openTabRoot(page, name) {
  await openTab(page, name);
  await openTab(page, name);
}

/** Presses a button of the topmost sheet. */
export async function pressSheetButton(page, name) {
  await getButton(getSheet(page), name).click();
}

/** Opens the menu of a project, book, act, chapter or scene, and runs an action. */
export async function runMenuAction(page, title, actionLabel) {
  await getButton(page, `More for ${title}`).click();
  await pressSheetButton(page, actionLabel);
}

/** Fills the open prompt and submits it. */
export async function submitPrompt(page, text) {
  const field = getSheet(page).getByRole('textbox');
  await field.fill(text);
  await field.press('Enter');
  await expect(getSheet(page)).toBeHidden();
}

/** From Projects; ends on Project Home. */
export async function createProject(page, name = 'Saga') {
  await getButton(page, 'Add project').click();
  await submitPrompt(page, name);
}

/** From Projects; ends on Project Home. */
export async function openProject(page, name) {
  await getRow(page, name).click();
  await expect(getButton(page, 'Add book')).toBeVisible();
}

/** From Project Home; ends on Manuscript. */
export async function createBook(page, title = 'Book 1') {
  await getButton(page, 'Add book').click();
  await submitPrompt(page, title);
}

async function addToBook(page, actionLabel, title) {
  await getButton(page, 'Add to this book').click();
  await pressSheetButton(page, actionLabel);
  await submitPrompt(page, title);
}

/** On Manuscript; appends an act to the current book. */
export async function createAct(page, title) {
  await addToBook(page, 'New act', title);
}

/** On Manuscript; appends a chapter to the last act. */
export async function createChapter(page, title = 'Chapter 1') {
  await addToBook(page, 'New chapter', title);
}

/** From Manuscript; appends a scene to the last chapter and ends in the editor. */
export async function createScene(page, title = 'Scene 1') {
  await addToBook(page, 'New scene', title);
}

/** From a fresh install to the editor, in Saga, Book 1, Chapter 1. */
export async function createFirstScene(page, title = 'Scene 1') {
  await createProject(page);
  await createBook(page);
  await createChapter(page);
  await createScene(page, title);
}

/** Presses the header's Back button. */
export async function goBack(page) {
  await getButton(page, 'Back').click();
}

/** From any screen with tabs; opens a scene near the top of the current book. */
export async function openScene(page, title) {
  await openTabRoot(page, 'Manuscript');
  await getRow(page, title).click();
}

/** On Manuscript or Plan; makes the book called `title` current. */
export async function switchBook(page, title) {
  await page.getByRole('button', {name: /^Switch book/}).click();
  await getSheet(page).getByRole('radio', {name: title}).click();
}
