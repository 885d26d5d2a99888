import {expect, test} from '../support/base';
import {getPage, openDock} from '../support/editor';

/** Returns the number of icons that the right edge of `toolbar` cuts. Runs in the page. */
function countCutIcons(toolbar) {
  const edge = toolbar.getBoundingClientRect().right;
  return [...toolbar.querySelectorAll('svg')]
    .map(icon => icon.getBoundingClientRect())
    .filter(({left, right}) => left < edge && right > edge).length;
}

for (const width of [360, 390]) {
  test(`a cut icon shows that the toolbar scrolls at ${width} points`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize({width, height: 800});
    await openDock({page, app}, 'Dusk.');
    await app.setKeyboardSimulated(true);
    await getPage(page).click();
    await page.getByRole('button', {name: 'Hide keyboard'}).waitFor();
    await expect
      .poll(() => page.getByRole('toolbar').evaluate(countCutIcons))
      .toBe(1);
  });
}
