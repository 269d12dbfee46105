import {screen, waitFor} from '@testing-library/react-native';
import {
  buildDueQuiz,
  buildLocalAttempt,
  buildResult,
} from '../../../../test/attemptBuilders';
import {fillField, pressButton} from '../../../../test/interactions';
import {
  ConnectionError,
  HttpError,
  PASSWORD,
} from '../../../../test/memory-server';
import {
  advanceTime,
  answerCards,
  openQuiz,
  renderStaffHome,
  storeAttempts,
} from '../../../../test/quizFlow';
import {
  restartApp,
  setOnline,
  waitForCachedText,
  type TestApp,
} from '../../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const queued = buildLocalAttempt(buildDueQuiz(), [true, true]);

function listSentClientIds({server}: TestApp) {
  return server.getRequests('POST /attempts').map(({body}) => body.clientId);
}

async function finishQuizOffline() {
  const app = await renderStaffHome();
  await waitForCachedText(app, 'Menu basics');
  await setOnline(app, false);
  await openQuiz(app.quiz.id);
  await answerCards('False', 'True');
  await pressButton('Done');
  return app;
}

/** Ends every session on the server, so that the next call signs the user out. */
async function forceSignOut(app: TestApp) {
  app.store.sessions.revokeAll();
  await setOnline(app, true);
  await restartApp(app);
}

async function signIn(email: string) {
  await fillField('E-mail', email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
  await pressButton(/Harbor Grill/);
  await screen.findByText('Due this week');
}

test('a quiz finished offline shows as done after a cold start', async () => {
  const app = await finishQuizOffline();

  await restartApp(app);

  expect(await screen.findByText('1/2 · 0:00')).toBeOnTheScreen();
  expect(
    screen.getByText("You're offline. 1 result waiting to send."),
  ).toBeOnTheScreen();
});

test('reconnecting sends a queued attempt once', async () => {
  const app = await finishQuizOffline();

  await setOnline(app, true);
  await advanceTime(60_000);

  expect(listSentClientIds(app)).toHaveLength(1);
  expect(screen.queryByText(/waiting to send/i)).not.toBeOnTheScreen();
});

test('after a dropped reply the oldest attempt is resent before the next', async () => {
  const newer = {...queued, clientId: 'newer'};
  const app = await renderStaffHome(arranged => {
    storeAttempts(arranged, [queued, newer]);
    const restore = arranged.server.override('POST /attempts', () => {
      restore();
      throw new ConnectionError();
    });
  });

  await waitFor(() => expect(listSentClientIds(app)).toHaveLength(3));

  expect(listSentClientIds(app)).toEqual([
    queued.clientId,
    queued.clientId,
    newer.clientId,
  ]);
});

test('a late attempt is reported until dismissed', async () => {
  await renderStaffHome(arranged => {
    storeAttempts(arranged, [queued]);
    arranged.store.attemptResult = buildResult({kind: 'late'});
  });
  const notice = await screen.findByText(
    '“Menu basics” arrived after its cycle closed',
  );

  await pressButton('Close');

  expect(notice).not.toBeOnTheScreen();
});

test('a refused attempt is reported and leaves the queue', async () => {
  const app = await renderStaffHome(arranged => {
    storeAttempts(arranged, [queued]);
    arranged.server.fail(
      'POST /attempts',
      new HttpError(422, 'attempt_mismatch'),
    );
  });

  await advanceTime(60_000);

  expect(
    screen.getByText("Your result for “Menu basics” wasn't saved"),
  ).toBeOnTheScreen();
  expect(listSentClientIds(app)).toHaveLength(1);
});

test("on a shared phone, one person's queue waits for that person", async () => {
  const app = await finishQuizOffline();
  app.store.addAccount({email: 'ben@example.com'}).teams.push(app.team);

  await forceSignOut(app);
  await signIn('ben@example.com');
  await advanceTime(60_000);
  expect(
    screen.getByRole('button', {name: 'Start Menu basics'}),
  ).toBeOnTheScreen();
  expect(listSentClientIds(app)).toEqual([]);

  await forceSignOut(app);
  await signIn(app.user.email);
  expect(app.server.getRequests('POST /attempts')).toMatchObject([
    {userId: app.user.id},
  ]);
});
