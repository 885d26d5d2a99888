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
