import {compareStructural} from 'mobx';
import {i18n} from '../../locales';
import {SceneHistoryWriter} from './SceneHistoryWriter';
import {TextDocument} from './TextDocument';

const NO_COMMENTS = Object.freeze([]);

function getStoredComments(project, sceneId) {
  return project.comments.get(sceneId)?.comments ?? NO_COMMENTS;
}

/** The text of one scene while the app runs, and its saves to the scene's file. */
export class SceneDocument extends TextDocument {
  /** A body whose write failed, but may have reached the file. */
  attemptedBody = null;

  /** `body` is null if the file is not text that Deckle can edit. */
  constructor(project, sceneId, {body, lineEnding}) {
    const comments = getStoredComments(project, sceneId);
    super(project, {markdown: body ?? '', comments, lineEnding});
    this.sceneId = sceneId;
    this.savedBody = body ?? '';
    this.savedComments = comments;
    this.knownHash = this.entry.hash;
    this.historyWriter = new SceneHistoryWriter(this, body);
    this.setReadOnly(body === null);
  }

  get entry() {
    return this.project.sceneFiles.entries.get(this.sceneId);
  }

  get title() {
    return this.entry.title;
  }

  handleEdit(edit) {
    this.historyWriter.recordEdit(edit);
    super.handleEdit();
  }

  save() {
    this.project.root.lastEdit.rememberEdit(this);
    return this.project.queue.submit(this, () => this.writeFile());
  }

  leave() {
    super.leave();
    this.historyWriter.saveRecoveryCopy();
    this.project.root.lastEdit.rememberCaret(this);
  }

  /** Replaces the text with `content`, after a snapshot of the present text. */
  async restoreContent(content) {
    const label = i18n.t('storage.labels.beforeRestore');
    await this.project.queue.runWrite(async () => {
      let snapshotEditCount;
      do {
        snapshotEditCount = this.editCount;
        await this.historyWriter.addSnapshot(this.getContent(), label);
      } while (snapshotEditCount !== this.editCount);
      this.replaceContent(content);
    });
    await this.project.queue.flush();
  }

  /** Replaces the text and queues its save. The caller takes a snapshot first. */
  replaceContent(content) {
    this.buffer.replaceContent(content);
    this.markEdited();
    this.setReadOnly(false);
    this.historyWriter.recordReplacement();
    this.save();
  }

  /** Shows the file's text if it changed outside. Call it inside the write queue. */
  async reloadIfChanged() {
    const comments = getStoredComments(this.project, this.sceneId);
    const {hash} = this.entry;
    const isKnown = hash === this.knownHash && comments === this.savedComments;
    const scene = this.project.manuscript.getScene(this.sceneId);
    if (isKnown || !scene || this.hasUnsavedText) {
      return;
    }
    const {isReadOnly} = scene;
    const body = isReadOnly
      ? null
      : await this.project.sceneReader.readBody(this.sceneId);
    if (body !== this.savedBody) {
      await this.historyWriter.keepContent(this.getContent());
    }
    // Text typed meanwhile wins; its save keeps the file's text as a snapshot.
    if (this.hasUnsavedText) {
      return;
    }
    const hasChanged =
      body !== this.savedBody ||
      !compareStructural(comments, this.savedComments);
    if (body !== null && hasChanged) {
      this.buffer.replaceContent({markdown: body, comments});
      this.savedBody = body;
    }
    this.setReadOnly(isReadOnly);
    // A file that could not be read is tried again by the next scan.
    if (body !== null || isReadOnly) {
      this.savedComments = comments;
      this.knownHash = hash;
    }
  }

  async writeFile() {
    await this.historyWriter.writePendingSnapshots();
    const {editCount} = this;
    const {markdown, comments} = this.getContent();
    const {wordCount} = this.buffer.statistics;
    let isOnlyFileChanged = false;
    await this.project.sceneWriter.write(this.sceneId, async diskBody => {
      const knownBodies = [null, this.savedBody, this.attemptedBody, markdown];
      const hasFileChanged = !knownBodies.includes(diskBody);
      isOnlyFileChanged = hasFileChanged && markdown === this.savedBody;
      if (isOnlyFileChanged || (diskBody === markdown && !this.attemptedBody)) {
        return null;
      }
      if (hasFileChanged) {
        await this.keepConflictingBody(diskBody);
      }
      this.savedBody = diskBody ?? this.savedBody;
      this.attemptedBody = markdown;
      return {markdown, wordCount};
    });
    this.savedBody = markdown;
    this.attemptedBody = null;
    this.knownHash = isOnlyFileChanged ? undefined : this.entry.hash;
    this.saveComments(comments);
    this.markSaved(editCount);
    if (isOnlyFileChanged) {
      await this.reloadIfChanged();
    }
  }

  async keepConflictingBody(markdown) {
    if (markdown.trim()) {
      const label = i18n.t('storage.labels.outsideChange');
      await this.historyWriter.addSnapshot({markdown, comments: []}, label);
      this.project.notify('sceneConflict', {title: this.title, label});
    }
  }

  saveComments(comments) {
    const {project, sceneId} = this;
    const storedComments = getStoredComments(project, sceneId);
    if (!compareStructural(comments, storedComments)) {
      if (!compareStructural(storedComments, this.savedComments)) {
        project.comments.recordsById.get(sceneId)?.markConflict();
      }
      project.comments.add({
        ...project.comments.get(sceneId),
        id: sceneId,
        comments,
      });
    }
    this.savedComments = getStoredComments(project, sceneId);
  }
}
