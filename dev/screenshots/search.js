import {buildDockComments} from '../../e2e/support/editor';
import {buildDockFiles} from '../../e2e/support/history';
import {getButton, openProject} from '../../e2e/support/manuscript';
import {buildProjectFiles} from '../../e2e/support/saga';
import {searchAllBooks} from '../../e2e/support/search';

const ANNOTATED_BODY = `“The roofer is coming,” said the boy. He said so most weeks.[^1]

The guild had promised slates for seven winters.

[^1]: Nobody had told the guild, or the boy, that the roofer died in 1799, at the foot of another man’s ladder.

[^2]: A second roofer came from Norhaven.`;

const ANNOTATED_FILES = {
  ...buildProjectFiles(),
  ...buildDockFiles(ANNOTATED_BODY),
  ...buildDockComments([
    {quote: 'slates', text: 'Would a roofer bring his own?'},
    {quote: 'the smell of tar', text: 'Give the roofer a name.'},
  ]),
};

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
  {
    name: 'footnotes_and_comments',
    files: ANNOTATED_FILES,
    async reach({page}) {
      await openProject(page, 'Saga');
      await searchAllBooks(page, 'roofer');
      await getButton(page, 'Show 2 more').click();
      await page.getByText('Detached comment').waitFor();
    },
  },
  {
    name: 'opened_footnote',
    files: ANNOTATED_FILES,
    async reach({page}) {
      await openProject(page, 'Saga');
      await searchAllBooks(page, 'ladder');
      await page.getByText('Footnote 1').click();
      await page.getByRole('button', {name: /^Footnote 1:/}).waitFor();
    },
  },
  createSearchState('no_matches', 'zeppelin', 'No matches'),
];
