import {createMemoryFs} from '../../dev/stand_ins/memory_fs';

test('names ignore case and Unicode normalization', async () => {
  const memoryFs = createMemoryFs();
  await memoryFs.write('Caf\u00e9.md', 'First.');
  await memoryFs.write('cafe\u0301.MD', 'Second.');
  expect(memoryFs.dumpFiles()).toEqual({'Caf\u00e9.md': 'Second.'});
});

test.each(['Who?.md', 'a:b/scene.md', 'ż'.repeat(128)])(
  'refuses a name that Android refuses: %#',
  async path => {
    await expect(createMemoryFs().write(path, '')).rejects.toMatchObject({
      code: 'IO_ERROR',
    });
  },
);

test('a write to full storage leaves a truncated file', async () => {
  const memoryFs = createMemoryFs();
  memoryFs.setStorageFull(true);
  await expect(memoryFs.write('scene.md', 'Dusk')).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
  expect(memoryFs.dumpFiles()).toEqual({'scene.md': 'Du'});
});

test('nothing changes after an injected crash', async () => {
  const memoryFs = createMemoryFs();
  memoryFs.injectFault({mutationIndex: 1, type: 'crash'});
  await Promise.allSettled(
    ['a', 'b', 'c'].map(path => memoryFs.write(path, 'Dusk')),
  );
  expect(memoryFs.clone().dumpFiles()).toEqual({a: 'Dusk', b: 'Du'});
});

test('an injected error fails one call only', async () => {
  const memoryFs = createMemoryFs();
  memoryFs.injectFault({mutationIndex: 0, type: 'ioError'});
  await Promise.allSettled(
    ['a', 'b'].map(path => memoryFs.write(path, 'Dusk')),
  );
  expect(memoryFs.dumpFiles()).toEqual({a: 'Du', b: 'Dusk'});
});
