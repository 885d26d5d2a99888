import {i18n} from '../../locales';
import {joinDetails} from '../formatting';

const ROMAN_UNITS = [
  '',
  'I',
  'II',
  'III',
  'IV',
  'V',
  'VI',
  'VII',
  'VIII',
  'IX',
];
const MAX_ROMAN_NUMBER = 39;
const LEADING_NUMERAL = /^(\d+|[IVXL]+)\b/;
const ORDINAL_PREFIXES = Object.fromEntries(
  ['book', 'act', 'chapter'].map(kind => [
    kind,
    i18n.t(`ordinals.${kind}`, {number: ''}).toLowerCase(),
  ]),
);

function formatRomanNumeral(number) {
  if (number > MAX_ROMAN_NUMBER) {
    return String(number);
  }
  return 'X'.repeat(Math.floor(number / 10)) + ROMAN_UNITS[number % 10];
}

/** Returns "Book 2", "Act II", "Chapter 2" or "Scene 2". */
export function formatOrdinal(kind, number) {
  return i18n.t(`ordinals.${kind}`, {
    number: kind === 'act' ? formatRomanNumeral(number) : number,
  });
}

function hasOrdinalInTitle({kind, title}) {
  const prefix = ORDINAL_PREFIXES[kind];
  return (
    title.toLowerCase().startsWith(prefix) &&
    LEADING_NUMERAL.test(title.slice(prefix.length))
  );
}

/**
 * Returns "Book 1 · Low Water", "Act I · The Ebb", "2. Salt Tax" or a scene's
 * title. A title such as "Chapter 2" is not numbered a second time.
 */
export function formatNodeLabel(node) {
  if (node.kind === 'scene' || node.isUnsorted || hasOrdinalInTitle(node)) {
    return node.title;
  }
  return node.kind === 'chapter'
    ? `${node.number}. ${node.title}`
    : joinDetails(formatOrdinal(node.kind, node.number), node.title);
}

/** Returns "Low Water · 2. Salt Tax". */
export function formatSceneLocation(scene) {
  return joinDetails(scene.book.title, formatNodeLabel(scene.chapter));
}
