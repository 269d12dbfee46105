import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildCards, buildDueQuiz} from '../../../test/attemptBuilders';
import {pressButton} from '../../../test/interactions';
import {
  advanceTime,
  answerCards,
  openQuiz,
  renderStaffHome,
} from '../../../test/quizFlow';
import {navigate, renderApp, restartApp} from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startQuiz() {
  const app = await renderStaffHome();
  await openQuiz(app.quiz.id);
  return app;
}

test('a wrong answer shows the correct value and the explanation', async () => {
  const {services} = await startQuiz();

  await pressButton('True');

  expect(screen.getByTestId('quiz-feedback')).toHaveTextContent(
    /Not quiteIt's False.*Explanation \d/,
  );
  expect(services.haptics.trigger.mock.calls).toEqual([['error']]);
});

test('feedback waits until the answer is stored', async () => {
  const {services} = await startQuiz();
  services.keyValueStorage.setItem = () =>
    new Promise(resolve => setTimeout(resolve, 100));

  await pressButton('False');
  expect(screen.queryByText('Correct')).not.toBeOnTheScreen();

  await advanceTime(100);
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('the next card follows after 1.5 seconds', async () => {
  await startQuiz();
  await pressButton('False');

  await advanceTime(1400);
  expect(screen.getByText('Correct')).toBeOnTheScreen();

  await advanceTime(100);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('holding the card keeps the feedback until release', async () => {
  await startQuiz();
  await pressButton('False');

  await fireEvent(screen.getByText('Correct'), 'pressIn');
  await advanceTime(10_000);
  await fireEvent(screen.getByText('Correct'), 'pressOut');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('feedback that needs scrolling waits for Continue', async () => {
  await startQuiz();
  await pressButton('False');
  const scrollView = screen.getByTestId('quiz-feedback-text');

  await fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height: 380}}});
  await fireEvent(scrollView, 'contentSizeChange', 288, 900);
  await advanceTime(10_000);

  expect(screen.getByRole('button', {name: 'Continue'})).toBeOnTheScreen();
});

test('a screen reader hears each card and verdict, and feedback waits for Continue', async () => {
  const {services} = await startQuiz();
  await act(async () => services.screenReader.setEnabled(true));

  await pressButton('True');
  await advanceTime(10_000);
  await pressButton('Continue');

  expect(services.screenReader.announce.mock.calls.flat()).toEqual([
    expect.stringMatching(/^1 of 2\. Statement \d$/),
    expect.stringMatching(/^Not quite\. It's False\. Explanation \d$/),
    expect.stringMatching(/^2 of 2\. Statement \d$/),
  ]);
});

test('a second tap while the first is being stored is ignored', async () => {
  const {services} = await startQuiz();
  services.keyValueStorage.setItem = () =>
    new Promise(resolve => setTimeout(resolve, 100));

  await pressButton('False');
  await pressButton('True');
  await advanceTime(500);

  expect(screen.getByText('Correct')).toBeOnTheScreen();
  expect(services.haptics.trigger).toHaveBeenCalledTimes(1);
});

test('the timer counts waiting time and pauses during feedback', async () => {
  await startQuiz();

  await advanceTime(3000);
  await answerCards('False');
  await advanceTime(2000);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Time 0:05');
});

test('the ticking timer does not render the card again', async () => {
  await startQuiz();
  await advanceTime(1000);
  const expectedProps = screen.getByTestId('quiz-statement').props;

  await advanceTime(3000);

  expect(screen.getByTestId('quiz-statement').props.style).toBe(
    expectedProps.style,
  );
});

test('setting the clock back an hour does not change the durations sent', async () => {
  const {server} = await startQuiz();
  await answerCards('False');

  jest.setSystemTime(Date.now() - 3_600_000);
  await advanceTime(4000);
  await answerCards('False');

  expect(
    server.getRequests('POST /attempts')[0].body.answers[1].durationMs,
  ).toBe(4000);
});

test('a killed app resumes at the next card', async () => {
  const app = await startQuiz();
  const firstStatement = screen.getByTestId('quiz-statement').props.children;
  await pressButton('True');

  await restartApp(app);
  await pressButton('Resume Menu basics');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText(firstStatement)).not.toBeOnTheScreen();
});

test('a failed save is reported and the quiz goes on', async () => {
  const {services} = await startQuiz();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));

  await answerCards('False');

  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a quiz that is no longer due says so', async () => {
  await renderStaffHome();

  await navigate({name: 'Quiz', params: {mode: 'quiz', quizId: 'withdrawn'}});

  expect(await screen.findByText("This quiz isn't active")).toBeOnTheScreen();
});

test('a review is sent without a quiz', async () => {
  const {server} = await renderStaffHome(({store}) => {
    store.home.review = {cards: buildCards(1), learningCount: 1};
  });
  await pressButton(/Review 1 card/);

  await answerCards('False');

  const [{body}] = server.getRequests('POST /attempts');
  expect(body.answers).toHaveLength(1);
  expect(body.quiz).toBeUndefined();
});

test("an admin's preview sends nothing", async () => {
  const quiz = buildDueQuiz();
  const {server} = await renderApp({
    route: {name: 'Quiz', params: {mode: 'preview', quizId: quiz.id}},
    arrange: ({store}) => store.previews.push(quiz),
  });

  await answerCards('False', 'True');

  expect(
    screen.getByText('This was a preview, so nothing was saved.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /attempts')).toEqual([]);
});
