import {expect, test} from '../support/base';
import {
  getChanges,
  getVersionRows,
  openHistory,
  saveVersion,
} from '../support/history';
import {openScene} from '../support/manuscript';
import {openSaga} from '../support/saga';

test('Compare marks only the one word that was added since a snapshot', async ({
  page,
  app,
}) => {
  await openSaga({page, app});
  await openHistory(page, 'Dock');
  await saveVersion(page, 'Before');
  await openScene(page, 'Dock');
  await page.getByRole('textbox').click();
  await page.keyboard.press('ControlOrMeta+End');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type(' early');
  await expect(page.getByRole('textbox')).toHaveText(
    'The tide went out early.',
  );

  await openHistory(page, 'Dock');
  await getVersionRows(page).filter({hasText: 'Before'}).click();

  await expect(getChanges(page, 'added')).toHaveText(['early']);
  await expect(getChanges(page, 'removed')).toHaveCount(0);
  await expect(page.getByText('1 word added')).toBeVisible();
});
