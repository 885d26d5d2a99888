/** Joins two blocks in the editor's plain text. */
export const BLOCK_SEPARATOR = '\n\n';

/** The editor's plain text for a scene break. */
export const SCENE_BREAK_TEXT = '* * *';

/** The digits 0 to 9 of a footnote marker. */
export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Returns the marker text of footnote `number`, such as "¹²". */
export function formatFootnoteMarker(number) {
  return String(number).replace(/\d/g, digit => SUPERSCRIPT_DIGITS[digit]);
}

/** Returns `text` with each hard-wrap point replaced by a space. */
export function unwrapText(text) {
  return text.includes('\n') ? text.split('\n').join(' ') : text;
}
