import fc from 'fast-check';
import {
  splitFrontMatter,
  updateFrontMatter,
} from '../../src/storage/front_matter';
import {readSceneFields} from '../../src/storage/scene_entry';

const readFields = text =>
  readSceneFields(splitFrontMatter(text).values, 'a/Dock.md');
const updateHeader = (text, changes) =>
  updateFrontMatter(splitFrontMatter(text), changes);

describe('splitFrontMatter', () => {
  test.each([
    ['a BOM and CRLF', '\uFEFF---\r\nid: a\r\n---\r\nHi.'],
    ['CR line endings', '---\rid: a\r---\rHi.'],
    ['spaces after the fences', '--- \nid: a\n---  \nHi.'],
    ['blank lines before it', '\n\n---\nid: a\n---\nHi.'],
    ['a closing ...', '---\nid: a\n...\nHi.'],
    ['a capitalized key', '---\nID: a\n---\nHi.'],
  ])('reads a header with %s', (_, text) => {
    expect(readFields(text).headerId).toBe('a');
    expect(splitFrontMatter(text).body).toBe('Hi.');
  });

  test('leaves a later scene break in the body', () => {
    const {body} = splitFrontMatter('---\nid: a\n---\nDusk.\n\n---\n\nDawn.');
    expect(body).toBe('Dusk.\n\n---\n\nDawn.');
  });

  test('takes prose between two leading scene breaks for body', () => {
    const text = '---\nShe left at dusk.\n---\nHe stayed.';
    expect(splitFrontMatter(text)).toMatchObject({
      body: text,
      isReadable: true,
    });
  });

  test('reports invalid YAML, and keeps the body', () => {
    expect(
      splitFrontMatter('---\ntitle: Part 2: Ash\n---\nKeep me.'),
    ).toMatchObject({
      body: 'Keep me.',
      isReadable: false,
    });
  });

  test('reports a header that is never closed, and hides no text', () => {
    const text = '---\ntitle: Ash\n\nKeep me.';
    expect(splitFrontMatter(text)).toMatchObject({
      body: text,
      isReadable: false,
    });
  });
});

describe('readSceneFields', () => {
  test('reads scalars as strings', () => {
    expect(
      readFields('---\ntitle: 1984\nid: 012\ntags: heist\n---\n'),
    ).toMatchObject({
      title: '1984',
      headerId: '012',
      tags: ['heist'],
    });
  });

  test.each(['', '---\n---\n', '---\ntitle:\n---\n'])(
    'titles %j by its file name',
    text => {
      expect(readFields(text).title).toBe('Dock');
    },
  );

  test.each(['{year: -3, month: 2, day: 1}', '-3-02-01'])(
    'reads the date %s',
    value => {
      expect(readFields(`---\nstoryDate: ${value}\n---\n`).storyDate).toEqual({
        year: -3,
        month: 2,
        day: 1,
      });
    },
  );
});

describe('updateFrontMatter', () => {
  test('replaces only the lines of a changed key', () => {
    const text =
      '---\n# Note\ntags:\n  - a\n\n  - b\n\n# Kept\nmood:   grim\n---\n';
    expect(updateHeader(text, {tags: ['c']})).toBe(
      '---\n# Note\ntags: [c]\n\n# Kept\nmood:   grim\n---\n',
    );
  });

  test('removes a key whose value is empty', () => {
    expect(updateHeader('---\nid: a\ntags:\n- b\n---\n', {tags: []})).toBe(
      '---\nid: a\n---\n',
    );
  });

  test("adds a header after the BOM, with the file's line ending", () => {
    expect(updateHeader('\uFEFFHi.\r\n', {id: 'a'})).toBe(
      '\uFEFF---\r\nid: a\r\n---\r\n',
    );
  });

  test('refuses a layout that it cannot edit by line', () => {
    expect(updateHeader('---\n{title: Ash}\n---\n', {id: 'a'})).toBeNull();
  });

  test('writes any title so that it reads back the same', () => {
    const piece = fc.constantFrom(
      '---',
      'null',
      '012',
      '$&',
      ...': #"\'[&\\é😀\t\u2028\u0085x',
    );
    const titleArbitrary = fc
      .array(piece, {minLength: 1})
      .map(pieces => pieces.join('').trim())
      .filter(Boolean);
    fc.assert(
      fc.property(titleArbitrary, title => {
        const header = updateHeader('---\nid: a\ntitle: Old\n---\n', {
          title,
          tags: [title],
        });
        expect(readFields(header)).toMatchObject({
          headerId: 'a',
          title,
          tags: [title],
        });
      }),
      {seed: 1, numRuns: 300},
    );
  });
});
