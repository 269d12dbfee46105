import {Screen, StackHeader} from '../../shared/ui';

export function JoinTeamScreen() {
  return <Screen header={<StackHeader />} />;
}
