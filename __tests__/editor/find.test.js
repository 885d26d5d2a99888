import {getStyledTexts, openEditor, openSearch} from './support/editor_driver';

test('matching ignores case and the shape of quotes', () => {
  const {buffer} = openSearch("İ It’s late.\n\nSo it's dark.", "it's");
  expect(getStyledTexts(buffer, 'match')).toEqual(['It’s', "it's"]);
});

test('next and previous wrap around', () => {
  const {find, buffer} = openSearch('Sea, sea.', 'sea');
  find.selectPrevious();
  expect(getStyledTexts(buffer, 'currentMatch')).toEqual(['sea']);
  find.selectNext();
  expect(getStyledTexts(buffer, 'currentMatch')).toEqual(['Sea']);
});

test('replace moves on even if the replacement contains the query', () => {
  const {find, buffer} = openSearch('sea, sea.', 'sea');
  find.replaceCurrent('seas');
  find.replaceCurrent('seas');
  expect(buffer.text).toBe('seas, seas.');
});

test('replace all keeps formatting and is one wholesale undo step', () => {
  const {find, buffer, edits, getMarkdown} = openSearch(
    '*Tam* ran.\n\nTam sat.',
    'Tam',
  );
  expect(find.replaceAll('Ilse')).toBe(2);
  expect(getMarkdown()).toBe('*Ilse* ran.\n\nIlse sat.');
  expect(edits.map(edit => edit.isWholesale)).toEqual([true]);
  buffer.undo();
  expect(buffer.text).toBe('Tam ran.\n\nTam sat.');
});

test('a revealed range is highlighted until the next edit', () => {
  const {buffer, findRange, type} = openEditor('The sea rose.');
  buffer.revealRange(findRange('sea'));
  expect(getStyledTexts(buffer, 'currentMatch')).toEqual(['sea']);
  type('x');
  expect(getStyledTexts(buffer, 'currentMatch')).toEqual([]);
});
