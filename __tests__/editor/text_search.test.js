import {createExcerpt, createTextSearch} from '../../src/editor/text_search';

test('a search lists only the texts that match', () => {
  const texts = new Map([
    ['a', '“It’s late.”'],
    ['b', 'Dawn.'],
  ]);
  expect(createTextSearch()(texts, '"it\'s')).toMatchObject([
    {id: 'a', matches: [{start: 0, end: 5}]},
  ]);
});

test('a repeated search sees a text that has changed', () => {
  const searchTexts = createTextSearch();
  searchTexts(new Map([['a', 'Dusk.']]), 'dawn');
  expect(searchTexts(new Map([['a', 'Dawn.']]), 'dawn')).toHaveLength(1);
});

test('an excerpt stays inside its paragraph', () => {
  expect(
    createExcerpt('One.\n\nThe sea rose.\n\nEnd.', {start: 10, end: 13}),
  ).toEqual({before: 'The ', match: 'sea', after: ' rose.'});
});

test('a long excerpt is cut between words', () => {
  const text = `${'lantern '.repeat(30)}sea${' lantern'.repeat(30)}`;
  const {before, after} = createExcerpt(text, {start: 240, end: 243});
  expect(before + after).toMatch(/^…(lantern +)+lantern…$/);
});
