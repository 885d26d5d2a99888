import {computed, computedStruct, makeObservable} from 'mobx';
import {createId} from '../../domain/ids';
import {EMPTY_ANCHOR, readComments} from '../../editor/comments';
import {getCommentIds, schema} from '../../editor/schema';
import {toPositionRange} from '../../editor/text_offsets';

const WORD = /[\p{L}\p{M}\p{N}]+(?:['’-][\p{L}\p{M}\p{N}]+)*/gu;

function compareItems(first, second) {
  return first.isDetached - second.isDetached || first.start - second.start;
}

/** The comments of a buffer: `buffer.comments`. Every change can be undone. */
export class EditorBufferComments {
  constructor(buffer) {
    this.buffer = buffer;
    makeObservable(this, {
      records: computed,
      items: computed,
      openIds: computedStruct,
      atCaret: computedStruct,
    });
  }

  get records() {
    return this.buffer.layout.doc.attrs.comments;
  }

  /**
   * `[{id, text, quote, resolved, isDetached, start, end}]` in reading order,
   * detached ones last. A detached comment has lost its text and has no range.
   */
  get items() {
    return readComments(this.buffer.layout)
      .map(({record, isDetached}) => ({
        id: record.id,
        text: record.text,
        quote: record.quote ?? '',
        resolved: record.resolved,
        isDetached,
        start: isDetached ? null : record.anchorStart,
        end: isDetached ? null : record.anchorEnd,
      }))
      .sort(compareItems);
  }

  /** The ids of the unresolved comments. */
  get openIds() {
    return this.records.filter(({resolved}) => !resolved).map(({id}) => id);
  }

  /** The `items` that are unresolved and touch the caret, shortest first. */
  get atCaret() {
    const {nodeBefore, nodeAfter} = this.buffer.editorState.selection.$from;
    const ids = [nodeBefore, nodeAfter]
      .flatMap(node => getCommentIds(node?.marks ?? []))
      .filter(id => this.openIds.includes(id));
    if (ids.length === 0) {
      return [];
    }
    return this.items
      .filter(item => ids.includes(item.id))
      .sort((first, second) => first.quote.length - second.quote.length);
  }

  /**
   * Returns `{start, end, quote}` for a new comment: the selection without its
   * outer whitespace, or the word at the caret. Returns null if there is neither.
   */
  getTarget() {
    const {selection, text, caretParagraph} = this.buffer;
    const selectedText = text.slice(selection.start, selection.end);
    let quote = selectedText.trim();
    let start = selection.start + selectedText.indexOf(quote);
    if (quote === '') {
      const {offset} = caretParagraph;
      const word = [...caretParagraph.text.matchAll(WORD)].find(
        match =>
          match.index <= offset && offset <= match.index + match[0].length,
      );
      if (!word) {
        return null;
      }
      quote = word[0];
      start = selection.start - offset + word.index;
    }
    return {start, end: start + quote.length, quote};
  }

  /** Adds a comment on the range `target` and returns its id, or null without one. */
  add(text, target = this.getTarget()) {
    if (!target) {
      return null;
    }
    const {buffer} = this;
    const id = createId();
    const quote = buffer.text.slice(target.start, target.end);
    const record = {id, ...EMPTY_ANCHOR, quote, text, resolved: false};
    const {from, to} = toPositionRange(buffer.layout, target);
    buffer.runCommand(
      buffer.editorState.tr
        .addMark(from, to, schema.mark('comment', {id}))
        .setDocAttribute('comments', [...this.records, record]),
    );
    return id;
  }

  /** Changes `{text}` or `{resolved}` of a comment. */
  update(id, patch) {
    const record = this.records.find(other => other.id === id);
    if (
      !record ||
      Object.keys(patch).every(key => record[key] === patch[key])
    ) {
      return;
    }
    this.buffer.runCommand(
      this.buffer.editorState.tr.setDocAttribute(
        'comments',
        this.records.map(other =>
          other === record ? {...record, ...patch} : other,
        ),
      ),
    );
  }

  /** Deletes a comment and leaves its text. */
  remove(id) {
    const {tr: transaction, doc} = this.buffer.editorState;
    this.buffer.runCommand(
      transaction
        .removeMark(0, doc.content.size, schema.mark('comment', {id}))
        .setDocAttribute(
          'comments',
          this.records.filter(record => record.id !== id),
        ),
    );
  }

  /** Deletes those of `ids` that are detached, once their text is in another buffer. */
  removeDetached(ids) {
    this.items
      .filter(item => item.isDetached && ids.includes(item.id))
      .forEach(item => this.remove(item.id));
  }
}
