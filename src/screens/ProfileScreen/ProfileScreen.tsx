import {Screen, StackHeader} from '../../shared/ui';

export function ProfileScreen() {
  return <Screen header={<StackHeader />} />;
}
