import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {getCurrentRouteName, renderApp} from '../../../test/renderApp';
import {sendSocketMessage} from '../../../test/socket';

const route = {name: 'Notifications'} as const;

it('adds a notification to the empty list when the server announces it', async () => {
  const app = await renderApp({route});
  await screen.findByText("You're all caught up");
  app.store.addNotification(app.team, {title: 'Ben won!'});

  await sendSocketMessage(app, {resources: ['notifications']});

  expect(await screen.findByText('Ben won!')).toBeOnTheScreen();
});

it('marks all notifications as read', async () => {
  const {store} = await renderApp({
    route,
    arrange(app) {
      app.store.addNotification(app.team);
      app.store.addNotification(app.team);
    },
  });

  await pressButton('Mark all as read');

  await waitFor(() => expect(screen.queryAllByText('New')).toEqual([]));
  expect(store.notifications.map(({read}) => read)).toEqual([true, true]);
});

it('opens the screen that a notification is about', async () => {
  await renderApp({
    route,
    arrange: ({store, team}) =>
      store.addNotification(team, {kind: 'member_joined', title: 'Ben joined'}),
  });

  await pressButton(/Ben joined/);

  await waitFor(() => expect(getCurrentRouteName()).toBe('Members'));
});

it('leads to the system settings when permission is denied', async () => {
  const {services} = await renderApp({
    route,
    arrange: app => (app.services.notifications.permission = 'denied'),
  });

  await pressButton('Open settings');

  expect(services.notifications.openSettings).toHaveBeenCalled();
});
