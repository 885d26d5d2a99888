import {DeviceEventEmitter, NativeModules} from 'react-native';
import {
  createShortcutRegistry,
  getShortcutId,
} from '../utils/shortcut_registry';

/**
 * Returns the `keyCommands` service. ShortcutsModule.kt is its native half:
 * react-native-key-command reports every punctuation key as '0' on Android,
 * drops Alt beside Ctrl, and cannot tell the activity which keys to consume.
 */
export function createKeyCommands() {
  let shortcutsById = new Map();

  const {subscribe, dispatch} = createShortcutRegistry({
    onChange(shortcuts) {
      shortcutsById = new Map(
        shortcuts.map(shortcut => [getShortcutId(shortcut), shortcut]),
      );
      NativeModules.Shortcuts.setShortcutIds([...shortcutsById.keys()]);
    },
  });

  DeviceEventEmitter.addListener('shortcutPressed', shortcutId => {
    if (shortcutsById.has(shortcutId)) {
      dispatch(shortcutsById.get(shortcutId));
    }
  });

  return {subscribe, primaryModifierLabel: 'Ctrl'};
}
