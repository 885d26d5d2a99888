import {expect} from './base';
import {getButton, getRow, getSheet, pressSheetButton} from './manuscript';
import {openSagaManuscript, SAGA_DIRECTORY} from './saga';

const SAVE_TIMEOUT_MS = 10_000;

/** The file of the scene that `openDock` opens. */
export const DOCK_PATH = `${SAGA_DIRECTORY}/books/ebb/harbour/dock.md`;

/** Returns the text of Dock's file with the Markdown `body`. */
export function buildDockFile(body) {
  return `---\nid: dock\ntitle: Dock\n---\n${body}`;
}

/** Returns Dock's comments file for `[{quote, text, resolved}]`, as `{path: text}`. */
export function buildDockComments(comments) {
  const records = comments.map(({quote, text, resolved = false}, index) => ({
    id: `comment${index}`,
    anchorStart: 0,
    anchorEnd: quote.length,
    quote,
    text,
    resolved,
  }));
  return {
    [`${SAGA_DIRECTORY}/comments/dock.json`]: JSON.stringify({
      id: 'dock',
      comments: records,
    }),
  };
}

/** Locates the page of the scene called `title`, or every visible page. */
export function getPage(page, title) {
  const name = title ? `Text of ${title}` : /^(Text of|Notes on) /;
  return page.getByRole('textbox', {name, exact: true});
}

/** Starts the app with Saga, and opens its scene Dock, which holds `body`. */
export async function openDock({page, app}, body, files) {
  await openSagaManuscript(
    {page, app},
    {files: {[DOCK_PATH]: buildDockFile(body), ...files}},
  );
  await getRow(page, 'Dock').click();
  await getPage(page).waitFor();
}

/** Waits until the page locator `input` shows exactly these paragraphs. */
export async function expectParagraphs(input, expectedParagraphs) {
  await expect
    .poll(() =>
      input.evaluate(root => [...root.children].map(node => node.textContent)),
    )
    .toEqual(expectedParagraphs);
}

/** Puts the caret at the end of the page locator `input`, and types `text`. */
export async function typeAtEnd(input, text) {
  await input.press('Control+End');
  await input.pressSequentially(text);
}

/** Selects the first `text` in the page locator `input`, as a finger would. */
export async function selectText(input, text) {
  await input.focus();
  await input.evaluate((root, expectedText) => {
    const start = root.textContent.indexOf(expectedText);
    if (start === -1) {
      throw new Error(`Not in the page: text=${expectedText}`);
    }
    function findBoundary(offset, isStart) {
      const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      let remainingLength = offset;
      while (walker.nextNode().length < remainingLength + Number(isStart)) {
        remainingLength -= walker.currentNode.length;
      }
      return [walker.currentNode, remainingLength];
    }
    return new Promise(resolve => {
      getSelection().setBaseAndExtent(
        ...findBoundary(start, true),
        ...findBoundary(start + expectedText.length, false),
      );
      requestAnimationFrame(() => setTimeout(resolve));
    });
  }, text);
}

/** Puts the caret right after the first `text` in the page locator `input`. */
export async function placeCaretAfter(input, text) {
  await selectText(input, text);
  await input.page().keyboard.press('ArrowRight');
}

/** Runs an action of the editor header's menu. */
export async function runSceneMenuAction(page, label) {
  await getButton(page, 'Scene menu').click();
  await pressSheetButton(page, label);
}

/** Opens the scene called `title` in a second pane. */
export async function splitWith(page, title) {
  await getButton(page, 'Split view').click();
  await page.getByRole('radio', {name: title, exact: true}).click();
  await expect(getPage(page)).toHaveCount(2);
}

/** Waits until the header says that the text is saved. */
export async function waitUntilSaved(page) {
  await expect(
    page.getByText(/· Saved$/).filter({visible: true}),
  ).toBeVisible();
}

/** Waits until the file at `path` contains `expectedText`. */
export async function expectFileText(app, path, expectedText) {
  // The file is briefly absent during a save, and `poll` would not retry that.
  await expect(async () => {
    expect(await app.readFile(path)).toContain(expectedText);
  }).toPass({timeout: SAVE_TIMEOUT_MS});
}

/** Waits until Dock's file has exactly the Markdown `expectedBody`. */
export async function expectDockBody(app, expectedBody) {
  const expectedText = buildDockFile(expectedBody);
  await expectFileText(app, DOCK_PATH, expectedText);
  expect(await app.readFile(DOCK_PATH)).toBe(expectedText);
}

/** Chooses a style from the toolbar's paragraph menu. */
export async function chooseParagraphStyle(page, name) {
  await getButton(page, 'Paragraph style').click();
  await page.getByRole('menuitem', {name}).click();
}

/** Fills the open comment or footnote sheet, and presses its button `label`. */
export async function submitAnnotation(page, text, label = 'Add') {
  await getSheet(page).getByRole('textbox').fill(text);
  await pressSheetButton(page, label);
}

/** Comments on the first `quote` in the only page, and waits for the caret. */
export async function addComment(page, quote, text) {
  await selectText(getPage(page), quote);
  await getButton(page, 'Add comment').click();
  await submitAnnotation(page, text);
  await expect(getPage(page)).toBeFocused();
}
