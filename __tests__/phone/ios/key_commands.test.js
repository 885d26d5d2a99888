import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createKeyCommands} from '../../../src/api/key_commands';

const COMMAND_AND_SHIFT_FLAGS = 0x120000;
const keyCommands = createKeyCommands();

// Resolves once the native side has the change.
async function subscribe(key, modifiers) {
  const handler = jest.fn();
  const unsubscribe = keyCommands.subscribe({key, modifiers}, handler);
  await Promise.resolve();
  return {handler, unsubscribe};
}

test('a shortcut runs for its key and modifier flags only', async () => {
  const {handler, unsubscribe} = await subscribe('z', ['primary', 'shift']);
  DeviceEventEmitter.emit('onKeyCommand', {input: 'z', modifierFlags: 0});
  DeviceEventEmitter.emit('onKeyCommand', {
    input: 'z',
    modifierFlags: COMMAND_AND_SHIFT_FLAGS,
  });
  unsubscribe();
  expect(handler).toHaveBeenCalledTimes(1);
});

test('Escape runs although the library reports its name in lower case', async () => {
  const {handler, unsubscribe} = await subscribe('Escape', []);
  DeviceEventEmitter.emit('onKeyCommand', {
    input: 'uikeyinputescape',
    modifierFlags: 0,
  });
  unsubscribe();
  expect(handler).toHaveBeenCalledTimes(1);
});

test('an arrow returns to the text field when its handler leaves', async () => {
  const palette = await subscribe('k', ['primary']);
  const arrow = await subscribe('ArrowUp', []);
  arrow.unsubscribe();
  await Promise.resolve();
  const inputs = NativeModules.KeyCommand.commands.map(({input}) => input);
  palette.unsubscribe();
  expect(inputs).toEqual(['k']);
});
