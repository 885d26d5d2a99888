import path from 'node:path';
import {test} from '../../e2e/support/base';
import {
  listScreenStates,
  reachScreenState,
} from '../../e2e/support/screen_states';
import {DEVICES} from '../preview/devices';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const themes = process.env.THEMES?.split(',') ?? ['light', 'dark', 'sepia'];
const sizeNames = process.env.SIZES?.split(',') ?? Object.keys(DEVICES);

function defineCapture(state, theme, sizeName) {
  const name = `${state.feature}/${state.name}.${theme}.${sizeName}`;
  const {width, height, insets} = DEVICES[sizeName];

  test(name, async ({page, app, context}) => {
    await page.setViewportSize({width, height});
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await reachScreenState({page, app}, state, theme);
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.png`)});
  });
}

for (const state of listScreenStates()) {
  for (const theme of themes) {
    sizeNames.forEach(sizeName => defineCapture(state, theme, sizeName));
  }
}
