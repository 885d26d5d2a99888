import {closeHistory, history, redoDepth, undoDepth} from 'prosemirror-history';
import {EditorState, TextSelection} from 'prosemirror-state';
import {
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
} from 'mobx';
import {createId} from '../../domain/ids';
import {parseContent, serializeContent} from '../../editor/content';
import {createLayout} from '../../editor/text_layout';
import {
  findBlockIndex,
  toOffset,
  toPositionRange,
} from '../../editor/text_offsets';

const UNDO_DEPTH = 500;

function createSelection(layout, {start, end}) {
  const {from, to} = toPositionRange(layout, {
    start: Math.min(start, end),
    end: Math.max(start, end),
  });
  return TextSelection.create(layout.doc, from, to);
}

/**
 * The document, selection and undo history of an EditorBuffer, in terms of
 * offsets into `text`. Call the methods that change it inside an action.
 */
export class EditorBufferState {
  /** The ProseMirror state. For the buffer's collaborators. */
  editorState = null;
  /** The text layout of `editorState.doc`. For the buffer's collaborators. */
  layout = null;
  /** What `parseContent` keeps of the stored Markdown. For the buffer's collaborators. */
  source = null;
  /** Unique to this buffer and renewed by `replaceContent`. Keys the input. */
  contentKey = null;
  /** The range that `revealRange` highlights until the next edit, or null. */
  revealedRange = null;

  constructor(content, lineEnding) {
    this.lineEnding = lineEnding;
    this.loadContent(content, {start: 0, end: 0});
    makeObservable(this, {
      editorState: observableRef,
      layout: observableRef,
      source: observableRef,
      contentKey: observable,
      revealedRange: observableRef,
      selection: computedStruct,
      canUndo: computed,
      canRedo: computed,
    });
  }

  /** The plain text. Paragraphs are joined by "\n\n". */
  get text() {
    return this.layout.text;
  }

  /** The selected range; `start` equals `end` for a caret. */
  get selection() {
    const {from, to} = this.editorState.selection;
    const start = toOffset(this.layout, from);
    return {start, end: from === to ? start : toOffset(this.layout, to)};
  }

  /** `{text, offset}`: the caret's paragraph and the caret's offset in it. */
  get caretParagraph() {
    const {start} = this.selection;
    const index = findBlockIndex(this.layout, start);
    return {
      text: this.layout.blocks[index].text,
      offset: start - this.layout.blockOffsets[index],
    };
  }

  get canUndo() {
    return undoDepth(this.editorState) > 0;
  }

  get canRedo() {
    return redoDepth(this.editorState) > 0;
  }

  /** Returns `{markdown, comments}` for storage. */
  serialize() {
    return serializeContent(this.layout, this.source);
  }

  /** Starts over with `content`, an empty undo history, and `range` selected. */
  loadContent(content, range) {
    const {layout, source} = parseContent(content, this.lineEnding);
    this.contentKey = createId();
    this.source = source;
    this.layout = layout;
    this.revealedRange = null;
    this.editorState = EditorState.create({
      doc: layout.doc,
      selection: createSelection(layout, range),
      plugins: [history({depth: UNDO_DEPTH})],
    });
  }

  /** Selects `range`, clamped to the text. Returns whether the selection changed. */
  applySelection(range) {
    const selection = createSelection(this.layout, range);
    const hasChanged = !selection.eq(this.editorState.selection);
    if (hasChanged) {
      this.applyTransaction(this.editorState.tr.setSelection(selection));
    }
    return hasChanged;
  }

  applyTransaction(transaction, expectedText) {
    this.editorState = this.editorState.apply(transaction);
    if (transaction.docChanged) {
      this.layout = createLayout(
        this.editorState.doc,
        this.layout,
        expectedText,
      );
      this.revealedRange = null;
    }
  }

  applyUndoStep(transaction) {
    this.applyTransaction(closeHistory(transaction));
    this.applyTransaction(closeHistory(this.editorState.tr));
  }
}
