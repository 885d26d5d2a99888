import fs from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {convertText} from '../../src/api/convert_text';
import {
  catchNotFound,
  FILE_ERROR,
  FileError,
} from '../../src/storage/file_error';
import {decodeUtf8, encodeUtf8} from '../../src/utils/encoding';
import {splitRelativePath} from '../../src/utils/relative_path';

const ERROR_CODES = {
  ENOENT: FILE_ERROR.NOT_FOUND,
  ENOSPC: FILE_ERROR.STORAGE_FULL,
  ENOTEMPTY: FILE_ERROR.ALREADY_EXISTS,
};

async function describeFile(absolutePath) {
  const stats = await fs.stat(absolutePath);
  return {
    isDirectory: stats.isDirectory(),
    size: stats.isDirectory() ? 0 : stats.size,
    modifiedTime: Math.trunc(stats.mtimeMs),
  };
}

const createParents = absolutePath =>
  fs.mkdir(dirname(absolutePath), {recursive: true});

/** Returns a ProjectFs over the real directory `rootDirectory`, for Node tools. */
export function createNodeFs(rootDirectory) {
  const getAbsolutePath = path =>
    join(rootDirectory, ...splitRelativePath(path));

  async function runCall(path, call) {
    const absolutePath = getAbsolutePath(path);
    try {
      return await call(absolutePath);
    } catch (error) {
      throw new FileError(
        ERROR_CODES[error.code] ?? FILE_ERROR.IO_ERROR,
        path,
        error,
      );
    }
  }

  const readBytes = async path =>
    new Uint8Array(await runCall(path, fs.readFile));

  const writeBytes = (path, bytes) =>
    runCall(path, async absolutePath => {
      await createParents(absolutePath);
      await fs.writeFile(absolutePath, bytes);
    });

  return {
    list: path =>
      runCall(path, async absolutePath =>
        Promise.all(
          (await fs.readdir(absolutePath)).map(async name => ({
            name,
            ...(await describeFile(join(absolutePath, name))),
          })),
        ),
      ),
    readBytes,
    writeBytes,
    async read(path) {
      const bytes = await readBytes(path);
      return convertText(path, () => decodeUtf8(bytes));
    },
    write: async (path, text) =>
      writeBytes(
        path,
        convertText(path, () => encodeUtf8(text)),
      ),
    async rename(sourcePath, destinationPath) {
      const absoluteDestinationPath = getAbsolutePath(destinationPath);
      await runCall(sourcePath, async absolutePath => {
        await createParents(absoluteDestinationPath);
        await fs.rename(absolutePath, absoluteDestinationPath);
      });
    },
    remove: path =>
      runCall(path, absolutePath =>
        fs.rm(absolutePath, {recursive: true, force: true}),
      ),
    stat: path => catchNotFound(runCall(path, describeFile), null),
    getFileUri: async path => pathToFileURL(getAbsolutePath(path)).href,
  };
}
