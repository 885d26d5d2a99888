import {TextDocument} from './TextDocument';

/** The long notes of one entity, stored in the entity's record. */
export class NotesDocument extends TextDocument {
  constructor(project, entityId) {
    const {notes} = project.entities.get(entityId);
    super(project, {markdown: notes});
    this.entityId = entityId;
    this.savedNotes = notes;
  }

  get record() {
    return this.project.entities.recordsById.get(this.entityId);
  }

  get title() {
    return this.record?.data.name ?? '';
  }

  save() {
    const {entities, trash, queue} = this.project;
    const {editCount, record} = this;
    const notes = this.getContent().markdown;
    if (record) {
      if (record.data.notes !== this.savedNotes) {
        record.markConflict();
      }
      entities.update(this.entityId, data => ({...data, notes}));
    } else if (trash.records.get(this.entityId)) {
      trash.records.update(this.entityId, item => ({
        ...item,
        data: {...item.data, notes},
      }));
    }
    this.savedNotes = notes;
    queue.submitOrdered(() => this.markSaved(editCount));
  }

  /** Shows notes that changed outside, unless the writer has unsaved text. */
  reloadIfChanged() {
    const notes = this.record?.data.notes ?? this.savedNotes;
    if (notes !== this.savedNotes && !this.hasUnsavedText) {
      this.savedNotes = notes;
      this.buffer.replaceContent({markdown: notes, comments: []});
    }
  }
}
