import {
  getButton,
  getSheet,
  openProject,
  openTab,
} from '../../e2e/support/manuscript';
import {
  buildManifest,
  getPaletteRow,
  importManifest,
  openPalette,
  openSetting,
  runFromPalette,
} from '../../e2e/support/tools';

const LONG_TEXT = 'A very long name that goes on '.repeat(6).trim();

function createSettingState(name, rowTitle, expectedText) {
  return {
    name,
    async reach({page}) {
      await openSetting(page, rowTitle);
      await page.getByText(expectedText).first().waitFor();
    },
  };
}

function createSeriesState(name, reach, files) {
  return {
    name,
    sample: 'series',
    files,
    async reach(fixtures) {
      await openProject(fixtures.page, 'The Salt Meridian');
      await reach(fixtures);
    },
  };
}

function createResultState(name, query, expectedText, manifest) {
  return createSeriesState(
    name,
    async ({page}) => {
      await runFromPalette(page, query);
      await getSheet(page).getByText(expectedText).first().waitFor();
    },
    manifest && {'Extensions/tools.json': manifest},
  );
}

export const states = [
  {
    name: 'settings',
    async reach({page}) {
      await openTab(page, 'Settings');
      await page.getByRole('radio', {name: 'Sepia'}).waitFor();
    },
  },
  {
    name: 'settings_end',
    async reach({page}) {
      await openTab(page, 'Settings');
      await getButton(page, 'Licences').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'custom_accent',
    async reach({page}) {
      await openTab(page, 'Settings');
      await page.getByRole('radio', {name: 'Custom accent'}).click();
      await page.getByRole('radio', {name: 'Jade'}).click();
    },
  },
  createSettingState('punctuation', 'Punctuation', 'Deutsch'),
  createSettingState('spelling', 'Spelling', 'If no underlines appear'),
  createSettingState('text_size', 'Text size', 'She turned to a clean page'),
  createSettingState('reading_speed', 'Reading speed', 'Sets the reading time'),
  createSettingState('file_locations', 'Where your files are', 'On Android'),
  createSettingState('shortcuts', 'Keyboard shortcuts', 'Getting around'),
  createSettingState('licenses', 'Licences', 'Literata'),
  createSeriesState('palette_recent', async ({page}) => {
    await openPalette(page);
  }),
  createSeriesState('palette_query', async ({page, app}) => {
    await runFromPalette(page, 'harbour at dawn');
    await app.setKeyboardSimulated(true);
    await openPalette(page, 'har');
    await getPaletteRow(page, 'Search all books for').waitFor();
  }),
  {
    name: 'palette_no_matches',
    async reach({page}) {
      await getButton(page, 'Command palette').waitFor();
      await openPalette(page, 'zzzz');
      await page.getByText('Nothing matches').waitFor();
    },
  },
  createSeriesState('extensions', async ({page}) => {
    await openSetting(page, 'Extensions');
    await getButton(page, 'Words by point of view').waitFor();
  }),
  createSeriesState(
    'extensions_with_problems',
    async ({page}) => {
      await openSetting(page, 'Extensions');
      await getButton(page, 'Try it').click();
      await page.getByText('Turned off after a problem').waitFor();
      await getButton(page, 'Remove broken.json').scrollIntoViewIfNeeded();
    },
    {
      'Extensions/tools.json': buildManifest('$error("No chapters")').replace(
        'Scene tools',
        LONG_TEXT,
      ),
      'Extensions/broken.json': '{"id": "broken"}',
    },
  ),
  {
    name: 'extension_refused',
    async reach({page, app}) {
      await openSetting(page, 'Extensions');
      await importManifest({page, app}, buildManifest('scenes['));
      await page.getByText('has a mistake').waitFor();
    },
  },
  createResultState('result_table', 'by point of view', 'Scenes'),
  createResultState('result_long_table', 'overused', 'Per 10,000'),
  createResultState(
    'result_list',
    'try it',
    'The harbour at dawn',
    buildManifest(
      'scenes.{"title": title, "detail": chapterTitle, "sceneId": id}',
      'list',
    ),
  ),
  createResultState(
    'result_text',
    'try it',
    'The tide',
    buildManifest('scenes[0].text'),
  ),
  createResultState(
    'result_empty',
    'try it',
    'Nothing to show',
    buildManifest('[]', 'list'),
  ),
];
