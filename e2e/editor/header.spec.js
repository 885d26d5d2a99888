import {DEVICES} from '../../dev/preview/devices';
import {expect, test} from '../support/base';
import {createFirstScene} from '../support/manuscript';

const TITLE_BY_SIZE_NAME = {
  small: 'Under the old customs house',
  phone: 'What the ferryman said to the warden',
};

for (const [sizeName, title] of Object.entries(TITLE_BY_SIZE_NAME)) {
  const {width, height} = DEVICES[sizeName];

  test(`${title.length} characters of a title show at ${width} points`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize({width, height});
    await app.open();
    await createFirstScene(page, title);
    const overflow = await page
      .getByRole('heading', {name: title})
      .evaluate(heading => ({
        x: heading.scrollWidth - heading.clientWidth,
        y: heading.scrollHeight - heading.clientHeight,
      }));
    expect(overflow).toEqual({x: 0, y: 0});
  });
}
