import {Screen, StackHeader} from '../../shared/ui';

export function MembersScreen() {
  return <Screen header={<StackHeader />} />;
}
