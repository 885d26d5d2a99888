import {
  formatFootnoteMarker,
  SCENE_BREAK_TEXT,
  unwrapText,
} from '../display_text';
import {parseInline, trimLineEnd} from './inline_parser';
import {splitSourceBlocks} from './source_blocks';

/** Returns `text` in the form that a footnote definition can store. */
export function normalizeFootnoteText(text) {
  return text
    .split(/\r\n|\r|\n/)
    .map(trimLineEnd)
    .join('\n')
    .trim();
}

/**
 * Parses a body without building a ProseMirror document. Returns `blocks`, the
 * source blocks with their inline `runs`, and `definitions`, a Map from each
 * footnote label to its first definition block, which has a `text`.
 */
export function parseSource(markdown) {
  const blocks = splitSourceBlocks(markdown);
  const definitions = new Map();
  for (const block of blocks) {
    if (block.style === 'definition' && !definitions.has(block.label)) {
      block.text = normalizeFootnoteText(block.lines.join('\n'));
      definitions.set(block.label, block);
    }
  }
  const isFootnoteDefined = label => definitions.has(label);
  for (const block of blocks) {
    if (block.style !== 'definition') {
      block.runs = parseInline(block.lines, isFootnoteDefined);
    }
  }
  return {blocks, definitions};
}

/**
 * Returns a body as the editor displays it, for export, search and comparison:
 * `[{style, level, runs: [{text, marks, footnote}]}]`.
 *
 * - `style` is 'body', 'heading' (with `level` 1 to 6), 'quote' or 'sceneBreak'.
 * - `marks` is a subset of ['bold', 'italic', 'underline'].
 * - A line break is a run whose `text` is "\n".
 * - `footnote` is null, or `{number, text}` on a run whose `text` is the marker.
 */
export function parseBody(markdown) {
  const {blocks, definitions} = parseSource(markdown);
  let footnoteCount = 0;

  function createDisplayRun({kind, text, marks}) {
    if (kind === 'footnote') {
      const number = ++footnoteCount;
      const footnote = {number, text: definitions.get(text).text};
      return {text: formatFootnoteMarker(number), marks, footnote};
    }
    const displayText = kind === 'lineBreak' ? '\n' : unwrapText(text);
    return {text: displayText, marks, footnote: null};
  }

  return blocks
    .filter(block => block.style !== 'definition')
    .map(({style, level, runs}) => ({
      style,
      level,
      runs:
        style === 'sceneBreak'
          ? [{text: SCENE_BREAK_TEXT, marks: [], footnote: null}]
          : runs.map(createDisplayRun),
    }));
}
