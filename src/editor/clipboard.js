import {Fragment, Slice} from 'prosemirror-model';
import {findCommentRanges} from './comments';
import {SUPERSCRIPT_DIGITS} from './display_text';
import {createLabelAllocator} from './footnotes';
import {replaceWithBlocks} from './replace_content';
import {getCommentIds, schema} from './schema';
import {toPositionRange} from './text_offsets';

const MAX_ENTRY_COUNT = 4;

/** One typed character must not be mistaken for a paste. */
function isDistinctive(text) {
  const trimmedText = text.trim();
  return (
    trimmedText.length > 1 ||
    (trimmedText !== '' && SUPERSCRIPT_DIGITS.includes(trimmedText))
  );
}

/**
 * Creates the app's record of recently cut or selected content. The system
 * clipboard holds plain text only, so a paste is recognized by its text.
 */
export function createEditorClipboard() {
  let entries = [];
  return {
    /** Records the text range `{start, end}` of `layout`, owned by `owner`. */
    remember(layout, {start, end}, owner) {
      const text = layout.text.slice(start, end);
      if (!isDistinctive(text)) {
        return;
      }
      // Dragging a selection handle replaces its entry instead of adding many.
      const olderEntries = entries.filter(
        entry =>
          entry.layout !== layout ||
          (entry.start !== start && entry.end !== end),
      );
      entries = [
        {layout, start, end, text, owner},
        ...olderEntries.slice(0, MAX_ENTRY_COUNT - 1),
      ];
    },

    /** Returns the newest entry whose text is `text`, or undefined. */
    findEntry(text) {
      return entries.find(entry => entry.text === text);
    },
  };
}

/**
 * Replaces `range` with the formatted content of a clipboard `entry`. Footnotes
 * get a free label. A comment moves with its text unless it is still anchored
 * in the destination. Returns the ids of the comments that were pasted.
 */
export function pasteEntry(transaction, range, entry, reservedLabels) {
  const {doc} = transaction;
  const sourceDoc = entry.layout.doc;
  const {from, to} = toPositionRange(entry.layout, entry);
  const remainingDoc = doc.replace(range.from, range.to, Slice.empty);
  const anchoredComments = findCommentRanges(remainingDoc);
  const allocateLabel = createLabelAllocator(remainingDoc, reservedLabels);
  const commentIds = new Set();

  function copyInlineNode(node) {
    const marks = node.marks.filter(
      mark => !anchoredComments.has(mark.attrs.id),
    );
    getCommentIds(marks).forEach(id => commentIds.add(id));
    if (node.type !== schema.nodes.footnote) {
      return node.mark(marks);
    }
    const label = allocateLabel(node.attrs.label);
    return node.type.create({...node.attrs, label}, null, marks);
  }

  const blocks = sourceDoc
    .slice(from, to, true)
    .content.content.map(node =>
      node.type.create(
        {...node.attrs, sourceIndex: null},
        Fragment.fromArray(node.children.map(copyInlineNode)),
      ),
    );
  replaceWithBlocks(transaction, range, blocks);

  const newRecords = sourceDoc.attrs.comments.filter(
    ({id}) =>
      commentIds.has(id) && !doc.attrs.comments.some(other => other.id === id),
  );
  if (newRecords.length > 0) {
    const records = [...doc.attrs.comments, ...newRecords];
    transaction.setDocAttribute('comments', records);
  }
  return [...commentIds];
}
