import {openProject} from '../../e2e/support/manuscript';
import {searchAllBooks} from '../../e2e/support/search';

function createSearchState(name, query, expectedText) {
  return {
    name,
    sample: 'series',
    async reach({page}) {
      await openProject(page, 'The Salt Meridian');
      await searchAllBooks(page, query);
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const states = [
  createSearchState('idle', '', 'Find a word'),
  createSearchState('results', 'sea', /\d+ matches/),
  createSearchState('no_matches', 'zeppelin', 'No matches'),
];
