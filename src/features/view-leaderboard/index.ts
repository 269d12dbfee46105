export {LeaderboardView} from './ui/LeaderboardView';
export {Standings} from './ui/Standings';
