import {listTimezoneOptions} from './timezoneOptions';

test('the given timezones come first and are not repeated', () => {
  const values = listTimezoneOptions(['Europe/Madrid', 'Europe/Madrid']).map(
    option => option.value,
  );

  expect(values.lastIndexOf('Europe/Madrid')).toBe(0);
});

test('zones of the same country come before the rest', () => {
  expect(listTimezoneOptions(['Europe/Madrid'])[1].subtitle).toContain('Spain');
});

test('an alias keeps its value and is described by its group', () => {
  expect(listTimezoneOptions(['Asia/Calcutta'])[0]).toMatchObject({
    value: 'Asia/Calcutta',
    subtitle: expect.stringContaining('India'),
  });
});

test('a timezone without a country is listed by its name', () => {
  expect(listTimezoneOptions(['UTC'])[0]).toEqual({value: 'UTC', label: 'UTC'});
});
