import {AppError} from '../../domain/app_error';

/** Replaces the list `key` of a JsonRecord with `getNewItems(items)`. */
export function updateList(record, key, getNewItems) {
  record.update(data => ({...data, [key]: getNewItems(data[key])}));
}

/** Merges `patch` into the item `id` of a record's list. Throws if it is gone. */
export function patchListItem(record, key, id, patch) {
  if (!record?.data[key].some(item => item.id === id)) {
    throw new AppError('itemGone');
  }
  updateList(record, key, items =>
    items.map(item => (item.id === id ? {...item, ...patch} : item)),
  );
}

/** Removes the item `id` from a record's list. */
export function removeListItem(record, key, id) {
  updateList(record, key, items => items.filter(item => item.id !== id));
}
