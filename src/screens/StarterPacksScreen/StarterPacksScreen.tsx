import {Screen, StackHeader} from '../../shared/ui';

export function StarterPacksScreen() {
  return <Screen header={<StackHeader />} />;
}
