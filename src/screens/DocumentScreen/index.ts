export {DocumentScreen} from './DocumentScreen';
