import {FILE_ERROR, FileError} from '../../src/storage/file_error';

// iOS refuses to copy over an existing file.
async function copyPickedFile(file, projectFs, destinationPath) {
  if (await projectFs.stat(destinationPath)) {
    throw new FileError(FILE_ERROR.IO_ERROR, destinationPath);
  }
  await projectFs.writeBytes(destinationPath, await file.readBytes());
}

/**
 * Returns what `documentPicker.pickDirectory` resolves to. `files` is an array
 * of `{path, size, readBytes()}` with paths relative to the picked directory.
 */
export function createPickedDirectory(projectFs, {name, files}) {
  const filesByPath = new Map(files.map(file => [file.path, file]));
  const listings = new Map([['', new Map()]]);
  for (const {path, size} of files) {
    path.split('/').forEach((entryName, index, segments) => {
      const parentPath = segments.slice(0, index).join('/');
      const isDirectory = index < segments.length - 1;
      const listing = listings.get(parentPath) ?? new Map();
      listing.set(entryName, {
        name: entryName,
        isDirectory,
        size: isDirectory ? 0 : size,
      });
      listings.set(parentPath, listing);
    });
  }

  let isReleased = false;
  function getEntry(entries, relativePath) {
    if (isReleased || !entries.has(relativePath)) {
      throw new Error(
        `Picked entry is not accessible: relativePath=${relativePath}, isReleased=${isReleased}`,
      );
    }
    return entries.get(relativePath);
  }

  return {
    name,
    list: async relativePath => [...getEntry(listings, relativePath).values()],
    async copyFile(relativePath, destinationPath) {
      const file = getEntry(filesByPath, relativePath);
      await copyPickedFile(file, projectFs, destinationPath);
    },
    async release() {
      isReleased = true;
    },
  };
}

/** Returns what `documentPicker.pickFile` resolves to. */
export function createPickedFile(projectFs, file) {
  return {
    name: file.name,
    size: file.size,
    copyTo: destinationPath => copyPickedFile(file, projectFs, destinationPath),
  };
}
