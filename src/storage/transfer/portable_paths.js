import {
  getFileName,
  getFileStem,
  getParentPath,
  getPathKey,
  isContainedPath,
  isHiddenName,
  joinPath,
} from '../paths';
import {CACHE_DIRECTORY, PENDING_DIRECTORY} from '../project_layout';
import {encodeUtf8} from '../../utils/encoding';

const SYSTEM_NAME = /^(\._.*|\.DS_Store|__MACOSX|Thumbs\.db|desktop\.ini)$/i;
const CLOUD_PLACEHOLDER_NAME = /^\..+\.icloud$/;
const DRIVE_PREFIX = /^[a-z]:\//i;
// Android's shared storage refuses these.
const FORBIDDEN_CHARACTERS = /["*:<>?\\|\p{Cc}]/gu;
// Leaves room within 255 bytes for a number or a suffix such as `-recovered`.
const MAX_NAME_BYTES = 230;
const SHORTENED_STEM_LENGTH = 48;
const MAX_EXTENSION_LENGTH = 9;

function getNameExclusionReason(name) {
  if (name === CACHE_DIRECTORY || SYSTEM_NAME.test(name)) {
    return 'systemFile';
  }
  if (CLOUD_PLACEHOLDER_NAME.test(name)) {
    return 'notDownloaded';
  }
  // After a crash, a temp file can be the only copy of a scene.
  return isHiddenName(name) && name !== PENDING_DIRECTORY ? 'hidden' : null;
}

/**
 * Returns null if an import or export may copy `path`. Otherwise returns
 * `{path, reason}` for it, or for its outermost excluded directory.
 */
export function findExclusion(path) {
  if (!isContainedPath(path) || DRIVE_PREFIX.test(path)) {
    return {path, reason: 'unsafePath'};
  }
  const names = path.split('/');
  const index = names.findIndex(getNameExclusionReason);
  if (index === -1) {
    return null;
  }
  return {
    path: names.slice(0, index + 1).join('/'),
    reason: getNameExclusionReason(names[index]),
  };
}

function splitExtension(name) {
  const stem = getFileStem(name);
  const extension = name.slice(stem.length);
  return extension.length > MAX_EXTENSION_LENGTH
    ? [name, '']
    : [stem, extension];
}

function createPortableName(name) {
  const validName = name.replace(FORBIDDEN_CHARACTERS, '_');
  const isShort =
    validName.length * 3 <= MAX_NAME_BYTES ||
    encodeUtf8(validName).length <= MAX_NAME_BYTES;
  if (isShort) {
    return validName;
  }
  const [stem, extension] = splitExtension(validName);
  return Array.from(stem).slice(0, SHORTENED_STEM_LENGTH).join('') + extension;
}

/**
 * Returns a function from a source path to a path that both platforms accept,
 * and that differs from its earlier results in more than letter case. A valid
 * path is returned as it is.
 */
export function createPathAllocator() {
  const takenKeys = new Set();
  const directoryPathsByKey = new Map();
  return function allocatePath(sourcePath) {
    const validPath = sourcePath.split('/').map(createPortableName).join('/');
    // Directories that differ only in case merge, under the first spelling.
    let directoryPath = '';
    for (const name of getParentPath(validPath).split('/')) {
      const path = joinPath(directoryPath, name);
      directoryPath = directoryPathsByKey.get(getPathKey(path)) ?? path;
      directoryPathsByKey.set(getPathKey(path), directoryPath);
    }
    const [stem, extension] = splitExtension(getFileName(validPath));
    let path = joinPath(directoryPath, stem + extension);
    for (let number = 2; takenKeys.has(getPathKey(path)); number++) {
      path = joinPath(directoryPath, `${stem}-${number}${extension}`);
    }
    takenKeys.add(getPathKey(path));
    return path;
  };
}
