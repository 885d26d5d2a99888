import {expect, test} from '../support/base';
import {DOCK_PATH} from '../support/editor';
import {buildDockFiles, getVersionRows, openHistory} from '../support/history';
import {getButton} from '../support/manuscript';
import {openSaga} from '../support/saga';

async function readOtherScenes(app) {
  const paths = await app.listFiles(/(?<!dock)\.md$/);
  return Promise.all(paths.map(app.readFile));
}

test('restoring the older of two snapshots reverts only that scene and keeps its text', async ({
  page,
  app,
}) => {
  const files = buildDockFiles('The third text is here.', [
    {body: 'The *first*.'},
    {body: 'The second text.'},
  ]);
  await openSaga({page, app}, {files});
  const otherScenes = await readOtherScenes(app);
  await openHistory(page, 'Dock');
  await expect(getVersionRows(page)).toHaveCount(2);

  await getVersionRows(page).filter({hasText: '2 words'}).click();
  await getButton(page, 'Restore this version').click();

  await expect(page.getByRole('textbox')).toHaveText('The first.');
  expect(await app.readFile(DOCK_PATH)).toContain('The *first*.');
  expect(await readOtherScenes(app)).toEqual(otherScenes);
  await openHistory(page, 'Dock');
  await expect(getVersionRows(page)).toHaveCount(3);
  await getVersionRows(page).filter({hasText: 'Before restore'}).click();
  await expect(
    page.getByText('third text is here').filter({visible: true}),
  ).toBeVisible();
});
