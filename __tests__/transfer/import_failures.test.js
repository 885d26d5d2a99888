import {createMemoryServices} from '../../dev/stand_ins/memory_services';
import {createTestProject, restartApp, startApp} from '../support/app';
import {
  chooseDirectory,
  chooseZip,
  createZip,
  finishImport,
  listDiskPaths,
  readBodies,
} from './support/transfer_driver';

const MEGABYTE = 1024 * 1024;
const FILES = {'x/a.md': 'Ash.', 'x/b.md': 'Birch.', 'y/c.md': 'Cedar.'};
const ZIP_SIZE_OFFSET = 24;

/** Content with a size and no bytes, for a source that must never be copied. */
const createContentOfSize = length => ({length});

function createFiles(fileCount, createEntry) {
  return Object.fromEntries(
    Array.from({length: fileCount}, (_, index) => createEntry(index)),
  );
}

/** Overwrites the inflated size that the last entry of `zip` declares. */
function declareSize(zip, size) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + ZIP_SIZE_OFFSET);
  return new Uint8Array(bytes);
}

const listFilePaths = store =>
  listDiskPaths(store).filter(path => path !== 'Projects');

describe('refusals', () => {
  test.each([
    ['importEmpty', {'a.docx': ''}],
    ['importSceneTooLarge', {'a.md': createContentOfSize(2 * MEGABYTE + 1)}],
    ['importTooManyScenes', createFiles(20001, index => [`${index}.md`, ''])],
    ['importTooDeep', {[`${'a/'.repeat(17)}a.md`]: ''}],
    ['importTooDeep', {[`${'a/'.repeat(500)}a.md`]: ''}],
    [
      'importTooLarge',
      createFiles(1025, index => [
        `${index}.md`,
        createContentOfSize(2 * MEGABYTE),
      ]),
    ],
    [
      'importSeveralProjects',
      {'A/books/a/book.json': '', 'B/books/b/book.json': ''},
    ],
  ])('%s comes before any file is copied', async (code, files) => {
    const store = await startApp();
    const {task} = await chooseDirectory(store, files);
    expect([task.error.code, store.services.projectFs.mutationCount]).toEqual([
      code,
      0,
    ]);
  });

  test('16 directory levels are accepted', async () => {
    const store = await startApp();
    await finishImport(
      await chooseDirectory(store, {[`${'a/'.repeat(16)}a.md`]: 'A.'}),
    );
    expect(await readBodies(store)).toEqual(['A.']);
  });

  test('snapshots and deleted scenes do not count as scenes', async () => {
    const {plan} = await chooseDirectory(await startApp(), {
      'books/a/book.json': '',
      'books/a/a.md': '',
      'snapshots/a/1.json': '',
      'trash/scenes/b.md': '',
    });
    expect(plan.sceneCount).toBe(1);
  });

  test('a newer format is refused, and leaves nothing behind', async () => {
    const store = await startApp();
    const {task} = await chooseDirectory(store, {
      'project.json': '\uFEFF{"formatVersion": 2}',
      ...FILES,
    });
    expect([task.error.code, listFilePaths(store)]).toEqual([
      'newerFormat',
      [],
    ]);
  });

  test.each([
    ['text', 'This is not a ZIP file.'],
    ['an empty file', ''],
    ['a truncated ZIP', createZip(FILES).slice(0, -30)],
  ])('%s is refused as unreadable', async (_, content) => {
    const {task} = await chooseZip(await startApp(), content);
    expect(task.error.code).toBe('zipUnreadable');
  });

  test('a ZIP that does not fit in memory is refused before it is copied', async () => {
    const store = await startApp();
    const {task} = await chooseZip(store, createContentOfSize(101 * MEGABYTE));
    expect([task.error.code, store.services.projectFs.mutationCount]).toEqual([
      'zipTooLarge',
      0,
    ]);
  });

  test('a ZIP that would inflate past 2 GB is refused by its listing', async () => {
    const zip = createZip(
      {'books/a/book.json': '', 'a.bin': new Uint8Array(3 * MEGABYTE)},
      {level: 0},
    );
    const {task} = await chooseZip(
      await startApp(),
      declareSize(zip, 2049 * MEGABYTE),
    );
    expect(task.error.code).toBe('importTooLarge');
  });

  test('an entry with an altered byte fails the import by name', async () => {
    const zip = Buffer.from(createZip(FILES, {level: 0}));
    zip.write('P', zip.indexOf('Birch'));
    const session = await chooseZip(await startApp(), new Uint8Array(zip));
    await expect(finishImport(session)).rejects.toMatchObject({
      code: 'zipEntryDamaged',
      params: {path: 'x/b.md'},
    });
  });

  test.each(['../a.md', '/a.md', 'x/../../a.md', '..\\a.md', 'C:\\a.md'])(
    'the ZIP entry %s is skipped',
    async name => {
      const {plan} = await chooseZip(
        await startApp(),
        createZip({[name]: 'A.', 'b.md': 'B.'}),
      );
      expect([
        plan.items.map(({path}) => path),
        plan.skippedFiles[0].reason,
      ]).toEqual([['b.md'], 'unsafePath']);
    },
  );
});

