import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {PASSWORD} from '../../../test/memory-server';
import {renderApp, setOnline} from '../../../test/renderApp';

async function signIn(password: string) {
  await fillField('E-mail', 'ana@example.com');
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('signing in leads to Team choice', async () => {
  await renderApp({start: 'signedOut'});

  await signIn(PASSWORD);

  expect(await screen.findByText('Your teams')).toBeOnTheScreen();
  expect(await screen.findByText('Harbor Grill')).toBeOnTheScreen();
});

test('only secure storage holds the refresh token', async () => {
  const {services} = await renderApp({start: 'signedOut'});

  await signIn(PASSWORD);
  await screen.findByText('Your teams');

  expect(services.secureStorage.items.get('refreshToken')).toBe('refresh-1');
  expect([...services.keyValueStorage.items].join()).not.toContain('refresh-1');
});

test('a wrong password shows an error and keeps the input', async () => {
  await renderApp({start: 'signedOut'});

  await signIn('not the password');

  expect(
    await screen.findByText("That e-mail and password don't match."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('a malformed e-mail is refused without a request', async () => {
  const {server} = await renderApp({start: 'signedOut'});

  await fillField('E-mail', 'ana@example');
  await pressButton('Sign in');

  expect(
    await screen.findByText('Enter an e-mail like name@example.com.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/login')).toEqual([]);
});

test('signing in offline says that the server is unreachable', async () => {
  await setOnline(await renderApp({start: 'signedOut'}), false);

  await signIn(PASSWORD);

  expect(await screen.findByText(/Can't reach Truebite/)).toBeOnTheScreen();
});

test('a slow sign-in shows progress and is not sent twice', async () => {
  const {server} = await renderApp({start: 'signedOut'});
  server.hold('POST /auth/login');

  await signIn(PASSWORD);
  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeBusy();
  expect(server.getRequests('POST /auth/login')).toHaveLength(1);
});
