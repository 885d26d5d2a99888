import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {screen, waitFor} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import {createTemporaryDirectory} from '../api/support/temporary_directory';
import {findByText, pressControl, renderPhoneApp} from './support/phone_app';

const {FileAccess, RNDocumentPicker} = NativeModules;

/** Serves real files under content:// URIs, as an Android document provider does. */
function installDocumentProvider() {
  const toPath = uri => decodeURIComponent(uri.replace('content://', ''));
  const describePath = filePath => ({
    filename: path.basename(filePath),
    type: fs.statSync(filePath).isDirectory() ? 'directory' : 'file',
    size: fs.statSync(filePath).size,
    path: `content://${encodeURIComponent(filePath)}`,
  });
  FileAccess.stat.mockImplementation(async uri => describePath(toPath(uri)));
  FileAccess.statDir.mockImplementation(async uri =>
    fs
      .readdirSync(toPath(uri))
      .map(name => describePath(path.join(toPath(uri), name))),
  );
  FileAccess.cp.mockImplementation(async (uri, filePath) =>
    fs.copyFileSync(toPath(uri), filePath),
  );
  return filePath => describePath(filePath).path;
}

/** Imports a directory of one scene with `body`, and ends on the summary. */
async function importDraft(body) {
  const directoryPath = path.join(createTemporaryDirectory(), 'Draft #2');
  fs.mkdirSync(path.join(directoryPath, 'Harbour'), {recursive: true});
  fs.writeFileSync(path.join(directoryPath, 'Harbour', '100% #1.md'), body);
  const uri =
    Platform.OS === 'ios'
      ? pathToFileURL(directoryPath).href
      : installDocumentProvider()(directoryPath);
  RNDocumentPicker.pickDirectory.mockResolvedValue({uri});
  await renderPhoneApp();
  await pressControl('button', 'Import a project folder');
  await pressControl('button', 'Choose a folder');
  await findByText('Project name');
  await pressControl('button', 'Import');
}

// A closing sheet has a timer, which would outlive the test.
function waitUntilSheetCloses() {
  return waitFor(
    () =>
      expect(
        screen.queryByLabelText('Close', {includeHiddenElements: true}),
      ).toBeNull(),
    {timeout: 15_000},
  );
}

test('a picked directory is imported', async () => {
  await importDraft('The tide went out.');
  expect(await findByText('1 scene · 4 words')).toBeOnTheScreen();
});

test('an exported book reaches the save dialog', async () => {
  let savedText;
  const {saveDocument, writeDocuments} = RNDocumentPicker;
  writeDocuments.mockResolvedValue([{error: null}]);
  // The native call that receives the source differs by platform.
  const receiveSource = Platform.OS === 'ios' ? writeDocuments : saveDocument;
  receiveSource.mockImplementation(async ({sourceUris: [uri]}) => {
    savedText = fs.readFileSync(fileURLToPath(uri), 'utf8');
    return [{uri, error: null}];
  });
  await importDraft('Dusk.');
  await pressControl('button', 'Open project');
  await pressControl('button', /^Export/);
  await pressControl('tab', 'Markdown');
  await pressControl('button', 'Export');
  await findByText('Exported Draft 2.md');
  await waitUntilSheetCloses();
  expect(savedText).toBe('# Draft \\#2\n\n## Harbour\n\nDusk.\n');
});
