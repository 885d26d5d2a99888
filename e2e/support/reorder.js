import {expect} from './base';
import {getButton} from './manuscript';

const HANDLE_PREFIX = 'More for ';
const DRAG_STEP_COUNT = 8;

/** Resolves to the titles of the rows that have a menu, from top to bottom. */
export async function listRowTitles(page) {
  const labels = await page
    .getByRole('button', {name: HANDLE_PREFIX})
    .evaluateAll(handles =>
      handles
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map(handle => handle.getAttribute('aria-label')),
    );
  return labels.map(label => label.slice(HANDLE_PREFIX.length));
}

/** Waits until the rows are `expectedTitles`, separated by spaces. */
export async function expectRowOrder(page, expectedTitles) {
  await expect
    .poll(async () => (await listRowTitles(page)).join(' '))
    .toBe(expectedTitles);
}

/** Presses the handle of the row called `title` and moves it to `y`, still pressed. */
export async function startDrag(page, title, y) {
  const handle = getButton(page, HANDLE_PREFIX + title);
  await handle.hover();
  const {x, width} = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y, {steps: DRAG_STEP_COUNT});
}

/** Drags the row called `title` to the top edge of the row called `targetTitle`. */
export async function dragAbove(page, title, targetTitle) {
  const {y} = await getButton(page, HANDLE_PREFIX + targetTitle).boundingBox();
  await startDrag(page, title, y);
  await page.mouse.up();
}
