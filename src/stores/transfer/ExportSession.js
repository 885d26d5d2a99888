import {AppError} from '../../domain/app_error';
import {parseName} from '../../domain/names';
import {i18n} from '../../locales';
import {createDisplayStem} from '../../storage/file_names';
import {joinPath} from '../../storage/paths';
import {createDocxManuscript} from '../../storage/transfer/docx_export';
import {formatMarkdownManuscript} from '../../storage/transfer/markdown_export';
import {runInStagingDirectory} from '../../storage/transfer/staging';
import {createProjectZip} from '../../storage/transfer/zip_export';
import {readManuscript} from './read_manuscript';
import {saveProject} from './save_project';
import {TransferTask} from './TransferTask';

const FILE_TYPES = {
  docx: {
    extension: 'docx',
    mimeType:
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
  markdown: {extension: 'md', mimeType: 'text/markdown'},
  zip: {extension: 'zip', mimeType: 'application/zip'},
};
const NOVEL_WORD_COUNT = 20000;

/** Rounds as a title page does: to hundreds, and for a novel to thousands. */
function roundWordCount(wordCount) {
  const step = wordCount < NOVEL_WORD_COUNT ? 100 : 1000;
  return wordCount < step ? wordCount : Math.round(wordCount / step) * step;
}

/**
 * Exports from the open project. Each method resolves to the name of the saved
 * file, or to null after a cancellation or a failure, which is in `task.error`.
 */
export class ExportSession {
  task = new TransferTask();

  constructor(root) {
    this.root = root;
    this.project = root.project;
  }

  /** Saves the project's files as a ZIP, and records the time. */
  exportProject() {
    const {project, task} = this;
    return task.run('packing', async () => {
      await saveProject(project);
      const rootName = createDisplayStem(project.name);
      const bytes = await project.queue.runWrite(() =>
        createProjectZip(project.directory, rootName, task.reportProgress),
      );
      const fileName = await this.saveFile(project.name, 'zip', bytes);
      if (fileName) {
        const lastExportedAt = new Date().toISOString();
        project.projectRecord.update(data => ({...data, lastExportedAt}));
      }
      return fileName;
    });
  }

  /**
   * Saves a book as one file. `format` is 'markdown' or 'docx', which needs
   * `authorName`. `chapterIds` defaults to all. See readManuscript for `allowsGaps`.
   */
  exportBook({bookId, chapterIds, format, authorName, allowsGaps = false}) {
    const {project, task} = this;
    return task.run('reading', async () => {
      await project.waitUntilIdle();
      await project.flush();
      const book = project.manuscript.requireNode(bookId, 'book');
      const chapters = this.listChapters(book, chapterIds);
      if (chapters.length === 0) {
        throw new AppError('exportNoChapters');
      }
      if (format === 'docx') {
        this.rememberAuthorName(parseName(authorName));
      }
      const manuscript = await readManuscript(project, book, chapters, {
        allowsGaps,
        onProgress: task.reportProgress,
      });
      await task.startPhase('formatting');
      const content =
        format === 'docx'
          ? await this.createDocx(manuscript, chapters)
          : formatMarkdownManuscript(manuscript);
      return this.saveFile(book.title, format, content);
    });
  }

  /** Returns the chosen chapters in the book's order; all without `chapterIds`. */
  listChapters(book, chapterIds) {
    return book.chapters.filter(({id}) => chapterIds?.includes(id) ?? true);
  }

  rememberAuthorName(authorName) {
    const {projectRecord} = this.project;
    if (authorName !== projectRecord.data.authorName) {
      projectRecord.update(data => ({...data, authorName}));
    }
  }

  createDocx(manuscript, chapters) {
    const {authorName} = this.project.projectRecord.data;
    const language = this.root.settings.punctuationPreset;
    const wordCount = chapters.reduce(
      (total, chapter) => total + chapter.wordCount,
      0,
    );
    return createDocxManuscript(manuscript, {
      authorName,
      byline: i18n.t('export.byline', {authorName}),
      wordCountLabel: i18n.t('export.approximateWords', {
        count: roundWordCount(wordCount),
      }),
      language,
      paperSize: language === 'en-US' ? 'letter' : 'a4',
      onProgress: this.task.reportProgress,
    });
  }

  /** Offers `content`, text or bytes, in the system's save dialog. */
  async saveFile(title, format, content) {
    const {projectFs, documentPicker} = this.root.services;
    const {extension, mimeType} = FILE_TYPES[format];
    const fileName = `${createDisplayStem(title)}.${extension}`;
    await this.task.startPhase('saving');
    return runInStagingDirectory(projectFs, async stagingPath => {
      const sourcePath = joinPath(stagingPath, `export.${extension}`);
      await (typeof content === 'string'
        ? projectFs.write(sourcePath, content)
        : projectFs.writeBytes(sourcePath, content));
      const isSaved = await documentPicker
        .saveFile({sourcePath, fileName, mimeType})
        .catch(() => Promise.reject(new AppError('exportNotSaved')));
      return isSaved ? fileName : null;
    });
  }
}
