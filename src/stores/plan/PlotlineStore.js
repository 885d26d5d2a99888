import {getDefaultSwatch, SWATCHES} from '../../domain/colors';
import {insertItems} from '../../domain/manuscript_edits';
import {parseName} from '../../domain/names';
import {BookListStore} from './BookListStore';
import {updateList} from './record_lists';

/**
 * The plotlines of each book: `{id, bookId, name, color}`. A scene may hold ids
 * of deleted plotlines, or of a book that it has left. Those are ignored on
 * read and kept on write, so a scene that returns rejoins its plotlines.
 */
export class PlotlineStore extends BookListStore {
  constructor(project) {
    super(project, 'plotlines');
  }

  /** Returns a colour for a new plotline, unused in the book if one is left. */
  suggestColor(bookId) {
    const usedColors = this.listForBook(bookId).map(({color}) => color);
    return (
      SWATCHES.map((_, index) => getDefaultSwatch(index)).find(
        color => !usedColors.includes(color),
      ) ?? getDefaultSwatch(usedColors.length)
    );
  }

  add(bookId, {name, color = this.suggestColor(bookId)}) {
    return this.addItem(bookId, {name: parseName(name), color});
  }

  update(id, {name, color}) {
    this.patchItem(id, {name: parseName(name), color});
  }

  /** `index` is the final position among the plotlines of the book. */
  move(id, index) {
    const record = this.findRecord(id);
    if (record) {
      updateList(record, this.key, items =>
        insertItems(
          items.filter(item => item.id !== id),
          items.filter(item => item.id === id),
          index,
        ),
      );
    }
  }

  countScenes({id, bookId}) {
    const scenes = this.project.manuscript.getBook(bookId)?.scenes ?? [];
    return scenes.filter(scene => scene.plotlineIds.includes(id)).length;
  }

  /** Adds a scene to a plotline, or takes it off. */
  toggleScene(sceneId, plotlineId) {
    const {manuscript} = this.project;
    const {plotlineIds} = manuscript.requireNode(sceneId, 'scene');
    manuscript.updateScene(sceneId, {
      plotlineIds: plotlineIds.includes(plotlineId)
        ? plotlineIds.filter(id => id !== plotlineId)
        : [...plotlineIds, plotlineId],
    });
  }
}
