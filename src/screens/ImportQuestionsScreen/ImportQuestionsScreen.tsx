import {Screen, StackHeader} from '../../shared/ui';

export function ImportQuestionsScreen() {
  return <Screen header={<StackHeader />} />;
}
