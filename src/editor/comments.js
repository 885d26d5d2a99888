import {Transform} from 'prosemirror-transform';
import {getCommentIds, schema} from './schema';
import {createLayout} from './text_layout';
import {toOffset, toPositionRange} from './text_offsets';

/**
 * A comment is a record in `doc.attrs.comments` plus a mark on its text. A
 * record without a mark is detached. The anchor inside a record is empty unless
 * the comment could not be found when the document was opened.
 */
export const EMPTY_ANCHOR = {anchorStart: 0, anchorEnd: 0};

/** Returns a Map from comment id to the `{from, to}` that its marks span. */
export function findCommentRanges(doc) {
  const rangeById = new Map();
  if (doc.attrs.comments.length === 0) {
    return rangeById;
  }
  doc.descendants((node, position) => {
    for (const id of getCommentIds(node.marks)) {
      const from = rangeById.get(id)?.from ?? position;
      rangeById.set(id, {from, to: position + node.nodeSize});
    }
  });
  return rangeById;
}

/** Returns the comment records of `layout` with their current anchor and quote. */
export function readComments(layout) {
  const rangeById = findCommentRanges(layout.doc);
  return layout.doc.attrs.comments.map(record => {
    const range = rangeById.get(record.id);
    if (!range) {
      return {record, isDetached: true};
    }
    const anchorStart = toOffset(layout, range.from);
    const anchorEnd = toOffset(layout, range.to);
    const quote = layout.text.slice(anchorStart, anchorEnd);
    return {
      record: {...record, anchorStart, anchorEnd, quote},
      isDetached: false,
    };
  });
}

/** Returns the occurrence of the quote that is nearest to the stored anchor. */
export function findAnchor(text, {anchorStart, anchorEnd, quote}) {
  if (anchorStart >= anchorEnd) {
    return null;
  }
  if (!quote) {
    return anchorEnd <= text.length
      ? {start: anchorStart, end: anchorEnd}
      : null;
  }
  const [start] = [
    text.indexOf(quote, anchorStart),
    text.lastIndexOf(quote, anchorStart),
  ]
    .filter(offset => offset !== -1)
    .sort(
      (first, second) =>
        Math.abs(first - anchorStart) - Math.abs(second - anchorStart),
    );
  return start === undefined ? null : {start, end: start + quote.length};
}

/** Returns `layout` with the stored `comments` anchored in its document. */
export function attachComments(layout, comments) {
  if (comments.length === 0) {
    return layout;
  }
  const transform = new Transform(layout.doc);
  const records = comments.map(comment => {
    const anchor = findAnchor(layout.text, comment);
    if (!anchor) {
      return comment;
    }
    const {from, to} = toPositionRange(layout, anchor);
    transform.addMark(from, to, schema.mark('comment', {id: comment.id}));
    return {...comment, ...EMPTY_ANCHOR};
  });
  transform.setDocAttribute('comments', records);
  return createLayout(transform.doc, layout);
}
