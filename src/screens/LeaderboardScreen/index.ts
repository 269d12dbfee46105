export {LeaderboardScreen} from './LeaderboardScreen';