describe('interruptions', () => {
  test('closing the picker is no error', async () => {
    const session = (await startApp()).transfer.createImport();
    await session.chooseDirectory();
    expect([session.plan, session.task.error]).toEqual([null, null]);
  });

  test('a cancelled import leaves nothing behind', async () => {
    const store = await startApp();
    const session = await chooseDirectory(store, FILES);
    const copying = session.copy({name: 'Novel'});
    session.task.cancel();
    await copying;
    expect([session.task.error, listFilePaths(store)]).toEqual([null, []]);
  });

  test('a file that cannot be read fails the import by name', async () => {
    const session = await chooseDirectory(await startApp(), FILES);
    await session.dispose();
    await expect(finishImport(session)).rejects.toMatchObject({
      code: 'importUnreadable',
      params: {path: 'x/a.md'},
    });
  });

  test('a full disk leaves nothing behind', async () => {
    const store = await startApp();
    const session = await chooseDirectory(store, FILES);
    store.services.projectFs.injectFault({
      mutationIndex: 2,
      type: 'storageFull',
    });
    await session.copy({name: 'Novel'});
    expect([session.task.error.code, listFilePaths(store)]).toEqual([
      'transferNoSpace',
      [],
    ]);
  });

  test('a failed import can be tried again without picking again', async () => {
    const store = await startApp();
    const session = await chooseDirectory(store, FILES);
    store.services.projectFs.injectFault({
      mutationIndex: 2,
      type: 'storageFull',
    });
    await session.copy({name: 'Novel'});
    await finishImport(session);
    expect(await readBodies(store)).toEqual(Object.values(FILES));
  });

  test.each([false, true])(
    'a crash at any write imports all or nothing (isBook: %s)',
    async isBook => {
      const original = await createTestProject({Dock: 'Old.'});
      await original.store.flush();
      const outcomes = new Set();
      for (
        let mutationIndex = 0, hasCrashed = true;
        hasCrashed;
        mutationIndex++
      ) {
        const projectFs = original.projectFs.clone();
        const store = await startApp(createMemoryServices({projectFs}));
        await store.openProject(original.project.id);
        await store.project.waitUntilIdle();
        const session = await chooseDirectory(store, FILES);
        projectFs.injectFault({mutationIndex, type: 'crash'});
        await session.copy({name: 'Novel', isBook});
        hasCrashed = projectFs.hasCrashed;
        outcomes.add(await describeDisk(await restartApp(store)));
      }
      expect([...outcomes]).toEqual([
        'Old. in Projects',
        'Ash. Birch. Cedar. Old. in Projects',
      ]);
    },
  );
});

/** Resolves to all scene bodies and all top-level directories, as one string. */
async function describeDisk(store) {
  const bodies = [];
  for (const {id} of store.library.projects) {
    await store.openProject(id);
    await store.project.waitUntilIdle();
    bodies.push(...(await readBodies(store)));
  }
  const topPaths = listDiskPaths(store).filter(path => !path.includes('/'));
  return `${bodies.sort().join(' ')} in ${topPaths.join(' ')}`;
}
