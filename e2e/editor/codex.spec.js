import {expect, test} from '../support/base';
import {
  expectFileText,
  getPage,
  openDock,
  runSceneMenuAction,
  selectText,
  typeAtEnd,
} from '../support/editor';
import {
  getButton,
  getSheet,
  goBack,
  openTab,
  pressSheetButton,
} from '../support/manuscript';
import {buildCharacterFile, openSaga, SAGA_DIRECTORY} from '../support/saga';
import {openEntity} from '../support/world';

const ILSE_PATH = `${SAGA_DIRECTORY}/world/entities/ilse.json`;

async function openEmptyNotes({page, app}) {
  await openSaga({page, app}, {files: buildCharacterFile('Ilse', 'Harbour')});
  await openTab(page, 'Codex');
  await openEntity(page, 'Ilse');
  await page.getByRole('button', {name: /Write notes/}).click();
  await expect(getPage(page)).toBeFocused();
}

test("formatted notes are saved in the entity's file", async ({page, app}) => {
  await openEmptyNotes({page, app});
  await page.keyboard.type('She is ');
  await getButton(page, 'Italic').click();
  await page.keyboard.type('never');
  await expectFileText(app, ILSE_PATH, 'She is *never*');
});

test("the entity's page shows its notes right after Back", async ({
  page,
  app,
}) => {
  await openEmptyNotes({page, app});
  await page.keyboard.type('Keeps the ledger.');
  await goBack(page);
  await expect(
    page.getByRole('button', {name: /Keeps the ledger/}),
  ).toBeVisible();
});

test('"In this scene" lists a name that was just typed', async ({
  page,
  app,
}) => {
  await openDock({page, app}, 'Then\n', buildCharacterFile('Ilse', 'Harbour'));
  await typeAtEnd(getPage(page), ' Ilse left.');
  await runSceneMenuAction(page, 'In this scene');
  await expect(
    getSheet(page).getByRole('button', {name: /^Ilse/}),
  ).toBeVisible();
});

test('a selected name can be added to the Codex', async ({page, app}) => {
  await openDock({page, app}, 'Then Tam Orrin left.\n');
  await selectText(getPage(page), 'Tam Orrin');
  await runSceneMenuAction(page, 'Add to Codex');
  await page.getByRole('radio', {name: 'Character'}).click();
  await pressSheetButton(page, 'Create');
  await expect(page.getByRole('button', {name: /Tam Orrin/})).toBeVisible();
});
