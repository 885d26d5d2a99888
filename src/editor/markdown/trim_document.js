import {Fragment} from 'prosemirror-model';
import {memoizeByIdentity} from '../memoize';
import {schema} from '../schema';

const TRAILING_WHITESPACE = /[ \t\n]+$/;

/** Removes whitespace at the end of each line, and line breaks at the end. */
const trimBlock = memoizeByIdentity(blockNode => {
  const reversedChildren = [];
  let isAtLineEnd = true;
  for (const child of [...blockNode.children].reverse()) {
    if (child.type === schema.nodes.lineBreak) {
      isAtLineEnd = true;
      if (reversedChildren.length > 0) {
        reversedChildren.push(child);
      }
    } else if (child.isText && isAtLineEnd && /\s/.test(child.text.slice(-1))) {
      const text = child.text.replace(TRAILING_WHITESPACE, '');
      if (text !== '') {
        reversedChildren.push(schema.text(text, child.marks));
        isAtLineEnd = false;
      }
    } else {
      reversedChildren.push(child);
      isAtLineEnd = false;
    }
  }
  const content = Fragment.fromArray(reversedChildren.reverse());
  return content.size === blockNode.content.size
    ? blockNode
    : blockNode.copy(content);
});

/**
 * Returns `doc` without what Markdown cannot store: empty blocks and whitespace
 * at the end of a line. Blocks that are unedited since `source` was parsed are
 * kept as they are. The result may have no block.
 */
export function trimDocument(doc, source) {
  const nodes = [];
  for (const node of doc.children) {
    if (source.blocks[node.attrs.sourceIndex]?.node.eq(node)) {
      nodes.push(node);
    } else if (trimBlock(node).childCount > 0) {
      nodes.push(trimBlock(node));
    }
  }
  return doc.copy(Fragment.fromArray(nodes));
}
