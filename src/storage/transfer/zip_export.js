import {Zip, ZipDeflate} from 'fflate';
import {AppError} from '../../domain/app_error';
import {isInsideDirectory, joinPath, sortByPath} from '../paths';
import {IMAGES_DIRECTORY} from '../project_layout';
import {MAX_ZIP_BYTES, MEGABYTE} from './limits';
import {findExclusion} from './portable_paths';

// Images are compressed already. For text, higher levels cost much time
// without a JIT and save little.
const IMAGE_LEVEL = 0;
const TEXT_LEVEL = 1;
// A ZIP cannot store a year before 1980, and fflate throws on one.
const EARLIEST_TIME = Date.UTC(1980, 0, 2);

function concatenateChunks(chunks, size) {
  const bytes = new Uint8Array(size);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function assertImportable(size) {
  if (size > MAX_ZIP_BYTES) {
    throw new AppError('exportTooLarge', {limit: MAX_ZIP_BYTES / MEGABYTE});
  }
}

async function listExportedFiles(directory) {
  const isIncluded = path => !findExclusion(path);
  const files = await directory.listFiles('', isIncluded);
  return sortByPath(
    files.filter(({path}) => isIncluded(path)),
    ({path}) => path,
  );
}

/**
 * Resolves to a ZIP of the project in `directory`, inside one directory named
 * `rootName`. Call it inside the write queue. `onProgress` is awaited.
 */
export async function createProjectZip(directory, rootName, onProgress) {
  const files = await listExportedFiles(directory);
  const chunks = [];
  let zipSize = 0;
  // Zip and ZipDeflate are synchronous, and need no Worker.
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
    zipSize += chunk.length;
  });
  for (const [index, {path, size, modifiedTime}] of files.entries()) {
    await onProgress({completedCount: index, totalCount: files.length});
    assertImportable(size);
    const bytes = await directory.projectFs.readBytes(
      directory.resolvePath(path),
    );
    const isImage = isInsideDirectory(path, IMAGES_DIRECTORY);
    const entry = new ZipDeflate(joinPath(rootName, path), {
      level: isImage ? IMAGE_LEVEL : TEXT_LEVEL,
    });
    entry.mtime = Math.max(modifiedTime, EARLIEST_TIME);
    zip.add(entry);
    const isFinalChunk = true;
    entry.push(bytes, isFinalChunk);
    assertImportable(zipSize);
  }
  zip.end();
  assertImportable(zipSize);
  return concatenateChunks(chunks, zipSize);
}
