import {
  createTestProject,
  editOutside,
  getNoticeMessages,
  getScenePath,
  readSceneText,
  readSnapshots,
  restartApp,
  typeAtEnd,
  typeInScene,
} from '../support/app';

const readBody = (project, scene) => project.texts.readBody(scene.id);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  test('writes 1.5 s after typing stops, and not before', async () => {
    const {project, scenes} = await createTestProject({Dock: ''});
    await typeInScene(project, scenes[0].id, 'Ash');
    await jest.advanceTimersByTimeAsync(1499);
    expect(await readSceneText(project, scenes[0].id)).not.toContain('Ash');
    await jest.advanceTimersByTimeAsync(1);
    expect(await readSceneText(project, scenes[0].id)).toContain('Ash');
  });

  test('writes within 15 s of unbroken typing', async () => {
    const {project, scenes} = await createTestProject({Dock: ''});
    for (let second = 0; second < 15; second++) {
      await typeInScene(project, scenes[0].id, 'z');
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect(await readSceneText(project, scenes[0].id)).toContain(
      'z'.repeat(15),
    );
  });

  test('writes with no timer when the app leaves the foreground', async () => {
    const {store, project, services, scenes} = await createTestProject({
      Dock: '',
    });
    await typeInScene(project, scenes[0].id, 'The gate fell.');
    services.appLifecycle.setActive(false);
    await jest.advanceTimersByTimeAsync(0);
    const restarted = await restartApp(store);
    expect(await readBody(restarted.project, scenes[0])).toContain(
      'The gate fell.',
    );
  });

  test('writes a word that the keyboard commits in the background', async () => {
    const {project, services, scenes} = await createTestProject({Dock: ''});
    services.appLifecycle.setActive(false);
    await typeInScene(project, scenes[0].id, 'late');
    await jest.advanceTimersByTimeAsync(0);
    expect(await readSceneText(project, scenes[0].id)).toContain('late');
  });

  test('writes a word that the keyboard commits after Back', async () => {
    const {project, scenes} = await createTestProject({Dock: ''});
    const document = await typeInScene(project, scenes[0].id, 'The ');
    document.leave();
    typeAtEnd(document, 'gate');
    await jest.advanceTimersByTimeAsync(1500);
    expect(await readSceneText(project, scenes[0].id)).toContain('The gate');
  });

  test('keeps two scenes apart when one opens right after an edit of the other', async () => {
    const {store, project, scenes} = await createTestProject({
      A: 'Ash',
      B: 'Birch',
    });
    (await typeInScene(project, scenes[0].id, 'es')).leave();
    await project.documents.openScene(scenes[1].id);
    const restarted = await restartApp(store);
    const texts = await restarted.project.texts.loadTexts();
    expect([...texts.values()]).toEqual(['Ashes', 'Birch']);
  });

  test('saves text that is typed while a save is in flight', async () => {
    const {project, projectFs, scenes} = await createTestProject({Dock: ''});
    const document = await typeInScene(project, scenes[0].id, 'One');
    const resumeMutations = projectFs.pauseMutations();
    await jest.advanceTimersByTimeAsync(1500);
    typeAtEnd(document, ' two');
    resumeMutations();
    await jest.advanceTimersByTimeAsync(1500);
    expect(await readSceneText(project, scenes[0].id)).toContain('One two');
    expect(document.buffer.selection).toEqual({start: 7, end: 7});
  });

  test('never writes an unedited scene', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: 'Old.',
    });
    const {mutationCount} = projectFs;
    (await project.documents.openScene(scenes[0].id)).leave();
    await store.flush();
    expect(projectFs.mutationCount).toBe(mutationCount);
  });

  test('reports saving, then saved', async () => {
    const {project, scenes} = await createTestProject({Dock: ''});
    const document = await typeInScene(project, scenes[0].id, 'Ash');
    expect(document.saveState).toBe('saving');
    await jest.advanceTimersByTimeAsync(1500);
    expect(document.saveState).toBe('saved');
  });

  test('saves text with half of an emoji', async () => {
    const {store, project, scenes} = await createTestProject({Dock: ''});
    await typeInScene(project, scenes[0].id, 'Ash \uD83D end');
    await store.flush();
    expect(await readSceneText(project, scenes[0].id)).toContain(
      'Ash \uFFFD end',
    );
  });
});

