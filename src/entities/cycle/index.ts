export {
  useCycleLeaderboard,
  useLeaderboard,
  usePastCycles,
} from './hooks/useLeaderboard';
export {
  useAutoPilotPreview,
  useCycleSettings,
  useSaveAutoPilot,
  useSaveCycleRules,
} from './hooks/useCycleSettings';
export {useCycleText} from './hooks/useCycleText';
export {MemberStatusChip} from './ui/MemberStatusChip';
export {TimeLeftChip} from './ui/TimeLeftChip';
