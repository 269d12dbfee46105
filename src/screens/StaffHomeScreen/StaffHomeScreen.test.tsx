import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {renderStaffHome} from '../../../test/quizFlow';
import {
  renderApp,
  restartApp,
  setOnline,
  waitForCachedText,
} from '../../../test/renderApp';

test('says so when no quiz is active', async () => {
  await renderApp({role: 'staff'});

  expect(await screen.findByText('No active quizzes')).toBeOnTheScreen();
});

test('shows the progress, accuracy, rank and streak', async () => {
  await renderStaffHome(({store}) =>
    Object.assign(store.home.progress, {
      completedCount: 2,
      requiredCount: 3,
      correctCount: 18,
      answerCount: 20,
      rank: 5,
      streak: 4,
    }),
  );

  for (const text of ['2/3', 'One quiz to go', '90%', 'Goal 80%', '#5', '4']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a finished quiz shows its score in place of Start', async () => {
  await renderStaffHome(({quiz}) => {
    quiz.score = {correctCount: 9, answerCount: 10, durationMs: 41_000};
  });

  expect(await screen.findByText('9/10 · 0:41')).toBeOnTheScreen();
  expect(screen.queryByText('Start')).not.toBeOnTheScreen();
});

test('a quiz marked ready opens after a cold start without the network', async () => {
  const app = await renderStaffHome();
  await screen.findByText('Ready offline');
  await waitForCachedText(app, 'Menu basics');
  await setOnline(app, false);

  await restartApp(app);
  await pressButton('Start Menu basics');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('a resting member sees the rest banner and no count to go', async () => {
  await renderStaffHome(({store}) => {
    store.home.progress.isResting = true;
  });

  expect(
    await screen.findByText("You're resting this cycle"),
  ).toBeOnTheScreen();
  expect(screen.getByText('Nothing required')).toBeOnTheScreen();
  expect(screen.getByText('Optional while you rest')).toBeOnTheScreen();
});

test('a win is celebrated until dismissed', async () => {
  const app = await renderStaffHome(({store}) => {
    store.home.wonCycleId = 'cycle-closed';
  });
  await screen.findByText('You won the last cycle!');

  await pressButton('Close');
  await restartApp(app);
  await screen.findByText('Due this week');

  expect(screen.queryByText('You won the last cycle!')).not.toBeOnTheScreen();
});

test('Retry loads Home after a failure', async () => {
  let restore = () => {};
  await renderStaffHome(({server}) => {
    restore = server.fail('GET /teams/{teamId}/home');
  });
  await screen.findByText("Couldn't load this");

  restore();
  await pressButton('Retry');

  expect(await screen.findByText('Menu basics')).toBeOnTheScreen();
});
