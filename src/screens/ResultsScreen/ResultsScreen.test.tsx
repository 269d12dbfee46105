import {screen} from '@testing-library/react-native';
import {buildLocalAttempt, buildResult} from '../../../test/attemptBuilders';
import {pressButton} from '../../../test/interactions';
import {renderStaffHome, storeAttempts} from '../../../test/quizFlow';
import {navigate, setOnline, type TestApp} from '../../../test/renderApp';

/** Opens the results of a queued attempt whose first of two answers is wrong. */
async function showResults(arrange?: (app: TestApp) => unknown) {
  const clientId = 'finished';
  const app = await renderStaffHome(arranged => {
    storeAttempts(arranged, [
      buildLocalAttempt(arranged.quiz, [true, false], {clientId}),
    ]);
    return arrange?.(arranged);
  });
  await navigate({name: 'Results', params: {clientId}});
  return app;
}

test('shows the score, time and wrong count before the server answers', async () => {
  await showResults(({server}) => server.hold('POST /attempts'));

  expect(screen.getByLabelText('1 of 2 correct')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 0:04')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wrong: 1')).toBeOnTheScreen();
});

test('says that an offline result is saved on the phone', async () => {
  const app = await showResults(({server}) => server.hold('POST /attempts'));

  await setOnline(app, false);

  expect(screen.getByText(/Saved on this phone/)).toBeOnTheScreen();
});

test('repeats the explanations of the missed cards only', async () => {
  await showResults();

  expect(screen.getByText('Explanation 1')).toBeOnTheScreen();
  expect(screen.queryByText('Explanation 2')).not.toBeOnTheScreen();
});

test.each([
  [undefined, undefined, 'Not ranked yet: –'],
  [undefined, 3, 'New rank: #3'],
  [5, 3, 'Up from #5: #3'],
  [2, 3, 'Down from #2: #3'],
  [3, 3, 'Rank: #3'],
])(
  'a rank going from %s to %s reads "%s"',
  async (rankBefore, rankAfter, expected) => {
    await showResults(({store}) => {
      store.attemptResult = buildResult({rankBefore, rankAfter});
    });

    expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
  },
);

test.each([
  ['practice', /It doesn't change your rank/],
  ['late', /This arrived after the cycle closed/],
] as const)('explains a %s attempt', async (kind, expected) => {
  await showResults(({store}) => {
    store.attemptResult = buildResult({kind});
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('celebrates a met goal', async () => {
  await showResults(({store}) => {
    store.home.progress.isGoalMet = true;
  });

  expect(
    await screen.findByRole('heading', {name: 'Goal met!'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByTestId('celebration', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('Practice again starts the quiz from its first card', async () => {
  await showResults();

  await pressButton('Practice again');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});
