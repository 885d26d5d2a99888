import {
  buildDockFiles,
  getVersionRows,
  openHistory,
} from '../../e2e/support/history';
import {getButton, getSheet, openProject} from '../../e2e/support/manuscript';
import {buildProjectFiles} from '../../e2e/support/saga';

async function openSampleHistory(page) {
  await openProject(page, 'The Salt Meridian');
  await openHistory(page, 'The harbour at dawn');
}

function createDockState(name, body, versions, reachState) {
  return {
    name,
    files: {...buildProjectFiles(), ...buildDockFiles(body, versions)},
    async reach({page}) {
      await openProject(page, 'Saga');
      await openHistory(page, 'Dock');
      await reachState(page);
    },
  };
}

export const states = [
  {
    name: 'versions',
    sample: 'series',
    async reach({page}) {
      await openSampleHistory(page);
      await getVersionRows(page).first().waitFor();
    },
  },
  {
    name: 'compare',
    sample: 'series',
    async reach({page}) {
      await openSampleHistory(page);
      await getVersionRows(page).filter({hasText: 'big cut'}).click();
      await getButton(page, 'Next change').click();
    },
  },
  createDockState('empty', 'Dusk.', [], page =>
    page.getByText('No versions yet').waitFor(),
  ),
  createDockState('save_version', 'Dusk.', [], async page => {
    await getButton(page, 'Save version').click();
    await getSheet(page).waitFor();
  }),
  createDockState(
    'overfull',
    'Dusk.',
    Array.from({length: 200}, (item, index) => ({
      body: 'word '.repeat(1 + ((index * 731) % 1500)).trim(),
      label: index % 3 === 0 ? 'A label of great length '.repeat(8) : null,
    })),
    page => getVersionRows(page).first().waitFor(),
  ),
  createDockState(
    'compare_formatting',
    '# Low water\n\n“He is *always* coming.”[^1]\n\nShe closed the ledger.\n\nNobody spoke.\n\n[^1]: He came in 1798.',
    [
      {
        body: 'Low water\n\n“He is always coming.”[^1]\n\nShe closed the ledger. Nobody spoke.\n\n[^1]: He came once.',
      },
    ],
    async page => {
      await getVersionRows(page).click();
      await page.getByText('Formatting changed').waitFor();
    },
  ),
];
