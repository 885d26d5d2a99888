import {AppError} from '../../domain/app_error';
import {writeBlock} from '../../editor/markdown/block_writer';
import {i18n} from '../../locales';
import {FileError} from '../../storage/file_error';

function createGapNote({title}) {
  const text = i18n.t('export.gapNote', {title});
  return writeBlock({style: 'body', runs: [{kind: 'text', text, marks: []}]});
}

/** Resolves to the body of `scene`, or to null if its text cannot be read. */
async function readBodyIfPossible(project, scene) {
  try {
    const body = await project.texts.readBody(scene.id);
    // A file that had text and is now empty is damaged, not a blank scene.
    const hadText = scene.wordCount > 0 || scene.warning?.code === 'emptied';
    return hadText && body === '' ? null : body;
  } catch (error) {
    if (error instanceof AppError || error instanceof FileError) {
      return null;
    }
    throw error;
  }
}

/**
 * Resolves to `{title, chapters: [{title, bodies}]}` for `chapters` of `book`,
 * after a flush. If a scene cannot be read, it rejects and names the
 * scenes; with `allowsGaps` it puts a note in the position of each instead.
 */
export async function readManuscript(project, book, chapters, options) {
  const {allowsGaps, onProgress} = options;
  const totalCount = chapters.flatMap(chapter => chapter.scenes).length;
  const unreadableTitles = [];
  const manuscript = {title: book.title, chapters: []};
  let completedCount = 0;
  for (const {title, scenes} of chapters) {
    const bodies = [];
    for (const scene of scenes) {
      await onProgress({completedCount: completedCount++, totalCount});
      const body = await readBodyIfPossible(project, scene);
      if (body === null) {
        unreadableTitles.push(scene.title);
      }
      bodies.push(body ?? createGapNote(scene));
    }
    manuscript.chapters.push({title, bodies});
  }
  if (unreadableTitles.length > 0 && !allowsGaps) {
    throw new AppError('exportUnreadable', {
      count: unreadableTitles.length,
      title: unreadableTitles[0],
    });
  }
  return manuscript;
}
