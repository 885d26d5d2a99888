import {
  createTestProject,
  getSceneTitles,
  readSceneText,
  readSnapshots,
  restartApp,
  typeAtEnd,
  typeInScene,
} from '../support/app';

function addCharacter(project, anchorId) {
  project.entities.add({
    id: 'ilse',
    typeId: 'character',
    name: 'Ilse',
    changes: [{id: 'older', anchorKind: 'scene', anchorId, values: {age: 30}}],
  });
}

test.each(['scene', 'chapter', 'act', 'book'])(
  'a deleted %s is restored whole after a restart',
  async kind => {
    const {store, project, book, scenes} = await createTestProject({
      Z: 'One',
      A: 'Two',
      M: '',
    });
    project.manuscript.addAct(book.id, 'Act II');
    const node = kind === 'scene' ? scenes[1] : scenes[1][kind];
    await project.history.saveVersion(scenes[1].id, 'Kept');
    project.trash.deleteNode(node.id);
    await store.flush();
    const restartedProject = (await restartApp(store)).project;
    expect(getSceneTitles(restartedProject)).not.toContain('A');
    await restartedProject.trash.restoreItem(node.id);
    expect(getSceneTitles(restartedProject)).toEqual(['Z', 'A', 'M']);
    expect(restartedProject.manuscript.scenes[1].filePath).toBe(
      'books/book-1/chapter-1/a.md',
    );
    expect(await readSnapshots(restartedProject, scenes[1].id)).toHaveLength(1);
  },
);

test('text typed just before a delete comes back with the scene', async () => {
  const {store, project, scenes} = await createTestProject({Dock: ''});
  await typeInScene(project, scenes[0].id, 'Last words');
  project.trash.deleteNode(scenes[0].id);
  await store.flush();
  const restartedProject = (await restartApp(store)).project;
  await restartedProject.trash.restoreItem(scenes[0].id);
  expect(await readSceneText(restartedProject, scenes[0].id)).toContain(
    'Last words',
  );
});

test('a scene whose chapter is gone is restored to Unsorted', async () => {
  const {project, chapter, scenes} = await createTestProject({Dock: ''});
  project.trash.deleteNode(scenes[0].id);
  project.trash.deleteNode(chapter.id);
  await project.trash.restoreItem(scenes[0].id);
  expect(project.manuscript.scenes[0].chapter.title).toBe('Unsorted');
});

test('a restored scene does not overwrite a newer scene of the same name', async () => {
  const {store, project, chapter, scenes} = await createTestProject({
    Dock: 'First',
  });
  project.trash.deleteNode(scenes[0].id);
  project.manuscript.addScene(chapter.id, 'Dock', {body: 'Second'});
  await project.trash.restoreItem(scenes[0].id);
  const texts = await (await restartApp(store)).project.texts.loadTexts();
  expect([...texts.values()]).toEqual(['First', 'Second']);
});

test('the last act of a book cannot be deleted', async () => {
  const {project, book} = await createTestProject();
  expect(() => project.trash.deleteNode(book.acts[0].id)).toThrow('lastAct');
});

test('the changes over time inside a chapter are named before it is deleted', async () => {
  const {project, chapter, scenes} = await createTestProject({Dock: ''});
  addCharacter(project, scenes[0].id);
  expect(project.trash.getAnchoredChanges(chapter.id)).toMatchObject([
    {entity: {name: 'Ilse'}, change: {id: 'older'}},
  ]);
});

test('purging a scene removes its text, history and changes over time', async () => {
  const {project, projectFs, scenes} = await createTestProject({
    Dock: 'Secret',
  });
  addCharacter(project, scenes[0].id);
  await project.history.saveVersion(scenes[0].id, 'Kept');
  project.trash.deleteNode(scenes[0].id);
  await project.trash.purgeItem(scenes[0].id);
  expect(JSON.stringify(projectFs.dumpFiles())).not.toContain('Secret');
  expect(project.entities.get('ilse').changes).toEqual([]);
});

test('a deleted entity is restored with the notes that were just typed', async () => {
  const {store, project, scenes} = await createTestProject({Dock: ''});
  addCharacter(project, scenes[0].id);
  typeAtEnd(project.documents.openNotes('ilse'), 'Left-handed');
  project.trash.deleteEntity('ilse');
  await store.flush();
  const restartedProject = (await restartApp(store)).project;
  await restartedProject.trash.restoreItem('ilse');
  expect(restartedProject.entities.get('ilse').notes).toContain('Left-handed');
});
