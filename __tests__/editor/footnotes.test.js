import {openEditor} from './support/editor_driver';

const MARKDOWN = 'One two[^a]\n\n[^a]:   Last.\n';

test('footnotes are numbered in reading order', () => {
  const editor = openEditor(MARKDOWN);
  editor.moveCaret(3);
  editor.buffer.footnotes.insert('First.');
  expect(editor.buffer.text).toBe('One¹ two²');
  expect(editor.buffer.footnotes.items.map(item => item.text)).toEqual([
    'First.',
    'Last.',
  ]);
});

test('an edited footnote is saved in its definition', () => {
  const editor = openEditor(MARKDOWN);
  editor.buffer.footnotes.update('a', 'New.\n\nMore.');
  expect(editor.getMarkdown()).toBe('One two[^a]\n\n[^a]: New.\n\n    More.\n');
});

test('deleting a footnote removes its definition', () => {
  const editor = openEditor(MARKDOWN);
  editor.buffer.footnotes.remove('a');
  expect(editor.getMarkdown()).toBe('One two\n');
});

test('deleting a marker and undoing brings its text back', () => {
  const editor = openEditor(MARKDOWN);
  editor.pressBackspace();
  editor.buffer.undo();
  expect(editor.getMarkdown()).toBe(MARKDOWN);
});

test('a new footnote avoids the labels of orphan definitions and markers', () => {
  const editor = openEditor('A [^1]\n\nB\n\n[^2]: Orphan.');
  expect(editor.buffer.footnotes.insert('New.')).toBe('3');
});

test('a two-digit marker is deleted whole', () => {
  const editor = openEditor('a');
  for (let number = 1; number <= 10; number++) {
    editor.buffer.footnotes.insert(`Note ${number}`);
  }
  expect(editor.buffer.footnotes.atCaret.number).toBe(10);
  editor.pressBackspace();
  expect(editor.buffer.text).toBe('a¹²³⁴⁵⁶⁷⁸⁹');
});

test('a definition that no marker cites is listed apart', () => {
  const {buffer} = openEditor('Salt.[^1]\n\n[^1]: Cited.\n\n[^b]: Spare.');
  expect(buffer.footnotes.unreferencedItems).toEqual([
    {id: 'b', text: 'Spare.'},
  ]);
});
