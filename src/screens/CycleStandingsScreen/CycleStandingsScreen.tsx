import {Screen, StackHeader} from '../../shared/ui';

export function CycleStandingsScreen() {
  return <Screen header={<StackHeader />} />;
}
