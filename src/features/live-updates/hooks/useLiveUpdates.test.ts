import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {renderApp, setOnline} from '../../../../test/renderApp';
import {findSocket, sendSocketMessage} from '../../../../test/socket';

async function renderFreeSubscription() {
  const app = await renderApp({route: {name: 'Subscription'}});
  await screen.findByText('Free');
  return app;
}

afterEach(() => act(async () => focusManager.setFocused(undefined)));

it('refetches the resources that an event names', async () => {
  const app = await renderFreeSubscription();
  app.team.plan = 'pro';

  await sendSocketMessage(app, {resources: ['team']});

  expect(await screen.findByText('Truebite Pro')).toBeOnTheScreen();
});

it('leaves other resources alone', async () => {
  const app = await renderFreeSubscription();

  await sendSocketMessage(app, {resources: ['content']});

  expect(
    app.server.getRequests('GET /teams/{teamId}/entitlement'),
  ).toHaveLength(1);
});

it('refetches what changed while the socket was closed', async () => {
  const app = await renderFreeSubscription();
  (await findSocket(app)).close();
  app.team.plan = 'pro';

  const nextSocket = await findSocket(app);
  await act(async () => nextSocket.open());

  expect(await screen.findByText('Truebite Pro')).toBeOnTheScreen();
});

it('closes the socket offline and opens another when back online', async () => {
  const app = await renderFreeSubscription();
  const firstSocket = await findSocket(app);

  await setOnline(app, false);
  expect(firstSocket.isClosed).toBe(true);

  await setOnline(app, true);
  expect(await findSocket(app)).not.toBe(firstSocket);
});

it('replaces the socket on a return to the foreground', async () => {
  const app = await renderFreeSubscription();
  const firstSocket = await findSocket(app);

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  expect(await findSocket(app)).not.toBe(firstSocket);
});
