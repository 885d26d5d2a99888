/** Returns a key that is equal for tags that differ only in letter case. */
export function getTagKey(tag) {
  return tag.normalize('NFC').toLowerCase();
}

/** Splits typed text at commas into trimmed, non-empty tags. */
export function parseTags(text) {
  return text
    .split(',')
    .map(tag => tag.trim())
    .filter(tag => tag !== '');
}

/**
 * Returns `tags` and `newTags` without repeats, ignoring letter case. A new tag
 * takes the spelling that it has in `knownTags`.
 */
export function addTags(tags, newTags, knownTags) {
  const knownTagsByKey = new Map(knownTags.map(tag => [getTagKey(tag), tag]));
  const tagsByKey = new Map(tags.map(tag => [getTagKey(tag), tag]));
  for (const tag of newTags) {
    const key = getTagKey(tag);
    tagsByKey.set(key, tagsByKey.get(key) ?? knownTagsByKey.get(key) ?? tag);
  }
  return [...tagsByKey.values()];
}

/** Returns the distinct tags of `scenes`, most used first. */
export function listTagsByFrequency(scenes) {
  const counts = new Map();
  for (const tag of scenes.flatMap(scene => scene.tags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return [...counts.keys()].sort(
    (first, second) => counts.get(second) - counts.get(first),
  );
}
