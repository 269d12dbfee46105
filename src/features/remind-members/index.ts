export {RemindButton} from './ui/RemindButton';
