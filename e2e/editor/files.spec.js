import {expect, test} from '../support/base';
import {
  buildDockFile,
  DOCK_PATH,
  expectDockBody,
  expectFileText,
  expectParagraphs,
  getPage,
  openDock,
  typeAtEnd,
  waitUntilSaved,
} from '../support/editor';
import {
  getButton,
  getRow,
  goBack,
  openTab,
  openTabRoot,
  pressSheetButton,
  runMenuAction,
} from '../support/manuscript';
import {openSagaManuscript} from '../support/saga';

test('an outside edit appears in the open scene', async ({page, app}) => {
  await openDock({page, app}, 'Old.\n');
  await app.runInBackground(() =>
    app.writeFile(DOCK_PATH, buildDockFile('Newer.\n')),
  );
  await expectParagraphs(getPage(page), ['Newer.']);
});

test('leaving the foreground saves at once', async ({page, app}) => {
  await openDock({page, app}, 'The gate\n');
  await typeAtEnd(getPage(page), ' fell.');
  await app.setActive(false);
  await expectDockBody(app, 'The gate fell.\n');
});

test('an emptied file offers its newest version', async ({page, app}) => {
  await openDock({page, app}, 'The gate\n');
  await typeAtEnd(getPage(page), ' fell.');
  await waitUntilSaved(page);
  await app.runInBackground(() => app.writeFile(DOCK_PATH, ''));

  await getButton(page, 'Restore').click();

  await expectParagraphs(getPage(page), ['The gate fell.']);
  await expect(page.getByText('This scene’s file is now empty')).toBeHidden();
});

test('a scene whose file disappears can be restored and edited', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Ash\n');
  await app.runInBackground(() => app.removeFile(DOCK_PATH));
  await expect(getButton(page, 'Bold')).toBeDisabled();

  await getButton(page, 'Restore the newest version').click();

  await typeAtEnd(getPage(page), 'es');
  await expectFileText(app, DOCK_PATH, 'Ashes');
});

test('a scene deleted from another tab can be restored', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Ash\n');
  await openTab(page, 'Projects');
  await runMenuAction(page, 'Ebb', 'Delete');
  await pressSheetButton(page, 'Delete');
  await openTab(page, 'Manuscript');
  await expect(page.getByText('This scene was deleted')).toBeVisible();

  await getButton(page, 'Open Recently deleted').click();
  await page.getByRole('button', {name: /^Restore/}).click();
  await goBack(page);

  await expectParagraphs(getPage(page), ['Ash']);
});

test('a file that is not UTF-8 names the cause, and opens once it is fixed', async ({
  page,
  app,
}) => {
  await openSagaManuscript(
    {page, app},
    {files: {[DOCK_PATH]: Buffer.from('Café', 'latin1')}},
  );
  await getRow(page, 'dock').click();
  await expect(
    page.getByText('isn’t saved in the UTF-8 encoding'),
  ).toBeVisible();
  await expect(getPage(page)).toBeHidden();

  await app.writeFile(DOCK_PATH, 'Café');
  await getButton(page, 'Rescan project files').click();

  await expectParagraphs(getPage(page), ['Café']);
});

test('a scene that fails to open can be tried again', async ({page, app}) => {
  await openSagaManuscript({page, app});
  await getRow(page, 'Dock').waitFor();
  await app.removeFile(DOCK_PATH);
  await getRow(page, 'Dock').click();
  await expect(page.getByText('Couldn’t open this text')).toBeVisible();

  await app.writeFile(DOCK_PATH, buildDockFile('Back.\n'));
  await getButton(page, 'Try again').click();

  await expectParagraphs(getPage(page), ['Back.']);
});

test('deleting the project closes its editor', async ({page, app}) => {
  await openDock({page, app}, 'Ash\n');
  await typeAtEnd(getPage(page), 'es');
  await openTabRoot(page, 'Projects');
  await runMenuAction(page, 'Saga', 'Delete');
  await pressSheetButton(page, 'Delete');
  await openTab(page, 'Manuscript');
  await expect(page.getByText('Start with a project')).toBeVisible();
  expect(await app.listFiles(/^Projects\/Saga\//)).toEqual([]);
});
