import {computed, makeObservable} from 'mobx';
import {AppError} from '../../domain/app_error';
import {createId} from '../../domain/ids';
import {parseName} from '../../domain/names';
import {
  inferExtraFields,
  isDateValue,
  isEmptyValue,
  listDistinctTexts,
  listFieldValues,
} from '../../domain/world/fields';
import {memoizeByIdentity} from '../../editor/memoize';
import {i18n} from '../../locales';
import {EntitySearch, foldAccents} from './EntitySearch';
import {EntityTimeline} from './EntityTimeline';
import {EntityTypes} from './EntityTypes';
import {MapPositions} from './MapPositions';
import {MentionIndex} from './MentionIndex';
import {Relationships} from './Relationships';

// Hermes crosses into native code for each localeCompare, so names are sorted
// by a key without case and accents.
const getSortKey = memoizeByIdentity(entity => foldAccents(entity.name));

function sortByName(entities) {
  return entities
    .map(entity => ({entity, key: getSortKey(entity)}))
    .sort((left, right) => (left.key > right.key) - (left.key < right.key))
    .map(({entity}) => entity);
}

function omitEmptyValues(values) {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => !isEmptyValue(value)),
  );
}

/**
 * The world bible of a project: its entities, and under `types`, `timeline`,
 * `relationships`, `mentions`, `search` and `map`, what surrounds them.
 */
export class WorldStore {
  constructor(project) {
    this.project = project;
    this.types = new EntityTypes(project);
    this.timeline = new EntityTimeline(this);
    this.relationships = new Relationships(project);
    this.mentions = new MentionIndex(project);
    this.search = new EntitySearch(this);
    this.map = new MapPositions(this);
    makeObservable(this, {
      entities: computed({keepAlive: true}),
      groups: computed({keepAlive: true}),
    });
  }

  /** `[{id, name, icon, builtIn, fields}]`, in the writer's order. */
  get entityTypes() {
    return this.types.values;
  }

  /** Every entity, sorted by name. */
  get entities() {
    return sortByName(this.project.entities.values);
  }

  /** `[{type, entities}]` for every type, then for entities whose type is gone. */
  get groups() {
    const groups = this.entityTypes.map(type => ({type, entities: []}));
    const fallbackGroup = {type: this.types.fallbackType, entities: []};
    for (const entity of this.entities) {
      const group = groups.find(({type}) => type.id === entity.typeId);
      (group ?? fallbackGroup).entities.push(entity);
    }
    return fallbackGroup.entities.length > 0
      ? [...groups, fallbackGroup]
      : groups;
  }

  getEntity(entityId) {
    return this.project.entities.get(entityId);
  }

  /** Returns the type of `entity`, or the fallback type. */
  getType(entity) {
    return this.types.get(entity.typeId) ?? this.types.fallbackType;
  }

  /** Returns the fields of the entity's type, then any others that it has values for. */
  getFields(entity) {
    const {fields} = this.getType(entity);
    const isEntityId = value => Boolean(this.getEntity(value));
    return [...fields, ...inferExtraFields(entity, fields, isEntityId)];
  }

  /** Returns a field's value as text; '' if it is empty. */
  formatValue(field, value) {
    if (isEmptyValue(value)) {
      return '';
    }
    if (field.kind === 'entityRef') {
      return this.getEntity(value)?.name ?? i18n.t('world.deletedEntry');
    }
    if (isDateValue(value)) {
      return this.project.plan.formatStoryDate(value);
    }
    return typeof value === 'object' ? JSON.stringify(value) : String(value);
  }

  /** Returns `{entity, field}` for each field that ever refers to `entityId`. */
  listReferences(entityId) {
    return this.entities.flatMap(entity =>
      this.getType(entity)
        .fields.filter(
          ({kind, key}) =>
            kind === 'entityRef' &&
            listFieldValues(entity, key).includes(entityId),
        )
        .map(field => ({entity, field})),
    );
  }

  /** Adds an entity, and returns its id. `details` may hold `aliases`, `values` and `notes`. */
  addEntity(typeId, name, details = {}) {
    const id = createId();
    this.project.entities.add({...details, id, typeId, name: parseName(name)});
    return id;
  }

  /** Replaces any of an entity's `name`, `aliases`, `typeId` and base `values`. */
  updateEntity(entityId, patch) {
    const {name, aliases, typeId, values} = {
      ...this.requireEntity(entityId),
      ...patch,
    };
    this.patchEntity(entityId, {
      name: parseName(name),
      aliases: listDistinctTexts(aliases).map(parseName),
      typeId,
      values: omitEmptyValues(values),
    });
  }

  /** Copies a photo of the writer's choice into the project. Resolves to 'picked', 'cancelled' or 'denied'. */
  async pickImage(entityId) {
    const {root, images} = this.project;
    const {status, bytes, extension} =
      await root.services.photoPicker.pickPhoto();
    if (status === 'picked') {
      this.setImage(entityId, await images.saveImage(bytes, extension));
    }
    return status;
  }

  /** Sets an entity's image, or none for null, and removes the previous file. */
  setImage(entityId, imagePath) {
    const previousPath = this.requireEntity(entityId).imagePath;
    this.patchEntity(entityId, {imagePath});
    if (previousPath) {
      this.project.images.removeImage(previousPath);
    }
  }

  requireEntity(entityId) {
    const entity = this.getEntity(entityId);
    if (!entity) {
      throw new AppError('entityMissing');
    }
    return entity;
  }

  patchEntity(entityId, patch) {
    this.project.entities.update(entityId, data => ({...data, ...patch}));
  }
}
