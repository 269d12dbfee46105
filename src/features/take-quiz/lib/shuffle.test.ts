import fc from 'fast-check';
import {shuffle} from './shuffle';

test('returns a permutation of the items', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), items => {
      expect(shuffle(items).sort()).toEqual([...items].sort());
    }),
    {seed: 1},
  );
});

test('produces every order of three items', () => {
  const orders = Array.from({length: 500}, () => shuffle([1, 2, 3]).join());

  expect(new Set(orders).size).toBe(6);
});
