export {GapList} from './ui/GapList';
