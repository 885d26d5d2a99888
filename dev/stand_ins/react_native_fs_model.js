import fs from 'node:fs';
import path from 'node:path';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

const AMPLE_FREE_BYTES = 8 * 1024 ** 3;

const createNativeError = (code, message) =>
  Object.assign(new Error(message), {code});

function describeFile(filePath, roundTime = time => time) {
  const stats = fs.statSync(filePath);
  return {
    name: path.basename(filePath),
    path: filePath,
    size: stats.size,
    mtime: new Date(roundTime(stats.mtime.getTime())),
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
}

function createIosCalls(state) {
  return {
    readFile(filePath) {
      const base64 = fs.readFileSync(filePath, 'base64');
      return state.lockedPaths.has(filePath) ? undefined : base64;
    },
    writeFile(filePath, base64) {
      try {
        writeContent(state, filePath, base64);
      } catch {
        throw createNativeError('ENOENT', 'ENOENT: no such file or directory');
      }
    },
    moveFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      fs.renameSync(sourcePath, destinationPath);
    },
    copyFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      writeContent(
        state,
        destinationPath,
        fs.readFileSync(sourcePath, 'base64'),
      );
    },
    unlink(filePath) {
      if (state.lockedPaths.has(filePath)) {
        throw createNativeError('ENSCOCOAERRORDOMAIN513', 'No permission.');
      }
      fs.rmSync(filePath, {recursive: true});
    },
    stat: filePath => describeFile(filePath),
    getFSInfo: () => ({freeSpace: state.isStorageFull ? 0 : AMPLE_FREE_BYTES}),
  };
}

function createAndroidCalls(state) {
  // Uri.parse drops the query and the fragment, and decodes the rest.
  const parseUriPath = uri => decodeURIComponent(uri.replace(/[?#].*/s, ''));
  const calls = {
    readFile(uri) {
      if (state.lockedPaths.has(parseUriPath(uri))) {
        throw createNativeError('ENOENT', 'ENOENT: open failed: EACCES');
      }
      return fs.readFileSync(parseUriPath(uri), 'base64');
    },
    writeFile: (uri, base64) => writeContent(state, parseUriPath(uri), base64),
    moveFile(sourcePath, destinationPath) {
      try {
        fs.renameSync(sourcePath, destinationPath);
      } catch {
        calls.writeFile(destinationPath, calls.readFile(sourcePath));
        fs.rmSync(sourcePath, {force: true});
      }
    },
    unlink(filePath) {
      if (!state.lockedPaths.has(filePath)) {
        fs.rmSync(filePath, {recursive: true});
      }
    },
    stat: filePath => describeFile(filePath, time => time - (time % 1000)),
    // The figure includes blocks that only the system may use.
    getFSInfo: () => ({
      freeSpace: AMPLE_FREE_BYTES,
      freeSpaceEx: AMPLE_FREE_BYTES,
    }),
  };
  return calls;
}

function assertAbsent(filePath) {
  if (fs.existsSync(filePath)) {
    throw createNativeError('ENSCOCOAERRORDOMAIN516', 'The item exists.');
  }
}

function writeContent(state, filePath, base64) {
  fs.writeFileSync(filePath, state.isStorageFull ? '' : base64, 'base64');
  if (state.isStorageFull) {
    throw createNativeError('EUNSPECIFIED', 'write failed: ENOSPC');
  }
}

/**
 * Returns a model of the react-native-fs 2.20.0 calls that Deckle makes, with
 * the quirks of `platformName` ('ios' or 'android'), over real files under
 * `deviceDirectory`. It follows RNFSManager.m and RNFSManager.java. Content is
 * always base64.
 */
export function createReactNativeFsModel(platformName, deviceDirectory) {
  const state = {isStorageFull: false, lockedPaths: new Set()};
  const createCalls =
    platformName === 'ios' ? createIosCalls : createAndroidCalls;
  const calls = {
    ...createCalls(state),
    exists: fs.existsSync,
    mkdir(directoryPath) {
      fs.mkdirSync(directoryPath, {recursive: true});
    },
    readDir: directoryPath =>
      fs
        .readdirSync(directoryPath)
        .reverse()
        .map(name => describeFile(`${directoryPath}/${name}`)),
  };

  const model = {
    DocumentDirectoryPath: `${deviceDirectory}/Documents`,
    ExternalDirectoryPath: `${deviceDirectory}/Android/data/app.deckle/files`,
    CachesDirectoryPath: `${deviceDirectory}/Caches`,
    setStorageFull(isFull) {
      state.isStorageFull = isFull;
    },
    /** Makes the file at `absolutePath` impossible to read or delete. */
    lockFile: absolutePath => state.lockedPaths.add(absolutePath),
  };
  for (const [name, call] of Object.entries(calls)) {
    model[name] = async (...parameters) => {
      await yieldToEventLoop();
      return call(...parameters);
    };
  }

  // The system and MainApplication create these before JavaScript starts.
  calls.mkdir(model.DocumentDirectoryPath);
  calls.mkdir(model.CachesDirectoryPath);
  calls.mkdir(`${deviceDirectory}/Android/media/app.deckle`);
  return model;
}
