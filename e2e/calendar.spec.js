import {expect, test} from './support/base';
import {
  getButton,
  getSheet,
  goBack,
  openTab,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {
  buildCalendar,
  dragToDay,
  expectTimeline,
  getDay,
  goToMonth,
  openSagaPlan,
  startDragOnto,
} from './support/plan';

const expectOneEntry = (page, date) =>
  expect(getDay(page, `${date}, 1 entry`)).toBeVisible();

test.describe('with scenes on the same day of two years', () => {
  test.beforeEach(({page, app}) =>
    openSagaPlan({page, app}, 'Calendar', {
      dates: {Dock: '1-2-25', Bell: '2-2-25'},
    }),
  );

  test('a month shows only the scene of its year', async ({page}) => {
    await expect(getButton(page, 'Dock')).toBeVisible();
    await expect(getButton(page, 'Bell')).toBeHidden();
  });

  test('a dated scene is dragged to another day', async ({page}) => {
    await dragToDay(page, 'More for Dock', '3 Month 2, year 1');
    await expectOneEntry(page, '3 Month 2, year 1');
  });

  test('a drop outside the grid changes nothing', async ({page}) => {
    const chip = getButton(page, 'Set date for Stall');
    await startDragOnto(page, chip, getButton(page, 'Next month'));
    await expect(page.getByText('Drop it on a day')).toBeVisible();
    await page.mouse.up();
    await openTab(page, 'Timeline');
    await expectTimeline(page, [
      'Dock: 25 Month 2, year 1',
      'Bell: 25 Month 2, year 2',
    ]);
  });

  test('a scene is put on a day without a drag', async ({page}) => {
    await getDay(page, '7 Month 2, year 1').click();
    await getButton(page, 'Add to 7 Month 2, year 1').click();
    await getSheet(page).getByRole('radio', {name: 'Stall'}).click();
    await expectOneEntry(page, '7 Month 2, year 1');
  });

  test('a cleared scene returns to the tray', async ({page}) => {
    await runMenuAction(page, 'Dock', 'Clear date');
    await expect(getButton(page, 'Set date for Dock')).toBeInViewport();
  });

  test('weekdays run on before the starting year', async ({page}) => {
    await goToMonth(page, 'Month 3', 0);
    await expect(getButton(page, 'Day 7, 30 Month 3, year 0')).toBeVisible();
  });

  test('a month that shrinks keeps and flags its scene in both views', async ({
    page,
  }) => {
    await getButton(page, 'Calendar settings').click();
    await page.getByLabel('Days in month 2').fill('20');
    await getButton(page, 'Save').click();
    await expect(getSheet(page)).toContainText(
      '2 dates won’t be on the calendar',
    );
    await pressSheetButton(page, 'Save');
    await expect(
      page.getByRole('heading', {name: 'Not on the calendar · 2'}),
    ).toBeVisible();
    await expect(getButton(page, 'Dock 25 Month 2, year 1')).toBeVisible();
    await openTab(page, 'Timeline');
    await expect(
      page.getByRole('button', {name: /^Dock.*Not on the calendar/}),
    ).toBeVisible();
  });

  test('a month of 101 days is refused beside its field', async ({page}) => {
    await getButton(page, 'Calendar settings').click();
    await page.getByLabel('Days in month 2').fill('101');
    await getButton(page, 'Save').click();
    await expect(page.getByText('A month has 1 to 100 days.')).toBeVisible();
    await expect(page.getByLabel('Days in month 2')).toHaveValue('101');
  });

  test('a refused calendar shows its invalid field', async ({page}) => {
    await page.setViewportSize({width: 360, height: 640});
    await getButton(page, 'Calendar settings').click();
    await page.getByLabel('Name of weekday 7').fill('');
    await page.getByLabel('Starting year').fill('2');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Enter a name.')).toBeInViewport({ratio: 0.9});
  });

  test('a renamed weekday names its days', async ({page}) => {
    await getButton(page, 'Calendar settings').click();
    await page.getByLabel('Name of weekday 3').fill('Neap');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Neap, 1 Month 2, year 1')).toBeVisible();
  });

  test('leaving edited settings asks first', async ({page}) => {
    await getButton(page, 'Calendar settings').click();
    await page.getByLabel('Name of month 1').fill('Thaw');
    await goBack(page);
    await pressSheetButton(page, 'Keep editing');
    await expect(page.getByLabel('Name of month 1')).toHaveValue('Thaw');
  });
});

test('a drag at the edge scrolls to the end of a 100-day month', async ({
  page,
  app,
}) => {
  await openSagaPlan({page, app}, 'Calendar', {
    calendar: buildCalendar({days: 100}),
  });
  const chip = getButton(page, 'Set date for Dock');
  const trayBox = await page
    .getByRole('heading', {name: 'Drag a scene to a day'})
    .boundingBox();
  await chip.hover();
  await page.mouse.down();
  await page.mouse.move(trayBox.x + 90, trayBox.y - 30, {steps: 10});
  await expect(page.getByText('100 Month 1, year 1')).toBeVisible();
  await page.mouse.up();
  await expectOneEntry(page, '100 Month 1, year 1');
});

test('in landscape a scene is dragged from the side pane', async ({
  page,
  app,
}) => {
  await page.setViewportSize({width: 844, height: 390});
  await openSagaPlan({page, app}, 'Calendar');
  await dragToDay(page, 'Set date for Dock', '9 Month 1, year 1');
  await expectOneEntry(page, '9 Month 1, year 1');
});

test('in landscape the date picker clears a date', async ({page, app}) => {
  await page.setViewportSize({width: 844, height: 390});
  await openSagaPlan({page, app}, 'Calendar', {dates: {Dock: '1-1-1'}});
  await runMenuAction(page, 'Dock', 'Change date');
  await pressSheetButton(page, 'Clear date');
  await expect(getButton(page, 'Set date for Dock')).toBeVisible();
});

test('a calendar and dates edited out of range hide no scene', async ({
  page,
  app,
}) => {
  await openSagaPlan({page, app}, 'Calendar', {
    calendar: {months: [{name: '', days: -5}], weekDays: [], epochYear: 1e99},
    dates: {Dock: `${'9'.repeat(400)}-0-0`, Bell: '1-99-999'},
  });
  for (const viewName of ['Calendar', 'Timeline']) {
    await openTab(page, viewName);
    await expect(page.getByRole('button', {name: /^(Dock|Bell)/})).toHaveCount(
      2,
    );
  }
});

test('on a small phone a tap on a day reveals its scenes', async ({
  page,
  app,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await openSagaPlan({page, app}, 'Calendar', {
    dates: {Dock: '1-1-1', Bell: '1-1-9'},
  });
  await getDay(page, '9 Month 1, year 1').click();
  await expect(getButton(page, 'Bell')).toBeInViewport({ratio: 0.9});
});

test.describe('in a month taller than the screen', () => {
  const openOnDay = ({page, app}, day) =>
    openSagaPlan({page, app}, 'Calendar', {
      calendar: buildCalendar({days: 100}),
      dates: {Dock: `1-1-${day}`},
    });
  const expectDayInViewport = (scope, day) =>
    expect(getDay(scope, `${day} Month 1, year 1`)).toBeInViewport({
      ratio: 0.9,
    });

  test('the calendar opens on its day', async ({page, app}) => {
    await page.setViewportSize({width: 360, height: 640});
    await openOnDay({page, app}, 55);
    await expectDayInViewport(page, 55);
  });

  test('the calendar opens on a late day and its scene', async ({
    page,
    app,
  }) => {
    await openOnDay({page, app}, 80);
    await expectDayInViewport(page, 80);
    await expect(getButton(page, 'Dock')).toBeInViewport({ratio: 0.9});
  });

  test('in landscape the calendar opens on its day', async ({page, app}) => {
    await page.setViewportSize({width: 844, height: 390});
    await openOnDay({page, app}, 100);
    await expectDayInViewport(page, 100);
  });

  test('the date picker opens on the current date', async ({page, app}) => {
    await openOnDay({page, app}, 99);
    await runMenuAction(page, 'Dock', 'Change date');
    await expectDayInViewport(getSheet(page), 99);
  });
});
