import {installSampleSeries} from '../../dev/sample';
import {
  findByLabel,
  findByRole,
  findByText,
  pressControl,
  renderPhoneApp,
} from './support/phone_app';

beforeEach(async () => {
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
  await findByText('The Drowned Road');
});

async function openPlanView(viewName) {
  await pressControl('tab', 'Plan');
  await pressControl('tab', viewName);
}

test('a cell of the plot grid toggles', async () => {
  const cellName = 'The harbour at dawn in Heist';
  await openPlanView('Plot grid');
  await pressControl('checkbox', cellName);
  expect(await findByRole('checkbox', cellName)).toBeChecked();
});

test('the timeline lists an event', async () => {
  await openPlanView('Timeline');
  expect(await findByText('The last high tide')).toBeOnTheScreen();
});

test('a day of the calendar lists its scenes', async () => {
  await openPlanView('Calendar');
  await pressControl('button', /, 21 Thaw 412/);
  expect(await findByText('Market day')).toBeOnTheScreen();
});

test('calendar settings show the months', async () => {
  await openPlanView('Calendar');
  await pressControl('button', 'Calendar settings');
  expect(await findByLabel('Name of month 2')).toHaveDisplayValue('Bloom');
});

test('the date picker of an event shows its month', async () => {
  await openPlanView('Timeline');
  await pressControl('button', /^The last high tide/);
  await pressControl('button', /^Story date/);
  expect(await findByRole('button', /, 2 Thaw 412/)).toBeSelected();
});

test('a saved smart list runs', async () => {
  await pressControl('button', /^Smart lists/);
  await pressControl('button', /^Heist scenes to revise/);
  expect(await findByText('Under the customs house')).toBeOnTheScreen();
});
