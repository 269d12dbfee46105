import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {buildTeam} from '../../../test/memory-server/accounts';
import {buildQuiz} from '../../../test/memory-server/contentRecords';
import {renderApp} from '../../../test/renderApp';
import type {Team} from '../../entities/team';

const COPY_ROUTE = 'POST /teams/{teamId}/quiz-copies';
const dockside = buildTeam({name: 'Dockside Bar'});
const quizzes = [buildQuiz({title: 'Closing'}), buildQuiz({title: 'Wine'})];

function renderCopy(...otherTeams: Team[]) {
  return renderApp({
    route: {name: 'CopyQuizzes'},
    arrange({store, user}) {
      store.getAccount(user.id).teams.push(...otherTeams);
      store.quizzes.push(...quizzes);
    },
  });
}

test('shows the empty state when the user is only staff elsewhere', async () => {
  await renderCopy(buildTeam({role: 'staff'}));

  expect(await screen.findByText('No other team to copy to')).toBeOnTheScreen();
});

test('copies the selected quiz to the only other team', async () => {
  const {server} = await renderCopy(dockside);

  await fireEvent.press(await screen.findByRole('checkbox', {name: /Wine/}));
  await pressButton('Copy 1 quiz');

  expect(
    await screen.findByText('1 quiz copied to Dockside Bar'),
  ).toBeOnTheScreen();
  expect(server.getRequests(COPY_ROUTE)[0].body).toEqual({
    targetTeamId: dockside.id,
    quizIds: [quizzes[1].id],
  });
});

test('opens the target team on Content', async () => {
  await renderCopy(dockside);
  await pressButton('Select all');
  await pressButton('Copy 2 quizzes');

  await pressButton('Open Dockside Bar');

  expect(await screen.findByRole('heading', {name: 'Content'})).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Dockside Bar, switch team'}),
  ).toBeVisible();
});

test('waits for a choice among several teams', async () => {
  await renderCopy(dockside, buildTeam({name: 'Uptown Cafe'}));
  await pressButton('Select all');
  expect(screen.getByRole('button', {name: 'Choose a team'})).toBeDisabled();

  await pressButton(/Copy to/);
  await fireEvent.press(await screen.findByRole('radio', {name: /Uptown/}));
  await pressButton('Copy 2 quizzes');

  expect(
    await screen.findByText('2 quizzes copied to Uptown Cafe'),
  ).toBeOnTheScreen();
});

test('keeps the selection when copying fails', async () => {
  const {server} = await renderCopy(dockside);
  server.fail(COPY_ROUTE);

  await pressButton('Select all');
  await pressButton('Copy 2 quizzes');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: /Wine/})).toBeChecked();
});
