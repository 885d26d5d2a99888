import {AppError} from '../../domain/app_error';
import {
  extractTextAndFootnotes,
  listAnnotations,
  listFootnoteAnnotations,
} from '../../editor/annotations';
import {readComments} from '../../editor/comments';
import {catchNotFound} from '../../storage/file_error';
import {readSceneFile} from '../../storage/scene_entry';
import {processInBatches} from '../../utils/batches';

/** The text of all scenes, for search, mentions, extensions and export. */
export class SceneTexts {
  /** Scene id → `{hash, text, footnotes}`. */
  cachedTexts = new Map();

  constructor(project) {
    this.project = project;
  }

  /**
   * Resolves to a Map from scene id to plain text, in series order and with
   * unsaved edits. Only files that changed since the last call are read.
   */
  async loadTexts({onProgress} = {}) {
    const {manuscript, documents, queue} = this.project;
    const isStale = scene =>
      !documents.sceneDocuments.has(scene.id) && !this.isCached(scene);
    await processInBatches(
      manuscript.scenes.filter(isStale),
      scenes =>
        queue.run(() =>
          Promise.all(scenes.map(scene => this.cacheText(scene))),
        ),
      onProgress,
    );
    return new Map(
      manuscript.scenes.map(({id}) => [
        id,
        documents.sceneDocuments.get(id)?.buffer.text ??
          this.cachedTexts.get(id)?.text ??
          '',
      ]),
    );
  }

  /**
   * Resolves to `{texts, annotationsById}`: the result of `loadTexts`, and a Map
   * from scene id to its footnotes and unresolved comments.
   */
  async loadAnnotatedTexts(options) {
    const texts = await this.loadTexts(options);
    const annotationsById = new Map();
    texts.forEach((text, id) =>
      annotationsById.set(id, this.listSceneAnnotations(id, text)),
    );
    return {texts, annotationsById};
  }

  /** Resolves to a scene's Markdown with unsaved edits. Rejects if it cannot be read. */
  async readBody(sceneId) {
    const {manuscript, documents, sceneReader, queue} = this.project;
    const {title, isReadOnly} = manuscript.requireNode(sceneId, 'scene');
    if (isReadOnly) {
      throw new AppError('sceneUnreadable', {title});
    }
    const body =
      documents.sceneDocuments.get(sceneId)?.getContent().markdown ??
      (await queue.run(() => sceneReader.readBody(sceneId)));
    if (body === null) {
      throw new AppError('sceneFileMissing', {title});
    }
    return body;
  }

  listSceneAnnotations(sceneId, text) {
    const {documents, comments} = this.project;
    const layout = documents.sceneDocuments.get(sceneId)?.buffer.layout;
    if (layout) {
      const records = readComments(layout).map(({record}) => record);
      return listAnnotations(text, listFootnoteAnnotations(layout), records);
    }
    return listAnnotations(
      text,
      this.cachedTexts.get(sceneId)?.footnotes ?? [],
      comments.get(sceneId)?.comments ?? [],
    );
  }

  isCached(scene) {
    const {hash} = scene.entry;
    return hash !== null && this.cachedTexts.get(scene.id)?.hash === hash;
  }

  async cacheText(scene) {
    if (this.isCached(scene)) {
      return;
    }
    const {directory, sceneFiles} = this.project;
    const {hash, filePath} = scene.entry;
    const file = scene.isReadOnly
      ? null
      : await catchNotFound(readSceneFile(directory, filePath), null);
    const body = sceneFiles.unsavedBodies.get(scene.id) ?? file?.body;
    this.cachedTexts.set(scene.id, {
      hash: body === undefined ? null : hash,
      ...extractTextAndFootnotes(body ?? ''),
    });
  }
}
