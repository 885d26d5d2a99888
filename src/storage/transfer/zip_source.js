import CRC32 from 'crc-32';
import {strFromU8, unzipSync} from 'fflate';
import {AppError} from '../../domain/app_error';
import {decodeUtf8} from '../../utils/encoding';
import {getFileStem, joinPath} from '../paths';
import {catchUnreadable} from './directory_source';
import {MAX_ZIP_BYTES, MEGABYTE} from './limits';
import {runInStagingDirectory} from './staging';
import {readChecksums} from './zip_checksums';

// Only fflate's synchronous functions run on Hermes; the others need a Worker.
// Each call reads the whole central directory, so one call inflates a batch.
const BATCH_BYTES = 2 * MEGABYTE;

// macOS writes UTF-8 names without the flag that says so.
function decodeUnflaggedName(bytes) {
  try {
    return decodeUtf8(bytes);
  } catch {
    const isLatin1 = true;
    return strFromU8(bytes, isLatin1);
  }
}

/** Inflates the entries for which `shouldInflate(entry, index)` is true. */
function readEntries(zipBytes, shouldInflate) {
  let index = 0;
  try {
    return unzipSync(zipBytes, {
      filenameDecoder: decodeUnflaggedName,
      filter: entry => shouldInflate(entry, index++),
    });
  } catch {
    throw new AppError('zipUnreadable');
  }
}

function listFiles(zipBytes) {
  const files = [];
  readEntries(zipBytes, ({name, originalSize}, index) => {
    // Some Windows tools separate with a backslash.
    const path = name.replace(/\\/g, '/').replace(/^\.\//, '');
    if (path !== '' && !path.endsWith('/')) {
      files.push({path, size: originalSize, entryName: name, index});
    }
    return false;
  });
  return files;
}

/** Splits `copies` by size. A batch holds an entry name once, as fflate's result does. */
function createBatches(copies) {
  const batches = [];
  let batch = null;
  for (const copy of copies) {
    const {size, entryName} = copy.file;
    if (!batch || batch.size > BATCH_BYTES || batch.names.has(entryName)) {
      batch = {copies: [], names: new Set(), size: 0};
      batches.push(batch);
    }
    batch.copies.push(copy);
    batch.names.add(entryName);
    batch.size += size;
  }
  return batches.map(({copies: batchCopies}) => batchCopies);
}

function assertFitsInMemory(size) {
  if (size > MAX_ZIP_BYTES) {
    throw new AppError('zipTooLarge', {limit: MAX_ZIP_BYTES / MEGABYTE});
  }
}

function readPickedFile(projectFs, pickedFile) {
  assertFitsInMemory(pickedFile.size);
  return runInStagingDirectory(projectFs, async stagingPath => {
    const path = joinPath(stagingPath, 'picked.zip');
    await catchUnreadable(pickedFile.copyTo(path), pickedFile.name);
    // Android reports a size of 0 for a file whose size it does not know.
    assertFitsInMemory((await projectFs.stat(path)).size);
    return projectFs.readBytes(path);
  });
}

/** Lists the result of `documentPicker.pickFile` as an import source, inflating nothing. */
export async function openZipSource(projectFs, pickedFile) {
  const zipBytes = await readPickedFile(projectFs, pickedFile);
  return {
    name: getFileStem(pickedFile.name),
    isZip: true,
    files: listFiles(zipBytes),
    async copyFiles(copies, onCopied) {
      copies.forEach(({file}) => assertFitsInMemory(file.size));
      const checksums = readChecksums(zipBytes);
      for (const batch of createBatches(copies)) {
        const indices = new Set(batch.map(({file}) => file.index));
        const contents = readEntries(zipBytes, (_, index) =>
          indices.has(index),
        );
        for (const {file, destinationPath} of batch) {
          const bytes = contents[file.entryName];
          if (CRC32.buf(bytes) !== checksums[file.index]) {
            throw new AppError('zipEntryDamaged', {path: file.path});
          }
          await projectFs.writeBytes(destinationPath, bytes);
          await onCopied?.();
        }
      }
    },
  };
}
