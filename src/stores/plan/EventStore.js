import {parseName} from '../../domain/names';
import {BookListStore} from './BookListStore';

function parseEventFields({title, storyDate = null, note = ''}) {
  return {title: parseName(title), storyDate, note};
}

/** The free events of each book: `{id, bookId, title, storyDate, note}`. */
export class EventStore extends BookListStore {
  constructor(project) {
    super(project, 'events');
  }

  add(bookId, fields) {
    return this.addItem(bookId, parseEventFields(fields));
  }

  update(id, fields) {
    this.patchItem(id, parseEventFields(fields));
  }

  setDate(id, storyDate) {
    this.patchItem(id, {storyDate});
  }
}
