import {buildDockFile, DOCK_PATH, getPage} from '../../e2e/support/editor';
import {
  createProject,
  getButton,
  getSheet,
  openProject,
  openScene,
  pressSheetButton,
  runMenuAction,
} from '../../e2e/support/manuscript';
import {buildProjectFiles} from '../../e2e/support/saga';
import {
  buildManyFiles,
  buildZipFile,
  chooseFormat,
  confirmImport,
  DRAFT_FILES,
  LONG_BODY,
  pickZip,
  reviewZip,
} from '../../e2e/support/transfer';

const LONG_NAME = 'An exceedingly long name '.repeat(8).trim();
const LATIN_1_TEXT = Buffer.from('café', 'latin1');
const MIXED_FILES = {
  ...DRAFT_FILES,
  '2 Market/Café.md': LATIN_1_TEXT,
  '.git/HEAD': '',
  [`Research/${LONG_NAME}.pdf`]: '',
  ...Object.fromEntries(
    Array.from({length: 40}, (_, index) => [`Maps/${index + 1}.jpg`, '']),
  ),
};

const buildSagaFiles = dockContent => ({
  ...buildProjectFiles(),
  [DOCK_PATH]: dockContent,
});
const waitForField = page => getSheet(page).getByRole('textbox').waitFor();

async function openBookExport({page}) {
  await openProject(page, 'The Salt Meridian');
  await runMenuAction(page, 'Low Water', 'Export book');
  await waitForField(page);
}

async function openLongScene({page}) {
  await openProject(page, 'Saga');
  await openScene(page, 'Dock');
  await getPage(page).waitFor();
}

async function openDivideSheet({page}) {
  await openLongScene({page});
  await getButton(page, 'Divide').click();
  await getSheet(page).waitFor();
}

/** Import, export and the division of a long scene. */
export const states = [
  {
    name: 'import_source',
    async reach({page}) {
      await getButton(page, 'Import').click();
      await getSheet(page).waitFor();
    },
  },
  {
    name: 'import_refused',
    async reach({page, app}) {
      await reviewZip({page, app}, {'Outline.docx': ''});
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'import_review_book',
    files: buildProjectFiles(),
    async reach({page, app}) {
      await openProject(page, 'Saga');
      await runMenuAction(page, 'Saga', 'Import a book');
      await pickZip({page, app}, buildZipFile(DRAFT_FILES));
      await waitForField(page);
    },
  },
  {
    name: 'import_review_keyboard',
    async reach({page, app}) {
      await app.setKeyboardSimulated(true);
      await reviewZip({page, app}, DRAFT_FILES);
      await getSheet(page).getByRole('textbox').fill('');
      await page.locator('html.has-keyboard').waitFor();
      await pressSheetButton(page, 'Import');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'import_progress',
    async reach({page, app}) {
      await reviewZip({page, app}, buildManyFiles());
      await pressSheetButton(page, 'Import');
      await page.getByText(/^[1-9]\d%$/).waitFor();
    },
  },
  {
    name: 'import_result_overfull',
    async reach({page, app}) {
      await reviewZip({page, app}, MIXED_FILES, `${LONG_NAME}.zip`);
      await confirmImport(page);
    },
  },
  {name: 'export_word', sample: 'series', reach: openBookExport},
  {
    name: 'export_word_keyboard',
    sample: 'series',
    async reach({page, app}) {
      await app.setKeyboardSimulated(true);
      await openBookExport({page});
      await getSheet(page).getByRole('textbox').fill('Ilse Marrow');
      await page.locator('html.has-keyboard').waitFor();
    },
  },
  {
    name: 'export_chapters',
    sample: 'series',
    async reach({page}) {
      await openBookExport({page});
      await pressSheetButton(page, 'Chapters: All chapters');
      await page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'export_zip',
    sample: 'series',
    async reach({page}) {
      await openProject(page, 'The Salt Meridian');
      await page.getByRole('button', {name: /^Export/}).click();
      await getSheet(page).waitFor();
    },
  },
  {
    name: 'export_empty',
    async reach({page}) {
      await createProject(page);
      await runMenuAction(page, 'Saga', 'Export project');
      await chooseFormat(page, 'Markdown');
    },
  },
  {
    name: 'export_unreadable',
    files: buildSagaFiles(LATIN_1_TEXT),
    async reach({page}) {
      await openProject(page, 'Saga');
      await runMenuAction(page, 'Ebb', 'Export book');
      await chooseFormat(page, 'Markdown');
      await pressSheetButton(page, 'Export');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'divide_offer',
    files: buildSagaFiles(buildDockFile(LONG_BODY)),
    reach: openLongScene,
  },
  {
    name: 'divide_preview',
    files: buildSagaFiles(buildDockFile(LONG_BODY)),
    reach: openDivideSheet,
  },
  {
    name: 'divide_nowhere',
    files: buildSagaFiles(buildDockFile(LONG_BODY.replace(/^[#*].*/gm, ''))),
    reach: openDivideSheet,
  },
];
