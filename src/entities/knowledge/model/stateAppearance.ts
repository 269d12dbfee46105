import type {Schemas} from '../../../shared/api';
import type {IconName, Tone} from '../../../shared/ui';

type KnowledgeState = Schemas['KnowledgeProgress']['state'];

/** The states in display order. */
export const KNOWLEDGE_STATES: KnowledgeState[] = [
  'known',
  'learning',
  'unasked',
];

export const STATE_APPEARANCE: Record<
  KnowledgeState,
  {tone: Tone; icon: IconName}
> = {
  known: {tone: 'success', icon: 'check-circle'},
  learning: {tone: 'warning', icon: 'progress-clock'},
  unasked: {tone: 'neutral', icon: 'circle-outline'},
};
