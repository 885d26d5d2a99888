import {getStyledTexts, openEditor} from './support/editor_driver';

function getFlaggedTexts(markdown, options) {
  return getStyledTexts(openEditor(markdown, options).buffer, 'grammarIssue');
}

test.each([
  ['The the tide left.', 'The the', 'The tide left.'],
  ['It was late , he said.', 'late ,', 'It was late, he said.'],
  ['She ate a apple.', 'a apple', 'She ate an apple.'],
  ['An boat sank.', 'An', 'A boat sank.'],
  ['He could of gone.', 'could of', 'He could have gone.'],
])('%j is flagged and corrected', (markdown, flaggedText, expected) => {
  const {buffer, select} = openEditor(markdown);
  select(flaggedText);
  buffer.grammar.replace(buffer.grammar.atCaret);
  expect(buffer.text).toBe(expected);
});

test.each([
  'She had had an hour, a unicorn and a one-eyed cat.',
  'He could of course leave.',
  'No, no, plan A ended.',
  'Then the the',
])('%j is not flagged', markdown => {
  expect(getFlaggedTexts(markdown)).toEqual([]);
});

test('English rules do not apply to other languages', () => {
  expect(getFlaggedTexts('Voy a esperar.', {preset: 'es'})).toEqual([]);
});

test('the setting turns the checks off', () => {
  const settings = {isGrammarCheckEnabled: false};
  expect(getFlaggedTexts('The the end.', {settings})).toEqual([]);
});

test('an ignored issue is no longer underlined', () => {
  const {buffer, moveCaret} = openEditor('The the end.');
  moveCaret(2);
  expect(getStyledTexts(buffer, 'grammarIssue')).toEqual(['The the']);
  buffer.grammar.ignore(buffer.grammar.atCaret);
  expect(getStyledTexts(buffer, 'grammarIssue')).toEqual([]);
});
