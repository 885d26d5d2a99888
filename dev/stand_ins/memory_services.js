import {encodeUtf8} from '../../src/utils/encoding';
import {createShortcutRegistry} from '../../src/utils/shortcut_registry';
import {createEmitter} from './emitter';
import {createMemoryFs} from './memory_fs';
import {createPickedDirectory, createPickedFile} from './picker_results';

/**
 * Returns every service that is not a component, with no React and no DOM.
 * Members beyond a service's contract let a test play the user or the system.
 * To simulate a restart, pass the earlier `projectFs` and `settingsStorage`.
 */
export function createMemoryServices({
  projectFs = createMemoryFs(),
  settingsStorage = createMemorySettingsStorage(),
} = {}) {
  return {
    projectFs,
    settingsStorage,
    documentPicker: createMemoryDocumentPicker(projectFs),
    photoPicker: createMemoryPhotoPicker(),
    appLifecycle: createMemoryLifecycle(),
    keyCommands: {...createShortcutRegistry(), primaryModifierLabel: 'Ctrl'},
    softKeyboard: createMemoryKeyboard(),
    systemActions: createMemorySystemActions(),
  };
}

function createMemorySettingsStorage() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, text) {
      items.set(key, text);
    },
  };
}

function describeContent(content) {
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
  return {size: bytes.length, readBytes: async () => bytes};
}

// A picker with nothing queued behaves as if the user had cancelled it.
function createMemoryDocumentPicker(projectFs) {
  const directoryQueue = [];
  const fileQueue = [];
  const savedFiles = [];
  let isNextSaveCancelled = false;
  return {
    pickDirectory: async () => directoryQueue.shift() ?? null,
    pickFile: async () => fileQueue.shift() ?? null,
    async saveFile({sourcePath, fileName, mimeType}) {
      if (isNextSaveCancelled) {
        isNextSaveCancelled = false;
        return false;
      }
      const bytes = await projectFs.readBytes(sourcePath);
      savedFiles.push({fileName, mimeType, bytes});
      return true;
    },

    /** `{fileName, mimeType, bytes}` for each completed `saveFile`. */
    savedFiles,
    /** `files` maps each relative path to its text or bytes. */
    queueDirectory({name, files}) {
      const descriptions = Object.entries(files).map(([path, content]) => ({
        path,
        ...describeContent(content),
      }));
      directoryQueue.push(
        createPickedDirectory(projectFs, {name, files: descriptions}),
      );
    },
    /** `content` is text or bytes. */
    queueFile({name, content}) {
      fileQueue.push(
        createPickedFile(projectFs, {name, ...describeContent(content)}),
      );
    },
    cancelNextSave() {
      isNextSaveCancelled = true;
    },
  };
}

function createMemoryPhotoPicker() {
  const resultQueue = [];
  return {
    pickPhoto: async () => resultQueue.shift() ?? {status: 'cancelled'},
    queueResult: result => resultQueue.push(result),
  };
}

function createMemoryLifecycle() {
  const {subscribe, emit} = createEmitter();
  return {subscribe, setActive: emit};
}

function createMemoryKeyboard() {
  const {subscribe, emit} = createEmitter();
  return {subscribe, dismiss: () => emit(false), setVisible: emit};
}

function createMemorySystemActions() {
  const systemActions = {
    async shareText(text) {
      systemActions.sharedTexts.push(text);
    },
    async openSettings() {
      systemActions.openSettingsCount += 1;
    },
    sharedTexts: [],
    openSettingsCount: 0,
  };
  return systemActions;
}
