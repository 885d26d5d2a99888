import {createProse} from '../../dev/sample/prose';
import {diffBodies} from '../../src/editor/diff/diff_bodies';

const BRACKETS = {added: '+', removed: '-', reformatted: '~'};

/** Returns the diff as text, with each change in brackets. */
function formatDiff(oldMarkdown, newMarkdown) {
  const formatRun = ({text, change}) =>
    change ? `[${BRACKETS[change]}${text}]` : text;
  return diffBodies(oldMarkdown, newMarkdown)
    .paragraphs.map(paragraph => paragraph.runs.map(formatRun).join(''))
    .join(' / ');
}

test.each([
  [
    'an added word',
    'The gate fell.',
    'The old gate fell.',
    'The [+old] gate fell.',
  ],
  [
    'a word added before a full stop',
    'It fell.',
    'It fell hard.',
    'It fell [+hard].',
  ],
  [
    'a word removed before a full stop',
    'It fell hard.',
    'It fell.',
    'It fell [-hard].',
  ],
  ['a replaced word', 'On Monday.', 'On Tuesday.', 'On [-Monday] [+Tuesday].'],
  [
    'new italics',
    'It is never late.',
    'It is *never* late.',
    'It is [~never] late.',
  ],
  [
    'a removed paragraph',
    'One.\n\nTwo.\n\nEnd.',
    'One.\n\nEnd.',
    'One. / [-Two.] / End.',
  ],
  ['a split paragraph', 'One. Two.', 'One.\n\nTwo.', 'One. [+¶] / Two.'],
  ['a first text', '', 'One.', '[+One.]'],
  [
    'an edited footnote',
    'A[^1]\n\n[^1]: Old.',
    'A[^1]\n\n[^1]: New.',
    'A¹ / ¹ [-Old] [+New].',
  ],
])(
  '%s is the only marked change',
  (name, oldMarkdown, newMarkdown, expected) => {
    expect(formatDiff(oldMarkdown, newMarkdown)).toBe(expected);
  },
);

test('words are counted without punctuation', () => {
  expect(diffBodies('It’s late.', 'Well, it is late!')).toMatchObject({
    addedWordCount: 3,
    removedWordCount: 1,
  });
});

test('a change of paragraph style is reported', () => {
  expect(diffBodies('Dawn', '# Dawn').paragraphs).toMatchObject([
    {isChanged: true, style: 'heading', previousStyle: 'body'},
  ]);
});

test('different Markdown for the same text is no change', () => {
  expect(diffBodies('_a_\r\n', '*a*\n').paragraphs[0].isChanged).toBe(false);
});

test('edits in every paragraph of a long scene are found word by word', () => {
  const body = createProse().takeText(5000);
  const diff = diffBodies(body, body.replaceAll(' the ', ' the zqx '));
  expect(diff).toMatchObject({
    addedWordCount: body.split(' the ').length - 1,
    removedWordCount: 0,
  });
});

test('a rewritten scene is shown as removed and then added', () => {
  const body = createProse().takeText(600);
  const {paragraphs} = diffBodies(body, body.toUpperCase());
  const changes = paragraphs.map(paragraph => paragraph.runs[0].change);
  expect(changes.lastIndexOf('removed') + 1).toBe(changes.indexOf('added'));
});
