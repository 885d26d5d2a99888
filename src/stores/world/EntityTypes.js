import {action, computed, makeObservable} from 'mobx';
import {AppError} from '../../domain/app_error';
import {createId} from '../../domain/ids';
import {insertItems} from '../../domain/manuscript_edits';
import {parseName} from '../../domain/names';
import {
  convertValue,
  createFieldKey,
  listDistinctTexts,
  listFieldValues,
  migrateEntity,
} from '../../domain/world/fields';
import {createBuiltInTypes, createFallbackType} from './built_in_types';

function isSameName(left, right) {
  return left.toLowerCase() === right.toLowerCase();
}

/** The entity types of a project, and the edits to their fields. */
export class EntityTypes {
  builtInTypes = createBuiltInTypes();
  fallbackType = createFallbackType();

  constructor(project) {
    this.project = project;
    makeObservable(this, {
      values: computed({keepAlive: true}),
      saveField: action,
      removeField: action,
    });
  }

  /** `[{id, name, icon, builtIn, fields}]`, in the writer's order. */
  get values() {
    return this.project.worldRecord.data.entityTypes ?? this.builtInTypes;
  }

  get(typeId) {
    return this.values.find(type => type.id === typeId);
  }

  /** Returns the entities that store `typeId`. */
  listEntities(typeId) {
    return this.project.entities.values.filter(
      entity => entity.typeId === typeId,
    );
  }

  /** Adds a type with no fields, and returns its id. */
  add(name, icon = 'flag') {
    const id = createId();
    const type = {id, name: this.parseTypeName(name), icon, fields: []};
    this.save([...this.values, type]);
    return id;
  }

  rename(typeId, name) {
    this.update(typeId, {name: this.parseTypeName(name, typeId)});
  }

  setIcon(typeId, icon) {
    this.update(typeId, {icon});
  }

  move(typeId, index) {
    this.save(moveItem(this.values, this.get(typeId), index));
  }

  /** Removes a custom type. Its entities keep their values, under the fallback type. */
  remove(typeId) {
    if (this.get(typeId).builtIn) {
      throw new AppError('builtInType');
    }
    this.save(this.values.filter(type => type.id !== typeId));
  }

  /**
   * Returns the field that `{key, label, kind, options}` describes, with a new
   * key if it has none. Throws an AppError if it is invalid.
   */
  parseField(typeId, draft) {
    const {fields} = this.get(typeId);
    const label = parseName(draft.label);
    const otherFields = fields.filter(field => field.key !== draft.key);
    if (otherFields.some(field => isSameName(field.label, label))) {
      throw new AppError('fieldExists', {label});
    }
    const isChoice = draft.kind === 'choice';
    const options = isChoice ? listDistinctTexts(draft.options) : [];
    if (isChoice && options.length === 0) {
      throw new AppError('optionsEmpty');
    }
    const key = draft.key ?? createFieldKey(label, fields);
    return {...draft, key, label, options};
  }

  /** Returns the distinct values of a text or number field, as text. */
  listTextValues(typeId, key) {
    const field = this.getField(typeId, key);
    const entities = field ? this.listEntities(typeId) : [];
    return listDistinctTexts(
      entities
        .flatMap(entity => listFieldValues(entity, key))
        .map(value => convertValue(value, field, {kind: 'text'}) ?? '')
        .map(String),
    );
  }

  /** Returns how many values are lost if the field `key` becomes `newField`, or null. */
  countDiscardedValues(typeId, key, newField) {
    const oldField = this.getField(typeId, key);
    const entities = oldField ? this.listEntities(typeId) : [];
    const countValues = entity => listFieldValues(entity, key).length;
    return entities.reduce(
      (total, entity) =>
        total +
        countValues(entity) -
        countValues(migrateEntity(entity, oldField, newField)),
      0,
    );
  }

  /** Adds a field, or replaces the one with `draft.key` and converts its values. Returns its key. */
  saveField(typeId, draft) {
    const field = this.parseField(typeId, draft);
    const oldField = this.getField(typeId, field.key);
    const {fields} = this.get(typeId);
    this.update(typeId, {
      fields: oldField
        ? fields.map(other => (other === oldField ? field : other))
        : [...fields, field],
    });
    if (oldField) {
      this.migrateEntities(typeId, oldField, field);
    }
    return field.key;
  }

  /** Removes a field with its values. */
  removeField(typeId, key) {
    const field = this.getField(typeId, key);
    const {fields} = this.get(typeId);
    this.update(typeId, {fields: fields.filter(other => other !== field)});
    this.migrateEntities(typeId, field, null);
  }

  moveField(typeId, key, index) {
    const {fields} = this.get(typeId);
    this.update(typeId, {
      fields: moveItem(fields, this.getField(typeId, key), index),
    });
  }

  getField(typeId, key) {
    return this.get(typeId).fields.find(field => field.key === key);
  }

  migrateEntities(typeId, oldField, newField) {
    for (const entity of this.listEntities(typeId)) {
      const newEntity = migrateEntity(entity, oldField, newField);
      if (JSON.stringify(newEntity) !== JSON.stringify(entity)) {
        this.project.entities.update(entity.id, () => newEntity);
      }
    }
  }

  parseTypeName(text, typeId) {
    const name = parseName(text);
    const otherTypes = this.values.filter(type => type.id !== typeId);
    if (otherTypes.some(type => isSameName(type.name, name))) {
      throw new AppError('typeExists', {name});
    }
    return name;
  }

  update(typeId, patch) {
    this.save(
      this.values.map(type =>
        type.id === typeId ? {...type, ...patch} : type,
      ),
    );
  }

  save(entityTypes) {
    this.project.worldRecord.update(data => ({...data, entityTypes}));
  }
}

function moveItem(items, item, index) {
  return insertItems(
    items.filter(other => other !== item),
    [item],
    index,
  );
}
