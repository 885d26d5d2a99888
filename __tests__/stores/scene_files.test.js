import {FILE_ERROR, FileError} from '../../src/storage/file_error';
import {
  createTestProject,
  getNoticeMessages,
  getScenePath,
  getSceneTitles,
  readSceneText,
  readSnapshots,
  restartApp,
  typeInScene,
} from '../support/app';

/** Puts a file into a new project as another app would, and rescans. */
async function adoptFile(content, fileName = 'dock.md') {
  const context = await createTestProject();
  const {project, projectFs} = context;
  const path = `Projects/Saga/${fileName}`;
  await (typeof content === 'string'
    ? projectFs.write(path, content)
    : projectFs.writeBytes(path, content));
  await project.scanner.rescan();
  return {...context, path, scene: project.manuscript.scenes[0]};
}

async function saveEdit({store, project, scene}) {
  await typeInScene(project, scene.id, ' More');
  await store.flush();
  return readSceneText(project, scene.id);
}

describe('files as people save them', () => {
  test('a BOM and CRLF survive a save, with one header', async () => {
    const context = await adoptFile('\uFEFF---\r\nid: a\r\n---\r\nHi.\r\n');
    expect(context.scene).toMatchObject({id: 'a', wordCount: 1});
    expect(await saveEdit(context)).toBe(
      '\uFEFF---\r\nid: a\r\n---\r\nHi. More\r\n',
    );
  });

  test('a comment and an unknown key survive a save', async () => {
    const header = '---\n# Mine\nid: 012\ntitle: 1984\nmood: grim\n---\n';
    expect(await saveEdit(await adoptFile(`${header}Hi.`))).toBe(
      `${header}Hi. More`,
    );
  });

  test('unreadable front matter gives a warning, and keeps its bytes', async () => {
    const context = await adoptFile('---\ntitle: Part 2: Ash\n---\nKeep me.');
    expect(context.scene.warning.code).toBe('frontMatter');
    expect(await saveEdit(context)).toBe(
      '---\ntitle: Part 2: Ash\n---\nKeep me. More',
    );
  });

  test('unreadable front matter refuses a change of details', async () => {
    const {project, scene} = await adoptFile('---\ntitle: Part 2: Ash\n---\n');
    expect(() => project.manuscript.renameNode(scene.id, 'Ash')).toThrow(
      'sceneDetailsLocked',
    );
  });

  test('a header that ends the file gains a line ending before the text', async () => {
    expect(await saveEdit(await adoptFile('---\nid: a\n---'))).toMatch(
      /^---\nid: a\n---\n ?More/,
    );
  });

  test('an empty file with an upper-case extension is a scene', async () => {
    const {scene} = await adoptFile('', 'Scene #1.MD');
    expect(scene).toMatchObject({title: 'Scene #1', warning: null});
  });

  test('adopting a file does not rewrite it', async () => {
    const {project, scene} = await adoptFile('Hi.');
    expect(await readSceneText(project, scene.id)).toBe('Hi.');
  });

  test.each(['Hi.', ''])(
    'an adopted file gains only its id at the first save',
    async body => {
      const context = await adoptFile(body);
      expect(await saveEdit(context)).toMatch(
        new RegExp(
          `^---\nid: '?${context.scene.id}'?\n---\n${body} ?More\\s*$`,
        ),
      );
    },
  );

  test.each([
    ['Latin-1', Uint8Array.of(0x63, 0x61, 0x66, 0xe9), 'notUtf8'],
    ['UTF-16 without a BOM', Uint8Array.of(0x48, 0, 0x69, 0), 'notUtf8'],
    ['over 2 MB', new Uint8Array(2 * 1024 * 1024 + 1).fill(0x61), 'tooLarge'],
  ])(
    'a file that is %s opens read-only with a warning',
    async (_, bytes, code) => {
      const {project, scene} = await adoptFile(bytes);
      expect(scene.warning.code).toBe(code);
      expect((await project.documents.openScene(scene.id)).isReadOnly).toBe(
        true,
      );
    },
  );

  test('a file that cannot be read does not block its own deletion', async () => {
    const {store, project, projectFs, scene, path} = await adoptFile('Hi.');
    const {read} = projectFs;
    projectFs.read = readPath =>
      readPath === path
        ? Promise.reject(new FileError(FILE_ERROR.IO_ERROR, path))
        : read(readPath);
    project.trash.deleteNode(scene.id);
    await store.flush();
    expect(store.saveErrorCode).toBeNull();
  });

  test('text past the size limit is saved, and the writer is told', async () => {
    const {store, project, scenes} = await createTestProject({
      Dock: '海'.repeat(700000),
    });
    expect(await readSceneText(project, scenes[0].id)).toContain(
      '海'.repeat(700000),
    );
    expect(getNoticeMessages(store).join()).toContain('over 2 MB');
  });

  test('an id that looks like a path stays inside the project', async () => {
    const context = await adoptFile('---\nid: ../../Other\n---\nHi.');
    await saveEdit(context);
    const paths = Object.keys(context.projectFs.dumpFiles());
    expect(paths.filter(path => !path.startsWith('Projects/Saga/'))).toEqual(
      [],
    );
    expect(await readSnapshots(context.project, context.scene.id)).toHaveLength(
      1,
    );
  });
});

