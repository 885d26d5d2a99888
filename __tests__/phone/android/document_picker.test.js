import fs from 'node:fs';
import {NativeModules} from 'react-native';
import {createServices} from '../../../src/api/services';

const {FileAccess, RNDocumentPicker} = NativeModules;
const {documentPicker, projectFs} = createServices();

// A provider's URIs say nothing about a document's name or position.
const TREE_URI = 'content://provider/tree/1';
const LISTINGS = {
  [TREE_URI]: [
    {
      filename: 'Part 1',
      type: 'directory',
      size: 0,
      path: `${TREE_URI}/document/7`,
    },
  ],
  [`${TREE_URI}/document/7`]: [
    {filename: 'a.md', type: 'file', size: 5, path: `${TREE_URI}/document/9`},
  ],
};
const CONTENTS = {[`${TREE_URI}/document/9`]: 'Dusk.'};

beforeEach(() => {
  RNDocumentPicker.pickDirectory.mockResolvedValue({uri: TREE_URI});
  FileAccess.stat.mockResolvedValue({filename: 'Saga'});
  FileAccess.statDir.mockImplementation(async uri => LISTINGS[uri]);
  FileAccess.cp.mockImplementation(async (uri, path) =>
    fs.writeFileSync(path, CONTENTS[uri]),
  );
});

test('a picked tree has its name and lists its subdirectories', async () => {
  const directory = await documentPicker.pickDirectory();
  expect(directory.name).toBe('Saga');
  expect(await directory.list('Part 1')).toEqual([
    {name: 'a.md', isDirectory: false, size: 5},
  ]);
});

test('a document is copied by its relative path', async () => {
  const directory = await documentPicker.pickDirectory();
  await directory.copyFile('Part 1/a.md', 'staging/Scene #1.md');
  expect(await projectFs.read('staging/Scene #1.md')).toBe('Dusk.');
});

test('a copy to full storage rejects with STORAGE_FULL', async () => {
  FileAccess.cp.mockRejectedValue(new Error('write failed: ENOSPC'));
  const directory = await documentPicker.pickDirectory();
  await expect(
    directory.copyFile('Part 1/a.md', 'staging/a.md'),
  ).rejects.toMatchObject({code: 'STORAGE_FULL'});
});

test('a save whose copy fails after the dialog rejects', async () => {
  RNDocumentPicker.saveDocument.mockResolvedValue({
    uri: 'content://provider/document/3',
  });
  RNDocumentPicker.writeDocuments.mockResolvedValue([
    {error: 'No output stream'},
  ]);
  const file = {
    sourcePath: 'export.tmp',
    fileName: 'Saga.zip',
    mimeType: 'application/zip',
  };
  await expect(documentPicker.saveFile(file)).rejects.toThrow(
    'No output stream',
  );
});
