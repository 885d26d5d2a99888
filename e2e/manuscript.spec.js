import {expect, test} from './support/base';
import {
  createAct,
  createChapter,
  getButton,
  getRow,
  getSheet,
  openTab,
  pressSheetButton,
  runMenuAction,
  submitPrompt,
  switchBook,
} from './support/manuscript';
import {
  dragAbove,
  expectRowOrder,
  listRowTitles,
  startDrag,
} from './support/reorder';
import {
  buildCharacterFile,
  openSagaManuscript,
  SAGA_DIRECTORY,
} from './support/saga';

const INITIAL_ORDER =
  'Morning Harbour Dock Bell Market Stall Evening Causeway Wreck';

async function moveTo(page, title, destinationLabel) {
  await runMenuAction(page, title, 'Move to…');
  await getSheet(page).getByRole('radio', {name: destinationLabel}).click();
}

test.describe('the tree', () => {
  test.beforeEach(({page, app}) =>
    openSagaManuscript(
      {page, app},
      {files: buildCharacterFile('Ilse', 'Market')},
    ),
  );

  test('lists acts, chapters and scenes in order', async ({page}) => {
    await expectRowOrder(page, INITIAL_ORDER);
  });

  test('a tap collapses a chapter', async ({page}) => {
    await page
      .getByRole('button', {name: '1. Harbour 2 scenes · 8 words'})
      .click();
    await expectRowOrder(
      page,
      'Morning Harbour Market Stall Evening Causeway Wreck',
    );
  });

  test('a new chapter joins the newest act', async ({page}) => {
    await switchBook(page, 'Flood');
    await createAct(page, 'Dawn');
    await createChapter(page, 'Gate');
    await expectRowOrder(page, 'Night Tower Lamp Dawn Gate');
  });

  test('a new chapter expands its collapsed act', async ({page}) => {
    await page.getByRole('button', {name: /^Act II/}).click();
    await createChapter(page, 'Lighthouse');
    await expect(getButton(page, 'More for Lighthouse')).toBeVisible();
  });

  test('a scene can be renamed', async ({page}) => {
    await runMenuAction(page, 'Dock', 'Rename');
    await submitPrompt(page, 'Who? Me/You');
    await expect(getRow(page, 'Who? Me/You')).toBeVisible();
  });

  test("a chapter's status changes from its chip", async ({page}) => {
    await getButton(page, 'Status of Harbour: Draft').click();
    await page.getByRole('menuitem', {name: 'Final'}).click();
    await expect(getButton(page, 'Status of Harbour: Final')).toBeVisible();
  });

  test("a chapter's colour can be changed", async ({page}) => {
    await runMenuAction(page, 'Harbour', 'Colour');
    await page.getByRole('radio', {name: 'Rose'}).click();
    await runMenuAction(page, 'Harbour', 'Colour');
    await expect(page.getByRole('radio', {name: 'Rose'})).toBeChecked();
  });

  test('a scene drags into another chapter', async ({page}) => {
    await dragAbove(page, 'Dock', 'Stall');
    await expectRowOrder(
      page,
      'Morning Harbour Bell Market Dock Stall Evening Causeway Wreck',
    );
  });

  test('a chapter drags into another act with its scenes', async ({page}) => {
    await dragAbove(page, 'Causeway', 'Market');
    await expectRowOrder(
      page,
      'Morning Harbour Dock Bell Causeway Wreck Market Stall Evening',
    );
  });

  test('a drag opens no menu', async ({page}) => {
    await dragAbove(page, 'Bell', 'Dock');
    await expectRowOrder(
      page,
      'Morning Harbour Bell Dock Market Stall Evening Causeway Wreck',
    );
    await expect(getSheet(page)).toBeHidden();
  });

  test('"Move down" crosses into the next chapter', async ({page}) => {
    await runMenuAction(page, 'Bell', 'Move down');
    await expectRowOrder(
      page,
      'Morning Harbour Dock Market Bell Stall Evening Causeway Wreck',
    );
  });

  test('"Move to…" takes a scene to another book', async ({page}) => {
    await moveTo(page, 'Dock', 'Tower');
    await switchBook(page, 'Flood');
    await expectRowOrder(page, 'Night Tower Lamp Dock');
  });

  test('"Move to…" takes a chapter to another book', async ({page}) => {
    await moveTo(page, 'Market', 'Night');
    await switchBook(page, 'Flood');
    await expectRowOrder(page, 'Night Tower Lamp Market Stall');
  });

  test('a new order survives a restart', async ({page, app}) => {
    await runMenuAction(page, 'Evening', 'Move up');
    await expect(async () => {
      const {acts} = JSON.parse(
        await app.readFile(`${SAGA_DIRECTORY}/books/ebb/book.json`),
      );
      expect(acts[0].title).toBe('Evening');
    }).toPass();
    await app.restart();
    await openTab(page, 'Manuscript');
    await expectRowOrder(
      page,
      'Evening Causeway Wreck Morning Harbour Dock Bell Market Stall',
    );
  });

  test('deleting a chapter names the changes over time that go with it', async ({
    page,
  }) => {
    await runMenuAction(page, 'Market', 'Delete');
    await expect(getSheet(page)).toContainText(
      '1 change over time goes with it, for Ilse.',
    );
  });

  test('Undo brings a deleted chapter back to its position', async ({page}) => {
    await runMenuAction(page, 'Harbour', 'Delete');
    await pressSheetButton(page, 'Delete');
    await expect(getRow(page, 'Dock')).toBeHidden();
    await getButton(page, 'Undo').click();
    await expectRowOrder(page, INITIAL_ORDER);
  });

  test('the last act of a book cannot be deleted', async ({page}) => {
    await switchBook(page, 'Flood');
    await runMenuAction(page, 'Night', 'Delete');
    await expect(page.getByRole('alert')).toContainText('act');
    await expectRowOrder(page, 'Night Tower Lamp');
  });

  test('a failed save shows the banner here too', async ({page, app}) => {
    await app.setStorageFull(true);
    await runMenuAction(page, 'Dock', 'Move down');
    await expect(page.getByRole('alert')).toContainText(
      "Couldn't save — storage full",
    );
  });
});

