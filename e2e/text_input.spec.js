import {expect, test} from './support/base';
import {
  expectDockBody,
  expectParagraphs,
  getPage,
  openDock,
} from './support/editor';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

async function openDockAtEnd({page, app}, body) {
  await openDock({page, app}, body);
  await getPage(page).press('ControlOrMeta+End');
}

async function pressKeys(page, keys) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

test('Enter splits a paragraph and Backspace joins it again', async ({
  page,
  app,
}) => {
  await openDockAtEnd({page, app}, 'Dusk.');
  await page.keyboard.type('\n"Dawn--"\nNoon');
  await pressKeys(page, ['Home', 'Backspace', 'Space']);
  await expectDockBody(app, 'Dusk.\n\n“Dawn—” Noon');
});

test('undo draws a deleted first paragraph again', async ({page, app}) => {
  await openDockAtEnd({page, app}, 'Dusk.\n\nDawn.');
  await pressKeys(page, ['Home', 'ControlOrMeta+Shift+Home', 'Backspace']);
  await expectParagraphs(getPage(page), ['Dawn.']);
  await page.keyboard.press('ControlOrMeta+z');
  await expectParagraphs(getPage(page), ['Dusk.', 'Dawn.']);
});

test('Backspace removes a whole emoji', async ({page, app}) => {
  await openDockAtEnd({page, app}, 'Dusk');
  await page.keyboard.insertText('👩‍🌾');
  await pressKeys(page, ['Backspace', '.']);
  await expectDockBody(app, 'Dusk.');
});

test('a paragraph moved through the clipboard keeps its italics', async ({
  page,
  app,
}) => {
  await openDockAtEnd({page, app}, 'Dusk.\n\nThe *sea* rose.');
  await pressKeys(page, [
    'Shift+Home',
    'ControlOrMeta+x',
    'ControlOrMeta+Home',
    'ControlOrMeta+v',
    'Enter',
  ]);
  await expectDockBody(app, 'The *sea* rose.\n\nDusk.');
});

test('a word that is still being composed is saved', async ({page, app}) => {
  await openDockAtEnd({page, app}, 'Dusk.');
  await page.keyboard.press('Enter');
  const session = await page.context().newCDPSession(page);
  for (const text of ['Da', 'Dawn']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await expectDockBody(app, 'Dusk.\n\nDawn');
  await page.keyboard.insertText('Dawning');
  await page.keyboard.type('.');
  await expectDockBody(app, 'Dusk.\n\nDawning.');
});

test('the caret stays in view while typing', async ({page, app}) => {
  await openDockAtEnd({page, app}, 'Dusk.');
  await page.keyboard.type(`${'\na'.repeat(30)}\nDawn.`);
  await expect(getPage(page).getByText('Dawn.')).toBeInViewport();
});

test('a keystroke redraws one paragraph', async ({page, app}) => {
  await openDockAtEnd({page, app}, 'One.\n\nTwo.\n\nEnd.');
  const changedElements = await page
    .getByRole('textbox')
    .evaluateHandle(root => {
      const elements = new Set();
      new MutationObserver(records =>
        records.forEach(record =>
          elements.add(
            record.target.closest?.('p') ??
              record.target.parentElement.closest('p'),
          ),
        ),
      ).observe(root, {characterData: true, childList: true, subtree: true});
      return elements;
    });
  await page.keyboard.type('x');
  expect(await changedElements.evaluate(elements => elements.size)).toBe(1);
});
