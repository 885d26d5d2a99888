function describeBook({id, title, number, wordCount}) {
  return {id, title, number, wordCount};
}

function describeScene(scene, text) {
  const {chapter, act, book} = scene;
  return {
    id: scene.id,
    title: scene.title,
    text,
    wordCount: scene.wordCount,
    bookId: book.id,
    actTitle: act.title,
    chapterId: chapter.id,
    chapterTitle: chapter.title,
    chapterNumber: chapter.number,
    status: chapter.status,
    povEntityId: scene.povEntityId,
    storyDate: scene.storyDate && {...scene.storyDate},
    tags: [...scene.tags],
    openCommentCount: scene.openCommentCount,
  };
}

function describeEntity({id, name, aliases, typeId, values, notes}) {
  const copiedValues = JSON.parse(JSON.stringify(values));
  return {id, name, aliases: [...aliases], typeId, values: copiedValues, notes};
}

/**
 * Resolves to what an expression sees of `project`: new JSON data that shares
 * no object with the stores. `sceneId` is the scene in the editor, if any.
 */
export async function createExtensionInput(project, {sceneId, onProgress}) {
  await project.waitUntilIdle();
  const texts = await project.texts.loadTexts({onProgress});
  const {manuscript} = project;
  const scenes = manuscript.scenes.map(scene =>
    describeScene(scene, texts.get(scene.id) ?? ''),
  );
  const currentBook = manuscript.getScene(sceneId)?.book ?? project.currentBook;
  return {
    project: {name: project.name, wordCount: manuscript.wordCount},
    books: manuscript.books.map(describeBook),
    scenes,
    entities: project.entities.values.map(describeEntity),
    currentBook: currentBook && describeBook(currentBook),
    currentScene: scenes.find(scene => scene.id === sceneId) ?? null,
  };
}
