import {setFootnoteTexts} from './footnotes';
import {replaceWithText} from './replace_content';
import {toPositionRange} from './text_offsets';

/**
 * Replaces `matches`, which are in reading order in the page and the footnotes
 * of `layout`, with the plain text `replacement`.
 */
export function replaceMatches(transaction, layout, matches, replacement) {
  const footnoteTextById = new Map();
  // Working backwards keeps the offsets of the remaining matches valid.
  for (const {start, end, annotation} of [...matches].reverse()) {
    if (annotation) {
      const text = footnoteTextById.get(annotation.id) ?? annotation.text;
      footnoteTextById.set(
        annotation.id,
        text.slice(0, start) + replacement + text.slice(end),
      );
    } else {
      const range = toPositionRange(layout, {start, end});
      replaceWithText(transaction, range, replacement);
    }
  }
  return setFootnoteTexts(transaction, footnoteTextById);
}
