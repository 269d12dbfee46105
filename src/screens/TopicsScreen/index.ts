export {TopicsScreen} from './TopicsScreen';
