import {BLOCK_SEPARATOR} from '../../../src/editor/display_text';
import {
  isRangeSelected,
  readText,
  scrollToRange,
  toDomRange,
  toTextRange,
} from './dom_offsets';
import {drawParagraphs} from './draw_paragraphs';

const LINE_BREAK_INPUT_TYPES = ['insertParagraph', 'insertLineBreak'];

/**
 * Makes a contenteditable `root` behave as the phone's text view: it owns plain
 * text and a selection, reports them, and draws what `update` hands it. The
 * browser edits the DOM itself only during composition.
 */
export class TextView {
  text = '';
  selection = {start: 0, end: 0};
  content = null;
  /** The content that the DOM shows, or null once the browser has edited it. */
  drawn = null;
  /** The DOM range that shows `selection`, or null if it must be read again. */
  shownRange = null;
  /** Whether the DOM shows `text`, so that its selection can be read. */
  isDrawn = false;
  isComposing = false;
  abortController = new AbortController();

  constructor(root, {onChange, onSelectionChange}) {
    this.root = root;
    this.onChange = onChange;
    this.onSelectionChange = onSelectionChange;
    const {signal} = this.abortController;
    const listen = (target, type, listener) =>
      target.addEventListener(type, listener, {signal});

    listen(root, 'beforeinput', event => this.handleBeforeInput(event));
    listen(root, 'compositionstart', () => (this.isComposing = true));
    listen(root, 'input', () => this.reportComposition());
    listen(root, 'compositionend', () => this.endComposition());
    listen(root, 'copy', event => this.copySelection(event));
    listen(root, 'cut', event => this.cutSelection(event));
    listen(root, 'dragstart', event => event.preventDefault());
    listen(root, 'keyup', () => this.readSelection());
    listen(document, 'selectionchange', () => this.readSelection());
    listen(document, 'mousedown', event => this.keepFocus(event));
    this.resizeObserver = new ResizeObserver(() => {
      if (this.isFocused()) {
        this.readSelection();
        this.showSelection();
      }
    });
    this.resizeObserver.observe(root);
  }

  destroy() {
    this.abortController.abort();
    this.resizeObserver.disconnect();
  }

  isFocused() {
    return document.activeElement === this.root;
  }

  focus() {
    this.root.focus({preventScroll: true});
    this.showSelection();
  }

  setSelection(selection) {
    this.selection = selection;
    this.showSelection();
  }

  /** Draws `content`. The selection keeps its distance from the end. */
  update(content) {
    this.content = content;
    if (this.isComposing) {
      return;
    }
    // The browser reports a caret move late, and a redraw must not revert it.
    if (this.isDrawn) {
      this.readSelection();
    }
    const text = content.paragraphs
      .map(({text: part}) => part)
      .join(BLOCK_SEPARATOR);
    const shift = offset =>
      Math.max(0, offset + text.length - this.text.length);
    this.selection = {
      start: shift(this.selection.start),
      end: shift(this.selection.end),
    };
    this.text = text;
    drawParagraphs(this.root, this.drawn, content);
    this.drawn = content;
    this.isDrawn = true;
    if (this.isFocused()) {
      this.showSelection();
    }
  }

  showSelection() {
    this.shownRange = null;
    if (this.isComposing) {
      return;
    }
    const range = toDomRange(this.root, this.drawn.paragraphs, this.selection);
    // Selecting inside an editable element would also focus it.
    if (this.isFocused()) {
      this.shownRange = new StaticRange(range);
      getSelection().setBaseAndExtent(
        range.startContainer,
        range.startOffset,
        range.endContainer,
        range.endOffset,
      );
    }
    scrollToRange(this.root, range);
  }

  getDomSelection() {
    const domSelection = getSelection();
    return this.isFocused() && this.root.contains(domSelection.anchorNode)
      ? toTextRange(this.root, domSelection.getRangeAt(0))
      : this.selection;
  }

  readSelection() {
    // Converting a DOM range walks all the text before it.
    if (this.shownRange && isRangeSelected(this.shownRange)) {
      return;
    }
    this.shownRange = null;
    const selection = this.getDomSelection();
    const {start, end} = this.selection;
    if (
      !this.isComposing &&
      (selection.start !== start || selection.end !== end)
    ) {
      this.selection = selection;
      this.onSelectionChange(selection);
    }
  }

  /** On the phone, a tap on a button leaves the keyboard up. */
  keepFocus(event) {
    const isField = event.target.closest(
      'input, textarea, select, [role=textbox]',
    );
    if (this.isFocused() && !isField) {
      event.preventDefault();
    }
  }

  handleBeforeInput(event) {
    if (!event.cancelable) {
      return;
    }
    event.preventDefault();
    this.readSelection();
    const {inputType, data, dataTransfer} = event;
    const [targetRange] = event.getTargetRanges();
    if (LINE_BREAK_INPUT_TYPES.includes(inputType)) {
      this.replaceRange(this.selection, '\n');
    } else if (inputType === 'insertReplacementText') {
      const range = toTextRange(this.root, targetRange);
      this.replaceRange(range, dataTransfer.getData('text/plain'));
    } else if (inputType.startsWith('insert')) {
      const text = data ?? dataTransfer?.getData('text/plain') ?? '';
      this.replaceRange(this.selection, text);
    } else if (inputType.startsWith('delete')) {
      this.replaceRange(this.getDeletedRange(inputType, targetRange), '');
    }
  }

  /** As on the phone, one key deletes one of a separator's two newlines. */
  getDeletedRange(inputType, targetRange) {
    const {start, end} = this.selection;
    if (start < end || !targetRange) {
      return this.selection;
    }
    const isBackward = inputType.endsWith('Backward');
    if (this.text[isBackward ? start - 1 : start] === '\n') {
      return isBackward ? {start: start - 1, end} : {start, end: end + 1};
    }
    return toTextRange(this.root, targetRange);
  }

  replaceRange({start, end}, insertedText) {
    if (start === end && insertedText === '') {
      return;
    }
    const caret = start + insertedText.length;
    this.text = this.text.slice(0, start) + insertedText + this.text.slice(end);
    this.selection = {start: caret, end: caret};
    this.isDrawn = false;
    this.onChange({text: this.text, selection: this.selection});
    if (!this.isDrawn) {
      this.update(this.content);
    }
  }

  reportComposition() {
    this.text = readText(this.root);
    this.selection = this.getDomSelection();
    this.onChange({text: this.text, selection: this.selection});
  }

  endComposition() {
    this.isComposing = false;
    this.drawn = null;
    this.update(this.content);
  }

  copySelection(event) {
    event.preventDefault();
    this.readSelection();
    const {start, end} = this.selection;
    if (start < end) {
      event.clipboardData.setData('text/plain', this.text.slice(start, end));
    }
  }

  cutSelection(event) {
    this.copySelection(event);
    if (this.root.isContentEditable) {
      this.replaceRange(this.selection, '');
    }
  }
}
