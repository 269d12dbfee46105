import {Screen, StackHeader} from '../../shared/ui';

export function CreateTeamScreen() {
  return <Screen header={<StackHeader />} />;
}
