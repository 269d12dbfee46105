import {Screen, StackHeader} from '../../shared/ui';

export function AutoPilotScreen() {
  return <Screen header={<StackHeader />} />;
}
