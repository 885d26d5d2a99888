import {convertText} from '../../src/api/convert_text';
import {FILE_ERROR, FileError} from '../../src/storage/file_error';
import {decodeUtf8, encodeBase64, encodeUtf8} from '../../src/utils/encoding';
import {FileTree} from './file_tree';

const FAULT_ERROR_CODES = {
  crash: FILE_ERROR.IO_ERROR,
  ioError: FILE_ERROR.IO_ERROR,
  storageFull: FILE_ERROR.STORAGE_FULL,
};

const describeNode = node => ({
  isDirectory: !node.bytes,
  size: node.bytes?.length ?? 0,
  modifiedTime: node.modifiedTime,
});

/**
 * Returns a ProjectFs in memory with the least forgiving behaviour of both
 * platforms: names ignore case, `rename` rejects an existing destination (a
 * change of case alone included), `stat` has whole seconds, `list` is unsorted,
 * and a failed write leaves a truncated file.
 *
 * `entries` is the initial content, as `dumpEntries` returns it.
 */
export function createMemoryFs({entries = []} = {}) {
  const tree = new FileTree();
  tree.addEntries(entries);
  let isStorageFull = false;
  let pendingFault = null;
  let pausePromise = null;

  function beginCall(call) {
    memoryFs.calls.push(call);
    if (memoryFs.hasCrashed) {
      throw new FileError(FILE_ERROR.IO_ERROR, call.path);
    }
  }

  // Resolves to the FileError that this mutation must fail with, or null.
  async function beginMutation(call) {
    await pausePromise;
    beginCall(call);
    const mutationIndex = memoryFs.mutationCount++;
    if (pendingFault?.mutationIndex !== mutationIndex) {
      return null;
    }
    memoryFs.hasCrashed = pendingFault.type === 'crash';
    return new FileError(FAULT_ERROR_CODES[pendingFault.type], call.path);
  }

  async function writeFile(method, path, bytes) {
    const error =
      (await beginMutation({method, path})) ??
      (isStorageFull ? new FileError(FILE_ERROR.STORAGE_FULL, path) : null);
    tree.writeFile(path, bytes.slice(0, bytes.length / (error ? 2 : 1)));
    if (error) {
      throw error;
    }
  }

  async function mutateTree(call, mutate) {
    const error = await beginMutation(call);
    if (error) {
      throw error;
    }
    mutate();
  }

  function readFile(method, path) {
    beginCall({method, path});
    const {bytes} = tree.getNode(path);
    if (!bytes) {
      throw new FileError(FILE_ERROR.IO_ERROR, path);
    }
    return bytes;
  }

  const memoryFs = {
    async list(path) {
      beginCall({method: 'list', path});
      const {children} = tree.getNode(path);
      if (!children) {
        throw new FileError(FILE_ERROR.IO_ERROR, path);
      }
      return [...children.values()]
        .reverse()
        .map(node => ({name: node.name, ...describeNode(node)}));
    },

    async read(path) {
      const bytes = readFile('read', path);
      return convertText(path, () => decodeUtf8(bytes));
    },

    readBytes: async path => readFile('readBytes', path).slice(),

    async write(path, text) {
      const bytes = convertText(path, () => encodeUtf8(text));
      await writeFile('write', path, bytes);
    },

    writeBytes: (path, bytes) => writeFile('writeBytes', path, bytes),

    rename: (path, destinationPath) =>
      mutateTree({method: 'rename', path, destinationPath}, () =>
        tree.moveNode(path, destinationPath),
      ),

    remove: path =>
      mutateTree({method: 'remove', path}, () => tree.removeNode(path)),

    async stat(path) {
      beginCall({method: 'stat', path});
      const node = tree.findNode(path);
      if (!node) {
        return null;
      }
      const modifiedTime = Math.floor(node.modifiedTime / 1000) * 1000;
      return {...describeNode(node), modifiedTime};
    },

    // As on the phone, a missing file still has a URI, which fails to load.
    async getFileUri(path) {
      const bytes = tree.findNode(path)?.bytes ?? new Uint8Array();
      return `data:application/octet-stream;base64,${encodeBase64(bytes)}`;
    },

    /** Every call so far, as `{method, path, destinationPath?}`. */
    calls: [],

    /** The number of write, writeBytes, rename and remove calls so far. */
    mutationCount: 0,

    /** True once an injected crash has happened. Every later call rejects. */
    hasCrashed: false,

    /** Empties `calls`. */
    clearCalls() {
      memoryFs.calls.length = 0;
    },

    /** While full, a write stores half of its bytes and rejects. */
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },

    /**
     * Fails one mutating call: `mutationIndex` 0 is the next. `type` is 'crash',
     * 'storageFull' or 'ioError'. A failed write stores half of its bytes; a
     * failed rename or remove changes nothing. Use `clone` to restart.
     */
    injectFault({mutationIndex, type}) {
      pendingFault = {
        mutationIndex: memoryFs.mutationCount + mutationIndex,
        type,
      };
    },

    /** Blocks mutating calls until the returned function is called. */
    pauseMutations() {
      let resumeMutations;
      pausePromise = new Promise(resolve => {
        resumeMutations = resolve;
      });
      return resumeMutations;
    },

    /** Returns `{path, bytes, modifiedTime}` for all nodes; a directory's bytes are null. */
    dumpEntries: () => tree.listEntries(),

    /** Returns `{[path]: content}` for all files: text, or bytes if not UTF-8. */
    dumpFiles() {
      const files = tree.listEntries().filter(entry => entry.bytes);
      return Object.fromEntries(
        files.map(({path, bytes}) => [path, decodeIfValid(bytes)]),
      );
    },

    /** Returns an independent file system with the same files and no faults. */
    clone: () => createMemoryFs({entries: tree.listEntries()}),
  };
  return memoryFs;
}

function decodeIfValid(bytes) {
  try {
    return decodeUtf8(bytes);
  } catch {
    return bytes;
  }
}
