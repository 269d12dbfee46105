import {Screen, StackHeader} from '../../shared/ui';

export function QuizScreen() {
  return <Screen header={<StackHeader />} />;
}
