import {formatShortcut} from '../../src/components/commands/format_shortcut';
import {startApp} from '../support/app';

test.each([
  ['⌘', '⇧⌘F'],
  ['Ctrl', 'Ctrl+Shift+F'],
])('a shortcut with %s reads %s', (primaryModifierLabel, expectedLabel) => {
  expect(
    formatShortcut(
      {key: 'f', modifiers: ['primary', 'shift']},
      {primaryModifierLabel},
    ),
  ).toBe(expectedLabel);
});

describe('the store', () => {
  let commands;
  beforeEach(async () => {
    ({commands} = await startApp());
  });

  const addHandler = (handler, isScreen) =>
    commands.addScope({
      isScreen,
      getHandlers: () => [{id: 'find', ...handler}],
      getContext: () => ({}),
    });

  test('prefers the handler of the screen', () => {
    addHandler({run: () => 'screen'}, true);
    addHandler({run: () => 'app'}, false);
    expect(commands.run('find')).toBe('screen');
  });

  test('withdraws a command with its screen', () => {
    const removeScope = addHandler({run: () => 'screen'}, true);
    removeScope();
    expect(commands.isAvailable('find')).toBe(false);
  });

  test('does not run an unavailable command', () => {
    addHandler({run: () => 'screen', isAvailable: () => false}, true);
    expect(commands.run('find')).toBeUndefined();
  });
});
