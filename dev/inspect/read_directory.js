import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** Returns `{name, files}`, where `files` maps each relative path to its bytes. */
export function readDirectory(directoryPath) {
  const files = readdirSync(directoryPath, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .map(filePath => [
      path.relative(directoryPath, filePath).split(path.sep).join('/'),
      new Uint8Array(readFileSync(filePath)),
    ]);
  return {name: path.basename(directoryPath), files: Object.fromEntries(files)};
}
