import {computed, makeObservable} from 'mobx';
import {createId, indexById} from '../../domain/ids';
import {patchListItem, removeListItem, updateList} from './record_lists';

/** The base of the stores over a list that each book's record has under `key`. */
export class BookListStore {
  constructor(project, key) {
    this.project = project;
    this.key = key;
    makeObservable(this, {
      values: computed({keepAlive: true}),
      itemsById: computed({keepAlive: true}),
    });
  }

  /** The items of all books in series order, each with its `bookId`. */
  get values() {
    return this.project.manuscript.books.flatMap(book =>
      book.data[this.key].map(item => ({...item, bookId: book.id})),
    );
  }

  get itemsById() {
    return indexById(this.values);
  }

  get(id) {
    return this.itemsById.get(id);
  }

  listForBook(bookId) {
    return this.values.filter(item => item.bookId === bookId);
  }

  remove(id) {
    const record = this.findRecord(id);
    if (record) {
      removeListItem(record, this.key, id);
    }
  }

  // The methods below serve subclasses, which validate the fields.

  findRecord(id) {
    return this.project.manuscript.getBook(this.get(id)?.bookId)?.record;
  }

  addItem(bookId, fields) {
    const {record} = this.project.manuscript.requireNode(bookId, 'book');
    const id = createId();
    updateList(record, this.key, items => [...items, {id, ...fields}]);
    return this.get(id);
  }

  patchItem(id, patch) {
    patchListItem(this.findRecord(id), this.key, id, patch);
  }
}
