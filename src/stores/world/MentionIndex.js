import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observableRef,
} from 'mobx';
import {
  createNameIndex,
  findEntityIdsAt,
  summarizeMentions,
} from '../../editor/mention_search';
import {processInTimeSlices} from '../../utils/time_slices';

/**
 * Which scenes name which entities. The whole series is searched only by
 * `refresh`, which the Codex's screens call, and never while the writer types.
 */
export class MentionIndex {
  /** Scene id → `{text, povEntityId, nameIndex, summaries}` as of the last refresh, or null before it. */
  results = null;
  /** `{completedCount, totalCount}` while scenes are being read, else null. */
  progress = null;
  hasFailed = false;
  /** Like `results`, but it also keeps the work of an aborted refresh. */
  cachedResults = new Map();

  constructor(project) {
    this.project = project;
    makeObservable(this, {
      results: observableRef,
      progress: observableRef,
      hasFailed: observableRef,
      names: computedStruct,
      nameIndex: computed({keepAlive: true}),
      appearancesByEntityId: computed({keepAlive: true}),
      setStatus: action,
    });
  }

  get names() {
    return this.project.entities.values.map(({id, name, aliases}) => ({
      id,
      names: [name, ...aliases],
    }));
  }

  /** Keeps its identity until a name or alias changes. */
  get nameIndex() {
    return createNameIndex(this.names);
  }

  get isReady() {
    return this.results !== null;
  }

  /** Reads no scene's `entry`, so an autosave does not recompute it. */
  get appearancesByEntityId() {
    const appearancesById = new Map();
    for (const scene of this.project.manuscript.scenes) {
      const result = this.results?.get(scene.id);
      const appearances = result ? listSceneAppearances(scene, result) : [];
      for (const appearance of appearances) {
        if (!appearancesById.has(appearance.entityId)) {
          appearancesById.set(appearance.entityId, []);
        }
        appearancesById.get(appearance.entityId).push(appearance);
      }
    }
    return appearancesById;
  }

  /**
   * Returns `{entityId, scene, isPov, mention, text}` for each scene that names
   * the entity or has its point of view, in series order. `mention` is
   * `{count, start, end}` with the first range in `text`, or undefined.
   */
  listAppearances(entityId) {
    return this.appearancesByEntityId.get(entityId) ?? [];
  }

  /** Returns the appearances of the existing entities in `scene`, whose text is `text`. */
  listCast(scene, text) {
    return listSceneAppearances(scene, this.searchScene(scene, text)).filter(
      ({entityId}) => this.project.entities.get(entityId),
    );
  }

  /** Returns the id of the entity whose name the caret of `buffer` touches, or undefined. */
  findEntityIdAtCaret(buffer) {
    const {text, offset} = buffer.caretParagraph;
    return findEntityIdsAt(text, offset, this.nameIndex)[0];
  }

  /**
   * Searches the scenes whose text or names changed, in time slices. It stops
   * once the AbortSignal `signal` is aborted. Never rejects.
   */
  async refresh(signal) {
    const throwIfAborted = () => {
      if (signal?.aborted) {
        throw new Error('Mention search stopped: signal.aborted=true');
      }
    };
    try {
      const onProgress = progress => {
        throwIfAborted();
        this.setStatus({progress});
      };
      const {manuscript, texts} = this.project;
      const textsById = await texts.loadTexts({onProgress});
      await processInTimeSlices(manuscript.scenes, scene => {
        throwIfAborted();
        this.searchScene(scene, textsById.get(scene.id) ?? '');
      });
      const isUnchanged =
        this.isReady &&
        [...this.cachedResults].every(
          ([id, result]) => this.results.get(id) === result,
        );
      this.setStatus(isUnchanged ? {} : {results: new Map(this.cachedResults)});
    } catch {
      this.setStatus({hasFailed: !signal?.aborted});
    }
  }

  searchScene({id, povEntityId}, text) {
    const {nameIndex} = this;
    const result = this.cachedResults.get(id);
    const isCurrent =
      result?.text === text &&
      result.povEntityId === povEntityId &&
      result.nameIndex === nameIndex;
    if (!isCurrent) {
      const summaries = summarizeMentions(text, nameIndex);
      this.cachedResults.set(id, {text, povEntityId, nameIndex, summaries});
    }
    return this.cachedResults.get(id);
  }

  setStatus({results = this.results, progress = null, hasFailed = false}) {
    this.results = results;
    this.progress = progress;
    this.hasFailed = hasFailed;
  }
}

// The point of view comes first, then the others in order of first mention.
function listSceneAppearances(scene, {text, povEntityId, summaries}) {
  return [...new Set([povEntityId, ...summaries.keys()])]
    .filter(Boolean)
    .map(entityId => ({
      entityId,
      scene,
      isPov: entityId === povEntityId,
      mention: summaries.get(entityId),
      text,
    }));
}
