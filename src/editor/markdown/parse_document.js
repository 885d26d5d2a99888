import {schema} from '../schema';
import {parseSource} from './parse_body';

const FOOTNOTE_SYNTAX = /\[\^([^\s[\]]+)\]/g;

function createInlineNode({kind, text, marks: markNames}, definitions) {
  const marks = markNames.map(name => schema.mark(name));
  if (kind === 'text') {
    return schema.text(text, marks);
  }
  const attributes =
    kind === 'footnote'
      ? {label: text, text: definitions.get(text).text}
      : null;
  return schema.nodes[kind].create(attributes, null, marks);
}

function createBlockNode({style, level, runs}, sourceIndex, definitions) {
  if (style === 'sceneBreak') {
    return schema.nodes.block.create(
      {sourceIndex},
      schema.nodes.ornament.create(),
    );
  }
  return schema.nodes.block.create(
    {style, level, sourceIndex},
    runs.map(run => createInlineNode(run, definitions)),
  );
}

function findReferencedLabels(blocks) {
  const labels = new Set();
  for (const block of blocks) {
    for (const run of block.runs ?? []) {
      if (run.kind === 'footnote') {
        labels.add(run.text);
      }
    }
  }
  return labels;
}

/** Returns the labels of orphan definitions and of markers without one. */
function findReservedLabels(markdown, referencedLabels) {
  const matches = markdown.includes('[^')
    ? [...markdown.matchAll(FOOTNOTE_SYNTAX)]
    : [];
  return new Set(
    matches
      .map(match => match[1])
      .filter(label => !referencedLabels.has(label)),
  );
}

/**
 * Parses a body into `{doc, source}`. `source` is what `serializeDocument`
 * needs to write unedited blocks back byte for byte; a new footnote must avoid
 * its `reservedLabels`. `defaultLineEnding` applies if `markdown` has none.
 */
export function parseDocument(markdown, defaultLineEnding = '\n') {
  const {blocks, definitions} = parseSource(markdown);
  const nodes = [];
  blocks.forEach((block, index) => {
    if (block.style !== 'definition') {
      block.node = createBlockNode(block, index, definitions);
      nodes.push(block.node);
    }
  });
  const referencedLabels =
    definitions.size > 0 ? findReferencedLabels(blocks) : new Set();
  const unreferencedFootnotes = [...definitions]
    .filter(([label]) => !referencedLabels.has(label))
    .map(([id, {text}]) => ({id, text}));
  return {
    doc: schema.nodes.doc.create(
      {unreferencedFootnotes},
      nodes.length > 0 ? nodes : schema.nodes.block.create(),
    ),
    source: {
      markdown,
      blocks,
      definitions,
      reservedLabels: findReservedLabels(markdown, referencedLabels),
      lineEnding: /\r\n|\n|\r/.exec(markdown)?.[0] ?? defaultLineEnding,
    },
  };
}
