import {diffArrays} from 'diff';
import {tokenizeBlock} from './tokens';

// The cost of a diff grows with the square of its edit length.
const MAX_HUNK_EDIT_LENGTH = 150;
const MAX_PARAGRAPH_EDIT_LENGTH = 400;
const MAX_PAIRING_DISTANCE = 12;
const MIN_SIMILARITY = 0.45;
const MAX_SHORT_TOKEN_COUNT = 30;

/** Diffs two lists by key into `[{oldItems, newItems, isCommon}]`, or returns null. */
export function alignItems(oldItems, newItems, getKey, maxEditLength) {
  const parts = diffArrays(oldItems.map(getKey), newItems.map(getKey), {
    maxEditLength,
  });
  if (!parts) {
    return null;
  }
  const sections = [];
  let oldIndex = 0;
  let newIndex = 0;
  for (const {added, removed, count} of parts) {
    const isCommon = !added && !removed;
    if (isCommon || sections[sections.length - 1]?.isCommon !== false) {
      sections.push({oldItems: [], newItems: [], isCommon});
    }
    const section = sections[sections.length - 1];
    if (!added) {
      const items = oldItems.slice(oldIndex, oldIndex + count);
      section.oldItems = section.oldItems.concat(items);
      oldIndex += count;
    }
    if (!removed) {
      const items = newItems.slice(newIndex, newIndex + count);
      section.newItems = section.newItems.concat(items);
      newIndex += count;
    }
  }
  return sections;
}

function createReplacement(oldItems, newItems) {
  return {oldItems, newItems, isCommon: false};
}

/** Returns null if the texts share so little that a word diff would be noise. */
function alignRelatedTokens(oldTokens, newTokens, maxEditLength) {
  const getKey = token => token.key;
  const sections = alignItems(oldTokens, newTokens, getKey, maxEditLength);
  const shorterLength = Math.min(oldTokens.length, newTokens.length);
  if (!sections || shorterLength <= MAX_SHORT_TOKEN_COUNT) {
    return sections;
  }
  const commonCount = sections
    .filter(section => section.isCommon)
    .reduce((total, section) => total + section.newItems.length, 0);
  return commonCount >= MIN_SIMILARITY * shorterLength ? sections : null;
}

function readParagraph(block) {
  const tokens = tokenizeBlock(block);
  const words = tokens.filter(token => token.isWord).map(token => token.key);
  return {tokens, words: new Set(words)};
}

function isSimilar(first, second) {
  let sharedCount = 0;
  first.words.forEach(word => {
    sharedCount += second.words.has(word) ? 1 : 0;
  });
  const meanCount = (first.words.size + second.words.size) / 2;
  return sharedCount >= MIN_SIMILARITY * meanCount;
}

function joinTokens(paragraphs) {
  return paragraphs.flatMap(paragraph => paragraph.tokens);
}

/** Diffs each old paragraph against the next similar new one. */
function alignByParagraph(oldParagraphs, newParagraphs) {
  const sections = [];
  let oldStart = 0;
  let newStart = 0;
  oldParagraphs.forEach((oldParagraph, oldIndex) => {
    const searchEnd = newStart + oldIndex - oldStart + MAX_PAIRING_DISTANCE;
    const distance = newParagraphs
      .slice(newStart, searchEnd)
      .findIndex(newParagraph => isSimilar(oldParagraph, newParagraph));
    const pairSections =
      distance !== -1 &&
      alignRelatedTokens(
        oldParagraph.tokens,
        newParagraphs[newStart + distance].tokens,
        MAX_PARAGRAPH_EDIT_LENGTH,
      );
    if (pairSections) {
      const skippedSection = createReplacement(
        joinTokens(oldParagraphs.slice(oldStart, oldIndex)),
        joinTokens(newParagraphs.slice(newStart, newStart + distance)),
      );
      sections.push(skippedSection, ...pairSections);
      oldStart = oldIndex + 1;
      newStart += distance + 1;
    }
  });
  const remainingSection = createReplacement(
    joinTokens(oldParagraphs.slice(oldStart)),
    joinTokens(newParagraphs.slice(newStart)),
  );
  return [...sections, remainingSection];
}

/**
 * Aligns the tokens of adjacent changed blocks. A light edit is diffed as one
 * text, so that splitting or joining paragraphs changes no word.
 */
export function alignTokens(oldBlocks, newBlocks) {
  const oldParagraphs = oldBlocks.map(readParagraph);
  const newParagraphs = newBlocks.map(readParagraph);
  return (
    alignRelatedTokens(
      joinTokens(oldParagraphs),
      joinTokens(newParagraphs),
      MAX_HUNK_EDIT_LENGTH,
    ) ?? alignByParagraph(oldParagraphs, newParagraphs)
  );
}
