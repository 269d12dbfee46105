import {formatDuration, formatPercent, getFraction} from './numbers';

test.each([
  [0, '0:00'],
  [999, '0:00'],
  [80_000, '1:20'],
  [3_599_999, '59:59'],
  [3_665_000, '1:01:05'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [8, 12, '67%'],
  [0, 5, '0%'],
  [0, 0, '–'],
])('formatPercent(%d, %d) is %s', (count, total, expected) => {
  expect(formatPercent(count, total)).toBe(expected);
});

test('getFraction is 0 for a total of 0', () => {
  expect(getFraction(0, 0)).toBe(0);
});
