import {hasSameMarks} from '../markdown/inline_runs';
import {BLOCK_END_KEY, getRunsKey, sliceRuns} from './tokens';

const PARAGRAPH_SIGN = '¶';

function getTokenRuns({block, start, end}) {
  return sliceRuns(block.runs, start, end);
}

function isReformatted(oldToken, newToken) {
  const oldRuns = oldToken.block.runs;
  const newRuns = newToken.block.runs;
  if (oldRuns.length === 1 && newRuns.length === 1) {
    return !hasSameMarks(oldRuns[0], newRuns[0]);
  }
  return (
    getRunsKey(getTokenRuns(oldToken)) !== getRunsKey(getTokenRuns(newToken))
  );
}

function createRun({text, marks, footnote}, change) {
  const styles = [...marks, footnote && 'footnote', change].filter(Boolean);
  return {text, styles, change};
}

/** Collects aligned blocks and tokens into the result of `diffBodies`. */
export class DiffBuilder {
  result = {paragraphs: [], addedWordCount: 0, removedWordCount: 0};
  /** The current paragraph, as `{block, start, end, change, space}` ranges. */
  spans = [];

  addUnchangedBlock({style, runs}) {
    this.result.paragraphs.push({
      style,
      previousStyle: null,
      isChanged: false,
      runs: runs.map(run => createRun(run, null)),
    });
  }

  addCommonTokens(oldTokens, newTokens) {
    newTokens.forEach((token, index) => {
      const oldToken = oldTokens[index];
      if (token.key === BLOCK_END_KEY) {
        this.endParagraph(token.block.style, oldToken.block.style);
        return;
      }
      // Before a change, a space is needed if either version has one.
      const isLast = index === newTokens.length - 1;
      const isRespaced = !isLast && oldToken.space !== token.space;
      const change =
        isRespaced || isReformatted(oldToken, token) ? 'reformatted' : null;
      this.addToken(
        token,
        change,
        token.space || (isLast ? oldToken.space : ''),
      );
    });
  }

  addReplacedTokens(oldTokens, newTokens) {
    this.addChangedTokens(oldTokens, 'removed');
    const lastSpan = this.spans[this.spans.length - 1];
    if (lastSpan?.change === 'removed' && newTokens[0]?.isWord) {
      lastSpan.space = ' ';
    }
    this.addChangedTokens(newTokens, 'added');
    this.result.removedWordCount += oldTokens.filter(
      ({isWord}) => isWord,
    ).length;
    this.result.addedWordCount += newTokens.filter(({isWord}) => isWord).length;
  }

  addChangedTokens(tokens, change) {
    for (const token of tokens) {
      if (token.key === BLOCK_END_KEY) {
        const isWholeParagraph =
          this.spans.length > 0 &&
          this.spans.every(span => span.change === change);
        const {style} = token.block;
        this.endParagraph(style, style, isWholeParagraph ? null : change);
      } else {
        this.addToken(token, change, token.space);
      }
    }
  }

  addToken({block, start, end}, change, space) {
    const lastSpan = this.spans[this.spans.length - 1];
    if (
      lastSpan?.block === block &&
      lastSpan.change === change &&
      lastSpan.end + lastSpan.space.length === start
    ) {
      lastSpan.end = end;
      lastSpan.space = space;
    } else {
      this.spans.push({block, start, end, change, space});
    }
  }

  /** `breakChange` marks a paragraph break that was itself added or removed. */
  endParagraph(style, oldStyle, breakChange = null) {
    const runs = this.spans.flatMap(span => [
      ...getTokenRuns(span).map(run => createRun(run, span.change)),
      ...(span.space ? [createRun({text: span.space, marks: []}, null)] : []),
    ]);
    if (breakChange) {
      runs.push(createRun({text: PARAGRAPH_SIGN, marks: []}, breakChange));
    }
    this.spans = [];
    if (runs.length > 0) {
      this.result.paragraphs.push({
        style,
        previousStyle: oldStyle === style ? null : oldStyle,
        isChanged: oldStyle !== style || runs.some(run => run.change),
        runs,
      });
    }
  }
}
