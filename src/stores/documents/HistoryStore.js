import {action, makeObservable, observableRef} from 'mobx';
import {AppError} from '../../domain/app_error';
import {parseName} from '../../domain/names';
import {SceneSnapshots} from '../../storage/snapshots';

function parseLabel(label) {
  return label?.trim() ? parseName(label) : null;
}

/** The snapshots of a project's scenes, including scenes whose file is missing. */
export class HistoryStore {
  /** Rises whenever a snapshot is written, so that a list can reload. */
  revision = 0;

  constructor(project) {
    this.project = project;
    makeObservable(this, {revision: observableRef, markChanged: action});
  }

  /** Resolves to `{id, createdAt, label, wordCount}` for each snapshot, newest first. */
  async listSnapshots(sceneId) {
    const {queue} = this.project;
    const snapshots = this.getSnapshots(sceneId);
    await queue.flush();
    // On a full disk the recovery copy stays where it is, and the rest is listed.
    await queue.runWrite(() => this.checkRecoveryCopy(sceneId)).catch(() => {});
    return queue.run(async () =>
      Promise.all(
        (await snapshots.listEntries()).map(async entry => {
          const {id, createdAt, wordCount, isLabelled} = entry;
          const record = isLabelled ? await snapshots.readRecord(entry) : null;
          return {id, createdAt, wordCount, label: record?.label ?? null};
        }),
      ),
    );
  }

  /** Resolves to `{body, comments}`. */
  async readSnapshot(sceneId, snapshotId) {
    const {record} = await this.project.queue.run(() =>
      this.getSnapshots(sceneId).find(snapshotId),
    );
    return {body: record.body, comments: record.comments};
  }

  /** Takes a snapshot of the present text. A blank `label` means none. */
  async saveVersion(sceneId, label) {
    const validLabel = parseLabel(label);
    const document = await this.project.documents.openScene(sceneId);
    if (document.isReadOnly) {
      throw new AppError('sceneDetailsLocked', {title: document.title});
    }
    document.autosave.flush();
    await this.project.queue.runWrite(() =>
      document.historyWriter.addSnapshot(document.getContent(), validLabel),
    );
  }

  async relabelSnapshot(sceneId, snapshotId, label) {
    const validLabel = parseLabel(label);
    await this.project.queue.runWrite(() =>
      this.getSnapshots(sceneId).relabel(snapshotId, validLabel),
    );
    this.markChanged();
  }

  /** Replaces this scene's text. Rejects, changing nothing, if that cannot be kept first. */
  async restoreSnapshot(sceneId, snapshotId) {
    const {manuscript, trash, documents, queue} = this.project;
    const {body, comments} = await this.readSnapshot(sceneId, snapshotId);
    if (manuscript.getScene(sceneId)) {
      const document = await documents.openScene(sceneId);
      await document.restoreContent({markdown: body, comments});
      return;
    }
    trash.restoreMissingScene(sceneId, body);
    if (comments.length > 0) {
      this.project.comments.add({id: sceneId, comments});
    }
    await queue.flush();
    await documents.reloadChangedDocuments();
  }

  async restoreNewestSnapshot(sceneId) {
    const [newestSnapshot] = await this.listSnapshots(sceneId);
    if (!newestSnapshot) {
      throw new AppError('noSavedVersion');
    }
    await this.restoreSnapshot(sceneId, newestSnapshot.id);
  }

  markChanged() {
    this.revision++;
  }

  getSnapshots(sceneId) {
    return new SceneSnapshots(this.project.directory, sceneId);
  }

  async checkRecoveryCopy(sceneId) {
    const {documents, manuscript, sceneReader} = this.project;
    const document = documents.sceneDocuments.get(sceneId);
    if (document) {
      await document.historyWriter.checkRecoveryCopy();
      return;
    }
    const body = manuscript.getScene(sceneId)
      ? await sceneReader.readBody(sceneId)
      : null;
    await this.getSnapshots(sceneId).promoteRecoveryCopy(body);
  }
}
