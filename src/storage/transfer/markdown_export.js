import {SCENE_BREAK_TEXT} from '../../editor/display_text';
import {writeDefinition} from '../../editor/markdown/block_writer';
import {
  normalizeFootnoteText,
  parseBody,
} from '../../editor/markdown/parse_body';
import {splitSourceBlocks} from '../../editor/markdown/source_blocks';
import {joinScenes} from './manuscript_outline';
import {getHeadingTitle} from './titles';

const TITLE_SYNTAX = /[\\`*_[\]<>#~|]|&(?=#?\w+;)/g;
const ESCAPE_OR_FOOTNOTE_MARKER = /\\.|\[\^([^\s[\]]+)\]/g;
const CHAPTER_LEVEL = 2;
const MAX_HEADING_LEVEL = 6;

function formatHeading(level, markdown) {
  return `${'#'.repeat(Math.min(level, MAX_HEADING_LEVEL))} ${markdown}`;
}

function escapeTitle(title) {
  return title.replace(/[\r\n]+/g, ' ').replace(TITLE_SYNTAX, '\\$&');
}

/**
 * Replaces each marker by `getNumber(label)`. One without a number is literal
 * text, and is escaped so that another scene's footnote cannot claim it.
 */
function renumberMarkers(markdown, getNumber) {
  return markdown.replace(ESCAPE_OR_FOOTNOTE_MARKER, (match, label) => {
    if (label === undefined) {
      return match;
    }
    const number = getNumber(label);
    return number ? `[^${number}]` : `\\${match}`;
  });
}

function readFootnoteText({lines}) {
  return renumberMarkers(normalizeFootnoteText(lines.join('\n')), () => null);
}

/** Returns the blocks of `body` with their `markdown`, and adds to `notes`. */
function convertScene(body, notes) {
  const blocks = splitSourceBlocks(body);
  const definitions = blocks.filter(({style}) => style === 'definition');
  const unusedDefinitions = new Set(definitions);
  const addFootnote = label => {
    const definition = definitions.find(block => block.label === label);
    unusedDefinitions.delete(definition);
    return definition && notes.footnotes.push(readFootnoteText(definition));
  };
  const sceneBlocks = blocks
    .filter(({style}) => style !== 'definition')
    .map(({style, level, lines, start, end}) => {
      const source =
        style === 'heading'
          ? lines[0]
          : body.slice(start, end).replace(/\r\n?/g, '\n');
      return {style, level, markdown: renumberMarkers(source, addFootnote)};
    });
  unusedDefinitions.forEach(definition =>
    notes.unreferenced.push(readFootnoteText(definition)),
  );
  return sceneBlocks;
}

function formatBlock({style, level, markdown}) {
  if (style === 'sceneBreak') {
    return SCENE_BREAK_TEXT;
  }
  return style === 'heading'
    ? formatHeading(CHAPTER_LEVEL + level, markdown)
    : markdown;
}

function formatChapter({title, bodies}, notes) {
  const blocks = joinScenes(bodies.map(body => convertScene(body, notes)));
  const firstHeading = blocks[0]?.style === 'heading' && blocks[0].markdown;
  const isTitleInText =
    firstHeading &&
    getHeadingTitle(parseBody(formatHeading(1, firstHeading))[0]) === title;
  const heading = isTitleInText ? blocks.shift().markdown : escapeTitle(title);
  return [formatHeading(CHAPTER_LEVEL, heading), ...blocks.map(formatBlock)];
}

/**
 * Returns `manuscript` as one Markdown text. Paragraphs keep their source,
 * headings nest under their chapter, and footnotes are numbered from 1 at the end.
 */
export function formatMarkdownManuscript({title, chapters}) {
  const notes = {footnotes: [], unreferenced: []};
  const blocks = chapters.flatMap(chapter => formatChapter(chapter, notes));
  const definitions = [...notes.footnotes, ...notes.unreferenced].map(
    (text, index) => writeDefinition(index + 1, text),
  );
  const heading = formatHeading(1, escapeTitle(title));
  return `${[heading, ...blocks, ...definitions].join('\n\n')}\n`;
}
