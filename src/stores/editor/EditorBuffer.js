import {redo, undo} from 'prosemirror-history';
import {action, computed, makeObservable, observableRef} from 'mobx';
import {serializeContent} from '../../editor/content';
import {EditorBufferComments} from './EditorBufferComments';
import {EditorBufferFind} from './EditorBufferFind';
import {EditorBufferFootnotes} from './EditorBufferFootnotes';
import {EditorBufferFormat} from './EditorBufferFormat';
import {EditorBufferGrammar} from './EditorBufferGrammar';
import {EditorBufferInput} from './EditorBufferInput';
import {EditorBufferParagraphs} from './EditorBufferParagraphs';
import {EditorBufferState} from './EditorBufferState';
import {EditorBufferStatistics} from './EditorBufferStatistics';

const WHOLESALE_WORD_COUNT = 200;

/**
 * The commands of one open text, and the report of its edits. All ranges in its
 * interface are `{start, end}` offsets into `text`. Features are grouped under
 * `format`, `comments`, `footnotes`, `grammar`, `find` and `statistics`.
 */
export class EditorBuffer extends EditorBufferState {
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
    super({markdown, comments}, lineEnding);
    this.settings = settings;
    this.clipboard = clipboard;
    this.onEdit = onEdit;

    this.input = new EditorBufferInput(this);
    this.format = new EditorBufferFormat(this);
    this.comments = new EditorBufferComments(this);
    this.footnotes = new EditorBufferFootnotes(this);
    this.grammar = new EditorBufferGrammar(this);
    this.find = new EditorBufferFind(this);
    this.statistics = new EditorBufferStatistics(this);
    this.paragraphCache = new EditorBufferParagraphs(this);

    makeObservable(this, {
      selectionRequest: observableRef,
      paragraphs: computed,
      replaceContent: action,
      handleTextChange: action,
      setSelection: action,
      select: action,
      revealRange: action,
      clearRevealedRange: action,
      runCommand: action,
    });
  }

  /** The styled paragraphs for an input. An unchanged one keeps its identity. */
  get paragraphs() {
    return this.paragraphCache.getParagraphs();
  }

  /** Replaces everything, clears the undo history and does not call `onEdit`. */
  replaceContent(content) {
    this.loadContent(content, this.selection);
    this.input.reset();
    this.format.clearPendingMarks();
  }

  /** Applies a change event `{text, selection}` of the native input. */
  handleTextChange(event) {
    this.input.handleTextChange(event);
  }

  /** Records the input's selection. Offsets outside the text are clamped. */
  setSelection(range) {
    if (this.applySelection(range)) {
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
}
