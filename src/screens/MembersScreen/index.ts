export {MembersScreen} from './MembersScreen';
