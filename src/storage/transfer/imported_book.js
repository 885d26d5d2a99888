import {parse} from 'valibot';
import {getDefaultSwatch} from '../../domain/colors';
import {createId} from '../../domain/ids';
import {parseBody} from '../../editor/markdown/parse_body';
import {getParentPath, joinPath} from '../paths';
import {readSceneFields, readSceneFile} from '../scene_entry';
import {bookSchema} from '../schemas/manuscript';
import {groupByChapter} from './import_plan';
import {clampTitle, getHeadingTitle} from './titles';

const FIRST_LINE = /\S[^\r\n]*/;

/** Returns the id in a file's front matter, and the title that it gives a chapter. */
async function describeFile(directory, {path, relativePath}) {
  const {values = {}, body = ''} = await readSceneFile(directory, path);
  const {headerId, title: headerTitle} = readSceneFields(values, '');
  const [firstBlock] = parseBody(FIRST_LINE.exec(body)?.[0] ?? '');
  const title =
    headerTitle ||
    getHeadingTitle(firstBlock) ||
    readSceneFields({}, relativePath).title;
  return {headerId, title};
}

/**
 * Returns the chapters of a book made of the Markdown `items` that were copied
 * into `directory`. Scene paths are relative to it. With `keepsIds`, a scene
 * takes the id in its front matter, unless an earlier one has.
 */
export async function readChapters(directory, items, {keepsIds, onFileRead}) {
  const takenIds = new Set([null]);
  const chapters = [];
  for (const chapterItems of groupByChapter(items)) {
    const directoryPath = getParentPath(chapterItems[0].relativePath);
    const chapter = {
      id: createId(),
      title: clampTitle(directoryPath.replace(/\//g, ' · ')),
      color: getDefaultSwatch(chapters.length),
      scenes: [],
    };
    for (const item of chapterItems) {
      const {headerId, title} = await describeFile(directory, item);
      const id = keepsIds && !takenIds.has(headerId) ? headerId : createId();
      takenIds.add(id);
      chapter.scenes.push({id, filePath: item.path});
      chapter.title ||= clampTitle(title) || item.path;
      await onFileRead();
    }
    chapters.push(chapter);
  }
  return chapters;
}

/** Returns the book.json of `book`, with `chapters` in its one act, at `bookPath`. */
export function createBookData(book, chapters, bookPath) {
  const locateScene = scene => ({
    ...scene,
    filePath: joinPath(bookPath, scene.filePath),
  });
  const act = {
    ...book.acts[0],
    chapters: chapters.map(chapter => ({
      ...chapter,
      scenes: chapter.scenes.map(locateScene),
    })),
  };
  return parse(bookSchema, {...book, acts: [act]});
}
