import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {createReactNativeFsModel} from '../../dev/stand_ins/react_native_fs_model';
import {createProjectFs} from '../../src/api/project_fs';
import {createTemporaryDirectory} from './support/temporary_directory';

describe.each([
  ['ios', 'Documents'],
  ['android', 'Android/media/app.deckle'],
])('on %s', (platformName, rootName) => {
  let nativeFs, projectFs, rootPath;
  beforeEach(() => {
    const deviceDirectory = createTemporaryDirectory();
    nativeFs = createReactNativeFsModel(platformName, deviceDirectory);
    projectFs = createProjectFs(nativeFs, platformName);
    rootPath = `${deviceDirectory}/${rootName}`;
  });

  test(`files are in ${rootName}, where other apps can edit them`, async () => {
    await projectFs.write('Projects/scene.md', '');
    expect(existsSync(`${rootPath}/Projects/scene.md`)).toBe(true);
  });

  test('a write to full storage rejects with STORAGE_FULL', async () => {
    nativeFs.setStorageFull(true);
    await expect(projectFs.write('scene.md', 'Text.')).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
  });

  test('a write that fails with free space rejects with IO_ERROR', async () => {
    await projectFs.write('Saga/scene.md', '');
    await expect(projectFs.write('Saga', 'Text.')).rejects.toMatchObject({
      code: 'IO_ERROR',
    });
  });

  test('a file that cannot be opened is neither missing nor empty', async () => {
    await projectFs.write('scene.md', 'Text.');
    nativeFs.lockFile(`${rootPath}/scene.md`);
    await expect(projectFs.read('scene.md')).rejects.toMatchObject({
      code: 'IO_ERROR',
    });
  });

  test('a delete that leaves the file rejects', async () => {
    await projectFs.write('scene.md', 'Text.');
    nativeFs.lockFile(`${rootPath}/scene.md`);
    await expect(projectFs.remove('scene.md')).rejects.toMatchObject({
      code: 'IO_ERROR',
    });
  });

  test('a file URI escapes characters that URIs reserve', async () => {
    const uri = await projectFs.getFileUri('Saga #1/100%.jpg');
    expect(fileURLToPath(uri)).toBe(`${rootPath}/Saga #1/100%.jpg`);
  });
});

test('unmounted Android storage is a failure, not an empty library', async () => {
  const nativeFs = createReactNativeFsModel(
    'android',
    createTemporaryDirectory(),
  );
  const projectFs = createProjectFs(
    {...nativeFs, ExternalDirectoryPath: null},
    'android',
  );
  await expect(projectFs.list('Projects')).rejects.toMatchObject({
    code: 'IO_ERROR',
  });
});
