import {addCharacters, createTestWorld} from './support/world';

const PHOTO = {
  status: 'picked',
  bytes: Uint8Array.of(1, 2, 3),
  extension: 'jpg',
};

async function createIlse() {
  const fixtures = await createTestWorld();
  const {world, project, services} = fixtures;
  const id = world.addEntity('character', 'Ilse Żak', {
    aliases: ['Keeper'],
    values: {role: 'Clerk'},
    notes: 'Counts *gulls* when afraid.',
  });
  function pickImage(result) {
    services.photoPicker.queueResult(result);
    return world.pickImage(id);
  }
  async function listImagePaths() {
    await project.waitUntilIdle();
    const files = await project.directory.list('world/images');
    return files.map(({name}) => `world/images/${name}`);
  }
  return {...fixtures, id, pickImage, listImagePaths};
}

test('entities are sorted without regard to case and accents', async () => {
  const {world} = await createTestWorld();
  addCharacters(world, 'Zed', 'Émile', 'ada', 'Fay');
  expect(world.entities.map(({name}) => name)).toEqual([
    'ada',
    'Émile',
    'Fay',
    'Zed',
  ]);
});

test('aliases are trimmed, and blank or repeated ones dropped', async () => {
  const {world, id} = await createIlse();
  world.updateEntity(id, {aliases: [' Ilse', '', 'Ilse ']});
  expect(world.getEntity(id).aliases).toEqual(['Ilse']);
});

test('a name cannot be blank', async () => {
  const {world, id} = await createIlse();
  expect(() => world.updateEntity(id, {name: ' '})).toThrow('nameEmpty');
});

test.each([
  ['zak', 'name'],
  ['KEEP', 'alias'],
  ['clerk', 'field'],
  ['counts gulls', 'notes'],
  ['clerk ilse', 'field'],
])(
  'searching for “%s” finds the entity by its %s',
  async (query, expectedKind) => {
    const {world, id} = await createIlse();
    expect(world.search.findEntities(query).get(id).kind).toBe(expectedKind);
  },
);

test('search needs every word', async () => {
  const {world} = await createIlse();
  expect(world.search.findEntities('ilse ferry').size).toBe(0);
});

test('search finds a value that only a change sets', async () => {
  const {world, id, chapter} = await createIlse();
  world.timeline.saveChange(id, {
    anchorId: chapter.id,
    values: {role: 'Surveyor'},
  });
  expect(world.search.findEntities('surveyor').has(id)).toBe(true);
});

test('a link in a change counts as a reference', async () => {
  const {world, id, chapter} = await createIlse();
  const homeId = world.addEntity('location', 'Newstrand');
  world.timeline.saveChange(id, {anchorId: chapter.id, values: {home: homeId}});
  expect(world.listReferences(homeId)).toMatchObject([
    {entity: {id}, field: {label: 'Home'}},
  ]);
});

test('a link to a deleted entity says so', async () => {
  const {world, project, id} = await createIlse();
  project.trash.deleteEntity(id);
  expect(world.formatValue({kind: 'entityRef'}, id)).toBe('Deleted entry');
});

test('a replaced image leaves only the new file in the project', async () => {
  const {world, id, pickImage, listImagePaths} = await createIlse();
  await pickImage(PHOTO);
  await pickImage(PHOTO);
  expect(await listImagePaths()).toEqual([world.getEntity(id).imagePath]);
});

test('a removed image leaves no file', async () => {
  const {world, id, pickImage, listImagePaths} = await createIlse();
  await pickImage(PHOTO);
  world.setImage(id, null);
  expect(await listImagePaths()).toEqual([]);
});

test('denied photo access leaves the entity without an image', async () => {
  const {world, id, pickImage} = await createIlse();
  expect(await pickImage({status: 'denied'})).toBe('denied');
  expect(world.getEntity(id).imagePath).toBeNull();
});

test('a full disk keeps the previous image', async () => {
  const {world, projectFs, id, pickImage, listImagePaths} = await createIlse();
  await pickImage(PHOTO);
  const [imagePath] = await listImagePaths();
  projectFs.setStorageFull(true);
  await expect(pickImage(PHOTO)).rejects.toMatchObject({code: 'STORAGE_FULL'});
  expect(world.getEntity(id).imagePath).toBe(imagePath);
});
