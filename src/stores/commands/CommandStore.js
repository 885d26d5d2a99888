/** The command registry. */
export class CommandStore {
  constructor(root) {
    this.root = root;
  }
}
