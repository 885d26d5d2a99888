const BATCH_SIZE = 50;

/** Resolves after the events that are waiting, such as touches, have been handled. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Awaits `processBatch(batch)` for consecutive slices of `items`, yielding
 * between them. `onProgress` receives `{completedCount, totalCount}`.
 */
export async function processInBatches(items, processBatch, onProgress) {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    if (index > 0) {
      onProgress?.({completedCount: index, totalCount: items.length});
      await yieldToEventLoop();
    }
    await processBatch(items.slice(index, index + BATCH_SIZE));
  }
}
