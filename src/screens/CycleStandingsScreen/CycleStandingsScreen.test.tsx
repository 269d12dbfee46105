import {screen} from '@testing-library/react-native';
import {buildCycle, buildLeaderboardEntry} from '../../../test/cycleBuilders';
import {renderApp} from '../../../test/renderApp';
import type {Schemas} from '../../shared/api';

function renderStandings(entries: Schemas['LeaderboardEntry'][]) {
  const cycle = buildCycle({status: 'closed'});
  return renderApp({
    role: 'staff',
    route: {name: 'CycleStandings', params: {cycleId: cycle.id}},
    arrange: ({store}) => store.pastLeaderboards.push({cycle, entries}),
  });
}

test('the header names the days of the cycle', async () => {
  await renderStandings([]);

  expect(await screen.findByText('Jan 11 – Jan 17')).toBeOnTheScreen();
});

test('a winner who left is shown as a former member', async () => {
  await renderStandings([
    buildLeaderboardEntry({rank: 1, isFormer: true, displayName: ''}),
  ]);

  expect(
    await screen.findByLabelText('Rank 1, Former member, 90% correct in 1:20'),
  ).toBeOnTheScreen();
});

test('a cycle without attempts says that nobody took part', async () => {
  await renderStandings([
    buildLeaderboardEntry({status: 'incomplete', quizCount: 0}),
  ]);

  expect(
    await screen.findByText('Nobody took part in this cycle.'),
  ).toBeOnTheScreen();
});
