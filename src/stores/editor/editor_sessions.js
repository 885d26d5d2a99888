import {EditorSession} from './EditorSession';

/** Returns a session over the scenes of `project`, from the Editor's route params. */
export function createSceneSession(project, {sceneId, selection, shouldFocus}) {
  return new EditorSession(
    {
      openDocument: id => project.documents.openScene(id),
      hasDocument: id => Boolean(project.manuscript.getScene(id)),
    },
    {documentId: sceneId, selection, shouldFocus},
  );
}

/** Returns a session over the notes of an entity. Empty notes open with the caret. */
export function createNotesSession(project, entityId) {
  return new EditorSession(
    {
      openDocument: id => project.documents.openNotes(id),
      hasDocument: id => Boolean(project.entities.get(id)),
    },
    {
      documentId: entityId,
      shouldFocus: project.entities.get(entityId)?.notes === '',
    },
  );
}
