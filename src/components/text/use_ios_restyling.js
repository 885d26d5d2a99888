import {useState} from 'react';
import {Platform} from 'react-native';

import {memoizeByIdentity} from '../../editor/memoize';

// Characters outside the scripts and punctuation that the manuscript font has.
const FALLBACK_FONT_CHARACTER =
  /[^\t\n -\u052f\u1e00-\u1fff\u2010-\u2027\u2030-\u20bf]/;
// iOS lays it out as a newline, and it has the same length.
const PARAGRAPH_SEPARATOR = '\u2029';

const usesFallbackFont = memoizeByIdentity(({text}) =>
  FALLBACK_FONT_CHARACTER.test(text),
);
const hasParagraphSeparator = memoizeByIdentity(({text}) =>
  text.includes(PARAGRAPH_SEPARATOR),
);
const getStyleKey = memoizeByIdentity(({style, runs}) =>
  JSON.stringify([style, runs.map(run => run.styles)]),
);

/** Whether going from `previous` to `next` changes styles but no text. */
function isStyleOnlyUpdate(previous, next) {
  return (
    previous.length === next.length &&
    next.every(({text}, index) => text === previous[index].text)
  );
}

/**
 * Whether an edit began or ended a run, as typing after Italic does. A paragraph
 * in a fallback font is left out, because new text would end its composition.
 */
function hasNewRuns(previous, next) {
  return (
    previous.length === next.length &&
    next.some(
      (paragraph, index) =>
        !usesFallbackFont(paragraph) &&
        getStyleKey(paragraph) !== getStyleKey(previous[index]),
    )
  );
}

/**
 * Once its text has a fallback font, such as an emoji's, the iOS input ignores
 * every update whose text equals its own. To show new styles then, one newline
 * alternates with U+2029, which keeps the keyboard and the scroll position. A
 * text without such a newline is remounted.
 *
 * Returns:
 * - `hasFallbackFont`: true on iOS only.
 * - `firstSeparatorText`: the empty line after the first paragraph.
 * - `remountKey`: the input's key.
 * - `normalizeText(nativeText)`: the text with that newline restored.
 */
export function useIosRestyling(paragraphs, getRunStyle) {
  const isIos = Platform.OS === 'ios';
  const hasFallbackFont = isIos && paragraphs.some(usesFallbackFont);
  const isSeparatorFree = isIos && !paragraphs.some(hasParagraphSeparator);
  const [state, setState] = useState({
    paragraphs,
    getRunStyle,
    isAlternate: false,
    remountKey: 0,
  });

  if (
    isIos &&
    (state.paragraphs !== paragraphs || state.getRunStyle !== getRunStyle)
  ) {
    const newState = {...state, paragraphs, getRunStyle};
    if (hasFallbackFont) {
      const isStyleOnly = isStyleOnlyUpdate(state.paragraphs, paragraphs);
      if (!isSeparatorFree || paragraphs.length === 1) {
        newState.remountKey += Number(isStyleOnly);
      } else if (isStyleOnly || hasNewRuns(state.paragraphs, paragraphs)) {
        newState.isAlternate = !state.isAlternate;
      }
    }
    setState(newState);
  }

  return {
    hasFallbackFont,
    firstSeparatorText:
      isSeparatorFree && state.isAlternate ? PARAGRAPH_SEPARATOR : '\n',
    remountKey: state.remountKey,
    normalizeText: nativeText =>
      isSeparatorFree
        ? nativeText.replaceAll(PARAGRAPH_SEPARATOR, '\n')
        : nativeText,
  };
}
