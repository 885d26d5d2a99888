import {useMemo} from 'react';
import {FONTS, TYPOGRAPHY, useTheme} from '../../theme';

const PARAGRAPH_GAP_RATIO = 0.75;

const TYPOGRAPHY_BY_PARAGRAPH_STYLE = {
  body: TYPOGRAPHY.manuscript,
  heading: TYPOGRAPHY.manuscriptHeading,
  quote: TYPOGRAPHY.blockQuote,
  sceneBreak: {...TYPOGRAPHY.manuscript, textAlign: 'center'},
};

function getFontFamily(paragraphStyle, runStyles) {
  const isBold = paragraphStyle === 'heading' || runStyles.includes('bold');
  if (runStyles.includes('italic')) {
    return isBold ? FONTS.serifBoldItalic : FONTS.serifItalic;
  }
  return isBold ? FONTS.serifBold : FONTS.serif;
}

function createDecorationStyles(colors) {
  return {
    underline: {textDecorationLine: 'underline'},
    footnote: {color: colors.accent},
    comment: {backgroundColor: colors.commentHighlight},
    // Android draws every underline solid, so the tint tells an issue from a mark.
    grammarIssue: {
      backgroundColor: colors.dangerBackground,
      textDecorationLine: 'underline',
      textDecorationStyle: 'dotted',
      textDecorationColor: colors.danger,
    },
    match: {backgroundColor: colors.accentBackground},
    currentMatch: {backgroundColor: colors.accent, color: colors.onAccent},
    added: {
      color: colors.success,
      backgroundColor: colors.successBackground,
      textDecorationLine: 'underline',
    },
    removed: {
      color: colors.danger,
      backgroundColor: colors.dangerBackground,
      textDecorationLine: 'line-through',
    },
    reformatted: {backgroundColor: colors.warningBackground},
  };
}

function createManuscriptStyles(colors, fontSize) {
  const scale = fontSize / TYPOGRAPHY.manuscript.fontSize;
  const decorationStyles = createDecorationStyles(colors);
  const styleByKey = new Map();

  function createRunStyle(paragraphStyle, runStyles) {
    const typography = TYPOGRAPHY_BY_PARAGRAPH_STYLE[paragraphStyle];
    const isMuted = ['quote', 'sceneBreak'].includes(paragraphStyle);
    return Object.assign(
      {
        ...typography,
        fontFamily: getFontFamily(paragraphStyle, runStyles),
        fontSize: Math.round(typography.fontSize * scale),
        lineHeight: Math.round(typography.lineHeight * scale),
        color: isMuted ? colors.textSecondary : colors.text,
      },
      ...runStyles.map(name => decorationStyles[name]),
    );
  }

  function getRunStyle(paragraphStyle, runStyles) {
    const key = `${paragraphStyle}:${runStyles.join()}`;
    if (!styleByKey.has(key)) {
      styleByKey.set(key, createRunStyle(paragraphStyle, runStyles));
    }
    return styleByKey.get(key);
  }

  const paragraphGap = Math.round(fontSize * PARAGRAPH_GAP_RATIO);
  // A letter typed at the start of a paragraph has this style until it is redrawn.
  const separatorStyle = {...getRunStyle('body', []), lineHeight: paragraphGap};
  return {getRunStyle, separatorStyle, paragraphGap};
}

/**
 * Returns the page's text styles at `fontSize`: `getRunStyle(paragraphStyle,
 * runStyles)`, `separatorStyle` and `paragraphGap`. Equal runs share one object.
 */
export function useManuscriptStyles(fontSize) {
  const {colors} = useTheme();
  return useMemo(
    () => createManuscriptStyles(colors, fontSize),
    [colors, fontSize],
  );
}
