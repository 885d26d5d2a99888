import {readdirSync} from 'node:fs';
import path from 'node:path';

const STATES_DIRECTORY = path.join(__dirname, '../../dev/screenshots');
const STABLE_INTERVAL_MS = 250;
const MAX_WAIT_MS = 3000;

/** Returns the `states` of every file in dev/screenshots/, each with its `feature`. */
export function listScreenStates() {
  return readdirSync(STATES_DIRECTORY).flatMap(fileName =>
    require(path.join(STATES_DIRECTORY, fileName)).states.map(state => ({
      ...state,
      feature: path.parse(fileName).name,
    })),
  );
}

// Sheets animate by script, so the DOM shows when they stop. The upper limit
// covers states that never stop, such as progress.
function waitForStableDom([stableInterval, maxWait]) {
  return new Promise(resolve => {
    let timeoutId = setTimeout(resolve, stableInterval);
    new MutationObserver(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(resolve, stableInterval);
    }).observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    setTimeout(resolve, maxWait);
  });
}

/** Starts the app in `theme`, reaches `state`, and waits for animations to end. */
export async function reachScreenState({page, app}, state, theme) {
  const {sample, files, settings} = state;
  await app.open({sample, files, settings: {theme, ...settings}});
  await state.reach({page, app});
  await page.evaluate(waitForStableDom, [STABLE_INTERVAL_MS, MAX_WAIT_MS]);
}
