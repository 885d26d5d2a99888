import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/base';
import {listScreenStates, reachScreenState} from './support/screen_states';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// These concern a web page's keyboard scrolling and nesting of roles, neither
// of which a phone's screen reader has.
const WEB_ONLY_RULES = [
  'scrollable-region-focusable',
  'aria-required-children',
  'aria-required-parent',
];

const theme = process.env.THEME ?? 'light';

for (const state of listScreenStates()) {
  test(`${state.feature}/${state.name} has labelled controls and legible text`, async ({
    page,
    app,
  }) => {
    await reachScreenState({page, app}, state, theme);

    const {violations} = await new AxeBuilder({page})
      .setLegacyMode()
      .withTags(WCAG_TAGS)
      .disableRules(WEB_ONLY_RULES)
      .analyze();

    const descriptions = violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(descriptions).toEqual([]);
  });
}
