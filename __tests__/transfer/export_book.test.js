import MarkdownIt from 'markdown-it';
import {decodeUtf8} from '../../src/utils/encoding';
import {
  createTestProject,
  getScenePath,
  restartApp,
  typeInScene,
} from '../support/app';
import {exportBook, readZipTexts} from './support/transfer_driver';

const DOCX_OPTIONS = {format: 'docx', authorName: 'Ilse Marrow'};

async function exportMarkdown(store, options) {
  const file = await exportBook(store, {format: 'markdown', ...options});
  return decodeUtf8(file.bytes);
}

/** Resolves to the exported Markdown below the book's and the chapter's heading. */
async function convertToMarkdown(sceneBodies) {
  const {store} = await createTestProject(sceneBodies);
  return (await exportMarkdown(store)).replace(
    '# Book 1\n\n## Chapter 1\n\n',
    '',
  );
}

async function convertToDocx(sceneBodies) {
  const {store} = await createTestProject(sceneBodies);
  return readZipTexts((await exportBook(store, DOCX_OPTIONS)).bytes);
}

function listParagraphTexts(xml) {
  return xml
    .split('</w:p>')
    .map(paragraph => paragraph.replace(/<[^>]*>/g, '').trim())
    .filter(Boolean);
}

describe('Markdown', () => {
  test('scenes follow the titles, with a scene break between them', async () => {
    const {store} = await createTestProject({
      A: '*Ash*.',
      Empty: '',
      B: 'Birch.\r\n',
    });
    expect(await exportMarkdown(store)).toBe(
      '# Book 1\n\n## Chapter 1\n\n*Ash*.\n\n* * *\n\nBirch.\n',
    );
  });

  test('footnotes are renumbered across scenes', async () => {
    expect(
      await convertToMarkdown({
        A: 'A.[^1]\n\n[^1]: First.',
        B: 'B.[^x][^1]\n\n[^1]: Third.\n[^x]: Second.\n\n    More.',
      }),
    ).toBe(
      'A.[^1]\n\n* * *\n\nB.[^2][^3]\n\n[^1]: First.\n\n[^2]: Second.\n\n    More.\n\n[^3]: Third.\n',
    );
  });

  test('literal marker text does not claim the footnote of another scene', async () => {
    const markdown = await convertToMarkdown({
      A: 'A.[^1]\n\n[^1]: Note.',
      B: 'B [^1] \\[^1]',
    });
    expect(markdown).toContain('B \\[^1] \\[^1]');
  });

  test('a footnote without a marker is kept', async () => {
    expect(await convertToMarkdown({A: 'A.\n\n[^old]: Note.'})).toBe(
      'A.\n\n[^1]: Note.\n',
    );
  });

  test('headings nest under their chapter', async () => {
    expect(await convertToMarkdown({A: 'A.', B: '# Dusk\n\nB.'})).toBe(
      'A.\n\n### Dusk\n\nB.\n',
    );
  });

  test('a heading that is the title of its chapter appears once', async () => {
    expect(await convertToMarkdown({A: '# Chapter 1\n\nA.'})).toBe('A.\n');
  });

  test('a title stays text in another Markdown reader', async () => {
    const title = '*A* [b](c) `d` <i> &amp; \\ #';
    const {store, project, book} = await createTestProject({A: 'A.'});
    project.manuscript.renameNode(book.id, title);
    const [, inline] = new MarkdownIt({html: true}).parse(
      await exportMarkdown(store),
      {},
    );
    expect(inline.children).toMatchObject([{type: 'text', content: title}]);
  });

  test('only the chosen chapters are exported', async () => {
    const {store, project, book} = await createTestProject({A: 'Ash.'});
    const {id} = project.manuscript.addChapter(book.acts[0].id, 'Two');
    project.manuscript.addScene(id, 'B', {body: 'Birch.'});
    expect(await exportMarkdown(store, {chapterIds: [id]})).toBe(
      '# Book 1\n\n## Two\n\nBirch.\n',
    );
  });

  test('unsaved text is exported', async () => {
    const {store, project, scenes} = await createTestProject({A: 'Ash'});
    await typeInScene(project, scenes[0].id, 'es');
    expect(await exportMarkdown(store)).toContain('Ashes');
  });

  test('the file is named safely after the book', async () => {
    const {store, project, book} = await createTestProject({A: 'A.'});
    project.manuscript.renameNode(book.id, '../Who? Me/You');
    expect((await exportBook(store, {format: 'markdown'})).fileName).toBe(
      'Who Me You.md',
    );
  });
});

