import {Screen, StackHeader} from '../../shared/ui';

export function ContentScreen() {
  return <Screen header={<StackHeader />} />;
}
