import {MAX_QUIZ_SIZE} from '../../../entities/quiz';

/**
 * Splits questions into the fewest quizzes, with sizes that differ by one at
 * most: 11 questions give 6 and 5, where 10 and 1 could not be activated.
 */
export function splitIntoQuizzes(questionIds: string[]): string[][] {
  const quizCount = Math.ceil(questionIds.length / MAX_QUIZ_SIZE);
  const getStartIndex = (quizIndex: number) =>
    Math.ceil((quizIndex * questionIds.length) / quizCount);
  return Array.from({length: quizCount}, (_, quizIndex) =>
    questionIds.slice(getStartIndex(quizIndex), getStartIndex(quizIndex + 1)),
  );
}
