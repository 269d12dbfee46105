import {Screen, StackHeader} from '../../shared/ui';

export function StaffHomeScreen() {
  return <Screen header={<StackHeader />} />;
}
