import {Screen, StackHeader} from '../../shared/ui';

export function DocumentScreen() {
  return <Screen header={<StackHeader />} />;
}
