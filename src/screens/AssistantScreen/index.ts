export {AssistantScreen} from './AssistantScreen';
