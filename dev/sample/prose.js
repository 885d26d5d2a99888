const COMMON_WORDS =
  `the the the and and of of to to a a in she he was had her his
that it with for at as on but not they from were into when then there before
would could only still again over under against through`.split(/\s+/);

const CONTENT_WORDS = `water harbour lantern morning ledger window silence road
salt door letter brother stranger winter river market bell tower promise garden
shadow captain island kitchen engine orchard daughter weather bridge candle
walked waited opened remembered carried answered followed counted listened
turned watched believed returned whispered gathered crossed folded noticed
cold narrow patient distant broken careful empty ordinary golden heavy quiet
slowly already almost suddenly together afterwards nevertheless`.split(/\s+/);

const SYLLABLES =
  'al bar cor den el fen gal hal is kel lor mar nor or pel ren sel tor ul ven'.split(
    ' ',
  );
const GENERATED_PARAGRAPH_COUNT = 2003;

// Park and Miller's generator: the same text on every run.
function createRandomInteger() {
  let state = 1;
  return limit => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

function generateParagraphs() {
  const getInteger = createRandomInteger();
  const pickItem = items => items[getInteger(items.length)];
  const repeatCall = (count, create) => Array.from({length: count}, create);

  // Invented words give the text a novel's vocabulary size.
  function createWord() {
    const roll = getInteger(100);
    if (roll < 6) {
      return repeatCall(2 + getInteger(2), () => pickItem(SYLLABLES)).join('');
    }
    return pickItem(roll < 52 ? COMMON_WORDS : CONTENT_WORDS);
  }

  function createSentence() {
    const words = repeatCall(5 + getInteger(16), createWord);
    if (getInteger(40) === 0) {
      words[2] = `*${words[2]}*`;
    }
    const sentence = words
      .join(' ')
      .replace(/^./, letter => letter.toUpperCase());
    return getInteger(5) === 0 ? `“${sentence}?”` : `${sentence}.`;
  }

  return repeatCall(GENERATED_PARAGRAPH_COUNT, () =>
    repeatCall(1 + getInteger(7), createSentence).join(' '),
  );
}

/**
 * Returns a deterministic source of Markdown bodies. Its paragraphs are those of
 * `corpusText` with their lines unwrapped, or generated text by default.
 */
export function createProse(corpusText) {
  const paragraphs = (corpusText?.split(/\n\s*\n/) ?? generateParagraphs())
    .map(paragraph => paragraph.match(/\S+/g))
    .filter(Boolean);
  if (paragraphs.length === 0) {
    throw new RangeError('corpusText contains no words');
  }
  let paragraphIndex = 0;

  return {
    /** Returns the next `wordCount` words as paragraphs, wrapping at the end. */
    takeText(wordCount) {
      const blocks = [];
      for (let remainingCount = wordCount; remainingCount > 0;) {
        const words = paragraphs[paragraphIndex++ % paragraphs.length];
        blocks.push(words.slice(0, remainingCount).join(' '));
        remainingCount -= words.length;
      }
      return `${blocks.join('\n\n')}\n`;
    },
  };
}
