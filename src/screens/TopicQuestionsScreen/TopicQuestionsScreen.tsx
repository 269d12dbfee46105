import {Screen, StackHeader} from '../../shared/ui';

export function TopicQuestionsScreen() {
  return <Screen header={<StackHeader />} />;
}
