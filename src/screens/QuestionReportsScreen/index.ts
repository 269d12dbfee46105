export {QuestionReportsScreen} from './QuestionReportsScreen';
