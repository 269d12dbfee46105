export {QuizForm} from './ui/QuizForm';
