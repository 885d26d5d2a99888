import {CHAPTER_STATUSES} from '../../src/domain/chapter_statuses';
import {getDefaultSwatch} from '../../src/domain/colors';
import {
  splitFrontMatter,
  updateFrontMatter,
} from '../../src/storage/front_matter';
import {createProjectData} from '../../src/storage/project_library';
import {formatJson} from '../../src/storage/record_text';
import {createRootStore} from '../../src/stores/RootStore';
import {createMemoryServices} from '../stand_ins/memory_services';
import {createProse} from './prose';

const ROOT_PATH = 'Projects/The Long Series';
const PROJECT_ID = 'large-series';
const ACTS_PER_BOOK = 2;
const CHAPTERS_PER_ACT = 10;
const SCENES_PER_CHAPTER = 5;
const WORDS_PER_SCENE = 1200;
const PLOTLINES_PER_BOOK = 6;
const TYPE_IDS = ['character', 'character', 'location', 'item', 'lore'];
const TAGS = ['battle', 'flashback', 'letter', 'rewrite'];
const SYLLABLES =
  'al bar cor den el fen gal hal is kel lor mar nor or pel ren sel tor ul ven'.split(
    ' ',
  );

const createList = (length, createItem) =>
  Array.from({length}, (_, index) => createItem(index));

const capitalize = word => word[0].toUpperCase() + word.slice(1);

function getEntityName(index) {
  const getSyllable = divisor =>
    SYLLABLES[Math.floor(index / divisor) % SYLLABLES.length];
  return `${capitalize(getSyllable(1) + getSyllable(20))} ${capitalize(getSyllable(400))}wick`;
}

function createScene(
  {files, prose, entityCount},
  bookNumber,
  chapterNumber,
  index,
) {
  const number =
    ((bookNumber - 1) * ACTS_PER_BOOK * CHAPTERS_PER_ACT + chapterNumber - 1) *
      SCENES_PER_CHAPTER +
    index +
    1;
  const id = `scene-${number}`;
  const filePath = `books/book-${bookNumber}/chapter-${chapterNumber}/${id}.md`;
  const povIndex =
    (number % Math.min(8, entityCount / TYPE_IDS.length)) * TYPE_IDS.length;
  const header = updateFrontMatter(splitFrontMatter(''), {
    id,
    title: `Scene ${number}`,
    storyDate:
      number % 10 === 0
        ? null
        : {
            year: bookNumber,
            month: 1 + (chapterNumber % 12),
            day: 1 + (number % 28),
          },
    povEntityId: `entity-${povIndex}`,
    tags: [TAGS[number % TAGS.length]],
    plotlineIds: [`plotline-${bookNumber}-${number % PLOTLINES_PER_BOOK}`],
  });
  const mention = `${getEntityName(number % entityCount)} met ${getEntityName(0)}.`;
  files[filePath] =
    `${header}${prose.takeText(WORDS_PER_SCENE - 5)}\n${mention}\n`;
  return {id, filePath};
}

function createChapter(context, bookNumber, number) {
  return {
    id: `chapter-${bookNumber}-${number}`,
    title: `Chapter ${number}`,
    status: CHAPTER_STATUSES[number % CHAPTER_STATUSES.length],
    color: getDefaultSwatch(number),
    scenes: createList(SCENES_PER_CHAPTER, index =>
      createScene(context, bookNumber, number, index),
    ),
  };
}

function createBook(context, number) {
  return {
    id: `book-${number}`,
    title: `Book ${number}`,
    color: getDefaultSwatch(number - 1),
    acts: createList(ACTS_PER_BOOK, actIndex => ({
      id: `act-${number}-${actIndex + 1}`,
      title: `Part ${actIndex + 1}`,
      chapters: createList(CHAPTERS_PER_ACT, index =>
        createChapter(context, number, actIndex * CHAPTERS_PER_ACT + index + 1),
      ),
    })),
    plotlines: createList(PLOTLINES_PER_BOOK, index => ({
      id: `plotline-${number}-${index}`,
      name: `Plotline ${index + 1}`,
      color: getDefaultSwatch(index),
    })),
  };
}

function createRelationshipPair(index) {
  const [fromId, toId] = [index + 1, Math.floor(index / 3)].map(
    number => `entity-${number}`,
  );
  const pairId = `pair-${index}`;
  return [
    {
      id: `${pairId}-a`,
      fromId,
      toId,
      role: 'student',
      inverseRole: 'mentor',
      pairId,
    },
    {
      id: `${pairId}-b`,
      fromId: toId,
      toId: fromId,
      role: 'mentor',
      inverseRole: 'student',
      pairId,
    },
  ];
}

/**
 * Writes "The Long Series", with its index. A book has 100 scenes of 1,200
 * words. `entityCount` is a multiple of 5.
 */
export async function installLargeSeries(
  projectFs,
  {bookCount = 10, entityCount = 500, prose = createProse()} = {},
) {
  const files = {};
  const books = createList(bookCount, index =>
    createBook({files, prose, entityCount}, index + 1),
  );
  books.forEach(book => {
    files[`books/${book.id}/book.json`] = formatJson(book);
  });
  for (let index = 0; index < entityCount; index++) {
    files[`world/entities/entity-${index}.json`] = formatJson({
      id: `entity-${index}`,
      typeId: TYPE_IDS[index % TYPE_IDS.length],
      name: getEntityName(index),
      notes: prose.takeText(60),
    });
  }
  files['world/relationships.json'] = formatJson({
    relationships: createList(
      Math.floor(entityCount * 0.4),
      createRelationshipPair,
    ).flat(),
  });
  files['project.json'] = formatJson({
    ...createProjectData({id: PROJECT_ID, name: 'The Long Series'}),
    bookIds: books.map(book => book.id),
  });
  for (const [path, text] of Object.entries(files)) {
    await projectFs.write(`${ROOT_PATH}/${path}`, text);
  }

  const store = createRootStore(createMemoryServices({projectFs}));
  await store.start();
  await store.openProject(PROJECT_ID);
  await store.project.waitUntilIdle();
}
