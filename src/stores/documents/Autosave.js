const IDLE_DELAY_MS = 1500;
const MAX_DELAY_MS = 15000;

/** Calls `save` once typing pauses, and at intervals while it does not. */
export class Autosave {
  idleTimer = null;
  maxDelayTimer = null;

  constructor(root, save) {
    this.root = root;
    this.save = save;
  }

  schedule() {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.flush(), IDLE_DELAY_MS);
    this.maxDelayTimer ??= setTimeout(() => this.flush(), MAX_DELAY_MS);
    // The keyboard can commit its last word after the app has left the
    // foreground, where Android runs no timers.
    if (!this.root.isActive) {
      this.flush();
    }
  }

  /** Saves now, if a save is scheduled. */
  flush() {
    if (this.idleTimer !== null) {
      this.cancel();
      this.save();
    }
  }

  cancel() {
    clearTimeout(this.idleTimer);
    clearTimeout(this.maxDelayTimer);
    this.idleTimer = null;
    this.maxDelayTimer = null;
  }
}
