import {SceneSnapshots} from '../../storage/snapshots';

const SNAPSHOT_INTERVAL_MS = 10 * 60 * 1000;

// In either direction, because the clock can be set back.
function isWithinInterval(time, otherTime) {
  return Math.abs(time - otherTime) < SNAPSHOT_INTERVAL_MS;
}

/** Decides when an open scene gets a snapshot or a recovery copy, and writes them. */
export class SceneHistoryWriter {
  /** Text from before an edit. It is written before the edited text is. */
  pendingSnapshots = [];
  lastSnapshotTime = 0;
  needsRecoveryCopy = false;
  hasCheckedRecoveryCopy = false;

  /** `openedBody` is the file's body when `document` was opened. */
  constructor(document, openedBody) {
    this.document = document;
    this.project = document.project;
    this.openedBody = openedBody;
    this.snapshots = new SceneSnapshots(
      this.project.directory,
      document.sceneId,
    );
  }

  recordEdit({isWholesale, getPreviousContent}) {
    const time = Date.now();
    const isDue = !isWithinInterval(time, this.lastSnapshotTime);
    if (isWholesale || isDue) {
      const content = getPreviousContent();
      this.pendingSnapshots.push({content, time, isWholesale});
      this.lastSnapshotTime = time;
    }
    this.needsRecoveryCopy = true;
  }

  recordReplacement() {
    this.needsRecoveryCopy = true;
  }

  /** Queues a second copy of the text, if it was edited since the last one. */
  saveRecoveryCopy() {
    if (!this.needsRecoveryCopy) {
      return;
    }
    this.needsRecoveryCopy = false;
    this.project.queue.submit(this, async () => {
      await this.checkRecoveryCopy();
      await this.snapshots.writeRecoveryCopy(this.document.getContent());
    });
  }

  // The methods below must run inside the write queue.

  /** Keeps an earlier run's recovery copy, if the file changed outside since. */
  async checkRecoveryCopy() {
    if (!this.hasCheckedRecoveryCopy) {
      await this.snapshots.promoteRecoveryCopy(this.openedBody);
      this.hasCheckedRecoveryCopy = true;
    }
  }

  async writePendingSnapshots() {
    while (this.pendingSnapshots.length > 0) {
      const {content, time, isWholesale} = this.pendingSnapshots[0];
      const recentEntry = (await this.snapshots.listEntries()).find(entry =>
        isWithinInterval(time, entry.createdAt),
      );
      if (isWholesale || !recentEntry) {
        await this.keepContent(content, time);
      } else {
        this.lastSnapshotTime = recentEntry.createdAt;
      }
      this.pendingSnapshots.shift();
    }
  }

  /** Takes an unlabelled snapshot, unless the newest one has the same text. */
  async keepContent(content, time) {
    await this.snapshots.addIfNew(content, {time});
    this.project.history.markChanged();
  }

  /** Always takes a snapshot. */
  async addSnapshot(content, label) {
    await this.writePendingSnapshots();
    await this.snapshots.add(content, {label});
    this.project.history.markChanged();
  }
}
