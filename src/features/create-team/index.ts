export {CreateTeamForm} from './ui/CreateTeamForm';
