import {Fragment, Slice} from 'prosemirror-model';
import {TextSelection} from 'prosemirror-state';
import {ReplaceStep} from 'prosemirror-transform';
import {isHardWrapped} from './hard_wrap';
import {schema} from './schema';

const BLANK_LINES = /\n(?:[ \t]*\n)+/;

function createInlineNodes(text, marks) {
  const lines = text.split('\n');
  return (isHardWrapped(lines) ? [text] : lines).flatMap((line, index) => [
    ...(index > 0 ? [schema.nodes.lineBreak.create(null, null, marks)] : []),
    ...(line === '' ? [] : [schema.text(line, marks)]),
  ]);
}

/** Without blank lines or hard wrapping, every line is a paragraph. */
function splitParagraphs(text) {
  const paragraphs = text.split(BLANK_LINES);
  const lines = text.split('\n');
  return paragraphs.length > 1 || isHardWrapped(lines) ? paragraphs : lines;
}

/** Returns the marks that text inserted over `{from, to}` inherits. */
export function getInheritedMarks(doc, {from, to}) {
  const start = doc.resolve(from);
  if (from === to) {
    return start.marks();
  }
  const firstMarks = start.nodeAfter?.marks ?? [];
  const lastMarks = doc.resolve(to).nodeBefore?.marks ?? firstMarks;
  return firstMarks.filter(mark => mark.isInSet(lastMarks));
}

/** Converts plain `text` to block nodes that continue `parentNode`. */
function createTextBlocks(text, marks, parentNode) {
  const style = parentNode.attrs.style === 'quote' ? 'quote' : 'body';
  return splitParagraphs(text.replace(/\r\n?/g, '\n')).map(paragraph =>
    schema.nodes.block.create({style}, createInlineNodes(paragraph, marks)),
  );
}

/**
 * A scene break has its block to itself. A deletion that joins text to one
 * removes it, and an insertion beside one moves into a block of its own.
 */
function isolateOrnament(transaction, position, isDeletion) {
  const resolved = transaction.doc.resolve(position);
  if (resolved.parent.childCount === 1) {
    return;
  }
  if (isDeletion) {
    transaction.delete(position, position + 1);
    return;
  }
  if (resolved.index() < resolved.parent.childCount - 1) {
    transaction.split(position + 1);
  }
  if (resolved.index() > 0) {
    transaction.split(position);
  }
}

/** Enforces the schema's rules for scene breaks and headings in `{from, to}`. */
export function normalizeBlocks(transaction, {from, to}, isDeletion = false) {
  const {doc} = transaction;
  const end = doc.resolve(to);
  const start = from >= end.start() ? end : doc.resolve(from);
  const blockNodes = doc.children.slice(start.index(0), end.index(0) + 1);
  const leaves = [];
  let blockStart = start.start();
  for (const blockNode of blockNodes) {
    blockNode.forEach((node, offset) => {
      if (!node.isText) {
        leaves.unshift({
          node,
          position: blockStart + offset,
          style: blockNode.attrs.style,
        });
      }
    });
    blockStart += blockNode.nodeSize;
  }
  for (const {node, position, style} of leaves) {
    if (node.type === schema.nodes.ornament) {
      isolateOrnament(transaction, position, isDeletion);
    } else if (node.type === schema.nodes.lineBreak && style === 'heading') {
      const space = schema.text(' ', node.marks);
      transaction.replaceWith(position, position + 1, space);
    }
  }
}

/**
 * Replaces `{from, to}` with `blocks` and puts the caret after them. The first
 * and last block merge with the text around the range, and that text keeps its
 * block style.
 */
export function replaceWithBlocks(transaction, {from, to}, blocks) {
  const start = transaction.doc.resolve(from);
  const end = transaction.doc.resolve(to);
  const hasTextAfter = to < end.end();
  const lastBlock = blocks[blocks.length - 1];
  const insertedBlocks = [
    ...blocks.slice(0, -1),
    hasTextAfter ? end.parent.copy(lastBlock.content) : lastBlock,
  ];
  const [firstBlock] = insertedBlocks;
  // An inline slice spares ProseMirror from validating every block again.
  const slice =
    blocks.length === 1
      ? new Slice(firstBlock.content, 0, 0)
      : new Slice(Fragment.fromArray(insertedBlocks), 1, 1);
  transaction.step(new ReplaceStep(from, to, slice));

  const adoptsStyle =
    blocks.length === 1 && hasTextAfter
      ? !start.sameParent(end)
      : firstBlock.attrs.style !== 'body';
  if (start.parentOffset === 0 && adoptsStyle) {
    transaction.setNodeMarkup(from - 1, null, firstBlock.attrs);
  }

  const caret = from + slice.size;
  const stepCount = transaction.steps.length;
  normalizeBlocks(transaction, {from, to: caret}, slice.size === 0);
  // The caret stays with the new text when a scene break after it is split off.
  const finalCaret = transaction.mapping.slice(stepCount).map(caret, -1);
  return transaction.setSelection(
    TextSelection.create(transaction.doc, finalCaret),
  );
}

/** Replaces `range` with plain `text`, which inherits the marks there by default. */
export function replaceWithText(
  transaction,
  range,
  text,
  marks = getInheritedMarks(transaction.doc, range),
) {
  const parentNode = transaction.doc.resolve(range.from).parent;
  if (text === '\n' && parentNode.childCount === 0) {
    // Enter on an empty line ends a quote or a heading.
    transaction.setNodeAttribute(range.from - 1, 'style', 'body');
  }
  const blocks = createTextBlocks(
    text,
    marks,
    transaction.doc.resolve(range.from).parent,
  );
  return replaceWithBlocks(transaction, range, blocks);
}
