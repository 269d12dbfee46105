import {parseLink} from './parseLink';

test.each(['truebite://join/K7P2QX', 'http://127.0.0.1:5173/join/K7P2QX'])(
  '%s is an invite',
  url => {
    expect(parseLink(url)).toEqual({type: 'invite', code: 'K7P2QX'});
  },
);

test('a sign-in link has its address decoded', () => {
  const expected = {
    type: 'signIn',
    email: 'ana+work@example.com',
    code: '012345',
  };

  expect(
    parseLink('truebite://sign-in?code=012345&email=ana%2Bwork%40example.com'),
  ).toEqual(expected);
});

test.each([
  'truebite://',
  'truebite://join',
  'truebite://settings?code=123456',
  'truebite://sign-in?code=123456',
  'truebite://sign-in?email=ana%40example.com',
  'truebite://sign-in?email=ana%40example.com&code=1&code=2',
  'truebite://join/%E0%A4%A',
])('%s is ignored', url => {
  expect(parseLink(url)).toBeNull();
});
