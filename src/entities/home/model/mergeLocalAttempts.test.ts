import {
  buildDueQuiz,
  buildHome,
  buildLocalAttempt,
  buildResult,
} from '../../../../test/attemptBuilders';
import {mergeLocalAttempts} from './mergeLocalAttempts';

const quiz = buildDueQuiz();
const home = buildHome({quizzes: [quiz]});
const halfCorrect = buildLocalAttempt(quiz, [true, false]);

test('a queued attempt adds to the progress', () => {
  expect(mergeLocalAttempts(home, [halfCorrect]).progress).toMatchObject({
    completedCount: 1,
    correctCount: 1,
    answerCount: 2,
  });
});

test('a queued retake does not replace the first score', () => {
  const retake = buildLocalAttempt(quiz, [false, false]);

  const {quizzes} = mergeLocalAttempts(home, [halfCorrect, retake]);

  expect(quizzes[0].score?.correctCount).toBe(1);
});

test('a delivered attempt shows as done until Home is refetched', () => {
  const delivery = {status: 'accepted', result: buildResult()} as const;

  const {quizzes} = mergeLocalAttempts(home, [{...halfCorrect, delivery}]);

  expect(quizzes[0]).toMatchObject({
    score: {answerCount: 2},
    isScoreQueued: false,
  });
});

test('a quiz that the server has scored is not added twice', () => {
  const score = {correctCount: 2, answerCount: 2, durationMs: 900};
  const scoredHome = buildHome({quizzes: [{...quiz, score}]});

  expect(mergeLocalAttempts(scoredHome, [halfCorrect]).progress).toEqual(
    scoredHome.progress,
  );
});

test.each([
  ['from an earlier cycle', {cycleId: 'closed'}],
  ['that was refused', {delivery: {status: 'refused', errorCode: 'not_found'}}],
] as const)('an attempt %s leaves the quiz due', (_title, overrides) => {
  const {quizzes} = mergeLocalAttempts(home, [{...halfCorrect, ...overrides}]);

  expect(quizzes[0].score).toBeUndefined();
});
