export {TeamDetailsScreen} from './TeamDetailsScreen';
