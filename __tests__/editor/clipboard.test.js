import {createEditorClipboard} from '../../src/editor/clipboard';
import {openEditor} from './support/editor_driver';

const MARKDOWN = 'The *sea* rose.[^1]\n\nEnd.\n\n[^1]: Twice.\n';

function openCommentedEditor(options) {
  const editor = openEditor(MARKDOWN, options);
  editor.buffer.comments.add('Which?', editor.findRange('rose'));
  editor.select('The sea rose.¹');
  return editor;
}

function pasteAtEnd(editor, text) {
  editor.moveCaret(editor.buffer.text.length);
  editor.type('\n');
  editor.insert(text);
}

test('a cut paragraph keeps its italics, comment and footnote', () => {
  const editor = openCommentedEditor();
  pasteAtEnd(editor, editor.cut());
  expect(editor.buffer.serialize()).toMatchObject({
    markdown: 'End.\n\nThe *sea* rose.[^1]\n\n[^1]: Twice.\n',
    comments: [{text: 'Which?', quote: 'rose', anchorStart: 14}],
  });
});

test('a paragraph moved to another scene takes its comment and a free footnote label', () => {
  const clipboard = createEditorClipboard();
  const source = openCommentedEditor({clipboard});
  const destination = openEditor('A[^1]\n\n[^1]: Once.\n', {clipboard});
  pasteAtEnd(destination, source.cut());
  expect(destination.buffer.serialize()).toMatchObject({
    markdown: 'A[^1]\n\nThe *sea* rose.[^2]\n\n[^1]: Once.\n\n[^2]: Twice.\n',
    comments: [{text: 'Which?', quote: 'rose'}],
  });
  expect(source.buffer.comments.items).toEqual([]);
});

test('a copy leaves the comment on the original', () => {
  const editor = openCommentedEditor();
  pasteAtEnd(editor, 'The sea rose.¹');
  expect(editor.buffer.comments.items).toMatchObject([{start: 8, end: 12}]);
});

test('a paste over a similar selection keeps its formatting', () => {
  const editor = openEditor('The *sea*.\n\nThe end.');
  editor.select('The sea.');
  editor.select('The end.');
  editor.insert('The sea.');
  expect(editor.getMarkdown()).toBe('The *sea*.\n\nThe *sea*.');
});

test('moved paragraphs keep their block styles', () => {
  const editor = openEditor('# Title\n\n> Quote\n\nEnd.');
  editor.select('Title\n\nQuote\n\n');
  pasteAtEnd(editor, editor.cut());
  expect(editor.getMarkdown()).toBe('End.\n\n# Title\n\n> Quote');
});

test('lines pasted from a word processor become paragraphs', () => {
  const editor = openEditor();
  editor.insert('One.\r\nTwo.');
  expect(editor.buffer.text).toBe('One.\n\nTwo.');
});
