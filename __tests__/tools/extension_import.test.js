import {getNoticeMessages, restartApp, startApp} from '../support/app';
import {
  buildManifest,
  getExtension,
  importManifest,
} from './support/extensions';

const MANIFEST_PATH = 'Extensions/sample.json';

let store;
beforeEach(async () => {
  store = await startApp();
});

const listFilePaths = () => Object.keys(store.services.projectFs.dumpFiles());

test('an imported manifest is one file beside the projects', async () => {
  await importManifest(store, buildManifest());
  expect(listFilePaths()).toEqual([MANIFEST_PATH]);
});

test('an imported extension is enabled after a restart', async () => {
  await importManifest(store, buildManifest());
  expect(getExtension(await restartApp(store)).isEnabled).toBe(true);
});

test('a disabled extension stays disabled after a restart', async () => {
  store.extensions.setEnabled('overused-words', false);
  expect(
    getExtension(await restartApp(store), 'overused-words').isEnabled,
  ).toBe(false);
});

test('a manifest with a BOM and CRLF imports like a clean one', async () => {
  const text = JSON.stringify(buildManifest(), null, 2).replaceAll(
    '\n',
    '\r\n',
  );
  const {manifest} = await importManifest(store, `\uFEFF${text}`);
  expect(manifest).toEqual(buildManifest());
});

test('importing the same id replaces the extension, and enables it', async () => {
  await importManifest(store, buildManifest());
  store.extensions.setEnabled('sample', false, 'It failed.');
  await importManifest(store, buildManifest({}, {version: '2.0'}));
  expect(getExtension(store)).toMatchObject({
    version: '2.0',
    isEnabled: true,
    failureMessage: null,
  });
  expect(listFilePaths()).toEqual([MANIFEST_PATH]);
});

test('an update on a full disk keeps the old version', async () => {
  await importManifest(store, buildManifest());
  store.services.projectFs.setStorageFull(true);
  await expect(
    importManifest(store, buildManifest({}, {version: '2.0'})),
  ).rejects.toMatchObject({code: 'STORAGE_FULL'});
  expect(getExtension(await restartApp(store)).version).toBe('1.0');
});

test('cancelling the picker changes nothing', async () => {
  expect(await store.extensions.importManifest()).toBeNull();
  expect(getNoticeMessages(store)).toEqual([]);
});

test('removing an extension deletes its file', async () => {
  await importManifest(store, buildManifest());
  await store.extensions.removeFile(getExtension(store).fileName);
  expect(getExtension(store)).toBeUndefined();
  expect(listFilePaths()).toEqual([]);
});

const [COMMAND] = buildManifest().commands;

test.each(
  [
    ['{"id": ', 'The file isn’t valid JSON'],
    ['null', 'The file must hold one object'],
    [Uint8Array.of(0x7b, 0xe9, 0x7d), 'The file isn’t saved as UTF-8 text.'],
    [' '.repeat(256 * 1024 + 1), 'The file is larger than 256 kB.'],
    [buildManifest({}, {name: undefined}), '“name” is missing.'],
    [buildManifest({}, {name: ' '}), '“name” is empty.'],
    [
      buildManifest({}, {name: 'n'.repeat(201)}),
      '“name” is longer than 200 characters.',
    ],
    [buildManifest({}, {version: 1}), '“version” must be text in quotes.'],
    [buildManifest({}, {id: '../up'}), '“id” may hold only lower-case letters'],
    [buildManifest({}, {id: 'overused-words'}), '“id” is already used'],
    [buildManifest({}, {commands: []}), '“commands” is empty.'],
    [
      buildManifest({}, {commands: [COMMAND, COMMAND]}),
      '“commands[1].id” repeats',
    ],
    [
      buildManifest({result: 'chart'}),
      '“commands[0].result” must be ("text" | "table" | "list").',
    ],
    [
      buildManifest({expression: 5}),
      '“commands[0].expression” must be text, or a list of lines.',
    ],
    [
      buildManifest({expression: 'scenes['}),
      '“commands[0].expression” has a mistake at character 7',
    ],
  ].map(([content, message]) => [message, content]),
)('a bad manifest is refused: %s', async (expectedMessage, content) => {
  const {problemMessage} = await importManifest(store, content);
  expect(problemMessage).toContain(expectedMessage);
  expect(listFilePaths()).toEqual([]);
});

describe('a file put in the directory by another app', () => {
  async function addFile(fileName, data) {
    await store.services.projectFs.write(
      `Extensions/${fileName}`,
      JSON.stringify(data),
    );
    await store.extensions.refresh();
  }

  test('is loaded, whatever the case of its name', async () => {
    await addFile('Mine.JSON', buildManifest());
    expect(getExtension(store).fileName).toBe('Mine.JSON');
  });

  test('is listed with the reason if it is invalid', async () => {
    await addFile('bad.json', {id: 'bad'});
    expect(store.extensions.refusedFiles).toEqual([
      {fileName: 'bad.json', message: '“name” is missing.'},
    ]);
  });

  test('is refused if it copies the id of another', async () => {
    await addFile('sample.json', buildManifest());
    await addFile('sample (copy).json', buildManifest());
    expect(store.extensions.refusedFiles).toMatchObject([
      {fileName: 'sample (copy).json'},
    ]);
  });

  test('is not overwritten by an import of its name', async () => {
    await addFile('sample.json', buildManifest({}, {id: 'other'}));
    await importManifest(store, buildManifest());
    expect(getExtension(store, 'other').fileName).toBe('sample.json');
  });
});
