import {Screen, StackHeader} from '../../shared/ui';

export function StarterPackScreen() {
  return <Screen header={<StackHeader />} />;
}
