import {formatSceneLocation} from '../manuscript/node_labels';

/**
 * Asks for any scene of `project`, starting with the book of `currentSceneId`.
 * Resolves with its id, or undefined. `options` go to `sheets.pickOption`.
 */
export function pickScene(sheets, project, {currentSceneId, ...options}) {
  const {manuscript} = project;
  const currentBook = manuscript.getScene(currentSceneId)?.book;
  const scenes = [
    ...(currentBook?.scenes ?? []),
    ...manuscript.scenes.filter(scene => scene.book.id !== currentBook?.id),
  ];
  return sheets.pickOption({
    ...options,
    options: scenes.map(scene => ({
      value: scene.id,
      label: scene.title,
      section: formatSceneLocation(scene),
    })),
  });
}
