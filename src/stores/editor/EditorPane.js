import {action, makeObservable, observableRef} from 'mobx';
import {createId} from '../../domain/ids';

/** One page of the editor, from loading its document to showing it. */
export class EditorPane {
  id = createId();
  /** The TextDocument, or null while it loads and after a failure. */
  document = null;
  /** Why the document did not load, or null. */
  error = null;
  onLoad = null;

  /** `documentId` is a scene id or an entity id, which `openDocument` resolves. */
  constructor(documentId, openDocument) {
    this.documentId = documentId;
    this.openDocument = openDocument;
    makeObservable(this, {
      document: observableRef,
      error: observableRef,
      setResult: action,
    });
  }

  /** Loads the document. Call it again to retry; it never rejects. */
  async load() {
    if (this.document) {
      return;
    }
    this.setResult(null, null);
    try {
      const document = await this.openDocument(this.documentId);
      this.onLoad?.(document.buffer);
      this.setResult(document, null);
    } catch (error) {
      this.setResult(null, error);
    }
  }

  /** Calls `callback(buffer)` now, or else just before the document is shown. */
  runWhenLoaded(callback) {
    if (this.document) {
      callback(this.document.buffer);
    } else {
      this.onLoad = callback;
    }
  }

  /** Saves the document, and removes the highlight that it was opened with. */
  leave() {
    this.document?.buffer.clearRevealedRange();
    this.document?.leave();
  }

  setResult(document, error) {
    this.document = document;
    this.error = error;
  }
}
