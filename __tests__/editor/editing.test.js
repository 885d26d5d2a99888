import {getStyledTexts, openEditor} from './support/editor_driver';

describe('paragraphs', () => {
  test('Enter splits a paragraph and leaves the caret in the second', () => {
    const editor = openEditor('ab');
    editor.moveCaret(1);
    editor.type('\nx');
    expect(editor.buffer.text).toBe('a\n\nxb');
  });

  test.each([1, 2])('deleting the newline at offset %d joins two', start => {
    const editor = openEditor('a\n\nb');
    editor.insert('', {start, end: start + 1});
    expect(editor.buffer.text).toBe('ab');
  });

  test('Enter after a heading starts a body paragraph', () => {
    const editor = openEditor('# Title');
    editor.type('\nText');
    expect(editor.getMarkdown()).toBe('# Title\n\nText');
  });

  test('Enter continues a quote, and a second Enter ends it', () => {
    const editor = openEditor('> a');
    editor.type('\nb\n\nc');
    expect(editor.getMarkdown()).toBe('> a\n\n> b\n\nc');
  });

  test('deleting a whole paragraph leaves the style of the next', () => {
    const editor = openEditor('a\n\n# Title');
    editor.select('a\n\n');
    editor.pressBackspace();
    expect(editor.getMarkdown()).toBe('# Title');
  });

  test('a keystroke replaces one styled paragraph', () => {
    const editor = openEditor('a\n\nb\n\nc');
    const before = editor.buffer.paragraphs;
    editor.insert('x', editor.findRange('b'));
    expect(editor.buffer.paragraphs.map(item => before.includes(item))).toEqual(
      [true, false, true],
    );
  });
});

describe('scene breaks', () => {
  test('typing continues below a new scene break', () => {
    const editor = openEditor('Dusk.');
    editor.buffer.format.setBlockStyle('sceneBreak');
    editor.type('Dawn.');
    expect(editor.getMarkdown()).toBe('Dusk.\n\n* * *\n\nDawn.');
  });

  test('Backspace below a scene break removes it', () => {
    const editor = openEditor('a\n\n* * *\n\nb');
    editor.moveCaret(editor.findRange('b').start);
    editor.pressBackspace();
    expect(editor.buffer.text).toBe('a\n\nb');
  });

  test('text typed before a scene break gets one paragraph, with its punctuation', () => {
    const editor = openEditor('* * *');
    editor.moveCaret(0);
    editor.type('"Hi');
    expect(editor.getMarkdown()).toBe('“Hi\n\n* * *');
  });

  test('text typed on a scene break gets its own paragraph', () => {
    const editor = openEditor('* * *');
    editor.type('ab');
    expect(editor.buffer.text).toBe('* * *\n\nab');
  });
});

describe('formatting', () => {
  test('a mark toggled at the caret applies to the text typed next', () => {
    const editor = openEditor('a');
    editor.type(' ');
    editor.buffer.format.toggleMark('bold');
    editor.type('bc');
    expect(editor.getMarkdown()).toBe('a **bc**');
  });

  test('the toolbar state follows the caret', () => {
    const editor = openEditor('> *a*\n\nb');
    editor.moveCaret(1);
    expect(editor.buffer.format.activeMarks).toEqual(['italic']);
    expect(editor.buffer.format.blockStyle).toBe('quote');
  });

  test('a block style applies to every selected paragraph', () => {
    const editor = openEditor('a\n\nb\n\nc');
    editor.select('a\n\nb\n\n');
    editor.buffer.format.setBlockStyle('quote');
    expect(editor.getMarkdown()).toBe('> a\n\n> b\n\nc');
  });

  test('autocorrect keeps the marks of the word', () => {
    const editor = openEditor('a *teh* b');
    editor.insert('the', editor.findRange('teh'));
    expect(editor.getMarkdown()).toBe('a *the* b');
  });

  test('replacing an emoji never splits its surrogate pair', () => {
    const editor = openEditor('*😀*');
    editor.insert('😁', editor.findRange('😀'));
    expect(getStyledTexts(editor.buffer, 'italic')).toEqual(['😁']);
  });
});

describe('undo and edit events', () => {
  test('redo restores what undo removed', () => {
    const editor = openEditor('a');
    editor.type('bc');
    editor.buffer.undo();
    expect(editor.buffer.text).toBe('a');
    editor.buffer.redo();
    expect(editor.buffer.text).toBe('abc');
  });

  test('an edit event carries the content before the edit', () => {
    const editor = openEditor('Old.');
    editor.type('xy');
    expect(editor.edits[0].getPreviousContent().markdown).toBe('Old.');
  });

  test('removing over 200 words is wholesale', () => {
    const editor = openEditor('word '.repeat(201));
    editor.insert('x', {start: 0, end: editor.buffer.text.length});
    expect(editor.edits.map(edit => edit.isWholesale)).toEqual([true]);
  });

  test('replaceContent reports no edit and clears the undo history', () => {
    const editor = openEditor();
    editor.type('a');
    editor.buffer.replaceContent({markdown: 'New.', comments: []});
    expect(editor.buffer.text).toBe('New.');
    expect(editor.edits).toHaveLength(1);
    expect(editor.buffer.canUndo).toBe(false);
  });

  test('a repeat of the rendered text after a caret move is not an edit', () => {
    const editor = openEditor('ab');
    editor.type('\n');
    editor.insert('', {start: 1, end: 1});
    expect(editor.buffer.text).toBe('ab\n\n');
  });
});
