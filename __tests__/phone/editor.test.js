import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {installSampleSeries} from '../../dev/sample';
import {
  findByLabel,
  findByRole,
  findByText,
  pressControl,
  renderPhoneApp,
} from './support/phone_app';
import {waitForSheetsToUnmount} from './support/sheets';

const PAGE_LABEL = 'Text of The harbour at dawn';

// React Native's Jest preset leaves this command out of its TextInput.
beforeEach(() => {
  TextInput.prototype.setSelection = jest.fn();
});

async function openFirstScene() {
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
  await pressControl('button', /^Low Water/);
  await pressControl('button', /^The harbour at dawn/);
  await findByText(/Readability/);
}

test('a scene opened for reading raises no keyboard', async () => {
  await openFirstScene();
  expect(screen.getByLabelText(PAGE_LABEL)).toHaveProp('autoFocus', false);
});

test('a footnote written in its sheet appears in the list', async () => {
  await openFirstScene();
  fireEvent(screen.getByLabelText(PAGE_LABEL), 'focus');
  await pressControl('button', 'Add footnote');
  fireEvent.changeText(await findByLabel('Footnote'), 'By the ferry.');
  await pressControl('button', 'Add');
  await pressControl('button', 'Scene menu');
  await pressControl('button', 'Footnotes');
  expect(await findByText('1. By the ferry.')).toBeOnTheScreen();
});

test('focus mode keeps the same native input', async () => {
  await openFirstScene();
  const input = screen.getByLabelText(PAGE_LABEL);
  await pressControl('button', 'Focus mode');
  await findByRole('button', 'Leave focus mode');
  expect(screen.getByLabelText(PAGE_LABEL) === input).toBe(true);
});

test('Find shows the footnote that holds its match', async () => {
  await openFirstScene();
  await pressControl('button', 'Scene menu');
  await pressControl('button', 'Find and replace');
  await waitForSheetsToUnmount();
  fireEvent.changeText(await findByLabel('Find'), 'keeper resigned');
  expect(await findByText('Footnote 1')).toBeOnTheScreen();
});
