export {useMemberHistory, useOverview} from './hooks/useOverview';
