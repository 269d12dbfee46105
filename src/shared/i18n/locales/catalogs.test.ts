import {en} from './en';
import {es} from './es';

/** Maps each message's key path to the sorted names of its placeholders. */
function listPlaceholders(node: object, prefix = ''): [string, string[]][] {
  return Object.entries(node).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    // A singular form may spell its count out.
    const names = (value.match(/{{\w+/g) ?? []).filter(
      name => name !== '{{count',
    );
    return [[prefix + key, [...new Set(names)].sort()]];
  });
}

test('Spanish has the keys and placeholders of English', () => {
  expect(Object.fromEntries(listPlaceholders(es))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});

test('each error code is declared in one namespace', () => {
  const codes = Object.values(en).flatMap(({errors}) => Object.keys(errors));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});
