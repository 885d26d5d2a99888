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
      const bytes = await getEntry(filesByPath, relativePath).readBytes();
      await projectFs.writeBytes(destinationPath, bytes);
    },
    async release() {
      isReleased = true;
    },
  };
}

/** Returns what `documentPicker.pickFile` resolves to. */
export function createPickedFile(projectFs, {name, size, readBytes}) {
  return {
    name,
    size,
    copyTo: async destinationPath =>
      projectFs.writeBytes(destinationPath, await readBytes()),
  };
}
