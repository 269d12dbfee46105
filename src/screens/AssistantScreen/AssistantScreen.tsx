import {Screen, StackHeader} from '../../shared/ui';

export function AssistantScreen() {
  return <Screen header={<StackHeader />} />;
}
