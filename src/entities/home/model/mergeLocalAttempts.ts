import type {Schemas} from '../../../shared/api';
import {
  computeScore,
  getResult,
  isFinished,
  isQueued,
  type LocalAttempt,
} from '../../attempt';

export interface HomeQuiz extends Omit<Schemas['DueQuiz'], 'score'> {
  /** The first attempt's score, from the server or from this phone. */
  score?: Schemas['QuizScore'];
  isScoreQueued: boolean;
  /** The number of answers in an attempt that can be resumed. */
  answeredCount: number;
}

export interface MergedHome extends Omit<Schemas['StaffHome'], 'quizzes'> {
  quizzes: HomeQuiz[];
}

function mergeQuiz(quiz: Schemas['DueQuiz'], attempts: LocalAttempt[]) {
  const quizAttempts = attempts.filter(attempt => attempt.quiz?.id === quiz.id);
  const unfinished = quizAttempts.find(attempt => !isFinished(attempt));
  const unreported = quiz.score
    ? undefined
    : quizAttempts.find(
        attempt => isQueued(attempt) || getResult(attempt)?.kind === 'counted',
      );
  return {
    ...quiz,
    score: unreported ? computeScore(unreported) : quiz.score,
    isScoreQueued: unreported !== undefined && isQueued(unreported),
    answeredCount: unfinished?.answers.length ?? 0,
  };
}

/**
 * Adds the first attempts that `home` does not report yet, so that a quiz
 * finished offline shows as done. Rank, goal and streak stay as the server sent them.
 */
export function mergeLocalAttempts(
  home: Schemas['StaffHome'],
  attempts: LocalAttempt[],
): MergedHome {
  const cycleAttempts = attempts.filter(
    attempt => attempt.cycleId === home.cycle.id,
  );
  const quizzes = home.quizzes.map(quiz => mergeQuiz(quiz, cycleAttempts));
  const progress = {...home.progress};
  quizzes.forEach(({score}, index) => {
    if (score && !home.quizzes[index].score) {
      progress.completedCount += 1;
      progress.correctCount += score.correctCount;
      progress.answerCount += score.answerCount;
    }
  });
  return {...home, quizzes, progress};
}
