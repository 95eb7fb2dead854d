import { updateRowWindow } from './rowWindow';

const ROW_HEIGHTS = Array.from({ length: 100 }, () => 100);
const OVERSCAN = 450;
const NO_ROWS = { start: 0, end: 0 };

function scrollTo(top, current = NO_ROWS, height = 600) {
  return updateRowWindow(
    current,
    ROW_HEIGHTS,
    { top, bottom: top + height },
    OVERSCAN,
  );
}

test('covers the viewport and the overscan on each side', () => {
  expect(scrollTo(2000)).toEqual({ start: 15, end: 31 });
});

test.each([
  [-5000, { start: 0, end: 0 }],
  [20_000, { start: 100, end: 100 }],
])(
  'is empty when the viewport is at %d, far from the list',
  (top, expected) => {
    expect(scrollTo(top, scrollTo(0))).toEqual(expected);
  },
);

test('returns the same window after a small shift', () => {
  const current = scrollTo(2040);
  expect(scrollTo(2070, current)).toBe(current);
});

test('shrinks when the keyboard covers part of the viewport', () => {
  expect(scrollTo(0, scrollTo(0), 300)).toEqual({ start: 0, end: 8 });
});
