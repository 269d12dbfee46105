export {
  MAX_SEARCH_LENGTH,
  useQuestion,
  useQuestions,
  useSaveQuestion,
  useSetQuestionStatus,
} from './hooks/queries';
export {useDismissReport, useQuestionReports} from './hooks/reportQueries';
export type {Question, QuestionFilter} from './model/types';
export {AnswerCard} from './ui/AnswerCard';
export {QuestionCard} from './ui/QuestionCard';
export {RemoveQuestionButton} from './ui/RemoveQuestionButton';
export {SourceCard} from './ui/SourceCard';
