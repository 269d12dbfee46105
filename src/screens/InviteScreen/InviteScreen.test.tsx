import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {renderApp, setOnline} from '../../../test/renderApp';

const route = {name: 'Invite'} as const;

test('copying puts the code on the clipboard', async () => {
  const {services} = await renderApp({route});

  await pressButton('Copy code');

  expect(services.clipboard.setText).toHaveBeenCalledWith('K7P2QX');
});

test('the shared text holds the link and the code', async () => {
  const {services, team} = await renderApp({route});

  await pressButton('Share invite');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    `Join Harbor Grill on Truebite: ${team.inviteUrl}\nOr enter this code in the app: K7P2QX`,
  );
});

test('a confirmed regeneration shows the new code', async () => {
  await renderApp({route});

  await pressButton('Get a new code');
  await pressButton('Replace code');

  expect(await screen.findByText('M4R9TW')).toBeVisible();
});

test('a cancelled regeneration sends nothing', async () => {
  const {server} = await renderApp({route});

  await pressButton('Get a new code');
  await pressButton('Cancel');

  expect(server.getRequests('POST /teams/{teamId}/invite-code')).toEqual([]);
});

test('the QR code stays available offline', async () => {
  const app = await renderApp({route});

  await setOnline(app, false);

  expect(
    screen.getByRole('img', {name: 'QR code to join Harbor Grill'}),
  ).toBeVisible();
});
