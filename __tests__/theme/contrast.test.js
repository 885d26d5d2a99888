import fc from 'fast-check';

import {SWATCHES} from '../../src/domain/colors';
import {getContrast} from '../../src/theme/accent';
import {PALETTES} from '../../src/theme/colors';
import {createTheme, resolveThemeName} from '../../src/theme/create_theme';

const MIN_CONTRAST = 4.5;
const THEME_NAMES = Object.keys(PALETTES);
const GROUNDS = ['background', 'surface', 'page', 'fill'];
const TONES = ['accent', 'danger', 'success', 'warning'];

const listPairs = (foreground, grounds) =>
  grounds.map(ground => [foreground, ground]);

const ACCENT_PAIRS = [
  ...listPairs('accent', [...GROUNDS, 'accentBackground']),
  ['onAccent', 'accent'],
];
const TEXT_PAIRS = [
  ...ACCENT_PAIRS,
  ...['text', 'textSecondary'].flatMap(role =>
    listPairs(role, [...GROUNDS, 'accentBackground']),
  ),
  ...TONES.flatMap(tone => listPairs(tone, [...GROUNDS, `${tone}Background`])),
  ['text', 'commentHighlight'],
];

function listUnreadablePairs({colors}, pairs) {
  return pairs.filter(
    ([foreground, ground]) =>
      getContrast(colors[foreground], colors[ground]) < MIN_CONTRAST,
  );
}

describe.each(THEME_NAMES)('the %s theme', themeName => {
  test('gives every text colour 4.5:1 on its grounds', () => {
    expect(listUnreadablePairs(createTheme(themeName), TEXT_PAIRS)).toEqual([]);
  });

  test('keeps all text readable with any custom accent', () => {
    const hexColor = fc
      .integer({min: 0, max: 0xffffff})
      .map(value => `#${value.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(hexColor, accent => {
        expect(
          listUnreadablePairs(createTheme(themeName, accent), TEXT_PAIRS),
        ).toEqual([]);
      }),
      {seed: 1, examples: [['#ffffff'], ['#000000'], ['#ffff00']]},
    );
  });
});

test('initials are readable on every swatch', () => {
  const {onSwatch} = createTheme('light').colors;
  expect(
    SWATCHES.filter(swatch => getContrast(onSwatch, swatch) < MIN_CONTRAST),
  ).toEqual([]);
});

test('a custom accent that is already readable is kept', () => {
  expect(createTheme('light', '#1a3c8c').colors.accent).toBe('#1a3c8c');
});

test('the system setting follows the system colour scheme', () => {
  expect(resolveThemeName('system', 'dark')).toBe('dark');
  expect(resolveThemeName('system', null)).toBe('light');
});

test('a chosen theme ignores the system colour scheme', () => {
  expect(resolveThemeName('sepia', 'dark')).toBe('sepia');
});
