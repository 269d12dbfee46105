export {PersonScreen} from './PersonScreen';
