import {getScenePath, restartApp, typeInScene} from '../support/app';
import {addCharacters, createTestWorld} from './support/world';

async function listSceneTitles(world, entityId) {
  await world.mentions.refresh();
  return world.mentions.listAppearances(entityId).map(({scene}) => scene.title);
}

test('an entity appears where its name or an alias is written', async () => {
  const {world} = await createTestWorld({
    A: 'Ilse Marrow.',
    B: 'Nobody.',
    C: 'The *Keeper* came.',
  });
  const id = world.addEntity('character', 'Ilse Marrow', {aliases: ['Keeper']});
  expect(await listSceneTitles(world, id)).toEqual(['A', 'C']);
});

test('an entity appears in a scene that has its point of view', async () => {
  const {world, project, scenes} = await createTestWorld({A: 'I left.'});
  const [povEntityId] = addCharacters(world, 'Ilse');
  project.manuscript.updateScene(scenes[0].id, {povEntityId});
  expect(await listSceneTitles(world, povEntityId)).toEqual(['A']);
});

test('a mention is a range of the text that the editor shows', async () => {
  const {world, project, scenes} = await createTestWorld({
    A: '# Dawn\n\n**Cold.** Then Ilse, Ilse.',
  });
  const [id] = addCharacters(world, 'Ilse');
  await world.mentions.refresh();
  const {buffer} = await project.documents.openScene(scenes[0].id);
  const start = buffer.text.indexOf('Ilse');
  expect(world.mentions.listAppearances(id)[0].mention).toEqual({
    count: 2,
    start,
    end: start + 4,
  });
});

test('unsaved typing counts at the next refresh', async () => {
  const {world, project, scenes} = await createTestWorld({A: 'Then '});
  const [id] = addCharacters(world, 'Ilse');
  await world.mentions.refresh();
  await typeInScene(project, scenes[0].id, ' Ilse');
  expect(await listSceneTitles(world, id)).toEqual(['A']);
});

test('a rename changes where an entity appears', async () => {
  const {world} = await createTestWorld({A: 'Ilse.', B: 'Tam.'});
  const [id] = addCharacters(world, 'Ilse');
  await world.mentions.refresh();
  world.updateEntity(id, {name: 'Tam'});
  expect(await listSceneTitles(world, id)).toEqual(['B']);
});

test('an edit that changes no name searches no scene again', async () => {
  const {world, scenes} = await createTestWorld({A: 'Ilse.'});
  const [id] = addCharacters(world, 'Ilse');
  await world.mentions.refresh();
  const result = world.mentions.results.get(scenes[0].id);
  world.updateEntity(id, {values: {age: 30}});
  await world.mentions.refresh();
  expect(world.mentions.results.get(scenes[0].id)).toBe(result);
});

test('saving a scene recomputes no appearances', async () => {
  const {world, store, project, scenes} = await createTestWorld({A: 'Ilse.'});
  const [id] = addCharacters(world, 'Ilse');
  await world.mentions.refresh();
  const appearances = world.mentions.listAppearances(id);
  await typeInScene(project, scenes[0].id, ' She left.');
  await store.flush();
  expect(world.mentions.listAppearances(id)).toBe(appearances);
});

test('a new point of view counts at the next refresh', async () => {
  const {world, project, scenes} = await createTestWorld({A: 'I left.'});
  const [povEntityId] = addCharacters(world, 'Ilse');
  await world.mentions.refresh();
  project.manuscript.updateScene(scenes[0].id, {povEntityId});
  expect(await listSceneTitles(world, povEntityId)).toEqual(['A']);
});

test('an aborted refresh searches nothing and reports no failure', async () => {
  const {world} = await createTestWorld({A: 'Ilse.'});
  await world.mentions.refresh(AbortSignal.abort());
  expect(world.mentions).toMatchObject({
    results: null,
    hasFailed: false,
    cachedResults: new Map(),
  });
});

test('a scene file that has disappeared does not hide the others', async () => {
  const {world, store, scenes} = await createTestWorld({
    A: 'Ilse.',
    B: 'Ilse.',
  });
  const [id] = addCharacters(world, 'Ilse');
  await store.flush();
  const {project, services} = await restartApp(store);
  await services.projectFs.remove(getScenePath(project, scenes[0].id));
  expect(await listSceneTitles(project.world, id)).toEqual(['B']);
});

test('a scene’s cast is its point of view, then the order of first mention', async () => {
  const {world, project, scenes} = await createTestWorld({A: ''});
  const [ilse, tam, pia] = addCharacters(world, 'Ilse', 'Tam', 'Pia');
  project.manuscript.updateScene(scenes[0].id, {povEntityId: pia});
  const cast = world.mentions.listCast(scenes[0], 'Tam, Ilse, Pia, Tam.');
  expect(cast.map(({entityId}) => entityId)).toEqual([pia, tam, ilse]);
});
