/** Returns a valid manifest with one command; `command` overrides its fields. */
export function buildManifest(command = {}, fields = {}) {
  return {
    id: 'sample',
    name: 'Sample',
    version: '1.0',
    commands: [
      {id: 'run', title: 'Run', result: 'text', expression: '"Hi"', ...command},
    ],
    ...fields,
  };
}

/** Imports `content`, a manifest or a file's text or bytes, through the picker. */
export function importManifest(store, content) {
  const isManifest =
    typeof content === 'object' && !ArrayBuffer.isView(content);
  store.services.documentPicker.queueFile({
    name: 'picked.json',
    content: isManifest ? JSON.stringify(content) : content,
  });
  return store.extensions.importManifest();
}

/** Runs the available command called `title`. */
export function runCommand({extensions}, title, options = {}) {
  const item = extensions
    .listCommands(options)
    .find(({command}) => command.title === title);
  return extensions.runCommand(item, options);
}

export function getExtension({extensions}, id = 'sample') {
  return extensions.items.find(extension => extension.id === id);
}
