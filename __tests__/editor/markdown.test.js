import {parseBody} from '../../src/editor/markdown/parse_body';
import {getStyledTexts, openEditor} from './support/editor_driver';

const WRAPPED_LINES = [
  'The rain got into the lamp room again that same week, and Ilse Marrow',
  'moved the charts to the top shelf, and the cat too, before going to',
  'bed.',
];

function getBlockStyles(markdown) {
  return parseBody(markdown).map(block => block.style);
}

describe('reading', () => {
  test('a rule under a line is a scene break', () => {
    expect(getBlockStyles('Dusk.\n---\n\nDawn.')).toEqual([
      'body',
      'sceneBreak',
      'body',
    ]);
  });

  test.each([
    '- Hej, sa hon.',
    '1914. Das Jahr.',
    '\tIndented.',
    '[[Note]]',
    '[a](b)',
    '<b>x</b>',
    '<u>open',
    '[^none]',
  ])('%j is literal text', markdown => {
    expect(openEditor(markdown).buffer.text).toBe(markdown);
  });

  test('emphasis and tags become marks', () => {
    const [{runs}] = parseBody('_a_**b**<u>c</u><em>d</em>');
    expect(runs.map(run => run.marks)).toEqual([
      ['italic'],
      ['bold'],
      ['underline'],
      ['italic'],
    ]);
  });

  test('a hard-wrapped paragraph reads as one line', () => {
    expect(openEditor(WRAPPED_LINES.join('\r\n')).buffer.text).toBe(
      WRAPPED_LINES.join(' '),
    );
  });

  test('verse keeps its lines and indents', () => {
    const verse = 'The tide is out,\n  the boats lie down';
    expect(openEditor(verse).buffer.text).toBe(verse);
  });

  test('a footnote has its number and all of its paragraphs', () => {
    const [{runs}] = parseBody('A[^x]\n\n[^x]: One.\n\n\tTwo.');
    expect(runs[1].footnote).toEqual({number: 1, text: 'One.\n\nTwo.'});
  });
});

describe('writing', () => {
  test.each([
    '- Hej, sa hon.',
    '1914. Das Jahr.',
    '\tIndented.',
    '[[Note]]',
    'a_b 5 * 3 C:\\dir',
  ])('an edited %j is saved as typed', markdown => {
    const editor = openEditor(markdown);
    editor.type('x');
    expect(editor.getMarkdown()).toBe(`${markdown}x`);
  });

  test.each([
    '*',
    '5 * 3',
    '# 1',
    '> no',
    '[^x]',
    '<u>',
    '<u>a</u>',
    '\\',
    '*a*',
    '***',
    '[^x]: y',
  ])('typed %j is the same text after reopening', text => {
    const editor = openEditor();
    editor.type(text);
    expect(editor.reopen().buffer.text).toBe(text);
  });

  test('unedited blocks keep their bytes when a paragraph is added', () => {
    const markdown =
      '\r\n#  Title ##\r\n__a__  \r\nb\r\n\r\n\r\n___\r\n>q\r\n>\r\n>r';
    const editor = openEditor(`${markdown}\r\n\r\n[^orphan]: kept\r\n`);
    editor.type('\n\nNew');
    expect(editor.getMarkdown()).toBe(
      `${markdown}\r\n\r\nNew\r\n\r\n[^orphan]: kept\r\n`,
    );
  });

  test('a block that is edited and changed back keeps its bytes', () => {
    const editor = openEditor('_a_ b');
    editor.type('c');
    editor.pressBackspace();
    expect(editor.getMarkdown()).toBe('_a_ b');
  });

  test('an edited hard-wrapped paragraph keeps its wrap points', () => {
    const editor = openEditor(WRAPPED_LINES.join('\r\n'));
    editor.type(' Yes');
    expect(editor.getMarkdown()).toBe(`${WRAPPED_LINES.join('\r\n')} Yes`);
  });

  test('pasted hard-wrapped text reads as prose and keeps its lines', () => {
    const editor = openEditor();
    editor.insert(`${WRAPPED_LINES.join('\r\n')}\r\n\r\nNext.`);
    expect(editor.buffer.text).toBe(`${WRAPPED_LINES.join(' ')}\n\nNext.`);
    expect(editor.getMarkdown()).toBe(`${WRAPPED_LINES.join('\n')}\n\nNext.\n`);
  });

  test('a tag is written only where asterisks cannot express the mark', () => {
    const editor = openEditor('Wait—she *ran*');
    editor.select('Wait—');
    editor.buffer.format.toggleMark('italic');
    expect(editor.getMarkdown()).toBe('<em>Wait—</em>she *ran*');
    expect(getStyledTexts(editor.reopen().buffer, 'italic')).toEqual([
      'Wait—',
      'ran',
    ]);
  });

  test('half of a surrogate pair is saved as a replacement character', () => {
    const editor = openEditor('😀');
    editor.type('a\ud83d');
    expect(editor.getMarkdown()).toBe('😀a\ufffd');
  });

  test('empty paragraphs and trailing spaces are not saved', () => {
    const editor = openEditor();
    editor.type('a \n\n\nb\n');
    expect(editor.getMarkdown()).toBe('a\n\nb\n');
  });
});
