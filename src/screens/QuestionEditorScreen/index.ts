export {QuestionEditorScreen} from './QuestionEditorScreen';
