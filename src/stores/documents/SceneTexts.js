import {AppError} from '../../domain/app_error';
import {extractPlainText} from '../../editor/plain_text';
import {catchNotFound} from '../../storage/file_error';
import {readSceneFile} from '../../storage/scene_entry';
import {processInBatches} from '../../utils/batches';

/** The text of all scenes, for search, mentions, extensions and export. */
export class SceneTexts {
  /** Scene id → `{hash, text}`. */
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
      text: extractPlainText(body ?? ''),
    });
  }
}
