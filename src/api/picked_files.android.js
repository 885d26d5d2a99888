// The Android half of the document picker, whose results are content:// URIs.
// react-native-fs cannot list those, so this uses react-native-file-access.
import {types} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {splitRelativePath} from '../utils/relative_path';

// Document providers often report a file that they do not know as binary.
const BINARY_TYPE = 'application/octet-stream';

/** The picker's `type` option for each kind of file. */
export const FILE_TYPES = {
  zip: [types.zip, 'application/x-zip-compressed', BINARY_TYPE],
  json: [types.json, types.plainText, BINARY_TYPE],
};

/** Copies the document at `uri` to `absolutePath`. */
export function copyPickedFile(uri, absolutePath) {
  return FileSystem.cp(uri, absolutePath);
}

/** Resolves to `{name, list(relativePath), getUri(relativePath), release()}`. */
export async function openDirectory(rootUri) {
  // A document's URI is opaque, so it is known only from its parent's listing.
  const listingsByUri = new Map();

  async function getListing(uri) {
    if (!listingsByUri.has(uri)) {
      const entries = await FileSystem.statDir(uri);
      listingsByUri.set(
        uri,
        new Map(entries.map(entry => [entry.filename, entry])),
      );
    }
    return listingsByUri.get(uri);
  }

  async function getUri(relativePath) {
    let uri = rootUri;
    for (const name of splitRelativePath(relativePath)) {
      uri = (await getListing(uri)).get(name)?.path;
      if (!uri) {
        throw new Error(`No such picked entry: relativePath=${relativePath}`);
      }
    }
    return uri;
  }

  return {
    name: (await FileSystem.stat(rootUri)).filename,
    async list(relativePath) {
      const listing = await getListing(await getUri(relativePath));
      return [...listing.values()].map(entry => ({
        name: entry.filename,
        isDirectory: entry.type === 'directory',
        size: entry.size,
      }));
    },
    getUri,
    // Android's grant is not persisted, and ends with the activity.
    release: async () => listingsByUri.clear(),
  };
}

/** Resolves to `task(sourceUri)`: Android's save dialog takes the name as an option. */
export function runWithNamedFile(sourceUri, fileName, task) {
  return task(sourceUri);
}
