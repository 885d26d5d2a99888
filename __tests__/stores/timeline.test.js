import {groupItemsByDay, isDatable} from '../../src/domain/timeline';
import {formatDateRange} from '../../src/stores/plan/date_formats';
import {
  createTestProject,
  editOutside,
  resolvePath,
  restartApp,
} from '../support/app';
import {
  addBookWithChapter,
  createCalendar,
  formatDate,
  parseDate,
} from '../support/plan';

/** Creates one scene for each `title: 'year/month/day'` or `title: null`. */
async function createDatedScenes(datesByTitle) {
  const context = await createTestProject();
  const {manuscript, plan} = context.project;
  plan.setCalendar(createCalendar([30, 30, 30]));
  for (const [title, text] of Object.entries(datesByTitle)) {
    const scene = manuscript.addScene(context.chapter.id, title);
    plan.setStoryDate(scene, text && parseDate(text));
  }
  await context.store.flush();
  return {...context, plan, scenes: manuscript.scenes};
}

const listTitles = items =>
  items.filter(isDatable).map(item => item.source.title);

describe('the timeline', () => {
  test('orders scenes by date', async () => {
    const {plan} = await createDatedScenes({
      A: '10/1/1',
      B: '9/14/95',
      C: '-3/2/1',
      D: '9/2/40',
    });
    expect(listTitles(plan.timeline.datedItems)).toEqual(['C', 'D', 'B', 'A']);
  });

  test('orders one day by the manuscript, after its events', async () => {
    const {plan, book} = await createDatedScenes({Z: '1/1/1', A: '1/1/1'});
    plan.events.add(book.id, {title: 'Flood', storyDate: parseDate('1/1/1')});
    expect(
      plan.timeline.datedItems.map(
        ({kind, source}) => `${kind} ${source.title}`,
      ),
    ).toEqual([
      'event Flood',
      `act ${book.acts[0].title}`,
      'chapter Chapter 1',
      'scene Z',
      'scene A',
    ]);
  });

  test.each(['act', 'chapter'])(
    'spans each %s from its earliest scene to its latest',
    async kind => {
      const {plan} = await createDatedScenes({A: '1/3/1', B: null, C: '1/1/9'});
      const {date, endDate} = plan.timeline.datedItems.find(
        item => item.kind === kind,
      );
      expect([date, endDate].map(formatDate)).toEqual(['1/1/9', '1/3/1']);
    },
  );

  test('groups everything without a date', async () => {
    const {plan, book} = await createDatedScenes({A: null});
    plan.events.add(book.id, {title: 'Flood'});
    expect(plan.timeline.undatedItems.map(item => item.kind)).toEqual([
      'event',
      'act',
      'chapter',
      'scene',
    ]);
  });

  test.each([
    [false, ['A']],
    [true, ['Prequel', 'A']],
  ])(
    'with isSeriesShown %p holds %p',
    async (isSeriesShown, expectedTitles) => {
      const {plan, project} = await createDatedScenes({A: '5/1/1'});
      const chapter = addBookWithChapter(project, 'Book 2');
      plan.setStoryDate(
        project.manuscript.addScene(chapter.id, 'Prequel'),
        parseDate('1/1/1'),
      );
      plan.setSeriesShown(isSeriesShown);
      expect(listTitles(plan.timeline.datedItems)).toEqual(expectedTitles);
    },
  );
});

describe('events', () => {
  test('keep their edits after a restart', async () => {
    const {plan, book, store} = await createDatedScenes({});
    const fields = {
      title: 'Ebb',
      storyDate: parseDate('-3/2/1'),
      note: 'At night.',
    };
    plan.events.update(plan.events.add(book.id, {title: 'Flood'}).id, fields);
    await store.flush();
    const {project} = await restartApp(store);
    expect(project.plan.events.values).toMatchObject([fields]);
  });

  test('leave the timeline when deleted', async () => {
    const {plan, book} = await createDatedScenes({});
    plan.events.remove(plan.events.add(book.id, {title: 'Flood'}).id);
    expect(listTitles(plan.timeline.undatedItems)).toEqual([]);
  });
});

