import {v4 as generateUuid} from 'uuid';
import {
  isFinished,
  isSameDeck,
  type Deck,
  type LocalAttempt,
} from '../../../entities/attempt';
import {shuffle} from '../lib/shuffle';

/** Resumes the unfinished attempt at `deck`, or starts one with shuffled cards. */
export function openAttempt(deck: Deck, saved: LocalAttempt[]): LocalAttempt {
  const unfinished = saved.find(
    attempt => !isFinished(attempt) && isSameDeck(attempt, deck),
  );
  if (unfinished) {
    return unfinished;
  }
  return {
    ...deck,
    cards: shuffle(deck.cards),
    clientId: generateUuid(),
    startedAt: new Date().toISOString(),
    answers: [],
  };
}
