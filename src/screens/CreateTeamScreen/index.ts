export {CreateTeamScreen} from './CreateTeamScreen';
