import {expect} from './base';
import {getButton, openTab} from './manuscript';

/** Locates the command palette. */
export function getPalette(page) {
  return page.getByRole('dialog', {name: 'Command palette'});
}

/** Locates the palette's rows whose name starts with `title`. */
export function getPaletteRow(page, title) {
  return getPalette(page).getByRole('button', {name: new RegExp(`^${title}`)});
}

/** Opens the palette with the keyboard, and types `query`. */
export async function openPalette(page, query = '') {
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('Control+k');
  await expect(getPalette(page).getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(query);
}

/** Runs the palette's best match for `query`, with the keyboard alone. */
export async function runFromPalette(page, query) {
  await openPalette(page, query);
  await page.keyboard.press('Enter');
  await expect(getPalette(page)).toBeHidden();
}

/** From any screen with tabs; presses the row of Settings that starts with `title`. */
export async function openSetting(page, title) {
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
}

/** Returns the text of a manifest, "Scene tools", whose one command is "Try it". */
export function buildManifest(expression, result = 'text') {
  return JSON.stringify({
    id: 'scene-tools',
    name: 'Scene tools',
    version: '1.2',
    commands: [{id: 'try', title: 'Try it', result, expression}],
  });
}

/** On Extensions; picks a file that holds `text`. */
export async function importManifest({page, app}, text) {
  await app.pickFiles(() => getButton(page, 'Import extension').click(), {
    name: 'tools.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
