import {SUPERSCRIPT_DIGITS} from '../display_text';
import {parseBody} from '../markdown/parse_body';
import {joinRuns} from '../plain_text';

const MARKER = `[${SUPERSCRIPT_DIGITS}]+`;
const LETTERS = `[^\\s\\p{P}${SUPERSCRIPT_DIGITS}]+`;
const TOKEN = new RegExp(
  `\\s*(?:(${LETTERS}(?:['’-]${LETTERS})*)|(${MARKER})|(\\S))\\s*`,
  'gu',
);
// A renumbered footnote is not a change, so all markers compare equal.
const MARKER_KEY = '\ufffc';

/** The key of the token that ends every block. */
export const BLOCK_END_KEY = '\n\n';

function createFootnoteBlock(markerRun) {
  const text = ` ${markerRun.footnote.text.replace(/\s+/g, ' ')}`;
  const runs = [
    {...markerRun, marks: []},
    {text, marks: [], footnote: null},
  ];
  return {style: 'quote', level: 1, runs};
}

/** Returns the blocks of a body, followed by one block for each footnote. */
export function readBlocks(markdown) {
  const blocks = parseBody(markdown);
  const footnoteBlocks = blocks
    .flatMap(block => block.runs.filter(run => run.footnote))
    .map(createFootnoteBlock);
  return [...blocks, ...footnoteBlocks];
}

/** Returns a string that is equal for runs with equal text and formatting. */
export function getRunsKey(runs) {
  return runs
    .map(run => `${run.marks}\0${run.footnote ? MARKER_KEY : run.text}`)
    .join('\0');
}

/** Returns the parts of `runs` that lie between two offsets of their text. */
export function sliceRuns(runs, start, end) {
  const slicedRuns = [];
  let offset = 0;
  for (const run of runs) {
    const text = run.text.slice(
      Math.max(0, start - offset),
      Math.max(0, end - offset),
    );
    if (text !== '') {
      slicedRuns.push({...run, text});
    }
    offset += run.text.length;
  }
  return slicedRuns;
}

/**
 * Returns the words and punctuation marks of `block`, then its end, as
 * `{key, isWord, block, start, end, space}`. `space` is the whitespace after `end`.
 */
export function tokenizeBlock(block) {
  const text = joinRuns(block.runs);
  const tokens = [];
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const end = match.index + match[0].trimEnd().length;
    tokens.push({
      key: match[1] ?? match[3] ?? MARKER_KEY,
      isWord: match[1] !== undefined,
      block,
      start: match.index,
      end,
      space: text.slice(end, TOKEN.lastIndex),
    });
  }
  tokens.push({key: BLOCK_END_KEY, isWord: false, block, space: ''});
  return tokens;
}
