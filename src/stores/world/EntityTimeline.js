import {computed, makeObservable} from 'mobx';
import {AppError} from '../../domain/app_error';
import {createId} from '../../domain/ids';
import {
  listAnchors,
  orderChanges,
  resolveField,
  SERIES_START,
  upsertChange,
} from '../../domain/world/entity_state';

/** Changes over time: what each entity is at any act, chapter or scene. */
export class EntityTimeline {
  constructor(world) {
    this.world = world;
    this.project = world.project;
    makeObservable(this, {
      anchors: computed({keepAlive: true}),
      positionsById: computed({keepAlive: true}),
    });
  }

  /** Every act, chapter and scene, in series order. */
  get anchors() {
    return listAnchors(this.project.manuscript.books);
  }

  get positionsById() {
    return new Map(this.anchors.map((anchor, index) => [anchor.id, index]));
  }

  /** Returns the position of an anchor; SERIES_START for null or a deleted one. */
  getPosition(anchorId) {
    return this.positionsById.get(anchorId) ?? SERIES_START;
  }

  /** Returns the act, chapter or scene of `anchorId`, or undefined. */
  getAnchor(anchorId) {
    return this.anchors[this.getPosition(anchorId)];
  }

  /** Returns the changes of `entity` whose anchor exists, in series order. */
  listChanges(entity) {
    return orderChanges(entity.changes, this.positionsById);
  }

  /**
   * Returns `{field, value, previousValue, change}` for each field of `entity`
   * as of `anchorId`. A null `anchorId` gives the base values.
   */
  getState(entity, anchorId) {
    const changes = this.listChanges(entity);
    const position = this.getPosition(anchorId);
    return this.world.getFields(entity).map(field => ({
      field,
      ...resolveField(field.key, entity.values, changes, position),
    }));
  }

  /** Adds the change `{anchorId, values}`, or replaces the one with `id`. A null value clears its field. */
  saveChange(entityId, {id = createId(), anchorId, values}) {
    const anchor = this.getAnchor(anchorId);
    if (!anchor) {
      throw new AppError('anchorMissing');
    }
    if (Object.keys(values).length === 0) {
      throw new AppError('changeEmpty');
    }
    const change = {id, anchorKind: anchor.kind, anchorId, values};
    const {changes} = this.world.requireEntity(entityId);
    this.world.patchEntity(entityId, {changes: upsertChange(changes, change)});
  }

  removeChange(entityId, changeId) {
    const {changes} = this.world.requireEntity(entityId);
    this.world.patchEntity(entityId, {
      changes: changes.filter(change => change.id !== changeId),
    });
  }
}
