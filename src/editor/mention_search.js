import {findMatches, foldText} from './text_search';

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul put no space after a name.
const UNSPACED_CHARACTER =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
// A run of katakana is one word. The middle dot, U+30FB, separates two.
const KATAKANA_PAIR = /^[\u30a1-\u30fa\u30fc]{2}$/;
// Korean attaches particles to the end of a name, but has a space before it.
const HANGUL_PAIR = /^[\uac00-\ud7af]{2}$/;
const COMBINING_MARK_START = /^\p{M}/u;
const WORD = /[\p{L}\p{M}\p{Nd}]+/gu;
// Runs of common Latin, Greek, Cyrillic, Hebrew and Arabic letters, and single
// letters of South and East Asian scripts. They only select the names worth
// searching for, and match three times as fast as WORD.
const INDEX_KEY =
  /[a-z0-9\u00df-\u00f6\u00f8-\u024f\u03ac-\u03ce\u0430-\u045f\u05d0-\u05ea\u0621-\u064a]+|[\u0900-\u17ff\u3040-\ud7af]/g;
const WORD_END = /[\p{L}\p{M}\p{Nd}]$/u;
const WORD_START = /^[\p{L}\p{M}\p{Nd}]/u;
// The rest of a contraction: "Don't" does not mention Don.
const NEGATION_SUFFIX = /^'t\b/;
// The key of names in other scripts, which are searched for in every text.
const NO_KEY = '';
// A character beyond the basic plane takes two code units.
const CONTEXT_LENGTH = 2;

function getCharactersAround(text, offset) {
  return text.slice(Math.max(0, offset - 1), offset + 1);
}

function isWordBoundary(text, offset) {
  const before = text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
  const after = text.slice(offset, offset + CONTEXT_LENGTH);
  if (!WORD_END.test(before) || !WORD_START.test(after)) {
    return true;
  }
  const characters = getCharactersAround(text, offset);
  return (
    UNSPACED_CHARACTER.test(characters) &&
    !KATAKANA_PAIR.test(characters) &&
    !COMBINING_MARK_START.test(after)
  );
}

function isWholeWord(text, {start, end}) {
  return (
    isWordBoundary(text, start) &&
    isWordBoundary(text, end) &&
    !HANGUL_PAIR.test(getCharactersAround(text, start)) &&
    !NEGATION_SUFFIX.test(text.slice(end, end + 3))
  );
}

function isLowerCase(text) {
  return text === text.toLowerCase();
}

function createPattern(name, entityId) {
  const foldedName = foldText(name);
  const words = foldedName.match(WORD) ?? [];
  return {
    entityId,
    foldedName,
    keys: foldedName.match(INDEX_KEY) ?? [NO_KEY],
    needsCapital: words.length === 1 && !isLowerCase(name),
  };
}

/** Indexes the names of `entries`, each `{id, names}`, for `findMentions`. */
export function createNameIndex(entries) {
  const patternsByKey = new Map();
  let maxNameLength = 0;
  for (const {id, names} of entries) {
    const spellings = names.flatMap(name => [
      name.normalize('NFC'),
      name.normalize('NFD'),
    ]);
    for (const spelling of new Set(spellings)) {
      const pattern = createPattern(spelling, id);
      const [key] = pattern.keys;
      const patterns = patternsByKey.get(key) ?? [];
      patternsByKey.set(key, [...patterns, pattern]);
      maxNameLength = Math.max(maxNameLength, spelling.length);
    }
  }
  return {patternsByKey, maxNameLength};
}

function keepLongestMatches(matches) {
  const mentions = [];
  matches.sort(
    (left, right) => left.start - right.start || right.end - left.end,
  );
  for (const {start, end, entityId} of matches) {
    const previous = mentions[mentions.length - 1];
    if (!previous || start >= previous.end) {
      mentions.push({start, end, entityIds: [entityId]});
    } else if (start === previous.start && end === previous.end) {
      previous.entityIds = [...new Set([...previous.entityIds, entityId])];
    }
  }
  return mentions;
}

/**
 * Returns `[{start, end, entityIds}]` for the whole-word names in `text`, in
 * order. A longer name hides the names inside it. Case is ignored, except that
 * a capitalized one-word name needs a capital: "will" does not mention Will.
 */
export function findMentions(text, {patternsByKey}) {
  const foldedText = foldText(text);
  const isMention = (pattern, range) =>
    isWholeWord(foldedText, range) &&
    !(pattern.needsCapital && isLowerCase(text.slice(range.start, range.end)));
  const textKeys = new Set(foldedText.match(INDEX_KEY)).add(NO_KEY);
  const matches = [...textKeys]
    .filter(key => patternsByKey.has(key))
    .flatMap(key => patternsByKey.get(key))
    .filter(pattern => pattern.keys.every(key => textKeys.has(key)))
    .flatMap(pattern =>
      findMatches(foldedText, pattern.foldedName)
        .filter(range => isMention(pattern, range))
        .map(range => ({...range, entityId: pattern.entityId})),
    );
  return keepLongestMatches(matches);
}

/** Returns the ids of the entities whose name touches `offset`, reading only the text near it. */
export function findEntityIdsAt(text, offset, nameIndex) {
  const radius = nameIndex.maxNameLength + CONTEXT_LENGTH;
  const start = Math.max(0, offset - radius);
  const mention = findMentions(
    text.slice(start, offset + radius),
    nameIndex,
  ).find(range => range.start <= offset - start && offset - start <= range.end);
  return mention?.entityIds ?? [];
}

/** Returns a Map from entity id to `{count, start, end}`, the range being its first mention. */
export function summarizeMentions(text, nameIndex) {
  const summaries = new Map();
  for (const {start, end, entityIds} of findMentions(text, nameIndex)) {
    for (const entityId of entityIds) {
      const summary = summaries.get(entityId) ?? {count: 0, start, end};
      summary.count += 1;
      summaries.set(entityId, summary);
    }
  }
  return summaries;
}
