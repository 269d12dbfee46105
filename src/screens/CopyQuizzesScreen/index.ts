export {CopyQuizzesScreen} from './CopyQuizzesScreen';
