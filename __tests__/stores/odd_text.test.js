import {
  createTestProject,
  getSceneTitles,
  restartApp,
  typeInScene,
} from '../support/app';

const HALF_EMOJI = '\ud83d';

test('a pasted NUL character leaves the scene readable', async () => {
  const {store, project, scenes} = await createTestProject({Dock: 'Salt'});
  const {buffer} = await typeInScene(project, scenes[0].id, 'y');
  buffer.handleTextChange({text: 'Salty\0 air'});
  await store.rescan();
  expect(await project.texts.readBody(scenes[0].id)).toMatch(/^Salty.? air$/);
});

test('half of an emoji in a title does not block saving', async () => {
  const {store, project, scenes} = await createTestProject({Dock: 'Salt'});
  project.manuscript.renameNode(scenes[0].id, `Quay${HALF_EMOJI}`);
  await store.flush();
  expect(store.saveErrorCode).toBeNull();
});

test.each([HALF_EMOJI, '\0'])(
  'a footnote with %j leaves the scene readable',
  async character => {
    const {store, project, scenes} = await createTestProject({Dock: 'Salt'});
    const {buffer} = await typeInScene(project, scenes[0].id, 'y');
    buffer.footnotes.insert(`Note${character}`);
    await store.flush();
    const restarted = await restartApp(store);
    expect(await restarted.project.texts.readBody(scenes[0].id)).toContain(
      'Note',
    );
  },
);

test('a file that starts with a scene break and a row of # opens', async () => {
  const {store, project, projectFs} = await createTestProject();
  await projectFs.write('Projects/Saga/quay.md', `---\n${'#'.repeat(80)}\nTar`);
  await store.rescan();
  expect(getSceneTitles(project)).toEqual(['quay']);
});

test.each(['*', '5 * 3', '# 1', '> no', '[^x]', '<u>', '\\'])(
  'typed %j is the same text after reopening',
  async text => {
    const {store, project, scenes} = await createTestProject({Dock: ''});
    await typeInScene(project, scenes[0].id, text);
    await store.flush();
    const texts = await (await restartApp(store)).project.texts.loadTexts();
    expect([...texts.values()]).toEqual([text]);
  },
);
