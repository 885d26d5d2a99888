import fc from 'fast-check';
import {trimDocument} from '../../src/editor/markdown/trim_document';
import {
  countMarkdownWords,
  extractPlainText,
} from '../../src/editor/plain_text';
import {getBlockStyle, MARK_NAMES} from '../../src/editor/schema';
import {createLayout} from '../../src/editor/text_layout';
import {countWords, splitWords} from '../../src/editor/word_count';
import {openEditor} from './support/editor_driver';

const SEED = 20270111;
const LONG_LINE =
  'a line of prose that is long enough to have been wrapped by an editor';
const PIECES = [
  ...'ab1 \t*_\\#>-:—"\'.[]^<',
  ...[
    '\n',
    '\n',
    '\n\n',
    '\r\n',
    '  \n',
    '    ',
    '\u00a0',
    '😀',
    'é',
    '**',
    '# ',
    '> ',
    '---',
    '* * *',
  ],
  ...[
    '[^1]',
    '[^1]: ',
    '[^b]',
    '\n[^b]: ',
    '<u>',
    '</u>',
    '<em>',
    '</em>',
    `${LONG_LINE}\n`,
  ],
];

function createTextArbitrary(maxLength) {
  return fc
    .array(fc.constantFrom(...PIECES), {maxLength, size: 'max'})
    .map(pieces => pieces.join(''));
}

const markdownArbitrary = createTextArbitrary(30);

function assertProperty(numRuns, ...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), {seed: SEED, numRuns});
}

/** Returns what must survive a save: styles, text, marks and footnote texts. */
function describeDocument({layout, source}) {
  return trimDocument(layout.doc, source).children.map(block => {
    const style = getBlockStyle(block);
    const describeNode = node => {
      const markNames = MARK_NAMES.filter(name =>
        node.marks.some(mark => mark.type.name === name),
      );
      const units = node.isText
        ? node.text.replaceAll('\n', ' ').split('')
        : [node.attrs.text ?? node.type.name];
      return units.map(unit => `${unit}|${markNames}`);
    };
    return {
      style,
      content:
        style === 'sceneBreak' ? [] : block.children.flatMap(describeNode),
    };
  });
}

const OPERATIONS = {
  type: (editor, {text}) => editor.type(text.slice(0, 8).toWellFormed()),
  paste: (editor, {text}) => editor.insert(text),
  backspace: editor => editor.pressBackspace(),
  select({buffer}, {first, second}) {
    const characters = [...buffer.text];
    const toOffset = index =>
      characters.slice(0, index % (characters.length + 1)).join('').length;
    buffer.setSelection({start: toOffset(first), end: toOffset(second)});
  },
  moveCaret: (editor, {first}) =>
    OPERATIONS.select(editor, {first, second: first}),
  move(editor, parameters) {
    OPERATIONS.select(editor, parameters);
    const cutText = editor.cut();
    OPERATIONS.moveCaret(editor, parameters);
    editor.insert(cutText);
  },
  toggleMark(editor, parameters) {
    OPERATIONS.select(editor, parameters);
    editor.buffer.format.toggleMark(MARK_NAMES[parameters.first % 3]);
  },
  setBlockStyle: ({buffer}, {first}) =>
    buffer.format.setBlockStyle(
      ['body', 'heading', 'quote', 'sceneBreak'][first % 4],
    ),
  addComment: ({buffer}, {text}) => buffer.comments.add(text),
  addFootnote: ({buffer}, {text}) => buffer.footnotes.insert(text),
  undo: ({buffer}) => buffer.undo(),
  redo: ({buffer}) => buffer.redo(),
};

const operationsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    text: createTextArbitrary(6),
    first: fc.nat(200),
    second: fc.nat(200),
  }),
  {maxLength: 16, size: 'max'},
);

function editRandomly(markdown, operations) {
  const editor = openEditor(markdown);
  operations.forEach(operation =>
    OPERATIONS[operation.name](editor, operation),
  );
  return editor;
}

test('serializing what was parsed gives the same bytes', () => {
  assertProperty(1000, markdownArbitrary, markdown => {
    expect(openEditor(markdown).getMarkdown()).toBe(markdown);
  });
});

test('the plain text and word count of a body match the editor', () => {
  assertProperty(1000, markdownArbitrary, markdown => {
    const {buffer} = openEditor(markdown);
    expect(extractPlainText(markdown)).toBe(buffer.text);
    expect(countMarkdownWords(markdown)).toBe(buffer.statistics.wordCount);
  });
});

test('emphasis gives the same word count with and without parsing', () => {
  const emphasisArbitrary = fc
    .array(fc.constantFrom(...'ab.“**__  \n'), {maxLength: 16, size: 'max'})
    .map(pieces => pieces.join(''));
  assertProperty(500, emphasisArbitrary, markdown => {
    expect(countMarkdownWords(markdown)).toBe(
      openEditor(markdown).buffer.statistics.wordCount,
    );
  });
});

test('counting words agrees with splitting them', () => {
  assertProperty(1000, createTextArbitrary(10), text => {
    expect(countWords(text)).toBe(splitWords(text).length);
  });
});

test('after mixed edits, reopening gives the same document', () => {
  assertProperty(
    400,
    markdownArbitrary,
    operationsArbitrary,
    (markdown, operations) => {
      const editor = editRandomly(markdown, operations);
      expect(describeDocument(editor.reopen().buffer)).toEqual(
        describeDocument(editor.buffer),
      );
    },
  );
});

test('after mixed edits, reopening gives the same comment anchors', () => {
  assertProperty(
    400,
    markdownArbitrary,
    operationsArbitrary,
    (markdown, operations) => {
      const editor = editRandomly(markdown, operations);
      expect(editor.reopen().buffer.serialize()).toEqual(
        editor.buffer.serialize(),
      );
    },
  );
});

test('undoing every edit restores the original bytes', () => {
  assertProperty(
    200,
    markdownArbitrary,
    operationsArbitrary,
    (markdown, operations) => {
      const {buffer} = editRandomly(markdown, operations);
      while (buffer.canUndo) {
        buffer.undo();
      }
      expect(buffer.serialize()).toEqual({markdown, comments: []});
    },
  );
});

test('after mixed edits, the incremental layout equals a new one', () => {
  assertProperty(
    200,
    markdownArbitrary,
    operationsArbitrary,
    (markdown, operations) => {
      const {layout} = editRandomly(markdown, operations).buffer;
      const {text, blockOffsets, wordCount} = createLayout(layout.doc);
      expect(layout).toMatchObject({text, blockOffsets, wordCount});
    },
  );
});
