import {Screen, StackHeader} from '../../shared/ui';

export function DraftReviewScreen() {
  return <Screen header={<StackHeader />} />;
}
