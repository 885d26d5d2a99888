import {NO_BREAK_SPACE} from './punctuation_presets';

/**
 * A rule takes the paragraph's text `before` one typed `character` and returns
 * null, or `{removedCount, text}`: the last `removedCount` characters of
 * `before`, and the typed character, are replaced with `text`.
 */

const APOSTROPHE = '’';
// iOS Smart Punctuation curls a quote before the app receives it.
const DOUBLE_QUOTE_KEYS = '"“”„';
const SINGLE_QUOTE_KEYS = "'‘’‚";
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const DASH = /[-–—]/;

function substitute(text, removedCount = 0) {
  return {removedCount, text};
}

function isQuoteOpen(before, [opening, closing], ignoresPossessives = false) {
  const openingIndex = before.lastIndexOf(opening);
  if (openingIndex === -1) {
    return false;
  }
  const quotedText = before.slice(openingIndex + 1);
  if (closing !== APOSTROPHE) {
    return !quotedText.includes(closing);
  }
  const text = ignoresPossessives ? quotedText.replace(/s’ /g, '') : quotedText;
  return !/’(?![\p{L}\p{N}])/u.test(text);
}

function isOpeningPosition(before, quotes, preset) {
  const previous = before.slice(-1);
  if (DASH.test(previous)) {
    return !isQuoteOpen(before, quotes, true);
  }
  const openingQuotes = [
    preset.primaryQuotes[0],
    preset.singleKeyQuotes[0],
    preset.nestedQuotes?.[0],
  ];
  return /^[\s([{¿¡]?$/.test(previous) || openingQuotes.includes(previous);
}

function closePrimaryQuote(before, {primaryQuotes, hasFrenchSpacing}) {
  return hasFrenchSpacing
    ? substitute(NO_BREAK_SPACE + primaryQuotes[1], /\s$/.test(before) ? 1 : 0)
    : substitute(primaryQuotes[1]);
}

function replaceDoubleQuote(before, character, preset) {
  const {primaryQuotes, nestedQuotes, hasFrenchSpacing} = preset;
  if (hasFrenchSpacing && character === '»') {
    return closePrimaryQuote(before, preset);
  }
  const isFrenchOpening = hasFrenchSpacing && character === '«';
  if (!isFrenchOpening && !DOUBLE_QUOTE_KEYS.includes(character)) {
    return null;
  }
  if (nestedQuotes && isQuoteOpen(before, nestedQuotes)) {
    const isOpening = isOpeningPosition(before, nestedQuotes, preset);
    return substitute(nestedQuotes[isOpening ? 0 : 1]);
  }
  if (!isFrenchOpening && !isOpeningPosition(before, primaryQuotes, preset)) {
    return closePrimaryQuote(before, preset);
  }
  if (nestedQuotes && isQuoteOpen(before, primaryQuotes)) {
    return substitute(nestedQuotes[0]);
  }
  return substitute(
    primaryQuotes[0] + (hasFrenchSpacing ? NO_BREAK_SPACE : ''),
  );
}

function replaceSingleQuote(before, character, preset) {
  if (!SINGLE_QUOTE_KEYS.includes(character)) {
    return null;
  }
  const quotes = preset.singleKeyQuotes;
  if (isOpeningPosition(before, quotes, preset)) {
    return substitute(quotes[0]);
  }
  return substitute(isQuoteOpen(before, quotes) ? quotes[1] : APOSTROPHE);
}

/** A letter after a closing single quote shows that it was an apostrophe. */
function restoreApostrophe(before, character, {singleKeyQuotes}) {
  const isInsideWord =
    before.endsWith(singleKeyQuotes[1]) &&
    WORD_CHARACTER.test(character) &&
    WORD_CHARACTER.test(before.slice(-2, -1));
  return isInsideWord ? substitute(APOSTROPHE + character, 1) : null;
}

/** Turns the opening quote of ’90s or ’em into an apostrophe. */
function restoreElision(before, character, preset) {
  const recentText = before.slice(-7);
  const quoteIndex = recentText.lastIndexOf(preset.singleKeyQuotes[0]);
  if (quoteIndex === -1) {
    return null;
  }
  const word = recentText.slice(quoteIndex + 1);
  const isYear = /^\d\d$/.test(word);
  const isWordEnd = /[\s.,;:!?-]/.test(character);
  // Where single quotes mark dialogue, ‘20 may begin a sentence.
  const isElision =
    (isYear && character === 's') ||
    (isYear && isWordEnd && !preset.nestedQuotes) ||
    (isWordEnd && preset.elisions?.test(word));
  if (isElision) {
    return substitute(APOSTROPHE + word + character, word.length + 1);
  }
  const isElidedAnd = word === 'n' && SINGLE_QUOTE_KEYS.includes(character);
  return isElidedAnd ? substitute(`${APOSTROPHE}n${APOSTROPHE}`, 2) : null;
}

function replaceDash(before, character, {dash, dialogueDash}) {
  if (character === ' ' && before === '-') {
    return substitute(dialogueDash, 1);
  }
  if (character === '-' && DASH.test(before.slice(-1))) {
    return substitute(before.endsWith('-') ? dash : '—', 1);
  }
  return null;
}

function replaceEllipsis(before, character) {
  return character === '.' && before.endsWith('..') ? substitute('…', 2) : null;
}

function addFrenchSpacing(before, character, {hasFrenchSpacing}) {
  if (!hasFrenchSpacing) {
    return null;
  }
  const recentText = before.slice(-2);
  if (character === ' ' && /[«—]\u00a0/.test(recentText)) {
    return substitute('');
  }
  if (character === '/' && recentText === `${NO_BREAK_SPACE}:`) {
    return substitute(':/', 2);
  }
  if (!';:!?'.includes(character)) {
    return null;
  }
  if (/\S /.test(recentText)) {
    return substitute(NO_BREAK_SPACE + character, 1);
  }
  const isTime = character === ':' && /\d$/.test(recentText);
  return !isTime && /[\p{L}\p{N}»”)…]$/u.test(recentText)
    ? substitute(NO_BREAK_SPACE + character)
    : null;
}

const RULES = [
  restoreElision,
  replaceDoubleQuote,
  replaceSingleQuote,
  restoreApostrophe,
  replaceDash,
  replaceEllipsis,
  addFrenchSpacing,
];

/** Returns the substitution for `character` typed after `before`, or null. */
export function findSubstitution(before, character, preset) {
  for (const rule of RULES) {
    const substitution = rule(before, character, preset);
    if (substitution) {
      return substitution;
    }
  }
  return null;
}
