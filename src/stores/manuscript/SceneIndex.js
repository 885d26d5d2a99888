import {readSceneIndex, writeSceneIndex} from '../../storage/scene_index';

/** Keeps the scene index in `.cache/` in step with the tree. */
export class SceneIndex {
  /** Scene id → entry, for known scenes that no book lists. The next scan places them. */
  detachedEntries = new Map();
  /** The entries that the index file holds, in order. */
  storedEntries = [];

  constructor(project) {
    this.project = project;
  }

  /** Returns a Map from scene id to entry. Call it inside the write queue. */
  async load() {
    const entries = await readSceneIndex(this.project.directory);
    this.storedEntries = [...entries.values()];
    return entries;
  }

  /** Writes the index if it is outdated, and if the tree that it describes is saved. */
  save() {
    const {queue, directory} = this.project;
    return queue.run(async () => {
      const canSave = this.project.isLoaded && !queue.hasJobs;
      if (!canSave || this.isCurrent() || !(await directory.checkAvailable())) {
        return;
      }
      const {scenes} = this.project.manuscript;
      this.storedEntries = scenes.map(scene => scene.entry);
      const entries = [
        ...this.detachedEntries,
        ...scenes.map(scene => [scene.id, scene.entry]),
      ];
      await writeSceneIndex(directory, entries, this.project.summary);
    });
  }

  isCurrent() {
    const {scenes} = this.project.manuscript;
    return (
      scenes.length > 0 &&
      scenes.length === this.storedEntries.length &&
      scenes.every((scene, index) => scene.entry === this.storedEntries[index])
    );
  }
}
