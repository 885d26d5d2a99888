import {
  action,
  compareStructural,
  computed,
  makeObservable,
  observableRef,
} from 'mobx';
import {EditorPane} from './EditorPane';

/**
 * The state of one editor screen: its one or two panes, and its modes. The
 * documents belong to the project, so they outlive a session.
 */
export class EditorSession {
  panes = [];
  activeIndex = 0;
  isFocusMode = false;
  isFindOpen = false;
  /** Whether the caret is in the page, or returns there after a lookup. */
  isWriting = false;
  /** Rises whenever the active pane's input must take the keyboard focus. */
  focusRequestCount = 0;
  /** `{text, selection}` of the active buffer when the screen was left. */
  caretAtLeave = null;

  /**
   * `source.openDocument(id)` returns a TextDocument or a promise of one, and
   * `source.hasDocument(id)` whether it still exists. `request` is that of `show`.
   */
  constructor(source, request) {
    this.source = source;
    makeObservable(this, {
      panes: observableRef,
      activeIndex: observableRef,
      isFocusMode: observableRef,
      isFindOpen: observableRef,
      isWriting: observableRef,
      focusRequestCount: observableRef,
      buffer: computed,
      canEdit: computed,
      show: action,
      replacePane: action,
      split: action,
      closePane: action,
      startWriting: action,
      stopWriting: action,
      requestFocus: action,
      setFocusMode: action,
      setFindOpen: action,
    });
    this.panes = [this.createPane(request.documentId)];
    this.show(request);
  }

  get activePane() {
    return this.panes[this.activeIndex];
  }

  get isSplit() {
    return this.panes.length > 1;
  }

  /** The active pane's document, or null while it is not on screen. */
  get document() {
    const {documentId, document} = this.activePane;
    return this.source.hasDocument(documentId) ? document : null;
  }

  /** The buffer that the toolbar and status bar act on, or null. */
  get buffer() {
    return this.document?.buffer ?? null;
  }

  get canEdit() {
    return this.document !== null && !this.document.isReadOnly;
  }

  /**
   * Shows a document in the active pane. With `shouldFocus` the caret goes to
   * `selection`; without, `selection` is highlighted and no keyboard appears.
   */
  show({documentId, selection, shouldFocus = false}) {
    this.caretAtLeave = null;
    this.replacePane(this.activePane, documentId);
    if (selection) {
      const applySelection = buffer =>
        shouldFocus ? buffer.select(selection) : buffer.revealRange(selection);
      this.activePane.runWhenLoaded(applySelection);
    }
    if (shouldFocus) {
      this.requestFocus();
    }
  }

  /** Saves the document of `pane`, and shows `documentId` in its position. */
  replacePane(pane, documentId) {
    if (pane.documentId === documentId) {
      return;
    }
    pane.leave();
    const newPane = this.createPane(documentId);
    this.panes = this.panes.map(other => (other === pane ? newPane : other));
    this.isFindOpen = false;
  }

  /** Adds a second pane. The first stays active. */
  split(documentId) {
    this.panes = [this.activePane, this.createPane(documentId)];
    this.activeIndex = 0;
  }

  /** Closes one of two panes. */
  closePane(pane) {
    pane.leave();
    this.panes = this.panes.filter(other => other !== pane);
    this.activeIndex = 0;
    this.isFindOpen = false;
    if (this.isWriting) {
      this.requestFocus();
    }
  }

  /** Call when the input of `pane` takes the keyboard focus. */
  startWriting(pane) {
    if (pane !== this.activePane) {
      this.activeIndex = this.panes.indexOf(pane);
      this.isFindOpen = false;
    }
    this.isWriting = true;
  }

  stopWriting() {
    this.isWriting = false;
  }

  requestFocus() {
    this.isWriting = true;
    this.focusRequestCount++;
  }

  setFocusMode(isFocusMode) {
    this.isFocusMode = isFocusMode;
    this.isFindOpen = false;
  }

  setFindOpen(isFindOpen) {
    this.isFindOpen = isFindOpen;
  }

  /** Saves every pane at once. Call it when the screen is left or covered. */
  leave() {
    const {buffer} = this;
    this.caretAtLeave = buffer && {
      text: buffer.text,
      selection: buffer.selection,
    };
    this.setFindOpen(false);
    this.panes.forEach(pane => pane.leave());
  }

  /**
   * Call when the screen is uncovered. A lookup may have opened the same buffer
   * at another position, so the caret goes back unless the text changed.
   */
  resume() {
    const {buffer, caretAtLeave} = this;
    this.caretAtLeave = null;
    if (
      caretAtLeave &&
      buffer?.text === caretAtLeave.text &&
      !compareStructural(buffer.selection, caretAtLeave.selection)
    ) {
      buffer.select(caretAtLeave.selection);
    }
  }

  createPane(documentId) {
    return new EditorPane(documentId, this.source.openDocument);
  }
}
