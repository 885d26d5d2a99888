import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createKeyCommands} from '../../../src/api/key_commands';

test('a shortcut runs when the activity reports its id', async () => {
  const handler = jest.fn();
  createKeyCommands().subscribe(
    {key: ']', modifiers: ['primary', 'alt']},
    handler,
  );
  await Promise.resolve();
  DeviceEventEmitter.emit('shortcutPressed', 'alt+primary+]');
  expect(handler).toHaveBeenCalledTimes(1);
});

test('the activity consumes an arrow only while it has a handler', async () => {
  const {setShortcutIds} = NativeModules.Shortcuts;
  setShortcutIds.mockClear();
  const unsubscribe = createKeyCommands().subscribe(
    {key: 'ArrowUp', modifiers: []},
    () => {},
  );
  await Promise.resolve();
  unsubscribe();
  await Promise.resolve();
  expect(setShortcutIds.mock.calls).toEqual([[['arrowup']], [[]]]);
});
