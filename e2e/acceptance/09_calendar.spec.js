import {test} from '../support/base';
import {getButton, openTab} from '../support/manuscript';
import {dragToDay, expectTimeline, openSagaPlan} from '../support/plan';

test('a scene dropped on month 2 follows one dated month 1 on the timeline', async ({
  page,
  app,
}) => {
  const books = {'Book 1': {'Act 1': {'Chapter 1': ['Scene 1', 'Scene 2']}}};
  await openSagaPlan({page, app}, 'Calendar', {books, calendar: null});

  await getButton(page, 'Calendar settings').click();
  await page
    .getByRole('combobox', {name: 'Months in a year'})
    .selectOption({label: '3'});
  for (const number of [1, 2, 3]) {
    await page.getByLabel(`Days in month ${number}`).fill('30');
  }
  await getButton(page, 'Save').click();

  await dragToDay(page, 'Set date for Scene 2', '20 January, year 1');
  await getButton(page, 'Next month').click();
  await dragToDay(page, 'Set date for Scene 1', '5 February, year 1');

  await openTab(page, 'Timeline');
  await expectTimeline(page, [
    'Scene 2: 20 January, year 1',
    'Scene 1: 5 February, year 1',
  ]);
});
