const TAB_NAMES = ['Projects', 'Manuscript', 'Codex', 'Plan', 'Settings'];

/** Each tab before the first project exists. */
export const states = TAB_NAMES.map(tabName => ({
  name: tabName.toLowerCase(),
  reach: ({page}) => page.getByRole('tab', {name: tabName}).click(),
}));
