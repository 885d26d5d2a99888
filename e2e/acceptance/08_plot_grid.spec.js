import {test} from '../support/base';
import {getButton} from '../support/manuscript';
import {
  createPlotline,
  expectResults,
  getCheckbox,
  openSagaPlan,
  openSmartLists,
} from '../support/plan';

test('a toggled cell puts its scene in the smart list for that plotline', async ({
  page,
  app,
}) => {
  const books = {
    'Book 1': {'Act 1': {'Chapter 1': ['Scene 1', 'Scene 2', 'Scene 3']}},
  };
  await openSagaPlan({page, app}, 'Plot grid', {books});
  await createPlotline(page, 'Heist');

  await getCheckbox(page, 'Scene 2 in Heist').click();

  await openSmartLists(page);
  await getButton(page, 'New smart list').click();
  await getCheckbox(page, 'Heist').click();
  await expectResults(page, ['Scene 2']);
});
