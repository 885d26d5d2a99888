import {clear, createStore, promisifyRequest, values} from 'idb-keyval';
import {decodeBase64, encodeBase64} from '../../src/utils/encoding';
import {createMemoryFs} from './memory_fs';

const MUTATING_METHODS = ['write', 'writeBytes', 'rename', 'remove'];
const JOURNAL_KEY = 'deckle.preview.journal';

/**
 * Resolves to the memory ProjectFs, backed by IndexedDB so that files survive a
 * reload. A mutating call settles only once its effect is stored.
 *
 * A phone gives a backgrounded app time to finish saving, but a closing page
 * cannot wait for IndexedDB. After `pagehide`, changes therefore go to a
 * synchronous journal in localStorage, which the next start applies.
 */
export async function createBrowserFs() {
  const database = createStore('deckle-preview', 'files');
  await storeChanges(database, readJournal());
  localStorage.removeItem(JOURNAL_KEY);

  let storedEntries = await values(database);
  const memoryFs = createMemoryFs({entries: storedEntries});
  let storeQueue = Promise.resolve();
  let isErased = false;
  let isUnloading = false;
  const unloadPromise = new Promise(resolve => {
    window.addEventListener('pagehide', () => {
      isUnloading = true;
      resolve();
    });
  });

  async function storeEntries() {
    if (!isErased) {
      const entries = memoryFs.dumpEntries();
      await storeChanges(database, findChanges(storedEntries, entries));
      storedEntries = entries;
    }
  }

  async function persistChanges() {
    memoryFs.clearCalls();
    if (!isUnloading) {
      storeQueue = storeQueue.then(storeEntries, storeEntries);
      await Promise.race([storeQueue, unloadPromise]);
    }
    if (isUnloading && !isErased) {
      writeJournal(findChanges(storedEntries, memoryFs.dumpEntries()));
    }
  }

  const browserFs = {
    ...memoryFs,

    /** Runs `task(projectFs)` and stores all of its changes in one transaction. */
    async runBatch(task) {
      await task(memoryFs);
      await persistChanges();
    },

    /** Erases the stored files, and stores nothing more from this page. */
    async eraseAndClose() {
      isErased = true;
      await clear(database);
    },
  };
  for (const method of MUTATING_METHODS) {
    browserFs[method] = (...parameters) =>
      memoryFs[method](...parameters).finally(persistChanges);
  }
  return browserFs;
}

// A write replaces a file's Uint8Array, so identity shows whether it changed.
function findChanges(oldEntries, newEntries) {
  const oldBytes = new Map(oldEntries.map(({path, bytes}) => [path, bytes]));
  const newPaths = new Set(newEntries.map(({path}) => path));
  return {
    changedEntries: newEntries.filter(
      ({path, bytes}) => oldBytes.get(path) !== bytes,
    ),
    removedPaths: [...oldBytes.keys()].filter(path => !newPaths.has(path)),
  };
}

function storeChanges(database, {changedEntries, removedPaths}) {
  return database('readwrite', objectStore => {
    removedPaths.forEach(path => objectStore.delete(path));
    changedEntries.forEach(entry => objectStore.put(entry, entry.path));
    return promisifyRequest(objectStore.transaction);
  });
}

function writeJournal(changes) {
  const json = JSON.stringify(changes, (key, value) =>
    key === 'bytes' && value ? encodeBase64(value) : value,
  );
  localStorage.setItem(JOURNAL_KEY, json);
}

function readJournal() {
  const changes = JSON.parse(localStorage.getItem(JOURNAL_KEY), (key, value) =>
    key === 'bytes' && value !== null ? decodeBase64(value) : value,
  );
  return changes ?? {changedEntries: [], removedPaths: []};
}
