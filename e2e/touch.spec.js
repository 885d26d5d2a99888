import {expect, test} from './support/base';
import {getButton, getSheet} from './support/manuscript';
import {expectRowOrder} from './support/reorder';
import {openSagaManuscript} from './support/saga';

const STEP_COUNT = 10;

test.use({hasTouch: true});

async function swipeVertically(page, locator, distance) {
  await locator.tap({trial: true});
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  const getPoint = step => ({
    x: box.x + box.width / 2,
    y: box.y + box.height / 2 + (distance * step) / STEP_COUNT,
  });

  await sendTouch('touchStart', [getPoint(0)]);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await sendTouch('touchMove', [getPoint(step)]);
  }
  await sendTouch('touchEnd', []);
}

test.beforeEach(({page, app}) => openSagaManuscript({page, app}));

test('a finger drags a scene by its handle', async ({page}) => {
  await swipeVertically(page, getButton(page, 'More for Dock'), 75);
  await expectRowOrder(
    page,
    'Morning Harbour Bell Dock Market Stall Evening Causeway Wreck',
  );
});

test('a swipe down closes a sheet', async ({page}) => {
  await getButton(page, 'More for Dock').tap();
  await swipeVertically(page, getSheet(page).getByRole('heading'), 200);
  await expect(getSheet(page)).toBeHidden();
});

test('a swipe up scrolls a sheet that overflows', async ({page}) => {
  await page.setViewportSize({width: 844, height: 390});
  await getButton(page, 'More for Dock').tap();
  await swipeVertically(page, getButton(page, 'Move down'), -200);
  await expect(getButton(page, 'Delete')).toBeInViewport({ratio: 0.9});
});
