import {expect, test} from '../support/base';
import {
  expectParagraphs,
  getPage,
  openDock,
  placeCaretAfter,
  typeAtEnd,
} from '../support/editor';
import {getButton} from '../support/manuscript';

const EXITS = {
  'a tap on the top edge': ({page}) =>
    getButton(page, 'Leave focus mode').click(),
  Esc: ({page}) => page.keyboard.press('Escape'),
  "Android's back button": ({app}) => app.pressBack(),
};

for (const [name, exitFocusMode] of Object.entries(EXITS)) {
  test(`${name} leaves focus mode with the caret where it was`, async ({
    page,
    app,
  }) => {
    await openDock({page, app}, 'The gate fell.\n');
    await placeCaretAfter(getPage(page), 'The ');
    await getButton(page, 'Focus mode').click();
    await expect(page.getByRole('toolbar')).toBeHidden();

    await exitFocusMode({page, app});

    await expect(page.getByRole('toolbar')).toBeVisible();
    await page.keyboard.type('old ');
    await expectParagraphs(getPage(page), ['The old gate fell.']);
  });
}

test('a failed save is shown in focus mode', async ({page, app}) => {
  await openDock({page, app}, 'Ash\n');
  await getButton(page, 'Focus mode').click();
  await app.setStorageFull(true);
  await typeAtEnd(getPage(page), 'es');
  await expect(page.getByRole('alert')).toContainText('storage full');
});
