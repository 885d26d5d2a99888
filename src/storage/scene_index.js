import {hashText} from './hash';
import {joinPath} from './paths';
import {CACHE_DIRECTORY} from './project_layout';

const CACHE_VERSION = 1;
const INDEX_FILE = joinPath(CACHE_DIRECTORY, 'scenes.json');
const SUMMARY_FILE = joinPath(CACHE_DIRECTORY, 'summary.json');

// The cache is disposable: a failed read or write only costs a slower start.
// Its values are used without validation, so a checksum guards against edits.

const computeChecksum = value => hashText(JSON.stringify(value));

async function readCacheFile(directory, path) {
  try {
    const {version, checksum, value} = JSON.parse(await directory.read(path));
    const isValid =
      version === CACHE_VERSION && checksum === computeChecksum(value);
    return isValid ? value : null;
  } catch {
    return null;
  }
}

async function writeCacheFile(directory, path, value) {
  const checksum = computeChecksum(value);
  const text = JSON.stringify({version: CACHE_VERSION, checksum, value});
  await directory.projectFs
    .write(directory.resolvePath(path), text)
    .catch(() => {});
}

/** Returns a Map from scene id to scene entry; empty without a valid index. */
export async function readSceneIndex(directory) {
  return new Map(await readCacheFile(directory, INDEX_FILE));
}

/** Returns `{bookCount, wordCount, editedAt}` for the project list, or null. */
export function readProjectSummary(directory) {
  return readCacheFile(directory, SUMMARY_FILE);
}

/** Stores `entries`, a list of `[sceneId, entry]`, and the project's `summary`. */
export async function writeSceneIndex(directory, entries, summary) {
  await writeCacheFile(directory, INDEX_FILE, entries);
  await writeCacheFile(directory, SUMMARY_FILE, summary);
}
