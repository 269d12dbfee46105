export {useAttemptStore, useLocalAttempts} from './hooks/useAttemptStore';
export {
  computeScore,
  getResult,
  isFinished,
  isLateOrRefused,
  isQueued,
  isSameDeck,
  listVerdicts,
  type Deck,
  type Delivery,
  type LocalAttempt,
  type QuizMode,
} from './model/localAttempt';
export {AttemptStoreProvider} from './ui/AttemptStoreProvider';
