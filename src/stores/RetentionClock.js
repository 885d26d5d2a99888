import {makeObservable, observableRef, runInAction} from 'mobx';
import * as v from 'valibot';
import {parseRecord} from '../storage/record_text';

const STORAGE_KEY = 'deckle.retentionClock';
const CONFIRMATION_DELAY_MS = 24 * 60 * 60 * 1000;

const readingsSchema = v.object({
  confirmedTime: v.number(),
  pendingTime: v.number(),
});

function advanceReadings({confirmedTime, pendingTime}, now) {
  if (now < pendingTime) {
    return {confirmedTime: Math.min(confirmedTime, now), pendingTime: now};
  }
  return now - pendingTime >= CONFIRMATION_DELAY_MS
    ? {confirmedTime: pendingTime, pendingTime: now}
    : {confirmedTime, pendingTime};
}

/**
 * Decides when something leaves Recently deleted. The device's clock may be set
 * ahead for a while, so a reading erases files only once another one, at least
 * a day later, has confirmed it.
 */
export class RetentionClock {
  latestTime = 0;
  readings = null;

  constructor(settingsStorage) {
    this.settingsStorage = settingsStorage;
    makeObservable(this, {latestTime: observableRef});
  }

  /** Whether an item that expires at `expiresAt` is no longer listed. */
  isExpired(expiresAt) {
    return expiresAt <= this.latestTime;
  }

  /** Whether the files of an item that expires at `expiresAt` may be erased. */
  canPurge(expiresAt) {
    return expiresAt <= this.readings.confirmedTime;
  }

  /** Reads the device's clock. Never rejects: a lost reading only delays a purge. */
  async recordReading() {
    const now = Date.now();
    const previousReadings = this.readings ?? (await this.loadReadings(now));
    this.readings = advanceReadings(previousReadings, now);
    runInAction(() => {
      this.latestTime = now;
    });
    this.settingsStorage
      .setItem(STORAGE_KEY, JSON.stringify(this.readings))
      .catch(() => {});
  }

  async loadReadings(now) {
    const text = await this.settingsStorage
      .getItem(STORAGE_KEY)
      .catch(() => null);
    return (
      parseRecord(readingsSchema, text) ?? {confirmedTime: 0, pendingTime: now}
    );
  }
}
