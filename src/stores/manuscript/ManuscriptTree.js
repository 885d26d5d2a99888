import {computed, makeObservable} from 'mobx';
import {AppError} from '../../domain/app_error';
import {Book} from '../models/ManuscriptNodes';

/** The series as a read-only tree of books, acts, chapters and scenes. */
export class ManuscriptTree {
  constructor(project) {
    this.project = project;
    makeObservable(this, {
      tree: computed({keepAlive: true}),
      wordCount: computed,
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
}
