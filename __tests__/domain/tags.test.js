import {addTags, listTagsByFrequency, parseTags} from '../../src/domain/tags';

test('typed text splits at commas, and blanks are dropped', () => {
  expect(parseTags(' night heist, ,sea,')).toEqual(['night heist', 'sea']);
});

test('a tag is not repeated in another letter case', () => {
  expect(addTags(['Heist'], ['heist', 'sea', 'SEA'], [])).toEqual([
    'Heist',
    'sea',
  ]);
});

test('a new tag takes the spelling that other scenes use', () => {
  expect(addTags([], ['heist'], ['Heist'])).toEqual(['Heist']);
});

test('known tags are listed most used first', () => {
  const scenes = [{tags: ['sea', 'heist']}, {tags: ['heist']}];
  expect(listTagsByFrequency(scenes)).toEqual(['heist', 'sea']);
});
