import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type InitialNotification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import {createNotifications} from './notifications';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const library = jest.mocked(notifee);
const reminder = {
  id: 'reminder-1',
  title: 'Harbor Grill',
  body: 'One day left',
  data: {kind: 'reminder'},
};

function emitBackgroundEvent(type: EventType) {
  return library.onBackgroundEvent.mock.lastCall?.[0]({
    type,
    detail: {notification: reminder},
  });
}

beforeEach(() => {
  library.getInitialNotification.mockResolvedValue(null);
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('reports authorization status %d as %s', async (status, expected) => {
  library.getNotificationSettings.mockResolvedValue({
    authorizationStatus: status,
  } as NotificationSettings);

  expect(await createNotifications().getPermission()).toBe(expected);
});

it('shows a notification on the training channel', async () => {
  await createNotifications().show(reminder);

  expect(library.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      ...reminder,
      android: {channelId: 'training', smallIcon: 'ic_notification'},
    }),
  );
});

it('schedules without an exact alarm', async () => {
  const deliverAt = new Date('2030-01-01T09:00:00Z');

  await createNotifications().schedule(reminder, deliverAt);

  expect(library.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(reminder),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: deliverAt.getTime(),
      alarmManager: false,
    },
  );
});

it('delivers a tap that preceded the subscription', async () => {
  const notifications = createNotifications();
  const listener = jest.fn();

  await emitBackgroundEvent(EventType.PRESS);
  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(reminder.data);
});

it('reports once a launch that the library reports twice', async () => {
  library.getInitialNotification.mockResolvedValue({
    notification: reminder,
    pressAction: {id: 'default'},
  } satisfies InitialNotification);
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);
  await emitBackgroundEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a dismissal', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  await emitBackgroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});
