export {useQuestionImport} from './hooks/useQuestionImport';
export {ColumnGuide} from './ui/ColumnGuide';
export {ImportPreview} from './ui/ImportPreview';
export {ImportSummary} from './ui/ImportSummary';
