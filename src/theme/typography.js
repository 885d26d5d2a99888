/**
 * Font families by PostScript name, which selects the same file on iOS and
 * Android. Never combine one with `fontWeight` or `fontStyle`.
 */
export const FONTS = {
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifBold: 'Literata-Bold',
  serifBoldItalic: 'Literata-BoldItalic',
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansSemiBold: 'Inter-SemiBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight) {
  return {fontFamily, fontSize, lineHeight};
}

/** Text styles, without colour. The keys are the variants of `<Text>`. */
export const TYPOGRAPHY = {
  screenTitle: createTextStyle(FONTS.serifBold, 30, 38),
  title: createTextStyle(FONTS.serifBold, 22, 29),
  cardTitle: createTextStyle(FONTS.serifBold, 17, 23),
  manuscript: createTextStyle(FONTS.serif, 18, 29),
  manuscriptHeading: createTextStyle(FONTS.serifBold, 23, 32),
  blockQuote: createTextStyle(FONTS.serif, 16, 26),
  excerpt: createTextStyle(FONTS.serif, 15, 23),
  quote: createTextStyle(FONTS.serifItalic, 15, 23),
  headerTitle: createTextStyle(FONTS.sansSemiBold, 17, 22),
  compactHeaderTitle: createTextStyle(FONTS.sansSemiBold, 15, 18),
  button: createTextStyle(FONTS.sansSemiBold, 16, 20),
  input: createTextStyle(FONTS.sans, 16, 22),
  body: createTextStyle(FONTS.sans, 15, 20),
  bodyMedium: createTextStyle(FONTS.sansMedium, 15, 20),
  bodyStrong: createTextStyle(FONTS.sansSemiBold, 15, 20),
  label: createTextStyle(FONTS.sansMedium, 14, 18),
  caption: createTextStyle(FONTS.sans, 13, 18),
  captionStrong: createTextStyle(FONTS.sansSemiBold, 13, 18),
  small: createTextStyle(FONTS.sans, 12, 16),
  smallMedium: createTextStyle(FONTS.sansMedium, 12, 16),
  tabLabel: createTextStyle(FONTS.sansMedium, 11, 14),
  sectionLabel: {
    ...createTextStyle(FONTS.sansSemiBold, 12, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};
