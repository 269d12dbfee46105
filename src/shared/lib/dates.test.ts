import {i18n} from '../i18n';
import {
  formatDate,
  formatRelativeTime,
  formatTimeLeft,
  formatWeekday,
} from './dates';

const NOW = Date.parse('2027-01-11T12:00:00Z');

afterEach(() => i18n.changeLanguage('en'));

test('formatDate uses the given time zone', () => {
  expect(formatDate('2027-01-11T03:00:00Z', 'America/New_York')).toBe('Jan 10');
});

test("formatDate uses the device's time zone for a name that it lacks", () => {
  expect(formatDate(NOW, 'America/Unknown')).toBe(formatDate(NOW));
});

test('formatWeekday follows the app language', async () => {
  await i18n.changeLanguage('es');
  expect(formatWeekday(NOW, 'UTC')).toBe('lunes');
});

test.each([
  ['2027-01-11T12:05:00Z', 'Just now'],
  ['2027-01-11T11:55:00Z', '5 min ago'],
  ['2027-01-11T09:00:00Z', '3 h ago'],
  ['2027-01-08T12:00:00Z', '3 days ago'],
])('formatRelativeTime(%s) is %s', (instant, expected) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});

test.each([
  ['2027-01-13T18:00:00Z', '2 days left'],
  ['2027-01-11T13:30:00Z', '1 hour left'],
  ['2027-01-11T12:00:20Z', '1 min left'],
  ['2027-01-11T11:00:00Z', '0 min left'],
])('formatTimeLeft(%s) is %s', (deadline, expected) => {
  expect(formatTimeLeft(deadline, NOW)).toBe(expected);
});
