import {SceneSnapshots} from '../../src/storage/snapshots';
import {
  createTestProject,
  getScenePath,
  readSceneText,
  readSnapshots,
  restartApp,
  typeInScene,
} from '../support/app';

const MINUTE_MS = 60 * 1000;

async function readBodies(project, sceneId) {
  return (await readSnapshots(project, sceneId)).map(({body}) => body);
}

async function addOldSnapshots(project, sceneId, count, getLabel = () => null) {
  const snapshots = new SceneSnapshots(project.directory, sceneId);
  for (let index = 0; index < count; index++) {
    await snapshots.add(
      {markdown: `Version ${index}`, comments: []},
      {time: Date.now() - (1000 - index) * MINUTE_MS, label: getLabel(index)},
    );
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('automatic snapshots', () => {
  test('hold the text from before the first edit', async () => {
    const {store, project, scenes} = await createTestProject({
      Dock: 'Yesterday',
    });
    await typeInScene(project, scenes[0].id, ' and today');
    await store.flush();
    expect(await readBodies(project, scenes[0].id)).toEqual(['Yesterday']);
  });

  test('are taken at most every 10 minutes', async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'a'});
    for (const letter of 'bcd') {
      await typeInScene(project, scenes[0].id, letter);
      await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);
    }
    await store.flush();
    expect(await readBodies(project, scenes[0].id)).toEqual(['abc', 'a']);
  });

  test('keep that interval across a restart', async () => {
    const {store, project, scenes} = await createTestProject({Dock: 'a'});
    await typeInScene(project, scenes[0].id, 'b');
    await store.flush();
    const restarted = await restartApp(store);
    await typeInScene(restarted.project, scenes[0].id, 'c');
    await restarted.flush();
    expect(await readBodies(restarted.project, scenes[0].id)).toEqual(['a']);
  });

  test('precede an edit that removes over 200 words', async () => {
    const {store, project, scenes} = await createTestProject({
      Dock: 'word '.repeat(250).trim(),
    });
    const {buffer} = await typeInScene(project, scenes[0].id, ' last');
    buffer.handleTextChange({text: '', selection: {start: 0, end: 0}});
    await store.flush();
    expect((await readBodies(project, scenes[0].id))[0]).toMatch(/word last$/);
  });

  test('are neither read nor rewritten by a save', async () => {
    const {project, projectFs, scenes} = await createTestProject({Dock: 'a'});
    await addOldSnapshots(project, scenes[0].id, 20);
    const oldPaths = Object.keys(projectFs.dumpFiles()).filter(path =>
      path.includes('/snapshots/'),
    );
    projectFs.clearCalls();
    await typeInScene(project, scenes[0].id, 'b');
    await jest.advanceTimersByTimeAsync(1500);
    expect(
      projectFs.calls.filter(call => oldPaths.includes(call.path)),
    ).toEqual([]);
  });
});

describe('saved versions', () => {
  test('pruning keeps the newest 200, and every labelled one', async () => {
    const {project, scenes} = await createTestProject({Dock: 'Now'});
    await addOldSnapshots(project, scenes[0].id, 203, index =>
      index === 0 ? 'First' : null,
    );
    const snapshots = await project.history.listSnapshots(scenes[0].id);
    expect(snapshots).toHaveLength(201);
    expect(snapshots[200].label).toBe('First');
  });

  test('listing reads no unlabelled snapshot', async () => {
    const {project, projectFs, scenes} = await createTestProject({Dock: 'Now'});
    await addOldSnapshots(project, scenes[0].id, 3);
    projectFs.clearCalls();
    await project.history.listSnapshots(scenes[0].id);
    expect(projectFs.calls.filter(call => /\dw-/.test(call.path))).toEqual([]);
  });

  test.each([
    [null, 'Final'],
    ['Draft', 'Final'],
    ['Draft', null],
  ])('the label %j can become %j', async (oldLabel, newLabel) => {
    const {project, scenes} = await createTestProject({Dock: 'Now'});
    await project.history.saveVersion(scenes[0].id, oldLabel);
    const [{id}] = await project.history.listSnapshots(scenes[0].id);
    await project.history.relabelSnapshot(scenes[0].id, id, newLabel);
    expect(await readSnapshots(project, scenes[0].id)).toEqual([
      {label: newLabel, body: 'Now'},
    ]);
  });
});

