import {createTestProject} from '../../support/app';

/** Starts Saga with `sceneBodies`, and returns its fixtures with `world`. */
export async function createTestWorld(sceneBodies) {
  const fixtures = await createTestProject(sceneBodies);
  return {...fixtures, world: fixtures.project.world};
}

/** Adds a character for each of `names`, and returns their ids. */
export function addCharacters(world, ...names) {
  return names.map(name => world.addEntity('character', name));
}
