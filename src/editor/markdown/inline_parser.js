import MarkdownIt from 'markdown-it';
import {isHardWrapped} from '../hard_wrap';
import {MARK_NAMES} from '../schema';
import {appendRun} from './inline_runs';

/** The HTML tag of each formatting mark. */
export const MARK_TAGS = {bold: 'strong', italic: 'em', underline: 'u'};

const MARKUP_CHARACTERS = ['*', '_', '\\', '<', '['];
const MARK_TAG = /<(\/?)(strong|em|u)>/y;
const FOOTNOTE_MARKER = /\[\^([^\s[\]]+)\]/y;
const PLAIN_TEXT = /[^*_\\<[]+/y;
const NO_MARKS = [];

function matchAtCursor(state, pattern) {
  pattern.lastIndex = state.pos;
  return pattern.exec(state.src);
}

// markdown-it's own text rule tests each character in JavaScript, which is slow
// without a JIT.
function parsePlainText(state) {
  const match = matchAtCursor(state, PLAIN_TEXT);
  if (!match) {
    return false;
  }
  state.pending += match[0];
  state.pos += match[0].length;
  return true;
}

// markdown-it's own hard break rule strips the next line's indent.
function parseLineBreak(state) {
  if (!state.src.startsWith('\\\n', state.pos)) {
    return false;
  }
  state.push('line_break', '', 0);
  state.pos += 2;
  return true;
}

function parseFootnoteMarker(state) {
  const match = matchAtCursor(state, FOOTNOTE_MARKER);
  if (!match || !state.env.isFootnoteDefined(match[1])) {
    return false;
  }
  state.push('footnote', '', 0).content = match[1];
  state.pos += match[0].length;
  return true;
}

function parseMarkTag(state) {
  const match = matchAtCursor(state, MARK_TAG);
  if (!match) {
    return false;
  }
  const type = match[1] ? 'tag_close' : 'tag_open';
  state.push(type, match[2], 0).content = match[0];
  state.pos += match[0].length;
  return true;
}

const parser = new MarkdownIt('zero')
  .enable(['emphasis', 'escape'])
  .disable('normalize');
parser.inline.ruler.at('text', parsePlainText);
parser.inline.ruler.before('escape', 'line_break', parseLineBreak);
parser.inline.ruler.push('footnote', parseFootnoteMarker);
parser.inline.ruler.push('mark_tag', parseMarkTag);

/** Gives matched tags a nesting value. An unmatched tag stays literal text. */
function pairMarkTags(tokens) {
  const openTokens = {strong: [], em: [], u: []};
  for (const token of tokens) {
    if (token.type === 'tag_open') {
      openTokens[token.tag].push(token);
    } else if (token.type === 'tag_close' && openTokens[token.tag].length > 0) {
      openTokens[token.tag].pop().nesting = 1;
      token.nesting = -1;
    }
  }
}

function appendText(runs, text, marks, isWrapped) {
  const lines = isWrapped ? [text] : text.split('\n');
  lines.forEach((line, index) => {
    if (index > 0) {
      runs.push({kind: 'lineBreak', text: '', marks});
    }
    appendRun(runs, {kind: 'text', text: line, marks});
  });
}

function appendTokens(runs, tokens, isWrapped) {
  const depthByTag = {strong: 0, em: 0, u: 0};
  let marks = NO_MARKS;
  pairMarkTags(tokens);
  for (const token of tokens) {
    if (token.nesting !== 0) {
      depthByTag[token.tag] += token.nesting;
      marks = MARK_NAMES.filter(name => depthByTag[MARK_TAGS[name]] > 0);
    } else if (token.type === 'line_break') {
      runs.push({kind: 'lineBreak', text: '', marks});
    } else if (token.type === 'footnote') {
      runs.push({kind: 'footnote', text: token.content, marks});
    } else {
      appendText(runs, token.content, marks, isWrapped);
    }
  }
}

/** Returns `line` without trailing spaces and tabs. */
export function trimLineEnd(line) {
  let end = line.length;
  while (line[end - 1] === ' ' || line[end - 1] === '\t') {
    end--;
  }
  return line.slice(0, end);
}

/** Trims a line and rewrites a two-space hard break as a backslash break. */
function normalizeLine(line, index, lines) {
  const isHardBreak = line.endsWith('  ') && index < lines.length - 1;
  return isHardBreak ? `${trimLineEnd(line)}\\` : trimLineEnd(line);
}

/** Returns true if `text` has a character that can start inline syntax. */
function hasInlineMarkup(text) {
  return MARKUP_CHARACTERS.some(character => text.includes(character));
}

/**
 * Parses the content lines of one block into inline runs. `[^label]` is a
 * footnote only if `isFootnoteDefined(label)`, and literal text otherwise.
 */
export function parseInline(sourceLines, isFootnoteDefined) {
  const lines = sourceLines.map(normalizeLine);
  const isWrapped = isHardWrapped(lines);
  const text = lines.join('\n');
  const runs = [];
  if (hasInlineMarkup(text)) {
    const [{children}] = parser.parseInline(text, {isFootnoteDefined});
    appendTokens(runs, children, isWrapped);
  } else {
    appendText(runs, text, NO_MARKS, isWrapped);
  }
  return runs;
}
