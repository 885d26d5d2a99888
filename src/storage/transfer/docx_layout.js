import {AlignmentType, LineRuleType} from 'docx';

// Standard manuscript format. Lengths are in twips, font sizes in half-points.
export const INCH = 1440;
const FONT = {font: 'Times New Roman', size: 24};
const SINGLE_SPACING = {line: 240, lineRule: LineRuleType.AUTO};
const DOUBLE_SPACING = {line: 480, lineRule: LineRuleType.AUTO};
const PAGE_SIZES = {
  letter: {width: 8.5 * INCH, height: 11 * INCH},
  a4: {width: 11906, height: 16838},
};

/** The ids of the paragraph styles. */
export const STYLE = {
  body: 'BodyText',
  quote: 'Quote',
  centered: 'Centered',
  title: 'Title',
  chapterHeading: 'Heading1',
  heading: 'Heading2',
};

/** Returns the page properties for `paperSize`, 'letter' or 'a4'. */
export function createPage(paperSize) {
  return {
    size: PAGE_SIZES[paperSize],
    margin: {top: INCH, right: INCH, bottom: INCH, left: INCH},
  };
}

function createCenteredStyle(paragraph, run) {
  return {
    run: {...FONT, color: '000000', ...run},
    paragraph: {
      alignment: AlignmentType.CENTER,
      ...paragraph,
      spacing: {...DOUBLE_SPACING, ...paragraph.spacing},
    },
  };
}

/** Returns the document's styles. `language` selects the proofing language. */
export function createStyles(language) {
  return {
    default: {
      document: {
        run: {...FONT, language: {value: language}},
        paragraph: {spacing: SINGLE_SPACING},
      },
      title: createCenteredStyle({spacing: {before: 3 * INCH}}),
      heading1: createCenteredStyle({
        keepNext: true,
        outlineLevel: 0,
        spacing: {before: 2 * INCH, after: INCH / 3},
      }),
      heading2: createCenteredStyle(
        {keepNext: true, outlineLevel: 1},
        {bold: true},
      ),
    },
    paragraphStyles: [
      {id: 'Normal', name: 'Normal', quickFormat: true},
      {
        id: STYLE.body,
        name: 'Body Text',
        basedOn: 'Normal',
        quickFormat: true,
        paragraph: {spacing: DOUBLE_SPACING, indent: {firstLine: INCH / 2}},
      },
      {
        id: STYLE.quote,
        name: 'Quote',
        basedOn: 'Normal',
        paragraph: {
          spacing: DOUBLE_SPACING,
          indent: {left: INCH / 2, right: INCH / 2},
        },
      },
      {
        id: STYLE.centered,
        name: 'Centered',
        basedOn: 'Normal',
        ...createCenteredStyle({}),
      },
    ],
  };
}
