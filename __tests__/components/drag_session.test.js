import {
  getFlatDropTargets,
  getScrollStep,
} from '../../src/components/reorder/drag_session';

test('the middle of the viewport does not scroll', () => {
  expect(getScrollStep(300, 600)).toBe(0);
});

test('each edge scrolls towards itself', () => {
  expect(getScrollStep(10, 600)).toBeLessThan(0);
  expect(getScrollStep(590, 600)).toBeGreaterThan(0);
});

test('scrolling is no faster beyond the edge than at it', () => {
  expect(getScrollStep(900, 600)).toBe(getScrollStep(600, 600));
});

test('a flat list offers every final index but the current one', () => {
  expect(getFlatDropTargets(1, 3)).toEqual([
    {index: 0, gapIndex: 0},
    {index: 2, gapIndex: 3},
  ]);
});
