import {DEVICES} from '../dev/preview/devices';
import {expect, test} from './support/base';
import {
  getButton,
  getSheet,
  openTab,
  runMenuAction,
  switchBook,
} from './support/manuscript';
import {openSagaManuscript} from './support/saga';
import {getEntityRow, openEntity, openSampleCodex} from './support/world';

const {width, height} = DEVICES.landscape;

const expectInView = locator => expect(locator).toBeInViewport({ratio: 0.9});

test.use({viewport: {width, height}});

test('a scene’s menu shows its last action', async ({page, app}) => {
  await openSagaManuscript({page, app});
  await getButton(page, 'More for Dock').click();
  await expectInView(getButton(getSheet(page), 'Delete'));
});

test('the punctuation presets open on the selected one', async ({
  page,
  app,
}) => {
  await app.open({settings: {punctuationPreset: 'pt'}});
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: /^Punctuation/}).click();
  await expectInView(getSheet(page).getByRole('radio', {checked: true}));
});

test('"Move to…" opens on the current chapter', async ({page, app}) => {
  await openSagaManuscript({page, app});
  await switchBook(page, 'Flood');
  await runMenuAction(page, 'Lamp', 'Move to…');
  await expectInView(getSheet(page).getByRole('radio', {checked: true}));
});

test('"As of" opens on the selected scene', async ({page, app}) => {
  await app.open({sample: 'series'});
  await openSampleCodex(page);
  await openEntity(page, 'Ilse Marrow');
  await getButton(page, 'Next change').click();
  await page.getByRole('button', {name: /^As of/}).click();
  await expectInView(getSheet(page).getByRole('radio', {checked: true}));
});

test('a Codex match shows above the keyboard', async ({page, app}) => {
  await app.open({sample: 'series'});
  await openSampleCodex(page);
  await page.getByRole('searchbox').fill('agnes');
  await app.setKeyboardSimulated(true);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectInView(getEntityRow(page, 'Agnes Marrow'));
});
