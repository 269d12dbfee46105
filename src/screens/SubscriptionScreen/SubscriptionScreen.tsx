import {Screen, StackHeader} from '../../shared/ui';

export function SubscriptionScreen() {
  return <Screen header={<StackHeader />} />;
}
