import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

import {installSampleSeries} from '../../dev/sample';
import {COMMANDS} from '../../src/components/commands/command_definitions';
import {i18n} from '../../src/locales';
import {
  createShortcutRegistry,
  getShortcutId,
} from '../../src/utils/shortcut_registry';
import {
  findByLabel,
  findByRole,
  findByText,
  pressControl,
  renderPhoneApp,
} from './support/phone_app';

const IOS_COMMAND_FLAG = 0x100000;

const SHORTCUTS = COMMANDS.flatMap(command => command.shortcuts);

describe('the command definitions', () => {
  test('each have a title', () => {
    expect(
      COMMANDS.filter(({id}) => !i18n.exists(`commands.titles.${id}`)),
    ).toEqual([]);
  });

  test('share no shortcut', () => {
    expect(new Set(SHORTCUTS.map(getShortcutId)).size).toBe(SHORTCUTS.length);
  });

  test('have only shortcuts that both platforms deliver', () => {
    const {subscribe} = createShortcutRegistry();
    expect(() =>
      SHORTCUTS.forEach(shortcut => subscribe(shortcut, () => {})),
    ).not.toThrow();
  });

  test('take no typed character, AltGr combination or caret key', () => {
    const unsafeIds = SHORTCUTS.map(getShortcutId).filter(
      id => !/^primary\+(shift\+)?[a-z\d]$/.test(id),
    );
    expect(unsafeIds).toEqual([]);
  });
});

function listNativeKeys() {
  return Platform.OS === 'ios'
    ? NativeModules.KeyCommand.commands.map(({input}) => input)
    : NativeModules.Shortcuts.setShortcutIds.mock.lastCall[0].map(id =>
        id.split('+').at(-1),
      );
}

async function pressPrimaryShortcut(key) {
  await waitFor(() => expect(listNativeKeys()).toContain(key));
  act(() => {
    if (Platform.OS === 'ios') {
      DeviceEventEmitter.emit('onKeyCommand', {
        input: key,
        modifierFlags: IOS_COMMAND_FLAG,
      });
    } else {
      DeviceEventEmitter.emit('shortcutPressed', `primary+${key}`);
    }
  });
}

test('a native key event opens the palette, and submitting its field runs the match', async () => {
  await renderPhoneApp();
  await pressPrimaryShortcut('k');
  const field = await findByLabel('Scene, name or action');
  fireEvent.changeText(field, 'shortcuts');
  fireEvent(field, 'submitEditing');
  expect(
    await findByText(Platform.OS === 'ios' ? '⌘K' : 'Ctrl+K'),
  ).toBeTruthy();
});

test('the native side gives the arrows and Enter back when the palette closes', async () => {
  await renderPhoneApp();
  await pressPrimaryShortcut('k');
  await pressControl('button', 'Cancel');
  await waitFor(() =>
    expect(listNativeKeys().filter(key => !/^[a-z\d]$/.test(key))).toEqual([]),
  );
});

test('Settings changes the theme', async () => {
  await renderPhoneApp();
  await pressControl('tab', 'Settings');
  await pressControl('radio', 'Sepia');
  expect(screen.getByRole('radio', {name: 'Sepia'})).toBeChecked();
});

test.each([
  ['radio', 'Custom accent', 'Colour code'],
  ['button', /^Punctuation/, 'Deutsch'],
  ['button', /^Text size/, /^She turned/],
  ['button', 'Licences', 'Literata'],
  [
    'button',
    'Where your files are',
    Platform.OS === 'ios' ? /^On iPhone/ : /^On Android/,
  ],
])('Settings opens the %s %s', async (role, name, expectedText) => {
  await renderPhoneApp();
  await pressControl('tab', 'Settings');
  await pressControl(role, name);
  expect(await findByText(expectedText)).toBeTruthy();
});

test('an extension shows its table', async () => {
  await renderPhoneApp(installSampleSeries);
  await pressControl('button', /^The Salt Meridian/);
  await findByRole('button', 'Add book');
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Extensions/);
  await pressControl('button', 'Overused words in this book');
  expect(await findByText('Per 10,000')).toBeTruthy();
});
