import {Screen, StackHeader} from '../../shared/ui';

export function AdminHomeScreen() {
  return <Screen header={<StackHeader />} />;
}
