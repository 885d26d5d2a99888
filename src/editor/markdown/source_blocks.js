const BLANK_LINE = /^(?:[ \t]*| {0,3}>[ \t]*)$/;
const SCENE_BREAK_LINE = /^[ \t]*([-*_])(?:[ \t]*\1){2,}[ \t]*$/;
const HEADING_PREFIX = /^ {0,3}(#{1,6})[ \t](?=[ \t]*[^ \t])/;
const HEADING_SUFFIX = /([^ \t])[ \t]+#+[ \t]*$/;
const QUOTE_PREFIX = /^ {0,3}> ?/;
const DEFINITION_PREFIX = /^ {0,3}\[\^([^\s[\]]+)\]:[ \t]*/;
const DEFINITION_INDENT = /^(?:\t| {4})/;
const SYNTAX_START_CHARACTERS = ' \t>#-*_[';

/** Returns 'blank', 'definition' or the block style that `line` starts. */
export function classifyLine(line) {
  if (line === '') {
    return 'blank';
  }
  if (!SYNTAX_START_CHARACTERS.includes(line[0])) {
    return 'body';
  }
  if (BLANK_LINE.test(line)) {
    return 'blank';
  }
  if (SCENE_BREAK_LINE.test(line)) {
    return 'sceneBreak';
  }
  if (HEADING_PREFIX.test(line)) {
    return 'heading';
  }
  if (QUOTE_PREFIX.test(line)) {
    return 'quote';
  }
  return DEFINITION_PREFIX.test(line) ? 'definition' : 'body';
}

/** Returns true if `markdown` would continue a preceding footnote definition. */
export function isDefinitionContinuation(markdown) {
  return DEFINITION_INDENT.test(markdown);
}

function createBlock(style, line, start) {
  const block = {style, level: 1, label: null, lines: [line], start, end: 0};
  if (style === 'heading') {
    const [prefix, hashes] = HEADING_PREFIX.exec(line);
    block.level = hashes.length;
    block.lines = [line.slice(prefix.length).replace(HEADING_SUFFIX, '$1')];
  } else if (style === 'quote') {
    block.lines = [line.replace(QUOTE_PREFIX, '')];
  } else if (style === 'definition') {
    const [prefix, label] = DEFINITION_PREFIX.exec(line);
    block.label = label;
    block.lines = [line.slice(prefix.length)];
  } else if (style === 'sceneBreak') {
    block.lines = [];
  }
  return block;
}

/** Appends `line` to `block` and returns true if it continues that block. */
function continueBlock(block, line, style, blankLineCount) {
  if (block.style === 'definition') {
    const isLazyLine = style === 'body' && blankLineCount === 0;
    if (!isLazyLine && !isDefinitionContinuation(line)) {
      return false;
    }
    block.lines.push(
      '\n'.repeat(blankLineCount) + line.replace(DEFINITION_INDENT, ''),
    );
    return true;
  }
  const isMultiline = style === 'body' || style === 'quote';
  if (!isMultiline || style !== block.style || blankLineCount > 0) {
    return false;
  }
  block.lines.push(style === 'quote' ? line.replace(QUOTE_PREFIX, '') : line);
  return true;
}

/**
 * Splits a body into `{style, level, label, lines, start, end}` by line.
 * `lines` is the content without block syntax; `start` and `end` are offsets
 * into `markdown` that exclude the final line ending.
 */
export function splitSourceBlocks(markdown) {
  const terminator = markdown.includes('\n') ? '\n' : '\r';
  const blocks = [];
  let block = null;
  let blankLineCount = 0;
  let start = 0;
  for (const rawLine of markdown.split(terminator)) {
    const line = rawLine.endsWith('\r') ? rawLine.slice(0, -1) : rawLine;
    const style = classifyLine(line);
    if (style === 'blank') {
      blankLineCount++;
    } else {
      if (!block || !continueBlock(block, line, style, blankLineCount)) {
        block = createBlock(style, line, start);
        blocks.push(block);
      }
      block.end = start + line.length;
      blankLineCount = 0;
    }
    start += rawLine.length + 1;
  }
  return blocks;
}
