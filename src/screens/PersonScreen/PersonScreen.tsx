import {Screen, StackHeader} from '../../shared/ui';

export function PersonScreen() {
  return <Screen header={<StackHeader />} />;
}