describe('the calendar', () => {
  test('starts as the familiar twelve months', async () => {
    const {project} = await createTestProject();
    const {months, weekDays} = project.plan.calendar;
    expect([months.length, months[1], weekDays.length]).toEqual([
      12,
      {name: 'February', days: 28},
      7,
    ]);
  });

  test('is saved with the world', async () => {
    const {store} = await createDatedScenes({});
    const {project} = await restartApp(store);
    expect(project.plan.calendar).toEqual(createCalendar([30, 30, 30]));
  });

  test('shows in a month only the scenes of that year', async () => {
    const {plan} = await createDatedScenes({A: '1/2/5', B: '2/2/5'});
    const itemsByDay = groupItemsByDay(
      plan.timeline.datedItems,
      parseDate('1/2/1'),
    );
    expect(listTitles(itemsByDay.get(5))).toEqual(['A']);
  });

  test('keeps and flags a date whose month shrinks', async () => {
    const {plan, scenes} = await createDatedScenes({A: '1/1/25'});
    plan.setCalendar(createCalendar([20]));
    expect(formatDate(scenes[0].storyDate)).toBe('1/1/25');
    expect(plan.isOutsideCalendar(scenes[0].storyDate)).toBe(true);
    expect(listTitles(plan.timeline.datedItems)).toEqual(['A']);
  });

  test('counts only the dates that a change would newly exclude', async () => {
    const {plan} = await createDatedScenes({
      A: '1/1/25',
      B: '1/1/5',
      C: '1/9/1',
      D: null,
    });
    expect(plan.countDatesLostBy(createCalendar([20]))).toBe(1);
  });

  test('stays usable when its file is out of range', async () => {
    const {project, projectFs, plan} = await createDatedScenes({});
    const calendar = {
      months: [{name: '', days: 0}],
      weekDays: [],
      epochYear: 1.5,
    };
    await projectFs.write(
      resolvePath(project, 'world/world.json'),
      JSON.stringify({calendar}),
    );
    await project.scanner.rescan();
    expect(plan.formatStoryDate(plan.suggestDate())).toBe('1 Month 1, year 2');
  });

  test('names a date that was edited outside into a month it lacks', async () => {
    const {project, plan, scenes} = await createDatedScenes({A: '1/1/5'});
    await editOutside(project, scenes[0].id, 'month: 1', 'month: 14');
    await project.scanner.rescan();
    expect(plan.formatStoryDate(scenes[0].storyDate)).toBe(
      '5 Month 14, year 1',
    );
  });

  test('suggests the date of an event while no scene has one', async () => {
    const {plan, project} = await createDatedScenes({A: null});
    plan.events.add(project.currentBook.id, {
      title: 'Flood',
      storyDate: parseDate('412/2/3'),
    });
    expect(formatDate(plan.suggestDate())).toBe('412/2/3');
  });

  test('suggests a date of the current book before one of an earlier book', async () => {
    const {plan, project} = await createDatedScenes({A: '1/1/1'});
    const chapter = addBookWithChapter(project, 'Sequel');
    project.manuscript.addScene(chapter.id, 'Undated');
    const scene = project.manuscript.addScene(chapter.id, 'Dated');
    plan.setStoryDate(scene, parseDate('7/2/3'));
    project.selectBook(chapter.book.id);
    expect(formatDate(plan.suggestDate())).toBe('7/2/3');
  });

  test('suggests the last date of the previous book for an undated book', async () => {
    const {plan, project} = await createDatedScenes({A: '1/1/1', B: '1/3/9'});
    project.selectBook(addBookWithChapter(project, 'Sequel').book.id);
    expect(formatDate(plan.suggestDate())).toBe('1/3/9');
  });

  test('suggests the date of the nearest earlier scene', async () => {
    const {plan, scenes} = await createDatedScenes({
      A: '1/1/1',
      B: '1/2/2',
      C: null,
      D: '1/3/3',
    });
    expect(formatDate(plan.suggestDate(scenes[2]))).toBe('1/2/2');
  });

  test.each([
    ['412/2/5', '5 February 412'],
    ['1/2/5', '5 February, year 1'],
  ])('writes %s as "%s"', async (text, expected) => {
    const {project} = await createTestProject();
    expect(project.plan.formatStoryDate(parseDate(text))).toBe(expected);
  });

  test.each([
    ['1/1/3', '1/1/3', '3 M1'],
    ['1/1/3', '1/1/5', '3 to 5 M1'],
    ['1/1/3', '1/2/9', '3 M1 to 9 M2'],
    ['-1/1/3', '1/1/3', '3 M1, year −1 to 3 M1, year 1'],
  ])('writes %s to %s as "%s"', (start, end, expected) => {
    expect(
      formatDateRange(
        createCalendar([30, 30]),
        parseDate(start),
        parseDate(end),
      ),
    ).toBe(expected);
  });
});
