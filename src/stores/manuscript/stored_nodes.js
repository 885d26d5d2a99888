import {insertNodes, removeNodes} from '../../domain/manuscript_edits';
import {i18n} from '../../locales';

// Changes of the tree in terms of stored nodes, as book.json and the trash hold
// them. They validate no name and move no scene file.

/** Replaces the stored data of the live `book` with `getNewData(data)`. */
export function updateBookData(project, book, getNewData) {
  project.bookRecords.update(book.record, getNewData);
}

/** Adds the stored book `data` at `index` of the series, by default last. */
export function insertBook(project, data, index) {
  project.bookRecords.create(data);
  project.manuscript.moveBook(data.id, index);
}

/** Adds stored `children` to the live `parent` at `index`, by default last. */
export function insertChildren(project, parent, children, index) {
  updateBookData(project, parent.book, data =>
    insertNodes(data, parent.id, children, index),
  );
}

/** Takes the live `node`, which is not a book, out of the tree. */
export function detachNode(project, node) {
  updateBookData(project, node.book, data => removeNodes(data, [node.id]));
}

/** Returns the book of `bookId`, else the first book, else a new one. */
export function ensureBook({manuscript}, bookId) {
  return (
    manuscript.getBook(bookId) ??
    manuscript.books[0] ??
    manuscript.addBook(i18n.t('storage.firstBookTitle'))
  );
}

/** Returns the "Unsorted" chapter of the book that ensureBook gives, adding it if needed. */
export function ensureUnsortedChapter(project, bookId) {
  const book = ensureBook(project, bookId);
  const lastAct = book.acts[book.acts.length - 1];
  const title = i18n.t('storage.unsortedChapterTitle');
  return (
    book.chapters.find(chapter => chapter.isUnsorted) ??
    project.manuscript.addChapter(lastAct.id, title, {isUnsorted: true})
  );
}
