import {syllable} from 'syllable';
import {memoizeByIdentity} from './memoize';
import {splitWords} from './word_count';

const MIN_READABILITY_WORD_COUNT = 100;
const MAX_CACHED_WORD_COUNT = 30000;
const SENTENCE_END = /[.!?…]["'”’»)\]]*$/;
const ABBREVIATION = /^(?:Mrs?|Ms|Dr|St|Prof|[A-HJ-Z])\.$/;

// `syllable` runs dozens of regular expressions per word.
const measurementByWord = new Map();

function measureWord(word) {
  let measurement = measurementByWord.get(word);
  if (!measurement) {
    if (measurementByWord.size >= MAX_CACHED_WORD_COUNT) {
      measurementByWord.clear();
    }
    measurement = {
      syllableCount: syllable(word),
      isSentenceEnd: SENTENCE_END.test(word) && !ABBREVIATION.test(word),
    };
    measurementByWord.set(word, measurement);
  }
  return measurement;
}

const measureBlock = memoizeByIdentity(block => {
  const words = splitWords(block.proseText);
  let syllableCount = 0;
  let sentenceCount = 0;
  for (let index = 0; index < words.length; index++) {
    const measurement = measureWord(words[index]);
    syllableCount += measurement.syllableCount;
    if (measurement.isSentenceEnd || index === words.length - 1) {
      sentenceCount++;
    }
  }
  return {syllableCount, sentenceCount};
});

/** Returns the reading time in whole minutes, rounded up. */
export function getReadingMinutes(wordCount, wordsPerMinute) {
  return Math.ceil(wordCount / wordsPerMinute);
}

/** Returns the rounded Flesch reading ease, or null below 100 words. */
export function getReadability({blocks, wordCount}) {
  if (wordCount < MIN_READABILITY_WORD_COUNT) {
    return null;
  }
  let syllableCount = 0;
  let sentenceCount = 0;
  for (let index = 0; index < blocks.length; index++) {
    const measurement = measureBlock(blocks[index]);
    syllableCount += measurement.syllableCount;
    sentenceCount += measurement.sentenceCount;
  }
  return Math.round(
    206.835 -
      1.015 * (wordCount / sentenceCount) -
      84.6 * (syllableCount / wordCount),
  );
}
