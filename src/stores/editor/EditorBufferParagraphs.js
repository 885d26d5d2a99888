import {createParagraph} from '../../editor/runs';
import {findBlockIndex} from '../../editor/text_offsets';
import {getPageRange} from '../../editor/text_search';

function addStyle(ranges, style) {
  return ranges.map(({start, end}) => ({start, end, style}));
}

/** Builds the styled paragraphs of a buffer, cached by layout block. */
export class EditorBufferParagraphs {
  cache = new WeakMap();
  cacheKey = null;

  constructor(buffer) {
    this.buffer = buffer;
  }

  getParagraphs() {
    const {layout, find, revealedRange} = this.buffer;
    this.invalidateCache();
    const {cache} = this;
    const paragraphs = layout.blocks.map(
      block => cache.get(block) ?? this.cacheParagraph(block),
    );
    const range = find.currentMatch
      ? getPageRange(find.currentMatch)
      : revealedRange;
    if (range) {
      const index = findBlockIndex(layout, range.start);
      const offset = layout.blockOffsets[index];
      paragraphs[index] = this.renderBlock(layout.blocks[index], [
        {
          start: range.start - offset,
          end: range.end - offset,
          style: 'currentMatch',
        },
      ]);
    }
    return paragraphs;
  }

  /** Reads every input of `renderBlock` but the block, so MobX tracks them all. */
  invalidateCache() {
    const {settings, comments, grammar, find} = this.buffer;
    const cacheKey = JSON.stringify([
      settings.isGrammarCheckEnabled,
      settings.punctuationPreset,
      grammar.ignoredKeys,
      comments.openIds,
      find.query,
    ]);
    if (cacheKey !== this.cacheKey) {
      this.cacheKey = cacheKey;
      this.cache = new WeakMap();
    }
  }

  cacheParagraph(block) {
    const paragraph = this.renderBlock(block, []);
    this.cache.set(block, paragraph);
    return paragraph;
  }

  renderBlock(block, extraDecorations) {
    const {comments, grammar, find} = this.buffer;
    return createParagraph(block, comments.openIds, [
      ...addStyle(grammar.getBlockIssues(block), 'grammarIssue'),
      ...addStyle(find.getBlockMatches(block), 'match'),
      ...extraDecorations,
    ]);
  }
}
