import {getMonotonicTimeMs, measureCardDurationMs} from './cardDuration';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [50, 300],
  [4_200, 4_200],
  [600_000, 60_000],
])('a card that waits %i ms records %i ms', (waitingTimeMs, expected) => {
  const shownAtMs = getMonotonicTimeMs();

  jest.advanceTimersByTime(waitingTimeMs);

  expect(measureCardDurationMs(shownAtMs)).toBe(expected);
});

test('setting the clock back an hour does not affect the duration', () => {
  const shownAtMs = getMonotonicTimeMs();

  jest.advanceTimersByTime(2_000);
  jest.setSystemTime(Date.now() - 3_600_000);
  jest.advanceTimersByTime(1_000);

  expect(measureCardDurationMs(shownAtMs)).toBe(3_000);
});
