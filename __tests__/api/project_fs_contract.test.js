import {createMemoryFs} from '../../dev/stand_ins/memory_fs';
import {createNodeFs} from '../../dev/stand_ins/node_fs';
import {createReactNativeFsModel} from '../../dev/stand_ins/react_native_fs_model';
import {createProjectFs} from '../../src/api/project_fs';
import {createTemporaryDirectory} from './support/temporary_directory';

const createPhoneFs = platformName =>
  createProjectFs(
    createReactNativeFsModel(platformName, createTemporaryDirectory()),
    platformName,
  );

const listNames = async (projectFs, path) =>
  (await projectFs.list(path)).map(entry => entry.name).sort();

describe.each([
  {name: 'memory', createFs: createMemoryFs, replacesOnRename: false},
  {
    name: 'Node',
    createFs: () => createNodeFs(createTemporaryDirectory()),
    replacesOnRename: true,
  },
  {name: 'iOS', createFs: () => createPhoneFs('ios'), replacesOnRename: false},
  {
    name: 'Android',
    createFs: () => createPhoneFs('android'),
    replacesOnRename: true,
  },
])('$name ProjectFs', ({createFs, replacesOnRename}) => {
  let projectFs;
  beforeEach(() => {
    projectFs = createFs();
  });

  test.each([
    ['empty text', ''],
    ['accents and emoji', 'Żółć « été » 🌊'],
    ['a BOM and CRLF', '\uFEFFOne.\r\nTwo.\r\n'],
  ])('reads back %s unchanged', async (description, text) => {
    await projectFs.write('Saga/books/scene.md', text);
    expect(await projectFs.read('Saga/books/scene.md')).toBe(text);
  });

  test('reads back every byte value', async () => {
    const bytes = Uint8Array.from({length: 20_000}, (_, index) => index % 256);
    await projectFs.writeBytes('images/map.png', bytes);
    expect(await projectFs.readBytes('images/map.png')).toEqual(bytes);
  });

  test('a shorter write leaves nothing of the old text', async () => {
    await projectFs.write('scene.md', 'A long first draft.');
    await projectFs.write('scene.md', 'Short.');
    expect(await projectFs.read('scene.md')).toBe('Short.');
  });

  test.each(['Scene #1.md', '100% true.md', 'a%20b.md', 'Żal.md'])(
    'writes, lists and reads a file named %s',
    async name => {
      await projectFs.write(`Book #2/${name}`, 'Text.');
      expect(await listNames(projectFs, 'Book #2')).toEqual([name]);
      expect(await projectFs.read(`Book #2/${name}`)).toBe('Text.');
    },
  );

  test('lists directories and dot files', async () => {
    await projectFs.write('Saga/.pending/a', '');
    await projectFs.write('Saga/.hidden', 'ż');
    const modifiedTime = expect.any(Number);
    expect(new Set(await projectFs.list('Saga'))).toEqual(
      new Set([
        {name: '.pending', isDirectory: true, size: 0, modifiedTime},
        {name: '.hidden', isDirectory: false, size: 2, modifiedTime},
      ]),
    );
  });

  test('stat gives the size in bytes and the time in milliseconds', async () => {
    await projectFs.write('scene.md', 'żż');
    const {isDirectory, size, modifiedTime} = await projectFs.stat('scene.md');
    expect({isDirectory, size}).toEqual({isDirectory: false, size: 4});
    expect(Math.abs(modifiedTime - Date.now())).toBeLessThan(60_000);
  });

  test('stat of an absent path is null', async () => {
    expect(await projectFs.stat('absent/scene.md')).toBeNull();
  });

  test.each(['list', 'read', 'readBytes'])(
    '%s of an absent path rejects with NOT_FOUND',
    async method => {
      await expect(projectFs[method]('absent')).rejects.toMatchObject({
        code: 'NOT_FOUND',
      });
    },
  );

  test('read of a directory rejects with IO_ERROR', async () => {
    await projectFs.write('Saga/scene.md', '');
    await expect(projectFs.read('Saga')).rejects.toMatchObject({
      code: 'IO_ERROR',
    });
  });

  test('read of Latin-1 text rejects with INVALID_ENCODING', async () => {
    await projectFs.writeBytes('scene.md', Uint8Array.of(0x63, 0xe9, 0x20));
    await expect(projectFs.read('scene.md')).rejects.toMatchObject({
      code: 'INVALID_ENCODING',
    });
  });

  test('write of a lone surrogate rejects and keeps the old text', async () => {
    await projectFs.write('scene.md', 'Old.');
    await expect(projectFs.write('scene.md', '\uD83C')).rejects.toMatchObject({
      code: 'INVALID_ENCODING',
    });
    expect(await projectFs.read('scene.md')).toBe('Old.');
  });

  test('rename moves a directory and creates the parents of its destination', async () => {
    await projectFs.write('Saga/books/scene.md', 'Text.');
    await projectFs.rename('Saga', 'trash/2/Saga #1');
    expect(await projectFs.read('trash/2/Saga #1/books/scene.md')).toBe(
      'Text.',
    );
    expect(await projectFs.stat('Saga')).toBeNull();
  });

  test('rename of an absent source rejects and moves no similar name', async () => {
    await projectFs.write('scene', 'Text.');
    await expect(projectFs.rename('scene#1', 'moved')).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
    expect(await listNames(projectFs, '')).toEqual(['scene']);
  });

  test(`rename onto a file ${replacesOnRename ? 'replaces it' : 'rejects with ALREADY_EXISTS'}`, async () => {
    await projectFs.write('new.md', 'New.');
    await projectFs.write('old.md', 'Old.');
    const errorCode = await projectFs
      .rename('new.md', 'old.md')
      .catch(error => error.code);
    expect([errorCode, await projectFs.read('old.md')]).toEqual(
      replacesOnRename ? [undefined, 'New.'] : ['ALREADY_EXISTS', 'Old.'],
    );
  });

  test('rename onto a directory with files rejects with ALREADY_EXISTS', async () => {
    await projectFs.write('first/a.md', '');
    await projectFs.write('second/b.md', '');
    await expect(projectFs.rename('first', 'second')).rejects.toMatchObject({
      code: 'ALREADY_EXISTS',
    });
  });

  test('remove deletes a directory with its content', async () => {
    await projectFs.write('Saga/books/scene.md', '');
    await projectFs.remove('Saga');
    expect(await projectFs.list('')).toEqual([]);
  });

  test('remove of an absent path succeeds', async () => {
    await expect(projectFs.remove('absent/scene.md')).resolves.toBeUndefined();
  });

  test.each(['../outside.md', 'Saga/../../outside.md', '/outside.md'])(
    'refuses the path %s',
    async path => {
      await expect(projectFs.write(path, '')).rejects.toThrow(RangeError);
    },
  );
});
