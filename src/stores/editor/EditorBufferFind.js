import {
  action,
  compareStructural,
  computed,
  makeObservable,
  observable,
  observableRef,
} from 'mobx';
import {listFootnoteAnnotations} from '../../editor/annotations';
import {memoizeByIdentity} from '../../editor/memoize';
import {replaceMatches} from '../../editor/replace_matches';
import {schema} from '../../editor/schema';
import {
  addAnnotationMatches,
  findAnnotationMatches,
  findMatches,
  foldText,
  getPageRange,
} from '../../editor/text_search';

// No query holds a newline. A marker that matched would be deleted by Replace.
const maskMarker = ({node, text}) =>
  node.type === schema.nodes.footnote ? '\n'.repeat(text.length) : text;

const foldBlock = memoizeByIdentity(block =>
  block.style === 'sceneBreak'
    ? ''
    : foldText(block.segments.map(maskMarker).join('')),
);

/** Returns true if `match` is not behind `cursor`, a `footnoteCursor`. */
function isFromCursorOn({start, end, annotation}, cursor) {
  if (!annotation) {
    return start >= cursor.selection.end;
  }
  return annotation.index === cursor.footnoteIndex
    ? end > cursor.offset
    : annotation.index > cursor.footnoteIndex;
}

/**
 * Find and replace in a buffer and its footnotes: `buffer.find`. Matching ignores
 * letter case and the shape of quotes. Matches are highlighted while `query` is
 * not empty.
 */
export class EditorBufferFind {
  query = '';
  /**
   * `{footnoteIndex, offset, selection}`, or null: a position in a footnote's
   * text, which no selection can express. It applies while the buffer has `selection`.
   */
  footnoteCursor = null;

  constructor(buffer) {
    this.buffer = buffer;
    makeObservable(this, {
      query: observable,
      footnoteCursor: observableRef,
      matches: computed,
      currentIndex: computed,
      setQuery: action,
      replaceCurrent: action,
      selectMatch: action,
    });
  }

  /**
   * The matches of `query` in reading order: a range of the buffer's text, or
   * `{start, end, annotation}` in the text of a footnote.
   */
  get matches() {
    if (this.query === '') {
      return [];
    }
    const {layout} = this.buffer;
    const {blocks, blockOffsets} = layout;
    const foldedQuery = foldText(this.query);
    const pageMatches = blocks.flatMap((block, index) =>
      findMatches(foldBlock(block), foldedQuery).map(({start, end}) => ({
        start: blockOffsets[index] + start,
        end: blockOffsets[index] + end,
      })),
    );
    const footnotes = listFootnoteAnnotations(layout);
    return addAnnotationMatches(pageMatches, footnotes, foldedQuery);
  }

  /** The index of the first match from the selection on, or -1 without matches. */
  get currentIndex() {
    const {matches, footnoteCursor} = this;
    if (matches.length === 0) {
      return -1;
    }
    const {selection} = this.buffer;
    const isInFootnote = compareStructural(
      footnoteCursor?.selection,
      selection,
    );
    const index = matches.findIndex(match =>
      isInFootnote
        ? isFromCursorOn(match, footnoteCursor)
        : (getPageRange(match)?.end ?? Infinity) > selection.start,
    );
    return Math.max(0, index);
  }

  /** The match at `currentIndex`, or null. */
  get currentMatch() {
    return this.matches[this.currentIndex] ?? null;
  }

  /** Sets the query and selects the current match. Pass '' to end the search. */
  setQuery(query) {
    this.query = query;
    if (query === '') {
      this.footnoteCursor = null;
    }
    this.selectMatch(0);
  }

  /** Searches for the selected text, unless it spans lines or has a footnote marker. */
  setQueryFromSelection() {
    const {text, selection, footnotes} = this.buffer;
    const selectedText = text.slice(selection.start, selection.end);
    const hasMarker = footnotes.items.some(
      ({start, end}) => start < selection.end && end > selection.start,
    );
    this.setQuery(hasMarker || selectedText.includes('\n') ? '' : selectedText);
  }

  selectNext() {
    this.selectMatch(1);
  }

  selectPrevious() {
    this.selectMatch(-1);
  }

  /** Replaces the current match and selects the following one. */
  replaceCurrent(replacement) {
    const match = this.currentMatch;
    if (!match) {
      return;
    }
    this.buffer.runCommand(this.createReplacement([match], replacement));
    if (match.annotation) {
      // Counted from the end, since the new text may have been trimmed at its start.
      const {index, text} = match.annotation;
      const footnote = listFootnoteAnnotations(this.buffer.layout)[index];
      const remainingLength = text.length - match.end;
      this.moveIntoFootnote(footnote, footnote.text.length - remainingLength);
    }
    this.selectMatch(0);
  }

  /** Replaces every match as one undo step and returns their number. */
  replaceAll(replacement) {
    const {matches} = this;
    this.buffer.runCommand(this.createReplacement(matches, replacement), {
      isWholesale: true,
    });
    return matches.length;
  }

  /** Returns the ranges to highlight in `block`: matches, and markers of matching footnotes. */
  getBlockMatches(block) {
    if (this.query === '') {
      return [];
    }
    const foldedQuery = foldText(this.query);
    const markers = block.segments
      .filter(
        ({node}) =>
          node.type === schema.nodes.footnote &&
          findAnnotationMatches(node.attrs, foldedQuery).length > 0,
      )
      .map(({start, text}) => ({start, end: start + text.length}));
    return [...findMatches(foldBlock(block), foldedQuery), ...markers];
  }

  selectMatch(indexOffset) {
    const {matches, currentIndex} = this;
    if (matches.length === 0) {
      return;
    }
    const index = currentIndex + indexOffset + matches.length;
    const match = matches[index % matches.length];
    if (match.annotation) {
      this.moveIntoFootnote(match.annotation, match.start);
    } else {
      this.footnoteCursor = null;
      this.buffer.select(match);
    }
  }

  /** The caret goes after the marker, since typing over a selected one would delete it. */
  moveIntoFootnote({index, anchor}, offset) {
    const {buffer} = this;
    const caret = anchor?.end ?? buffer.text.length;
    buffer.select({start: caret, end: caret});
    this.footnoteCursor = {
      footnoteIndex: index,
      offset,
      selection: buffer.selection,
    };
  }

  createReplacement(matches, replacement) {
    const {layout, editorState} = this.buffer;
    return replaceMatches(editorState.tr, layout, matches, replacement);
  }
}
