import {findAnchor} from './comments';
import {parseContent} from './content';
import {listFootnotes} from './footnotes';
import {extractPlainText} from './plain_text';

/**
 * An annotation is searchable text beside the page: `{kind, text, anchor}`.
 * `kind` is 'footnote' or 'comment'. `anchor` is the `{start, end}` of the marker
 * or of the commented words, or null if they are gone. A footnote also has its
 * `id`, its `index` in the list of footnotes and, with an anchor, its `number`.
 */

/**
 * Returns the footnotes of `layout` as annotations: each once, at its first
 * marker, and then those without a marker.
 */
export function listFootnoteAnnotations(layout) {
  const footnoteById = new Map();
  for (const {id, number, text, start, end} of listFootnotes(layout)) {
    if (!footnoteById.has(id)) {
      footnoteById.set(id, {id, number, text, anchor: {start, end}});
    }
  }
  for (const {id, text} of layout.doc.attrs.unreferencedFootnotes) {
    footnoteById.set(id, {id, text, anchor: null});
  }
  return [...footnoteById.values()].map((footnote, index) => ({
    ...footnote,
    kind: 'footnote',
    index,
  }));
}

/**
 * Returns the annotations `footnotes` and the unresolved `commentRecords` of the
 * plain `text` as one list in reading order. Those without an anchor are last.
 */
export function listAnnotations(text, footnotes, commentRecords) {
  const comments = commentRecords
    .filter(record => !record.resolved)
    .map(record => ({
      kind: 'comment',
      text: record.text,
      anchor: findAnchor(text, record),
    }));
  const getOffset = ({anchor}) => anchor?.start ?? text.length;
  return [...footnotes, ...comments].sort(
    (first, second) => getOffset(first) - getOffset(second),
  );
}

/** Returns the plain `text` of a body, and its `footnotes` as annotations. */
export function extractTextAndFootnotes(markdown) {
  if (!markdown.includes('[^')) {
    return {text: extractPlainText(markdown), footnotes: []};
  }
  const {layout} = parseContent({markdown});
  // A substring can keep all of `markdown` in memory, so the footnotes are copied.
  const footnotes = JSON.parse(JSON.stringify(listFootnoteAnnotations(layout)));
  return {text: layout.text, footnotes};
}
