import {useTranslation} from 'react-i18next';
import type {Question} from '../../../entities/question';

/** Returns a formatter for a question row's second line, such as "False · Closing". */
export function useQuestionSubtitle() {
  const {t} = useTranslation();
  return (question: Question) =>
    `${t(question.answer ? 'true' : 'false')} · ${question.topicName}`;
}
