export {ReportQuestionButton} from './ui/ReportQuestionButton';
