import {
  countCharacters,
  formatList,
  formatShortName,
  getInitials,
  matchesSearch,
} from './text';

test('countCharacters counts a surrogate pair once', () => {
  expect(countCharacters('año🍕')).toBe(4);
});

test('matchesSearch ignores case, accents and surrounding spaces', () => {
  expect(matchesSearch('Alérgenos', ' ALERG ')).toBe(true);
});

test('matchesSearch rejects unrelated text', () => {
  expect(matchesSearch('Alérgenos', 'bar')).toBe(false);
});

test.each([
  ['Ana Ruiz', 'Ana R.', 'AR'],
  ['  maría   de la cruz ', 'maría C.', 'MC'],
  ['Cher', 'Cher', 'C'],
  ['🍕 Chef', '🍕 C.', '🍕C'],
  ['', '', ''],
])('%j is shortened to %j with initials %j', (name, shortName, initials) => {
  expect([formatShortName(name), getInitials(name)]).toEqual([
    shortName,
    initials,
  ]);
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
  [['A', 'B', 'C', 'D'], 'A, B and 2 more'],
])('formatList(%j) is %j', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
