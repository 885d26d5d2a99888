import {
  ENTRIES,
  POINTS_OF_VIEW,
  RELATIONSHIPS,
  SHIP_TYPE,
} from './world_entries';

const NAMES = Object.values(ENTRIES).flatMap(Object.keys);

// Consecutive ids give the avatars varied colours, the same in every run.
function getEntityId(name) {
  return `entity-${NAMES.indexOf(name) + 1}`;
}

function addEntry({world, entities}, type, name, entry) {
  const {values = {}, changes = {}, ...details} = entry;
  const id = getEntityId(name);
  const isLink = key => world.types.getField(type.id, key).kind === 'entityRef';
  const resolveLinks = namedValues =>
    Object.fromEntries(
      Object.entries(namedValues).map(([key, value]) => [
        key,
        isLink(key) ? getEntityId(value) : value,
      ]),
    );
  entities.add({
    ...details,
    id,
    typeId: type.id,
    name,
    values: resolveLinks(values),
  });
  for (const [title, changedValues] of Object.entries(changes)) {
    world.timeline.saveChange(id, {
      anchorId: world.timeline.anchors.find(anchor => anchor.title === title)
        .id,
      values: resolveLinks(changedValues),
    });
  }
}

/** Fills the world bible of the sample series. */
export async function addSampleWorld(project) {
  const {world, manuscript} = project;
  const shipTypeId = world.types.add(SHIP_TYPE.name, SHIP_TYPE.icon);
  SHIP_TYPE.fields.forEach(field => world.types.saveField(shipTypeId, field));
  for (const type of world.entityTypes) {
    for (const [name, entry] of Object.entries(ENTRIES[type.name])) {
      addEntry(project, type, name, entry);
    }
  }
  for (const [fromName, role, toName, inverseRole] of RELATIONSHIPS) {
    world.relationships.save({
      fromId: getEntityId(fromName),
      toId: getEntityId(toName),
      role,
      inverseRole,
    });
  }
  for (const {id, title} of manuscript.scenes) {
    const povEntityId = getEntityId(POINTS_OF_VIEW[title] ?? 'Ilse Marrow');
    manuscript.updateScene(id, {povEntityId});
  }
}
