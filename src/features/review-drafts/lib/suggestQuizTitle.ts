import type {Draft} from '../../../entities/document';
import {limits} from '../../../shared/api';

// Leaves room for the number that tells several quizzes apart.
export const MAX_TITLE_LENGTH = limits.QuizRequest.title.maxLength - 4;

/** Returns the name of the draft's file without its extension, or else its topic. */
export function suggestQuizTitle({source, topicName}: Draft): string {
  const name =
    source?.documentName?.replace(/\.(pdf|docx|txt)$/i, '') || topicName;
  return [...name.replace(/_/g, ' ')]
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .trim();
}
