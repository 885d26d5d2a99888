import {pasteEntry} from '../../editor/clipboard';
import {resolveNativeChange} from '../../editor/native_changes';
import {applyPunctuation, isTypedText} from '../../editor/punctuation';
import {getPunctuationPreset} from '../../editor/punctuation_presets';
import {replaceWithText} from '../../editor/replace_content';
import {getEditSize} from '../../editor/text_edits';
import {toPositionRange} from '../../editor/text_offsets';
import {countWords} from '../../editor/word_count';

/** Turns the native input's change events into edits of an EditorBuffer. */
export class EditorBufferInput {
  /** The input's last text while an automatic change may be undelivered. */
  staleText = null;

  constructor(buffer) {
    this.buffer = buffer;
  }

  /** Call when a command changes the text: the next event is based on it. */
  reset() {
    this.staleText = null;
  }

  handleTextChange({text, selection}) {
    const {buffer} = this;
    const previousLayout = buffer.layout;
    const caretOffset = selection?.end ?? text.length;
    const edit = resolveNativeChange({
      renderedText: previousLayout.text,
      staleText: this.staleText,
      text,
      caretOffset,
    });
    if (getEditSize(edit) > 0) {
      this.applyEdit(this.widenToPaste(edit, text), text);
    }
    this.staleText = buffer.text === text ? null : text;
    if (selection) {
      this.reconcileSelection(text, selection, edit, previousLayout);
    }
    if (buffer.layout !== previousLayout) {
      const removedText = previousLayout.text.slice(edit.start, edit.end);
      buffer.notifyEdit(previousLayout, {
        removedWordCount: countWords(removedText),
      });
    }
  }

  /** A paste over a selection can share its first or last characters with it. */
  widenToPaste(edit, newText) {
    const {selection, text, clipboard} = this.buffer;
    const {start, end} = selection;
    if (start === end || edit.start < start || edit.end > end) {
      return edit;
    }
    const pastedText = newText.slice(start, end + newText.length - text.length);
    return clipboard.findEntry(pastedText)
      ? {start, end, text: pastedText}
      : edit;
  }

  applyEdit(edit, nativeText) {
    const {buffer} = this;
    const {layout, clipboard} = buffer;
    const range = toPositionRange(layout, edit);
    const transaction = buffer.editorState.tr;
    const entry = clipboard.findEntry(edit.text);
    const marks = buffer.format.getPendingMarks(edit.start);
    buffer.format.clearPendingMarks();
    if (entry) {
      const {reservedLabels} = buffer.source;
      const commentIds = pasteEntry(transaction, range, entry, reservedLabels);
      buffer.applyUndoStep(transaction);
      entry.owner.comments.removeDetached(commentIds);
      return;
    }
    if (edit.text === '') {
      clipboard.remember(layout, edit, buffer);
    }
    replaceWithText(transaction, range, edit.text, marks);
    if (isTypedText(edit.text)) {
      buffer.applyTransaction(transaction, nativeText);
      this.substitute(edit.text, layout.text.slice(edit.start, edit.end));
    } else if (getEditSize(edit) === 1) {
      buffer.applyTransaction(transaction, nativeText);
    } else {
      buffer.applyUndoStep(transaction);
    }
  }

  /** A substitution is its own undo step, so one undo reverts only that. */
  substitute(typedText, removedText) {
    const {buffer} = this;
    const transaction = applyPunctuation(
      buffer.editorState.tr,
      typedText,
      removedText,
      getPunctuationPreset(buffer.settings.punctuationPreset),
    );
    if (transaction.docChanged) {
      buffer.applyUndoStep(transaction);
    }
  }

  /** The native caret keeps its distance from the end when the text is updated. */
  reconcileSelection(nativeText, {start, end}, edit, previousLayout) {
    const {buffer} = this;
    const lengthChange = buffer.text.length - nativeText.length;
    const nativeSelection = {
      start: start + lengthChange,
      end: end + lengthChange,
    };
    const isAtEditEnd =
      start === end &&
      nativeText.length - end === previousLayout.text.length - edit.end;
    if (!isAtEditEnd || buffer.layout === previousLayout) {
      buffer.setSelection(nativeSelection);
    } else if (
      lengthChange !== 0 &&
      buffer.selection.end !== nativeSelection.end
    ) {
      buffer.select(buffer.selection);
    }
  }
}
