import {Screen, StackHeader} from '../../shared/ui';

export function CopyQuizzesScreen() {
  return <Screen header={<StackHeader />} />;
}
