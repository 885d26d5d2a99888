import {createBrowserFs} from './browser_fs';
import {
  createBrowserKeyCommands,
  createBrowserSoftKeyboard,
} from './browser_keyboards';
import {
  createBrowserDocumentPicker,
  createBrowserPhotoPicker,
} from './browser_pickers';
import {createMemoryServices} from './memory_services';
import {Menu} from './menu';
import {StyledTextInput} from './styled_text_input';

/** Resolves to a stand-in for every service, for the preview. */
export async function createBrowserServices() {
  const projectFs = await createBrowserFs();
  const {appLifecycle, systemActions} = createMemoryServices({projectFs});

  document.addEventListener('visibilitychange', () =>
    appLifecycle.setActive(!document.hidden),
  );

  return {
    projectFs,
    settingsStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, text) => localStorage.setItem(key, text),
    },
    documentPicker: createBrowserDocumentPicker(projectFs),
    photoPicker: createBrowserPhotoPicker(),
    appLifecycle,
    keyCommands: createBrowserKeyCommands(),
    softKeyboard: createBrowserSoftKeyboard(),
    systemActions,
    Menu,
    StyledTextInput,
  };
}
