import {customAlphabet} from 'nanoid/non-secure';

/** Returns a random id that is also a valid, case-insensitive file name. */
export const createId = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  12,
);

/** Returns a Map from `id` to item. */
export function indexById(items) {
  return new Map(items.map(item => [item.id, item]));
}

/** Returns the `id` of each item. */
export function getIds(items) {
  return items.map(item => item.id);
}
