export {DeleteTeamRow} from './ui/DeleteTeamRow';
export {LeaveTeamRow} from './ui/LeaveTeamRow';
export {TeamDetailsForm} from './ui/TeamDetailsForm';
