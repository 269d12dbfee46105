import {Screen, StackHeader} from '../../shared/ui';

export function CycleSettingsScreen() {
  return <Screen header={<StackHeader />} />;
}
