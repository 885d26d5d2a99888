import {fireEvent, screen} from '@testing-library/react-native';
import {installSampleSeries} from '../../dev/sample';
import {
  findByRole,
  findByText,
  pressControl,
  renderPhoneApp,
} from './support/phone_app';

async function openSampleProject() {
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
}

test('History opens a version in Compare', async () => {
  await openSampleProject();
  await pressControl('button', /^Low Water/);
  await pressControl('button', 'More for The harbour at dawn');
  await pressControl('button', 'History');
  await pressControl('button', /Before the big cut/);
  expect(await findByText('very quietly')).toBeOnTheScreen();
});

test('Search lists excerpts', async () => {
  await openSampleProject();
  await pressControl('button', 'Search all books');
  fireEvent.changeText(
    await screen.findByPlaceholderText('Search all books'),
    'heard the sea',
  );
  expect(
    await findByRole('button', /^Nobody in Old Harbour/),
  ).toBeOnTheScreen();
});
