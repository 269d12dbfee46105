import {Screen, StackHeader} from '../../shared/ui';

export function TopicsScreen() {
  return <Screen header={<StackHeader />} />;
}
