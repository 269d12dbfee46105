import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton} from '../../test/interactions';
import {HttpError, PASSWORD} from '../../test/memory-server';
import {
  renderApp,
  restartApp,
  setOnline,
  waitForCachedText,
} from '../../test/renderApp';
import {sendSocketMessage} from '../../test/socket';

afterEach(() => jest.restoreAllMocks());

test('a cold start offline opens the team from the cache', async () => {
  const app = await renderApp({role: 'staff'});
  await waitForCachedText(app, 'Harbor Grill');
  await setOnline(app, false);

  await restartApp(app);

  expect(
    await screen.findByRole('button', {name: 'Harbor Grill, switch team'}),
  ).toBeOnTheScreen();
});

test('a cold start does not wait for a slow server', async () => {
  const app = await renderApp({role: 'staff'});
  await waitForCachedText(app, 'Harbor Grill');
  app.server.hold('POST /auth/refresh');

  await restartApp(app);

  expect(
    await screen.findByRole('button', {name: 'Harbor Grill, switch team'}),
  ).toBeOnTheScreen();
});

test('a revoked session returns to sign-in with an explanation', async () => {
  const app = await renderApp();
  app.store.sessions.revokeAll();

  await restartApp(app);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test("the next user of a shared phone does not see the previous user's teams", async () => {
  const app = await renderApp({start: 'teamChoice'});
  app.store.addAccount({displayName: 'Ben Kim', email: 'ben@example.com'});
  await waitForCachedText(app, 'Harbor Grill');
  app.server.hold('GET /teams');

  await pressButton('Sign out');
  await fillField('E-mail', 'ben@example.com');
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');

  await screen.findByText('Ben Kim');
  expect(screen.queryByText('Harbor Grill')).toBeNull();
});

test('losing the team while a sheet is open leads to Team choice', async () => {
  const app = await renderApp({route: {name: 'QuizEditor'}});
  await pressButton('Pick questions');
  await screen.findByText('No approved questions found');
  app.server.override('GET /teams', () => ({items: []}));

  await sendSocketMessage(app, {resources: ['team']});

  expect(
    await screen.findByText(/Create a team or enter an invite code/),
  ).toBeOnTheScreen();
});

test('a refused team list is not requested in a loop', async () => {
  const {server} = await renderApp({
    start: 'teamChoice',
    arrange: app =>
      app.server.fail('GET /teams', new HttpError(403, 'unknown')),
  });

  await screen.findByText("Couldn't load this");

  expect(server.getRequests('GET /teams').length).toBeLessThanOrEqual(2);
});

test("the app starts in the device's first supported language", async () => {
  await renderApp({
    start: 'signedOut',
    arrange: ({services}) =>
      services.locale.getLanguageTags.mockReturnValue([
        'fr-FR',
        'es-MX',
        'en-US',
      ]),
  });

  expect(screen.getByRole('button', {name: 'Entrar'})).toBeOnTheScreen();
});

test('the stored language is saved to the account', async () => {
  const {user} = await renderApp({
    start: 'teamChoice',
    arrange: ({services}) => services.keyValueStorage.setItem('language', 'es'),
  });

  await waitFor(() => expect(user.language).toBe('es'));
});

test('a render error offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let releaseTeams = () => {};
  const app = await renderApp({
    start: 'teamChoice',
    arrange: ({server}) => (releaseTeams = server.hold('GET /teams')),
  });
  // React cannot render an object as text.
  Object.assign(app.team, {name: {}});
  releaseTeams();
  await screen.findByText('Something went wrong');
  app.team.name = 'Harbor Grill';

  await pressButton('Start again');

  expect(await screen.findByText('Harbor Grill')).toBeOnTheScreen();
});
