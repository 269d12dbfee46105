import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {openLink, setLaunchLink} from '../../../test/links';
import {MAILED_CODE} from '../../../test/memory-server';
import {renderApp} from '../../../test/renderApp';

const EMAIL = 'ana@example.com';

function buildLink(email: string, code = MAILED_CODE) {
  return `truebite://sign-in?email=${encodeURIComponent(email)}&code=${code}`;
}

async function requestLink() {
  const app = await renderApp({start: 'signedOut'});
  await fillField('E-mail', EMAIL);
  await pressButton('E-mail me a sign-in link');
  await pressButton('Send link');
  await screen.findByText('Check your e-mail');
  return app;
}

test('the mailed code signs in', async () => {
  await requestLink();

  await fillField('6-digit code', MAILED_CODE);
  await pressButton('Sign in');

  expect(await screen.findByText('Your teams')).toBeOnTheScreen();
});

test('a code that is not 6 digits is refused without spending a try', async () => {
  const {server} = await requestLink();

  await fillField('6-digit code', '1234');
  await pressButton('Sign in');

  expect(await screen.findByText(/Enter the 6 digits/)).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/magic-link/redeem')).toEqual([]);
});

test('the mail can be sent again', async () => {
  const {server} = await requestLink();

  await pressButton('Send it again');

  await screen.findByText('Sent. Use the newest e-mail.');
  expect(server.getRequests('POST /auth/magic-link')).toHaveLength(2);
});

test('a link that launches the app signs in', async () => {
  setLaunchLink(buildLink(EMAIL));

  await renderApp({start: 'signedOut'});

  expect(await screen.findByText('Your teams')).toBeOnTheScreen();
});

test('a link that arrives while the code form is open signs in', async () => {
  await requestLink();

  await openLink(buildLink(EMAIL));

  expect(await screen.findByText('Your teams')).toBeOnTheScreen();
});

test('a used link is not redeemed again after sign-out', async () => {
  setLaunchLink(buildLink(EMAIL));
  const {server} = await renderApp({start: 'signedOut'});

  await pressButton('Sign out');

  await screen.findByText('New here?');
  expect(server.getRequests('POST /auth/magic-link/redeem')).toHaveLength(1);
});

test('an expired link says so and offers a new one', async () => {
  await renderApp({start: 'signedOut'});

  await openLink(buildLink(EMAIL, '000000'));

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send it again'})).toBeEnabled();
});

test("another account's link switches accounts after confirmation", async () => {
  const {store} = await renderApp({start: 'teamChoice'});
  store.addAccount({displayName: 'Ben Kim', email: 'ben@example.com'});

  await openLink(buildLink('ben@example.com'));
  await pressButton('Switch');

  expect(await screen.findByText('Ben Kim')).toBeOnTheScreen();
});

test('a revoked password can be replaced at once', async () => {
  const {server, store, user} = await renderApp({start: 'signedOut'});
  server.override('POST /auth/magic-link/redeem', () => ({
    ...store.sessions.issue(user.id),
    user,
    passwordRevoked: true,
  }));

  await openLink(buildLink(EMAIL));
  await fillField('New password', 'a brand new password');
  await pressButton('Save password');

  await waitFor(() =>
    expect(store.getAccount(user.id).password).toBe('a brand new password'),
  );
});
