import {action, computed, makeObservable, observableRef} from 'mobx';
import {EditorBuffer} from '../editor/EditorBuffer';
import {Autosave} from './Autosave';

/**
 * An editor buffer with autosave. It belongs to the project, so unsaved text
 * and undo history outlive a screen. A subclass defines `save()` and `title`.
 */
export class TextDocument {
  isReadOnly = false;
  editCount = 0;
  savedEditCount = 0;

  constructor(project, bufferOptions) {
    const {root} = project;
    this.project = project;
    this.autosave = new Autosave(root, () => this.save());
    this.buffer = new EditorBuffer({
      ...bufferOptions,
      settings: root.settings,
      clipboard: root.clipboard,
      onEdit: edit => this.handleEdit(edit),
    });
    makeObservable(this, {
      isReadOnly: observableRef,
      editCount: observableRef,
      savedEditCount: observableRef,
      saveState: computed,
      markEdited: action,
      markSaved: action,
      setReadOnly: action,
    });
  }

  get hasUnsavedText() {
    return this.editCount !== this.savedEditCount;
  }

  /** 'saved', 'saving' or 'failed'. */
  get saveState() {
    if (this.project.saveError) {
      return 'failed';
    }
    return this.hasUnsavedText ? 'saving' : 'saved';
  }

  /** Saves at once. Call it when the writer leaves the document. */
  leave() {
    this.autosave.flush();
  }

  /** Returns `{markdown, comments}`. */
  getContent() {
    return this.buffer.serialize();
  }

  handleEdit() {
    this.markEdited();
    this.autosave.schedule();
  }

  markEdited() {
    this.editCount++;
  }

  markSaved(editCount) {
    this.savedEditCount = editCount;
  }

  setReadOnly(isReadOnly) {
    this.isReadOnly = isReadOnly;
  }
}
