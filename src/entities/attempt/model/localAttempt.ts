import type {Schemas} from '../../../shared/api';

export type QuizMode = 'quiz' | 'preview' | 'review';

/** The cards to play, with what the server needs to grade them. */
export interface Deck {
  mode: QuizMode;
  teamId: string;
  /** The cycle that was open at download. A preview has none. */
  cycleId?: string;
  /** A review has no quiz. */
  quiz?: {id: string; version: number; title: string};
  cards: Schemas['Card'][];
}

export type Delivery =
  | {status: 'accepted'; result: Schemas['AttemptResult']}
  | {status: 'refused'; errorCode: string};

/**
 * One run through a deck. It is in progress until every card has an answer,
 * then queued until it has a `delivery`. `answers[i]` belongs to `cards[i]`.
 */
export interface LocalAttempt extends Deck {
  clientId: string;
  startedAt: string;
  answers: Schemas['AttemptAnswer'][];
  delivery?: Delivery;
}

export function isFinished(attempt: LocalAttempt): boolean {
  return attempt.answers.length === attempt.cards.length;
}

export function isQueued(
  attempt: LocalAttempt,
): attempt is LocalAttempt & {cycleId: string} {
  return (
    attempt.cycleId !== undefined && isFinished(attempt) && !attempt.delivery
  );
}

export function getResult({delivery}: LocalAttempt) {
  return delivery?.status === 'accepted' ? delivery.result : undefined;
}

/** Reports whether the user must be told that the attempt was not ranked. */
export function isLateOrRefused(attempt: LocalAttempt): boolean {
  return (
    attempt.delivery?.status === 'refused' ||
    getResult(attempt)?.kind === 'late'
  );
}

export function isSameDeck(left: Deck, right: Deck): boolean {
  return (
    left.mode === right.mode &&
    left.cycleId === right.cycleId &&
    left.quiz?.id === right.quiz?.id
  );
}

/** Returns whether each answer so far is correct, in card order. */
export function listVerdicts({answers, cards}: LocalAttempt): boolean[] {
  return answers.map((answer, index) => answer.given === cards[index].answer);
}

/** Scores the answers so far for display. The server grades them again. */
export function computeScore(attempt: LocalAttempt): Schemas['QuizScore'] {
  return {
    correctCount: listVerdicts(attempt).filter(Boolean).length,
    answerCount: attempt.answers.length,
    durationMs: attempt.answers.reduce(
      (total, answer) => total + answer.durationMs,
      0,
    ),
  };
}
