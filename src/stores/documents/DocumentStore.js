import {AppError} from '../../domain/app_error';
import {FILE_ERROR} from '../../storage/file_error';
import {NotesDocument} from './NotesDocument';
import {SceneDocument} from './SceneDocument';

/** The documents that have been opened in a project: one a scene or entity. */
export class DocumentStore {
  sceneDocuments = new Map();
  notesDocuments = new Map();

  constructor(project) {
    this.project = project;
  }

  get allDocuments() {
    return [...this.sceneDocuments.values(), ...this.notesDocuments.values()];
  }

  get hasUnsavedText() {
    return this.allDocuments.some(document => document.hasUnsavedText);
  }

  /** Resolves to the scene's one SceneDocument. Rejects if its file is gone. */
  async openScene(sceneId) {
    return (
      this.sceneDocuments.get(sceneId) ??
      this.project.queue.run(
        () => this.sceneDocuments.get(sceneId) ?? this.loadScene(sceneId),
      )
    );
  }

  /** Returns the NotesDocument of an entity. */
  openNotes(entityId) {
    if (!this.notesDocuments.has(entityId)) {
      this.notesDocuments.set(
        entityId,
        new NotesDocument(this.project, entityId),
      );
    }
    const document = this.notesDocuments.get(entityId);
    document.reloadIfChanged();
    return document;
  }

  hasUnsavedScene(sceneId) {
    return this.sceneDocuments.get(sceneId)?.hasUnsavedText ?? false;
  }

  leaveAll() {
    this.allDocuments.forEach(document => document.leave());
  }

  async reloadChangedDocuments() {
    for (const document of this.allDocuments) {
      await this.project.queue.run(() => document.reloadIfChanged());
    }
  }

  /** Queues a snapshot of an opened scene whose file has disappeared. */
  keepTextOfMissingScene(sceneId) {
    const document = this.sceneDocuments.get(sceneId);
    if (document) {
      this.project.queue.submit(`missing:${sceneId}`, () =>
        document.historyWriter.keepContent(document.getContent()),
      );
    }
  }

  /** Returns the title and Markdown of each document that is not saved. */
  getUnsavedTexts() {
    return this.allDocuments
      .filter(document => document.hasUnsavedText)
      .map(
        document => `# ${document.title}\n\n${document.getContent().markdown}`,
      );
  }

  async loadScene(sceneId) {
    const {manuscript, sceneFiles, sceneReader, comments, root} = this.project;
    const scene = manuscript.requireNode(sceneId, 'scene');
    const file = scene.isReadOnly ? {} : await sceneReader.read(sceneId);
    const newBody = sceneFiles.unsavedBodies.get(sceneId);
    if (!file && newBody === undefined) {
      throw new AppError('sceneFileMissing', {title: scene.title});
    }
    if (file?.warningCode === 'unreadableFile') {
      throw new AppError(FILE_ERROR.IO_ERROR);
    }
    if (!this.project.isLoaded) {
      await comments.loadRecord({id: sceneId});
    }
    const document = new SceneDocument(this.project, sceneId, {
      body: file?.body ?? newBody ?? null,
      lineEnding: file?.lineEnding,
    });
    root.lastEdit.restoreCaret(document);
    this.sceneDocuments.set(sceneId, document);
    return document;
  }
}
