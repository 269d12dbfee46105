export {JoinTeamForm} from './ui/JoinTeamForm';
