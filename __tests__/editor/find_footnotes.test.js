import {getStyledTexts, openSearch} from './support/editor_driver';

const MARKDOWN =
  'Tam rowed.[^a] Then TAM slept.\n\n[^a]: Old tam, or Tammy.\n\n[^b]: Spare Tam.\n';

/** Returns the text from the current match on, in its footnote or in the page. */
function readFromMatch({find, buffer}) {
  const {start, annotation} = find.currentMatch;
  return (annotation?.text ?? buffer.text).slice(start);
}

function listIndexes({find}, step) {
  return find.matches.map(() => {
    step();
    return find.currentIndex;
  });
}

describe('finding', () => {
  test("a footnote's matches are at its marker, or last without one", () => {
    const {find} = openSearch(MARKDOWN, 'tam');
    expect(
      find.matches.map(({annotation}) => annotation?.id ?? 'page'),
    ).toEqual(['page', 'a', 'a', 'page', 'b']);
  });

  test('next visits every match and wraps around', () => {
    const editor = openSearch(MARKDOWN, 'tam');
    expect(listIndexes(editor, () => editor.find.selectNext())).toEqual([
      1, 2, 3, 4, 0,
    ]);
  });

  test('previous visits every match and wraps around', () => {
    const editor = openSearch(MARKDOWN, 'tam');
    expect(listIndexes(editor, () => editor.find.selectPrevious())).toEqual([
      4, 3, 2, 1, 0,
    ]);
  });

  test('next visits adjacent markers and several footnotes without one', () => {
    const editor = openSearch(
      'A[^1][^2]sea[^3]\n\n[^x]: sea\n[^3]: sea\n[^2]: sea\n[^1]: sea\n[^y]: sea',
      'sea',
    );
    expect(listIndexes(editor, () => editor.find.selectNext())).toEqual([
      1, 2, 3, 4, 5, 0,
    ]);
  });

  test('only the markers of matching footnotes are highlighted', () => {
    const {buffer} = openSearch(
      'A[^1] b[^2] c[^3]\n\n[^1]: Sea.\n[^2]: Land.\n[^3]: Sea.',
      'sea',
    );
    expect(getStyledTexts(buffer, 'match')).toEqual(['¹', '³']);
    expect(getStyledTexts(buffer, 'currentMatch')).toEqual(['¹']);
  });

  test('a match in a footnote without a marker highlights nothing', () => {
    const {buffer, find} = openSearch(MARKDOWN, 'spare');
    expect(find.matches).toHaveLength(1);
    expect(getStyledTexts(buffer, 'currentMatch')).toEqual([]);
  });

  test('a longer query stays on the current match of a footnote', () => {
    const editor = openSearch('A[^1]\n\n[^1]: Tam one, Tam two.', 'ta');
    editor.find.selectNext();
    editor.find.setQuery('tam');
    expect(readFromMatch(editor)).toBe('Tam two.');
  });

  test('moving the caret leaves the footnote', () => {
    const editor = openSearch(MARKDOWN, 'tam');
    editor.find.selectPrevious();
    editor.moveCaret(editor.findRange('Then').start);
    expect(readFromMatch(editor)).toBe('TAM slept.');
  });

  test('typing after a match in a footnote keeps the footnote', () => {
    const {find, buffer, type} = openSearch(MARKDOWN, 'tammy');
    find.setQuery('');
    type('x');
    expect(buffer.text).toBe('Tam rowed.¹x Then TAM slept.');
  });

  test('a selected marker does not become the query', () => {
    const {find, select} = openSearch(MARKDOWN, '');
    select('¹');
    find.setQueryFromSelection();
    expect(find.query).toBe('');
  });
});

