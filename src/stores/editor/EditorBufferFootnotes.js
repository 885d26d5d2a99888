import {computed, computedStruct, makeObservable} from 'mobx';
import {
  createLabelAllocator,
  findFootnoteNodes,
  listFootnotes,
  setFootnoteTexts,
} from '../../editor/footnotes';
import {normalizeFootnoteText} from '../../editor/markdown/parse_body';
import {replaceWithBlocks} from '../../editor/replace_content';
import {schema} from '../../editor/schema';

/** The footnotes of a buffer: `buffer.footnotes`. Every change can be undone. */
export class EditorBufferFootnotes {
  constructor(buffer) {
    this.buffer = buffer;
    makeObservable(this, {
      items: computed,
      unreferencedItems: computed,
      atCaret: computedStruct,
    });
  }

  /**
   * `[{id, number, text, start, end}]` in reading order; the range is the
   * marker. A file can cite one footnote twice, so only `number` is unique.
   */
  get items() {
    return listFootnotes(this.buffer.layout);
  }

  /** `[{id, text}]` for the definitions in the file that no marker cites. */
  get unreferencedItems() {
    return this.buffer.layout.doc.attrs.unreferencedFootnotes;
  }

  /** The item whose marker touches the caret, or null. */
  get atCaret() {
    const {
      editorState,
      selection: {start},
    } = this.buffer;
    const {nodeBefore, nodeAfter} = editorState.selection.$from;
    if (![nodeBefore?.type, nodeAfter?.type].includes(schema.nodes.footnote)) {
      return null;
    }
    return (
      this.items.find(item => item.start <= start && start <= item.end) ?? null
    );
  }

  /** Inserts a footnote after the selection and returns its id. */
  insert(text) {
    const {buffer} = this;
    const {doc, selection, tr: transaction} = buffer.editorState;
    const label = createLabelAllocator(doc, buffer.source.reservedLabels)();
    const node = schema.nodes.footnote.create(
      {label, text: normalizeFootnoteText(text)},
      null,
      selection.$to.marks(),
    );
    buffer.runCommand(
      replaceWithBlocks(transaction, {from: selection.to, to: selection.to}, [
        schema.nodes.block.create(null, node),
      ]),
    );
    return label;
  }

  /** Replaces the text of a footnote. */
  update(id, text) {
    const transaction = this.buffer.editorState.tr;
    this.buffer.runCommand(
      setFootnoteTexts(transaction, new Map([[id, text]])),
    );
  }

  /** Deletes a footnote and its marker. */
  remove(id) {
    const transaction = this.buffer.editorState.tr;
    const markers = findFootnoteNodes(transaction.doc).filter(
      ({node}) => node.attrs.label === id,
    );
    for (const {position} of markers.reverse()) {
      transaction.delete(position, position + 1);
    }
    this.buffer.runCommand(transaction);
  }
}
