/** Fills the calendar, plotlines, events and smart lists of the sample series. */
export async function addSamplePlan() {}
