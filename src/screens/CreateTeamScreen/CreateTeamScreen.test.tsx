import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {getCurrentRouteName, renderApp} from '../../../test/renderApp';

async function fillTeamName(
  name: string,
  start: 'team' | 'teamChoice' = 'teamChoice',
) {
  const app = await renderApp({start, route: {name: 'CreateTeam'}});
  await fillField('Team name', name);
  return app;
}

test.each(['teamChoice', 'team'] as const)(
  'a team created from the start %s opens on Content',
  async start => {
    await fillTeamName('Corner Café', start);

    await pressButton('Create team');

    await screen.findByRole('button', {name: 'Corner Café, switch team'});
    expect(getCurrentRouteName()).toBe('Content');
  },
);

test("the team gets the chosen type and the device's timezone", async () => {
  const {server} = await fillTeamName('Corner Café');
  const expected = {
    name: 'Corner Café',
    restaurantType: 'cafe',
    timezone: 'America/New_York',
  };

  await fireEvent.press(screen.getByRole('radio', {name: 'Café'}));
  await pressButton('Create team');

  await screen.findByRole('button', {name: 'Corner Café, switch team'});
  expect(server.getRequests('POST /teams')).toMatchObject([{body: expected}]);
});

test('a blank name is refused', async () => {
  await fillTeamName('   ');

  await pressButton('Create team');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});
