/** Types `text` at the end of `document` as the native input reports it: one event a character. */
export function typeAtEnd({buffer}, text) {
  for (const character of text) {
    const oldLength = buffer.text.length;
    buffer.setSelection({start: oldLength, end: oldLength});
    const offset = oldLength + character.length;
    buffer.handleTextChange({
      text: buffer.text + character,
      selection: {start: offset, end: offset},
    });
  }
}
