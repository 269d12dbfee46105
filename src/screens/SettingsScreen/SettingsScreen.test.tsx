import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {createFieldError, HttpError} from '../../../test/memory-server';
import {getCurrentRouteName, renderApp} from '../../../test/renderApp';

const route = {tab: 'Settings'} as const;

test.each([
  [/^Invite staff.*Code K7P2QX/, 'Invite'],
  [/^Members.*1 person/, 'Members'],
  [/^Cycle rules.*Weekly · 1 quiz · 80% goal/, 'CycleSettings'],
  [/^Auto-Pilot.*Included with Pro/, 'AutoPilot'],
  [/^Training record/, 'TrainingRecord'],
  [/^Team details.*Harbor Grill · Casual dining/, 'TeamDetails'],
  [/^Subscription.*Free plan/, 'Subscription'],
  [/^Profile and account.*Ana Ruiz/, 'Profile'],
])('the row %s opens %s', async (rowName, expectedRoute) => {
  await renderApp({route});

  await pressButton(rowName);

  await waitFor(() => expect(getCurrentRouteName()).toBe(expectedRoute));
});

test('a Pro team shows the state of Auto-Pilot', async () => {
  await renderApp({
    route,
    plan: 'pro',
    arrange: ({team}) => (team.autopilot = true),
  });

  expect(
    await screen.findByRole('button', {name: /^Auto-Pilot\s*On/}),
  ).toBeVisible();
});

test('leaving opens Team choice without the lost-access notice', async () => {
  await renderApp({route});

  await pressButton(/^Leave team/);
  await pressButton('Leave');

  expect(await screen.findByText('Welcome to Truebite')).toBeVisible();
  expect(screen.queryByText(/no longer in the team/)).toBeNull();
});

test('the last admin who tries to leave is led to Members', async () => {
  const {server} = await renderApp({route});
  server.fail('POST /teams/{teamId}/leave', new HttpError(409, 'last_admin'));

  await pressButton(/^Leave team/);
  await pressButton('Leave');
  await pressButton('Choose an admin');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Members'));
});

async function deleteTeam(typedName: string) {
  await pressButton('Delete team');
  await fillField('Team name', typedName);
  await pressButton('Delete for everyone');
}

test('deleting sends the typed name and opens Team choice', async () => {
  const {server} = await renderApp({route});

  await deleteTeam('harbor grill');

  expect(await screen.findByText('Welcome to Truebite')).toBeVisible();
  expect(server.getRequests('DELETE /teams/{teamId}')).toMatchObject([
    {query: {name: 'harbor grill'}},
  ]);
});

test('a mismatched team name is reported beside the field', async () => {
  const {server} = await renderApp({route});
  server.fail(
    'DELETE /teams/{teamId}',
    createFieldError('name', 'team_name_mismatch'),
  );

  await deleteTeam('Harbor');

  expect(
    await screen.findByText("That isn't the team's name."),
  ).toBeOnTheScreen();
});
