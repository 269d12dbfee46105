import type {LocalAttempt} from '../src/entities/attempt';
import type {Schemas} from '../src/shared/api';
import {createId} from './memory-server/createId';

/** Builds false statements, so that answering True is wrong in any card order. */
export function buildCards(cardCount: number): Schemas['Card'][] {
  return Array.from({length: cardCount}, (_, index) => ({
    questionId: createId('question'),
    revision: 1,
    statement: `Statement ${index + 1}`,
    answer: false,
    explanation: `Explanation ${index + 1}`,
    topicName: 'Allergens',
  }));
}

export function buildDueQuiz(
  overrides: Partial<Schemas['DueQuiz']> = {},
): Schemas['DueQuiz'] {
  return {
    id: createId('quiz'),
    version: 1,
    title: 'Menu basics',
    cards: buildCards(2),
    ...overrides,
  };
}

export function buildHome(
  overrides: Partial<Schemas['StaffHome']> = {},
): Schemas['StaffHome'] {
  return {
    cycle: {
      id: 'cycle-open',
      length: 'weekly',
      endsAt: '2099-01-05T09:00:00Z',
      timezone: 'America/New_York',
    },
    progress: {
      completedCount: 0,
      requiredCount: 1,
      correctCount: 0,
      answerCount: 0,
      accuracyGoal: 80,
      isGoalMet: false,
      isResting: false,
      streak: 0,
    },
    quizzes: [],
    review: {cards: [], learningCount: 0},
    ...overrides,
  };
}

/** Builds an attempt at `quiz` with one answer of 2 s for each of `givenAnswers`. */
export function buildLocalAttempt(
  {cards, ...quiz}: Schemas['QuizCards'],
  givenAnswers: boolean[],
  overrides: Partial<LocalAttempt> = {},
): LocalAttempt {
  const startedAt = '2027-01-11T15:00:00Z';
  return {
    clientId: createId('client'),
    mode: 'quiz',
    teamId: 'team',
    cycleId: buildHome().cycle.id,
    quiz,
    cards,
    startedAt,
    answers: givenAnswers.map((given, index) => ({
      questionId: cards[index].questionId,
      revision: 1,
      given,
      answeredAt: startedAt,
      durationMs: 2000,
    })),
    ...overrides,
  };
}

export function buildResult(
  overrides: Partial<Schemas['AttemptResult']> = {},
): Schemas['AttemptResult'] {
  return {
    kind: 'counted',
    correctCount: 2,
    answerCount: 2,
    durationMs: 4000,
    ...overrides,
  };
}
