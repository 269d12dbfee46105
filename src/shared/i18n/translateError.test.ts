import {i18n} from './i18n';
import {translateError} from './translateError';

afterEach(() => i18n.changeLanguage('en'));

test('translates the code of an error object', () => {
  const error = Object.assign(new Error('deadline'), {code: 'timeout'});
  expect(translateError(error)).toBe('That took too long. Please try again.');
});

test('names the limit of a length error', () => {
  expect(translateError('too_long', 200)).toBe('Use 200 characters or fewer.');
});

test.each(['no_such_code', new Error('technical detail'), null])(
  'gives the generic sentence for %p',
  error => {
    expect(translateError(error)).toBe(
      'Something went wrong. Please try again.',
    );
  },
);

test('follows the app language', async () => {
  await i18n.changeLanguage('es');
  expect(translateError('required')).toBe('Completa este campo.');
});
