import {act, screen, waitFor} from '@testing-library/react-native';
import {buildTeam} from '../../../../test/memory-server';
import {
  getCurrentRouteName,
  renderApp,
  type TestApp,
} from '../../../../test/renderApp';

function tapNotification({services}: TestApp, teamId: string, kind: string) {
  return act(async () =>
    services.notifications.tap({teamId, kind, eventKey: 'event'}),
  );
}

async function renderWithSecondTeam(start: 'team' | 'teamChoice') {
  const secondTeam = buildTeam({name: 'Taco Sol', role: 'admin'});
  const app = await renderApp({
    start,
    role: 'staff',
    arrange: ({store, user}) =>
      store.getAccount(user.id).teams.push(secondTeam),
  });
  return {app, secondTeam};
}

it.each(['team', 'teamChoice'] as const)(
  "opens the screen in the notification's team from %s",
  async start => {
    const {app, secondTeam} = await renderWithSecondTeam(start);

    await tapNotification(app, secondTeam.id, 'question_reported');

    await waitFor(() => expect(getCurrentRouteName()).toBe('QuestionReports'));
    await waitFor(() =>
      expect(
        app.server.getRequests('GET /teams/{teamId}/question-reports').at(-1)
          ?.path,
      ).toEqual({teamId: secondTeam.id}),
    );
  },
);

it('marks the tapped notification as read', async () => {
  const app = await renderApp({role: 'staff'});
  const notification = app.store.addNotification(app.team, {eventKey: 'event'});

  await tapNotification(app, app.team.id, 'quiz_due');

  await waitFor(() => expect(notification.read).toBe(true));
});

it('ignores a notification from a team that the user has left', async () => {
  const app = await renderApp({route: {name: 'Subscription'}});
  await screen.findByText('Free');

  await tapNotification(app, 'former-team', 'member_joined');

  expect(getCurrentRouteName()).toBe('Subscription');
});
