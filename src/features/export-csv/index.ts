export {useQuestionExport} from './hooks/useQuestionExport';
export {useTrainingRecordForm} from './hooks/useTrainingRecordForm';
export {PeriodField} from './ui/PeriodField';
export {PersonField} from './ui/PersonField';
export {TemplateButton} from './ui/TemplateButton';
