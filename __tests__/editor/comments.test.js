import {getStyledTexts, openEditor} from './support/editor_driver';

function openCommentedEditor() {
  const editor = openEditor('The boats lay like planks.');
  const id = editor.buffer.comments.add('Why?', editor.findRange('lay like'));
  return {...editor, id, comments: editor.buffer.comments};
}

test('without a selection, a comment takes the word at the caret', () => {
  const editor = openEditor('One.\n\nIt’s late.');
  editor.moveCaret(8);
  expect(editor.buffer.comments.getTarget()).toEqual({
    start: 6,
    end: 10,
    quote: 'It’s',
  });
});

test('an empty paragraph has nothing to comment on', () => {
  expect(openEditor().buffer.comments.add('Why?')).toBeNull();
});

test('an anchor follows text typed before it', () => {
  const editor = openCommentedEditor();
  editor.moveCaret(0);
  editor.type('\n\nOh. ');
  expect(getStyledTexts(editor.reopen().buffer, 'comment')).toEqual([
    'lay like',
  ]);
});

test('overlapping comments are both at the caret, shortest first', () => {
  const editor = openCommentedEditor();
  editor.comments.add('Flat?', editor.findRange('like planks'));
  editor.moveCaret(editor.findRange('ike').start);
  expect(editor.comments.atCaret.map(item => item.text)).toEqual([
    'Why?',
    'Flat?',
  ]);
});

test('a comment is highlighted only while it is unresolved', () => {
  const {buffer, comments, id} = openCommentedEditor();
  comments.update(id, {resolved: true});
  expect(getStyledTexts(buffer, 'comment')).toEqual([]);
  comments.update(id, {resolved: false});
  expect(getStyledTexts(buffer, 'comment')).toEqual(['lay like']);
});

test('undo restores a deleted comment', () => {
  const {buffer, comments, id} = openCommentedEditor();
  comments.remove(id);
  expect(comments.items).toEqual([]);
  buffer.undo();
  expect(comments.items).toMatchObject([
    {text: 'Why?', quote: 'lay like', isDetached: false},
  ]);
});

test('a comment whose text is deleted stays listed as detached', () => {
  const editor = openCommentedEditor();
  editor.insert('', editor.findRange('lay like'));
  expect(editor.reopen().buffer.comments.items).toMatchObject([
    {quote: 'lay like', isDetached: true},
  ]);
});

describe('after an outside edit', () => {
  const comments = [
    {
      id: 'c',
      anchorStart: 4,
      anchorEnd: 9,
      quote: 'boats',
      text: 'Why?',
      resolved: false,
      color: 'red',
    },
  ];

  test('a comment stays on its words, with its unknown keys', () => {
    const {buffer} = openEditor('Dawn. The boats lay.', {comments});
    expect(buffer.serialize().comments).toEqual([
      {...comments[0], anchorStart: 10, anchorEnd: 15},
    ]);
  });

  test('a comment whose words are gone is saved unchanged', () => {
    const {buffer} = openEditor('The ships lay.', {comments});
    expect(buffer.comments.items[0].isDetached).toBe(true);
    expect(buffer.serialize().comments).toEqual(comments);
  });
});
