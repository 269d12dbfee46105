import {Screen, StackHeader} from '../../shared/ui';

export function TrainingRecordScreen() {
  return <Screen header={<StackHeader />} />;
}
