import {screen} from '@testing-library/react-native';
import {buildDueQuiz, buildLocalAttempt} from '../../../test/attemptBuilders';
import {pressButton} from '../../../test/interactions';
import {HttpError} from '../../../test/memory-server';
import {storeAttempts} from '../../../test/quizFlow';
import {renderApp} from '../../../test/renderApp';

function renderWithQueuedAttempt() {
  return renderApp({
    role: 'staff',
    route: {tab: 'Profile'},
    arrange(app) {
      app.server.hold('POST /attempts');
      storeAttempts(app, [
        buildLocalAttempt(buildDueQuiz(), [true, true], {teamId: app.team.id}),
      ]);
    },
  });
}

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

test('signing out with an empty queue asks nothing', async () => {
  await renderApp({route: {name: 'Profile'}});

  await pressButton('Sign out');

  expect(await screen.findByText('New here?')).toBeVisible();
});

test('signing out reports the queued results first', async () => {
  await renderWithQueuedAttempt();

  await pressButton('Sign out');

  expect(
    await screen.findByText(/^1 result is still waiting/),
  ).toBeOnTheScreen();
});

test('leaving the team reports the queued results first', async () => {
  await renderWithQueuedAttempt();

  await pressButton(/^Leave team/);

  expect(
    await screen.findByText(/^1 result hasn't been sent/),
  ).toBeOnTheScreen();
});

test('deleting the account erases its storage entries', async () => {
  const {services, user} = await renderWithQueuedAttempt();

  await deleteAccount();

  await screen.findByText('Your account was deleted.');
  const keys = [...services.keyValueStorage.items.keys()];
  expect(keys.filter(key => key.includes(user.id))).toEqual([]);
});

test('the last admin is told which team blocks the deletion', async () => {
  const {server} = await renderApp({route: {name: 'Profile'}});
  server.fail('DELETE /me', new HttpError(409, 'last_admin'));

  await deleteAccount();

  expect(
    await screen.findByText("You're the only admin of Harbor Grill"),
  ).toBeOnTheScreen();
});
