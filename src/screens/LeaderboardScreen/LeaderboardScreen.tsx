import {Screen, StackHeader} from '../../shared/ui';

export function LeaderboardScreen() {
  return <Screen header={<StackHeader />} />;
}
