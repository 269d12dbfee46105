import type {Schemas} from '../../src/shared/api';
import {createId} from './createId';

export function createContentRecords() {
  return {
    topics: [] as Schemas['Topic'][],
    questions: [] as Schemas['Question'][],
    quizzes: [] as Schemas['Quiz'][],
    questionReports: [] as Schemas['QuestionReport'][],
  };
}

export function buildTopic(
  values: Partial<Schemas['Topic']> = {},
): Schemas['Topic'] {
  return {
    id: createId('topic'),
    name: 'Closing',
    language: 'en',
    translatedName: '',
    questionCount: 1,
    ...values,
  };
}

export function buildQuestion(
  values: Partial<Schemas['Question']> = {},
): Schemas['Question'] {
  return {
    id: createId('question'),
    statement: 'Fryers are drained while the oil is hot.',
    answer: false,
    explanation: 'Let the oil cool first.',
    status: 'approved',
    revision: 1,
    topicId: createId('topic'),
    topicName: 'Closing',
    language: 'en',
    translatedStatement: '',
    translatedExplanation: '',
    translationStatus: 'none',
    needsReview: false,
    ...values,
  };
}

/** Builds approved questions with the statements "Statement 1", "Statement 2" and so on. */
export function buildQuestions(count: number): Schemas['Question'][] {
  return Array.from({length: count}, (_, index) =>
    buildQuestion({statement: `Statement ${index + 1}`}),
  );
}

export function buildQuiz(
  values: Partial<Schemas['Quiz']> = {},
): Schemas['Quiz'] {
  return {
    id: createId('quiz'),
    title: 'Closing checklist',
    language: 'en',
    translatedTitle: '',
    status: 'draft',
    questionIds: [],
    version: 1,
    isDue: false,
    ...values,
  };
}

export function buildQuestionReport(
  values: Partial<Schemas['QuestionReport']> = {},
): Schemas['QuestionReport'] {
  return {
    id: createId('report'),
    question: buildQuestion(),
    reason: 'outdated',
    comment: '',
    reporterName: 'Ana Ruiz',
    createdAt: '2027-01-04T15:00:00Z',
    ...values,
  };
}
