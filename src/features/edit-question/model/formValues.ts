import type {UseFormReturn} from 'react-hook-form';
import type {Question} from '../../../entities/question';
import {getLanguage, type Language} from '../../../shared/i18n';

export interface QuestionFormValues {
  statement: string;
  /** Null until the admin chooses, so that no answer is saved by default. */
  answer: boolean | null;
  explanation: string;
  topicName: string;
  language: Language;
  translatedStatement: string;
  translatedExplanation: string;
  confirmTranslation: boolean;
  relearn: boolean;
}

export type QuestionFormApi = UseFormReturn<QuestionFormValues>;

export function buildFormValues(
  question: Partial<Question>,
): QuestionFormValues {
  return {
    statement: question.statement ?? '',
    answer: question.answer ?? null,
    explanation: question.explanation ?? '',
    topicName: question.topicName ?? '',
    language: question.language ?? getLanguage(),
    translatedStatement: question.translatedStatement ?? '',
    translatedExplanation: question.translatedExplanation ?? '',
    confirmTranslation: false,
    relearn: false,
  };
}
