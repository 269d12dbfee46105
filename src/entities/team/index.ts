export {useActiveTeam, useTeamSelection} from './hooks/useActiveTeam';
export {useLostAccessRedirect} from './hooks/useLostAccessRedirect';
export {useOpenTeam} from './hooks/useOpenTeam';
export {useTeams} from './hooks/useTeams';
export {restaurantTypeIcons} from './model/restaurantTypes';
export type {Team} from './model/types';
export {TeamDetailsFields} from './ui/TeamDetailsFields';
export {TeamHeader} from './ui/TeamHeader';
export {TeamProvider} from './ui/TeamProvider';
