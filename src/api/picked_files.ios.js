// The iOS half of the document picker, whose results are file:// URIs.
import {releaseSecureAccess, types} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {convertPathToUri, convertUriToPath} from '../utils/file_uri';
import {splitRelativePath} from '../utils/relative_path';

/** The picker's `type` option for each kind of file. */
export const FILE_TYPES = {zip: [types.zip], json: [types.json]};

/** Copies with react-native-fs, because the picker's own keepLocalCopy moves. */
export function copyPickedFile(uri, absolutePath) {
  return RNFS.copyFile(convertUriToPath(uri), absolutePath);
}

/** Resolves to `{name, list(relativePath), getUri(relativePath), release()}`. */
export async function openDirectory(uri) {
  const rootPath = convertUriToPath(uri).replace(/\/$/, '');
  const getPath = relativePath =>
    [rootPath, ...splitRelativePath(relativePath)].join('/');

  return {
    name: rootPath.split('/').pop(),
    async list(relativePath) {
      const entries = await RNFS.readDir(getPath(relativePath));
      // A symbolic link is neither, and could point outside the directory.
      return entries
        .filter(entry => entry.isFile() || entry.isDirectory())
        .map(entry => ({
          name: entry.name,
          isDirectory: entry.isDirectory(),
          size: entry.size,
        }));
    },
    getUri: async relativePath => convertPathToUri(getPath(relativePath)),
    release: () => releaseSecureAccess([uri]),
  };
}

/**
 * Resolves to `task(uri)` for a temporary copy of `sourceUri` named `fileName`,
 * because the save dialog of iOS ignores its own `fileName` option.
 */
export async function runWithNamedFile(sourceUri, fileName, task) {
  const directoryPath = `${RNFS.CachesDirectoryPath}/export-${Date.now()}`;
  const copyPath = `${directoryPath}/${fileName}`;
  await RNFS.mkdir(directoryPath);
  try {
    await copyPickedFile(sourceUri, copyPath);
    return await task(convertPathToUri(copyPath));
  } finally {
    await RNFS.unlink(directoryPath);
  }
}