describe('replacing', () => {
  test('replace changes only the current match of a footnote', () => {
    const {find, getMarkdown} = openSearch(MARKDOWN, 'tam');
    find.selectNext();
    find.selectNext();
    find.replaceCurrent('Jim');
    expect(getMarkdown()).toBe(MARKDOWN.replace('Tammy', 'Jimmy'));
  });

  test('replace moves on even if the replacement contains the query', () => {
    const {find, getMarkdown} = openSearch(MARKDOWN, 'tam');
    find.matches.forEach(() => find.replaceCurrent('Tamsin'));
    expect(getMarkdown()).toBe(MARKDOWN.replace(/tam/gi, 'Tamsin'));
  });

  test("deleting a footnote's first word moves on to its next match", () => {
    const editor = openSearch('A[^1] b\n\n[^1]: b b, end', 'b');
    editor.find.replaceCurrent('');
    expect(readFromMatch(editor)).toBe('b, end');
  });

  test('replace all changes the page and every footnote', () => {
    const {find, getMarkdown} = openSearch(MARKDOWN, 'tam');
    expect(find.replaceAll('Ilse')).toBe(5);
    expect(getMarkdown()).toBe(MARKDOWN.replace(/tam/gi, 'Ilse'));
  });

  test('one undo reverts replace all', () => {
    const {find, buffer, getMarkdown} = openSearch(MARKDOWN, 'tam');
    find.replaceAll('Ilse');
    buffer.undo();
    expect(getMarkdown()).toBe(MARKDOWN);
  });

  test('replace all keeps the bytes of what it does not change', () => {
    const markdown =
      '_One_[^a]  two[^b]\r\n\r\n[^a]: Tam.\r\n[^b]:\tKept  \r\n\tas is.\r\n[^c]:   Spare.\r\n\r\n\r\n__End__';
    const {find, getMarkdown} = openSearch(markdown, 'tam');
    find.replaceAll('Ilse');
    expect(getMarkdown()).toBe(markdown.replace('Tam', 'Ilse'));
  });

  test('a footnote that is cited twice is replaced once', () => {
    const {find, buffer} = openSearch('A[^1] b[^1]\n\n[^1]: Tam.', 'tam');
    expect(find.replaceAll('Tamsin')).toBe(1);
    expect(buffer.footnotes.items.map(({text}) => text)).toEqual([
      'Tamsin.',
      'Tamsin.',
    ]);
  });

  test('a name that is wrapped over two lines of a footnote is replaced', () => {
    const {find, getMarkdown} = openSearch(
      'A[^1]\n\n[^1]: By Tam\n    Reed.',
      'tam reed',
    );
    find.replaceAll('Ilse');
    expect(getMarkdown()).toBe('A[^1]\n\n[^1]: By Ilse.');
  });

  test('a label is not replaced', () => {
    const {find, getMarkdown} = openSearch('A[^tam]\n\n[^tam]: Tam.', 'tam');
    find.replaceAll('Ilse');
    expect(getMarkdown()).toBe('A[^tam]\n\n[^tam]: Ilse.');
  });

  test.each(['$& *b* [^1]: <u>', ''])(
    'the replacement %j is the text of the footnote after reopening',
    replacement => {
      const {find, reopen} = openSearch('A[^1]\n\n[^1]: Tam', 'tam');
      find.replaceAll(replacement);
      expect(reopen().buffer.footnotes.items).toMatchObject([
        {text: replacement},
      ]);
    },
  );

  test('replace all leaves comments as they are', () => {
    const {find, buffer, findRange} = openSearch(MARKDOWN, 'tam');
    buffer.comments.add('Rename Tam?', findRange('rowed'));
    find.replaceAll('Ilse');
    expect(buffer.serialize().comments).toMatchObject([{text: 'Rename Tam?'}]);
  });
});

test.each([
  ['²', 'One[^a] m2 and two[^b].'],
  ['two²', 'One[^a] m² and two[^b].'],
])(
  'replacing %j keeps the footnote whose marker looks alike',
  (query, expectedBody) => {
    const definitions = '\n\n[^a]: First.\n\n[^b]: Second.\n';
    const {find, buffer} = openSearch(
      `One[^a] m² and two[^b].${definitions}`,
      query,
    );
    find.replaceAll('2');
    expect(buffer.serialize().markdown).toBe(expectedBody + definitions);
  },
);