test.describe('a long chapter', () => {
  const sceneTitles = Array.from({length: 60}, (_, index) => `S${index}`);
  test.beforeEach(({page, app}) =>
    openSagaManuscript(
      {page, app},
      {books: {Ebb: {Morning: {Harbour: sceneTitles}}}},
    ),
  );

  test('scrolls while a drag rests at the bottom edge', async ({page}) => {
    await startDrag(page, 'S0', page.viewportSize().height - 60);
    await expect(getButton(page, 'Add act to Ebb')).toBeInViewport();
    await page.mouse.up();
    await expect
      .poll(async () => (await listRowTitles(page)).slice(-2))
      .toEqual(['S59', 'S0']);
  });

  test('scrolls to a chapter added after it', async ({page}) => {
    await createChapter(page, 'Gate');
    await expect(getButton(page, 'Add scene to Gate')).toBeInViewport();
  });
});

test.describe('"Move to…" with many chapters', () => {
  const chapters = Object.fromEntries(
    Array.from({length: 80}, (_, index) => [`C${index}`, [`S${index}`]]),
  );
  test.beforeEach(({page, app}) =>
    openSagaManuscript(
      {page, app},
      {books: {Ebb: {Morning: chapters}, Flood: {Night: {Tower: ['Lamp']}}}},
    ),
  );

  test('can be searched', async ({page}) => {
    await runMenuAction(page, 'S0', 'Move to…');
    await getSheet(page).getByRole('searchbox').fill('c77');
    await getSheet(page).getByRole('radio').click();
    await expect(page.getByRole('status')).toHaveText('Moved to 78. C77');
  });

  test('opens at the current chapter', async ({page}) => {
    await switchBook(page, 'Flood');
    await runMenuAction(page, 'Lamp', 'Move to…');
    await expect(
      getSheet(page).getByRole('radio', {checked: true}),
    ).toBeInViewport();
  });
});
