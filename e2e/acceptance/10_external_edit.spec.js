import {expect, test} from '../support/base';
import {getButton, getRow, openTab} from '../support/manuscript';
import {openSagaManuscript, SAGA_DIRECTORY} from '../support/saga';

test('a scene file deleted outside the app leaves the tree after a rescan', async ({
  page,
  app,
}) => {
  await openSagaManuscript({page, app});
  await expect(getRow(page, 'Dock')).toBeVisible();

  await app.removeFile(`${SAGA_DIRECTORY}/books/ebb/harbour/dock.md`);
  await openTab(page, 'Settings');
  await getButton(page, 'Rescan project files').click();
  await openTab(page, 'Manuscript');

  await expect(getRow(page, 'Bell')).toBeVisible();
  await expect(getRow(page, 'Dock')).toBeHidden();
});
