import {formatRole} from '../../src/components/codex/world_labels';
import {restartApp} from '../support/app';
import {addCharacters, createTestWorld} from './support/world';

async function createCast() {
  const fixtures = await createTestWorld();
  const {world} = fixtures;
  const [ilse, tam, pia] = addCharacters(world, 'Ilse', 'Tam', 'Pia');
  const relate = (fromId, role, toId, inverseRole) =>
    world.relationships.save({fromId, role, toId, inverseRole});
  const listRoles = entityId =>
    world.relationships.listFor(entityId).map(({role}) => role);
  return {...fixtures, ilse, tam, pia, relate, listRoles};
}

test.each([
  ['parent', 'child'],
  ['child', 'parent'],
  ['mentor', 'student'],
  ['sibling', 'sibling'],
  ['  Parent of ', 'child'],
])('the role “%s” gives the other side “%s”', async (role, expectedRole) => {
  const {ilse, tam, relate, listRoles} = await createCast();
  relate(ilse, role, tam);
  expect(listRoles(tam)).toEqual([expectedRole]);
});

test('both sides are stored, with one pair id', async () => {
  const {project, ilse, tam, relate} = await createCast();
  relate(ilse, 'parent', tam);
  const [first, second] = project.relationshipsRecord.data.relationships;
  expect(second).toMatchObject({
    fromId: tam,
    toId: ilse,
    role: 'child',
    inverseRole: 'parent',
    pairId: first.pairId,
  });
});

test('deleting from the inverse side removes both records', async () => {
  const {project, world, ilse, tam, relate} = await createCast();
  relate(ilse, 'parent', tam);
  world.relationships.remove(world.relationships.listFor(tam)[0].pairId);
  expect(project.relationshipsRecord.data.relationships).toEqual([]);
});

test('an unknown role needs its inverse', async () => {
  const {ilse, tam, relate} = await createCast();
  expect(() => relate(ilse, 'patron', tam)).toThrow('inverseRoleEmpty');
});

test('an inverse is remembered in both directions after a restart', async () => {
  const {store, ilse, tam, relate} = await createCast();
  relate(ilse, 'patron', tam, 'protégé');
  await store.flush();
  const {relationships} = (await restartApp(store)).project.world;
  expect(
    ['Patron', 'protégé'].map(role => relationships.findRole(role).inverse),
  ).toEqual(['protégé', 'patron']);
});

test('a corrected inverse replaces the remembered one', async () => {
  const {world, ilse, tam, pia, relate} = await createCast();
  relate(ilse, 'patron', tam, 'clinet');
  relate(ilse, 'patron', pia, 'client');
  expect(world.relationships.customRoleInverses).toEqual([
    {role: 'patron', inverse: 'client'},
  ]);
});

test('the inverse of an existing relationship is refused as a duplicate', async () => {
  const {ilse, tam, relate} = await createCast();
  relate(ilse, 'parent', tam);
  expect(() => relate(tam, 'child', ilse)).toThrow('relationshipExists');
});

test('an entity cannot be related to itself', async () => {
  const {ilse, relate} = await createCast();
  expect(() => relate(ilse, 'rival', ilse)).toThrow('relationshipTarget');
});

test('editing one side changes the other', async () => {
  const {world, ilse, tam, relate, listRoles} = await createCast();
  relate(ilse, 'parent', tam);
  const [{pairId}] = world.relationships.listFor(tam);
  world.relationships.save({pairId, fromId: tam, toId: ilse, role: 'student'});
  expect(listRoles(ilse)).toEqual(['mentor']);
});

test('a deleted entity takes its relationships along', async () => {
  const {project, ilse, tam, relate, listRoles} = await createCast();
  relate(ilse, 'parent', tam);
  project.trash.deleteEntity(ilse);
  expect(listRoles(tam)).toEqual([]);
});

test('a restored entity has its relationships again', async () => {
  const {project, ilse, tam, pia, relate, listRoles} = await createCast();
  relate(ilse, 'parent', tam);
  project.trash.deleteEntity(ilse);
  relate(tam, 'sibling', pia);
  await project.trash.restoreItem(ilse);
  expect(listRoles(tam)).toEqual(['child', 'sibling']);
});

test('a file with one side only still shows both', async () => {
  const {project, ilse, tam, relate, listRoles} = await createCast();
  relate(ilse, 'parent', tam);
  project.relationshipsRecord.update(data => ({
    relationships: data.relationships.slice(0, 1),
  }));
  expect(listRoles(tam)).toEqual(['child']);
});

test.each([
  ['rival', 'rival of'],
  ['nemesis', 'nemesis of'],
  ['boss', 'boss of'],
  ['loves', 'loves'],
  ['protégé', 'protégé of'],
  ['betrayed', 'betrayed'],
  ['мать', 'мать'],
  ['lives in', 'lives in'],
])('the role “%s” reads “%s”', (role, expectedLabel) => {
  expect(formatRole(role)).toBe(expectedLabel);
});
