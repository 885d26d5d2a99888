import {formatSceneLocation} from '../manuscript/node_labels';

function createSceneOptions({scenes}) {
  const section = scenes.length > 0 && formatSceneLocation(scenes[0]);
  return scenes.map(scene => ({value: scene.id, label: scene.title, section}));
}

/**
 * Asks for any scene of `project`, starting with the book of `currentSceneId`.
 * Resolves with its id, or undefined. `options` go to `sheets.pickOption`.
 */
export function pickScene(sheets, project, {currentSceneId, ...options}) {
  const {manuscript} = project;
  const currentBook = manuscript.getScene(currentSceneId)?.book;
  const chapters = [
    ...(currentBook?.chapters ?? []),
    ...manuscript.books
      .filter(book => book !== currentBook)
      .flatMap(book => book.chapters),
  ];
  return sheets.pickOption({
    ...options,
    options: chapters.flatMap(createSceneOptions),
  });
}
