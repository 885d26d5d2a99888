import {action, makeObservable} from 'mobx';
import {AppError} from '../../domain/app_error';
import {getDefaultSwatch} from '../../domain/colors';
import {createId, getIds} from '../../domain/ids';
import {
  insertItems,
  insertNodes,
  patchNode,
  removeNodes,
} from '../../domain/manuscript_edits';
import {parseName} from '../../domain/names';
import {createSlug} from '../../storage/file_names';
import {createFirstAct} from './book_repair';
import {ManuscriptTree} from './ManuscriptTree';
import {createScenePath, relocateScenes} from './scene_locations';
import {
  detachNode,
  insertBook,
  insertChildren,
  updateBookData,
} from './stored_nodes';

/** The writer's edits of the tree. Each applies at once, and queues its writes. */
export class ManuscriptStore extends ManuscriptTree {
  constructor(project) {
    super(project);
    makeObservable(this, {
      addBook: action,
      addScene: action,
      renameNode: action,
      moveNode: action,
    });
  }

  addBook(title) {
    const id = createId();
    insertBook(this.project, {
      id,
      title: parseName(title),
      color: getDefaultSwatch(this.books.length),
      acts: [createFirstAct()],
    });
    return this.getBook(id);
  }

  addAct(bookId, title) {
    const data = {id: createId(), title: parseName(title), chapters: []};
    insertChildren(this.project, this.requireNode(bookId, 'book'), [data]);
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
    insertChildren(this.project, act, [data]);
    return this.getChapter(data.id);
  }

  addScene(chapterId, title, {index, body = ''} = {}) {
    const chapter = this.requireNode(chapterId, 'chapter');
    const fields = {title: parseName(title)};
    const id = createId();
    const filePath = createScenePath(chapter, fields.title);
    this.project.sceneFiles.create(id, filePath, fields, body);
    insertChildren(this.project, chapter, [{id, filePath}], index);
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

  /** Moves an act, chapter or scene into any book, act or chapter. */
  moveNode(id, parentId, index) {
    const node = this.requireNode(id);
    const parent = this.requireNode(parentId, node.parent.kind);
    const isSameBook = node.book === parent.book;
    if (isSameBook) {
      updateBookData(this.project, node.book, data =>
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
      insertChildren(this.project, parent, [node.data], index);
      detachNode(this.project, node);
    }
    if (!isSameBook || (node.kind === 'scene' && node.parent !== parent)) {
      relocateScenes(this.project, getIds(node.scenes));
    }
  }

  assertRemovable(node) {
    if (node.kind === 'act' && node.book.acts.length === 1) {
      throw new AppError('lastAct');
    }
  }

  patchContainer(id, patch) {
    const {book} = this.requireNode(id);
    updateBookData(this.project, book, data => patchNode(data, id, patch));
  }
}
