import {BLOCK_SEPARATOR} from './display_text';
import {parseBody} from './markdown/parse_body';
import {countWords} from './word_count';

// Only these can start syntax that adds or removes a word. An emphasis
// delimiter that is attached to a word changes no count.
const SYNTAX = ['\\', '<', '[', '#', '>', '--', '- -', '-  ', '-\t'];
const DETACHED_DELIMITERS = /(?:^|\s)[*_]+(?:\s|$)/;

function hasDetachedDelimiters(line) {
  return (
    (line.includes('*') || line.includes('_')) && DETACHED_DELIMITERS.test(line)
  );
}

/** Returns the concatenated text of `runs`. */
export function joinRuns(runs) {
  return runs.map(run => run.text).join('');
}

/** Returns the editor's plain text of a body: `EditorBuffer.text` once opened. */
export function extractPlainText(markdown) {
  return parseBody(markdown)
    .map(block => joinRuns(block.runs))
    .join(BLOCK_SEPARATOR);
}

/** Returns the word count of one block of parseBody. */
export function countBlockWords({style, runs}) {
  return style === 'sceneBreak'
    ? 0
    : countWords(joinRuns(runs.filter(run => !run.footnote)));
}

/** Returns the word count of a body, without markup, scene breaks or footnotes. */
export function countMarkdownWords(markdown) {
  const hasSyntax =
    SYNTAX.some(syntax => markdown.includes(syntax)) ||
    markdown.split('\n').some(hasDetachedDelimiters);
  if (!hasSyntax) {
    return countWords(markdown);
  }
  return parseBody(markdown)
    .map(countBlockWords)
    .reduce((total, wordCount) => total + wordCount, 0);
}
