import {expect, test} from '../support/base';
import {
  expectDockBody,
  getPage,
  openDock,
  placeCaretAfter,
  typeAtEnd,
} from '../support/editor';
import {getButton, pressSheetButton} from '../support/manuscript';

const BODY = 'They came to the the wall.\n';

async function openSuggestion(page) {
  await placeCaretAfter(getPage(page), 'the the');
  await getButton(page, 'Suggestion: Change “the the” to “the”').click();
}

test('Replace applies a suggestion', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await openSuggestion(page);
  await pressSheetButton(page, 'Replace');
  await expectDockBody(app, 'They came to the wall.\n');
});

test('Ignore keeps the text and drops the chip', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await openSuggestion(page);
  await pressSheetButton(page, 'Ignore');
  await expect(getPage(page)).toBeFocused();
  await expect(page.getByText('6 words · 1 min')).toBeVisible();
});

test('a mistake is flagged while it is typed', async ({page, app}) => {
  await openDock({page, app}, 'She\n');
  await typeAtEnd(getPage(page), ' could of gone');
  await placeCaretAfter(getPage(page), 'could of');
  await expect(
    page.getByRole('button', {name: /^Suggestion: .*could have/}),
  ).toBeVisible();
});
