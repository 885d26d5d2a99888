import {expect, test} from './support/base';
import {
  expectParagraphs,
  getPage,
  openDock,
  typeAtEnd,
  waitUntilSaved,
} from './support/editor';
import {
  createFirstScene,
  createProject,
  getButton,
  goBack,
  openProject,
  openTab,
  openTabRoot,
} from './support/manuscript';

const getContinueCard = page =>
  page.getByRole('button', {name: 'Continue writing: Dock'});

// Leaves the caret after "Ash and ", in the middle of the scene.
async function editDock({page, app}) {
  await openDock({page, app}, 'Ash birch');
  await getPage(page).press('Control+Home');
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowRight']) {
    await page.keyboard.press(key);
  }
  await page.keyboard.type('and ');
  await waitUntilSaved(page);
}

async function expectCaretAfterEdit(page) {
  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type('silver ');
  await expectParagraphs(getPage(page), ['Ash and silver birch']);
}

test('a new scene opens with the caret in it', async ({page, app}) => {
  await app.open();
  await createFirstScene(page);
  await expect(getPage(page)).toBeFocused();
});

test('"Continue writing" returns to the caret after a restart', async ({
  page,
  app,
}) => {
  await editDock({page, app});
  await app.restart();
  await getContinueCard(page).click();
  await expectCaretAfterEdit(page);
});

test('"Continue writing" returns to an editor that is still open', async ({
  page,
  app,
}) => {
  await editDock({page, app});
  await openTabRoot(page, 'Projects');
  await getContinueCard(page).click();
  await expectCaretAfterEdit(page);
});

test('"Continue writing" reopens its project', async ({page, app}) => {
  await editDock({page, app});
  await openTabRoot(page, 'Projects');
  await createProject(page, 'Other');
  await goBack(page);
  await getContinueCard(page).click();
  await expectCaretAfterEdit(page);
});

test('Back from "Continue writing" shows the manuscript', async ({
  page,
  app,
}) => {
  await editDock({page, app});
  await app.restart();
  await getContinueCard(page).click();
  await goBack(page);
  await expect(page.getByRole('heading', {name: 'Manuscript'})).toBeVisible();
});

test('opening another project closes the editor of the previous one', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Ash');
  await openTabRoot(page, 'Projects');
  await createProject(page, 'Other');
  await openTab(page, 'Manuscript');
  await expect(page.getByRole('heading', {name: 'Add a book'})).toBeVisible();
});

test('reopening the same project keeps its editor', async ({page, app}) => {
  await openDock({page, app}, 'Ash');
  await openTabRoot(page, 'Projects');
  await openProject(page, 'Saga');
  await openTab(page, 'Manuscript');
  await expectParagraphs(getPage(page), ['Ash']);
});

test('the keyboard replaces the tabs', async ({page, app}) => {
  await openDock({page, app}, 'Ash');
  await app.setKeyboardSimulated(true);
  await getPage(page).click();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a covered screen is hidden from accessibility', async ({page, app}) => {
  await openDock({page, app}, 'Ash');
  await expect(getButton(page, 'Add to this book')).toHaveCount(0);
});

test('typing does not update the covered manuscript before a save', async ({
  page,
  app,
}) => {
  await page.clock.install();
  await openDock({page, app}, 'Ash');
  await page.clock.pauseAt(Date.now() + 60_000);
  await typeAtEnd(getPage(page), ' and birch');
  await expect(
    page.getByRole('button', {name: 'Dock, 1 word', includeHidden: true}),
  ).toBeAttached();
});
