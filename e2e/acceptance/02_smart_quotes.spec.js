import {test} from '../support/base';
import {
  expectDockBody,
  expectParagraphs,
  getPage,
  openDock,
  typeAtEnd,
} from '../support/editor';
import {getSheet, openTab} from '../support/manuscript';
import {openSetting} from '../support/tools';

test('with the German preset, straight quotes become „ and “', async ({
  page,
  app,
}) => {
  await openDock({page, app}, '');
  await openSetting(page, 'Punctuation');
  await getSheet(page)
    .getByRole('radio', {name: /^Deutsch/})
    .click();
  await openTab(page, 'Manuscript');

  await typeAtEnd(getPage(page), '"Hallo"');

  await expectParagraphs(getPage(page), ['„Hallo“']);
  await expectDockBody(app, '„Hallo“\n');
});
