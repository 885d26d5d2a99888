import {expect, test} from '../support/base';
import {
  expectDockBody,
  expectFileText,
  expectParagraphs,
  getPage,
  openDock,
  placeCaretAfter,
  selectText,
  splitWith,
  typeAtEnd,
} from '../support/editor';
import {getButton} from '../support/manuscript';
import {SAGA_DIRECTORY} from '../support/saga';

const LANDSCAPE = {width: 844, height: 390};

async function getPaneBoxes(page) {
  return Promise.all(
    (await getPage(page).all()).map(input => input.boundingBox()),
  );
}

test('the status bar and toolbar follow the active pane', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Cold tea.\n');
  await splitWith(page, 'Lamp');
  await selectText(getPage(page, 'Lamp'), 'tide');
  await expect(page.getByText('4 words · 1 min')).toBeVisible();
  await getButton(page, 'Bold').click();
  await expectFileText(
    app,
    `${SAGA_DIRECTORY}/books/flood/tower/lamp.md`,
    'The **tide** went out.',
  );
});

test('the same scene in both panes is one text with both edits', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'gate\n');
  await splitWith(page, 'Dock');
  await typeAtEnd(getPage(page).first(), ' fell.');
  await getPage(page).last().press('Control+Home');
  await page.keyboard.type('The ');
  await expectParagraphs(getPage(page).first(), ['The gate fell.']);
  await expectDockBody(app, 'The gate fell.\n');
});

test('panes are stacked on a phone and side by side in landscape', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Cold tea.\n');
  await splitWith(page, 'Lamp');
  const [top, bottom] = await getPaneBoxes(page);
  expect(bottom.y).toBeGreaterThan(top.y + top.height);

  await page.setViewportSize(LANDSCAPE);

  await expect
    .poll(async () => (await getPaneBoxes(page))[1].x)
    .toBeGreaterThanOrEqual(LANDSCAPE.width / 2 - 1);
});

test('rotating keeps unsaved text and the caret', async ({page, app}) => {
  await openDock({page, app}, 'Cold tea.\n');
  await splitWith(page, 'Lamp');
  await placeCaretAfter(getPage(page, 'Lamp'), 'The ');
  await page.keyboard.type('lo');
  await page.setViewportSize(LANDSCAPE);
  await page.keyboard.type('w ');
  await expectParagraphs(getPage(page, 'Lamp'), ['The low tide went out.']);
});

test('with the keyboard up on a small phone, the active pane keeps four lines', async ({
  page,
  app,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await openDock({page, app}, 'Cold tea.\n');
  await splitWith(page, 'Lamp');
  await app.setKeyboardSimulated(true);
  await getPage(page, 'Lamp').click();
  await getButton(page, 'Hide keyboard').waitFor();
  const [, activeBox] = await getPaneBoxes(page);
  expect(activeBox.height).toBeGreaterThanOrEqual(4 * 29);
});

test('a pane can change its scene', async ({page, app}) => {
  await openDock({page, app}, 'Cold tea.\n');
  await splitWith(page, 'Lamp');
  await getButton(page, 'Change scene: Lamp').click();
  await page.getByRole('radio', {name: 'Wreck'}).click();
  await expect(getPage(page, 'Wreck')).toBeVisible();
  await expect(getPage(page, 'Dock')).toBeVisible();
});

test('closing the active pane saves it and moves the caret to the other', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Ash\n');
  await splitWith(page, 'Lamp');
  await typeAtEnd(getPage(page, 'Dock'), 'es');
  await getButton(page, 'Close pane: Dock').click();
  await expect(getPage(page, 'Lamp')).toBeFocused();
  await expectDockBody(app, 'Ashes\n');
});
