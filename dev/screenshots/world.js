import {runSceneMenuAction} from '../../e2e/support/editor';
import {
  createProject,
  getButton,
  getSheet,
  openProject,
  openScene,
  openTab,
  pressSheetButton,
} from '../../e2e/support/manuscript';
import {
  createEntity,
  draftRelationship,
  getEntityRow,
  openEntity,
  openSampleCodex,
} from '../../e2e/support/world';

const LONG_NAME = 'An exceedingly long name '.repeat(8).trim();

async function openEmptyCodex(page) {
  await createProject(page);
  await openTab(page, 'Codex');
  await getButton(page, 'Add character').waitFor();
}

async function openIlse(page) {
  await openSampleCodex(page);
  await openEntity(page, 'Ilse Marrow');
  await getButton(page, 'All scenes').waitFor();
}

async function openSheet(page, buttonName) {
  await page.getByRole('button', {name: buttonName}).first().click();
  await getSheet(page).waitFor();
}

async function openCharacterType(page) {
  await openSampleCodex(page);
  await getButton(page, 'Type editor').click();
  await getEntityRow(page, 'Character').click();
  await getButton(page, 'Add field').waitFor();
}

async function openMap(page) {
  await getButton(page, 'Relationship map').click();
  await getButton(page, 'Zoom in').waitFor();
}

const seriesStates = {
  codex: openSampleCodex,
  async codex_search(page) {
    await openSampleCodex(page);
    await page.getByRole('searchbox').fill('agnes');
  },
  async codex_no_matches(page) {
    await openSampleCodex(page);
    await page.getByRole('searchbox').fill('Kraken');
    await page.getByText('Nothing matches').waitFor();
  },
  async entity(page) {
    await openIlse(page);
    await getButton(page, 'Next change').click();
    await getButton(page, 'Next change').click();
  },
  async entity_changes(page) {
    await openIlse(page);
    await getButton(page, 'Next change').click();
    await page.getByText('Open notes').scrollIntoViewIfNeeded();
  },
  async entity_appearances(page) {
    await openSampleCodex(page);
    await openEntity(page, 'Pia Reddle');
    await page.getByText(/^Latest/).scrollIntoViewIfNeeded();
  },
  async appearances(page) {
    await openIlse(page);
    await getButton(page, 'All scenes').click();
    await page.getByRole('checkbox', {name: 'All books'}).waitFor();
  },
  async entity_sheet(page) {
    await openIlse(page);
    await openSheet(page, 'Edit entry');
  },
  async value_sheet(page) {
    await openIlse(page);
    await openSheet(page, /^Goal:/);
  },
  async as_of_sheet(page) {
    await openIlse(page);
    await getButton(page, 'Next change').click();
    await openSheet(page, 'As of');
  },
  async change_sheet(page) {
    await openIlse(page);
    await openSheet(page, 'Edit the change at Book 2');
  },
  async relationship_sheet(page) {
    await openIlse(page);
    await draftRelationship(page, 'patron', 'Brother Osk');
    await getSheet(page).getByText('patron of Brother Osk').waitFor();
  },
  async in_this_scene_sheet(page) {
    await openSampleCodex(page);
    await openScene(page, 'Under the customs house');
    await runSceneMenuAction(page, 'In this scene');
    await getButton(page, 'Add to the Codex').waitFor();
  },
  async types(page) {
    await openSampleCodex(page);
    await getButton(page, 'Type editor').click();
    await getButton(page, 'New type').waitFor();
  },
  type: openCharacterType,
  async icon_sheet(page) {
    await openCharacterType(page);
    await openSheet(page, 'Icon');
  },
  async field_sheet(page) {
    await openCharacterType(page);
    await openSheet(page, /^Status/);
  },
  async discard_values_sheet(page) {
    await openCharacterType(page);
    await openSheet(page, /^Age/);
    await pressSheetButton(page, 'Remove field');
    await getButton(page, 'Discard').waitFor();
  },
  async map(page) {
    await openSampleCodex(page);
    await openMap(page);
  },
  async map_dragging(page) {
    await openSampleCodex(page);
    await openMap(page);
    const {x, y} = await getButton(page, 'Tam Reddle').boundingBox();
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x - 70, y + 10, {steps: 8});
  },
  async map_neighbours(page) {
    await openIlse(page);
    await openSheet(page, 'More for Ilse Marrow');
    await pressSheetButton(page, 'Show on the map');
    await getButton(page, 'Open Ilse Marrow').waitFor();
  },
};

/** The Codex, entity pages, the type editor and the relationship map. */
export const states = [
  ...Object.entries(seriesStates).map(([name, reach]) => ({
    name,
    sample: 'series',
    reach: ({page}) => reach(page),
  })),
  {name: 'codex_empty', reach: ({page}) => openEmptyCodex(page)},
  {
    name: 'entity_new_photo_denied',
    async reach({page, app}) {
      await openEmptyCodex(page);
      await createEntity(page, 'Location', LONG_NAME);
      await app.setPhotoAccessDenied(true);
      await getButton(page, 'Add image').click();
      await getButton(page, 'Add alias').waitFor();
    },
  },
  {
    name: 'anchor_sheet_no_book',
    async reach({page}) {
      await openEmptyCodex(page);
      await createEntity(page, 'Character', 'Ada');
      await openSheet(page, 'As of');
    },
  },
  {
    name: 'codex_search_keyboard',
    sample: 'series',
    async reach({page, app}) {
      await openSampleCodex(page);
      await page.getByRole('searchbox').fill('agnes');
      await app.setKeyboardSimulated(true);
    },
  },
  {
    name: 'map_empty',
    async reach({page}) {
      await openEmptyCodex(page);
      await getButton(page, 'Relationship map').click();
      await page.getByText('Nobody on the map yet').waitFor();
    },
  },
  {
    name: 'map_large',
    sample: 'large',
    async reach({page}) {
      await openProject(page, 'The Long Series');
      await openTab(page, 'Codex');
      await openMap(page);
    },
  },
];
