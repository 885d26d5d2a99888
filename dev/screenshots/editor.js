import {
  buildDockComments,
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
  openScene,
  openTab,
} from '../../e2e/support/manuscript';
import {buildCharacterFile, buildProjectFiles} from '../../e2e/support/saga';

const BODY = `Rain had got into the lamp room again. Ilse Marrow moved the charts to the top shelf, moved the cat off the charts, and set a bucket under the worst of it before she lit the stove.

“Roofer’s coming,” said the boy. He said so most weeks. Below them the boats nosed at their ropes like tired dogs, and nobody went out.

“He is *always* coming.”[^1]

The guild had promised slates for seven winters—tin, some years—and had sent a man with a notebook twice.

* * *

Toward evening the wind swung round to the the north. The bucket stopped ringing.

> Repairs to the light are a matter for the keeper, who shall not undertake them.

She had that clause by heart, and a hammer under the bed.

[^1]: The roofer died in 1799. Nobody told the guild.
`;

const COMMENTS = [
  [
    'the boats nosed at their ropes like tired dogs',
    'Could she see them from up there, in this rain?',
    false,
  ],
  ['the smell of tar', 'Use this again at the launch.', false],
  ['seven winters', 'Check against book two.', true],
].map(([quote, text, resolved]) => ({quote, text, resolved}));

const FILES = {
  ...buildProjectFiles(),
  ...buildCharacterFile('Ilse Marrow', 'Harbour'),
  [DOCK_PATH]: buildDockFile(BODY),
  ...buildDockComments(COMMENTS),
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

function defineFindState(name, query, dockFile) {
  async function reach({page, app}) {
    await app.setKeyboardSimulated(true);
    await runSceneMenuAction(page, 'Find and replace');
    await page.getByRole('searchbox').fill(query);
    await page.getByText(/^1 of \d/).waitFor();
  }
  return defineState(name, reach, dockFile);
}

async function openChipSheet({page, input}, text, chipName) {
  await placeCaretAfter(input, text);
  await page.getByRole('button', {name: chipName}).click();
  await getSheet(page).waitFor();
}

export const states = [
  {
    name: 'reading',
    sample: 'series',
    async reach({page}) {
      await openProject(page, 'The Salt Meridian');
      await openScene(page, 'The harbour at dawn');
      await getPage(page).waitFor();
    },
  },
  defineState('typing', async ({app, input}) => {
    await app.setKeyboardSimulated(true);
    await placeCaretAfter(input, 'alw');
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
    await selectText(input, 'most weeks');
    await getButton(page, 'Add comment').click();
    await getSheet(page).waitFor();
  }),
  defineMenuState('comment_list', 'Comments'),
  defineState('footnote_sheet', context =>
    openChipSheet(context, 'coming.”', /^Footnote 1/),
  ),
  defineMenuState('footnote_list', 'Footnotes'),
  defineState('suggestion', context =>
    openChipSheet(context, 'the the', /^Suggestion/),
  ),
  defineState('menu', async ({page}) => {
    await getButton(page, 'Scene menu').click();
    await getSheet(page).waitFor();
  }),
  defineFindState('find', 'moved'),
  defineFindState('find_footnote', 'nobody told'),
  defineFindState(
    'find_footnote_without_marker',
    'slater',
    buildDockFile(
      `${BODY}\n[^2]: The guild’s minutes for that winter mention a slater from Norhaven, who looked at the ladder and went home.\n`,
    ),
  ),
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
  defineState('split_typing_storage_full', async ({page, app}) => {
    await splitWith(page, 'Lamp');
    await app.setKeyboardSimulated(true);
    await app.setStorageFull(true);
    await typeAtEnd(getPage(page, 'Lamp'), ' It stayed out.');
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
