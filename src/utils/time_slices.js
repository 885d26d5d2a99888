import {yieldToEventLoop} from './batches';

const TIME_SLICE_MS = 8;

/**
 * Calls `processItem(item)` for each of `items`, and yields to waiting events
 * whenever it has worked for half a frame. `onProgress` receives
 * `{completedCount, totalCount}` before each yield.
 */
export async function processInTimeSlices(items, processItem, onProgress) {
  let sliceStartTime = Date.now();
  for (let index = 0; index < items.length; index++) {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.({completedCount: index, totalCount: items.length});
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    processItem(items[index]);
  }
}
