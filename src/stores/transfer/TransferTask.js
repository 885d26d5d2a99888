import {action, makeObservable, observableRef} from 'mobx';
import {AppError} from '../../domain/app_error';
import {FILE_ERROR} from '../../storage/file_error';
import {yieldToEventLoop} from '../../utils/batches';

const YIELD_INTERVAL_MS = 80;

/** The progress, cancellation and failure of long work, one run at a time. */
export class TransferTask {
  /** The name of the running step, or null while idle. */
  phase = null;
  /** `{completedCount, totalCount}`, or null if the amount of work is unknown. */
  progress = null;
  /** The failure of the last run, or null. A cancellation is not a failure. */
  error = null;
  isCancelled = false;
  lastYieldTime = 0;

  constructor() {
    makeObservable(this, {
      phase: observableRef,
      progress: observableRef,
      error: observableRef,
      isCancelled: observableRef,
      setState: action,
    });
  }

  /** Resolves to the result of `work()`, or to null if it fails or is cancelled. */
  async run(phase, work) {
    if (this.phase) {
      return null;
    }
    this.setState({phase, progress: null, error: null, isCancelled: false});
    this.lastYieldTime = Date.now();
    try {
      return await work();
    } catch (error) {
      const isStorageFull = error.code === FILE_ERROR.STORAGE_FULL;
      const failure = isStorageFull ? new AppError('transferNoSpace') : error;
      this.setState({error: this.isCancelled ? null : failure});
      return null;
    } finally {
      this.setState({phase: null});
    }
  }

  /** Starts the next step of the run, once the interface has had time to show it. */
  async startPhase(phase) {
    this.setState({phase, progress: null});
    await yieldToEventLoop();
    this.assertNotCancelled();
  }

  /** Publishes `progress` and yields, a few times a second. Rejects once cancelled. */
  reportProgress = async progress => {
    if (Date.now() - this.lastYieldTime >= YIELD_INTERVAL_MS) {
      this.setState({progress});
      await yieldToEventLoop();
      this.lastYieldTime = Date.now();
    }
    this.assertNotCancelled();
  };

  /** Stops the run at its next report of progress. */
  cancel() {
    this.setState({isCancelled: true});
  }

  clearError() {
    this.setState({error: null});
  }

  assertNotCancelled() {
    if (this.isCancelled) {
      throw new Error(`The task was cancelled: phase=${this.phase}`);
    }
  }

  setState(patch) {
    Object.assign(this, patch);
  }
}
