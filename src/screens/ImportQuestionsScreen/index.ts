export {ImportQuestionsScreen} from './ImportQuestionsScreen';
