import {Screen, StackHeader} from '../../shared/ui';

export function QuestionReportsScreen() {
  return <Screen header={<StackHeader />} />;
}
