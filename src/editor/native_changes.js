import {findTextEdit, getEditSize} from './text_edits';

const NON_WORD_CHARACTERS = /[^\p{L}\p{N}]/gu;

function getWordCharacters(text, {start, end}) {
  return text.slice(start, end).replace(NON_WORD_CHARACTERS, '');
}

/** Translates an edit of `nativeText` into the same edit of `renderedText`. */
function translateEdit(edit, nativeText, renderedText) {
  const difference = findTextEdit(nativeText, renderedText);
  const lengthChange = renderedText.length - nativeText.length;
  const translateOffset = offset =>
    offset <= difference.start && offset < difference.end
      ? offset
      : Math.max(difference.start, offset + lengthChange);
  const end = translateOffset(edit.end);
  const start = translateOffset(edit.start);
  const removedCharacters = getWordCharacters(nativeText, edit);
  const isSameRemoval =
    getWordCharacters(renderedText, {start, end}) === removedCharacters;
  if (isSameRemoval) {
    return {start, end, text: edit.text};
  }
  // Deleting punctuation that a substitution already merged removes nothing.
  return removedCharacters === '' ? {start: end, end, text: edit.text} : null;
}

/**
 * Returns the edit of `renderedText` that a native change event stands for.
 *
 * The native input drops an update that arrives after a newer keystroke.
 * `staleText` is the text that it last reported if an automatic change has been
 * rendered since, and null otherwise. The event is compared with both texts and
 * the smaller non-empty edit wins.
 */
export function resolveNativeChange({
  renderedText,
  staleText,
  text,
  caretOffset,
}) {
  const edit = findTextEdit(renderedText, text, caretOffset);
  if (staleText === null) {
    return edit;
  }
  const staleEdit = findTextEdit(staleText, text, caretOffset);
  const editSize = getEditSize(edit);
  const staleEditSize = getEditSize(staleEdit);
  // iOS can repeat the rendered text when the caret moves. Only an insertion at
  // the caret, such as a second Enter, makes such an event a keystroke.
  const isInsertionAtCaret =
    staleEdit.start === staleEdit.end &&
    staleEdit.start + staleEdit.text.length === caretOffset;
  const isBasedOnStaleText =
    editSize === 0 ? isInsertionAtCaret : staleEditSize < editSize;
  if (staleEditSize === 0 || !isBasedOnStaleText) {
    return edit;
  }
  return translateEdit(staleEdit, staleText, renderedText) ?? edit;
}
