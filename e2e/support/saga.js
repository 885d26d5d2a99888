import {expect} from './base';
import {getButton, openProject, openTab} from './manuscript';

const CREATED_AT = '2026-01-01T09:00:00.000Z';

/** The directory of the project that `buildProjectFiles` describes. */
export const SAGA_DIRECTORY = 'Projects/Saga';

/** Books → acts → chapters → scene titles. */
const SAGA_BOOKS = {
  Ebb: {
    Morning: {Harbour: ['Dock', 'Bell'], Market: ['Stall']},
    Evening: {Causeway: ['Wreck']},
  },
  Flood: {Night: {Tower: ['Lamp']}},
};

/** Returns the id, and file name, of the node called `title`. */
export function getNodeId(title) {
  return title.toLowerCase().replace(/\W+/g, '-').slice(0, 40);
}

function mapNodes(childrenByTitle, buildFields) {
  return Object.entries(childrenByTitle).map(([title, children]) => {
    const id = getNodeId(title);
    return {id, title, ...buildFields(children, id)};
  });
}

/** Returns the files of a small project called Saga, for `app.open({files})`. */
export function buildProjectFiles(books = SAGA_BOOKS) {
  const files = {};
  const addFile = (path, text) => {
    files[`${SAGA_DIRECTORY}/${path}`] = text;
  };

  function addScene(directoryPath, title) {
    const id = getNodeId(title);
    const filePath = `${directoryPath}/${id}.md`;
    addFile(
      filePath,
      `---\nid: ${id}\ntitle: ${title}\n---\nThe tide went out.\n`,
    );
    return {id, filePath};
  }

  const bookRecords = mapNodes(books, (acts, bookId) => ({
    acts: mapNodes(acts, chapters => ({
      chapters: mapNodes(chapters, (sceneTitles, chapterId) => ({
        scenes: sceneTitles.map(title =>
          addScene(`books/${bookId}/${chapterId}`, title),
        ),
      })),
    })),
  }));
  for (const book of bookRecords) {
    addFile(`books/${book.id}/book.json`, JSON.stringify(book));
  }
  addFile(
    'project.json',
    JSON.stringify({
      formatVersion: 1,
      id: 'saga',
      name: 'Saga',
      createdAt: CREATED_AT,
      worldBibleId: 'world',
      bookIds: bookRecords.map(book => book.id),
    }),
  );
  return files;
}

/** Returns the file of a character whose age changes at `anchorTitle`, a chapter. */
export function buildCharacterFile(name, anchorTitle) {
  const id = getNodeId(name);
  const change = {
    id: 'change',
    anchorKind: 'chapter',
    anchorId: getNodeId(anchorTitle),
    values: {age: 30},
  };
  return {
    [`${SAGA_DIRECTORY}/world/entities/${id}.json`]: JSON.stringify({
      id,
      typeId: 'character',
      name,
      changes: [change],
    }),
  };
}

/** Starts the app with Saga and `files`, and ends on Project Home. */
export async function openSaga({page, app}, {books, files} = {}) {
  await app.open({files: {...buildProjectFiles(books), ...files}});
  await openProject(page, 'Saga');
}

/** Like openSaga, but ends on Manuscript. */
export async function openSagaManuscript({page, app}, options) {
  await openSaga({page, app}, options);
  await openTab(page, 'Manuscript');
  await expect(getButton(page, 'Add to this book')).toBeVisible();
}
