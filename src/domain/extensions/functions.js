import {ExtensionFailure} from './limits';
import {checkStringLength} from './size_guard';

const WORD_PATTERN = /[\p{L}\p{M}\p{Nd}]+(?:['-][\p{L}\p{M}\p{Nd}]+)*/gu;

// One call of these can outlast the timeout or fill the memory.
const REFUSED_FUNCTION_NAMES = [
  'eval',
  'formatInteger',
  'fromMillis',
  'now',
  'parseInteger',
  'spread',
  'toMillis',
  'zip',
];

function joinStrings(strings, separator = '') {
  if (strings === undefined) {
    return undefined;
  }
  const textLength = strings.reduce((sum, text) => sum + text.length, 0);
  checkStringLength(textLength + separator.length * (strings.length - 1));
  return strings.join(separator);
}

function replaceText(text, pattern, replacement, limit = Infinity) {
  if (text === undefined || !pattern) {
    return text;
  }
  const parts = text.split(pattern);
  const remainingParts = parts.splice(Math.max(limit, 0) + 1);
  const replacedText = joinStrings(parts, replacement);
  return joinStrings([replacedText, ...remainingParts], pattern);
}

function splitWords(text = '') {
  return text.toLowerCase().replace(/’/g, "'").match(WORD_PATTERN) ?? [];
}

// A JSONata step for each word of a novel would pass the timeout.
function countWords(texts = [], excludedTexts = []) {
  const counts = new Map();
  for (const text of texts) {
    for (const word of splitWords(text)) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  for (const word of excludedTexts.flatMap(text => splitWords(text))) {
    counts.delete(word);
    counts.delete(`${word}'s`);
  }
  return Array.from(counts, ([word, count]) => ({word, count})).sort(
    (left, right) => right.count - left.count,
  );
}

function takeItems(items, count) {
  return items?.slice(0, count);
}

function defineRefusedFunction(name) {
  return {
    name,
    implementation() {
      throw new ExtensionFailure('unsupported', `$${name}`);
    },
  };
}

/** The functions that the sandbox adds to JSONata's own, or puts in their place. */
export const SANDBOX_FUNCTIONS = [
  {name: 'join', implementation: joinStrings, signature: '<a<s>s?:s>'},
  {name: 'replace', implementation: replaceText, signature: '<s-ssn?:s>'},
  {name: 'words', implementation: splitWords, signature: '<s-:a<s>>'},
  {name: 'countWords', implementation: countWords, signature: '<a<s>a<s>?:a>'},
  {name: 'take', implementation: takeItems, signature: '<an:a>'},
  ...REFUSED_FUNCTION_NAMES.map(defineRefusedFunction),
];
