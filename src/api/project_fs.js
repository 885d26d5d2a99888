import {convertText} from './convert_text';
import {catchNotFound, FILE_ERROR, FileError} from '../storage/file_error';
import {
  decodeBase64,
  decodeBase64AsText,
  encodeBase64,
  encodeTextAsBase64,
} from '../utils/encoding';
import {convertPathToUri} from '../utils/file_uri';
import {splitRelativePath} from '../utils/relative_path';

// Both systems refuse writes while they still report some free space.
const RESERVED_BYTES = 32 * 1024 * 1024;
const IOS_OUT_OF_SPACE_CODE = 'ENSCOCOAERRORDOMAIN640';

const describeEntry = entry => ({
  isDirectory: entry.isDirectory(),
  size: entry.isDirectory() ? 0 : entry.size,
  modifiedTime: entry.mtime?.getTime() ?? 0,
});

/**
 * Returns the directory that holds `Projects/`: the one of each platform that
 * other apps can edit. It is null while Android's shared storage is unmounted.
 */
function getRootPath(nativeFs, platformName) {
  if (platformName === 'ios') {
    return nativeFs.DocumentDirectoryPath;
  }
  return (
    nativeFs.ExternalDirectoryPath?.replace(
      /\/Android\/data\/([^/]+)\/files$/,
      '/Android/media/$1',
    ) ?? null
  );
}

/**
 * Returns the phone's ProjectFs over `nativeFs`, which is react-native-fs.
 * That library's error codes are unreliable (iOS reports every failed write as
 * ENOENT), so a failure is classified by inspecting the disk afterwards.
 */
export function createProjectFs(nativeFs, platformName) {
  const rootPath = getRootPath(nativeFs, platformName);

  function getAbsolutePath(path) {
    if (rootPath === null) {
      throw new FileError(FILE_ERROR.IO_ERROR, path);
    }
    return [rootPath, ...splitRelativePath(path)].join('/');
  }

  // Android's readFile and writeFile parse their path as a URI.
  const escapeStreamPath = absolutePath =>
    platformName === 'android'
      ? absolutePath.replace(/[%#?]/g, encodeURIComponent)
      : absolutePath;

  const checkExists = path => nativeFs.exists(getAbsolutePath(path));

  async function checkStorageFull(error) {
    if (error.code === IOS_OUT_OF_SPACE_CODE || /ENOSPC/.test(error.message)) {
      return true;
    }
    const info = await nativeFs.getFSInfo().catch(() => null);
    return (info?.freeSpaceEx ?? info?.freeSpace) < RESERVED_BYTES;
  }

  async function runRead(path, read) {
    const absolutePath = getAbsolutePath(path);
    try {
      return await read(absolutePath);
    } catch (error) {
      const {IO_ERROR, NOT_FOUND} = FILE_ERROR;
      const code = (await checkExists(path)) ? IO_ERROR : NOT_FOUND;
      throw new FileError(code, path, error);
    }
  }

  async function runWrite(path, write) {
    const absolutePath = getAbsolutePath(path);
    try {
      await nativeFs.mkdir(absolutePath.replace(/\/[^/]*$/, ''));
      await write(absolutePath);
    } catch (error) {
      const {IO_ERROR, STORAGE_FULL} = FILE_ERROR;
      const code = (await checkStorageFull(error)) ? STORAGE_FULL : IO_ERROR;
      throw new FileError(code, path, error);
    }
  }

  const readBase64 = path =>
    runRead(path, async absolutePath => {
      const streamPath = escapeStreamPath(absolutePath);
      const base64 = await nativeFs.readFile(streamPath, 'base64');
      // iOS resolves with no value for a file that it cannot open.
      if (typeof base64 !== 'string') {
        throw new Error(`readFile returned no content: path=${path}`);
      }
      return base64;
    });

  const writeBase64 = (path, base64) =>
    runWrite(path, absolutePath =>
      nativeFs.writeFile(escapeStreamPath(absolutePath), base64, 'base64'),
    );

  return {
    async list(directoryPath) {
      const entries = await runRead(directoryPath, nativeFs.readDir);
      return entries.map(entry => ({
        name: entry.name,
        ...describeEntry(entry),
      }));
    },

    async read(path) {
      const base64 = await readBase64(path);
      return convertText(path, () => decodeBase64AsText(base64));
    },

    readBytes: async path => decodeBase64(await readBase64(path)),

    write: async (path, text) =>
      writeBase64(
        path,
        convertText(path, () => encodeTextAsBase64(text)),
      ),

    writeBytes: (path, bytes) => writeBase64(path, encodeBase64(bytes)),

    async rename(sourcePath, destinationPath) {
      // Android answers a failed rename with a copy whose paths it parses as
      // URIs, which for a missing `a#1` would copy `a`.
      if (!(await checkExists(sourcePath))) {
        throw new FileError(FILE_ERROR.NOT_FOUND, sourcePath);
      }
      try {
        await runWrite(destinationPath, absolutePath =>
          nativeFs.moveFile(getAbsolutePath(sourcePath), absolutePath),
        );
      } catch (error) {
        if (!(await checkExists(destinationPath))) {
          throw error;
        }
        throw new FileError(FILE_ERROR.ALREADY_EXISTS, destinationPath, error);
      }
    },

    // unlink rejects an absent path, and on Android resolves after a failure.
    async remove(path) {
      const cause = await nativeFs
        .unlink(getAbsolutePath(path))
        .catch(error => error);
      if (await checkExists(path)) {
        throw new FileError(FILE_ERROR.IO_ERROR, path, cause);
      }
    },

    stat: path =>
      catchNotFound(runRead(path, nativeFs.stat).then(describeEntry), null),

    getFileUri: async path => convertPathToUri(getAbsolutePath(path)),

    /**
     * For the pickers only: creates the parents of `path`, calls
     * `write(absolutePath)`, and turns its failure into a FileError.
     */
    runWrite,
  };
}
