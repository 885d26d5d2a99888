import {action, computed, makeObservable} from 'mobx';
import {AppError} from '../../domain/app_error';
import {getDefaultSwatch} from '../../domain/colors';
import {createId} from '../../domain/ids';
import {
  insertItems,
  insertNodes,
  patchNode,
  removeNodes,
} from '../../domain/manuscript_edits';
import {parseName} from '../../domain/names';
import {i18n} from '../../locales';
import {createSlug} from '../../storage/file_names';
import {Book} from '../models/ManuscriptNodes';
import {createFirstAct} from './BookRecords';
import {createScenePath, relocateScenes} from './scene_locations';

const getIds = nodes => nodes.map(node => node.id);

/** The series as a tree of books, acts, chapters and scenes, and its edits. */
export class ManuscriptStore {
  constructor(project) {
    this.project = project;
    makeObservable(this, {
      tree: computed({keepAlive: true}),
      wordCount: computed,
      addBook: action,
      addScene: action,
      renameNode: action,
      moveNode: action,
      insertBook: action,
      ensureUnsortedChapter: action,
    });
  }

  get tree() {
    const books = this.project.bookRecords.orderedRecords.map(
      (record, index) => new Book(this.project, record, index),
    );
    const scenes = books.flatMap(book => book.scenes);
    scenes.forEach((scene, index) => {
      scene.seriesIndex = index;
      scene.previousScene = scenes[index - 1] ?? null;
      scene.nextScene = scenes[index + 1] ?? null;
    });
    const nodesById = new Map();
    for (const book of books) {
      for (const node of [
        book,
        ...book.acts,
        ...book.chapters,
        ...book.scenes,
      ]) {
        nodesById.set(node.id, node);
      }
    }
    return {books, scenes, nodesById};
  }

  get books() {
    return this.tree.books;
  }

  /** All scenes in series order. */
  get scenes() {
    return this.tree.scenes;
  }

  get wordCount() {
    return this.books.reduce((total, book) => total + book.wordCount, 0);
  }

  /** Returns the node of `id`, if it exists and is of `kind` (any by default). */
  getNode(id, kind) {
    const node = this.tree.nodesById.get(id);
    return !kind || node?.kind === kind ? node : undefined;
  }

  getBook(id) {
    return this.getNode(id, 'book');
  }

  getAct(id) {
    return this.getNode(id, 'act');
  }

  getChapter(id) {
    return this.getNode(id, 'chapter');
  }

  getScene(id) {
    return this.getNode(id, 'scene');
  }

  /** Like getNode, but throws if the node has been deleted, as by a rescan. */
  requireNode(id, kind) {
    const node = this.getNode(id, kind);
    if (!node) {
      throw new AppError('itemGone');
    }
    return node;
  }

  addBook(title) {
    const id = createId();
    this.insertBook({
      id,
      title: parseName(title),
      color: getDefaultSwatch(this.books.length),
      acts: [createFirstAct()],
    });
    return this.getBook(id);
  }

  addAct(bookId, title) {
    const data = {id: createId(), title: parseName(title), chapters: []};
    this.insertChildren(this.requireNode(bookId, 'book'), [data]);
    return this.getAct(data.id);
  }

  /** `fields` may set `status`, `color` and `isUnsorted`. */
  addChapter(actId, title, fields) {
    const act = this.requireNode(actId, 'act');
    const data = {
      id: createId(),
      title: parseName(title),
      status: 'draft',
      color: getDefaultSwatch(act.book.chapters.length),
      scenes: [],
      ...fields,
    };
    this.insertChildren(act, [data]);
    return this.getChapter(data.id);
  }

  addScene(chapterId, title, {index, body = ''} = {}) {
    const chapter = this.requireNode(chapterId, 'chapter');
    const fields = {title: parseName(title)};
    const id = createId();
    const filePath = createScenePath(chapter, fields.title);
    this.project.sceneFiles.create(id, filePath, fields, body);
    this.insertChildren(chapter, [{id, filePath}], index);
    return this.getScene(id);
  }

