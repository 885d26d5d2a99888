import {
  createNameIndex,
  findEntityIdsAt,
  findMentions,
} from '../../src/editor/mention_search';

const indexNames = names =>
  createNameIndex(names.map(name => ({id: name, names: [name]})));

function listMentionTexts(text, ...names) {
  return findMentions(text, indexNames(names)).map(({start, end}) =>
    text.slice(start, end),
  );
}

test.each([
  ['before a possessive', 'Ilse’s pencil', 'Ilse', 'Ilse'],
  ['between dashes', 'she—Ilse—left', 'Ilse', 'Ilse'],
  ['before a footnote marker', 'Ilse¹ left', 'Ilse', 'Ilse'],
  ['in capitals', '“ILSE!”', 'Ilse', 'ILSE'],
  [
    'with a lower-case article',
    'on the Causeway',
    'The Causeway',
    'the Causeway',
  ],
  ['with a curly apostrophe', 'Mr O’Dell', "O'Dell", 'O’Dell'],
  ['with a no-break space', 'M.\u00a0Roux', 'M. Roux', 'M.\u00a0Roux'],
  ['in decomposed text', 'Rene\u0301e left', 'Ren\u00e9e', 'Rene\u0301e'],
  ['in Cyrillic', 'Тут Анна.', 'Анна', 'Анна'],
  ['in Devanagari', 'वह राम है', 'राम', 'राम'],
  ['in Vietnamese', 'ông Nguyễn nói', 'Nguyễn', 'Nguyễn'],
  ['in Arabic', 'قال علي ذلك', 'علي', 'علي'],
  ['in Chinese, which has no spaces', '我看见李明了', '李明', '李明'],
  ['before a Korean particle', '철수는 갔다', '철수', '철수'],
  ['in katakana before a particle', 'アンは来た', 'アン', 'アン'],
  ['before a katakana middle dot', 'アン・シャーリー', 'アン', 'アン'],
  ['in Thai, which has no spaces', 'ฉันเห็นมานีเดิน', 'มานี', 'มานี'],
  ['in Latin letters amid kana', 'それはAnnaです', 'Anna', 'Anna'],
  ['after a letter whose lower case is longer', 'İİİ Tam', 'Tam', 'Tam'],
  ['that holds pattern syntax', 'Unit C++ (old) ran', 'C++ (old)', 'C++ (old)'],
])('a name is found %s', (_, text, name, expectedText) => {
  expect(listMentionTexts(text, name)).toEqual([expectedText]);
});

test.each([
  ['inside a longer word', 'Tam, Tamsin', 'Tam', 1],
  ['before an accented letter', 'Ann, Année', 'Ann', 1],
  ['inside a Cyrillic word', 'Ян, Январь', 'Ян', 1],
  ['before a Devanagari vowel sign', 'राम, रामू', 'राम', 1],
  ['inside a longer katakana name', 'アンとアンナとジョアン', 'アン', 1],
  ['at the end of a Korean word', '민수는 국민수당을', '민수', 1],
  ['before a Thai vowel mark', 'มน มนุษย์', 'มน', 1],
  ['as a common word in lower case', 'Will said he will', 'Will', 1],
  ['in a contraction', 'Don’t, Don.', 'Don', 1],
])('a name is not found %s', (_, text, name, expectedCount) => {
  expect(listMentionTexts(text, name)).toHaveLength(expectedCount);
});

test('a longer name hides the names inside it', () => {
  expect(
    listMentionTexts('Agnes Marrow sat', 'Marrow', 'Agnes Marrow', 'Agnes'),
  ).toEqual(['Agnes Marrow']);
});

test('a shared alias mentions both entities', () => {
  const nameIndex = createNameIndex([
    {id: 'tam', names: ['Reddle']},
    {id: 'pia', names: ['Reddle']},
  ]);
  expect(findMentions('Reddle', nameIndex)[0].entityIds).toEqual([
    'tam',
    'pia',
  ]);
});

test('the caret finds exactly the mentions that a search of the whole text finds', () => {
  const text = 'Tamsin saw Old Tam, and BigTam left with Tam';
  const nameIndex = indexNames(['Tam', 'Old Tam']);
  const mentions = findMentions(text, nameIndex);
  const offsets = Array.from({length: text.length + 1}, (_, offset) => offset);
  expect(
    offsets.map(offset => findEntityIdsAt(text, offset, nameIndex)),
  ).toEqual(
    offsets.map(
      offset =>
        mentions.find(({start, end}) => start <= offset && offset <= end)
          ?.entityIds ?? [],
    ),
  );
});
