import {Screen, StackHeader} from '../../shared/ui';

export function SettingsScreen() {
  return <Screen header={<StackHeader />} />;
}
