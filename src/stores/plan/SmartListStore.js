import {createId} from '../../domain/ids';
import {parseName} from '../../domain/names';
import {EMPTY_FILTERS, filterScenes} from '../../domain/smart_lists';
import {patchListItem, removeListItem, updateList} from './record_lists';

const KEY = 'smartLists';

/** The saved scene queries of a project: `{id, name, filters}`. */
export class SmartListStore {
  constructor(project, plotlines) {
    this.project = project;
    this.plotlines = plotlines;
    this.record = project.projectRecord;
  }

  get values() {
    return this.record.data[KEY];
  }

  get(id) {
    return this.values.find(list => list.id === id);
  }

  /** A filter that `filters` omits is not set. */
  add(name, filters) {
    const list = {id: createId(), name: parseName(name), filters};
    updateList(this.record, KEY, lists => [...lists, list]);
    return this.get(list.id);
  }

  rename(id, name) {
    patchListItem(this.record, KEY, id, {name: parseName(name)});
  }

  setFilters(id, filters) {
    patchListItem(this.record, KEY, id, {filters});
  }

  remove(id) {
    removeListItem(this.record, KEY, id);
  }

  /** Returns the scenes of all books that match `filters`, in series order. */
  findScenes(filters) {
    const {itemsById} = this.plotlines;
    const {recordsById} = this.project.entities;
    return filterScenes(
      this.project.manuscript.scenes,
      {...EMPTY_FILTERS, ...filters},
      {
        getPlotlineBookId: id => itemsById.get(id)?.bookId,
        hasEntity: id => recordsById.has(id),
      },
    );
  }

  /** Returns `{key, ids}` for each filter that refers to something deleted. */
  findMissingReferences(filters) {
    const {entities, manuscript} = this.project;
    const resolversByKey = {
      plotlineIds: id => this.plotlines.get(id),
      povIds: id => entities.get(id),
      actIds: id => manuscript.getAct(id),
    };
    return Object.entries(resolversByKey)
      .map(([key, resolveId]) => ({
        key,
        ids: filters[key].filter(id => !resolveId(id)),
      }))
      .filter(({ids}) => ids.length > 0);
  }
}
