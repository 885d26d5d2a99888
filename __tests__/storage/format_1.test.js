import path from 'node:path';
import {readDirectory} from '../../dev/inspect/read_directory';
import {createMemoryServices} from '../../dev/stand_ins/memory_services';
import {readSnapshots, startApp} from '../support/app';

// The fixture is a project as release 1.0 wrote it. It must never be edited.
const {files} = readDirectory(path.join(__dirname, '../fixtures/format_1'));
const FIXTURE_DATE = new Date('2027-01-12');

async function openFixture() {
  const services = createMemoryServices();
  for (const [filePath, bytes] of Object.entries(files)) {
    await services.projectFs.writeBytes(`Projects/Old/${filePath}`, bytes);
  }
  const store = await startApp(services);
  await store.openProject(store.library.projects[0].id);
  await store.project.waitUntilIdle();
  return store.project;
}

let project;

beforeEach(async () => {
  jest.useFakeTimers({now: FIXTURE_DATE});
  project = await openFixture();
});
afterEach(() => jest.useRealTimers());

describe('a version 1 project', () => {
  test('opens with no warning, and no file changed', async () => {
    expect(project.warnings).toEqual([]);
    for (const [filePath, bytes] of Object.entries(files)) {
      expect(
        await project.directory.projectFs.readBytes(`Projects/Old/${filePath}`),
      ).toEqual(bytes);
    }
  });

  test('has its books and all their words', () => {
    const {books, scenes, wordCount} = project.manuscript;
    expect(books.map(book => book.title)).toEqual([
      'Low Water',
      'The Drowned Road',
      'Spring Tide',
    ]);
    expect([scenes.length, wordCount]).toEqual([14, 1247]);
  });

  test('has the details and comments of a scene', () => {
    expect(project.manuscript.scenes[0]).toMatchObject({
      title: 'The harbour at dawn',
      storyDate: {year: 412, month: 1, day: 3},
      povEntityId: 'ilse-marrow',
      tags: ['opening'],
      openCommentCount: 2,
      chapter: {title: 'What the Sea Left', status: 'final'},
    });
  });

  test('has its snapshots', async () => {
    const snapshots = await readSnapshots(
      project,
      project.manuscript.scenes[0].id,
    );
    expect(snapshots.map(({label}) => label)).toEqual([
      null,
      'Before the big cut',
      null,
      'First draft',
    ]);
    expect(snapshots[3].body).toMatch(/^Nobody in Old Harbour/);
  });

  test('has its world bible', () => {
    const ilse = project.entities.get('ilse-marrow');
    expect(project.entities.values).toHaveLength(16);
    expect(ilse).toMatchObject({
      aliases: ['Ilse', 'Miss Marrow'],
      values: {age: 29},
    });
    expect(ilse.changes).toHaveLength(4);
    expect(project.relationshipsRecord.data.relationships).toHaveLength(22);
  });

  test('has its plan', () => {
    const {plotlines, events} = project.manuscript.books[0].record.data;
    expect([plotlines.length, events.length]).toEqual([3, 2]);
    expect(project.worldRecord.data.calendar.months[0]).toEqual({
      name: 'Thaw',
      days: 30,
    });
    expect(project.projectRecord.data.smartLists).toHaveLength(4);
  });

  test('can restore a deleted scene', async () => {
    const [{id}] = project.trash.items;
    await project.trash.restoreItem(id);
    expect(await project.texts.readBody(id)).toBe(
      'The Warden counted the chairs.\n',
    );
  });
});
