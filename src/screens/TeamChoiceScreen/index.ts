export {TeamChoiceScreen} from './TeamChoiceScreen';
