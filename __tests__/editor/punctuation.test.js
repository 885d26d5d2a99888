import {openEditor} from './support/editor_driver';

/** Returns the result of typing `keys`, with "·" for each no-break space. */
function typeKeys(preset, keys) {
  const editor = openEditor('', {preset});
  editor.type(keys);
  return editor.buffer.text.replaceAll('\u00a0', '·');
}

test.each([
  ['en-US', '— a “b ‘c’” d—e'],
  ['en-GB', '– a ‘b ‘c’’ d–e'],
  ['de', '– a „b ‚c‘“ d–e'],
  ['fr', '—·a «·b “c”·» d—e'],
  ['es', '—a «b “c”» d—e'],
  ['it', '– a «b “c”» d–e'],
  ['nl', '– a ‘b ‘c’’ d–e'],
  ['pl', '– a „b «c»” d–e'],
  ['sv', '– a ”b ’c’” d–e'],
  ['pt', '— a “b ‘c’” d—e'],
])('%s has its own quotes, dash and dialogue dash', (preset, expected) => {
  expect(typeKeys(preset, `- a "b 'c'" d--e`)).toBe(expected);
});

test.each([
  ['fr', "l'aube", 'l’aube'],
  ['de', "geht's", 'geht’s'],
  ['de', "'So geht's'", '‚So geht’s‘'],
  ['fr', "'l'aube'", '“l’aube”'],
  ['pl', '"Kot"', '„Kot”'],
  ['de', '"Kot"', '„Kot“'],
  ['de', '“Ja”', '„Ja“'],
  ['fr', '"Qui ?"', '«·Qui·?·»'],
  ['fr', '"Qui?"', '«·Qui·?·»'],
  ['fr', '« Qui ? »', '«·Qui·?·»'],
  ['fr', 'Quoi?!', 'Quoi·?!'],
  ['fr', '10:30', '10:30'],
  ['fr', 'http://a', 'http://a'],
  [
    'en-GB',
    "'The twins' boat sank,' he said.",
    '‘The twins’ boat sank,’ he said.',
  ],
  ['en-GB', '"She said "no" twice."', '‘She said “no” twice.’'],
  ['en-GB', '"cats" and "dogs"', '‘cats’ and ‘dogs’'],
  ['en-GB', "'20 pounds,' he said.", '‘20 pounds,’ he said.'],
  ['en-US', '"Wait--" she said--"now."', '“Wait—” she said—“now.”'],
  ['en-US', '("Hi")', '(“Hi”)'],
  ['en-US', `"'Hi'"`, '“‘Hi’”'],
  ['en-US', "'90s", '’90s'],
  ['en-US', "'em ", '’em '],
  ['en-US', "'empty'", '‘empty’'],
  ['en-US', "rock 'n' roll", 'rock ’n’ roll'],
  ['nl', "'s morgens", '’s morgens'],
  ['de', 'a---b', 'a—b'],
  ['sv', 'a...', 'a…'],
])('%s turns %s into %s', (preset, keys, expected) => {
  expect(typeKeys(preset, keys)).toBe(expected);
});

test('undo reverts only the substitution', () => {
  const editor = openEditor();
  editor.type('6"');
  editor.buffer.undo();
  editor.type(' nail');
  expect(editor.buffer.text).toBe('6" nail');
});

test('a word committed together with its punctuation is substituted', () => {
  const editor = openEditor('', {preset: 'fr'});
  editor.insert('"Qui?" ');
  expect(editor.buffer.text).toBe('«\u00a0Qui\u00a0?\u00a0» ');
});

test("a dash that iOS has converted becomes the preset's dash", () => {
  const editor = openEditor('a-', {preset: 'de'});
  editor.insert('—', editor.findRange('-'));
  expect(editor.buffer.text).toBe('a–');
});

test('pasted text is left as it is', () => {
  const editor = openEditor();
  editor.insert('"Wait--" she said...');
  expect(editor.buffer.text).toBe('"Wait--" she said...');
});

test('a substitution keeps the marks of the typed character', () => {
  const editor = openEditor();
  editor.buffer.format.toggleMark('italic');
  editor.type('"No"');
  expect(editor.getMarkdown()).toBe('*“No”*\n');
});
