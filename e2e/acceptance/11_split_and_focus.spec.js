import {expect, test} from '../support/base';
import {getPage, openDock, splitWith} from '../support/editor';
import {getButton} from '../support/manuscript';

test('focus mode leaves only the two pages, and Esc restores the interface', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Cold tea.\n');
  await splitWith(page, 'Lamp');
  const interfaceParts = [
    getButton(page, 'Back'),
    getButton(page, 'Close pane: Lamp'),
    page.getByText('2 words · 1 min'),
    page.getByRole('toolbar'),
    page.getByRole('tablist'),
  ];

  await getButton(page, 'Focus mode').click();

  await expect(getPage(page, 'Dock')).toBeVisible();
  await expect(getPage(page, 'Lamp')).toBeVisible();
  for (const part of interfaceParts) {
    await expect(part).toBeHidden();
  }

  await page.keyboard.press('Escape');

  for (const part of interfaceParts) {
    await expect(part).toBeVisible();
  }
});
