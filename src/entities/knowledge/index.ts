export {useKnowledgeMap, useTeamMap, useTopicQuestions} from './hooks/useMaps';
export {useMistakes, type MistakeScope} from './hooks/useMistakes';
export {formatPercentKnown} from './lib/formatPercentKnown';
export {KNOWLEDGE_STATES, STATE_APPEARANCE} from './model/stateAppearance';
export {KnowledgeBar} from './ui/KnowledgeBar';
export {KnowledgeSummary} from './ui/KnowledgeSummary';
