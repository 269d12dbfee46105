export {TeamScreen} from './TeamScreen';
