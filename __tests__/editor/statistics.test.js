import {countMarkdownWords} from '../../src/editor/plain_text';
import {openEditor} from './support/editor_driver';

test.each([
  ['  Cold  tea. \n\n\n* * *\n\nDawn.\n', 3],
  ['He left.[^1]\n\n[^1]: One two three four five.', 2],
  ['He left. [^1]\n\n[^1]: Alone.', 2],
  ['«\u00a0Non\u00a0!\u00a0»', 1],
  ['Run—now', 1],
  ['Run — now', 3],
  ['# Title\n\n> *Quoted* words\n\n- - -', 3],
  ['', 0],
])('%j has %d words, open or closed', (markdown, expected) => {
  expect(countMarkdownWords(markdown)).toBe(expected);
  expect(openEditor(markdown).buffer.statistics.wordCount).toBe(expected);
});

test('reading time rounds up', () => {
  expect(openEditor('word '.repeat(251)).buffer.statistics.readingMinutes).toBe(
    2,
  );
});

describe('readability', () => {
  const hundredWords = 'The cat sat on water. '.repeat(20);

  test('follows the Flesch formula', () => {
    const expected = Math.round(206.835 - 1.015 * 5 - 84.6 * 1.2);
    expect(openEditor(hundredWords).buffer.statistics.readability).toBe(
      expected,
    );
  });

  test('is absent below 100 words', () => {
    expect(
      openEditor('word '.repeat(99)).buffer.statistics.readability,
    ).toBeNull();
  });

  test('is absent for other languages', () => {
    const {buffer} = openEditor(hundredWords, {preset: 'de'});
    expect(buffer.statistics.readability).toBeNull();
  });
});
