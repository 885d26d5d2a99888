import {expect, test} from './support/base';
import {
  getButton,
  getSheet,
  pressSheetButton,
  runMenuAction,
} from './support/manuscript';
import {
  chooseOption,
  draftRelationship,
  openSampleCodex,
  saveSheet,
} from './support/world';

const WORLD_PATH = 'Projects/The Salt Meridian/world/world.json';
const PINCH_START_RADIUS = 50;

async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: Math.round(x + width / 2), y: Math.round(y + height / 2)};
}

async function dragBy(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, {steps: 8});
  await page.mouse.up();
}

// The upper finger lands first.
async function pinchOpen(page, {x, y}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map(offset => ({x, y: y + offset})),
    });
  await dispatchTouches('touchStart', [-PINCH_START_RADIUS]);
  await dispatchTouches('touchStart', [
    -PINCH_START_RADIUS,
    PINCH_START_RADIUS,
  ]);
  for (let radius = PINCH_START_RADIUS + 5; radius <= 130; radius += 5) {
    await dispatchTouches('touchMove', [-radius, radius]);
  }
  await dispatchTouches('touchEnd', []);
}

async function expectCenterNear(locator, expectedPoint, tolerance = 2) {
  await expect(async () => {
    const {x, y} = await getCenter(locator);
    expect(
      Math.hypot(x - expectedPoint.x, y - expectedPoint.y),
    ).toBeLessThanOrEqual(tolerance);
  }).toPass({timeout: 5000});
}

async function openMap(page) {
  await openSampleCodex(page);
  await getButton(page, 'Relationship map').click();
  await getButton(page, 'Ilse Marrow').waitFor();
}

function getLabel(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

test.beforeEach(async ({page, app}) => {
  await app.open({sample: 'series'});
  await openMap(page);
});

test('a dragged node follows the finger, and the others stay', async ({
  page,
}) => {
  const [ilse, tam] = ['Ilse Marrow', 'Tam Reddle'].map(name =>
    getButton(page, name),
  );
  const [start, tamCenter] = [await getCenter(ilse), await getCenter(tam)];
  await dragBy(page, start, {x: 30, y: -40});
  await expectCenterNear(ilse, {x: start.x + 30, y: start.y - 40});
  await expectCenterNear(tam, tamCenter);
});

test('a dragged node is in the same place after a restart', async ({
  page,
  app,
}) => {
  const ilse = getButton(page, 'Ilse Marrow');
  await expect(async () =>
    expect(await app.readFile(WORLD_PATH)).toContain('"x":'),
  ).toPass();
  const textBeforeDrag = await app.readFile(WORLD_PATH);
  const start = await getCenter(ilse);
  await dragBy(page, start, {x: 20, y: -20});
  await expect(async () =>
    expect(await app.readFile(WORLD_PATH)).not.toBe(textBeforeDrag),
  ).toPass();
  await app.restart();
  await openMap(page);
  await expectCenterNear(ilse, {x: start.x + 20, y: start.y - 20});
});

test('a drag on the background pans, and "Fit to screen" undoes it', async ({
  page,
}) => {
  const ilse = getButton(page, 'Ilse Marrow');
  const start = await getCenter(ilse);
  await dragBy(page, {x: 8, y: 140}, {x: 96, y: 0});
  // The first few points only tell a pan from a tap.
  await expectCenterNear(ilse, {x: start.x + 96, y: start.y}, 16);
  await getButton(page, 'Fit to screen').click();
  await expectCenterNear(ilse, start);
});

for (const [title, offsetY] of [
  ['a pinch zooms', 0],
  ['a pinch zooms when its first finger lands on a node', PINCH_START_RADIUS],
]) {
  test(title, async ({page}) => {
    const ilse = getButton(page, 'Ilse Marrow');
    const getWidth = async () => (await ilse.boundingBox()).width;
    const initialWidth = await getWidth();
    const {x, y} = await getCenter(ilse);
    await pinchOpen(page, {x, y: y + offsetY});
    await expect.poll(getWidth).toBeGreaterThan(initialWidth * 1.3);
  });
}

test('an edge reads from the selected entity', async ({page}) => {
  await expect(getLabel(page, 'parent of')).toBeVisible();
  await getButton(page, 'Ilse Marrow').click();
  await expect(getLabel(page, 'child of')).toBeVisible();
});

test('a selected entity opens its page', async ({page}) => {
  await getButton(page, 'Tam Reddle').click();
  await getButton(page, 'Open Tam Reddle').click();
  await expect(getButton(page, 'More for Tam Reddle')).toBeVisible();
});

test('the map narrows to one entity’s neighbours', async ({page}) => {
  await getButton(page, 'Pia Reddle').click();
  await getButton(page, 'Show only its neighbours').click();
  await expect(getButton(page, 'Orsolya Venn')).toBeHidden();
  await expect(getButton(page, 'Tam Reddle')).toBeVisible();
});

test('the map narrows to one type', async ({page}) => {
  await getButton(page, 'Show types: All types').click();
  await getSheet(page).getByRole('checkbox', {name: 'Character'}).click();
  await pressSheetButton(page, 'Done');
  await expect(getButton(page, 'Ilse Marrow')).toBeVisible();
  await expect(getButton(page, 'Newstrand')).toBeHidden();
});

test('finding a hidden entity shows it', async ({page}) => {
  await getButton(page, 'Find on the map').click();
  await getSheet(page).getByRole('searchbox').fill('Brass');
  await chooseOption(page, 'Brass Key');
  await expect(getButton(page, 'Brass Key')).toBeVisible();
});

test('a relationship is added from the selected entity', async ({page}) => {
  await getButton(page, 'Pia Reddle').click();
  await draftRelationship(page, 'owner', 'Customs House');
  await saveSheet(page);
  await expect(getButton(page, 'Customs House')).toBeVisible();
  await expect(getLabel(page, 'owner of')).toBeVisible();
});

test('a new relationship shows despite the filters', async ({page}) => {
  await getButton(page, 'Pia Reddle').click();
  await getButton(page, 'Show types: All types').click();
  await getSheet(page).getByRole('checkbox', {name: 'Character'}).click();
  await pressSheetButton(page, 'Done');
  await draftRelationship(page, 'owner', 'Customs House');
  await saveSheet(page);
  await expect(getButton(page, 'Customs House')).toBeVisible();
});

test('deleting the entity at the centre shows everyone again', async ({
  page,
}) => {
  await getButton(page, 'Pia Reddle').click();
  await getButton(page, 'Show only its neighbours').click();
  await getButton(page, 'Open Pia Reddle').click();
  await runMenuAction(page, 'Pia Reddle', 'Delete');
  await pressSheetButton(page, 'Delete');
  await expect(getButton(page, 'Orsolya Venn')).toBeVisible();
});
