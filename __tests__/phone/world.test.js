import {fireEvent, screen} from '@testing-library/react-native';
import {installSampleSeries} from '../../dev/sample';
import {
  findByLabel,
  findByRole,
  findByText,
  pressControl,
  renderPhoneApp,
} from './support/phone_app';

async function openCodex() {
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
  await findByRole('button', 'Add book');
  await pressControl('tab', 'Codex');
}

test('an entity steps through its changes', async () => {
  await openCodex();
  await pressControl('button', /^Ilse Marrow/);
  await pressControl('button', /^Book 2 · Act I/);
  expect(await findByLabel('Age: 37 · was 29')).toBeOnTheScreen();
});

test('an entity lists the scenes that mention it', async () => {
  await openCodex();
  await pressControl('button', /^Brother Osk/);
  await pressControl('button', 'All scenes');
  expect(
    await findByText('Brother Osk · 2 scenes in 2 books'),
  ).toBeOnTheScreen();
});

test('the entry form saves a number', async () => {
  await openCodex();
  await pressControl('button', /^Ilse Marrow/);
  await pressControl('button', 'Edit entry');
  fireEvent.changeText(await findByLabel('Age'), '30');
  await pressControl('button', 'Save');
  expect(await findByLabel('Age: 30')).toBeOnTheScreen();
});

test('the type editor lists a type’s fields', async () => {
  await openCodex();
  await pressControl('button', 'Type editor');
  await pressControl('button', /^Ship/);
  expect(await findByText('Choice · Brig, Cutter, Ferry')).toBeOnTheScreen();
});

test('a screen reader can select an entity on the map', async () => {
  await openCodex();
  await pressControl('button', 'Relationship map');
  await findByRole('button', 'Fit to screen');
  fireEvent(screen.getByTestId('relationship-map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });
  fireEvent(await findByRole('button', 'Tam Reddle'), 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });
  expect(await findByRole('button', 'Open Tam Reddle')).toBeOnTheScreen();
});
