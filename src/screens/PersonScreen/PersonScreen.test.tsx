import {screen} from '@testing-library/react-native';
import {pressButton, pressTab} from '../../../test/interactions';
import {buildOverviewMember} from '../../../test/memory-server/handlers/overview';
import {renderApp} from '../../../test/renderApp';
import type {Schemas} from '../../shared/api';
import {navigationRef} from '../../shared/navigation';

function renderPerson(fields: Partial<Schemas['MemberHistory']> = {}) {
  return renderApp({
    route: {name: 'Person', params: {memberId: 'dev'}},
    arrange: ({store}) => Object.assign(store.memberHistory, fields),
  });
}

test("shows a closed cycle's totals and rank", async () => {
  await renderPerson({
    cycles: [
      {
        startsAt: '2027-01-04T09:00:00Z',
        endsAt: '2027-01-11T09:00:00Z',
        requiredCount: 2,
        status: 'met_goal',
        rank: 2,
        quizCount: 2,
        correctCount: 18,
        answerCount: 20,
      },
    ],
  });
  expect(await screen.findByText('2 quizzes · 90% · Rank 2')).toBeOnTheScreen();
});

test('labels an attempt with its date and kind', async () => {
  await renderPerson({
    attempts: [
      {
        id: 'attempt',
        quizTitle: 'Allergens',
        kind: 'late',
        correctCount: 4,
        answerCount: 5,
        durationMs: 41_000,
        finishedAt: '2027-01-05T18:00:00Z',
      },
    ],
  });
  expect(await screen.findByText('Jan 5 · Late')).toBeOnTheScreen();
});

test('shows the empty state before the first attempt', async () => {
  await renderPerson();
  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

test('reminds only this person', async () => {
  const {server} = await renderPerson({current: buildOverviewMember()});
  await pressButton('Remind');
  await screen.findByText(/reminder/i);
  expect(server.getRequests('POST /teams/{teamId}/reminders')[0].body).toEqual({
    memberId: 'dev',
  });
});

test.each([
  ['Map', 'No topics yet', 'GET /teams/{teamId}/map'],
  ['Mistakes', 'No mistakes', 'GET /teams/{teamId}/mistakes'],
] as const)("requests this person's %s", async (tab, emptyTitle, route) => {
  const {server} = await renderPerson();
  await pressTab(tab);
  await screen.findByText(emptyTitle);
  expect(server.getRequests(route)[0].query).toMatchObject({memberId: 'dev'});
});

test("opens this person's training record", async () => {
  await renderPerson();
  await pressButton('Training record');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TrainingRecord',
    params: {memberId: 'dev'},
  });
});
