import {getPage, typeAtEnd} from '../../e2e/support/editor';
import {
  createProject,
  getButton,
  getSheet,
  openProject,
  openScene,
  openTab,
  openTabRoot,
  pressSheetButton,
  runMenuAction,
} from '../../e2e/support/manuscript';
import {buildProjectFiles, SAGA_DIRECTORY} from '../../e2e/support/saga';

const LONG_TITLE = 'An exceedingly long title '.repeat(8).slice(0, 200);
const getFirstProject = page =>
  page.getByRole('button', {name: / books? /}).first();

async function openFirstProject({page}) {
  await getFirstProject(page).click();
  await getButton(page, 'Add book').waitFor();
}

/** Projects, Project Home and Recently deleted. */
export const states = [
  {
    name: 'list',
    sample: 'series',
    files: buildProjectFiles(),
    async reach({page}) {
      await openProject(page, 'The Salt Meridian');
      await openScene(page, 'The harbour at dawn');
      await typeAtEnd(getPage(page), ' Then the bell rang.');
      await openTabRoot(page, 'Projects');
      await page.getByRole('button', {name: 'Continue writing'}).waitFor();
    },
  },
  {
    name: 'list_unavailable_project',
    files: {
      ...buildProjectFiles(),
      'Projects/Future/project.json': '{"formatVersion": 99}',
    },
    reach: ({page}) => page.getByText('Unavailable').waitFor(),
  },
  {
    name: 'new_project_sheet',
    async reach({page, app}) {
      await app.setKeyboardSimulated(true);
      await getButton(page, 'New project').click();
      await getSheet(page).getByRole('textbox').fill('');
      await pressSheetButton(page, 'Create');
      await page.getByRole('alert').waitFor();
      await getSheet(page).getByRole('textbox').focus();
      await page.locator('html.has-keyboard').waitFor();
    },
  },
  {name: 'home', sample: 'series', reach: openFirstProject},
  {
    name: 'home_empty_long_name',
    reach: ({page}) => createProject(page, LONG_TITLE.trim()),
  },
  {
    name: 'home_warning_sheet',
    files: {
      ...buildProjectFiles(),
      [`${SAGA_DIRECTORY}/world/entities/ilse.json`]: '{"id":"e',
    },
    async reach({page}) {
      await openFirstProject({page});
      await getButton(page, 'Review').click();
      await getSheet(page).waitFor();
    },
  },
  {
    name: 'recently_deleted',
    files: buildProjectFiles(),
    async reach({page, app}) {
      await openFirstProject({page});
      await app.runInBackground(() =>
        app.removeFile(`${SAGA_DIRECTORY}/books/ebb/market/stall.md`),
      );
      await openTab(page, 'Manuscript');
      await runMenuAction(page, 'Harbour', 'Delete');
      await pressSheetButton(page, 'Delete');
      await openTab(page, 'Projects');
      await page.getByRole('button', {name: 'Recently deleted'}).click();
      await getButton(page, 'Restore Harbour').waitFor();
    },
  },
  {
    name: 'recently_deleted_empty',
    files: buildProjectFiles(),
    async reach({page}) {
      await openFirstProject({page});
      await getButton(page, 'Recently deleted').click();
      await page.getByText('Nothing deleted').waitFor();
    },
  },
];
