import {expect, test} from '../support/base';
import {
  expectDockBody,
  expectParagraphs,
  getPage,
  openDock,
  typeAtEnd,
  waitUntilSaved,
} from '../support/editor';

test('text typed on a full disk is kept, and saved once there is space', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'The gate\n');
  const banner = page.getByRole('alert');
  await app.setStorageFull(true);

  await typeAtEnd(getPage(page), ' fell.');

  await expect(banner).toContainText("Couldn't save — storage full");
  await expect(page.getByText('Chapter 1 · Not saved')).toBeVisible();
  await expectParagraphs(getPage(page), ['The gate fell.']);
  await expectDockBody(app, 'The gate\n');

  await app.setStorageFull(false);

  await expect(banner).toBeHidden();
  await waitUntilSaved(page);
  await expectDockBody(app, 'The gate fell.\n');
});
