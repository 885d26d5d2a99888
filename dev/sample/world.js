/** Fills the world bible of the sample series. */
export async function addSampleWorld() {}
