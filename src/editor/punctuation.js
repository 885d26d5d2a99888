import {findSubstitution} from './punctuation_rules';
import {getInheritedMarks} from './replace_content';
import {schema} from './schema';
import {findTextEdit, getEditSize} from './text_edits';

const MAX_TYPED_LENGTH = 64;

/** Returns the text before `position` in the caret's block, one character a node. */
function getTextBefore({$head: caret}, position) {
  return caret.parent.textBetween(0, position - caret.start(), null, node =>
    node.type === schema.nodes.lineBreak ? '\n' : '\ufffc',
  );
}

/** Replaces only the characters that differ, so the rest keep their marks. */
function replaceDifference(transaction, position, oldText, newText) {
  const edit = findTextEdit(oldText, newText);
  if (getEditSize(edit) === 0) {
    return;
  }
  const range = {from: position + edit.start, to: position + edit.end};
  const marks = getInheritedMarks(transaction.doc, range);
  const content = edit.text === '' ? [] : schema.text(edit.text, marks);
  transaction.replaceWith(range.from, range.to, content);
}

/** Returns true if `text` is a keystroke or one committed word, not a paste. */
export function isTypedText(text) {
  return (
    text !== '' &&
    text.length <= MAX_TYPED_LENGTH &&
    !/[\r\n]|\S\s+\S/.test(text)
  );
}

/**
 * Adds the substitutions of `preset` to `transaction` for `typedText`, which was
 * just inserted before the caret in place of `removedText`.
 */
export function applyPunctuation(transaction, typedText, removedText, preset) {
  let position = transaction.selection.head - typedText.length;
  if (removedText === '-' && /^[–—]$/.test(typedText)) {
    // iOS Smart Punctuation has already converted a second hyphen.
    replaceDifference(transaction, position, typedText, preset.dash);
    return transaction;
  }
  for (const character of typedText) {
    const before = getTextBefore(transaction.selection, position);
    const substitution = findSubstitution(before, character, preset);
    if (substitution) {
      const {removedCount, text} = substitution;
      const oldText = before.slice(before.length - removedCount) + character;
      replaceDifference(transaction, position - removedCount, oldText, text);
      position += text.length - removedCount;
    } else {
      position += character.length;
    }
  }
  return transaction;
}
