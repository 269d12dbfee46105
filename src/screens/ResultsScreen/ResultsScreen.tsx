import {Screen, StackHeader} from '../../shared/ui';

export function ResultsScreen() {
  return <Screen header={<StackHeader />} />;
}
