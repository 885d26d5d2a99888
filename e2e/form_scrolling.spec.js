import {DEVICES} from '../dev/preview/devices';
import {expect, test} from './support/base';
import {openHistory} from './support/history';
import {
  getButton,
  getSheet,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {openSagaPlan} from './support/plan';
import {openSagaManuscript} from './support/saga';
import {fillField, openEntity, openSampleCodex} from './support/world';

const {width, height} = DEVICES.landscape;

const expectInView = locator => expect(locator).toBeInViewport({ratio: 0.9});
const getError = page => getSheet(page).getByRole('alert');

async function openIlse({page, app}) {
  await app.open({sample: 'series'});
  await openSampleCodex(page);
  await openEntity(page, 'Ilse Marrow');
}

test.use({viewport: {width, height}});

test('each field that takes the focus shows with its label', async ({
  page,
  app,
}) => {
  await openIlse({page, app});
  await app.setKeyboardSimulated(true);
  await getButton(page, 'Edit entry').click();
  for (const name of ['Role', 'Age', 'Goal']) {
    const field = getSheet(page).getByRole('textbox', {name, exact: true});
    await field.evaluate(input => input.focus({preventScroll: true}));
    await expectInView(field);
    await expectInView(getSheet(page).getByText(name, {exact: true}));
  }
});

test('refused scene details show their error', async ({page, app}) => {
  await openSagaManuscript({page, app});
  await runMenuAction(page, 'Dock', 'Scene details');
  await fillField(page, 'Title', '');
  await fillField(page, 'Tags', 'tide');
  await pressSheetButton(page, 'Done');
  await expectInView(getError(page));
});

test('a refused event shows its error', async ({page, app}) => {
  await openSagaPlan({page, app}, 'Timeline');
  await app.setKeyboardSimulated(true);
  await getButton(page, 'Add event').click();
  await fillField(page, 'Note', 'At night.');
  await pressSheetButton(page, 'Create');
  await expectInView(getError(page));
});

test('a change without an anchor shows its error', async ({page, app}) => {
  await openIlse({page, app});
  await getButton(page, 'Add change').click();
  for (const name of ['Age', 'Role', 'Goal']) {
    await getSheet(page).getByRole('checkbox', {name}).click();
  }
  await fillField(page, 'Goal', 'Go home');
  await pressSheetButton(page, 'Save');
  await expectInView(getError(page));
});

test('a field that opens with the focus shows above the keyboard', async ({
  page,
  app,
}) => {
  await openSagaManuscript({page, app});
  await openHistory(page, 'Dock');
  await app.setKeyboardSimulated(true);
  await getButton(page, 'Save version').click();
  await expectInView(getSheet(page).getByRole('textbox'));
});
