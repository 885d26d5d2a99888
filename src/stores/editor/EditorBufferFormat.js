import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observableRef,
} from 'mobx';
import {toggleMark} from 'prosemirror-commands';
import {applyBlockStyle, insertSceneBreak} from '../../editor/formatting';
import {
  getBlockStyle,
  getMarkNames,
  MARK_NAMES,
  schema,
} from '../../editor/schema';

/** Marks and block styles at the selection: `buffer.format`. */
export class EditorBufferFormat {
  /**
   * `{offset, marks}` for the next text typed at `offset`. ProseMirror's stored
   * marks would be cleared by a selection event that precedes its change event.
   */
  pending = null;

  constructor(buffer) {
    this.buffer = buffer;
    makeObservable(this, {
      pending: observableRef,
      activeMarks: computedStruct,
      blockStyle: computed,
      toggleMark: action,
      clearPendingMarks: action,
    });
  }

  /** The subset of ['bold', 'italic', 'underline'] that the toolbar shows as on. */
  get activeMarks() {
    const {doc, selection} = this.buffer.editorState;
    if (selection.empty) {
      return getMarkNames(this.getCaretMarks());
    }
    return MARK_NAMES.filter(name =>
      doc.rangeHasMark(selection.from, selection.to, schema.marks[name]),
    );
  }

  /** 'body', 'heading', 'quote' or 'sceneBreak' at the start of the selection. */
  get blockStyle() {
    return getBlockStyle(this.buffer.editorState.selection.$from.parent);
  }

  /** Toggles the mark `name` on the selection, or for the next typed text. */
  toggleMark(name) {
    const {buffer} = this;
    const type = schema.marks[name];
    if (!buffer.editorState.selection.empty) {
      toggleMark(type)(buffer.editorState, transaction =>
        buffer.runCommand(transaction),
      );
      return;
    }
    const marks = this.getCaretMarks();
    this.pending = {
      offset: buffer.selection.start,
      marks: type.isInSet(marks)
        ? type.removeFromSet(marks)
        : type.create().addToSet(marks),
    };
  }

  /** Styles the selected paragraphs. 'sceneBreak' inserts one at the caret. */
  setBlockStyle(style) {
    const transaction = this.buffer.editorState.tr;
    this.buffer.runCommand(
      style === 'sceneBreak'
        ? insertSceneBreak(transaction)
        : applyBlockStyle(transaction, style),
    );
  }

  getCaretMarks() {
    const {selection, editorState} = this.buffer;
    return (
      this.getPendingMarks(selection.start) ??
      editorState.selection.$from.marks()
    );
  }

  getPendingMarks(offset) {
    return this.pending?.offset === offset ? this.pending.marks : undefined;
  }

  clearPendingMarks() {
    this.pending = null;
  }
}
