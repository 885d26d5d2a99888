import {FILE_ERROR, FileError} from '../../src/storage/file_error';
import {encodeUtf8} from '../../src/utils/encoding';
import {splitRelativePath} from '../../src/utils/relative_path';

// Android's shared storage refuses these characters.
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTERS = /["*:<>?\\|\u0000-\u001f]/;
const MAX_NAME_BYTES = 255;

const foldName = name => name.normalize('NFC').toLowerCase();

/**
 * A synchronous tree of files whose names ignore case and Unicode
 * normalization. A file is `{name, bytes, modifiedTime}` and a directory is
 * `{name, children, modifiedTime}`. Failures are FileErrors.
 */
export class FileTree {
  root = {name: '', children: new Map(), modifiedTime: 0};
  lastModifiedTime = 0;

  /** Returns the node at `path`, or undefined. */
  findNode(path) {
    return splitRelativePath(path).reduce(
      (node, name) => node?.children?.get(foldName(name)),
      this.root,
    );
  }

  /** Returns the node at `path`, or throws NOT_FOUND. */
  getNode(path) {
    const node = this.findNode(path);
    if (!node) {
      throw new FileError(FILE_ERROR.NOT_FOUND, path);
    }
    return node;
  }

  /** Creates the directory at `path` and its parents, and returns it. */
  createDirectory(path) {
    return splitRelativePath(path).reduce((parent, name) => {
      const node =
        parent.children.get(foldName(name)) ??
        this.attachNode(path, parent, {
          name,
          children: new Map(),
          modifiedTime: this.getNextTime(),
        });
      if (!node.children) {
        throw new FileError(FILE_ERROR.IO_ERROR, path);
      }
      return node;
    }, this.root);
  }

  /** Creates or replaces a file. An existing file keeps the case of its name. */
  writeFile(path, bytes, modifiedTime = this.getNextTime()) {
    const existingNode = this.findNode(path);
    if (existingNode?.children) {
      throw new FileError(FILE_ERROR.IO_ERROR, path);
    }
    const {parentPath, name} = splitParent(path);
    this.attachNode(path, this.createDirectory(parentPath), {
      name: existingNode?.name ?? name,
      bytes,
      modifiedTime,
    });
  }

  /** Moves a node. Throws ALREADY_EXISTS even for a change of case alone. */
  moveNode(sourcePath, destinationPath) {
    const node = this.getNode(sourcePath);
    if (this.findNode(destinationPath)) {
      throw new FileError(FILE_ERROR.ALREADY_EXISTS, destinationPath);
    }
    if (foldName(destinationPath).startsWith(`${foldName(sourcePath)}/`)) {
      throw new FileError(FILE_ERROR.IO_ERROR, destinationPath);
    }
    const {parentPath, name} = splitParent(destinationPath);
    const parent = this.createDirectory(parentPath);
    this.attachNode(destinationPath, parent, {...node, name});
    this.removeNode(sourcePath);
  }

  /** Removes a node and its descendants, if it exists. */
  removeNode(path) {
    const {parentPath, name} = splitParent(path);
    this.findNode(parentPath)?.children?.delete(foldName(name));
  }

  /** Returns `{path, bytes, modifiedTime}` for every node; a directory's bytes are null. */
  listEntries(directory = this.root, pathPrefix = '') {
    return [...directory.children.values()].flatMap(node => {
      const path = pathPrefix + node.name;
      const {bytes = null, modifiedTime} = node;
      const descendants = bytes ? [] : this.listEntries(node, `${path}/`);
      return [{path, bytes, modifiedTime}, ...descendants];
    });
  }

  /** Adds entries in the shape that `listEntries` returns. */
  addEntries(entries) {
    for (const {path, bytes, modifiedTime} of entries) {
      if (bytes) {
        this.writeFile(path, bytes, modifiedTime);
      } else {
        this.createDirectory(path);
      }
      this.lastModifiedTime = Math.max(this.lastModifiedTime, modifiedTime);
    }
  }

  attachNode(path, parent, node) {
    if (
      FORBIDDEN_CHARACTERS.test(node.name) ||
      encodeUtf8(node.name).length > MAX_NAME_BYTES
    ) {
      throw new FileError(FILE_ERROR.IO_ERROR, path);
    }
    parent.children.set(foldName(node.name), node);
    return node;
  }

  // Strictly increasing, because two native writes never share a millisecond.
  getNextTime() {
    this.lastModifiedTime = Math.max(Date.now(), this.lastModifiedTime + 1);
    return this.lastModifiedTime;
  }
}

function splitParent(path) {
  const segments = splitRelativePath(path);
  return {parentPath: segments.slice(0, -1).join('/'), name: segments.at(-1)};
}
