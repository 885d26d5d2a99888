import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {StyledTextInput} from '../components/text/styled_text_input';
import {createDocumentPicker} from './document_picker';
import {createKeyCommands} from './key_commands';
import {Menu} from './menu';
import {photoPicker} from './photo_picker';
import {createProjectFs} from './project_fs';
import {appLifecycle, softKeyboard, systemActions} from './system';

/** Returns the phone's services, for `<App services>`. */
export function createServices() {
  const projectFs = createProjectFs(RNFS, Platform.OS);
  return {
    projectFs,
    settingsStorage: AsyncStorage,
    documentPicker: createDocumentPicker(projectFs),
    photoPicker,
    appLifecycle,
    keyCommands: createKeyCommands(),
    softKeyboard,
    systemActions,
    Menu,
    StyledTextInput,
  };
}
