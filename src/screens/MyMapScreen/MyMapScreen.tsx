import {Screen, StackHeader} from '../../shared/ui';

export function MyMapScreen() {
  return <Screen header={<StackHeader />} />;
}