  renameNode(id, newTitle) {
    const node = this.requireNode(id);
    const title = parseName(newTitle);
    if (title === node.title) {
      return;
    }
    if (node.kind === 'scene') {
      this.updateScene(id, {title});
      relocateScenes(this.project, [id], scene => createSlug(scene.title));
    } else if (node.kind === 'chapter') {
      // A renamed "Unsorted" is the writer's own chapter.
      this.patchContainer(id, {title, isUnsorted: undefined});
      relocateScenes(this.project, getIds(node.scenes));
    } else {
      this.patchContainer(id, {title});
    }
    if (node.kind === 'book') {
      this.project.bookRecords.renameDirectory(node.record);
    }
  }

  /** `fields`: `color`. */
  updateBook(id, fields) {
    this.patchContainer(id, fields);
  }

  /** `fields`: `status`, `color`. */
  updateChapter(id, fields) {
    this.patchContainer(id, fields);
  }

  /** `fields`: `storyDate`, `povEntityId`, `tags`, `plotlineIds`. */
  updateScene(id, fields) {
    this.requireNode(id, 'scene');
    this.project.sceneFiles.updateFields(id, fields);
  }

  // For every move, `index` is the final position among the new siblings, and
  // defaults to the last.

  moveBook(id, index) {
    const otherIds = getIds(this.books).filter(bookId => bookId !== id);
    const bookIds = insertItems(otherIds, [id], index);
    this.project.projectRecord.update(data => ({...data, bookIds}));
  }

  moveAct(id, bookId, index) {
    this.moveNode(
      this.requireNode(id, 'act'),
      this.requireNode(bookId, 'book'),
      index,
    );
  }

  moveChapter(id, actId, index) {
    this.moveNode(
      this.requireNode(id, 'chapter'),
      this.requireNode(actId, 'act'),
      index,
    );
  }

  moveScene(id, chapterId, index) {
    this.moveNode(
      this.requireNode(id, 'scene'),
      this.requireNode(chapterId, 'chapter'),
      index,
    );
  }

  // The methods below serve the trash and the rescan, which hold stored nodes.

  insertBook(data, index) {
    this.project.bookRecords.create(data);
    this.moveBook(data.id, index);
  }

  insertChildren(parent, children, index) {
    this.updateBookData(parent.book, data =>
      insertNodes(data, parent.id, children, index),
    );
  }

  /** Takes `node`, which is not a book, out of the tree. */
  detachNode(node) {
    this.updateBookData(node.book, data => removeNodes(data, [node.id]));
  }

  assertRemovable(node) {
    if (node.kind === 'act' && node.book.acts.length === 1) {
      throw new AppError('lastAct');
    }
  }

  /** Returns the book of `bookId`, else the first book, else a new one. */
  ensureBook(bookId) {
    return (
      this.getBook(bookId) ??
      this.books[0] ??
      this.addBook(i18n.t('storage.firstBookTitle'))
    );
  }

  ensureUnsortedChapter(bookId) {
    const book = this.ensureBook(bookId);
    const lastAct = book.acts[book.acts.length - 1];
    return (
      book.chapters.find(chapter => chapter.isUnsorted) ??
      this.addChapter(lastAct.id, i18n.t('storage.unsortedChapterTitle'), {
        isUnsorted: true,
      })
    );
  }

  moveNode(node, parent, index) {
    const isSameBook = node.book === parent.book;
    if (isSameBook) {
      this.updateBookData(node.book, data =>
        insertNodes(
          removeNodes(data, [node.id]),
          parent.id,
          [node.data],
          index,
        ),
      );
    } else {
      this.assertRemovable(node);
      // The destination is written first; a crash leaves a duplicate, not a gap.
      this.insertChildren(parent, [node.data], index);
      this.detachNode(node);
    }
    if (!isSameBook || (node.kind === 'scene' && node.parent !== parent)) {
      relocateScenes(this.project, getIds(node.scenes));
    }
  }

  patchContainer(id, patch) {
    const {book} = this.requireNode(id);
    this.updateBookData(book, data => patchNode(data, id, patch));
  }

  updateBookData(book, getNewData) {
    this.project.bookRecords.update(book.record, getNewData);
  }
}
