import {
  createBook,
  createProject,
  getButton,
  getSheet,
  openProject,
  openTab,
  runMenuAction,
} from '../../e2e/support/manuscript';
import {startDrag} from '../../e2e/support/reorder';
import {
  buildCharacterFile,
  buildProjectFiles,
  SAGA_DIRECTORY,
} from '../../e2e/support/saga';

const buildLongTitle = word =>
  `${word} `.padEnd(200, 'of great length ').trim();
const SAGA_FILES = {
  ...buildProjectFiles(),
  ...buildCharacterFile('Ilse', 'Harbour'),
};

async function openManuscript(page, projectName = 'Saga') {
  await openProject(page, projectName);
  await openTab(page, 'Manuscript');
  await getButton(page, 'Add to this book').waitFor();
}

function createSheetState(name, openSheet) {
  return {
    name,
    files: SAGA_FILES,
    async reach({page}) {
      await openManuscript(page);
      await openSheet(page);
      await getSheet(page).waitFor();
    },
  };
}

/** Manuscript and its sheets. */
export const states = [
  {
    name: 'tree',
    sample: 'series',
    reach: ({page}) => openManuscript(page, 'The Salt Meridian'),
  },
  {
    name: 'empty',
    async reach({page}) {
      await createProject(page);
      await createBook(page);
      await page.getByText('Add a chapter').waitFor();
    },
  },
  {
    name: 'long_titles',
    files: buildProjectFiles({
      [buildLongTitle('Volume')]: {
        [buildLongTitle('Part')]: {
          [buildLongTitle('Episode')]: [buildLongTitle('Moment'), 'Bell'],
        },
      },
    }),
    reach: ({page}) => openManuscript(page),
  },
  {
    name: 'warning_and_failed_save',
    files: {
      ...SAGA_FILES,
      [`${SAGA_DIRECTORY}/books/ebb/harbour/dock.md`]:
        '---\ntitle: Part 2: Ash\n---\nKeep me.',
    },
    async reach({page, app}) {
      await openManuscript(page);
      await app.setStorageFull(true);
      await runMenuAction(page, 'Harbour', 'Move down');
      await getButton(page, 'Share the text').waitFor();
    },
  },
  {
    name: 'unavailable',
    files: SAGA_FILES,
    async reach({page, app}) {
      await openManuscript(page);
      await app.runInBackground(() => app.removeFile(SAGA_DIRECTORY));
      await getButton(page, 'Try again').waitFor();
    },
  },
  {
    name: 'move_to_long_list',
    sample: 'large',
    async reach({page}) {
      await openManuscript(page, 'The Long Series');
      await runMenuAction(page, 'Scene 1', 'Move to…');
      await page.getByRole('searchbox').waitFor();
    },
  },
  {
    name: 'dragging',
    files: SAGA_FILES,
    async reach({page}) {
      await openManuscript(page);
      const {y} = await getButton(page, 'More for Dock').boundingBox();
      await startDrag(page, 'Bell', y - 10);
    },
  },
  createSheetState('scene_menu', page =>
    getButton(page, 'More for Bell').click(),
  ),
  createSheetState('scene_details', page =>
    runMenuAction(page, 'Dock', 'Scene details'),
  ),
  createSheetState('move_to', page => runMenuAction(page, 'Dock', 'Move to…')),
  createSheetState('color', page => runMenuAction(page, 'Harbour', 'Colour')),
  createSheetState('delete_confirmation', page =>
    runMenuAction(page, 'Harbour', 'Delete'),
  ),
  createSheetState('book_switcher', page =>
    page.getByRole('button', {name: 'Switch book'}).click(),
  ),
];
