export {useQuiz, useQuizzes, useSaveQuiz, type Quiz} from './hooks/queries';
export {countMissingQuestions, MAX_QUIZ_SIZE} from './model/quizSize';
