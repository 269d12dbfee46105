export {QuizEditorScreen} from './QuizEditorScreen';
