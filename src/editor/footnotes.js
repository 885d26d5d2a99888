import {normalizeFootnoteText} from './markdown/parse_body';
import {schema} from './schema';

/** Returns the footnote nodes of `doc` as `{node, position}` in reading order. */
export function findFootnoteNodes(doc) {
  const footnotes = [];
  doc.descendants((node, position) => {
    if (node.type === schema.nodes.footnote) {
      footnotes.push({node, position});
    }
  });
  return footnotes;
}

/**
 * Returns `allocateLabel(preferredLabel)`, which yields Markdown labels that are
 * in neither `doc` nor `reservedLabels`: the preferred one, or a number.
 */
export function createLabelAllocator(doc, reservedLabels) {
  const usedLabels = new Set([
    ...reservedLabels,
    ...findFootnoteNodes(doc).map(({node}) => node.attrs.label),
  ]);
  return (preferredLabel = '1') => {
    let label = preferredLabel;
    for (let number = 1; usedLabels.has(label); number++) {
      label = String(number);
    }
    usedLabels.add(label);
    return label;
  };
}

/** Returns `[{id, number, text, start, end}]`; the range is the marker's text. */
export function listFootnotes({blocks, blockOffsets}) {
  const footnotes = [];
  for (let index = 0; index < blocks.length; index++) {
    if (blocks[index].footnoteCount === 0) {
      continue;
    }
    for (const {node, text, start} of blocks[index].segments) {
      if (node.type === schema.nodes.footnote) {
        footnotes.push({
          id: node.attrs.label,
          number: footnotes.length + 1,
          text: node.attrs.text,
          start: blockOffsets[index] + start,
          end: blockOffsets[index] + start + text.length,
        });
      }
    }
  }
  return footnotes;
}

/**
 * Gives each footnote in `textById`, a Map, its new text: at all of its markers,
 * or in the document's attributes if it has none. No position moves.
 */
export function setFootnoteTexts(transaction, textById) {
  const {doc} = transaction;
  const getText = (id, oldText) =>
    textById.has(id) ? normalizeFootnoteText(textById.get(id)) : oldText;

  for (const {node, position} of findFootnoteNodes(doc)) {
    const text = getText(node.attrs.label, node.attrs.text);
    if (text !== node.attrs.text) {
      transaction.setNodeAttribute(position, 'text', text);
    }
  }
  const {unreferencedFootnotes} = doc.attrs;
  if (unreferencedFootnotes.some(({id, text}) => getText(id, text) !== text)) {
    transaction.setDocAttribute(
      'unreferencedFootnotes',
      unreferencedFootnotes.map(({id, text}) => ({
        id,
        text: getText(id, text),
      })),
    );
  }
  return transaction;
}
