export {QuestionForm} from './ui/QuestionForm';
