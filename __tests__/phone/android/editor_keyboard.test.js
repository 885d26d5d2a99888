import {
  act,
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {DeviceEventEmitter, TextInput} from 'react-native';
import {installSampleSeries} from '../../../dev/sample';
import {findByLabel, pressControl, renderPhoneApp} from '../support/phone_app';

const KEYBOARD_EVENT = {endCoordinates: {screenY: 500, height: 300}};

const emitKeyboardEvent = eventName =>
  act(() => DeviceEventEmitter.emit(eventName, KEYBOARD_EVENT));

// React Native's Jest preset models no focus.
function setFocused(input, isFocused) {
  TextInput.prototype.isFocused = () => isFocused;
  fireEvent(input, isFocused ? 'focus' : 'blur');
}

async function startWriting() {
  TextInput.prototype.setSelection = jest.fn();
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
  await pressControl('button', /^Low Water/);
  await pressControl('button', /^The harbour at dawn/);
  const input = await findByLabel('Text of The harbour at dawn');
  setFocused(input, true);
  emitKeyboardEvent('keyboardDidShow');
  TextInput.prototype.focus = jest.fn();
  return input;
}

async function openAndCloseMenu(input) {
  await pressControl('button', 'Scene menu');
  setFocused(input, false);
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  await waitForElementToBeRemoved(
    () => screen.queryByLabelText('Close', {includeHiddenElements: true}),
    {timeout: 15_000},
  );
}

test('closing a sheet raises the keyboard that it hid', async () => {
  await openAndCloseMenu(await startWriting());
  expect(TextInput.prototype.focus).toHaveBeenCalled();
});

test('closing a sheet leaves a keyboard down that the back button hid', async () => {
  const input = await startWriting();
  emitKeyboardEvent('keyboardDidHide');
  await openAndCloseMenu(input);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
});
