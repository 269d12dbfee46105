import {Screen, StackHeader} from '../../shared/ui';

export function QuizEditorScreen() {
  return <Screen header={<StackHeader />} />;
}
