import {createShortcutRegistry} from '../../src/utils/shortcut_registry';

const ESCAPE = {key: 'Escape', modifiers: []};

test('only the newest handler of a shortcut runs', () => {
  const {subscribe, dispatch} = createShortcutRegistry();
  const calls = [];
  subscribe(ESCAPE, () => calls.push('older'));
  const unsubscribe = subscribe(ESCAPE, () => calls.push('newer'));
  dispatch(ESCAPE);
  unsubscribe();
  dispatch(ESCAPE);
  expect(calls).toEqual(['newer', 'older']);
});

test('the order of modifiers does not matter', () => {
  const {subscribe, dispatch} = createShortcutRegistry();
  subscribe({key: 'z', modifiers: ['primary', 'shift']}, () => {});
  expect(dispatch({key: 'z', modifiers: ['shift', 'primary']})).toBe(true);
});

test.each([
  {key: 'k', modifiers: []},
  {key: 'k', modifiers: ['shift']},
  {key: 'ArrowLeft', modifiers: []},
  {key: 'ArrowUp', modifiers: ['primary']},
  {key: 'v', modifiers: ['primary']},
])('refuses $modifiers $key, which typing needs', shortcut => {
  expect(() => createShortcutRegistry().subscribe(shortcut, () => {})).toThrow(
    RangeError,
  );
});

test('reports the distinct shortcuts once for a run of changes', async () => {
  const onChange = jest.fn();
  const {subscribe} = createShortcutRegistry({onChange});
  subscribe(ESCAPE, () => {});
  subscribe(ESCAPE, () => {});
  await Promise.resolve();
  expect(onChange.mock.calls).toEqual([[[ESCAPE]]]);
});
