import {
  createTestProject,
  restartApp,
  startApp,
  typeInScene,
} from '../support/app';
import {
  chooseDirectory,
  createZip,
  getOutline,
  getProjectFiles,
  importDirectory,
  importZip,
  readBodies,
} from './support/transfer_driver';

const LATIN_1_BYTES = Uint8Array.from([0x63, 0x61, 0x66, 0xe9]);

async function importInNewApp(files) {
  const store = await startApp();
  const session = await importDirectory(store, files);
  return {store, session};
}

describe('a directory of Markdown files', () => {
  test('subdirectories become chapters, in natural order', async () => {
    const {store} = await importInNewApp({
      'Ch 10/a.md': 'A.',
      'Ch 2/10.md': 'B.',
      'Ch 2/9.md': 'C.',
      'Ch 2.5/d.md': 'D.',
    });
    expect(getOutline(store)).toEqual([
      ['Ch 2', ['9', '10']],
      ['Ch 2.5', ['d']],
      ['Ch 10', ['a']],
    ]);
  });

  test('a top-level file is a chapter, in order among the directories', async () => {
    const {store} = await importInNewApp({
      '2 End.md': 'C.',
      '1 Middle/a.md': 'B.',
      '0 Start.md': 'A.',
    });
    expect(getOutline(store).map(([title]) => title)).toEqual([
      '0 Start',
      '1 Middle',
      '2 End',
    ]);
  });

  test('a nested directory is a chapter titled by its path', async () => {
    const {store} = await importInNewApp({'Part 1/Dock/a.md': 'A.'});
    expect(getOutline(store)).toEqual([['Part 1 · Dock', ['a']]]);
  });

  test.each([
    ['its front matter', '---\ntitle: Ash\n---\n# Birch'],
    ['its first heading', '\uFEFF\r\n# *Ash*\r\n\r\nText.'],
  ])('a top-level file titles its chapter by %s', async (_, text) => {
    const {store} = await importInNewApp({'01.md': text});
    expect(getOutline(store)[0][0]).toBe('Ash');
  });

  test('files keep their bytes', async () => {
    const text = '\uFEFF---\r\nid: a\r\n---\r\nHi.';
    const {store} = await importInNewApp({'a.MD': text, 'b.md': LATIN_1_BYTES});
    expect(getProjectFiles(store)).toMatchObject({
      'books/novel/a.MD': text,
      'books/novel/b.md': LATIN_1_BYTES,
    });
  });

  test('the result counts scenes and words', async () => {
    const {session} = await importInNewApp({
      'a.md': 'One two.',
      'b.md': 'Three.',
    });
    expect(session.result).toMatchObject({
      name: 'Novel',
      sceneCount: 2,
      wordCount: 3,
    });
  });

  test('the result warns about a file that is not UTF-8', async () => {
    const {session} = await importInNewApp({'a.md': LATIN_1_BYTES});
    expect(session.result.warnings.map(({code}) => code)).toEqual(['notUtf8']);
  });

  test('skipped files are listed with their reason, apart from system files', async () => {
    const {plan} = await chooseDirectory(await startApp(), {
      'a.md': 'A.',
      '._a.md': '',
      '.DS_Store': '',
      '.git/objects/ab': '',
      '.b.md.icloud': '',
      'cover.png': '',
      'long.md': new Uint8Array(2 * 1024 * 1024 + 1),
    });
    expect(plan.skippedFiles).toEqual([
      {path: '.git', reason: 'hidden'},
      {path: '.b.md.icloud', reason: 'notDownloaded'},
      {path: 'cover.png', reason: 'notMarkdown'},
      {path: 'long.md', reason: 'tooLarge'},
    ]);
  });

  test('names that a phone refuses or confuses lose no file', async () => {
    const files = {
      'Who? Me.md': 'A.',
      'Who* Me.md': 'B.',
      'x/Ash.md': 'C.',
      'X/ash.md': 'D.',
      [`${'ż'.repeat(126)}.md`]: 'E.',
    };
    const {store} = await importInNewApp(files);
    expect((await readBodies(store)).sort()).toEqual(Object.values(files));
  });

  test('two files with one id stay two scenes in their chapter', async () => {
    const header = '---\nid: a\n---\n';
    const {store} = await importInNewApp({
      'x/1.md': `${header}A.`,
      'x/2.md': `${header}B.`,
    });
    expect(getOutline(await restartApp(store))).toEqual([['x', ['1', '2']]]);
  });

  test('a project.json of another tool does not make a Deckle project', async () => {
    const {plan} = await chooseDirectory(await startApp(), {
      'project.json': '{"name": "site"}',
      'a.md': 'A.',
    });
    expect(plan.kind).toBe('markdown');
  });

  test('a ZIP of one directory takes its name, and not as a chapter', async () => {
    const store = await startApp();
    await importZip(
      store,
      createZip({'Żal/x/a.md': 'A.', '__MACOSX/Żal/x/._a.md': ''}),
    );
    expect([store.project.name, getOutline(store)]).toEqual([
      'Żal',
      [['x', ['a']]],
    ]);
  });

  test('a ZIP may separate names with backslashes', async () => {
    const store = await startApp();
    await importZip(store, createZip({'x\\a.md': 'A.', 'y\\b.md': 'B.'}));
    expect(getOutline(store)).toEqual([
      ['x', ['a']],
      ['y', ['b']],
    ]);
  });
});

describe('as a book of the open project', () => {
  test('it follows the existing books, also after a restart', async () => {
    const {store} = await createTestProject({Dock: 'Old.'});
    await importDirectory(store, {'x/a.md': 'New.'}, {isBook: true});
    const {project} = await restartApp(store);
    expect(
      project.manuscript.books.map(({title, wordCount}) => [title, wordCount]),
    ).toEqual([
      ['Book 1', 1],
      ['Novel', 1],
    ]);
  });

  test('a file with the id of an existing scene becomes a separate scene', async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'Old.'});
    await importDirectory(
      store,
      {'a.md': `---\nid: ${scenes[0].id}\n---\nNew.`},
      {isBook: true},
    );
    await typeInScene(project, project.manuscript.scenes[1].id, '!');
    await store.flush();
    expect(await readBodies(await restartApp(store))).toEqual([
      'Old.',
      'New.!',
    ]);
  });

  test('importing twice gives two books', async () => {
    const {store, project} = await createTestProject();
    await importDirectory(store, {'a.md': 'A.'}, {isBook: true});
    await importDirectory(store, {'a.md': 'A.'}, {isBook: true});
    expect(
      project.manuscript.books.map(({title, wordCount}) => [title, wordCount]),
    ).toEqual([
      ['Book 1', 0],
      ['Novel', 1],
      ['Novel 2', 1],
    ]);
  });
});
