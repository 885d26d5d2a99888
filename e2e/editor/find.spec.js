import {expect, test} from '../support/base';
import {
  expectDockBody,
  getPage,
  openDock,
  runSceneMenuAction,
  selectText,
} from '../support/editor';
import {getButton} from '../support/manuscript';

const BODY = 'Tam rowed. Tam’s arms ached.\n\nThen tam slept.\n';

async function findText(page, query) {
  await runSceneMenuAction(page, 'Find and replace');
  await expect(page.getByRole('searchbox', {name: 'Find'})).toBeFocused();
  await page.keyboard.type(query);
}

test('the arrows step through the matches and wrap around', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await findText(page, 'tam');
  await expect(page.getByText('1 of 3')).toBeVisible();
  await getButton(page, 'Next match').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await getButton(page, 'Previous match').click();
  await getButton(page, 'Previous match').click();
  await expect(page.getByText('3 of 3')).toBeVisible();
});

test('a straight quote finds a curly one', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await findText(page, "Tam's");
  await expect(page.getByText('1 of 1')).toBeVisible();
});

test('without a match there is nothing to replace', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await findText(page, 'Ilse');
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(getButton(page, 'Replace all')).toBeDisabled();
});

test('Replace changes only the current match', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await findText(page, 'tam');
  await page.getByLabel('Replace with').fill('Pia');
  await getButton(page, 'Replace').click();
  await expectDockBody(app, BODY.replace('Tam', 'Pia'));
});

test('Replace all is one undo step', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await findText(page, 'tam');
  await page.getByLabel('Replace with').fill('Pia');
  await getButton(page, 'Replace all').click();
  await expectDockBody(app, BODY.replace(/tam/gi, 'Pia'));
  await getButton(page, 'Undo').click();
  await expectDockBody(app, BODY);
});

test('the search starts from the selected words', async ({page, app}) => {
  await openDock({page, app}, BODY);
  await selectText(getPage(page), 'arms');
  await runSceneMenuAction(page, 'Find and replace');
  await expect(page.getByRole('searchbox', {name: 'Find'})).toHaveValue('arms');
});

test('Esc closes the bar and leaves the match selected for typing', async ({
  page,
  app,
}) => {
  await openDock({page, app}, BODY);
  await getPage(page).click();
  await findText(page, 'rowed');
  await page.keyboard.press('Escape');
  await expect(getPage(page)).toBeFocused();
  await page.keyboard.type('swam');
  await expectDockBody(app, BODY.replace('rowed', 'swam'));
});

test.describe('footnotes', () => {
  const FOOTNOTE_BODY =
    'Tam rowed.[^1] Then Tam slept.\n\n[^1]: In Tam’s own boat.\n\n[^2]: Tam was ten.\n';

  test('the bar shows a footnote while its match is current', async ({
    page,
    app,
  }) => {
    await openDock({page, app}, FOOTNOTE_BODY);
    await findText(page, 'tam');
    await getButton(page, 'Next match').click();
    await expect(page.getByText('2 of 4')).toBeVisible();
    await expect(page.getByText('Footnote 1')).toBeVisible();
    await expect(page.getByText('In Tam’s own boat.')).toBeVisible();
    await getButton(page, 'Next match').click();
    await expect(page.getByText('In Tam’s own boat.')).toBeHidden();
  });

  test('the page scrolls to the marker of a match', async ({page, app}) => {
    const filler = 'Dusk.\n\n'.repeat(80);
    await openDock(
      {page, app},
      `${filler}Dawn.[^1]\n\n${filler}[^1]: A boat.\n`,
    );
    await findText(page, 'boat');
    await expect(getPage(page).getByText('¹')).toBeInViewport({ratio: 1});
  });

  test('the bar says that a footnote has no marker', async ({page, app}) => {
    await openDock({page, app}, FOOTNOTE_BODY);
    await findText(page, 'was ten');
    await expect(page.getByText('Footnote with no marker')).toBeVisible();
  });

  test('Replace changes a match in a footnote', async ({page, app}) => {
    await openDock({page, app}, FOOTNOTE_BODY);
    await findText(page, 'boat');
    await page.getByLabel('Replace with').fill('skiff');
    await getButton(page, 'Replace').click();
    await expectDockBody(app, FOOTNOTE_BODY.replace('boat', 'skiff'));
  });

  test('Replace all changes the page and its footnotes in one undo step', async ({
    page,
    app,
  }) => {
    await openDock({page, app}, FOOTNOTE_BODY);
    await findText(page, 'tam');
    await page.getByLabel('Replace with').fill('Pia');
    await getButton(page, 'Replace all').click();
    await expectDockBody(app, FOOTNOTE_BODY.replace(/Tam/g, 'Pia'));
    await getButton(page, 'Undo').click();
    await expectDockBody(app, FOOTNOTE_BODY);
  });

  test('Esc leaves the caret at the marker, whose chip opens the footnote', async ({
    page,
    app,
  }) => {
    await openDock({page, app}, FOOTNOTE_BODY);
    await getPage(page).click();
    await findText(page, 'boat');
    await page.keyboard.press('Escape');
    await expect(
      getButton(page, 'Footnote 1: In Tam’s own boat.'),
    ).toBeVisible();
  });
});
