import {createFakeServices} from '../../../../test/fakes';
import {NotificationDispatcher} from './NotificationDispatcher';

const HOUR_MS = 3_600_000;
const notification = {id: 'team:reminder:3', title: 'Soon', body: '', data: {}};

function createDispatcher(
  {notifications, keyValueStorage} = createFakeServices(),
) {
  return new NotificationDispatcher(notifications, keyValueStorage);
}

function buildReminder(hoursAhead: number) {
  return {notification, deliverAt: new Date(Date.now() + hoursAhead * HOUR_MS)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a repeated push once', async () => {
  const services = createFakeServices();
  const dispatcher = createDispatcher(services);

  await Promise.all([
    dispatcher.show(notification),
    dispatcher.show(notification),
  ]);

  expect(services.notifications.shown).toEqual([notification]);
});

it('cancels the local notification when its push comes first', async () => {
  const services = createFakeServices();
  const dispatcher = createDispatcher(services);
  await dispatcher.replaceSchedule([buildReminder(1)]);

  await dispatcher.show(notification);

  expect(services.notifications.shown).toHaveLength(1);
  expect(services.notifications.scheduled.size).toBe(0);
});

it('drops a push whose local notification fired before a restart', async () => {
  const services = createFakeServices();
  await createDispatcher(services).replaceSchedule([buildReminder(1)]);
  jest.advanceTimersByTime(HOUR_MS);

  await createDispatcher(services).show(notification);

  expect(services.notifications.shown).toEqual([]);
});

it('does not schedule an event that was already pushed', async () => {
  const services = createFakeServices();
  const dispatcher = createDispatcher(services);
  await dispatcher.show(notification);

  await dispatcher.replaceSchedule([buildReminder(1)]);

  expect(services.notifications.scheduled.size).toBe(0);
});

it('cancels a reminder that the new schedule lacks', async () => {
  const services = createFakeServices();
  const dispatcher = createDispatcher(services);
  await dispatcher.replaceSchedule([buildReminder(1)]);

  await dispatcher.replaceSchedule([]);

  expect(services.notifications.scheduled.size).toBe(0);
});

it('moves a reminder whose time changed', async () => {
  const services = createFakeServices();
  const dispatcher = createDispatcher(services);
  await dispatcher.replaceSchedule([buildReminder(1)]);
  const expected = buildReminder(5);

  await dispatcher.replaceSchedule([expected]);

  expect(
    services.notifications.scheduled.get(notification.id)?.deliverAt,
  ).toEqual(expected.deliverAt);
});

it('skips a reminder whose time has passed', async () => {
  const services = createFakeServices();

  await createDispatcher(services).replaceSchedule([buildReminder(-1)]);

  expect(services.notifications.scheduled.size).toBe(0);
});

it('schedules nothing after it is closed', async () => {
  const services = createFakeServices();
  const dispatcher = createDispatcher(services);

  await dispatcher.close();
  await dispatcher.replaceSchedule([buildReminder(1)]);

  expect(services.notifications.scheduled.size).toBe(0);
});
