export {useDeck} from './hooks/useDeck';
export {useOpenedAttempt} from './hooks/useOpenedAttempt';
export {QuizPlayer} from './ui/QuizPlayer';
