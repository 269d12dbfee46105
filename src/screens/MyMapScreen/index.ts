export {MyMapScreen} from './MyMapScreen';
