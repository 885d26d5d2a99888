import {attachComments, readComments} from './comments';
import {parseDocument} from './markdown/parse_document';
import {serializeDocument} from './markdown/serialize_document';
import {trimDocument} from './markdown/trim_document';
import {createLayout} from './text_layout';

/** Parses stored `{markdown, comments}` into `{layout, source}`. */
export function parseContent({markdown, comments = []}, lineEnding) {
  const {doc, source} = parseDocument(markdown, lineEnding);
  return {layout: attachComments(createLayout(doc), comments), source};
}

/**
 * Returns `{markdown, comments}`. Anchors are offsets into the plain text of
 * `markdown`, which lacks the empty paragraphs that `layout` may have.
 */
export function serializeContent(layout, source) {
  const doc = trimDocument(layout.doc, source);
  const hasComments = doc.attrs.comments.length > 0;
  return {
    markdown: serializeDocument(doc, source),
    comments: hasComments
      ? readComments(createLayout(doc, layout)).map(({record}) => record)
      : [],
  };
}