describe('restore', () => {
  async function createEditedScene() {
    const context = await createTestProject({Dock: 'Old', Quay: 'Other'});
    const {project, scenes, store} = context;
    const document = await typeInScene(project, scenes[0].id, ' and new');
    await store.flush();
    const [snapshot] = await project.history.listSnapshots(scenes[0].id);
    const restoreOldText = () =>
      project.history.restoreSnapshot(scenes[0].id, snapshot.id);
    return {...context, document, restoreOldText};
  }

  test('replaces the text of that scene only', async () => {
    const {store, restoreOldText} = await createEditedScene();
    await restoreOldText();
    const texts = await (await restartApp(store)).project.texts.loadTexts();
    expect([...texts.values()]).toEqual(['Old', 'Other']);
  });

  test('first takes a snapshot of the present text', async () => {
    const {project, scenes, restoreOldText} = await createEditedScene();
    await restoreOldText();
    expect((await readSnapshots(project, scenes[0].id))[0]).toEqual({
      label: 'Before restore',
      body: 'Old and new',
    });
  });

  test('does not proceed if that snapshot cannot be written', async () => {
    const {projectFs, document, restoreOldText} = await createEditedScene();
    projectFs.setStorageFull(true);
    await expect(restoreOldText()).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
    expect(document.buffer.text).toBe('Old and new');
  });

  test('brings back the comments of that version', async () => {
    const {store, project, scenes} = await createTestProject({
      Dock: 'Old gate',
    });
    const {buffer} = await project.documents.openScene(scenes[0].id);
    const commentId = buffer.comments.add('Which?', {start: 4, end: 8});
    await project.history.saveVersion(scenes[0].id, null);
    const [snapshot] = await project.history.listSnapshots(scenes[0].id);
    buffer.comments.remove(commentId);
    await store.flush();
    await project.history.restoreSnapshot(scenes[0].id, snapshot.id);
    await store.flush();
    const restartedProject = (await restartApp(store)).project;
    expect(restartedProject.manuscript.scenes[0].openCommentCount).toBe(1);
  });
});

describe('the recovery copy', () => {
  test.each([
    ['emptied', (projectFs, path) => projectFs.write(path, '')],
    ['reverted', (projectFs, path, oldText) => projectFs.write(path, oldText)],
    ['deleted', (projectFs, path) => projectFs.remove(path)],
  ])(
    'restores nine minutes of writing after the file is %s',
    async (_, changeFile) => {
      const {store, project, projectFs, scenes} = await createTestProject({
        Dock: '',
      });
      const sceneId = scenes[0].id;
      const oldText = await readSceneText(project, sceneId);
      await typeInScene(project, sceneId, 'Nine');
      await jest.advanceTimersByTimeAsync(9 * MINUTE_MS);
      (await typeInScene(project, sceneId, ' minutes')).leave();
      await store.flush();
      await changeFile(projectFs, getScenePath(project, sceneId), oldText);
      const restartedProject = (await restartApp(store)).project;
      await restartedProject.history.restoreNewestSnapshot(sceneId);
      expect(await readSceneText(restartedProject, sceneId)).toMatch(
        /title: Dock\n---\nNine minutes/,
      );
    },
  );

  test('is not listed while the file holds the same text', async () => {
    const {store, project, scenes} = await createTestProject({Dock: ''});
    await typeInScene(project, scenes[0].id, 'Ash');
    await store.flush();
    expect(
      await readSnapshots((await restartApp(store)).project, scenes[0].id),
    ).toEqual([]);
  });
});
