import {Screen, StackHeader} from '../../shared/ui';

export function TeamScreen() {
  return <Screen header={<StackHeader />} />;
}
