import {
  constants,
  eventEmitter,
  registerKeyCommands,
} from 'react-native-key-command';
import {createShortcutRegistry} from '../utils/shortcut_registry';

const MODIFIER_FLAGS = {
  primary: constants.keyModifierCommand,
  shift: constants.keyModifierShift,
  alt: constants.keyModifierOption,
};

const NAMED_INPUTS = {
  Escape: constants.keyInputEscape,
  Enter: constants.keyInputEnter,
  ArrowUp: constants.keyInputUpArrow,
  ArrowDown: constants.keyInputDownArrow,
};

// Each flag is a distinct bit, so their sum is their union.
const createNativeCommand = ({key, modifiers = []}) => ({
  input: NAMED_INPUTS[key] ?? key,
  modifierFlags: modifiers.reduce(
    (flags, name) => flags + MODIFIER_FLAGS[name],
    0,
  ),
});

/** Returns the `keyCommands` service. AppDelegate.swift is its native half. */
export function createKeyCommands() {
  const {subscribe, dispatch} = createShortcutRegistry({
    onChange: replaceShortcuts,
  });
  let eventSubscription = null;

  // The library's unregisterKeyCommands compares strings by address and so never
  // removes an arrow or Escape. Removing its last listener clears every command.
  function replaceShortcuts(shortcuts) {
    eventSubscription?.remove();
    eventSubscription = null;
    if (shortcuts.length === 0) {
      return;
    }
    const commands = shortcuts.map(createNativeCommand);
    eventSubscription = eventEmitter.addListener('onKeyCommand', event => {
      const index = commands.findIndex(
        ({input, modifierFlags}) =>
          input.toLowerCase() === event.input &&
          modifierFlags === event.modifierFlags,
      );
      if (index >= 0) {
        dispatch(shortcuts[index]);
      }
    });
    registerKeyCommands(commands);
  }

  return {subscribe, primaryModifierLabel: '⌘'};
}
