import {getPathKey, sortByPath} from './paths';

// Each rule gives the key of a known scene and the key of a file. Equal,
// non-null keys match. Rules run from the strongest evidence to the weakest.
const MATCHING_RULES = [
  {
    // The same path and header. A copy keeps its own scene this way, although
    // its header holds the id of the original.
    getSceneKey: (id, entry) =>
      `${entry.hash ? entry.headerId : id}/${entry.filePath}`,
    getFileKey: file => `${file.headerId}/${file.filePath}`,
  },
  {
    getSceneKey: (id, entry) => `${id}/${entry.filePath}`,
    getFileKey: file => `${file.headerId}/${file.filePath}`,
  },
  {getSceneKey: id => id, getFileKey: file => file.headerId},
  {
    getSceneKey: (id, entry) => entry.hash,
    getFileKey: file => (file.size === 0 ? null : file.hash),
  },
  {
    getSceneKey: (id, entry) => getPathKey(entry.filePath),
    getFileKey: file => getPathKey(file.filePath),
  },
];

/**
 * Pairs known scenes with the files on disk.
 *
 * `knownEntries` maps a scene id to its last scene entry, and `files` are the
 * entries of all scene files. Returns `{filesById, addedFiles, missingIds}`;
 * `addedFiles` are in natural order.
 */
export function matchSceneFiles(knownEntries, files) {
  const filesById = new Map();
  let unmatchedScenes = [...knownEntries];
  let unmatchedFiles = files;
  MATCHING_RULES.forEach(({getSceneKey, getFileKey}, ruleIndex) => {
    const idsByKey = new Map(
      unmatchedScenes.map(([id, entry]) => [getSceneKey(id, entry), id]),
    );
    unmatchedFiles = unmatchedFiles.filter(file => {
      const key = getFileKey(file);
      if (key === null || !idsByKey.has(key)) {
        return true;
      }
      filesById.set(idsByKey.get(key), file);
      idsByKey.delete(key);
      return false;
    });
    unmatchedScenes = unmatchedScenes.filter(([id]) => !filesById.has(id));
    // Sorting waits until the first rule has removed the unchanged files.
    if (ruleIndex === 0) {
      unmatchedFiles = sortByPath(unmatchedFiles, file => file.filePath);
    }
  });
  return {
    filesById,
    addedFiles: unmatchedFiles,
    missingIds: unmatchedScenes.map(([id]) => id),
  };
}
