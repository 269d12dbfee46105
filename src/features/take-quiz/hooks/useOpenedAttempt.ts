import {useState} from 'react';
import {
  useAttemptStore,
  type Deck,
  type LocalAttempt,
} from '../../../entities/attempt';
import {openAttempt} from '../model/openAttempt';

/**
 * Opens an attempt as soon as `deck` has cards and keeps returning it, so that
 * editing or withdrawing the quiz does not interrupt someone who is taking it.
 */
export function useOpenedAttempt(deck: Deck): LocalAttempt | undefined {
  const store = useAttemptStore();
  const [attempt, setAttempt] = useState<LocalAttempt>();
  if (!attempt && deck.cards.length > 0) {
    setAttempt(openAttempt(deck, store.getAttempts()));
  }
  return attempt;
}
