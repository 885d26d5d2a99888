import {action, makeObservable, observableRef} from 'mobx';
import {AppError} from '../../domain/app_error';
import {removeStagingDirectories} from '../../storage/transfer/staging';
import {ExportSession} from './ExportSession';
import {ImportSession} from './ImportSession';
import {LONG_SCENE_WORD_COUNT, SceneDivision} from './SceneDivision';

/** Import, export, and the division of long scenes. */
export class TransferStore {
  /** The scenes that the writer chose to keep whole, until the app closes. */
  declinedSceneIds = [];

  constructor(root) {
    this.root = root;
    makeObservable(this, {
      declinedSceneIds: observableRef,
      declineDivision: action,
    });
  }

  /** Removes what an interrupted import or export left. Never rejects. */
  async start() {
    // A failure only postpones the removal to the next start.
    await removeStagingDirectories(this.root.services.projectFs).catch(
      () => {},
    );
  }

  createImport() {
    return new ImportSession(this.root);
  }

  /** Needs an open project. */
  createExport() {
    return new ExportSession(this.root);
  }

  /** Resolves to the SceneDivision of a scene in the open project. */
  async createDivision(sceneId) {
    const sceneDocument = await this.root.project.documents.openScene(sceneId);
    if (sceneDocument.isReadOnly) {
      throw new AppError('sceneUnreadable', {title: sceneDocument.title});
    }
    return new SceneDivision(sceneDocument);
  }

  /** Whether the editor should offer to divide `scene`. */
  shouldOfferDivision({id, wordCount}) {
    return (
      wordCount > LONG_SCENE_WORD_COUNT && !this.declinedSceneIds.includes(id)
    );
  }

  declineDivision(sceneId) {
    this.declinedSceneIds = [...this.declinedSceneIds, sceneId];
  }
}
