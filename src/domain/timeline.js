import {compareDates, isSameMonth} from './calendar';

// A timeline item is {kind, id, date, endDate, source}. `kind` is 'act',
// 'chapter', 'scene' or 'event', and `source` is that node or event. The dates
// are null for an undated item, and differ only for an act or chapter.

function createItem(kind, source, date, endDate = date) {
  return {kind, id: source.id, date, endDate, source};
}

function createContainerItem(node, childItems) {
  let date = null;
  let endDate = null;
  for (const child of childItems) {
    if (child.date && (!date || compareDates(child.date, date) < 0)) {
      date = child.date;
    }
    if (child.date && (!endDate || compareDates(child.endDate, endDate) > 0)) {
      endDate = child.endDate;
    }
  }
  return createItem(node.kind, node, date, endDate);
}

function listNodeItems(node) {
  if (node.kind === 'scene') {
    return [createItem('scene', node, node.storyDate)];
  }
  const children = node.kind === 'act' ? node.chapters : node.scenes;
  const childItems = children.flatMap(listNodeItems);
  return [createContainerItem(node, childItems), ...childItems];
}

/**
 * Returns `{datedItems, undatedItems}` for `books` and `events`. Dated items are
 * in date order; on one day events come first, then the manuscript's order. An
 * act or chapter spans the dates of its scenes.
 */
export function buildTimeline(books, events) {
  const items = [
    ...events.map(event => createItem('event', event, event.storyDate)),
    ...books.flatMap(book => book.acts).flatMap(listNodeItems),
  ];
  return {
    datedItems: items
      .map((item, index) => ({item, index}))
      .filter(({item}) => item.date)
      .sort(
        (first, second) =>
          compareDates(first.item.date, second.item.date) ||
          first.index - second.index,
      )
      .map(({item}) => item),
    undatedItems: items.filter(item => !item.date),
  };
}

/** Returns whether `item` has a date of its own, as scenes and events do. */
export function isDatable(item) {
  return item.kind === 'scene' || item.kind === 'event';
}

/** Returns a Map from day number to the `datedItems` in the month of `date`. */
export function groupItemsByDay(datedItems, date) {
  const itemsByDay = new Map();
  for (const item of datedItems) {
    if (isSameMonth(item.date, date)) {
      const dayItems = itemsByDay.get(item.date.day) ?? [];
      dayItems.push(item);
      itemsByDay.set(item.date.day, dayItems);
    }
  }
  return itemsByDay;
}

/**
 * Returns the story date nearest to `scene`, or to the start of `book` without
 * one, or undefined. The scenes of `book` come first, then its `events`, then
 * the other `books`. Earlier scenes are preferred to later ones.
 */
export function findNearestDate({books, book, scene, events}) {
  const endIndex = scene ? book.scenes.indexOf(scene) + 1 : 0;
  const listScenes = someBooks => someBooks.flatMap(({scenes}) => scenes);
  return [
    ...book.scenes.slice(0, endIndex).reverse(),
    ...book.scenes.slice(endIndex),
    ...events,
    ...listScenes(books.slice(0, book.order)).reverse(),
    ...listScenes(books.slice(book.order + 1)),
  ].find(({storyDate}) => storyDate)?.storyDate;
}