describe('full storage', () => {
  test('saves every scene once space is freed, and clears the error', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      A: 'Ash',
      B: 'Birch',
    });
    projectFs.setStorageFull(true);
    (await typeInScene(project, scenes[0].id, 'es')).leave();
    await typeInScene(project, scenes[1].id, 'es');
    await jest.advanceTimersByTimeAsync(1500);
    expect(store.saveErrorCode).toBe('STORAGE_FULL');
    projectFs.setStorageFull(false);
    await jest.advanceTimersByTimeAsync(2000);
    expect(store.saveErrorCode).toBeNull();
    expect(await readSceneText(project, scenes[0].id)).toContain('Ashes');
    expect(await readSceneText(project, scenes[1].id)).toContain('Birches');
  });

  test('offers the unsaved text for sharing', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: 'Ash',
    });
    projectFs.setStorageFull(true);
    await typeInScene(project, scenes[0].id, 'es');
    await store.flush();
    expect(store.getUnsavedText()).toContain('# Dock\n\nAshes');
  });

  test('keeps retrying after the writer opens another project', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: 'Ash',
    });
    const otherId = await store.library.createProject('Other');
    projectFs.setStorageFull(true);
    await typeInScene(project, scenes[0].id, 'es');
    await store.openProject(otherId);
    expect(store.saveErrorCode).toBe('STORAGE_FULL');
    projectFs.setStorageFull(false);
    await jest.advanceTimersByTimeAsync(2000);
    expect(await readSceneText(project, scenes[0].id)).toContain('Ashes');
  });

  test('saves a scene that was created and written while storage was full', async () => {
    const {store, project, projectFs, chapter} = await createTestProject();
    projectFs.setStorageFull(true);
    const scene = project.manuscript.addScene(chapter.id, 'New');
    await typeInScene(project, scene.id, 'Ash');
    await store.flush();
    projectFs.setStorageFull(false);
    await store.flush();
    const restarted = await restartApp(store);
    expect([...(await restarted.project.texts.loadTexts())]).toEqual([
      [scene.id, 'Ash'],
    ]);
  });

  test('refuses to delete a project with unsaved text', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: '',
    });
    projectFs.setStorageFull(true);
    await typeInScene(project, scenes[0].id, 'Ash');
    await expect(store.library.deleteProject(project.id)).rejects.toMatchObject(
      {
        code: 'projectUnsaved',
      },
    );
  });
});

describe('a file that changed before a save', () => {
  test('stays as it is when the scene is left unedited', async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'Old.'});
    const document = await project.documents.openScene(scenes[0].id);
    await editOutside(project, scenes[0].id, 'Old.', 'New.');
    document.leave();
    await store.flush();
    expect(await readSceneText(project, scenes[0].id)).toContain('New.');
  });

  test('becomes a labelled snapshot when the writer has edited too', async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'Tea'});
    await typeInScene(project, scenes[0].id, ', cold.');
    await editOutside(project, scenes[0].id, 'Tea', 'Coffee.');
    await store.flush();
    expect(await readSceneText(project, scenes[0].id)).toContain('Tea, cold.');
    expect(await readSnapshots(project, scenes[0].id)).toContainEqual({
      label: 'Changed in another app',
      body: 'Coffee.',
    });
    expect(getNoticeMessages(store).join()).toContain(
      'also changed in another app',
    );
  });

  test('is reloaded when the writer has undone every edit', async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'Tea'});
    const document = await typeInScene(project, scenes[0].id, 's');
    document.buffer.undo();
    await editOutside(project, scenes[0].id, 'Tea', 'Coffee');
    await store.flush();
    expect(document.buffer.text).toBe('Coffee');
  });

  test('keeps its new front matter', async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'Tea'});
    await typeInScene(project, scenes[0].id, 's');
    await editOutside(project, scenes[0].id, 'title: Dock', 'title: Quay');
    await store.flush();
    expect(await readSceneText(project, scenes[0].id)).toMatch(
      /title: Quay\n---\nTeas/,
    );
  });

  test('is followed to its new name', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: 'Tea',
    });
    await typeInScene(project, scenes[0].id, 's');
    const oldPath = getScenePath(project, scenes[0].id);
    await projectFs.rename(oldPath, 'Projects/Saga/quay.md');
    await store.flush();
    expect(await projectFs.read('Projects/Saga/quay.md')).toContain('Teas');
    expect(await projectFs.stat(oldPath)).toBeNull();
  });

  test('is recreated with its header when it was deleted', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: 'Tea',
    });
    await editOutside(project, scenes[0].id, 'title:', 'mood: grim\ntitle:');
    await typeInScene(project, scenes[0].id, 's');
    await projectFs.remove(getScenePath(project, scenes[0].id));
    await store.flush();
    expect(await readSceneText(project, scenes[0].id)).toMatch(
      /mood: grim[^]*Teas/,
    );
  });

  test('is left alone when it became unreadable, and the text is saved beside it', async () => {
    const {store, project, projectFs, scenes} = await createTestProject({
      Dock: 'Tea',
    });
    const oldPath = getScenePath(project, scenes[0].id);
    const latin1Bytes = Uint8Array.of(0x63, 0x61, 0x66, 0xe9);
    await typeInScene(project, scenes[0].id, 's');
    await projectFs.writeBytes(oldPath, latin1Bytes);
    await store.flush();
    expect(await projectFs.readBytes(oldPath)).toEqual(latin1Bytes);
    expect(await readSceneText(project, scenes[0].id)).toContain('Teas');
  });
});
