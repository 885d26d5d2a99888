import {Scene} from './Scene';

// Read-only views of the stored tree, linked in both directions. They are
// rebuilt when a book changes, so keep a node's id and not the node.

function sumWordCounts(scenes) {
  return scenes.reduce((total, scene) => total + scene.wordCount, 0);
}

class Container {
  constructor(kind, data, parent, order) {
    this.kind = kind;
    this.data = data;
    this.id = data.id;
    this.title = data.title;
    this.parent = parent;
    this.order = order;
    this.number = order + 1;
  }

  get wordCount() {
    return sumWordCounts(this.scenes);
  }
}

export class Book extends Container {
  constructor(project, record, order) {
    super('book', record.data, null, order);
    this.record = record;
    this.color = record.data.color;
    this.book = this;
    this.acts = record.data.acts.map(
      (data, index) => new Act(project, data, this, index),
    );
    this.chapters = this.acts.flatMap(act => act.chapters);
    this.chapters.forEach((chapter, index) => {
      chapter.number = index + 1;
    });
    this.scenes = this.acts.flatMap(act => act.scenes);
  }
}

class Act extends Container {
  constructor(project, data, book, order) {
    super('act', data, book, order);
    this.book = book;
    this.chapters = data.chapters.map(
      (chapterData, index) => new Chapter(project, chapterData, this, index),
    );
    this.scenes = this.chapters.flatMap(chapter => chapter.scenes);
  }
}

class Chapter extends Container {
  constructor(project, data, act, order) {
    super('chapter', data, act, order);
    this.act = act;
    this.book = act.book;
    this.status = data.status;
    this.color = data.color;
    this.isUnsorted = data.isUnsorted === true;
    this.scenes = data.scenes.map(
      (reference, index) => new Scene(project, reference, this, index),
    );
  }
}
