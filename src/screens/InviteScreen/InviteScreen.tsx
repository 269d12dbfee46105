import {Screen, StackHeader} from '../../shared/ui';

export function InviteScreen() {
  return <Screen header={<StackHeader />} />;
}
