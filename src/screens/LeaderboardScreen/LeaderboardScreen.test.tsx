import {fireEvent, screen} from '@testing-library/react-native';
import {buildCycle, buildLeaderboardEntry} from '../../../test/cycleBuilders';
import {pressButton} from '../../../test/interactions';
import {getCurrentRouteName, renderApp} from '../../../test/renderApp';
import type {Schemas} from '../../shared/api';

type Entry = Partial<Schemas['LeaderboardEntry']>;

const NO_ATTEMPT: Entry = {status: 'incomplete', quizCount: 0};

function renderLeaderboard(entries: Entry[]) {
  return renderApp({
    role: 'staff',
    route: {tab: 'Leaderboard'},
    arrange: ({store}) => {
      store.leaderboard = {
        cycle: buildCycle({requiredCount: 3}),
        entries: entries.map(buildLeaderboardEntry),
      };
    },
  });
}

/** Renders one closed cycle for each of `winners`, newest first. */
async function renderPastWinners(winners: (Entry | undefined)[]) {
  await renderApp({
    role: 'staff',
    route: {tab: 'Leaderboard'},
    arrange: ({store}) => {
      store.pastLeaderboards = winners.map((winner, offset) => ({
        cycle: buildCycle({status: 'closed', index: winners.length - offset}),
        entries: winner ? [buildLeaderboardEntry({...winner, rank: 1})] : [],
      }));
    },
  });
  await fireEvent.press(await screen.findByRole('tab', {name: 'Past winners'}));
}

test('the podium shows short names with accuracy and time', async () => {
  await renderLeaderboard([{rank: 1}]);

  expect(await screen.findByText('Carla M.')).toBeOnTheScreen();
  expect(screen.getByText('90% · 1:20')).toBeOnTheScreen();
});

test('the caller is named "You" in a row below the podium', async () => {
  await renderLeaderboard([
    {rank: 1},
    {rank: 2},
    {rank: 3},
    {rank: 4, isCaller: true, correctCount: 7, durationMs: 112_000},
  ]);

  expect(
    await screen.findByLabelText('Rank 4, You, 70% correct in 1:52'),
  ).toBeOnTheScreen();
});

test.each<[Entry, string]>([
  [{status: 'incomplete'}, 'Incomplete · 1 of 3'],
  [{status: 'resting'}, 'Resting'],
  [{status: 'former', isFormer: true, displayName: ''}, 'Former member'],
])('an unranked member with %j shows "%s"', async (entry, expected) => {
  await renderLeaderboard([{rank: 1}, entry]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('first place is open while nobody has met the requirement', async () => {
  await renderLeaderboard([{status: 'incomplete'}]);

  expect(
    await screen.findByText('First place is still open'),
  ).toBeOnTheScreen();
});

test('a cycle without attempts leads staff to their quizzes', async () => {
  await renderLeaderboard([NO_ATTEMPT]);
  await screen.findByText('No attempts this cycle yet.');

  await pressButton('Go to my quizzes');

  expect(getCurrentRouteName()).toBe('StaffHome');
});

test('a failed load can be retried', async () => {
  let restoreServer = () => {};
  await renderApp({
    role: 'staff',
    route: {tab: 'Leaderboard'},
    arrange: ({server}) => {
      restoreServer = server.fail('GET /teams/{teamId}/leaderboard');
    },
  });
  await screen.findByText("Couldn't load this");
  restoreServer();

  await pressButton('Retry');

  expect(
    await screen.findByText('No attempts this cycle yet.'),
  ).toBeOnTheScreen();
});

test('Past winners is empty before the first close', async () => {
  await renderPastWinners([]);

  expect(await screen.findByText('No winners yet')).toBeOnTheScreen();
});

test('a cycle in which nobody ranked has no winner', async () => {
  await renderPastWinners([undefined]);

  expect(await screen.findByText('No winner')).toBeOnTheScreen();
});

test('reaching the end of Past winners loads earlier cycles', async () => {
  await renderPastWinners([{displayName: 'Eli'}, {}, {displayName: 'Fay'}]);

  await fireEvent(await screen.findByText('Eli'), 'endReached');

  expect(await screen.findByText('Fay')).toBeOnTheScreen();
});

test('a past winner opens the final standings', async () => {
  await renderPastWinners([{}]);

  await pressButton(/Carla Mendez/);

  expect(await screen.findByText('Final standings')).toBeOnTheScreen();
});
