export {
  MAX_SEARCH_LENGTH,
  useQuestion,
  useQuestions,
  useSaveQuestion,
  useSetQuestionStatus,
} from './model/queries';
export {useDismissReport, useQuestionReports} from './model/reportQueries';
export type {Question, QuestionFilter} from './model/types';
export {AnswerCard} from './ui/AnswerCard';
export {QuestionCard} from './ui/QuestionCard';
export {RemoveQuestionButton} from './ui/RemoveQuestionButton';
export {SourceCard} from './ui/SourceCard';
