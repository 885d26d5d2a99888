import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from './support/base';
import {
  buildDockFile,
  DOCK_PATH,
  expectParagraphs,
  getPage,
  openDock,
} from './support/editor';
import {
  getButton,
  getRow,
  getSheet,
  openScene,
  openTabRoot,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {openSaga, openSagaManuscript} from './support/saga';
import {
  buildManyFiles,
  buildZipFile,
  chooseFormat,
  confirmExport,
  confirmImport,
  DRAFT_FILES,
  LONG_BODY,
  pickZip,
  reviewZip,
} from './support/transfer';

const readDownload = async download =>
  fs.readFileSync(await download.path(), 'utf8');

function writeDirectory(directoryPath, files) {
  for (const [relativePath, text] of Object.entries(files)) {
    const filePath = path.join(directoryPath, relativePath);
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(filePath, text);
  }
  return directoryPath;
}

test.describe('import', () => {
  test('a directory of Markdown files becomes a project to write in', async ({
    page,
    app,
  }, testInfo) => {
    await app.open();
    await getButton(page, 'Import a project folder').click();
    await app.pickFiles(
      () => pressSheetButton(page, 'Choose a folder'),
      writeDirectory(testInfo.outputPath('Draft'), DRAFT_FILES),
    );
    await confirmImport(page);
    await pressSheetButton(page, 'Open project');
    await openScene(page, '2 Bell');
    await expectParagraphs(getPage(page), ['The bell rang twice.']);
  });

  test('the sheet says that importing copies', async ({page, app}) => {
    await app.open();
    await getButton(page, 'Import').click();
    await expect(getSheet(page)).toContainText('Deckle copies the files');
  });

  test('the summary says what was skipped and why', async ({page, app}) => {
    await app.open();
    await reviewZip({page, app}, DRAFT_FILES);
    await confirmImport(page);
    await expect(getSheet(page)).toContainText(
      /3 scenes · 11 words.*Not Markdown.*cover\.png/,
    );
  });

  test('Markdown files become a book of the open project', async ({
    page,
    app,
  }) => {
    await openSaga({page, app});
    await runMenuAction(page, 'Saga', 'Import a book');
    await pickZip({page, app}, buildZipFile(DRAFT_FILES));
    await confirmImport(page);
    await pressSheetButton(page, 'Open book');
    await expect(getButton(page, 'Switch book: Book 3 · Draft')).toBeVisible();
  });

  test('closing the review leaves no file', async ({page, app}) => {
    await app.open();
    await reviewZip({page, app}, DRAFT_FILES);
    await getSheet(page).getByRole('textbox').waitFor();
    await pressSheetButton(page, 'Close');
    expect(await app.listFiles()).toEqual([]);
  });

  test('Cancel returns to the review, and leaves no file', async ({
    page,
    app,
  }) => {
    await app.open();
    await reviewZip({page, app}, buildManyFiles());
    await pressSheetButton(page, 'Import');
    await pressSheetButton(page, 'Cancel');
    await getSheet(page).getByRole('textbox').waitFor();
    expect(await app.listFiles()).toEqual([]);
  });

  test('a project from a newer Deckle is refused with the reason', async ({
    page,
    app,
  }) => {
    await app.open();
    await reviewZip({page, app}, {'project.json': '{"formatVersion": 2}'});
    await expect(page.getByRole('alert')).toContainText('newer version');
  });

  test('a full disk is explained, and the typed name is kept', async ({
    page,
    app,
  }) => {
    await app.open();
    await reviewZip({page, app}, DRAFT_FILES);
    await getSheet(page).getByRole('textbox').fill('Low Water');
    await app.setStorageFull(true);
    await pressSheetButton(page, 'Import');
    await expect(page.getByRole('alert')).toContainText('free storage');
    await expect(getSheet(page).getByRole('textbox')).toHaveValue('Low Water');
  });
});

test.describe('export', () => {
  test('Project Home shows when the project was last exported', async ({
    page,
    app,
  }) => {
    await openSaga({page, app});
    await page.getByRole('button', {name: /^Export No copy/}).click();
    await confirmExport(page);
    await expect(
      getButton(page, 'Export Last exported just now'),
    ).toBeVisible();
  });

  test('an exported ZIP imports as a second project', async ({
    page,
    app,
  }, testInfo) => {
    await openSaga({page, app});
    await runMenuAction(page, 'Saga', 'Export project');
    const zipPath = testInfo.outputPath('Saga.zip');
    await (await confirmExport(page)).saveAs(zipPath);
    await openTabRoot(page, 'Projects');
    await getButton(page, 'Import').click();
    await pickZip({page, app}, zipPath);
    await confirmImport(page);
    await expect(getSheet(page)).toContainText('Saga 25 scenes · 20 words');
  });

  test('chosen chapters export as Markdown', async ({page, app}) => {
    await openSaga({page, app});
    await runMenuAction(page, 'Ebb', 'Export book');
    await chooseFormat(page, 'Markdown');
    await pressSheetButton(page, 'Chapters: All chapters');
    await pressSheetButton(page, 'Select none');
    await page.getByRole('checkbox', {name: /Market/, checked: false}).click();
    await pressSheetButton(page, 'Done');
    expect(await readDownload(await confirmExport(page))).toBe(
      '# Ebb\n\n## Market\n\nThe tide went out.\n',
    );
  });

  test('Word needs the name of the author', async ({page, app}) => {
    await openSaga({page, app});
    await runMenuAction(page, 'Ebb', 'Export book');
    await pressSheetButton(page, 'Export');
    await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  });

  test('the name of the author is remembered for the next export', async ({
    page,
    app,
  }) => {
    await openSaga({page, app});
    await runMenuAction(page, 'Ebb', 'Export book');
    await getSheet(page).getByRole('textbox').fill('Ilse Marrow');
    await confirmExport(page);
    await runMenuAction(page, 'Flood', 'Export book');
    expect((await confirmExport(page)).suggestedFilename()).toBe('Flood.docx');
  });

  test('an unreadable scene is named, and can be marked as a gap', async ({
    page,
    app,
  }) => {
    await openSaga({page, app}, {files: {[DOCK_PATH]: Buffer.from([0xe9])}});
    await runMenuAction(page, 'Ebb', 'Export book');
    await chooseFormat(page, 'Markdown');
    await pressSheetButton(page, 'Export');
    await expect(page.getByRole('alert')).toContainText('“dock” can’t be read');
    const download = await confirmExport(page, 'Export with gaps marked');
    expect(await readDownload(download)).toContain('“dock” is missing here');
  });
});

test.describe('dividing a long scene', () => {
  test('the editor offers it, and the new scenes appear in the outline', async ({
    page,
    app,
  }) => {
    await openDock({page, app}, LONG_BODY);
    await getButton(page, 'Divide').click();
    await pressSheetButton(page, 'Divide into 3 scenes');
    await expect(getSheet(page)).toBeHidden();
    await openTabRoot(page, 'Manuscript');
    await expect(getRow(page, 'The wreck at noon')).toBeVisible();
  });

  test('the offer can be declined', async ({page, app}) => {
    await openDock({page, app}, LONG_BODY);
    await getButton(page, 'Keep as one scene').click();
    await expect(getButton(page, 'Divide')).toBeHidden();
  });

  test('with nowhere to divide, the sheet says what to do', async ({
    page,
    app,
  }) => {
    const files = {[DOCK_PATH]: buildDockFile('Tide. '.repeat(10001))};
    await openSagaManuscript({page, app}, {files});
    await runMenuAction(page, 'Dock', 'Divide into scenes');
    await expect(getSheet(page)).toContainText('choose Scene break');
  });
});
