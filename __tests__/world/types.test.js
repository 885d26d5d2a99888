import {parseNumber} from '../../src/domain/world/fields';
import {restartApp} from '../support/app';
import {createTestWorld} from './support/world';

// A type with one text field, and an entity for each of `sizes`.
async function createFactions(...sizes) {
  const fixtures = await createTestWorld();
  const {world} = fixtures;
  const {types} = world;
  const typeId = types.add('Faction');
  const key = types.saveField(typeId, {label: 'Size', kind: 'text'});
  const ids = sizes.map(size =>
    world.addEntity(typeId, 'Guild', {values: {[key]: size}}),
  );
  const listValues = () => ids.map(id => world.getEntity(id).values[key]);
  return {
    ...fixtures,
    types,
    typeId,
    key,
    ids,
    listValues,
    field: types.getField(typeId, key),
  };
}

test('a new project has the four built-in types', async () => {
  const {world} = await createTestWorld();
  expect(world.entityTypes.map(({name}) => name)).toEqual([
    'Character',
    'Location',
    'Item',
    'Lore',
  ]);
});

test('a custom type survives a restart', async () => {
  const {store, typeId, field} = await createFactions();
  await store.flush();
  const {world} = (await restartApp(store)).project;
  expect(world.types.get(typeId)).toMatchObject({
    name: 'Faction',
    builtIn: false,
    fields: [field],
  });
});

test('two types cannot share a name', async () => {
  const {types} = await createFactions();
  expect(() => types.add(' faction')).toThrow('typeExists');
});

test('two fields of a type cannot share a name', async () => {
  const {types, typeId} = await createFactions();
  expect(() =>
    types.saveField(typeId, {label: 'SIZE', kind: 'number'}),
  ).toThrow('fieldExists');
});

test('a new field never takes the key of a renamed one', async () => {
  const {types, typeId, field} = await createFactions();
  types.saveField(typeId, {...field, label: 'Members'});
  expect(types.saveField(typeId, {label: 'Size', kind: 'text'})).toBe('size-2');
});

test.each(['Constructor', 'Prototype', '__proto__', '???', '名前'])(
  'a field called “%s” keeps its value',
  async label => {
    const {world, types, typeId, ids} = await createFactions('Big');
    const key = types.saveField(typeId, {label, kind: 'text'});
    world.updateEntity(ids[0], {values: {[key]: 'Osk'}});
    expect(
      world.timeline.getState(world.getEntity(ids[0]), null)[1].value,
    ).toBe('Osk');
  },
);

test('a renamed field keeps its values', async () => {
  const {types, typeId, field, listValues} = await createFactions('Big');
  types.saveField(typeId, {...field, label: 'Members'});
  expect(listValues()).toEqual(['Big']);
});

test('a field can be moved', async () => {
  const {types, typeId} = await createFactions();
  types.moveField(
    typeId,
    types.saveField(typeId, {label: 'Motto', kind: 'text'}),
    0,
  );
  expect(types.get(typeId).fields.map(({label}) => label)).toEqual([
    'Motto',
    'Size',
  ]);
});

test('a change of kind converts the values that fit', async () => {
  const {types, typeId, field, listValues} = await createFactions(
    '0',
    '1,200',
    'Many',
  );
  types.saveField(typeId, {...field, kind: 'number'});
  expect(listValues()).toEqual([0, 1200, undefined]);
});

test('the discard count is of the values that do not fit', async () => {
  const {types, typeId, key, field} = await createFactions(
    'Big',
    'Small',
    'Small',
  );
  const choice = {...field, kind: 'choice', options: ['Big']};
  expect(types.countDiscardedValues(typeId, key, choice)).toBe(2);
});

test('the discard count of a removal includes changes over time', async () => {
  const {world, types, typeId, key, ids, chapter} = await createFactions('Big');
  world.timeline.saveChange(ids[0], {
    anchorId: chapter.id,
    values: {[key]: 'Small'},
  });
  expect(types.countDiscardedValues(typeId, key, null)).toBe(2);
});

test('removing a field removes its values, and a change that held nothing else', async () => {
  const {world, types, typeId, key, ids, chapter} = await createFactions('Big');
  world.timeline.saveChange(ids[0], {
    anchorId: chapter.id,
    values: {[key]: 'Small'},
  });
  types.removeField(typeId, key);
  const {values, changes} = world.getEntity(ids[0]);
  expect({values, changes}).toEqual({values: {}, changes: []});
});

test('a choice field needs a choice', async () => {
  const {types, typeId, field} = await createFactions();
  expect(() =>
    types.saveField(typeId, {...field, kind: 'choice', options: [' ']}),
  ).toThrow('optionsEmpty');
});

test('an entity whose type is deleted stays listed', async () => {
  const {world, types, typeId, ids} = await createFactions('Big');
  types.remove(typeId);
  expect(world.groups.at(-1)).toMatchObject({
    type: {name: 'No type'},
    entities: [{id: ids[0]}],
  });
});

test('an entity that changes type still shows its values', async () => {
  const {world, ids} = await createFactions('Big');
  world.updateEntity(ids[0], {typeId: 'lore'});
  expect(
    world.timeline.getState(world.getEntity(ids[0]), null).at(-1),
  ).toMatchObject({field: {label: 'Size'}, value: 'Big'});
});

test('a built-in type cannot be deleted', async () => {
  const {types} = await createFactions();
  expect(() => types.remove('character')).toThrow('builtInType');
});

test.each([
  ['-3', -3],
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['12,000.5', 12000.5],
  ['1e9', null],
  ['twenty', null],
])('“%s” reads as the number %p', (text, expectedNumber) => {
  expect(parseNumber(text)).toBe(expectedNumber);
});
