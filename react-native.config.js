module.exports = {
  dependencies: {
    // Lists content:// directories, which only Android has.
    'react-native-file-access': {platforms: {ios: null}},
    // Android uses ShortcutsModule.kt; see src/api/key_commands.android.js.
    'react-native-key-command': {platforms: {android: null}},
  },
};
