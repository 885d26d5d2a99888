// Stands in for native code only, so that each library's JavaScript runs. A
// module that react-native.config.js leaves unlinked on a platform is absent.
import {NativeModules, Platform} from 'react-native';
import {createReactNativeFsModel} from '../../../dev/stand_ins/react_native_fs_model';
import {createTemporaryDirectory} from '../../api/support/temporary_directory';

const mockNativeFs = createReactNativeFsModel(
  Platform.OS,
  createTemporaryDirectory(),
);

jest.mock('react-native-fs', () => mockNativeFs);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const createMethods = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));

// Follows KeyCommand.mm, whose commands are cleared with its last listener.
function createKeyCommandModule() {
  let listenerCount = 0;
  const keyCommandModule = {
    commands: [],
    getConstants: () => ({
      keyModifierShift: 0x20000,
      keyModifierOption: 0x80000,
      keyModifierCommand: 0x100000,
      keyInputUpArrow: 'UIKeyInputUpArrow',
      keyInputDownArrow: 'UIKeyInputDownArrow',
      keyInputEscape: 'UIKeyInputEscape',
      keyInputEnter: '\r',
    }),
    registerKeyCommands: commands =>
      keyCommandModule.commands.push(...commands),
    addListener() {
      listenerCount += 1;
    },
    removeListeners(count) {
      listenerCount -= count;
      if (listenerCount === 0) {
        keyCommandModule.commands = [];
      }
    },
  };
  return keyCommandModule;
}

NativeModules.ImagePicker = createMethods('launchImageLibrary');
NativeModules.RNDocumentPicker = createMethods(
  'pick',
  'pickDirectory',
  'releaseSecureAccess',
  'saveDocument',
  'writeDocuments',
);

if (Platform.OS === 'ios') {
  NativeModules.KeyCommand = createKeyCommandModule();
} else {
  NativeModules.Shortcuts = createMethods('setShortcutIds');
  NativeModules.FileAccess = {
    ...createMethods('cp', 'stat', 'statDir'),
    getConstants: () => ({}),
  };
}
