import {SCENE_BREAK_TEXT, unwrapText} from '../display_text';
import {MARK_TAGS, parseInline} from './inline_parser';
import {areRunsEqual} from './inline_runs';
import {classifyLine, splitSourceBlocks} from './source_blocks';

const ASTERISK_DELIMITERS = {bold: '**', italic: '*'};
const INLINE_SYNTAX = /[\\*_]|<(?=\/?(?:strong|em|u)>)|\[(?=\^|$)/g;
const PUNCTUATION = /[\p{P}\p{S}]/u;

/** Ways to write a block, plainest first. The last can express any content. */
const WRITE_OPTIONS = [
  {isEscaped: false, isUnwrapped: false, hasTagsOnly: false},
  {isEscaped: false, isUnwrapped: true, hasTagsOnly: false},
  {isEscaped: true, isUnwrapped: true, hasTagsOnly: false},
  {isEscaped: true, isUnwrapped: true, hasTagsOnly: true},
];

function writeRun({kind, text}, {isEscaped, isUnwrapped}) {
  if (kind === 'footnote') {
    return `[^${text}]`;
  }
  if (kind === 'lineBreak') {
    return isUnwrapped ? '\\\n' : '\n';
  }
  const content = isUnwrapped ? unwrapText(text) : text;
  if (!isEscaped) {
    return content;
  }
  // A leading colon would turn a preceding footnote marker into a definition.
  return content.replace(INLINE_SYNTAX, '\\$&').replace(/^:/, '\\:');
}

/** Applies CommonMark's flanking rule to one side of an emphasized span. */
function isFlanking(innerCharacter, outerCharacter = ' ') {
  if (/\s/.test(innerCharacter)) {
    return false;
  }
  return (
    !PUNCTUATION.test(innerCharacter) ||
    /\s/.test(outerCharacter) ||
    PUNCTUATION.test(outerCharacter)
  );
}

function wrapSpan(name, content, before, after, options) {
  const delimiter = ASTERISK_DELIMITERS[name];
  const canUseDelimiter =
    delimiter &&
    !options.hasTagsOnly &&
    isFlanking(content[0], before) &&
    isFlanking(content[content.length - 1], after);
  return canUseDelimiter
    ? delimiter + content + delimiter
    : `<${MARK_TAGS[name]}>${content}</${MARK_TAGS[name]}>`;
}

function findSpanEnd(runs, startIndex, name) {
  let endIndex = startIndex;
  while (runs[endIndex]?.marks.includes(name)) {
    endIndex++;
  }
  return endIndex;
}

/** Writes `runs`, opening the mark that extends furthest first. */
function writeRuns(runs, options, openMarks = []) {
  let markdown = '';
  let index = 0;
  while (index < runs.length) {
    const startIndex = index;
    const [span] = runs[startIndex].marks
      .filter(name => !openMarks.includes(name))
      .map(name => ({name, endIndex: findSpanEnd(runs, startIndex, name)}))
      .sort((first, second) => second.endIndex - first.endIndex);
    if (!span) {
      markdown += writeRun(runs[index++], options);
      continue;
    }
    index = span.endIndex;
    const content = writeRuns(runs.slice(startIndex, index), options, [
      ...openMarks,
      span.name,
    ]);
    const before = markdown[markdown.length - 1];
    const after = runs[index] && writeRun(runs[index], options)[0];
    markdown += wrapSpan(span.name, content, before, after, options);
  }
  return markdown;
}

function escapeBlockSyntax(line) {
  return classifyLine(line) === 'body' ? line : line.replace(/[^ \t]/, '\\$&');
}

function writeLines({style, level, runs}, options) {
  const content = writeRuns(runs, options);
  if (style === 'heading') {
    const text = options.isEscaped ? content.replace(/#$/, '\\#') : content;
    return `${'#'.repeat(level)} ${text}`;
  }
  const lines = content.split('\n');
  if (style === 'quote') {
    return lines.map(line => `> ${line}`).join('\n');
  }
  return options.isEscaped ? lines.map(escapeBlockSyntax).join('\n') : content;
}

function isParsedAs(markdown, {style, runs}) {
  const blocks = splitSourceBlocks(markdown);
  return (
    blocks.length === 1 &&
    blocks[0].style === style &&
    areRunsEqual(
      parseInline(blocks[0].lines, () => true),
      runs,
    )
  );
}

/**
 * Returns the plainest Markdown that parses back to `block`, a
 * `{style, level, runs}`. Lines end in "\n".
 */
export function writeBlock(block) {
  if (block.style === 'sceneBreak') {
    return SCENE_BREAK_TEXT;
  }
  let markdown;
  for (const options of WRITE_OPTIONS) {
    markdown = writeLines(block, options);
    if (isParsedAs(markdown, block)) {
      break;
    }
  }
  return markdown;
}

/** Returns the Markdown definition of a footnote. Lines end in "\n". */
export function writeDefinition(label, text) {
  const indentedText = text.replace(/\n(?!\n)/g, '\n    ');
  return text === '' ? `[^${label}]:` : `[^${label}]: ${indentedText}`;
}
