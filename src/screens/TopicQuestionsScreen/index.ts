export {TopicQuestionsScreen} from './TopicQuestionsScreen';
