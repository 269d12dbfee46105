import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../../test/interactions';
import {renderApp, restartApp} from '../../../../test/renderApp';
import type {NotificationPermission} from '../../../shared/services';
import type {Notification} from '../model/events';

const OFFER = 'Get a reminder when a quiz is due.';
const TITLE = 'New quizzes at Harbor Grill';

async function renderHome(
  permission: NotificationPermission,
  pushStatus: Notification['pushStatus'] = 'sent',
) {
  const app = await renderApp({
    role: 'staff',
    arrange({services, store, team}) {
      services.notifications.permission = permission;
      store.addNotification(team, {pushStatus});
    },
  });
  await screen.findByRole('button', {name: 'Notifications, 1 unread'});
  return app;
}

it('shows the system prompt only after the offer is accepted', async () => {
  const {services} = await renderHome('undetermined');
  await screen.findByText(OFFER);
  expect(services.notifications.permission).toBe('undetermined');

  await pressButton('Turn on');

  await waitFor(() => expect(screen.queryByText(OFFER)).toBeNull());
  expect(services.notifications.permission).toBe('granted');
});

it('does not repeat a dismissed offer after a restart', async () => {
  const app = await renderHome('undetermined');
  await pressButton('Close');

  await restartApp(app);

  await screen.findByText(TITLE);
  expect(screen.queryByText(OFFER)).toBeNull();
});

it.each([
  ['denied', 'sent'],
  ['granted', 'failed'],
] as const)(
  'shows the notification when permission is %s and its push is %s',
  async (permission, pushStatus) => {
    await renderHome(permission, pushStatus);

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  },
);

it.each([
  ['granted', 'sent'],
  ['denied', 'muted'],
] as const)(
  'shows nothing when permission is %s and the push is %s',
  async (permission, pushStatus) => {
    await renderHome(permission, pushStatus);

    expect(screen.queryByText(TITLE)).toBeNull();
  },
);

it('marks a dismissed notification as read', async () => {
  const {store} = await renderHome('denied');

  await pressButton('Close');

  await waitFor(() => expect(screen.queryByText(TITLE)).toBeNull());
  expect(store.notifications[0].read).toBe(true);
});
