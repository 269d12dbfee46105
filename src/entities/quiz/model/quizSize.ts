import {limits} from '../../../shared/api';

const MIN_QUIZ_SIZE = 5;
export const MAX_QUIZ_SIZE = limits.QuizRequest.questionIds.maxItems;

/** Returns how many more questions a quiz needs before it can be activated. */
export function countMissingQuestions(questionIds: readonly string[]): number {
  return Math.max(0, MIN_QUIZ_SIZE - questionIds.length);
}
