import {AppError} from '../domain/app_error';

const RETRY_DELAY_MS = 2000;

/**
 * Serializes all access to one project's files, and retries failed saves.
 *
 * A job stays queued until it succeeds, so it must be safe to run again.
 * Ordered jobs change the project's structure: one that fails holds back the
 * later ones, so a source is never removed before its destination is written.
 * Independent jobs save one scene's text, and wait for no other job.
 */
export class WriteQueue {
  independentJobs = [];
  orderedJobs = [];
  runningJob = null;
  /** Rises with each job that runs; a reader can detect writes between its tasks. */
  attemptCount = 0;
  lastTask = Promise.resolve();
  retryTimer = null;

  /** `onSettled(error | null)` runs after each pass over the jobs. */
  constructor(directory, onSettled) {
    this.directory = directory;
    this.onSettled = onSettled;
  }

  get hasOrderedJobs() {
    return this.orderedJobs.length > 0;
  }

  get hasJobs() {
    return this.hasOrderedJobs || this.independentJobs.length > 0;
  }

  /** Runs `task` once, with exclusive access. A task must not await the queue. */
  run(task) {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => {});
    return result;
  }

  /** Like run, for a task that writes: rejects while the directory is unavailable. */
  runWrite(task) {
    return this.run(async () => {
      await this.assertAvailable();
      return task();
    });
  }

  /** Queues an independent job, unless one with the same `key` is waiting. */
  submit(key, task) {
    if (!this.independentJobs.some(job => this.isWaiting(job, key))) {
      this.independentJobs.push({key, task});
    }
    return this.flush();
  }

  /** Queues an ordered job. It replaces the last one if they share a `key`. */
  submitOrdered(task, key = task) {
    const lastJob = this.orderedJobs[this.orderedJobs.length - 1];
    if (lastJob && this.isWaiting(lastJob, key)) {
      lastJob.task = task;
    } else {
      this.orderedJobs.push({key, task});
    }
    return this.flush();
  }

  /** Tries every job now. Never rejects; failures go to `onSettled`. */
  flush() {
    return this.run(async () => {
      if (!this.hasJobs) {
        return;
      }
      clearTimeout(this.retryTimer);
      const error = await this.assertAvailable().then(
        () => this.runJobs(),
        availabilityError => availabilityError,
      );
      if (error) {
        this.retryTimer = setTimeout(() => this.flush(), RETRY_DELAY_MS);
      }
      this.onSettled(error);
    });
  }

  /** Drops all jobs. */
  dispose() {
    clearTimeout(this.retryTimer);
    this.independentJobs = [];
    this.orderedJobs = [];
  }

  isWaiting(job, key) {
    return job.key === key && job !== this.runningJob;
  }

  // A write would recreate the directory with one file in it, and the next
  // rescan would take every other file for deleted.
  async assertAvailable() {
    if (!(await this.directory.checkAvailable())) {
      throw new AppError('projectUnavailable');
    }
  }

  /** Returns the first failure, or null. */
  async runJobs() {
    const errorsByJob = new Map();
    const findNextJob = () =>
      [...this.independentJobs, ...this.orderedJobs.slice(0, 1)].find(
        job => !errorsByJob.has(job),
      );
    for (let job = findNextJob(); job; job = findNextJob()) {
      this.runningJob = job;
      this.attemptCount++;
      try {
        await job.task();
        this.removeJob(job);
      } catch (error) {
        errorsByJob.set(job, error);
      }
      this.runningJob = null;
    }
    return errorsByJob.values().next().value ?? null;
  }

  removeJob(job) {
    this.independentJobs = this.independentJobs.filter(other => other !== job);
    this.orderedJobs = this.orderedJobs.filter(other => other !== job);
  }
}
