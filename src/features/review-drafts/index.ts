export {useDraftReview} from './hooks/useDraftReview';
export {DecisionButtons} from './ui/DecisionButtons';
export {DraftCard} from './ui/DraftCard';
export {ReviewSummary} from './ui/ReviewSummary';
export {UndoButton} from './ui/UndoButton';