describe('DOCX', () => {
  test('a title page precedes the chapters and their scenes', async () => {
    const parts = await convertToDocx({A: 'Ash & <b>.', B: '\tBirch.'});
    expect(listParagraphTexts(parts['word/document.xml'])).toEqual([
      'Ilse Marrowabout 4 words',
      'Book 1',
      'by Ilse Marrow',
      'Chapter 1',
      'Ash &amp; &lt;b&gt;.',
      '#',
      'Birch.',
    ]);
  });

  test('the running header has the surname, the title and the page number', async () => {
    const parts = await convertToDocx({A: 'Ash.'});
    expect(listParagraphTexts(parts['word/header1.xml'])).toEqual([
      'Marrow / BOOK 1 / PAGE',
    ]);
  });

  test('body text is double-spaced and indented', async () => {
    const parts = await convertToDocx({A: 'Ash.'});
    const [style] = /w:styleId="BodyText".*?<\/w:style>/.exec(
      parts['word/styles.xml'],
    );
    expect(style).toMatch(/w:line="480".*w:firstLine="720"/);
  });

  test('lines with no blank line between them are paragraphs', async () => {
    const parts = await convertToDocx({A: 'Ash.\nBirch.'});
    const texts = listParagraphTexts(parts['word/document.xml']);
    expect(texts.slice(-2)).toEqual(['Ash.', 'Birch.']);
  });

  test('italics are real', async () => {
    const parts = await convertToDocx({A: 'Is *never* late.'});
    expect(parts['word/document.xml']).toMatch(/<w:i\/>(<[^>]*>)+never</);
  });

  test('footnotes are real, and numbered across scenes', async () => {
    const parts = await convertToDocx({
      A: 'A.[^1]\n\n[^1]: First.',
      B: 'B.[^1]\n\n[^1]: *Second*.',
    });
    expect([
      parts['word/document.xml'].match(/(?<=footnoteReference w:id=")\d+/g),
      listParagraphTexts(parts['word/footnotes.xml']),
    ]).toEqual([
      ['1', '2'],
      ['First.', 'Second.'],
    ]);
  });

  test('a control character does not make the XML invalid', async () => {
    const parts = await convertToDocx({A: 'Ash\u000c\u0001.'});
    expect(parts['word/document.xml']).not.toMatch(/(?![\t\n\r])\p{Cc}/u);
  });

  test('comments are left out', async () => {
    const {store, project, scenes} = await createTestProject({A: 'Ash.'});
    project.comments.add({
      id: scenes[0].id,
      comments: [
        {id: 'c', anchorStart: 0, anchorEnd: 3, quote: 'Ash', text: 'Private'},
      ],
    });
    const parts = readZipTexts((await exportBook(store, DOCX_OPTIONS)).bytes);
    expect(Object.values(parts).join()).not.toContain('Private');
  });

  test('the name of the author is remembered', async () => {
    const {store} = await createTestProject({A: 'Ash.'});
    await exportBook(store, DOCX_OPTIONS);
    await store.flush();
    const {project} = await restartApp(store);
    expect(project.projectRecord.data.authorName).toBe('Ilse Marrow');
  });
});

describe.each([
  ['is gone', (projectFs, path) => projectFs.remove(path)],
  [
    'is not UTF-8',
    (projectFs, path) => projectFs.writeBytes(path, Uint8Array.of(0xe9)),
  ],
  ['was emptied', (projectFs, path) => projectFs.write(path, '')],
])('a scene whose file %s', (_, damageFile) => {
  async function createDamagedProject() {
    const {store, projectFs, project, scenes} = await createTestProject({
      A: 'Ash.',
      Bell: 'Birch.',
    });
    await damageFile(projectFs, getScenePath(project, scenes[1].id));
    return store;
  }

  test('stops the export, and is named', async () => {
    await expect(
      exportMarkdown(await createDamagedProject()),
    ).rejects.toMatchObject({
      code: 'exportUnreadable',
      params: {count: 1, title: 'Bell'},
    });
  });

  test('leaves a note if the writer allows gaps', async () => {
    const markdown = await exportMarkdown(await createDamagedProject(), {
      allowsGaps: true,
    });
    expect(markdown).toContain('The scene “Bell” is missing here');
  });
});
