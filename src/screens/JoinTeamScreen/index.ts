export {JoinTeamScreen} from './JoinTeamScreen';
