import {
  AlignmentType,
  Document,
  FootnoteReferenceRun,
  Header,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  TabStopType,
  TextRun,
} from 'docx';
import {unwrapText} from '../../editor/display_text';
import {parseInline} from '../../editor/markdown/inline_parser';
import {parseBody} from '../../editor/markdown/parse_body';
import {createPage, createStyles, INCH, STYLE} from './docx_layout';
import {joinScenes} from './manuscript_outline';
import {getHeadingTitle} from './titles';

const SCENE_BREAK_MARK = '#';
const MAX_HEADER_TITLE_LENGTH = 40;

function createTextRun({text, marks}) {
  if (text === '\n') {
    return new TextRun({break: 1});
  }
  return new TextRun({
    text,
    ...(marks.includes('bold') && {bold: true}),
    ...(marks.includes('italic') && {italics: true}),
    ...(marks.includes('underline') && {underline: {}}),
  });
}

function createFootnote(text) {
  const paragraphs = ` ${text}`.split(/\n{2,}/).map(paragraph => {
    const runs = parseInline(paragraph.split('\n'), () => false).map(run => ({
      marks: run.marks,
      text: run.kind === 'lineBreak' ? '\n' : unwrapText(run.text),
    }));
    return new Paragraph({children: runs.map(createTextRun)});
  });
  return {children: paragraphs};
}

/** Converts the runs of a block, and adds their footnotes to `footnotes`. */
function createRuns(runs, footnotes) {
  return runs.map((run, index) => {
    if (run.footnote) {
      const number = footnotes.push(createFootnote(run.footnote.text));
      return new FootnoteReferenceRun(number);
    }
    // The paragraph's style indents it; a typed indent would double that.
    const text = index === 0 ? run.text.replace(/^[ \t]+/, '') : run.text;
    return createTextRun({...run, text});
  });
}

function splitLines(runs) {
  const lines = [[]];
  for (const run of runs) {
    if (run.text === '\n') {
      lines.push([]);
    } else {
      lines[lines.length - 1].push(run);
    }
  }
  return lines;
}

// Each line is a paragraph, because many writers put no blank line between two.
function createParagraphs({style, runs}, footnotes) {
  if (style === 'sceneBreak') {
    return [new Paragraph({style: STYLE.centered, text: SCENE_BREAK_MARK})];
  }
  return splitLines(runs).map(
    line =>
      new Paragraph({
        style: STYLE[style],
        children: createRuns(line, footnotes),
      }),
  );
}

function createChapter({title, bodies}, footnotes) {
  const blocks = joinScenes(bodies.map(parseBody));
  const isTitleInText = title !== '' && getHeadingTitle(blocks[0]) === title;
  const titleRuns = isTitleInText
    ? blocks.shift().runs
    : [{text: title, marks: []}];
  const heading = new Paragraph({
    style: STYLE.chapterHeading,
    pageBreakBefore: true,
    children: createRuns(titleRuns, footnotes),
  });
  return [
    heading,
    ...blocks.flatMap(block => createParagraphs(block, footnotes)),
  ];
}

function createTitlePage(title, page, {authorName, byline, wordCountLabel}) {
  const textWidth = page.size.width - 2 * INCH;
  return [
    new Paragraph({
      tabStops: [{type: TabStopType.RIGHT, position: textWidth}],
      children: [
        new TextRun({children: [authorName, new Tab(), wordCountLabel]}),
      ],
    }),
    new Paragraph({
      style: STYLE.title,
      children: [new TextRun({text: title, allCaps: true})],
    }),
    new Paragraph({style: STYLE.centered, text: byline}),
  ];
}

/** Returns the running header: "Surname / TITLE / page number". */
function createHeader(title, authorName) {
  const names = authorName.replace(/,? (Jr|Sr|II|III|IV)\.?$/, '').split(/\s+/);
  const characters = Array.from(title);
  const shortTitle =
    characters.length > MAX_HEADER_TITLE_LENGTH
      ? `${characters.slice(0, MAX_HEADER_TITLE_LENGTH).join('').trim()}…`
      : title;
  const paragraph = new Paragraph({
    alignment: AlignmentType.RIGHT,
    children: [
      new TextRun(`${names.pop()} / ${shortTitle.toUpperCase()} / `),
      new TextRun({children: [PageNumber.CURRENT]}),
    ],
  });
  return new Header({children: [paragraph]});
}

/**
 * Resolves to the bytes of `manuscript` as DOCX in standard manuscript format.
 * `options` is `{authorName, byline, wordCountLabel, language, paperSize,
 * onProgress}`. `onProgress` is awaited, and receives null before packing,
 * which is one synchronous step.
 */
export async function createDocxManuscript({title, chapters}, options) {
  const {authorName, language, paperSize, onProgress} = options;
  const page = createPage(paperSize);
  const footnotes = [];
  const chapterParagraphs = [];
  for (const [index, chapter] of chapters.entries()) {
    await onProgress({completedCount: index, totalCount: chapters.length});
    chapterParagraphs.push(createChapter(chapter, footnotes));
  }
  await onProgress(null);
  const wordDocument = new Document({
    title,
    creator: authorName,
    lastModifiedBy: authorName,
    styles: createStyles(language),
    footnotes: Object.fromEntries(
      footnotes.map((footnote, index) => [index + 1, footnote]),
    ),
    sections: [
      {properties: {page}, children: createTitlePage(title, page, options)},
      {
        properties: {page: {...page, pageNumbers: {start: 1}}},
        headers: {default: createHeader(title, authorName)},
        children: chapterParagraphs.flat(),
      },
    ],
  });
  // Packing uses TextEncoder, which Hermes has, and no Worker, stream or timer.
  return new Uint8Array(await Packer.toArrayBuffer(wordDocument));
}
