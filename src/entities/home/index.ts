export {useHome} from './hooks/useHome';
export type {HomeQuiz, MergedHome} from './model/mergeLocalAttempts';
export {formatRank} from './model/formatRank';
