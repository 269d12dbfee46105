export {useQuiz, useQuizzes, useSaveQuiz, type Quiz} from './model/queries';
export {countMissingQuestions, MAX_QUIZ_SIZE} from './model/quizSize';
