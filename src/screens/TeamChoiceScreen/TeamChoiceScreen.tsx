import {Screen, StackHeader} from '../../shared/ui';

export function TeamChoiceScreen() {
  return <Screen header={<StackHeader />} />;
}
