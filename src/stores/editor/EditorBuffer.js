import {
  closeHistory,
  history,
  redo,
  redoDepth,
  undo,
  undoDepth,
} from 'prosemirror-history';
import {EditorState, TextSelection} from 'prosemirror-state';
import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
} from 'mobx';
import {createId} from '../../domain/ids';
import {parseContent, serializeContent} from '../../editor/content';
import {replaceWithText} from '../../editor/replace_content';
import {createLayout} from '../../editor/text_layout';
import {
  findBlockIndex,
  toOffset,
  toPositionRange,
} from '../../editor/text_offsets';
import {EditorBufferComments} from './EditorBufferComments';
import {EditorBufferFind} from './EditorBufferFind';
import {EditorBufferFootnotes} from './EditorBufferFootnotes';
import {EditorBufferFormat} from './EditorBufferFormat';
import {EditorBufferGrammar} from './EditorBufferGrammar';
import {EditorBufferInput} from './EditorBufferInput';
import {EditorBufferParagraphs} from './EditorBufferParagraphs';
import {EditorBufferStatistics} from './EditorBufferStatistics';

const WHOLESALE_WORD_COUNT = 200;
const UNDO_DEPTH = 500;

function createSelection(layout, {start, end}) {
  const {from, to} = toPositionRange(layout, {
    start: Math.min(start, end),
    end: Math.max(start, end),
  });
  return TextSelection.create(layout.doc, from, to);
}

/**
 * One open text with its selection and undo history. All ranges in its
 * interface are `{start, end}` offsets into `text`. Features are grouped under
 * `format`, `comments`, `footnotes`, `grammar`, `find` and `statistics`.
 */
export class EditorBuffer {
  /** The ProseMirror state. For the buffer's collaborators. */
  editorState = null;
  /** The text layout of `editorState.doc`. For the buffer's collaborators. */
  layout = null;
  /** Unique to this buffer and renewed by `replaceContent`. Keys the input. */
  contentKey = null;
  /** The range that `revealRange` highlights until the next edit, or null. */
  revealedRange = null;
  /** A new `{start, end}` whenever the input must move its selection. */
  selectionRequest = null;

  /**
   * `onEdit({isWholesale, getPreviousContent})` runs after every change of the
   * content. `lineEnding` applies where `markdown` has none.
   */
  constructor({
    markdown,
    comments = [],
    lineEnding = '\n',
    settings,
    clipboard,
    onEdit,
  }) {
    this.settings = settings;
    this.clipboard = clipboard;
    this.onEdit = onEdit;
    this.lineEnding = lineEnding;
    this.loadContent({markdown, comments}, {start: 0, end: 0});

    this.input = new EditorBufferInput(this);
    this.format = new EditorBufferFormat(this);
    this.comments = new EditorBufferComments(this);
    this.footnotes = new EditorBufferFootnotes(this);
    this.grammar = new EditorBufferGrammar(this);
    this.find = new EditorBufferFind(this);
    this.statistics = new EditorBufferStatistics(this);
    this.paragraphCache = new EditorBufferParagraphs(this);

    makeObservable(this, {
      editorState: observableRef,
      layout: observableRef,
      contentKey: observable,
      revealedRange: observableRef,
      selectionRequest: observableRef,
      selection: computedStruct,
      paragraphs: computed,
      canUndo: computed,
      canRedo: computed,
      replaceContent: action,
      handleTextChange: action,
      setSelection: action,
      select: action,
      revealRange: action,
      clearRevealedRange: action,
      runCommand: action,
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

  /** The styled paragraphs for an input. An unchanged one keeps its identity. */
  get paragraphs() {
    return this.paragraphCache.getParagraphs();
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

  /** Replaces everything, clears the undo history and does not call `onEdit`. */
  replaceContent(content) {
    this.loadContent(content, this.selection);
    this.input.reset();
    this.format.clearPendingMarks();
    this.clearRevealedRange();
  }

  /** Applies a change event `{text, selection}` of the native input. */
  handleTextChange(event) {
    this.input.handleTextChange(event);
  }

  /** Records the input's selection. Offsets outside the text are clamped. */
  setSelection(range) {
    const selection = createSelection(this.layout, range);
    if (!selection.eq(this.editorState.selection)) {
      this.applyTransaction(this.editorState.tr.setSelection(selection));
      this.rememberSelection();
    }
  }

  /** Selects `range` and has the input show it. */
  select(range) {
    this.setSelection(range);
    this.selectionRequest = {...this.selection};
  }

  /** Selects `range` and highlights it, since an unfocused input shows no selection. */
  revealRange(range) {
    this.select(range);
    this.revealedRange = this.selection;
  }

  clearRevealedRange() {
    this.revealedRange = null;
  }

  /** Replaces the selection with plain `text`, as one undo step. */
  insertText(text) {
    const {tr: transaction, selection} = this.editorState;
    this.runCommand(replaceWithText(transaction, selection, text));
  }

  undo() {
    undo(this.editorState, transaction => this.runCommand(transaction));
  }

  redo() {
    redo(this.editorState, transaction => this.runCommand(transaction));
  }

  /** Applies `transaction` as an undo step of its own. For collaborators. */
  runCommand(transaction, {isWholesale = false} = {}) {
    if (!transaction.docChanged) {
      return;
    }
    const previousLayout = this.layout;
    this.applyUndoStep(transaction);
    if (this.text !== previousLayout.text) {
      this.input.reset();
    }
    this.format.clearPendingMarks();
    this.rememberSelection();
    this.selectionRequest = {...this.selection};
    this.notifyEdit(previousLayout, {
      isWholesale,
      removedWordCount: previousLayout.wordCount - this.layout.wordCount,
    });
  }

  applyTransaction(transaction, expectedText) {
    this.editorState = this.editorState.apply(transaction);
    if (transaction.docChanged) {
      this.layout = createLayout(
        this.editorState.doc,
        this.layout,
        expectedText,
      );
      this.clearRevealedRange();
    }
  }

  applyUndoStep(transaction) {
    this.applyTransaction(closeHistory(transaction));
    this.applyTransaction(closeHistory(this.editorState.tr));
  }

  notifyEdit(previousLayout, {isWholesale = false, removedWordCount}) {
    const {source} = this;
    this.onEdit?.({
      isWholesale: isWholesale || removedWordCount > WHOLESALE_WORD_COUNT,
      getPreviousContent: () => serializeContent(previousLayout, source),
    });
  }

  rememberSelection() {
    if (!this.editorState.selection.empty) {
      this.clipboard.remember(this.layout, this.selection, this);
    }
  }

  loadContent(content, range) {
    const {layout, source} = parseContent(content, this.lineEnding);
    this.contentKey = createId();
    this.source = source;
    this.layout = layout;
    this.editorState = EditorState.create({
      doc: layout.doc,
      selection: createSelection(layout, range),
      plugins: [history({depth: UNDO_DEPTH})],
    });
  }
}
