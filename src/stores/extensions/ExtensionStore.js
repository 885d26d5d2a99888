/** The extensions on this device. */
export class ExtensionStore {
  constructor(root) {
    this.root = root;
  }

  /** Runs at start-up. Never rejects. */
  async load() {}
}
