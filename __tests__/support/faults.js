import {FILE_ERROR, FileError} from '../../src/storage/file_error';
import {restartApp} from './app';

/**
 * Runs `operate(store)` once for each of its file mutations, with a fault of
 * `type` at that mutation, over a copy of the files of `originalStore`. Awaits
 * `check(store)` after each run, and resolves to the number of runs.
 */
export async function runWithEachFault(originalStore, type, operate, check) {
  for (let mutationIndex = 0; ; mutationIndex++) {
    const store = await restartApp(originalStore);
    const {projectFs} = store.services;
    const firstMutationCount = projectFs.mutationCount;
    projectFs.injectFault({mutationIndex, type});
    try {
      await operate(store);
    } catch (error) {
      // The injected fault can reject the operation; any other error is a bug.
      if (!error.code) {
        throw error;
      }
    }
    await store.project.queue.flush();
    if (projectFs.mutationCount - firstMutationCount <= mutationIndex) {
      return mutationIndex;
    }
    await check(store);
  }
}

/**
 * Rejects each `method` call of `projectFs` whose path matches `pathPattern`
 * with IO_ERROR, at most `maxCount` times. Returns a function that ends the fault.
 */
export function failCalls(projectFs, method, pathPattern, maxCount = Infinity) {
  const callMethod = projectFs[method];
  let failureCount = 0;
  projectFs[method] = async (path, ...parameters) => {
    if (pathPattern.test(path) && failureCount++ < maxCount) {
      throw new FileError(FILE_ERROR.IO_ERROR, path);
    }
    return callMethod(path, ...parameters);
  };
  return () => {
    projectFs[method] = callMethod;
  };
}
