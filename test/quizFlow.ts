import {act, screen} from '@testing-library/react-native';
import type {LocalAttempt} from '../src/entities/attempt';
import type {Schemas} from '../src/shared/api';
import {buildDueQuiz} from './attemptBuilders';
import {pressButton} from './interactions';
import {navigate, renderApp, type TestApp} from './renderApp';

/** Renders the staff Home with one due quiz of two false statements. */
export async function renderStaffHome(
  arrange?: (app: TestApp & {quiz: Schemas['DueQuiz']}) => unknown,
) {
  const quiz = buildDueQuiz();
  const app = await renderApp({
    role: 'staff',
    arrange(arranged) {
      arranged.store.home.quizzes = [quiz];
      return arrange?.({...arranged, quiz});
    },
  });
  return {...app, quiz};
}

export async function openQuiz(quizId: string) {
  await navigate({name: 'Quiz', params: {mode: 'quiz', quizId}});
  await screen.findByTestId('quiz-statement');
}

/** Puts `attempts` on the phone, as an earlier run of the app would have. */
export function storeAttempts(
  {services, user}: TestApp,
  attempts: LocalAttempt[],
) {
  services.keyValueStorage.items.set(
    `users/${user.id}/attempts`,
    JSON.stringify(attempts),
  );
}

/** Requires Jest's fake timers. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Answers one card for each label and lets its feedback pass. Requires fake timers. */
export async function answerCards(...labels: ('True' | 'False')[]) {
  for (const label of labels) {
    await pressButton(label);
    await advanceTime(1500);
  }
}
