export {MistakeList} from './ui/MistakeList';
