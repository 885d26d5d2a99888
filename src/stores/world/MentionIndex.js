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
  /** Scene id → `{text, nameIndex, summaries}` as of the last refresh, or null before it. */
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

  get appearancesByEntityId() {
    const appearancesById = new Map();
    for (const scene of this.project.manuscript.scenes) {
      const result = this.results?.get(scene.id);
      for (const appearance of listSceneAppearances(scene, result)) {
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
    return listSceneAppearances(scene, this.searchScene(scene.id, text)).filter(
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
      const texts = await this.project.texts.loadTexts({onProgress});
      await processInTimeSlices(
        [...texts].filter(([id, text]) => !this.isCached(id, text)),
        ([id, text]) => {
          throwIfAborted();
          this.searchScene(id, text);
        },
      );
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

  isCached(sceneId, text) {
    const result = this.cachedResults.get(sceneId);
    return result?.text === text && result.nameIndex === this.nameIndex;
  }

  searchScene(sceneId, text) {
    if (!this.isCached(sceneId, text)) {
      const {nameIndex} = this;
      const summaries = summarizeMentions(text, nameIndex);
      this.cachedResults.set(sceneId, {text, nameIndex, summaries});
    }
    return this.cachedResults.get(sceneId);
  }

  setStatus({results = this.results, progress = null, hasFailed = false}) {
    this.results = results;
    this.progress = progress;
    this.hasFailed = hasFailed;
  }
}

// The point of view comes first, then the others in order of first mention.
function listSceneAppearances(scene, result) {
  const {povEntityId} = scene;
  const mentionedIds = result ? result.summaries.keys() : [];
  return [...new Set([povEntityId, ...mentionedIds])]
    .filter(Boolean)
    .map(entityId => ({
      entityId,
      scene,
      isPov: entityId === povEntityId,
      mention: result?.summaries.get(entityId),
      text: result?.text,
    }));
}
