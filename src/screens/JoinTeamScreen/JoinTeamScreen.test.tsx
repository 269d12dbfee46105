import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {openLink} from '../../../test/links';
import {buildTeam, PASSWORD} from '../../../test/memory-server';
import {
  getCurrentRouteName,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

async function enterCode(code: string) {
  const app = await renderApp({start: 'teamChoice', route: {name: 'JoinTeam'}});
  const {teams} = app.store.addAccount({email: 'maya@example.com'});
  teams.push(buildTeam({name: 'Corner Café', inviteCode: 'C4FE23'}));
  await fillField('Invite code', code);
  await pressButton('Join team');
  return app;
}

test("a valid code opens the team's staff Home", async () => {
  await enterCode('C4FE23');

  await screen.findByRole('button', {name: 'Corner Café, switch team'});
  expect(getCurrentRouteName()).toBe('StaffHome');
});

test('an unknown code shows an error and is kept', async () => {
  await enterCode('zzz-zzz');

  expect(await screen.findByText(/No team has that code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('zzz-zzz');
});

test('a short code is refused without spending a try', async () => {
  const {server} = await enterCode('C4FE');

  expect(await screen.findByText(/has 6 letters and digits/)).toBeOnTheScreen();
  expect(server.getRequests('POST /teams/join')).toEqual([]);
});

test('an invite link fills in the code', async () => {
  await renderApp({start: 'teamChoice'});

  await openLink('truebite://join/C4FE23');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(
    'C4FE23',
  );
});

test('an invite link survives a restart and signing in', async () => {
  const app = await renderApp({start: 'signedOut'});
  await openLink('truebite://join/C4FE23');
  await restartApp(app);

  await fillField('E-mail', app.user.email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(
    'C4FE23',
  );
});
