import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {NativeModules} from 'react-native';
import {createServices} from '../../../src/api/services';
import {createTemporaryDirectory} from '../../api/support/temporary_directory';

const {RNDocumentPicker} = NativeModules;
const {documentPicker, projectFs} = createServices();

async function pickDirectory() {
  const directoryPath = `${createTemporaryDirectory()}/Żal #2/`;
  fs.mkdirSync(`${directoryPath}Part 1`, {recursive: true});
  fs.writeFileSync(`${directoryPath}Part 1/100%.md`, 'Dusk.');
  const uri = pathToFileURL(directoryPath).href;
  RNDocumentPicker.pickDirectory.mockResolvedValue({uri});
  return {directory: await documentPicker.pickDirectory(), directoryPath, uri};
}

test('a picked directory has its decoded name and lists its subdirectories', async () => {
  const {directory} = await pickDirectory();
  expect(directory.name).toBe('Żal #2');
  expect(await directory.list('Part 1')).toEqual([
    {name: '100%.md', isDirectory: false, size: 5},
  ]);
});

test('copying a picked file leaves the source in place', async () => {
  const {directory, directoryPath} = await pickDirectory();
  await directory.copyFile('Part 1/100%.md', 'staging/scene.md');
  expect(await projectFs.read('staging/scene.md')).toBe('Dusk.');
  expect(fs.existsSync(`${directoryPath}Part 1/100%.md`)).toBe(true);
});

test('release ends access under the URI that the picker returned', async () => {
  const {directory, uri} = await pickDirectory();
  await directory.release();
  expect(RNDocumentPicker.releaseSecureAccess).toHaveBeenCalledWith([uri]);
});

test('the save dialog receives a copy under the requested name', async () => {
  let savedFile;
  RNDocumentPicker.writeDocuments.mockImplementation(
    async ({sourceUris: [uri]}) => {
      const filePath = fileURLToPath(uri);
      savedFile = [path.basename(filePath), fs.readFileSync(filePath, 'utf8')];
      return [{uri, error: null}];
    },
  );
  await projectFs.write('export.tmp', 'Dusk.');
  await documentPicker.saveFile({
    sourcePath: 'export.tmp',
    fileName: 'Book #1.md',
    mimeType: 'text/markdown',
  });
  expect(savedFile).toEqual(['Book #1.md', 'Dusk.']);
});
