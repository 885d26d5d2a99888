import {memoizeByIdentity} from '../memoize';
import {getBlockStyle, getMarkNames, schema} from '../schema';
import {writeBlock, writeDefinition} from './block_writer';
import {appendRun, areRunsEqual} from './inline_runs';
import {isDefinitionContinuation} from './source_blocks';

// With the u flag this matches only half a surrogate pair, which UTF-8 cannot
// encode. A NUL would make the file read as UTF-16.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/gu;
const BLANK_LINE_GAP = /\n[^\n]*\n|\r[^\r]*\r/;

const readBlockNode = memoizeByIdentity(node => {
  const runs = [];
  for (const child of node.children) {
    if (child.type !== schema.nodes.ornament) {
      appendRun(runs, {
        kind: child.type.name,
        text: child.text ?? child.attrs.label ?? '',
        marks: getMarkNames(child.marks),
      });
    }
  }
  return {style: getBlockStyle(node), level: node.attrs.level, runs};
});

const writeBlockNode = memoizeByIdentity(node =>
  writeBlock(readBlockNode(node)),
);

function isUnedited(node, sourceBlock) {
  if (node === sourceBlock.node) {
    return true;
  }
  const {style, level, runs} = readBlockNode(node);
  return (
    style === sourceBlock.style &&
    level === sourceBlock.level &&
    areRunsEqual(runs, sourceBlock.runs)
  );
}

// A chunk is one block of output: `{markdown, sourceIndex, isOriginal}`.
function createOriginalChunk(sourceIndex, source) {
  const {start, end} = source.blocks[sourceIndex];
  const markdown = source.markdown.slice(start, end);
  return {markdown, sourceIndex, isOriginal: true};
}

function createEditedChunk(markdown, sourceIndex, source) {
  return {
    markdown: markdown
      .replace(UNSTORABLE_CHARACTER, '\ufffd')
      .split('\n')
      .join(source.lineEnding),
    sourceIndex,
    isOriginal: false,
  };
}

function createBlockChunk(node, source) {
  const {sourceIndex} = node.attrs;
  return sourceIndex !== null && isUnedited(node, source.blocks[sourceIndex])
    ? createOriginalChunk(sourceIndex, source)
    : createEditedChunk(writeBlockNode(node), sourceIndex, source);
}

function collectFootnoteTexts(doc) {
  const textByLabel = new Map(
    doc.attrs.unreferencedFootnotes.map(({id, text}) => [id, text]),
  );
  for (const node of doc.children) {
    for (const child of node.children) {
      if (child.type === schema.nodes.footnote) {
        textByLabel.set(child.attrs.label, child.attrs.text);
      }
    }
  }
  return textByLabel;
}

/**
 * Returns the definitions in source order, then the new ones. Definitions that
 * had no marker in the source are kept; those whose marker was deleted are not.
 */
function createDefinitionChunks(doc, source) {
  const textByLabel = collectFootnoteTexts(doc);
  const chunks = [];
  source.blocks.forEach((block, index) => {
    if (block.style !== 'definition') {
      return;
    }
    const text = textByLabel.get(block.label);
    const isDuplicate = source.definitions.get(block.label) !== block;
    if (isDuplicate || text === block.text) {
      chunks.push(createOriginalChunk(index, source));
    } else if (text !== undefined) {
      const markdown = writeDefinition(block.label, text);
      chunks.push(createEditedChunk(markdown, index, source));
    }
  });
  for (const [label, text] of textByLabel) {
    if (!source.definitions.has(label)) {
      const markdown = writeDefinition(label, text);
      chunks.push(createEditedChunk(markdown, null, source));
    }
  }
  return chunks;
}

/** Puts each definition before the first block that followed it in the source. */
function mergeChunks(blockChunks, definitionChunks) {
  const chunks = [];
  let definitionIndex = 0;
  for (const chunk of blockChunks) {
    while (
      (definitionChunks[definitionIndex]?.sourceIndex ?? Infinity) <
        (chunk.sourceIndex ?? -1) &&
      !isDefinitionContinuation(chunk.markdown)
    ) {
      chunks.push(definitionChunks[definitionIndex++]);
    }
    chunks.push(chunk);
  }
  return chunks.concat(definitionChunks.slice(definitionIndex));
}

/** Returns the source's own separator if it still separates the two chunks. */
function getSeparator(previous, chunk, {markdown, blocks, lineEnding}) {
  const {sourceIndex} = chunk;
  if (sourceIndex > 0) {
    const block = blocks[sourceIndex];
    const gap = markdown.slice(blocks[sourceIndex - 1].end, block.start);
    const isUneditedPair =
      previous.isOriginal &&
      chunk.isOriginal &&
      previous.sourceIndex === sourceIndex - 1;
    if (
      isUneditedPair ||
      block.style === 'definition' ||
      BLANK_LINE_GAP.test(gap)
    ) {
      return gap;
    }
  }
  return lineEnding + lineEnding;
}

/** Returns the text before the first block and after the last. */
function getMargins({markdown, blocks, lineEnding}) {
  if (blocks.length === 0) {
    const isTerminated = markdown === '' || markdown.endsWith(lineEnding);
    return [isTerminated ? markdown : markdown + lineEnding, lineEnding];
  }
  return [
    markdown.slice(0, blocks[0].start),
    markdown.slice(blocks[blocks.length - 1].end),
  ];
}

/**
 * Returns the Markdown of `doc`, a result of `trimDocument`. Blocks that are
 * unedited since `source` was parsed keep their bytes.
 */
export function serializeDocument(doc, source) {
  const chunks = mergeChunks(
    doc.children.map(node => createBlockChunk(node, source)),
    createDefinitionChunks(doc, source),
  );
  if (chunks.length === 0) {
    return source.blocks.length === 0 ? source.markdown : '';
  }
  const [prefix, suffix] = getMargins(source);
  const parts = chunks.map((chunk, index) =>
    index === 0
      ? chunk.markdown
      : getSeparator(chunks[index - 1], chunk, source) + chunk.markdown,
  );
  return prefix + parts.join('') + suffix;
}
