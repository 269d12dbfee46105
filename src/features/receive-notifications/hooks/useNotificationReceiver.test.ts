import {waitFor} from '@testing-library/react-native';
import {HttpError} from '../../../../test/memory-server';
import {renderApp, restartApp, type TestApp} from '../../../../test/renderApp';
import {sendSocketMessage} from '../../../../test/socket';

const push = {
  eventKey: 'winner:3',
  kind: 'winner',
  targetId: 'cycle-3',
  title: 'Ben won!',
  body: 'See the final standings.',
} as const;

const reminder = {
  eventKey: 'reminder:4',
  kind: 'reminder',
  title: 'Time is running out',
  body: 'The cycle ends soon.',
  deliverAt: '2099-01-01T14:00:00Z',
} as const;

function waitForScheduledCount({services}: TestApp, expected: number) {
  return waitFor(() =>
    expect(services.notifications.scheduled.size).toBe(expected),
  );
}

async function renderWithReminder() {
  const app = await renderApp({
    role: 'staff',
    arrange: ({store}) => store.cycleReminders.push(reminder),
  });
  await waitForScheduledCount(app, 1);
  return app;
}

it("schedules the server's reminders on the phone", async () => {
  const {services, team} = await renderWithReminder();

  expect(
    services.notifications.scheduled.get(`${team.id}:reminder:4`),
  ).toMatchObject({
    title: reminder.title,
    deliverAt: new Date(reminder.deliverAt),
  });
});

it('cancels a reminder that the server withdraws', async () => {
  const app = await renderWithReminder();
  app.store.cycleReminders.pop();

  await sendSocketMessage(app, {resources: ['progress']});

  await waitForScheduledCount(app, 0);
});

it('keeps the schedule after a start without the server', async () => {
  const app = await renderWithReminder();
  app.server.isReachable = false;

  await restartApp(app);

  expect(app.services.notifications.scheduled.size).toBe(1);
});

it('cancels the schedule when the session ends', async () => {
  const app = await renderWithReminder();
  app.server.fail('GET /teams', new HttpError(401, 'unauthenticated'));

  await sendSocketMessage(app, {resources: ['team']});

  await waitForScheduledCount(app, 0);
});

it('shows a push with the data that a tap needs', async () => {
  const app = await renderWithReminder();

  await sendSocketMessage(app, {push});

  expect(app.services.notifications.shown).toEqual([
    {
      id: `${app.team.id}:winner:3`,
      title: push.title,
      body: push.body,
      data: {
        teamId: app.team.id,
        eventKey: 'winner:3',
        kind: 'winner',
        targetId: 'cycle-3',
      },
    },
  ]);
});

it('registers the same push token on every launch', async () => {
  const app = await renderApp();
  const listTokens = () =>
    app.server.getRequests('PUT /me/push-token').map(({body}) => body.token);
  await waitFor(() => expect(listTokens()).toHaveLength(1));
  const [token] = listTokens();

  await restartApp(app);

  await waitFor(() => expect(listTokens()).toEqual([token, token]));
});
