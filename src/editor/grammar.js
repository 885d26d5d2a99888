import {memoizeByIdentity} from './memoize';

// Words that correct prose doubles, in the languages of the presets.
const REPEATABLE_WORDS = new Set(
  (
    'had that is do her no so very ha ho oh ah la bye there now yes well far ' +
    'long many never really ever on in die das der den sie nous vous si dat ' +
    'het je ze zijn was om var det för se que nie tak'
  ).split(' '),
);
const CONSONANT_SOUND =
  /^(?:[bcdfgjklmnpqrstvwyz]|eu|ewe|once|one\b|u[bkrstv][aeiou]|uni(?:[cfoqtv]|son))/;
const VOWEL_SOUND = /^(?:[aeio]|u[mp]|un[^ai]|ugl|hour|hones|hono|heir)/;
const MODAL_VERB = /^(?:could|should|would|must|might)(?:n[’']t)?$/;
const NON_VERB_AFTER_OF =
  /^(?:course|necessity|the|an?|his|her|its|their|our|my|your|this|that|these|those|all|old|late|itself)$/;
const LEADING_WORD = /^[\p{L}’']+/u;
const LEADING_PUNCTUATION = /^[^\p{L}\p{N}]+/u;
const MAX_CACHED_TOKEN_COUNT = 30000;

const wordsByToken = new Map();

/** Returns the lower-case words at the start and at the end of a token. */
function readToken(token) {
  let words = wordsByToken.get(token);
  if (!words) {
    if (wordsByToken.size >= MAX_CACHED_TOKEN_COUNT) {
      wordsByToken.clear();
    }
    const lowerCase = token.toLowerCase();
    words = {
      leading: LEADING_WORD.exec(lowerCase)?.[0] ?? '',
      trailing: lowerCase.replace(LEADING_PUNCTUATION, ''),
    };
    wordsByToken.set(token, words);
  }
  return words;
}

function checkRepeatedWord({word, nextWord, text, nextText}) {
  const isRepeated =
    word === nextWord &&
    !REPEATABLE_WORDS.has(word) &&
    nextText.startsWith(word) &&
    nextText[word.length] !== '-';
  return isRepeated
    ? {rule: 'repeatedWord', length: word.length * 2 + 1, replacement: text}
    : null;
}

function checkArticle({word, text, nextText, isSentenceStart}) {
  // A capital A in mid-sentence is a name, as in "plan A is".
  if ((word !== 'a' && word !== 'an') || (text !== word && !isSentenceStart)) {
    return null;
  }
  if (!/^[a-z]{2}/.test(nextText) || /^(?:and|or|is|in)\b/.test(nextText)) {
    return null;
  }
  const hasConsonantSound = CONSONANT_SOUND.test(nextText);
  const isWrong =
    word === 'a'
      ? !hasConsonantSound && VOWEL_SOUND.test(nextText)
      : hasConsonantSound ||
        (/^h(?!istor|otel|erb)/.test(nextText) && !VOWEL_SOUND.test(nextText));
  const replacement = word === 'a' ? `${text}n` : text[0];
  return isWrong ? {rule: 'article', length: word.length, replacement} : null;
}

function checkModalOf({word, nextWord, text, followingWord}) {
  const isWrong =
    nextWord === 'of' &&
    MODAL_VERB.test(word) &&
    !NON_VERB_AFTER_OF.test(followingWord);
  return isWrong
    ? {rule: 'modalOf', length: word.length + 3, replacement: `${text} have`}
    : null;
}

function checkSpaceBeforeComma({word, text, nextText}) {
  return nextText.startsWith(',') && word !== ''
    ? {
        rule: 'spaceBeforeComma',
        length: word.length + 2,
        replacement: `${text},`,
      }
    : null;
}

const COMMON_RULES = [checkRepeatedWord, checkSpaceBeforeComma];
const ENGLISH_RULES = [...COMMON_RULES, checkArticle, checkModalOf];

/** A cheap test that every rule implies, which skips almost all word pairs. */
function isCandidate(word, nextWord, nextText) {
  return (
    word === nextWord ||
    word === 'a' ||
    word === 'an' ||
    nextWord === 'of' ||
    nextText[0] === ','
  );
}

function findIssues(paragraphText, rules) {
  const tokens = paragraphText.split(' ');
  const issues = [];
  let tokenEnd = -1;
  let nextWords = readToken(tokens[0]);
  for (let index = 0; index < tokens.length - 1; index++) {
    tokenEnd += tokens[index].length + 1;
    const word = nextWords.trailing;
    const nextText = tokens[index + 1];
    nextWords = readToken(nextText);
    const nextWord = nextWords.leading;
    if (word === '' || !isCandidate(word, nextWord, nextText)) {
      continue;
    }
    // The last word of a paragraph may be unfinished: "the the" before "theory".
    if (index === tokens.length - 2 && nextWord.length === nextText.length) {
      continue;
    }
    const start = tokenEnd - word.length;
    const context = {
      word,
      nextWord,
      text: paragraphText.slice(start, tokenEnd),
      nextText,
      followingWord: readToken(tokens[index + 2] ?? '').leading,
      isSentenceStart: index === 0 || /[.!?”’"]$/.test(tokens[index - 1]),
    };
    for (const checkRule of rules) {
      const finding = checkRule(context);
      if (finding) {
        const {rule, length, replacement} = finding;
        const end = start + length;
        const text = paragraphText.slice(start, end);
        const key = `${rule}:${word} ${nextWord}`;
        issues.push({key, rule, start, end, text, replacement});
        break;
      }
    }
  }
  return issues;
}

const findCommonIssues = memoizeByIdentity(block =>
  findIssues(block.text, COMMON_RULES),
);
const findEnglishIssues = memoizeByIdentity(block =>
  findIssues(block.text, ENGLISH_RULES),
);

/**
 * Returns the issues of a layout block as `[{key, rule, start, end, text,
 * replacement}]`, with offsets relative to the block. `rule` is 'repeatedWord',
 * 'spaceBeforeComma', 'article' or 'modalOf'. Equal mistakes share a `key`.
 */
export function findGrammarIssues(block, isEnglish) {
  return isEnglish ? findEnglishIssues(block) : findCommonIssues(block);
}
