import {createTitleSearch} from './title_search';

const MAX_SECTION_LENGTH = 8;
const MAX_RECENT_COUNT = 6;

function createSceneItem(scene) {
  return {key: `scene:${scene.id}`, title: scene.title, scene};
}

function createEntityItem(entity) {
  return {key: `entity:${entity.id}`, title: entity.name, entity};
}

/**
 * What one opening of the palette can find: the scenes and entities of
 * `project`, which may be null, and `actions`. An item is `{key, title}` with a
 * `scene` or an `entity`, or one of `actions`. A section is `{id, items}`.
 */
export class PaletteIndex {
  searchesBySection = null;

  constructor(project, actions) {
    const isAvailable = Boolean(project?.isAvailable);
    this.itemsBySection = {
      scenes: isAvailable ? project.manuscript.scenes.map(createSceneItem) : [],
      codex: isAvailable ? project.entities.values.map(createEntityItem) : [],
      actions,
    };
  }

  /** Returns the sections that match `query`, the one with the best match first. */
  search(query) {
    this.searchesBySection ??= Object.entries(this.itemsBySection).map(
      ([id, items]) => ({id, search: createTitleSearch(items)}),
    );
    return this.searchesBySection
      .map(({id, search}) => ({id, matches: search(query, MAX_SECTION_LENGTH)}))
      .filter(({matches}) => matches.length > 0)
      .sort((left, right) => left.matches[0].score - right.matches[0].score)
      .map(({id, matches}) => ({id, items: matches.map(match => match.item)}));
  }

  /**
   * Returns the sections before anything is typed: the items of `recentKeys`
   * and the scenes edited last, without `currentSceneId`; then the other actions.
   */
  listSuggestions(recentKeys, currentSceneId) {
    const {scenes, codex, actions} = this.itemsBySection;
    const itemsByKey = new Map(
      [...scenes, ...codex, ...actions].map(item => [item.key, item]),
    );
    const editedScenes = scenes
      .map(item => ({item, updatedAt: item.scene.updatedAt}))
      .sort((left, right) => right.updatedAt - left.updatedAt)
      .map(({item}) => item);
    const chosenItems = recentKeys.map(key => itemsByKey.get(key));
    const recentItems = [...new Set([...chosenItems, ...editedScenes])]
      .filter(item => item && item.key !== `scene:${currentSceneId}`)
      .slice(0, MAX_RECENT_COUNT);
    const otherActions = actions.filter(item => !recentItems.includes(item));
    return [
      {id: 'recent', items: recentItems},
      {id: 'actions', items: otherActions},
    ].filter(section => section.items.length > 0);
  }
}
