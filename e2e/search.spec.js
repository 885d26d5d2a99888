import {expect, test} from './support/base';
import {buildDockComments, getPage} from './support/editor';
import {buildDockFiles} from './support/history';
import {getButton, goBack} from './support/manuscript';
import {openSaga} from './support/saga';
import {searchAllBooks} from './support/search';

async function searchSaga({page, app}, dockBody, query) {
  await openSaga({page, app}, {files: buildDockFiles(dockBody)});
  await searchAllBooks(page, query);
}

test('a search covers every book', async ({page, app}) => {
  await searchSaga({page, app}, 'Dusk.', 'TIDE');
  await expect(
    page.getByRole('heading', {name: '4 matches · 4 scenes'}),
  ).toBeVisible();
  await expect(page.getByText('Flood · 1. Tower')).toBeVisible();
});

test('a straight quote finds a curly one', async ({page, app}) => {
  await searchSaga({page, app}, '“It’s late.”', '"it\'s');
  await expect(getButton(page, '“It’s late.”')).toBeVisible();
});

test('an excerpt opens its scene at the match', async ({page, app}) => {
  await searchSaga(
    {page, app},
    `${'Dusk.\n\n'.repeat(80)}A *lantern* burned.`,
    'lantern',
  );
  await getButton(page, 'A lantern burned.').click();
  await expect(page.getByRole('textbox').getByText('lantern')).toBeInViewport();
});

test("a scene's title opens it at its first match", async ({page, app}) => {
  await searchSaga(
    {page, app},
    `${'Dusk.\n\n'.repeat(80)}A lantern.`,
    'lantern',
  );
  await page.getByRole('button', {name: /^Dock/}).click();
  await expect(page.getByRole('textbox').getByText('lantern')).toBeInViewport();
});

test('results include an edit made after opening an excerpt', async ({
  page,
  app,
}) => {
  await searchSaga({page, app}, 'A lantern.', 'lantern');
  await getButton(page, 'A lantern.').click();
  await page.getByRole('textbox').fill('A candle.');
  await goBack(page);
  await expect(page.getByText('No matches')).toBeVisible();
});

test("a scene's further matches are shown on request", async ({page, app}) => {
  await searchSaga({page, app}, 'A gull.\n\n'.repeat(6), 'gull');
  await expect(getButton(page, 'A gull.')).toHaveCount(3);
  await getButton(page, 'Show 3 more').click();
  await expect(getButton(page, 'A gull.')).toHaveCount(6);
});

test("a footnote's excerpt opens its scene at the marker", async ({
  page,
  app,
}) => {
  await searchSaga(
    {page, app},
    `${'Dusk.\n\n'.repeat(80)}Dawn.[^a]\n\n[^a]: By a lantern.`,
    'lantern',
  );
  await getButton(page, 'Footnote 1 By a lantern.').click();
  await expect(getPage(page).getByText('¹')).toBeInViewport();
});

test('a footnote without a marker opens its scene', async ({page, app}) => {
  await searchSaga({page, app}, 'Dawn.\n\n[^a]: By a lantern.', 'lantern');
  await getButton(page, 'Footnote with no marker By a lantern.').click();
  await expect(getPage(page, 'Dock')).toBeVisible();
});

test("a comment's excerpt opens its scene at the commented words", async ({
  page,
  app,
}) => {
  const files = {
    ...buildDockFiles(`${'Dusk.\n\n'.repeat(80)}A gull cried.`),
    ...buildDockComments([{quote: 'gull', text: 'Or a lantern?'}]),
  };
  await openSaga({page, app}, {files});
  await searchAllBooks(page, 'lantern');
  await getButton(page, 'Comment Or a lantern?').click();
  await expect(getPage(page).getByText('gull')).toBeInViewport();
});

test('a footnote that a search opens has its chip', async ({page, app}) => {
  await searchSaga({page, app}, 'Dawn.[^a]\n\n[^a]: By a lantern.', 'lantern');
  await getButton(page, 'Footnote 1 By a lantern.').click();
  await expect(page.getByRole('button', {name: /^Footnote 1:/})).toBeVisible();
});