describe('file names', () => {
  test('odd titles are kept exactly, in distinct files', async () => {
    const titles = [
      'Who? Me/You',
      '..',
      '?',
      'ż'.repeat(200),
      'Żal',
      'Żał',
      'żal',
      'CON',
    ];
    const {store} = await createTestProject(
      Object.fromEntries(titles.map(title => [title, title])),
    );
    const {scenes} = (await restartApp(store)).project.manuscript;
    expect(scenes.map(scene => scene.title)).toEqual(titles);
    expect(scenes.map(scene => scene.filePath.split('/').pop())).toEqual([
      'who-me-you.md',
      'untitled.md',
      'untitled-2.md',
      `${'ż'.repeat(48)}.md`,
      'żal.md',
      'żał.md',
      'żal-2.md',
      'con_.md',
    ]);
  });

  test('a change of letter case keeps one file, with its text and history', async () => {
    const {store, project, scenes} = await createTestProject({
      harbour: 'Salt.',
    });
    await project.history.saveVersion(scenes[0].id, null);
    project.manuscript.renameNode(scenes[0].id, 'Harbour');
    await store.flush();
    const restartedProject = (await restartApp(store)).project;
    expect(restartedProject.manuscript.scenes).toMatchObject([
      {title: 'Harbour', wordCount: 1},
    ]);
    expect(await readSnapshots(restartedProject, scenes[0].id)).toHaveLength(1);
  });

  test('a file follows the titles of its project, book, chapter and scene', async () => {
    const {store, project, projectFs, book, chapter, scenes} =
      await createTestProject({Dock: 'Salt.'});
    project.manuscript.renameNode(book.id, 'Low Water');
    project.manuscript.renameNode(chapter.id, 'The Ebb');
    project.manuscript.renameNode(scenes[0].id, 'At dawn');
    await store.library.renameProject(project.id, 'Tides');
    const path = getScenePath(project, scenes[0].id);
    expect(path).toBe('Projects/Tides/books/low-water/the-ebb/at-dawn.md');
    expect(await projectFs.read(path)).toContain('Salt.');
  });

  test('a scene titled by its file name keeps that title when the name is taken', async () => {
    const {store, project, chapter, scene} = await adoptFile('Hi.');
    project.manuscript.addScene(chapter.id, 'Dock');
    project.manuscript.moveNode(scene.id, chapter.id);
    await store.rescan();
    expect(getSceneTitles((await restartApp(store)).project)).toEqual([
      'Dock',
      'dock',
    ]);
  });

  test('a new scene never overwrites a file that the app has not seen', async () => {
    const {store, project, projectFs, chapter} = await createTestProject();
    const path = 'Projects/Saga/books/book-1/chapter-1/dock.md';
    await projectFs.write(path, 'Theirs.');
    project.manuscript.addScene(chapter.id, 'Dock', {body: 'Ours.'});
    await store.flush();
    expect(await projectFs.read(path)).toBe('Theirs.');
  });
});
