import {fireEvent, screen} from '@testing-library/react-native';
import {installSampleSeries} from '../../dev/sample';
import {
  findByRole,
  findByText,
  pressControl,
  renderPhoneApp,
} from './support/phone_app';

const PAGE_LABEL = 'Text of The harbour at dawn';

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

test("the native input's change reaches the status bar", async () => {
  await openFirstScene();
  fireEvent(screen.getByLabelText(PAGE_LABEL), 'change', {
    nativeEvent: {text: 'Only three words', selection: {start: 16, end: 16}},
  });
  expect(await findByText(/^3 words · 1 min/)).toBeOnTheScreen();
});

test('focus mode keeps the same native input', async () => {
  await openFirstScene();
  const input = screen.getByLabelText(PAGE_LABEL);
  await pressControl('button', 'Focus mode');
  await findByRole('button', 'Leave focus mode');
  expect(screen.getByLabelText(PAGE_LABEL) === input).toBe(true);
});
