/** Import and export. */
export class TransferStore {
  constructor(root) {
    this.root = root;
  }

  /** Runs at start-up. Never rejects. */
  async start() {}
}
