import {getPresetRange, parseDay} from './dateRange';

const NOW = Date.parse('2027-01-11T03:00:00Z');

test.each([
  ['last30Days', '2026-12-12', '2027-01-10'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['last12Months', '2026-01-11', '2027-01-10'],
] as const)("%s spans %s to %s in the team's timezone", (preset, from, to) => {
  expect(getPresetRange(preset, 'America/New_York', NOW)).toEqual({from, to});
});

test.each(['2027-01-05', '2027/1/5', ' 2027.01.5 '])(
  'parseDay reads "%s"',
  text => {
    expect(parseDay(text)).toBe('2027-01-05');
  },
);

test.each(['', '01/05/2027', '2027-02-29', '2027-13-01'])(
  'parseDay rejects "%s"',
  text => {
    expect(parseDay(text)).toBeUndefined();
  },
);
