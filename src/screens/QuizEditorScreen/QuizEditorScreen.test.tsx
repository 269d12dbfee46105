import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {
  buildQuestions,
  buildQuiz,
} from '../../../test/memory-server/contentRecords';
import {renderApp} from '../../../test/renderApp';
import {navigationRef} from '../../shared/navigation';

const questions = buildQuestions(11);
const getIds = (count: number) => questions.slice(0, count).map(({id}) => id);

async function renderNewQuiz(questionCount: number) {
  const app = await renderApp({
    route: {name: 'QuizEditor', params: {questionIds: getIds(questionCount)}},
    arrange: ({store}) => store.questions.push(...[...questions].reverse()),
  });
  await fillField('Title', 'Closing');
  return app;
}

async function renderActiveQuiz() {
  const quiz = buildQuiz({status: 'active', questionIds: getIds(6)});
  await renderApp({
    route: {name: 'QuizEditor', params: {quizId: quiz.id}},
    arrange: ({store}) => {
      store.questions.push(...questions);
      store.quizzes.push(quiz);
    },
  });
  return quiz;
}

it('creates and activates a quiz in one step', async () => {
  const {store} = await renderNewQuiz(4);
  await pressButton(/Pick questions/);
  await fireEvent.press(
    await screen.findByRole('checkbox', {name: /Statement 5/}),
  );
  await pressButton('Done · 5 of 10');
  await pressButton('Activate');
  await screen.findByText('Quiz activated');
  expect(store.quizzes).toMatchObject([
    {title: 'Closing', status: 'active', questionIds: getIds(5)},
  ]);
});

it('refuses to activate fewer than 5 questions', async () => {
  const {store} = await renderNewQuiz(4);
  await pressButton('Activate');
  expect(
    await screen.findByText('An active quiz needs at least 5 questions.'),
  ).toBeOnTheScreen();
  expect(store.quizzes).toEqual([]);
});

it('saves a draft after a refused activation', async () => {
  const {store} = await renderNewQuiz(2);
  await pressButton('Activate');
  await pressButton('Save draft');
  await screen.findByText('Quiz saved');
  expect(store.quizzes).toMatchObject([{status: 'draft'}]);
});

it('disables further questions once 10 are picked', async () => {
  await renderNewQuiz(10);
  await pressButton(/Pick questions/);
  expect(
    await screen.findByRole('checkbox', {name: /Statement 11/}),
  ).toBeDisabled();
});

it('removes a question from an active quiz', async () => {
  const quiz = await renderActiveQuiz();
  await pressButton('Remove: Statement 6');
  await pressButton('Save');
  await screen.findByText('Quiz saved');
  expect(quiz).toMatchObject({status: 'active', questionIds: getIds(5)});
});

it('archives a quiz after confirmation', async () => {
  const quiz = await renderActiveQuiz();
  await pressButton('Archive quiz');
  await pressButton('Archive');
  await screen.findByText('Quiz archived');
  expect(quiz.status).toBe('archived');
});

it('opens a preview', async () => {
  const quiz = await renderActiveQuiz();
  await pressButton(/Preview/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Quiz',
    params: {mode: 'preview', quizId: quiz.id},
  });
});
