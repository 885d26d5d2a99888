import {expect, test} from '../support/base';
import {getPage, waitUntilSaved} from '../support/editor';
import {createFirstScene} from '../support/manuscript';

const TEN_WORDS = 'The tide went out and it did not come back';

test('ten words in a first scene are counted and saved to a file', async ({
  page,
  app,
}) => {
  await app.open();
  await createFirstScene(page);
  await expect(getPage(page, 'Scene 1')).toBeFocused();

  await page.keyboard.type(TEN_WORDS);

  await expect(page.getByText('10 words · 1 min')).toBeVisible();
  await waitUntilSaved(page);
  const scenePath = await app.waitForFile(/^Projects\/Saga\/books\/.*\.md$/i);
  expect(await app.readFile(scenePath)).toContain(TEN_WORDS);
});
