import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {buildTeam} from '../../../test/memory-server';
import {
  getCurrentRouteName,
  renderApp,
  restartApp,
  waitForCachedText,
} from '../../../test/renderApp';

function renderWithTwoTeams() {
  return renderApp({
    arrange: ({store, user}) =>
      store
        .getAccount(user.id)
        .teams.push(buildTeam({name: 'Corner Café', role: 'staff'})),
  });
}

async function switchToCornerCafe() {
  await pressButton('Harbor Grill, switch team');
  await pressButton(/Corner Café/);
  await screen.findByRole('button', {name: 'Corner Café, switch team'});
}

test("switching teams opens the Home of the user's role there", async () => {
  await renderWithTwoTeams();

  await switchToCornerCafe();

  expect(getCurrentRouteName()).toBe('StaffHome');
});

test('choosing the current team returns to its tabs', async () => {
  await renderApp({route: {name: 'TeamChoice'}});

  await pressButton(/Current/);

  await screen.findByRole('button', {name: 'Harbor Grill, switch team'});
  expect(getCurrentRouteName()).toBe('AdminHome');
});

test('the chosen team is remembered after a restart', async () => {
  const app = await renderWithTwoTeams();
  await switchToCornerCafe();

  await restartApp(app);

  expect(
    await screen.findByRole('button', {name: 'Corner Café, switch team'}),
  ).toBeOnTheScreen();
});

test('losing access to the open team returns to Team choice', async () => {
  const app = await renderApp({role: 'staff'});
  await waitForCachedText(app, 'Harbor Grill');
  app.store.getAccount(app.user.id).teams = [];

  await restartApp(app);

  expect(await screen.findByText(/no longer in the team/)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  let recover = () => {};
  await renderApp({
    start: 'teamChoice',
    arrange: ({server}) => (recover = server.fail('GET /teams')),
  });
  await screen.findByText("Couldn't load this");
  recover();

  await pressButton('Retry');

  expect(await screen.findByText('Harbor Grill')).toBeOnTheScreen();
});

test('Profile opens without a team', async () => {
  await renderApp({start: 'teamChoice'});

  await pressButton(/Profile and account/);

  expect(getCurrentRouteName()).toBe('Profile');
});
