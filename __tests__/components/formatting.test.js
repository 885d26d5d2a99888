import {
  formatCount,
  formatDay,
  formatRelativeTime,
} from '../../src/components/formatting';
import {buildDeletionMessage} from '../../src/components/manuscript/deletion_message';
import {formatNodeLabel} from '../../src/components/manuscript/node_labels';
import {i18n} from '../../src/locales';

const parseLocalTime = text => new Date(text).getTime();
const NOW = parseLocalTime('2026-03-10T12:00');

test.each([
  ['2026-03-10T12:05', 'just now'],
  ['2026-03-10T11:56', '4 minutes ago'],
  ['2026-03-10T10:30', '1 hour ago'],
  ['2026-03-09T23:00', 'yesterday'],
  ['2026-01-03T09:00', '3 January'],
  ['2025-12-12T09:00', '12 December 2025'],
])('the relative time of %s is "%s"', (time, expectedText) => {
  expect(formatRelativeTime(parseLocalTime(time), NOW)).toBe(expectedText);
});

test('days are named by the calendar, not by elapsed hours', () => {
  expect(formatDay(parseLocalTime('2026-03-09T23:59'), NOW)).toBe('Yesterday');
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const pluralRules = jest.replaceProperty(global, 'Intl', {
    NumberFormat: Intl.NumberFormat,
  });
  i18n.services.pluralResolver.clearCache();
  const texts = [0, 1, 1284].map(count => formatCount('words', count));
  pluralRules.restore();
  expect(texts).toEqual(['0 words', '1 word', '1,284 words']);
});

test('a title is interpolated as plain text', () => {
  const name = '<b> & {{name}} $t(common.add)';
  expect(i18n.t('deletion.title', {name})).toBe(`Delete “${name}”?`);
});

test.each([
  [{kind: 'book', number: 2, title: 'Low Water'}, 'Book 2 · Low Water'],
  [{kind: 'act', number: 14, title: 'The Ebb'}, 'Act XIV · The Ebb'],
  [{kind: 'chapter', number: 3, title: 'Salt Tax'}, '3. Salt Tax'],
  [{kind: 'chapter', number: 3, title: 'Chapter 3'}, 'Chapter 3'],
  [{kind: 'book', number: 1, title: 'Book of Tides'}, 'Book 1 · Book of Tides'],
  [
    {kind: 'chapter', number: 4, title: 'Unsorted', isUnsorted: true},
    'Unsorted',
  ],
])('%j is labelled "%s"', (node, expectedLabel) => {
  expect(formatNodeLabel(node)).toBe(expectedLabel);
});

test('a deletion names the contents that go along', () => {
  const act = {chapters: [{}], scenes: [{}, {}], wordCount: 1200};
  expect(buildDeletionMessage(act, [])).toContain(
    'It holds 1 chapter, 2 scenes and 1,200 words.',
  );
});

test('a deletion names whose changes over time go along', () => {
  const changes = ['Ilse', 'Ilse', 'Tam'].map(name => ({entity: {name}}));
  expect(
    buildDeletionMessage({kind: 'scene', wordCount: 0}, changes),
  ).toContain('3 changes over time go with it, for Ilse and Tam.');
});
