/** The world bible of a project. */
export class WorldStore {
  constructor(project) {
    this.project = project;
  }
}
