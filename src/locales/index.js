import {createInstance} from 'i18next';

import common from './en/common.json';
import editor from './en/editor.json';
import history from './en/history.json';
import manuscript from './en/manuscript.json';
import plan from './en/plan.json';
import projects from './en/projects.json';
import search from './en/search.json';
import storage from './en/storage.json';
import tools from './en/tools.json';
import transfer from './en/transfer.json';
import world from './en/world.json';

// Hermes lacks Intl.PluralRules. i18next then applies a built-in one/other
// rule, which is exact for English. Another language needs a polyfill.
const LANGUAGE = 'en';

const BUNDLES = [
  common,
  storage,
  projects,
  manuscript,
  history,
  search,
  editor,
  world,
  plan,
  tools,
  transfer,
];

/**
 * The i18next instance, ready at import. The files in en/ are deep-merged into
 * one namespace, so any of them may add keys under `errors`. Plurals use the
 * suffixes `_one` and `_other`; `{{count, number}}` groups digits.
 */
export const i18n = createInstance();

i18n.init({
  lng: LANGUAGE,
  fallbackLng: LANGUAGE,
  resources: {},
  initAsync: false,
  interpolation: {escapeValue: false},
});

for (const bundle of BUNDLES) {
  const isDeepMerge = true;
  i18n.addResourceBundle(LANGUAGE, 'translation', bundle, isDeepMerge);
}
