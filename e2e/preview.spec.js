import {expect, test} from './support/base';

test('files survive a reload', async ({app}) => {
  await app.open({files: {'Notes/first.md': 'Dusk.'}});
  await app.renameFile('Notes/first.md', 'Notes/second.md');
  await app.restart();
  expect(await app.listFiles(/^Notes/)).toEqual(['Notes/second.md']);
});

test('writes that start as the page closes survive', async ({page, app}) => {
  await app.open();
  await page.evaluate(() =>
    window.addEventListener('pagehide', async () => {
      await window.deckleDev.writeFile('Notes/draft.tmp', 'Dusk.');
      await window.deckleDev.renameFile('Notes/draft.tmp', 'Notes/draft.md');
    }),
  );
  await app.restart();
  expect(await app.readFile('Notes/draft.md')).toBe('Dusk.');
});

test.describe('in a wide window', () => {
  test.use({viewport: {width: 1440, height: 900}});

  async function openWorkbench(page) {
    await page.goto('/');
    const frame = page.getByTitle('Deckle', {exact: true}).contentFrame();
    await frame.getByText('Create your first project').waitFor();
    return frame;
  }

  const pressButton = (page, name) =>
    page.getByRole('button', {name}).first().click();

  test("the app's window has the size of the chosen device", async ({page}) => {
    const frame = await openWorkbench(page);
    await pressButton(page, 'Landscape');
    const getSize = () =>
      frame
        .locator('body')
        .evaluate(() => [window.innerWidth, window.innerHeight]);
    await expect.poll(getSize).toEqual([844, 390]);
  });

  test('the app fills a window that is narrowed', async ({page}) => {
    const frame = await openWorkbench(page);
    await page.setViewportSize({width: 360, height: 640});
    await expect
      .poll(() => frame.owner().boundingBox())
      .toEqual({x: 0, y: 0, width: 360, height: 640});
  });

  test('the sample series loads, and a reset removes it', async ({page}) => {
    const frame = await openWorkbench(page);
    await pressButton(page, 'Load sample series');
    await expect(
      frame.getByText('On this device', {exact: true}),
    ).toBeVisible();
    await pressButton(page, 'Reset to fresh install');
    await pressButton(page, 'Erase everything?');
    await expect(frame.getByText('Create your first project')).toBeVisible();
  });

  test('a file added as another app opens again with its text', async ({
    page,
  }) => {
    await openWorkbench(page);
    await pressButton(page, 'Add file');
    await page.getByRole('textbox', {name: 'Path'}).fill('Notes/idea.md');
    await page.getByRole('textbox', {name: 'Content'}).fill('Dusk.');
    await pressButton(page, 'Save file');
    await pressButton(page, 'idea.md');
    await expect(page.getByRole('textbox', {name: 'Content'})).toHaveValue(
      'Dusk.',
    );
  });
});
