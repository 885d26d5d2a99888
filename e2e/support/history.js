import {expect} from './base';
import {buildDockFile, DOCK_PATH} from './editor';
import {
  getButton,
  getSheet,
  openTabRoot,
  pressSheetButton,
  runMenuAction,
} from './manuscript';
import {SAGA_DIRECTORY} from './saga';

/** Returns Dock's file with `body`, and one snapshot for each of `versions`, oldest first. */
export function buildDockFiles(body, versions = []) {
  const files = {[DOCK_PATH]: buildDockFile(`${body}\n`)};
  versions.forEach(({body: markdown, label = null}, index) => {
    const time = Date.now() - (versions.length - index) * 3600_000;
    const wordCount = markdown.split(/\s+/).length;
    const name = `${time}-${wordCount}w-v${index}${label ? '-labelled' : ''}`;
    files[`${SAGA_DIRECTORY}/snapshots/dock/${name}.json`] = JSON.stringify({
      id: `${time}-v${index}`,
      sceneId: 'dock',
      createdAt: new Date(time).toISOString(),
      label,
      wordCount,
      body: `${markdown}\n`,
      comments: [],
    });
  });
  return files;
}

/** Locates the version rows of History, newest first. */
export function getVersionRows(page) {
  return page.getByRole('button', {name: /^\d\d:\d\d, /});
}

/** Locates the words that Compare marks as 'added', 'removed' or 'reformatted'. */
export function getChanges(page, change) {
  return page.getByTestId(`diff-${change}`);
}

/** From any screen with tabs; opens the History of a scene near the top of the book. */
export async function openHistory(page, title) {
  await openTabRoot(page, 'Manuscript');
  await runMenuAction(page, title, 'History');
  await expect(getButton(page, 'Save version')).toBeVisible();
}

/** On History; saves the current text as a version. */
export async function saveVersion(page, label = '') {
  await getButton(page, 'Save version').click();
  await getSheet(page).getByRole('textbox').fill(label);
  await pressSheetButton(page, 'Save');
  await expect(getSheet(page)).toBeHidden();
}
