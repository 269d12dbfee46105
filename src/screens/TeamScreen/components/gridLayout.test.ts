import {computeGridLayout} from './gridLayout';

test('fits four columns into a 334-point viewport', () => {
  const {nameWidth, columnWidth} = computeGridLayout(334, 4, 1);
  expect(nameWidth + 4 * columnWidth).toBeLessThanOrEqual(334);
});

test('keeps 30 columns wide enough to press', () => {
  expect(computeGridLayout(334, 30, 1).columnWidth).toBeGreaterThanOrEqual(44);
});

test('leaves room for a column at 200 % text on a 320-point screen', () => {
  const {nameWidth, columnWidth} = computeGridLayout(264, 30, 2);
  expect(nameWidth + columnWidth).toBeLessThanOrEqual(264);
});

test('cuts the last visible column when columns scroll', () => {
  const {nameWidth, columnWidth} = computeGridLayout(334, 30, 1);
  expect((334 - nameWidth) / columnWidth).toBeCloseTo(3.5, 1);
});
