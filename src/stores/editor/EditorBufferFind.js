import {action, computed, makeObservable, observable} from 'mobx';
import {memoizeByIdentity} from '../../editor/memoize';
import {replaceWithText} from '../../editor/replace_content';
import {toPositionRange} from '../../editor/text_offsets';
import {findMatches, foldText} from '../../editor/text_search';

const foldBlock = memoizeByIdentity(block =>
  block.style === 'sceneBreak' ? '' : foldText(block.text),
);

/**
 * Find and replace in a buffer: `buffer.find`. Matching ignores letter case and
 * the shape of quotes. Matches are highlighted while `query` is not empty.
 */
export class EditorBufferFind {
  query = '';

  constructor(buffer) {
    this.buffer = buffer;
    makeObservable(this, {
      query: observable,
      matches: computed,
      currentIndex: computed,
      setQuery: action,
      replaceCurrent: action,
    });
  }

  /** The ranges that match `query`, in reading order. */
  get matches() {
    if (this.query === '') {
      return [];
    }
    const {blocks, blockOffsets} = this.buffer.layout;
    const foldedQuery = foldText(this.query);
    return blocks.flatMap((block, index) =>
      findMatches(foldBlock(block), foldedQuery).map(({start, end}) => ({
        start: blockOffsets[index] + start,
        end: blockOffsets[index] + end,
      })),
    );
  }

  /** The index of the first match from the selection on, or -1 without matches. */
  get currentIndex() {
    if (this.matches.length === 0) {
      return -1;
    }
    const {start} = this.buffer.selection;
    return Math.max(
      0,
      this.matches.findIndex(match => match.end > start),
    );
  }

  /** Sets the query and selects the current match. Pass '' to end the search. */
  setQuery(query) {
    this.query = query;
    this.selectMatch(0);
  }

  selectNext() {
    this.selectMatch(1);
  }

  selectPrevious() {
    this.selectMatch(-1);
  }

  /** Replaces the current match and selects the following one. */
  replaceCurrent(replacement) {
    const match = this.matches[this.currentIndex];
    if (match) {
      this.buffer.runCommand(this.createReplacement([match], replacement));
      this.selectMatch(0);
    }
  }

  /** Replaces every match as one undo step and returns their number. */
  replaceAll(replacement) {
    const {matches} = this;
    this.buffer.runCommand(this.createReplacement(matches, replacement), {
      isWholesale: true,
    });
    return matches.length;
  }

  getBlockMatches(block) {
    return this.query === ''
      ? []
      : findMatches(foldBlock(block), foldText(this.query));
  }

  selectMatch(indexOffset) {
    const {matches, currentIndex} = this;
    if (matches.length > 0) {
      const index = currentIndex + indexOffset + matches.length;
      this.buffer.select(matches[index % matches.length]);
    }
  }

  createReplacement(matches, replacement) {
    const {layout, editorState} = this.buffer;
    const transaction = editorState.tr;
    for (const match of [...matches].reverse()) {
      replaceWithText(transaction, toPositionRange(layout, match), replacement);
    }
    return transaction;
  }
}
