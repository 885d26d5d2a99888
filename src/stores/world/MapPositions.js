import {action, computed, makeObservable, observableRef} from 'mobx';
import {
  createForceLayout,
  getConnectedIds,
  LAYOUT_STEP_COUNT,
  layOutGrid,
} from '../../domain/world/map_layout';
import {processInTimeSlices} from '../../utils/time_slices';

/**
 * Where each entity is on the relationship map. Positions are stored, so the map
 * looks the same on every visit. An entity with no relationship waits in a grid,
 * marked `isProvisional`, until it gets one or is dragged.
 */
export class MapPositions {
  /** `{completedCount, totalCount}` while a long layout runs, else null. */
  progress = null;
  runningLayout = null;

  constructor(world) {
    this.world = world;
    this.project = world.project;
    makeObservable(this, {
      progress: observableRef,
      positionsById: computed,
      isComplete: computed,
      setProgress: action,
    });
  }

  get positionsById() {
    return new Map(Object.entries(this.project.worldRecord.data.mapPositions));
  }

  /** Whether every entity has a position, and every connected one a settled position. */
  get isComplete() {
    const connectedIds = getConnectedIds(this.world.relationships.pairs);
    return this.project.entities.values.every(({id}) => {
      const position = this.positionsById.get(id);
      return position && !(position.isProvisional && connectedIds.has(id));
    });
  }

  moveEntity(entityId, {x, y}) {
    this.save(new Map([[entityId, {x: Math.round(x), y: Math.round(y)}]]));
  }

  /** Forgets every position, so that the next `complete` starts afresh. */
  reset() {
    this.project.worldRecord.update(data => ({...data, mapPositions: {}}));
  }

  /** Positions the entities that need it, around those that have a settled position. `options` go to createForceLayout. */
  complete(options = {}) {
    this.runningLayout ??= this.runLayouts(options).finally(() => {
      this.runningLayout = null;
      this.setProgress(null);
    });
    return this.runningLayout;
  }

  // Entities may be added while a layout yields, which then needs another.
  async runLayouts(options) {
    while (!this.isComplete) {
      const {entities, relationships} = this.world;
      const settledPositions = new Map(
        [...this.positionsById].filter(
          ([id, position]) =>
            !position.isProvisional && this.world.getEntity(id),
        ),
      );
      const newPositions = await this.runForceLayout(
        relationships.pairs,
        settledPositions,
        options,
      );
      const gridPositions = layOutGrid(
        entities
          .map(({id}) => id)
          .filter(id => !settledPositions.has(id) && !newPositions.has(id)),
        [...settledPositions.values(), ...newPositions.values()],
      );
      gridPositions.forEach((position, id) =>
        newPositions.set(id, {...position, isProvisional: true}),
      );
      this.save(newPositions);
    }
  }

  async runForceLayout(pairs, settledPositions, options) {
    if ([...getConnectedIds(pairs)].every(id => settledPositions.has(id))) {
      return new Map();
    }
    const layout = createForceLayout(pairs, settledPositions, options);
    await processInTimeSlices(
      Array.from({length: LAYOUT_STEP_COUNT}),
      layout.step,
      progress => this.setProgress(progress),
    );
    return layout.getPositions();
  }

  save(positionsById) {
    this.project.worldRecord.update(data => ({
      ...data,
      mapPositions: {
        ...data.mapPositions,
        ...Object.fromEntries(positionsById),
      },
    }));
  }

  setProgress(progress) {
    this.progress = progress;
  }
}
