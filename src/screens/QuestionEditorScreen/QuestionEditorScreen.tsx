import {Screen, StackHeader} from '../../shared/ui';

export function QuestionEditorScreen() {
  return <Screen header={<StackHeader />} />;
}
