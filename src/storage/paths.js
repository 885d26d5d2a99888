/** Joins path segments with '/', skipping empty ones. */
export function joinPath(...segments) {
  return segments.filter(Boolean).join('/');
}

/** Returns the parent of `path`, or '' for a top-level entry. */
export function getParentPath(path) {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

export function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the file name of `path` without its extension. */
export function getFileStem(path) {
  return getFileName(path).replace(/\.[^.]+$/, '');
}

/** Returns a key that is equal for paths which some file system treats as equal. */
export function getPathKey(path) {
  return path.normalize('NFC').toLowerCase();
}

export function isSamePath(leftPath, rightPath) {
  return (
    leftPath === rightPath || getPathKey(leftPath) === getPathKey(rightPath)
  );
}

/** Returns `path` if the Set `listedPaths` has it, else another spelling of it, if any. */
export function findListedPath(path, listedPaths) {
  return listedPaths.has(path)
    ? path
    : [...listedPaths].find(listedPath => isSamePath(listedPath, path));
}

export function isInsideDirectory(path, directoryPath) {
  return path.startsWith(`${directoryPath}/`);
}

/** Whether `path` stays inside the directory that it is relative to. */
export function isContainedPath(path) {
  return path === '' || !/(^|\/)\.{0,2}(\/|$)/.test(path);
}

/** Whether `name` is hidden, as are `.git` and the `._` files of macOS. */
export function isHiddenName(name) {
  return name.startsWith('.');
}

/** Whether `name` is a visible Markdown file, in any letter case. */
export function isMarkdownName(name) {
  return !isHiddenName(name) && /\.(md|markdown)$/i.test(name);
}

const DIGIT_PADDING = 12;

function getNaturalSortKey(path) {
  return getPathKey(path)
    .replace(/\.[^./]+$/, '')
    .replace(/\d+/g, digits => digits.padStart(DIGIT_PADDING, '0'));
}

/**
 * Returns `items` ordered by path, with `2` before `10`, and `dock.md` before
 * `dock (copy).md`.
 */
export function sortByPath(items, getPath) {
  return items
    .map(item => ({item, key: getNaturalSortKey(getPath(item))}))
    .sort((left, right) => (left.key > right.key) - (left.key < right.key))
    .map(({item}) => item);
}
