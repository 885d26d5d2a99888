import fc from 'fast-check';
import {FAILSAFE_SCHEMA, load} from 'js-yaml';
import {parsePlainYaml} from '../../src/storage/plain_yaml';

const scalarArbitrary = fc
  .array(fc.constantFrom(...'aaab0_żЖ  -.-:#,', 'null'), {
    minLength: 1,
    maxLength: 4,
  })
  .map(pieces => pieces.join(''));

const joinItems = (itemArbitrary, separator) =>
  fc
    .array(itemArbitrary, {minLength: 1, maxLength: 2})
    .map(items => items.join(separator));

const createPairs = (valueArbitrary, separator) =>
  joinItems(
    fc
      .tuple(fc.constantFrom('id', 'tags', 'year', 'null'), valueArbitrary)
      .map(pair => pair.join(': ')),
    separator,
  );

const yamlArbitrary = createPairs(
  fc.oneof(
    scalarArbitrary,
    joinItems(scalarArbitrary, ', ').map(text => `[${text}]`),
    createPairs(scalarArbitrary, ', ').map(text => `{${text}}`),
  ),
  '\n',
).map(text => `${text}\n`);

test('reads a header as Deckle writes it', () => {
  expect(
    parsePlainYaml('title: Low Water\nstoryDate: {year: -3}\ntags: [a, b]\n'),
  ).toEqual({title: 'Low Water', storyDate: {year: '-3'}, tags: ['a', 'b']});
});

test('agrees with js-yaml on every header that it accepts', () => {
  fc.assert(
    fc.property(yamlArbitrary, yaml => {
      const values = parsePlainYaml(yaml);
      fc.pre(values !== null);
      expect(values).toEqual(load(yaml, {schema: FAILSAFE_SCHEMA}));
    }),
    {seed: 1, numRuns: 500},
  );
});
