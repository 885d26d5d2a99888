/** The plotlines, events, calendar and smart lists of a project. */
export class PlanStore {
  constructor(project) {
    this.project = project;
  }
}
