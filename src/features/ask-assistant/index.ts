export {Chat} from './ui/Chat';
