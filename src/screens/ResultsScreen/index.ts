export {ResultsScreen} from './ResultsScreen';
