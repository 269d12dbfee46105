import {Screen, StackHeader} from '../../shared/ui';

export function NotificationsScreen() {
  return <Screen header={<StackHeader />} />;
}
