import {renderHook} from '@testing-library/react-native';
import {buildCycle} from '../../../../test/cycleBuilders';
import {i18n, type Language} from '../../../shared/i18n';
import {useCycleText} from './useCycleText';

const FRIDAY = Date.parse('2027-01-15T15:00:00Z');

async function getCycleText(language: Language = 'en') {
  await i18n.changeLanguage(language);
  const {result} = await renderHook(useCycleText);
  return result.current;
}

test("a near end is a weekday and a time in the team's timezone", async () => {
  const {formatEndsAt} = await getCycleText();

  expect(formatEndsAt(buildCycle(), FRIDAY)).toMatch(
    /^Ends Monday at 4:00\sAM$/,
  );
});

test('an end a week away is a date', async () => {
  const {formatEndsAt} = await getCycleText();
  const cycle = buildCycle();

  expect(formatEndsAt(cycle, Date.parse(cycle.startsAt))).toMatch(
    /^Ends Jan 18 at/,
  );
});

test.each([
  ['2027-01-18T06:00:00Z', 'Termina el lunes a la 1:00'],
  ['2027-01-18T09:00:00Z', 'Termina el lunes a las 4:00'],
])('the Spanish article agrees with the hour of %s', async (endsAt, text) => {
  const {formatEndsAt} = await getCycleText('es');

  expect(formatEndsAt(buildCycle({endsAt}), FRIDAY)).toContain(text);
});

test.each([
  ['2027-01-18T09:00:00Z', 'Jan 11 – Jan 17'],
  ['2027-01-12T09:00:00Z', 'Jan 11'],
])('a cycle that ends at %s covers %s', async (endsAt, expected) => {
  const {formatDateRange} = await getCycleText();

  expect(formatDateRange(buildCycle({endsAt}))).toBe(expected);
});
