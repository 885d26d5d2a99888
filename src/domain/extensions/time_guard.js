import {yieldToEventLoop} from '../../utils/batches';
import {ExtensionFailure} from './limits';

const SLICE_DURATION_MS = 40;

/**
 * Returns `checkTime()`, to await before each evaluation step. It pauses after
 * each slice, so that touches are handled, and throws after `timeoutMs`.
 *
 * Pauses do not count. JSONata's own timeout reads the clock, and would blame
 * an extension for the time that Android stops timers in the background.
 */
export function createTimeGuard(timeoutMs) {
  let elapsedMs = 0;
  let sliceStartTime = Date.now();
  let pause = null;

  async function startNextSlice() {
    await yieldToEventLoop();
    sliceStartTime = Date.now();
    pause = null;
  }

  return function checkTime() {
    const sliceDurationMs = Date.now() - sliceStartTime;
    if (!pause && sliceDurationMs >= SLICE_DURATION_MS) {
      elapsedMs += sliceDurationMs;
      if (elapsedMs > timeoutMs) {
        throw new ExtensionFailure('timeout');
      }
      pause = startNextSlice();
    }
    return pause;
  };
}
