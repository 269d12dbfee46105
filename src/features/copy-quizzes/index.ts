export {useQuizCopy} from './hooks/useQuizCopy';
export {CopySummary} from './ui/CopySummary';
export {QuizChecklist} from './ui/QuizChecklist';
export {TargetTeamField} from './ui/TargetTeamField';
