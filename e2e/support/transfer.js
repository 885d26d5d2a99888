import {strToU8, zipSync} from 'fflate';
import {getButton, getSheet, pressSheetButton} from './manuscript';

/** A draft as it comes from another app: Markdown files, and some that are not. */
export const DRAFT_FILES = {
  '1 Harbour/1 Dock.md': 'The tide went out.',
  '1 Harbour/2 Bell.md': 'The bell rang twice.',
  '2 Market/Stall.md': 'Salt was dear.',
  'cover.png': '',
  'Outline.docx': '',
};

/** A body of 12,006 words with two headings and a scene break. */
export const LONG_BODY = ['', '# The causeway', '* * *', '# The wreck at noon']
  .map(
    start =>
      `${start}\n\n${`${'The tide went out again. '.repeat(20)}\n\n`.repeat(30)}`,
  )
  .join('')
  .trimStart();

/** Returns a ZIP of `files` (path → text or Buffer) for `app.pickFiles`. */
export function buildZipFile(files, name = 'Draft.zip') {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  const buffer = Buffer.from(zipSync(Object.fromEntries(entries)));
  return {name, mimeType: 'application/zip', buffer};
}

/** In the import sheet; picks `file`, a path or a result of buildZipFile. */
export function pickZip({page, app}, file) {
  return app.pickFiles(() => pressSheetButton(page, 'Choose a ZIP file'), file);
}

/** From Projects; ends on the review of a ZIP of `files`, or on its refusal. */
export async function reviewZip({page, app}, files, name) {
  await getButton(page, 'Import').click();
  await pickZip({page, app}, buildZipFile(files, name));
}

/** In the review; imports, and waits for the summary. */
export async function confirmImport(page) {
  await pressSheetButton(page, 'Import');
  await page.getByRole('dialog', {name: 'Imported'}).waitFor();
}

/** In the export sheet; chooses 'Word', 'Markdown' or 'Project ZIP'. */
export function chooseFormat(page, name) {
  return getSheet(page).getByRole('tab', {name}).click();
}

/** In the export sheet; presses `label`, and resolves to Playwright's Download. */
export async function confirmExport(page, label = 'Export') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressSheetButton(page, label),
  ]);
  return download;
}

/** Returns enough files for an import to take some seconds. */
export function buildManyFiles() {
  return Object.fromEntries(
    Array.from({length: 5000}, (_, index) => [
      `${index % 50}/${index}.md`,
      'Tide.',
    ]),
  );
}
