import {Schema} from 'prosemirror-model';

/** Formatting marks, outermost first. */
export const MARK_NAMES = ['bold', 'italic', 'underline'];

/**
 * The flat document schema: a list of blocks that hold inline content.
 *
 * A "\n" inside a text node is a hard-wrap point of the source file and is
 * displayed as a space. A visible line break is a `lineBreak` node. A scene
 * break is a block whose only child is an `ornament`.
 */
export const schema = new Schema({
  nodes: {
    // Comment records, and the `{id, text}` of footnotes that no marker cites,
    // are document attributes so that undo covers them.
    doc: {
      content: 'block+',
      attrs: {comments: {default: []}, unreferencedFootnotes: {default: []}},
    },
    block: {
      content: 'inline*',
      attrs: {
        style: {default: 'body'},
        level: {default: 1},
        sourceIndex: {default: null},
      },
    },
    text: {group: 'inline'},
    lineBreak: {group: 'inline', inline: true},
    ornament: {group: 'inline', inline: true},
    footnote: {group: 'inline', inline: true, attrs: {label: {}, text: {}}},
  },
  marks: {
    bold: {},
    italic: {},
    underline: {},
    comment: {attrs: {id: {}}, excludes: '', inclusive: false},
  },
});

/** Returns 'body', 'heading', 'quote' or 'sceneBreak' for a block node. */
export function getBlockStyle(blockNode) {
  return blockNode.firstChild?.type === schema.nodes.ornament
    ? 'sceneBreak'
    : blockNode.attrs.style;
}

/** Returns the names of the formatting marks in the mark set `marks`. */
export function getMarkNames(marks) {
  return marks
    .filter(mark => mark.type !== schema.marks.comment)
    .map(mark => mark.type.name);
}

/** Returns the ids of the comments in the mark set `marks`. */
export function getCommentIds(marks) {
  return marks
    .filter(mark => mark.type === schema.marks.comment)
    .map(mark => mark.attrs.id);
}
