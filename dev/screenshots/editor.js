import {
  buildDockFile,
  DOCK_PATH,
  getPage,
  placeCaretAfter,
  runSceneMenuAction,
  selectText,
  splitWith,
  typeAtEnd,
  waitUntilSaved,
} from '../../e2e/support/editor';
import {
  createFirstScene,
  getButton,
  getSheet,
  openProject,
  openTab,
} from '../../e2e/support/manuscript';
import {
  buildCharacterFile,
  buildProjectFiles,
  SAGA_DIRECTORY,
} from '../../e2e/support/saga';

const BODY = `The tide went out on a Tuesday and did not come back. Ilse Marrow noted it in the ledger, as she noted everything, and then she put down the pen and went to look.

“It’s only late,” said the ferryman. He had one boot on. Behind him the boats lay on their sides like cattle, and the gulls walked between them.

“The sea is *never* late.”[^1]

She had kept the tables for eleven years—her mother for thirty before that—and in all those pages there was not one blank line.

* * *

By noon the whole town had come down to the the wall. Nobody spoke above a murmur.

> Whoever walks the seabed walks at the Crown’s pleasure, and pays by the mile.

So the notice said, and the ink was already dry.

[^1]: The tables of 1802 record one exception.
`;

const COMMENTS = [
  [
    'Behind him the boats lay on their sides like cattle',
    'Has she ever seen cattle? Find an image from her own world.',
    false,
  ],
  ['the smell of tar', 'Use this again at the launch.', false],
  ['eleven years', 'Check against book two.', true],
].map(([quote, text, resolved], index) => ({
  id: `comment${index}`,
  anchorStart: 0,
  anchorEnd: quote.length,
  quote,
  text,
  resolved,
}));

const FILES = {
  ...buildProjectFiles(),
  ...buildCharacterFile('Ilse Marrow', 'Harbour'),
  [DOCK_PATH]: buildDockFile(BODY),
  [`${SAGA_DIRECTORY}/comments/dock.json`]: JSON.stringify({
    id: 'dock',
    comments: COMMENTS,
  }),
};

/** A state that starts in the editor of Dock. `dockFile` replaces that scene's file. */
function defineState(name, reach, dockFile = FILES[DOCK_PATH]) {
  return {
    name,
    files: {...FILES, [DOCK_PATH]: dockFile},
    async reach({page, app}) {
      await openProject(page, 'Saga');
      await openTab(page, 'Manuscript');
      // A file whose header is unreadable is titled by its name, in lower case.
      await page.getByRole('button', {name: /^dock/i}).click();
      await getButton(page, 'Scene menu').waitFor();
      await reach({page, app, input: getPage(page, 'Dock')});
    },
  };
}

function defineMenuState(name, label) {
  return defineState(name, async ({page}) => {
    await runSceneMenuAction(page, label);
    await page.getByRole('dialog', {name: label}).waitFor();
  });
}

async function openChipSheet({page, input}, text, chipName) {
  await placeCaretAfter(input, text);
  await page.getByRole('button', {name: chipName}).click();
  await getSheet(page).waitFor();
}

export const states = [
  defineState('reading', ({input}) => input.waitFor()),
  defineState('typing', async ({app, input}) => {
    await app.setKeyboardSimulated(true);
    await placeCaretAfter(input, 'nev');
  }),
  defineState('comment_chip', async ({app, input}) => {
    await app.setKeyboardSimulated(true);
    await placeCaretAfter(input, 'boats');
  }),
  defineState('name_chip', ({input}) => placeCaretAfter(input, 'Ilse')),
  defineState('comment_sheet', context =>
    openChipSheet(context, 'boats', /^Comment:/),
  ),
  defineState('new_comment', async ({page, app, input}) => {
    await app.setKeyboardSimulated(true);
    await selectText(input, 'one boot on');
    await getButton(page, 'Add comment').click();
    await getSheet(page).waitFor();
  }),
  defineMenuState('comment_list', 'Comments'),
  defineState('footnote_sheet', context =>
    openChipSheet(context, 'late.”', /^Footnote 1/),
  ),
  defineMenuState('footnote_list', 'Footnotes'),
  defineState('suggestion', context =>
    openChipSheet(context, 'the the', /^Suggestion/),
  ),
  defineState('menu', async ({page}) => {
    await getButton(page, 'Scene menu').click();
    await getSheet(page).waitFor();
  }),
  defineState('find', async ({page, app}) => {
    await app.setKeyboardSimulated(true);
    await runSceneMenuAction(page, 'Find and replace');
    await page.getByRole('searchbox').fill('noted');
  }),
  defineState('focus', async ({page}) => {
    await getButton(page, 'Focus mode').click();
    await page.getByText('Tap here to leave').waitFor({state: 'hidden'});
  }),
  defineState('split_storage_full', async ({page, app, input}) => {
    await splitWith(page, 'Lamp');
    await app.setStorageFull(true);
    await input.press('Control+Home');
    await input.press('Space');
    await page.getByRole('alert').waitFor();
  }),
  defineState('split_typing', async ({page, app}) => {
    await splitWith(page, 'Lamp');
    await app.setKeyboardSimulated(true);
    await typeAtEnd(getPage(page, 'Lamp'), ' It stayed out.');
  }),
  defineState(
    'read_only',
    ({page}) => page.getByText('Deckle can’t open this file').waitFor(),
    Buffer.from('Café', 'latin1'),
  ),
  defineState(
    'front_matter_warning',
    ({page}) => getButton(page, 'Details').waitFor(),
    `---\nid: dock\ntitle: Dock\ntags: [tide\n---\n${BODY}`,
  ),
  defineState(
    'long_scene',
    ({page}) => page.getByText(/^1\d,\d+ words ·/).waitFor(),
    buildDockFile(`${BODY.split('\n')[0]}\n\n`.repeat(325)),
  ),
  defineState('notes', async ({page, input}) => {
    await placeCaretAfter(input, 'Ilse');
    await page.getByRole('button', {name: /Ilse Marrow/}).click();
    await page.getByRole('button', {name: /Write notes/}).click();
    await getPage(page).waitFor();
  }),
  defineState('emptied', async ({page, app, input}) => {
    await typeAtEnd(input, '.');
    await waitUntilSaved(page);
    await app.runInBackground(() => app.writeFile(DOCK_PATH, ''));
    await getButton(page, 'Restore').waitFor();
  }),
  defineState('missing', async ({page, app, input}) => {
    await input.waitFor();
    await app.runInBackground(() => app.removeFile(DOCK_PATH));
    await getButton(page, 'Restore the newest version').waitFor();
  }),
  {
    name: 'new_scene',
    async reach({page}) {
      await createFirstScene(
        page,
        'The long way round by the harbour wall at dawn',
      );
      await getPage(page).waitFor();
    },
  },
];
