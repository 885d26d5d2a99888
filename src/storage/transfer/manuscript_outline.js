// A manuscript, as the exporters take it, is `{title, chapters}`. A chapter is
// `{title, bodies}`, with the Markdown body of each scene.

const SCENE_BREAK = {style: 'sceneBreak'};

/**
 * Joins the scenes of a chapter, each a list of blocks with a `style`. A scene
 * break goes between two scenes, unless a break or a heading is there already.
 */
export function joinScenes(scenes) {
  const blocks = [];
  for (const sceneBlocks of scenes.filter(scene => scene.length > 0)) {
    const isSeparated =
      blocks.length === 0 ||
      blocks[blocks.length - 1].style === 'sceneBreak' ||
      ['heading', 'sceneBreak'].includes(sceneBlocks[0].style);
    if (!isSeparated) {
      blocks.push(SCENE_BREAK);
    }
    sceneBlocks.forEach(block => blocks.push(block));
  }
  return blocks;
}
