export {TrainingRecordScreen} from './TrainingRecordScreen';
