import {Screen, StackHeader} from '../../shared/ui';

export function TeamDetailsScreen() {
  return <Screen header={<StackHeader />} />;
}
