import {Screen, StackHeader} from '../../shared/ui';

export function MagicLinkScreen() {
  return <Screen header={<StackHeader />} />;
}
