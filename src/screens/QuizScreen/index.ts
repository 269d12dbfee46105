export {QuizScreen} from './QuizScreen';
